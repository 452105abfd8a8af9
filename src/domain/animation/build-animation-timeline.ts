import type { AnimationTimeline, Track } from "@/src/domain/animation/animation.types";
import { listPlayerAssignments } from "@/src/domain/animation/assignments";
import { buildBallTrack } from "@/src/domain/animation/ball-legs";
import { engageBlocks } from "@/src/domain/animation/engage-blocks";
import { followBlockers } from "@/src/domain/animation/follow-blockers";
import { followReceivers } from "@/src/domain/animation/follow-receivers";
import { findFreeKick, planFreeKick } from "@/src/domain/animation/free-kick";
import { planBall } from "@/src/domain/animation/plan-ball";
import { buildPlayerTracks } from "@/src/domain/animation/player-tracks";
import { getLastKeyframe, isStationary } from "@/src/domain/animation/track";
import { clampToField } from "@/src/domain/card/field-bounds";
import type { CardDrawing } from "@/src/types/card.types";

/** The alignment stays still this long before anyone moves. */
const LEAD_IN_SECONDS = 0.4;
/** A longer play, which only scribbled lines produce, runs faster to fit. */
const MAX_DURATION_SECONDS = 30;

/** Derives the movement of every player and of the ball from the lines of `card`. */
export function buildAnimationTimeline(card: CardDrawing): AnimationTimeline {
  const runners = listPlayerAssignments(card);
  const tracks = buildPlayerTracks(runners);
  const freeKick = findFreeKick(card);
  // Each step reads the tracks that the previous ones changed.
  followBlockers(runners, tracks);
  const ballLegs = freeKick
    ? planFreeKick(freeKick, card.players, tracks)
    : planBall(card, runners, tracks);
  followReceivers(runners, tracks);
  engageBlocks(runners, tracks);
  const ballTrack = buildBallTrack(ballLegs, tracks);

  const allTracks = [...tracks.values(), ...(ballTrack.length > 0 ? [ballTrack] : [])];
  const startSeconds =
    Math.min(0, ...allTracks.map((track) => track[0]!.seconds)) - LEAD_IN_SECONDS;
  const endSeconds = Math.max(0, ...allTracks.map((track) => getLastKeyframe(track).seconds));
  const timeScale = Math.min(1, MAX_DURATION_SECONDS / (endSeconds - startSeconds));
  const toPlaybackSeconds = (seconds: number): number => (seconds - startSeconds) * timeScale;
  const toPlaybackTrack = (track: Track): Track =>
    track.map((keyframe) =>
      clampToField({ ...keyframe, seconds: toPlaybackSeconds(keyframe.seconds) }),
    );

  const hasAction =
    ![...tracks.values()].every(isStationary) ||
    card.lines.some(({ purpose }) => purpose === "ballFlight");
  return {
    durationSeconds: hasAction ? toPlaybackSeconds(endSeconds) : 0,
    snapSeconds: toPlaybackSeconds(0),
    players: card.players.map(({ slotId }) => ({
      slotId,
      track: toPlaybackTrack(tracks.get(slotId)!),
    })),
    ...(ballTrack.length > 0 && { ballTrack: toPlaybackTrack(ballTrack) }),
  };
}
