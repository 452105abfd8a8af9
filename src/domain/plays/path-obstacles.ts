import { clampValue, getDistance } from "@/src/domain/geometry/geometry.util";
import type { Point } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";

export type Segment = { from: Point; to: Point };

/** What a new path keeps away from: player markers and the segments of earlier lines. */
export type PathObstacles = { markers: Point[]; segments: Segment[] };

/** Just under half of a lineman's split, so that a path fits through the middle of a gap. */
export const MARKER_CLEARANCE = 0.97;
const MARKER_COST_PER_YARD = 70;
/** Two lines closer than this read as one. */
const LINE_CLEARANCE = 0.33;
const OVERLAP_COST_PER_YARD = 2.2;
const TEE_HALF_WIDTH = 0.55;

export function getDistanceToSegment(point: Point, segment: Segment): number {
  "worklet";
  const { from, to } = segment;
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const ratio = clampValue(projection, 0, 1);
  return Math.hypot(from.x + ratio * dx - point.x, from.y + ratio * dy - point.y);
}

/** The range of t in which `start + t * (end - start)` lies between `minimum` and `maximum`. */
function getRatioRange(start: number, end: number, minimum: number, maximum: number): number[] {
  if (start === end) return start > minimum && start < maximum ? [0, 1] : [1, 0];
  const first = (minimum - start) / (end - start);
  const second = (maximum - start) / (end - start);
  return first < second ? [first, second] : [second, first];
}

/** The length of `other` within `clearance` of `segment`: short for a crossing, long if parallel. */
export function getOverlapLength(
  segment: Segment,
  other: Segment,
  clearance = LINE_CLEARANCE,
): number {
  const { from, to } = segment;
  const length = getDistance(from, to);
  if (length === 0) return 0;
  const unitX = (to.x - from.x) / length;
  const unitY = (to.y - from.y) / length;
  const startX = other.from.x - from.x;
  const startY = other.from.y - from.y;
  const endX = other.to.x - from.x;
  const endY = other.to.y - from.y;
  const across = getRatioRange(
    startY * unitX - startX * unitY,
    endY * unitX - endX * unitY,
    -clearance,
    clearance,
  );
  if (across[0]! >= 1 || across[1]! <= 0) return 0;
  const along = getRatioRange(
    startX * unitX + startY * unitY,
    endX * unitX + endY * unitY,
    0,
    length,
  );
  const ratio = Math.min(1, across[1]!, along[1]!) - Math.max(0, across[0]!, along[0]!);
  return ratio > 0 ? ratio * getDistance(other.from, other.to) : 0;
}

/** The penalty, in yards of detour, for drawing `segment` through markers or along other lines. */
export function getObstacleCost(segment: Segment, obstacles: PathObstacles): number {
  const left = Math.min(segment.from.x, segment.to.x) - MARKER_CLEARANCE;
  const right = Math.max(segment.from.x, segment.to.x) + MARKER_CLEARANCE;
  const bottom = Math.min(segment.from.y, segment.to.y) - MARKER_CLEARANCE;
  const top = Math.max(segment.from.y, segment.to.y) + MARKER_CLEARANCE;
  let cost = 0;
  for (const marker of obstacles.markers) {
    if (marker.x < left || marker.x > right || marker.y < bottom || marker.y > top) continue;
    const intrusion = MARKER_CLEARANCE - getDistanceToSegment(marker, segment);
    if (intrusion > 0) cost += intrusion * MARKER_COST_PER_YARD;
  }
  for (const other of obstacles.segments) {
    const { from, to } = other;
    if ((from.x < left && to.x < left) || (from.x > right && to.x > right)) continue;
    if ((from.y < bottom && to.y < bottom) || (from.y > top && to.y > top)) continue;
    cost += getOverlapLength(segment, other) * OVERLAP_COST_PER_YARD;
  }
  return cost;
}

export function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((to, index) => ({ from: points[index]!, to }));
}

function getTeeSegment({ from, to }: Segment): Segment {
  const scale = TEE_HALF_WIDTH / (getDistance(from, to) || 1);
  const dx = (to.y - from.y) * scale;
  const dy = (from.x - to.x) * scale;
  return { from: { x: to.x - dx, y: to.y - dy }, to: { x: to.x + dx, y: to.y + dy } };
}

/** The segments that `line` covers, with the bar of a block. */
export function listLineSegments(line: ActionLine): Segment[] {
  const segments = listSegments(line.points);
  const lastSegment = segments[segments.length - 1];
  return line.end === "tee" && lastSegment ? [...segments, getTeeSegment(lastSegment)] : segments;
}

export function isClearOfMarkers(point: Point, markers: Point[]): boolean {
  return markers.every(
    (marker) =>
      Math.abs(marker.y - point.y) >= MARKER_CLEARANCE ||
      getDistance(marker, point) >= MARKER_CLEARANCE,
  );
}
