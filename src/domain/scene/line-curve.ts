import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

/** A cubic Bézier curve. Without `isCurved`, its control points are its end points. */
export type LineSegment = {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
  isCurved: boolean;
};

const SAMPLES_PER_CURVE = 8;

/** Returns the unit vector from `from` to `to`, or straight downfield if they coincide. */
export function getUnitVector(from: Point, to: Point): Point {
  "worklet";
  const distance = getDistance(from, to);
  if (distance === 0) return { x: 0, y: 1 };
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** Moves `origin` by `forward` along the unit vector `direction` and by `right` across it. */
export function offsetPoint(
  origin: Point,
  direction: Point,
  forward: number,
  right: number,
): Point {
  "worklet";
  return {
    x: origin.x + direction.x * forward + direction.y * right,
    y: origin.y + direction.y * forward - direction.x * right,
  };
}

/**
 * Returns the control point at `point` of its segment toward `neighbor`. The handle is limited by
 * the adjoining segment too, so that a long stem after a short turn does not bulge.
 */
function getControlPoint(point: LinePoint, neighbor: Point, opposite: Point | undefined): Point {
  "worklet";
  if (point.isCorner !== false || !opposite) return point;
  const handleLength = Math.min(getDistance(point, neighbor) / 3, getDistance(point, opposite) / 2);
  return offsetPoint(point, getUnitVector(opposite, neighbor), handleLength, 0);
}

export function getLineSegments(points: LinePoint[]): LineSegment[] {
  "worklet";
  const segments: LineSegment[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    if (!start || !end || getDistance(start, end) === 0) continue;
    const startControl = getControlPoint(start, end, points[index - 2]);
    const endControl = getControlPoint(end, start, points[index + 1]);
    const isCurved = startControl !== start || endControl !== end;
    segments.push({ start, startControl, endControl, end, isCurved });
  }
  return segments;
}

function getCurvePoint({ start, startControl, endControl, end }: LineSegment, t: number): Point {
  "worklet";
  const u = 1 - t;
  const [a, b, c, d] = [u * u * u, 3 * u * u * t, 3 * u * t * t, t * t * t];
  return {
    x: a * start.x + b * startControl.x + c * endControl.x + d * end.x,
    y: a * start.y + b * startControl.y + c * endControl.y + d * end.y,
  };
}

/** Returns a polyline that follows the line as it is drawn, curves included. */
export function sampleLine(points: LinePoint[]): Point[] {
  "worklet";
  const samples: Point[] = points.slice(0, 1);
  for (const segment of getLineSegments(points)) {
    for (let step = 1; segment.isCurved && step < SAMPLES_PER_CURVE; step += 1) {
      samples.push(getCurvePoint(segment, step / SAMPLES_PER_CURVE));
    }
    samples.push(segment.end);
  }
  return samples;
}
