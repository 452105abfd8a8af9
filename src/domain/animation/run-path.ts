/** Times a run along a path: the runner accelerates, slows for each cut and brakes at the end. */
import type { Keyframe, Track } from "@/src/domain/animation/animation.types";
import { ACCELERATION, DECELERATION } from "@/src/domain/animation/speeds";
import { createKeyframe, interpolatePoint } from "@/src/domain/animation/track";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getUnitVector } from "@/src/domain/scene/line-curve";
import type { Point } from "@/src/types/card.types";

/** In yards per second. `startSpeed` and `endSpeed` default to a standstill. */
type RunSpeeds = { topSpeed: number; startSpeed?: number; endSpeed?: number };

/** In yards. Speed changes only between steps. */
const STEP_LENGTH = 0.6;
const MAX_STEP_COUNT = 200;
/** The speed of a first or last step. It is above 0, so that every step takes a finite time. */
const MIN_SPEED = 1;

function listStepLengths(points: Point[]): number[] {
  return points.slice(1).map((point, index) => getDistance(points[index]!, point));
}

export function getPathLength(points: Point[]): number {
  return listStepLengths(points).reduce((sum, length) => sum + length, 0);
}

/** Splits each segment into steps of equal length, and drops segments of length 0. */
function splitIntoSteps(points: Point[]): Point[] {
  const stepLength = Math.max(STEP_LENGTH, getPathLength(points) / MAX_STEP_COUNT);
  const steps = listStepLengths(points).flatMap((length, index) => {
    const stepCount = Math.ceil(length / stepLength);
    return Array.from({ length: stepCount }, (_, stepIndex) =>
      interpolatePoint(points[index]!, points[index + 1]!, (stepIndex + 1) / stepCount),
    );
  });
  return [points[0]!, ...steps];
}

/** The share of top speed that survives a turn: 1 when straight, 0.5 at 90°, 0 at a reversal. */
function getTurnRatio(previous: Point, point: Point, next: Point): number {
  const incoming = getUnitVector(previous, point);
  const outgoing = getUnitVector(point, next);
  return (1 + incoming.x * outgoing.x + incoming.y * outgoing.y) / 2;
}

function getSpeedAfter(speed: number, acceleration: number, distance: number): number {
  return Math.sqrt(speed ** 2 + 2 * acceleration * distance);
}

/** Returns the highest speed at each point that its turn and both neighbors allow. */
function listSpeeds(points: Point[], stepLengths: number[], runSpeeds: RunSpeeds): number[] {
  const { topSpeed, startSpeed = 0, endSpeed = 0 } = runSpeeds;
  const speeds = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return Math.max(MIN_SPEED, startSpeed);
    return Math.max(MIN_SPEED, next ? topSpeed * getTurnRatio(previous, point, next) : endSpeed);
  });
  for (let index = 1; index < speeds.length; index += 1) {
    const limit = getSpeedAfter(speeds[index - 1]!, ACCELERATION, stepLengths[index - 1]!);
    speeds[index] = Math.min(speeds[index]!, limit);
  }
  for (let index = speeds.length - 2; index >= 0; index -= 1) {
    const limit = getSpeedAfter(speeds[index + 1]!, DECELERATION, stepLengths[index]!);
    speeds[index] = Math.min(speeds[index]!, limit);
  }
  return speeds;
}

/** Returns the track from `start`, which is its first keyframe, through `path`. */
export function runPath(start: Keyframe, path: Point[], runSpeeds: RunSpeeds): Track {
  const points = splitIntoSteps([start, ...path]);
  const stepLengths = listStepLengths(points);
  const speeds = listSpeeds(points, stepLengths, runSpeeds);
  let { seconds } = start;
  const keyframes = stepLengths.map((stepLength, index) => {
    seconds += (2 * stepLength) / (speeds[index]! + speeds[index + 1]!);
    return createKeyframe(points[index + 1]!, seconds);
  });
  return [start, ...keyframes];
}
