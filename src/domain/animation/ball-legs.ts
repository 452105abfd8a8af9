import type { Keyframe, Track, TracksBySlotId } from "@/src/domain/animation/animation.types";
import { getPathLength } from "@/src/domain/animation/run-path";
import { createKeyframe, getLastKeyframe, sliceTrack } from "@/src/domain/animation/track";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { Point } from "@/src/types/card.types";

/** `endSeconds` is absent for the player who keeps the ball to the end of the play. */
export type Possession = { slotId: string; startSeconds: number; endSeconds?: number };

/** The ball is held or loose. It moves in a straight line from one leg to the next. */
export type BallLeg = Possession | Keyframe;

/** A flight takes `baseSeconds`, plus its length at `speed` in yards per second. */
const FLIGHT_TIMINGS = {
  toss: { baseSeconds: 0.12, speed: 20 },
  kick: { baseSeconds: 0.7, speed: 18 },
};

type FlightType = keyof typeof FLIGHT_TIMINGS;

/** A held ball is drawn at the edge of the marker, which keeps the letter readable. */
const HELD_OFFSET: Point = { x: 0.85, y: 0.45 };

export function getFlightSeconds(path: Point[], type: FlightType): number {
  const { baseSeconds, speed } = FLIGHT_TIMINGS[type];
  return baseSeconds + getPathLength(path) / speed;
}

/** Returns a keyframe for each point of `path`, at constant speed. */
export function flyPath(path: Point[], startSeconds: number, type: FlightType): Track {
  const flightSeconds = getFlightSeconds(path, type);
  const pathLength = getPathLength(path) || 1;
  let seconds = startSeconds;
  return path.map((point, index) => {
    seconds += flightSeconds * (getDistance(path[index - 1] ?? point, point) / pathLength);
    return createKeyframe(point, seconds);
  });
}

function followHolder(possession: Possession, track: Track): Track {
  const { startSeconds } = possession;
  const endSeconds = possession.endSeconds ?? getLastKeyframe(track).seconds;
  return sliceTrack(track, startSeconds, Math.max(startSeconds, endSeconds)).map(
    ({ x, y, seconds }) => ({ x: x + HELD_OFFSET.x, y: y + HELD_OFFSET.y, seconds }),
  );
}

export function buildBallTrack(legs: BallLeg[], tracks: TracksBySlotId): Track {
  return legs.flatMap((leg) =>
    "slotId" in leg ? followHolder(leg, tracks.get(leg.slotId)!) : leg,
  );
}
