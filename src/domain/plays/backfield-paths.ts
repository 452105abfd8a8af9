/** The paths of ball carriers, fakes and quarterbacks, with the play side at +x. */
import { LINE_OF_SCRIMMAGE_PLAYER_Y } from "@/src/constants/field.constants";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { DEFENSIVE_LINE_Y } from "@/src/domain/plays/block-path";
import type { LineRole } from "@/src/domain/plays/create-line";
import {
  allowPoints,
  findPath,
  keepInside,
  listOpenings,
  preferX,
  requirePoints,
  type PathStage,
} from "@/src/domain/plays/find-path";
import { addLine, getObstacles, type PlaySketch } from "@/src/domain/plays/play-sketch";
import type { Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, LinePoint } from "@/src/types/document.types";

/** Where a run crosses the line, and the kicked-out lineman inside whom it stays. */
export type Hole = { holeX: number; kickOutX?: number };

const LINEBACKER_Y = 5;
const CARRY_END_Y = 8;
/** The distance that a carrier keeps from a defender's center when he can. */
const RUNNING_ROOM = 1.8;
/** A hole this wide is outside the tight end, so the carrier bends toward it in the backfield. */
export const OUTSIDE_HOLE_X = 7;

function curveThrough(points: LinePoint[]): LinePoint[] {
  return points.map((point) => ({ ...point, isCorner: false }));
}

/** Draws a smooth line from `start` through `stages`, away from markers and earlier lines. */
export function addCurve(
  sketch: PlaySketch,
  player: CardPlayer,
  role: LineRole,
  stages: PathStage[],
  start: Point = player,
): ActionLine {
  const points = findPath(start, stages, getObstacles(sketch, player));
  return addLine(sketch, player, role, curveThrough(points));
}

/** Optional first steps that take a back in front of, behind or beside the other backs. */
export function listFirstSteps(start: Point, targetX: number): PathStage {
  const direction = targetX >= start.x ? 1 : -1;
  const steps = [
    { x: start.x + direction * 1.6, y: start.y + 1.4 },
    { x: start.x + direction * 1.5, y: start.y + 2.4 },
    { x: start.x + direction * 3, y: start.y - 1.4 },
    { x: start.x + direction * 2.8, y: start.y + 0.2 },
    { x: start.x + direction * 6, y: start.y },
  ];
  return allowPoints(...steps.filter(({ x }) => (targetX - x) * direction > -1.5));
}

/** The openings at depth `y`, preferring those near `holeX` and those that graze no defender. */
function getOpeningStage(
  sketch: PlaySketch,
  preferred: Point,
  count: number,
  weight: number,
  maxX?: number,
): PathStage {
  const markers = [...sketch.offense, ...sketch.defenders];
  // A cutback starts beyond the line, so the carrier crosses the line on the play side.
  const candidates = listOpenings(preferred, markers, count);
  const playsideCandidates = candidates.filter(({ x, y }) => x > 0 || y > 0);
  const openings = keepInside(
    playsideCandidates.length > 0 ? playsideCandidates : candidates,
    maxX,
  );
  const rowDefenders = sketch.defenders.filter(({ y }) => Math.abs(y - preferred.y) < RUNNING_ROOM);
  const options = openings.map((point) => {
    const room = Math.min(RUNNING_ROOM, ...rowDefenders.map((other) => getDistance(other, point)));
    return { point, cost: Math.abs(point.x - preferred.x) * weight + (RUNNING_ROOM - room) * 1.5 };
  });
  return { options, isOptional: false };
}

/** From the backfield through the hole to the depth `endY`. */
export function listCarryStages(
  sketch: PlaySketch,
  start: Point,
  { holeX, kickOutX }: Hole,
  endY = CARRY_END_Y,
): PathStage[] {
  const bendY = Math.min(-3.8, Math.max(start.y + 1.5, -5));
  const insideApproaches = [0.2, 0.8, 2].map((offset) => ({ x: holeX - offset, y: -3.2 }));
  const isOutside = holeX >= OUTSIDE_HOLE_X;
  const gap = { x: holeX, y: LINE_OF_SCRIMMAGE_PLAYER_Y };
  const approach = isOutside
    ? requirePoints(
        { x: holeX - 3, y: bendY },
        { x: holeX - 2, y: bendY - 1 },
        { x: holeX - 0.5, y: bendY },
        { x: holeX - 2, y: bendY + 0.7 },
      )
    : allowPoints(...insideApproaches, { x: holeX, y: -2.4 });
  return [
    listFirstSteps(start, holeX),
    approach,
    isOutside
      ? requirePoints(...[0, 0.6, 1.2].map((offset) => ({ ...gap, x: holeX + offset })))
      : getOpeningStage(sketch, gap, 3, 4, kickOutX),
    getOpeningStage(sketch, { x: holeX, y: DEFENSIVE_LINE_Y }, 4, 0.6, kickOutX),
    ...(endY > LINEBACKER_Y ? [getOpeningStage(sketch, { x: holeX, y: LINEBACKER_Y }, 6, 0)] : []),
    getOpeningStage(sketch, { x: holeX, y: endY }, 7, 0.1),
  ];
}

