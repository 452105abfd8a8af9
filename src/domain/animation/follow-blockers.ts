import type { Track, TracksBySlotId } from "@/src/domain/animation/animation.types";
import type { PlayerAssignments } from "@/src/domain/animation/assignments";
import { createKeyframe, findNearestKeyframe } from "@/src/domain/animation/track";
import { clampValue, getDistance } from "@/src/domain/geometry/geometry.util";

/** A blocker who passes within this many yards of the hole leads through it. */
const HOLE_RADIUS = 2;
/** The carrier reaches the hole this long after his last lead blocker. */
const TRAIL_SECONDS = 0.35;
/** He does not wait longer than this for a blocker who comes from far away. */
const MAX_WAIT_SECONDS = 1.2;

/** Makes the part of `track` from the snap to `endSeconds` take `extraSeconds` longer. */
function stretchTrack(track: Track, endSeconds: number, extraSeconds: number): Track {
  return track.map((keyframe) => {
    const ratio = clampValue(keyframe.seconds / endSeconds, 0, 1);
    return createKeyframe(keyframe, keyframe.seconds + extraSeconds * ratio);
  });
}

/** Slows a ball carrier in the backfield, so that he does not outrun a pulling guard. */
export function followBlockers(runners: PlayerAssignments[], tracks: TracksBySlotId): void {
  const offense = runners.filter(({ player }) => player.team === "offense");
  const carrier = offense.find(({ assignments }) => assignments[0]?.purpose === "carry")?.player;
  const carrierTrack = carrier && tracks.get(carrier.slotId);
  const hole = carrierTrack?.find(({ seconds, y }) => seconds > 0 && y >= 0);
  if (!carrier || !carrierTrack || !hole) return;

  const leadTimes = offense
    .filter(({ assignments }) => assignments[0]?.kind === "block")
    .map(({ player }) => findNearestKeyframe(tracks.get(player.slotId)!, hole, 0))
    .filter((keyframe) => getDistance(keyframe, hole) <= HOLE_RADIUS)
    .map(({ seconds }) => seconds + TRAIL_SECONDS);
  const waitSeconds = Math.min(
    MAX_WAIT_SECONDS,
    Math.max(hole.seconds, ...leadTimes) - hole.seconds,
  );
  tracks.set(carrier.slotId, stretchTrack(carrierTrack, hole.seconds, waitSeconds));
}
