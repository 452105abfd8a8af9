import type { Keyframe, Track } from "@/src/domain/animation/animation.types";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { Point } from "@/src/types/card.types";

const SAMPLE_INTERVAL_SECONDS = 0.1;
/** Bounds the work for a scribbled line that takes minutes to run. */
const MAX_SAMPLE_COUNT = 300;

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  "worklet";
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Before its first keyframe and after its last, a track holds that keyframe's position. */
export function getTrackPosition(track: Track, seconds: number): Point {
  "worklet";
  let lowIndex = 0;
  let highIndex = track.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (track[middleIndex]!.seconds <= seconds) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  const previous = track[lowIndex]!;
  const next = track[highIndex]!;
  if (seconds >= next.seconds) return { x: next.x, y: next.y };
  if (seconds <= previous.seconds) return { x: previous.x, y: previous.y };
  const ratio = (seconds - previous.seconds) / (next.seconds - previous.seconds);
  return interpolatePoint(previous, next, ratio);
}

export function createKeyframe({ x, y }: Point, seconds: number): Keyframe {
  return { x, y, seconds };
}

export function getKeyframeAt(track: Track, seconds: number): Keyframe {
  return createKeyframe(getTrackPosition(track, seconds), seconds);
}

export function getLastKeyframe(track: Track): Keyframe {
  return track[track.length - 1]!;
}

export function isStationary(track: Track): boolean {
  return track.every((keyframe) => getDistance(keyframe, track[0]!) === 0);
}

export function shiftTrack(track: Track, seconds: number): Track {
  return track.map((keyframe) => createKeyframe(keyframe, keyframe.seconds + seconds));
}

/** Returns the part of `track` from `startSeconds` to `endSeconds`, with a keyframe at each. */
export function sliceTrack(track: Track, startSeconds: number, endSeconds: number): Track {
  return [
    getKeyframeAt(track, startSeconds),
    ...track.filter(({ seconds }) => seconds > startSeconds && seconds < endSeconds),
    getKeyframeAt(track, endSeconds),
  ];
}

/** Ends `track` at its position at `endSeconds`. */
export function truncateTrack(track: Track, endSeconds: number): Track {
  return [...track.filter(({ seconds }) => seconds < endSeconds), getKeyframeAt(track, endSeconds)];
}

/** Holds the position at the snap for `delaySeconds`, then runs the rest of `track`. */
export function delayAfterSnap(track: Track, delaySeconds: number): Track {
  if (delaySeconds <= 0) return track;
  const remainder = [getKeyframeAt(track, 0), ...track.filter(({ seconds }) => seconds > 0)];
  return [...truncateTrack(track, 0), ...shiftTrack(remainder, delaySeconds)];
}

/** Returns evenly spaced times from `startSeconds` to `endSeconds`, both included. */
export function listSampleTimes(startSeconds: number, endSeconds: number): number[] {
  const duration = Math.max(0, endSeconds - startSeconds);
  const count = Math.min(MAX_SAMPLE_COUNT, Math.ceil(duration / SAMPLE_INTERVAL_SECONDS)) || 1;
  return Array.from({ length: count + 1 }, (_, index) => startSeconds + (duration * index) / count);
}

/** Returns the first moment from `startSeconds` on at which `track` is nearest to `point`. */
export function findNearestKeyframe(track: Track, point: Point, startSeconds: number): Keyframe {
  const keyframes = [
    getKeyframeAt(track, startSeconds),
    ...track.filter(({ seconds }) => seconds > startSeconds),
  ];
  return findLowestCost(keyframes, (keyframe) => getDistance(keyframe, point))!;
}
