import { clampToField, snapToField } from "@/src/domain/card/field-bounds";
import { findCornerIndexes } from "@/src/domain/editor/stroke-corners";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getDistanceToSegment } from "@/src/domain/plays/path-obstacles";
import { getUnitVector, offsetPoint } from "@/src/domain/scene/line-curve";
import { MAX_LINE_POINTS } from "@/src/generated/limits.gen";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

/** Samples are one tolerance apart. A stroke with no more than this many counts as a tap. */
const MIN_SAMPLE_COUNT = 4;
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
    ...samples[index]!,
    isCorner: false,
  }));
}

function alignToAxis(start: Point, end: Point): Point {
  const [width, height] = [Math.abs(end.x - start.x), Math.abs(end.y - start.y)];
  if (width <= height * MAX_AXIS_SLOPE) return { x: start.x, y: end.y };
  return height <= width * MAX_AXIS_SLOPE ? { x: end.x, y: start.y } : end;
}

function traceSamples(samples: Point[], start: Point, tolerance: number): LinePoint[] {
  const smoothedSamples = smoothSamples(samples);
  const points: LinePoint[] = [start];
  let startIndex = 0;
  for (const endIndex of [...findCornerIndexes(samples, tolerance), samples.length - 1]) {
    const curvePoints = findCurvePoints(smoothedSamples, startIndex, endIndex, tolerance);
    const end = snapToField(samples[endIndex]!);
    const previous = points[points.length - 1]!;
    points.push(...curvePoints, curvePoints.length === 0 ? alignToAxis(previous, end) : end);
    startIndex = endIndex;
  }
  return points;
}

/**
 * Turns a noisy stroke into straight stems, sharp breaks and smooth curves that begin at `start`.
 * `tolerance` is the largest deviation to remove, in yards. Empty for a stroke as short as a tap.
 */
export function cleanStroke(stroke: Point[], start: Point, tolerance: number): LinePoint[] {
  const samples = resampleStroke(stroke.map(clampToField), tolerance);
  if (samples.length <= MIN_SAMPLE_COUNT) return [];
  const points = traceSamples(samples, start, tolerance);
  return points.length > MAX_LINE_POINTS ? cleanStroke(stroke, start, tolerance * 1.5) : points;
}
