/** Block geometry. Every function here takes a drawing whose play side is +x. */
import { LINE_OF_SCRIMMAGE_PLAYER_Y, MARKER_RADIUS } from "@/src/constants/field.constants";
import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { clampValue, getDistance } from "@/src/domain/geometry/geometry.util";
import {
  allowPoints,
  findPath,
  keepInside,
  listOpenings,
  preferX,
  requirePoints,
  type PathStage,
} from "@/src/domain/plays/find-path";
import {
  getDistanceToSegment,
  getObstacleCost,
  getOverlapLength,
  isClearOfMarkers,
  type PathObstacles,
} from "@/src/domain/plays/path-obstacles";
import { isInBackfield } from "@/src/domain/plays/player-positions";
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
  /** The x of the kicked-out lineman, inside whom a puller or a lead back stays. */
  kickOutX?: number;
};

/** From a defender's center to the bar of the block that takes him. */
export const CONTACT_DISTANCE = MARKER_RADIUS + 0.3;
export const DEFENSIVE_LINE_Y = 2;
/** -3.32 and -3.69 both fit between a quarterback under center and a fullback. */
const PULL_LANE_DEPTHS = [-2.25, -2.85, -3.32, -3.69, -4.15, -4.85, -5.3];
/** Less than the usual clearance, because the backfield has no wider lanes for two pullers. */
const PULL_LANE_CLEARANCE = 0.8;
/** For each yard from his gap. High, because a puller who turns up early meets the down blocks. */
const WRAP_DETOUR_COST = 8;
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

export function getContactPoint(target: Point, from: Point, shoulder = 0): Point {
  const distance = getDistance(from, target) || 1;
  const dx = (from.x - target.x) / distance + (shoulder * SHOULDER_WIDTH) / 3;
  const dy = (from.y - target.y) / distance;
  const scale = CONTACT_DISTANCE / (Math.hypot(dx, dy) || 1);
  return { x: target.x + dx * scale, y: target.y + dy * scale };
}

/** The depth of the shallowest lane from `fromX` to `toX` without a marker or another puller. */
function findPullLane(fromX: number, toX: number, { markers, segments }: PathObstacles): number {
  const lanes = PULL_LANE_DEPTHS.map((y) => ({ from: { x: fromX, y }, to: { x: toX, y } })).filter(
    (lane) => markers.every((marker) => getDistanceToSegment(marker, lane) >= PULL_LANE_CLEARANCE),
  );
  const emptyLane = lanes.find((lane) =>
    segments.every((other) => getOverlapLength(lane, other) < 1.5),
  );
  return (emptyLane ?? lanes[0])?.from.y ?? PULL_LANE_DEPTHS[0]!;
}

/** A puller runs flat behind the line, and turns up at `turnX`. */
function listPullStages(start: Point, turnX: number, obstacles: PathObstacles): PathStage[] {
  const direction = turnX >= start.x ? 1 : -1;
  const entryX = start.x + direction * 0.6;
  const y = findPullLane(entryX, turnX, obstacles);
  const exitXs = [0.6, 0, 1.3, 2.6].map((offset) => turnX - direction * offset);
  const exits = exitXs.filter((x) => (x - entryX) * direction > 0.5).map((x) => ({ x, y }));
  return [requirePoints({ x: entryX, y }), ...(exits.length > 0 ? [requirePoints(...exits)] : [])];
}

/** A back's ways around the quarterback and the other backs. */
function listBackfieldStages(start: Point, turnX: number): PathStage[] {
  const direction = turnX >= start.x ? 1 : -1;
  const sidesteps = [1, 1.4, 0, -1.3].map((step) => ({
    x: start.x + direction * 1.5,
    y: start.y + step,
  }));
  const turns = [
    { x: turnX - direction * 0.7, y: -2.4 },
    { x: turnX - direction * 0.9, y: -3.6 },
    { x: turnX + direction * 0.2, y: -3.6 },
  ];
  return [
    allowPoints(...sidesteps),
    allowPoints(...turns.filter(({ y }) => y > start.y || start.y > -3)),
  ];
}

/** A kick-out comes from the inside, so it never crosses the line outside its defender. */
function getHoleStage(request: BlockRequest, end: Point, markers: Point[]): PathStage {
  const { blockId, holeX, kickOutX } = request;
  const gaps = listOpenings({ x: holeX, y: LINE_OF_SCRIMMAGE_PLAYER_Y }, markers, 4);
  return preferX(
    requirePoints(...keepInside(gaps, blockId === "kick" ? end.x : kickOutX)),
    holeX,
    blockId === "wrap" ? WRAP_DETOUR_COST : 1.5,
  );
}