/** A carry that starts with `step`, a sharp first move away from the hole. */
export function addDelayedCarry(
  sketch: PlaySketch,
  carrier: CardPlayer,
  step: Point,
  hole: Hole,
): ActionLine {
  // The carrier's own marker is in the way of the path back.
  const obstacles = {
    markers: [...sketch.offense, ...sketch.defenders],
    segments: sketch.segments,
  };
  const [, ...points] = findPath(step, listCarryStages(sketch, step, hole), obstacles);
  return addLine(sketch, carrier, "carry", [carrier, step, ...curveThrough(points)]);
}

/** A fake through the line at `holeX`, or toward the corner for a wide one. */
export function addRunFake(sketch: PlaySketch, back: CardPlayer, holeX: number): void {
  if (Math.abs(holeX) >= OUTSIDE_HOLE_X) {
    const ends = [-3.6, -4.6].map((y) => ({ x: holeX * 1.2, y }));
    addCurve(sketch, back, "fake", [listFirstSteps(back, holeX), requirePoints(...ends)]);
    return;
  }
  const gaps = listOpenings({ x: holeX, y: LINE_OF_SCRIMMAGE_PLAYER_Y }, sketch.offense, 2);
  addCurve(sketch, back, "fake", [
    listFirstSteps(back, holeX),
    allowPoints({ x: holeX * 0.9, y: -3.4 }),
    preferX(requirePoints(...gaps), holeX, 2),
    requirePoints(...gaps.map(({ x }) => ({ x, y: 1.3 }))),
  ]);
}

/** A fake around the end on `side`, behind the backs who are in the way. */
export function addFakeAway(sketch: PlaySketch, player: CardPlayer, side: number): void {
  const x = side * Math.max(0, player.x * side);
  const depths = [-1.7, -1.2, -2.8, 0].map((depth) => Math.min(player.y, -3.5) + depth);
  addCurve(sketch, player, "fake", [
    allowPoints({ x: player.x + side * 1.3, y: player.y - 1.2 }),
    requirePoints(...depths.map((y) => ({ x: x + side * 3.5, y }))),
    requirePoints(...depths.map((y) => ({ x: x + side * 7.5, y: y + 0.8 }))),
  ]);
}

export function addDropBack(sketch: PlaySketch, quarterback: CardPlayer): void {
  const { x, y } = quarterback;
  const depth = sketch.formation.quarterbackAlignment === "underCenter" ? 3 : 2.5;
  const ends = [0, 1.7, -1.7].map((offset) => ({ x: x + offset, y: y - depth }));
  const sidesteps = [1.3, -1.3].map((offset) => ({ x: x + offset, y: y - 1.4 }));
  addCurve(sketch, quarterback, "footwork", [allowPoints(...sidesteps), requirePoints(...ends)]);
}

export function addBootleg(sketch: PlaySketch, quarterback: CardPlayer): void {
  const { x, y } = quarterback;
  const deepestY = Math.min(y - 1, ...sketch.formation.backs.map((back) => back.y)) - 1.6;
  addCurve(sketch, quarterback, "route", [
    requirePoints(
      { x: x - 1.5, y: y - 1.8 },
      { x: x + 1.4, y: y - 1.4 },
      { x: x + 0.5, y: y - 1.8 },
    ),
    requirePoints({ x: x + 4, y: deepestY }),
    requirePoints({ x: x + 10, y: -6 }),
  ]);
}

/** The middle of the last leg of `route`. */
export function getCatchPoint({ points }: ActionLine): Point {
  const [from, to] = points.slice(-2) as [Point, Point];
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** The flight of the ball from the quarterback to `catchPoint`. */
export function addThrow(sketch: PlaySketch, quarterback: CardPlayer, catchPoint: Point): void {
  addLine(sketch, quarterback, "ballFlight", [quarterback, catchPoint]);
}
