/** Block geometry. Every function here takes a drawing whose play side is +x. */
import { LINE_OF_SCRIMMAGE_PLAYER_Y, MARKER_RADIUS } from "@/src/constants/field.constants";
import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { clampValue, getDistance } from "@/src/domain/geometry/geometry.util";
import {
  allowPoints,
  findPath,
  listOpenings,
  requirePoints,
  type PathStage,
} from "@/src/domain/plays/find-path";
import { getObstacleCost, type PathObstacles } from "@/src/domain/plays/path-obstacles";
import { BLOCKS, type BlockId } from "@/src/domain/presets/blocks";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

export type BlockRequest = {
  blockId: BlockId;
  start: Point;
  holeX: number;
  target?: Point;
  /** The lineman whom a combination block hits before it climbs to `target`. */
  comboTarget?: Point;
};

/** From a defender's center to the bar of the block that takes him. */
export const CONTACT_DISTANCE = MARKER_RADIUS + 0.3;
export const DEFENSIVE_LINE_Y = 2;
const PULL_LANE_DEPTHS = [-2.3, -3, -3.5, -4.1];
const SHOULDER_WIDTH = 1.2;

/** The path of a block without a front. Its last point is where the block expects a defender. */
export function listNominalWaypoints({ blockId, start, holeX }: BlockRequest): LinePoint[] {
  // A wedge closes on the ball from both sides, and a pass set opens away from it.
  const isSymmetric = blockId === "wedge" || blockId === "set";
  const scale = isSymmetric ? clampValue(start.x / 2, -2, 2) : 1;
  const { waypoints, targetLevel } = BLOCKS[blockId];
  const originY = targetLevel === "none" ? start.y : LINE_OF_SCRIMMAGE_PLAYER_Y;
  return waypoints.map(({ origin, playside, downfield, isCorner }) =>
    origin === "hole"
      ? { x: holeX + playside, y: downfield, isCorner }
      : { x: start.x + playside * scale, y: originY + downfield, isCorner },
  );
}

function getContactPoint(target: Point, from: Point, shoulder: number): Point {
  const distance = getDistance(from, target) || 1;
  const dx = (from.x - target.x) / distance + (shoulder * SHOULDER_WIDTH) / 3;
  const dy = (from.y - target.y) / distance;
  const scale = CONTACT_DISTANCE / (Math.hypot(dx, dy) || 1);
  return { x: target.x + dx * scale, y: target.y + dy * scale };
}

function listPullStages(start: Point, turnX: number): PathStage[] {
  const direction = turnX >= start.x ? 1 : -1;
  const entries = PULL_LANE_DEPTHS.map((y) => ({ x: start.x + direction * 0.5, y }));
  const exits = PULL_LANE_DEPTHS.flatMap((y) => [
    { x: turnX - direction * 1.2, y },
    { x: turnX - direction * 2.6, y },
  ]);
  return [requirePoints(...entries), allowPoints(...exits)];
}

/** A back's ways around the quarterback and the other backs. */
function listBackfieldStages(start: Point, turnX: number): PathStage[] {
  const direction = turnX >= start.x ? 1 : -1;
  const sidesteps = [1, 1.4, 0].map((step) => ({
    x: start.x + direction * 1.5,
    y: start.y + step,
  }));
  const turns = [-2.4, -3.5].map((y) => ({ x: turnX - direction * 0.7, y }));
  return [allowPoints(...sidesteps), allowPoints(...turns)];
}

function listApproachStages(request: BlockRequest, end: Point, markers: Point[]): PathStage[] {
  const { blockId, start, holeX, comboTarget } = request;
  const { approach, waypoints } = BLOCKS[blockId];
  if (comboTarget) {
    const hipX = comboTarget.x + (start.x >= comboTarget.x ? 1 : -1) * CONTACT_DISTANCE;
    const hip = { x: hipX, y: comboTarget.y - 0.2 };
    return [requirePoints(hip), allowPoints({ x: hipX, y: comboTarget.y + 1.1 })];
  }
  const isThroughHole = waypoints[0]?.origin === "hole";
  const crossingX = isThroughHole ? Math.min(holeX, end.x + 2) : (start.x + end.x) / 2;
  const stages: PathStage[] = [];
  if (isOnLine(start) && approach === "pull") stages.push(...listPullStages(start, crossingX));
  if (!isOnLine(start)) stages.push(...listBackfieldStages(start, crossingX));
  if (stages.length > 0) {
    const gap = { x: isThroughHole ? crossingX : end.x, y: LINE_OF_SCRIMMAGE_PLAYER_Y };
    stages.push(allowPoints(...listOpenings(gap, markers, 4)));
  }
  if (approach === "arc" && isOnLine(start)) {
    const arcX = Math.max(start.x + 1.5, (start.x + end.x * 2) / 3);
    return [requirePoints({ x: arcX, y: 0.6, isCorner: false })];
  }
  if (end.y > DEFENSIVE_LINE_Y + 1) {
    const lanes = listOpenings({ x: crossingX, y: DEFENSIVE_LINE_Y }, markers, 4);
    stages.push(allowPoints(...lanes.map((lane) => ({ ...lane, y: DEFENSIVE_LINE_Y - 1 }))));
    stages.push(allowPoints(...lanes.map((lane) => ({ ...lane, y: DEFENSIVE_LINE_Y + 0.6 }))));
  }
  return stages;
}

function getUntargetedPath(request: BlockRequest, obstacles: PathObstacles): LinePoint[] {
  const waypoints = listNominalWaypoints(request);
  const end = waypoints[waypoints.length - 1]!;
  const { approach, targetLevel } = BLOCKS[request.blockId];
  const isDirect = targetLevel === "none" || (isOnLine(request.start) && approach !== "pull");
  const stages = isDirect
    ? waypoints.map((waypoint) => requirePoints(waypoint))
    : [...listApproachStages(request, end, obstacles.markers), requirePoints(end)];
  return findPath(request.start, stages, obstacles);
}

/** `obstacles.markers` holds every player but the blocker. */
export function getBlockPath(request: BlockRequest, obstacles: PathObstacles): LinePoint[] {
  const { blockId, start, target, comboTarget } = request;
  const { approach, shoulder, targetLevel } = BLOCKS[blockId];
  if (!target || targetLevel === "none") return getUntargetedPath(request, obstacles);
  const directPath = [{ x: start.x, y: start.y }, getContactPoint(target, start, shoulder)];
  const isClear =
    approach !== "pull" &&
    approach !== "arc" &&
    !comboTarget &&
    getObstacleCost({ from: start, to: directPath[1]! }, obstacles) === 0;
  if (isClear) return directPath;
  const markers = obstacles.markers.filter((marker) => marker !== target);
  const stages = [...listApproachStages(request, target, obstacles.markers), requirePoints(target)];
  const approachPoints = findPath(start, stages, { ...obstacles, markers })
    .slice(0, -1)
    .filter((point, index) => index === 0 || getDistance(point, target) > CONTACT_DISTANCE + 0.3);
  const lastPoint = approachPoints[approachPoints.length - 1]!;
  return [...approachPoints, getContactPoint(target, lastPoint, shoulder)];
}