/** The ways between the defensive linemen near `x`. */
function listLaneStages(x: number, markers: Point[], maxX?: number): PathStage[] {
  const lanes = keepInside(listOpenings({ x, y: DEFENSIVE_LINE_Y }, markers, 5), maxX);
  return [-1, 0.6].map((depth) =>
    allowPoints(...lanes.map((lane) => ({ x: lane.x, y: lane.y + depth }))),
  );
}

/** The ways past the linebackers who stand in front of a deeper defender at `end`. */
function getLinebackerDetourStage(end: Point, markers: Point[]): PathStage {
  const linebackers = markers.filter(
    ({ x, y }) => y > DEFENSIVE_LINE_Y + 1 && y < end.y - 1 && Math.abs(x - end.x) < 5,
  );
  return allowPoints(
    ...linebackers.flatMap(({ x, y }) => [
      { x: x - 1.4, y },
      { x: x + 1.4, y },
    ]),
  );
}

function listApproachStages(
  request: BlockRequest,
  end: Point,
  obstacles: PathObstacles,
): PathStage[] {
  const { blockId, start, holeX, comboTarget } = request;
  const { markers } = obstacles;
  const { approach, waypoints } = BLOCKS[blockId];
  if (comboTarget) {
    const side = start.x >= comboTarget.x ? 1 : -1;
    const shoulder = { x: comboTarget.x + side * 0.65, y: comboTarget.y - 0.95 };
    const hipX = comboTarget.x + side * CONTACT_DISTANCE;
    return [
      requirePoints(shoulder),
      requirePoints({ x: hipX, y: comboTarget.y - 0.2, isCorner: false }),
      allowPoints({ x: hipX, y: comboTarget.y + 1, isCorner: false }),
    ];
  }
  if (approach === "arc" && isOnLine(start)) {
    const arcX = Math.max(start.x + 1.5, (start.x + end.x * 2) / 3);
    return [requirePoints({ x: arcX, y: 0.6, isCorner: false })];
  }
  const isThroughHole = waypoints[0]?.origin === "hole" || approach === "arc";
  const crossingX = isThroughHole ? holeX : (start.x + end.x) / 2;
  const stages: PathStage[] = [];
  if (!isOnLine(start)) stages.push(...listBackfieldStages(start, isThroughHole ? holeX : end.x));
  else if (approach === "pull") stages.push(...listPullStages(start, holeX, obstacles));
  const isOutsideHole = !isOnLine(start) && !isInBackfield(start) && start.x >= holeX;
  if (stages.length > 0 && isThroughHole && !isOutsideHole) {
    stages.push(getHoleStage(request, end, markers));
  } else if (stages.length > 0) {
    stages.push(
      allowPoints(...listOpenings({ x: end.x, y: LINE_OF_SCRIMMAGE_PLAYER_Y }, markers, 4)),
    );
  }
  if (end.y <= DEFENSIVE_LINE_Y + 1) return stages;
  return [
    ...stages,
    ...listLaneStages(crossingX, markers, request.kickOutX),
    getLinebackerDetourStage(end, markers),
  ];
}

function getUntargetedPath(request: BlockRequest, obstacles: PathObstacles): LinePoint[] {
  const waypoints = listNominalWaypoints(request);
  const end = waypoints[waypoints.length - 1]!;
  if (request.blockId === "set" && !isClearOfMarkers(end, obstacles.markers)) {
    // With a teammate right behind him, a protector has no room to set back.
    return [request.start, { x: request.start.x, y: request.start.y + 1.5 }];
  }
  const { approach, targetLevel } = BLOCKS[request.blockId];
  const isDirect = targetLevel === "none" || (isOnLine(request.start) && approach !== "pull");
  const stages = isDirect
    ? waypoints.map((waypoint) => requirePoints(waypoint))
    : [...listApproachStages(request, end, obstacles), requirePoints(end)];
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
    blockId !== "lead" &&
    !comboTarget &&
    getObstacleCost({ from: start, to: directPath[1]! }, obstacles) === 0;
  if (isClear) return directPath;
  const markers = obstacles.markers.filter((marker) => marker !== target);
  const stages = [...listApproachStages(request, target, obstacles), requirePoints(target)];
  const approachPoints = findPath(start, stages, { ...obstacles, markers })
    .slice(0, -1)
    .filter((point, index) => index === 0 || getDistance(point, target) > CONTACT_DISTANCE + 0.3);
  const lastPoint = approachPoints[approachPoints.length - 1]!;
  return [...approachPoints, getContactPoint(target, lastPoint, shoulder)];
}
