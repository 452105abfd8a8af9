import type { AnimationTimeline, PlayerPosition } from "@/src/domain/animation/animation.types";
import { getTrackPosition } from "@/src/domain/animation/track";

/** Returns every player's position in yards, in the order of the card's players. */
export function getPlayerPositions(
  timeline: AnimationTimeline,
  elapsedSeconds: number,
): PlayerPosition[] {
  "worklet";
  return timeline.players.map(({ slotId, track }) => {
    const { x, y } = getTrackPosition(track, elapsedSeconds);
    return { slotId, x, y };
  });
}
