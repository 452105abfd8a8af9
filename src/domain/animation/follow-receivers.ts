import type { Track, TracksBySlotId } from "@/src/domain/animation/animation.types";
import {
  ENGAGED_DISTANCE,
  getEngagedPosition,
  type PlayerAssignments,
} from "@/src/domain/animation/assignments";
import { getPathLength } from "@/src/domain/animation/run-path";
import { getTopSpeed } from "@/src/domain/animation/speeds";
import {
  createKeyframe,
  getLastKeyframe,
  getTrackPosition,
  interpolatePoint,
  isStationary,
  listSampleTimes,
  sliceTrack,
} from "@/src/domain/animation/track";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getUnitVector, offsetPoint } from "@/src/domain/scene/line-curve";
import type { Point } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

/** Yards of cushion that a defender gives up for each yard that his receiver runs. */
const CUSHION_LOSS_RATIO = 0.7;
/** The time that a beaten defender gets to catch up after the route ends. */
const RECOVERY_SECONDS = 0.6;

/** He travels with motion at his own depth. After the snap he keeps his leverage and closes. */
function getCoverPosition(defender: Point, receiverTrack: Track, seconds: number): Point {
  const receiverStart = receiverTrack[0]!;
  const receiverAtSnap = getTrackPosition(receiverTrack, Math.min(0, seconds));
  const defenderAtSnap = { x: defender.x + receiverAtSnap.x - receiverStart.x, y: defender.y };
  if (seconds <= 0) return defenderAtSnap;

  const route = sliceTrack(receiverTrack, 0, seconds);
  const cushion =
    getDistance(receiverAtSnap, defenderAtSnap) - getPathLength(route) * CUSHION_LOSS_RATIO;
  const leverage = getUnitVector(receiverAtSnap, defenderAtSnap);
  return offsetPoint(getLastKeyframe(route), leverage, Math.max(ENGAGED_DISTANCE, cushion), 0);
}

function followReceiver(defender: CardPlayer, receiverTrack: Track): Track {
  const endSeconds = getLastKeyframe(receiverTrack).seconds + RECOVERY_SECONDS;
  const [startSeconds = 0, ...times] = listSampleTimes(receiverTrack[0]!.seconds, endSeconds);
  const track = [createKeyframe(defender, startSeconds)];
  for (const seconds of times) {
    const previous = getLastKeyframe(track);
    const coverPosition = getCoverPosition(defender, receiverTrack, seconds);
    const maxDistance = getTopSpeed(defender) * (seconds - previous.seconds);
    const distance = getDistance(previous, coverPosition);
    const position =
      distance <= maxDistance
        ? coverPosition
        : interpolatePoint(previous, coverPosition, maxDistance / distance);
    // A faster receiver goes around him, not through him.
    const receiver = getTrackPosition(receiverTrack, seconds);
    const isOverlapping = getDistance(position, receiver) < ENGAGED_DISTANCE;
    const clearPosition = isOverlapping ? getEngagedPosition(position, receiver) : position;
    track.push(createKeyframe(clearPosition, seconds));
  }
  return track;
}

/** Replaces the track of each man defender whose receiver moves. The others run their line. */
export function followReceivers(runners: PlayerAssignments[], tracks: TracksBySlotId): void {
  for (const { player, assignments } of runners) {
    const receiver = assignments.find(({ kind, target }) => kind === "coverage" && target)?.target;
    const receiverTrack = receiver && tracks.get(receiver.slotId);
    if (receiverTrack && !isStationary(receiverTrack)) {
      tracks.set(player.slotId, followReceiver(player, receiverTrack));
    }
  }
}
