import { clampToField, snapToField } from "@/src/domain/card/field-bounds";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getDistanceToSegment } from "@/src/domain/plays/path-obstacles";
import { getUnitVector, offsetPoint } from "@/src/domain/scene/line-curve";
import { MAX_LINE_POINTS } from "@/src/generated/limits.gen";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

// A stroke is resampled at intervals of one tolerance, so these lengths count samples.
const MIN_SAMPLE_COUNT = 4;
const NEAR_WINDOW = 4;
const FAR_WINDOW = 10;
/** Corners this close together are one break that the finger rounded off. */
const CORNER_MERGE_DISTANCE = 4;

const MIN_CORNER_DEGREES = 22;
const SHARP_CORNER_DEGREES = 75;
/** A break turns as much in the near window as in the far one. An arc turns 0.4 as much. */
const MIN_CORNER_CONCENTRATION = 0.68;
/** A stretch between breaks is straight while it bows by less than this fraction of its length. */
const MAX_STRAIGHT_BOW = 0.06;
/** A straight stem within this slope of vertical or horizontal is made exactly so. */
const MAX_AXIS_SLOPE = 0.1;

function resampleStroke(stroke: Point[], spacing: number): Point[] {
  const samples = stroke.slice(0, 1);
  for (const point of stroke) {
    let last = samples[samples.length - 1]!;
    while (getDistance(last, point) >= spacing) {
      last = offsetPoint(last, getUnitVector(last, point), spacing, 0);
      samples.push(last);
    }
  }
  return [...samples, ...stroke.slice(-1)];
}

function smoothSamples(samples: Point[]): Point[] {
  return samples.map((sample, index) => {
    const [previous, next] = [samples[index - 1], samples[index + 1]];
    if (!previous || !next) return sample;
    return { x: (previous.x + sample.x + next.x) / 3, y: (previous.y + sample.y + next.y) / 3 };
  });
}

function findFarthestSample(
  samples: Point[],
  startIndex: number,
  endIndex: number,
): { index: number; distance: number } {
  const chord = { from: samples[startIndex]!, to: samples[endIndex]! };
  let farthest = { index: startIndex, distance: 0 };
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const distance = getDistanceToSegment(samples[index]!, chord);
    if (distance > farthest.distance) farthest = { index, distance };
  }
  return farthest;
}

/** Ramer-Douglas-Peucker: the indexes to keep strictly between `startIndex` and `endIndex`. */
function findVertexIndexes(
  samples: Point[],
  startIndex: number,
  endIndex: number,
  tolerance: number,
): number[] {
  const { index, distance } = findFarthestSample(samples, startIndex, endIndex);
  if (distance <= tolerance) return [];
  return [
    ...findVertexIndexes(samples, startIndex, index, tolerance),
    index,
    ...findVertexIndexes(samples, index, endIndex, tolerance),
  ];
}

function getTurnDegrees(samples: Point[], index: number, window: number): number {
  const incoming = getUnitVector(samples[Math.max(0, index - window)]!, samples[index]!);
  const last = samples[Math.min(samples.length - 1, index + window)]!;
  const outgoing = getUnitVector(samples[index]!, last);
  const cross = incoming.x * outgoing.y - incoming.y * outgoing.x;
  const dot = incoming.x * outgoing.x + incoming.y * outgoing.y;
  return (Math.abs(Math.atan2(cross, dot)) * 180) / Math.PI;
}

function isCorner(samples: Point[], index: number): boolean {
  const nearTurn = getTurnDegrees(samples, index, NEAR_WINDOW);
  const farTurn = getTurnDegrees(samples, index, FAR_WINDOW);
  const isConcentrated = nearTurn >= farTurn * MIN_CORNER_CONCENTRATION;
  return nearTurn >= SHARP_CORNER_DEGREES || (nearTurn >= MIN_CORNER_DEGREES && isConcentrated);
}

/** Of vertices that lie close together, only the sharpest can be a corner. */
function findCornerIndexes(samples: Point[], tolerance: number): number[] {
  const corners: number[] = [];
  const candidates = findVertexIndexes(samples, 0, samples.length - 1, tolerance)
    .filter((index) => isCorner(samples, index))
    .map((index) => ({ index, turn: getTurnDegrees(samples, index, NEAR_WINDOW) }))
    .sort((first, second) => second.turn - first.turn);
  for (const { index } of candidates) {
    if (corners.every((corner) => Math.abs(corner - index) > CORNER_MERGE_DISTANCE)) {
      corners.push(index);
    }
  }
  return corners.sort((first, second) => first - second);
}

function findCurvePoints(
  samples: Point[],
  startIndex: number,
  endIndex: number,
  tolerance: number,
): LinePoint[] {
  const chordLength = getDistance(samples[startIndex]!, samples[endIndex]!);
  const maxBow = Math.max(1.5 * tolerance, MAX_STRAIGHT_BOW * chordLength);
  if (findFarthestSample(samples, startIndex, endIndex).distance <= maxBow) return [];
  return findVertexIndexes(samples, startIndex, endIndex, tolerance).map((index) => ({
    ...clampToField(samples[index]!),
    isCorner: false,
  }));
}

function alignToAxis(start: Point, end: Point): Point {
  const [width, height] = [Math.abs(end.x - start.x), Math.abs(end.y - start.y)];
  if (width <= height * MAX_AXIS_SLOPE) return { x: start.x, y: end.y };
  return height <= width * MAX_AXIS_SLOPE ? { x: end.x, y: start.y } : end;
}

function traceSamples(samples: Point[], start: Point, tolerance: number): LinePoint[] {
  const points: LinePoint[] = [start];
  let startIndex = 0;
  for (const endIndex of [...findCornerIndexes(samples, tolerance), samples.length - 1]) {
    const curvePoints = findCurvePoints(samples, startIndex, endIndex, tolerance);
    const end = snapToField(samples[endIndex]!);
    const previous = points[points.length - 1]!;
    points.push(...curvePoints, curvePoints.length === 0 ? alignToAxis(previous, end) : end);
    startIndex = endIndex;
  }
  return points;
}

/**
 * Turns a shaky stroke into straight stems, sharp breaks and smooth curves that begin at `start`.
 * `tolerance` is the largest wobble to remove, in yards. Empty for a stroke as short as a tap.
 */
export function cleanStroke(stroke: Point[], start: Point, tolerance: number): LinePoint[] {
  const samples = smoothSamples(resampleStroke(stroke, tolerance));
  if (samples.length <= MIN_SAMPLE_COUNT) return [];
  const points = traceSamples(samples, start, tolerance);
  return points.length > MAX_LINE_POINTS ? cleanStroke(stroke, start, tolerance * 1.25) : points;
}
