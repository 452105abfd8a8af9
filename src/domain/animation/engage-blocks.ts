import type { Keyframe, Track, TracksBySlotId } from "@/src/domain/animation/animation.types";
import {
  ENGAGED_DISTANCE,
  getEngagedPosition,
  type PlayerAssignments,
} from "@/src/domain/animation/assignments";
import { getAssignmentSpeed } from "@/src/domain/animation/speeds";
import {
  createKeyframe,
  getKeyframeAt,
  getLastKeyframe,
  getTrackPosition,
  isStationary,
  listSampleTimes,
  truncateTrack,
} from "@/src/domain/animation/track";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardPlayer } from "@/src/types/document.types";

/** A blocker runs this share of his time as drawn, as a pull requires, and then finds his man. */
const DRAWN_TIME_RATIO = 0.6;

/** `turn` is where the blocker leaves his line. */
type Approach = { slotId: string; turn: Keyframe; speed: number };

/** Returns the first time at which the blocker can touch the opponent who runs `targetTrack`. */
function findContactSeconds({ turn, speed }: Approach, targetTrack: Track): number {
  function getArrivalSeconds(seconds: number): number {
    const distance = getDistance(turn, getTrackPosition(targetTrack, seconds));
    return turn.seconds + Math.max(0, distance - ENGAGED_DISTANCE) / speed;
  }
  const endSeconds = getLastKeyframe(targetTrack).seconds;
  const times = listSampleTimes(turn.seconds, endSeconds);
  return (
    times.find((seconds) => getArrivalSeconds(seconds) <= seconds) ?? getArrivalSeconds(endSeconds)
  );
}

/** A rusher can be on top of the blocker before the turn, which then comes at that moment. */
function findTurn(blockerTrack: Track, targetTrack: Track): Keyframe {
  const turnSeconds = Math.max(0, getLastKeyframe(blockerTrack).seconds) * DRAWN_TIME_RATIO;
  const keyframes = listSampleTimes(0, turnSeconds).map((seconds) =>
    getKeyframeAt(blockerTrack, seconds),
  );
  const earlyContact = keyframes.find(
    (keyframe) =>
      getDistance(keyframe, getTrackPosition(targetTrack, keyframe.seconds)) <= ENGAGED_DISTANCE,
  );
  return earlyContact ?? getLastKeyframe(keyframes);
}

/** Stops `target` where the first of `blockers` reaches him, and brings the others to him. */
function engageTarget(target: CardPlayer, blockers: CardPlayer[], tracks: TracksBySlotId): void {
  const freeTrack = tracks.get(target.slotId)!;
  const approaches = blockers.map((blocker) => ({
    slotId: blocker.slotId,
    turn: findTurn(tracks.get(blocker.slotId)!, freeTrack),
    speed: getAssignmentSpeed(blocker, "block"),
  }));
  const contactTimes = approaches.map((approach) => findContactSeconds(approach, freeTrack));
  const blockedTrack = truncateTrack(freeTrack, Math.min(...contactTimes));
  tracks.set(target.slotId, blockedTrack);

  for (const approach of approaches) {
    const { slotId, turn } = approach;
    const targetPosition = getLastKeyframe(blockedTrack);
    const track = truncateTrack(tracks.get(slotId)!, turn.seconds);
    if (getDistance(turn, targetPosition) > ENGAGED_DISTANCE) {
      const seconds = findContactSeconds(approach, blockedTrack);
      track.push(createKeyframe(getEngagedPosition(turn, targetPosition), seconds));
    }
    tracks.set(slotId, track);
  }
}

/** Makes blockers meet the opponents who move. A line to one who stands still ends at him. */
export function engageBlocks(runners: PlayerAssignments[], tracks: TracksBySlotId): void {
  for (const { player: target } of runners) {
    const blockers = runners
      .filter(({ assignments }) => {
        const lastAssignment = assignments.at(-1);
        return lastAssignment?.kind === "block" && lastAssignment.target === target;
      })
      .map(({ player }) => player);
    if (blockers.length > 0 && !isStationary(tracks.get(target.slotId)!)) {
      engageTarget(target, blockers, tracks);
    }
  }
}
