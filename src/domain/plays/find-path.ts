import { GRID_STEP } from "@/src/constants/field.constants";
import { getDistance, snapToGrid } from "@/src/domain/geometry/geometry.util";
import {
  getObstacleCost,
  isClearOfMarkers,
  type PathObstacles,
} from "@/src/domain/plays/path-obstacles";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

/** `cost` is in yards of detour, and ranks the options of one stage. */
type PathOption = { point: LinePoint; cost: number };

/** A path passes through one option of each stage, in order, and may skip an optional stage. */
export type PathStage = { options: PathOption[]; isOptional: boolean };

type PathNode = { point: LinePoint; totalCost: number; previous?: PathNode };

/** Makes a straight line win over a bent one that is barely cleaner. */
const WAYPOINT_COST = 0.35;
/** The cost of a right-angle turn. It grows with the square of the angle, so paths stay smooth. */
const TURN_COST = 4;
const OPENING_SEARCH_STEPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7, 8, -8];

export function requirePoints(...points: LinePoint[]): PathStage {
  return { options: points.map((point) => ({ point, cost: 0 })), isOptional: false };
}

export function allowPoints(...points: LinePoint[]): PathStage {
  return { ...requirePoints(...points), isOptional: true };
}

/** Makes each option of `stage` cost `weight` for each yard between it and `x`. */
export function preferX(stage: PathStage, x: number, weight: number): PathStage {
  const options = stage.options.map(({ point }) => ({
    point,
    cost: Math.abs(point.x - x) * weight,
  }));
  return { ...stage, options };
}

/**
 * The `count` grid positions at the depth of `preferred` that no marker covers, nearest first.
 * A tie goes to `side`.
 */
export function listOpenings(preferred: Point, markers: Point[], count: number, side = 1): Point[] {
  const centerX = snapToGrid(preferred.x);
  const rowMarkers = markers.filter((marker) => Math.abs(marker.y - preferred.y) < 1);
  const openings: Point[] = [];
  for (const step of OPENING_SEARCH_STEPS) {
    const point = { x: centerX + side * step * GRID_STEP, y: preferred.y };
    if (isClearOfMarkers(point, rowMarkers)) openings.push(point);
    if (openings.length === count) break;
  }
  return openings.length > 0 ? openings : [preferred];
}

/** The `openings` inside `maxX`, or all of them when none is. */
export function keepInside(openings: Point[], maxX = Infinity): Point[] {
  const insideOpenings = openings.filter(({ x }) => x < maxX);
  return insideOpenings.length > 0 ? insideOpenings : openings;
}

function getStepCost({ point, previous }: PathNode, next: Point): number {
  const length = getDistance(point, next);
  if (!previous) return length;
  const dotProduct =
    (point.x - previous.point.x) * (next.x - point.x) +
    (point.y - previous.point.y) * (next.y - point.y);
  const cosine = dotProduct / (length * getDistance(previous.point, point) || 1);
  return length + TURN_COST * (1 - cosine);
}

function connectOption(
  option: PathOption,
  sources: PathNode[],
  obstacles: PathObstacles,
): PathNode {
  const { point } = option;
  const candidates = sources
    .map((source) => ({ source, cost: source.totalCost + getStepCost(source, point) }))
    .sort((first, second) => first.cost - second.cost);
  let previous: PathNode | undefined;
  let lowestCost = Infinity;
  for (const { source, cost } of candidates) {
    // Obstacles only add cost, so no later candidate can win.
    if (cost >= lowestCost) break;
    const fullCost = cost + getObstacleCost({ from: source.point, to: point }, obstacles);
    if (fullCost < lowestCost) {
      lowestCost = fullCost;
      previous = source;
    }
  }
  return { point, totalCost: lowestCost + option.cost + WAYPOINT_COST, previous };
}

/** A cheap path from `start` through `stages`, by length, turns and obstacles. It includes `start`. */
export function findPath(start: Point, stages: PathStage[], obstacles: PathObstacles): LinePoint[] {
  let sources: PathNode[] = [{ point: { x: start.x, y: start.y }, totalCost: 0 }];
  for (const stage of stages) {
    const nodes = stage.options.map((option) => connectOption(option, sources, obstacles));
    sources = stage.isOptional ? [...sources, ...nodes] : nodes;
  }
  const lastNode = sources.reduce((best, node) => (node.totalCost < best.totalCost ? node : best));
  const points: LinePoint[] = [];
  for (let node: PathNode | undefined = lastNode; node; node = node.previous) {
    points.unshift(node.point);
  }
  return points;
}
