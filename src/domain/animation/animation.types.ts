import type { Point } from "@/src/types/card.types";

export type Keyframe = Point & { seconds: number };

/** At least one keyframe, in time order. Movement between two keyframes is linear. */
export type Track = Keyframe[];

/** Tracks by slot id while a timeline is built. Their times count from the snap. */
export type TracksBySlotId = Map<string, Track>;

export type PlayerPosition = Point & { slotId: string };

/** Plain data, so that a worklet can capture it. Its times count from the start of playback. */
export type AnimationTimeline = {
  /** 0 when nobody moves and the ball is not thrown. */
  durationSeconds: number;
  snapSeconds: number;
  /** In the order of the card's players. */
  players: { slotId: string; track: Track }[];
  /** Absent when the card has nobody who could have the ball. */
  ballTrack?: Track;
};
