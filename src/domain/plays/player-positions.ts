import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import type { Point } from "@/src/types/card.types";
import type { Direction } from "@/src/types/document.types";

/** 1 is the offense's right and -1 its left. */
export type SideSign = 1 | -1;

const BACKFIELD_HALF_WIDTH = 4;
/** The widest split between two blockers of one line. */
const MAX_LINE_SPLIT = 3;
const TACKLE_X = 4;

export function getSideSign(direction: Direction): SideSign {
  return direction === "left" ? -1 : 1;
}

export function getOppositeSide(side: SideSign): SideSign {
  return side === 1 ? -1 : 1;
}

/** The side of the ball that `point` is on, or `centerSide` when it is behind the center. */
export function getPointSide(point: Point, centerSide: SideSign): SideSign {
  if (Math.abs(point.x) < 1) return centerSide;
  return point.x > 0 ? 1 : -1;
}

export function isInBackfield(point: Point): boolean {
  return !isOnLine(point) && Math.abs(point.x) <= BACKFIELD_HALF_WIDTH;
}

/** The distance from the ball to the last attached blocker on `side`, wings included. */
export function getFormationEdge(offense: Point[], side: SideSign): number {
  return offense
    .filter((player) => isOnLine(player) || (!isInBackfield(player) && player.y >= -3))
    .map((player) => player.x * side)
    .sort((first, second) => first - second)
    .reduce((edge, x) => (x > edge && x - edge < MAX_LINE_SPLIT ? x : edge), TACKLE_X);
}

export function findLowestCost<T>(items: T[], getCost: (item: T) => number): T | undefined {
  let best: T | undefined;
  let lowestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < lowestCost) {
      best = item;
      lowestCost = cost;
    }
  }
  return best;
}
