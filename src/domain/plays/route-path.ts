import { LINE_OF_SCRIMMAGE_PLAYER_Y } from "@/src/constants/field.constants";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { MAX_LINE_X } from "@/src/domain/plays/create-line";
import { allowPoints, findPath, listOpenings, requirePoints } from "@/src/domain/plays/find-path";
import {
  getDistanceToSegment,
  getOverlapLength,
  isClearOfMarkers,
  listSegments,
  MARKER_CLEARANCE,
} from "@/src/domain/plays/path-obstacles";
import {
  findLowestCost,
  getFormationEdge,
  isInBackfield,
  type SideSign,
} from "@/src/domain/plays/player-positions";
import { MOTIONS, type MotionId, type MotionPreset } from "@/src/domain/presets/motions";
import { ROUTES, type RouteId, type RoutePreset } from "@/src/domain/presets/routes";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

type PathContext = {
  start: Point;
  side: SideSign;
  /** The other offensive players, whose markers the path goes around. */
  teammates: Point[];
};

const DETOUR_OFFSETS: Point[] = [
  { x: 1.5, y: 0 },
  { x: -1.5, y: 0 },
  { x: 0, y: 1.4 },
  { x: 0, y: -1.4 },
  { x: 1.2, y: -1.2 },
  { x: -1.2, y: -1.2 },
];
/** How far outside the last blocker a back releases on a receiver's route. */
const RELEASE_WIDTH = 2.3;
/** Tried in order; +x is toward the receiver's sideline. */
const ROUTE_SHIFTS: Point[] = [
  { x: 0, y: 0 },
  { x: -3, y: 0 },
  { x: 2.5, y: 0 },
  { x: 0, y: 1.5 },
  { x: -2, y: 1.5 },
];
const MIN_END_DISTANCE = 2.5;
const ROUTE_CLEARANCE = 0.8;
/** Two routes that stay within ROUTE_CLEARANCE for longer than this are on top of each other. */
const MAX_CROSSING_LENGTH = 3.4;

function planLeg(from: Point, to: LinePoint, { side, teammates }: PathContext): LinePoint[] {
  if (from.y > 0 && to.y > 0) return [to];
  const obstructions = teammates.filter(
    (teammate) => getDistanceToSegment(teammate, { from, to }) < MARKER_CLEARANCE,
  );
  const firstObstruction = obstructions[0];
  if (!firstObstruction) return [to];
  const detours = obstructions
    .flatMap(({ x, y }) => DETOUR_OFFSETS.map((step) => ({ x: x + step.x * side, y: y + step.y })))
    .filter((point) => isClearOfMarkers(point, teammates));
  const gaps = listOpenings({ x: to.x, y: LINE_OF_SCRIMMAGE_PLAYER_Y }, teammates, 3, side);
  const stages = [allowPoints(...detours), allowPoints(...detours, ...gaps), requirePoints(to)];
  return findPath(from, stages, { markers: teammates, segments: [] }).slice(1);
}

function moveOffMarkers(point: LinePoint, teammates: Point[]): LinePoint {
  let { y } = point;
  while (!isClearOfMarkers({ x: point.x, y }, teammates)) y -= 0.5;
  return { ...point, y };
}

/** Connects `context.start` to each of `waypoints` in turn, around the markers of teammates. */
function connectWaypoints(waypoints: LinePoint[], context: PathContext): LinePoint[] {
  const points: LinePoint[] = [{ x: context.start.x, y: context.start.y }];
  for (const waypoint of waypoints) {
    const to = moveOffMarkers(waypoint, context.teammates);
    points.push(...planLeg(points[points.length - 1]!, to, context));
  }
  return points;
}

/** Narrows a route that would leave the field, so that it keeps its shape near the sideline. */
function placeWaypoints(route: RoutePreset, originX: number, side: SideSign): LinePoint[] {
  const width = Math.max(...route.waypoints.map((waypoint) => waypoint.outward));
  const availableWidth = Math.max(0, MAX_LINE_X - 0.5 - originX * side);
  const outwardScale = width > availableWidth ? availableWidth / width : 1;
  return route.waypoints.map(({ outward, depth, isCorner, isFromBall }) => ({
    x: isFromBall ? side * outward : originX + side * outward * (outward > 0 ? outwardScale : 1),
    y: depth,
    isCorner,
  }));
}

function listBackWaypoints(routeId: RouteId, context: PathContext): LinePoint[] {
  const { start, side, teammates } = context;
  const route = ROUTES[routeId];
  if (route.group === "back" || route.group === "screen") {
    // These routes are defined for a back behind the guard, wherever he aligns.
    return placeWaypoints(route, side * Math.max(2, start.x * side), side);
  }
  const releaseX = side * (getFormationEdge(teammates, side) + RELEASE_WIDTH);
  const release = { x: releaseX - side * 0.7, y: Math.max(start.y + 1, -3), isCorner: false };
  return [release, ...placeWaypoints(route, releaseX, side)];
}

function listWaypoints(routeId: RouteId, context: PathContext, shift: Point): LinePoint[] {
  const { start, side } = context;
  const shiftedStart = { x: start.x + shift.x * side, y: start.y };
  const waypoints = isInBackfield(start)
    ? listBackWaypoints(routeId, context)
    : placeWaypoints(ROUTES[routeId], shiftedStart.x, side);
  const hasStem = shift.x !== 0 && waypoints[0]?.x === shiftedStart.x;
  const release = hasStem ? [{ x: shiftedStart.x, y: 1, isCorner: false }] : [];
  return [...release, ...waypoints.map((point) => ({ ...point, y: point.y + shift.y }))];
}

/** How badly `points` is confused with `otherRoutes`: by running along one, or ending at its end. */
function getConflictLength(points: Point[], otherRoutes: Point[][]): number {
  const segments = listSegments(points);
  const end = points[points.length - 1]!;
  let conflictLength = 0;
  for (const route of otherRoutes) {
    conflictLength += Math.max(0, MIN_END_DISTANCE - getDistance(end, route[route.length - 1]!));
    for (const other of listSegments(route)) {
      for (const segment of segments) {
        const length = getOverlapLength(segment, other, ROUTE_CLEARANCE);
        if (length > MAX_CROSSING_LENGTH) conflictLength += length;
      }
    }
  }
  return conflictLength;
}

/** True for a receiver whose stem would start through the teammate in front of him. */
function isStackedStem(routeId: RouteId, { start, teammates }: PathContext): boolean {
  const hasStem = ROUTES[routeId].waypoints[0]?.outward === 0 && !isInBackfield(start);
  return hasStem && teammates.some(({ x, y }) => y > start.y && Math.abs(x - start.x) < 1);
}

/** Shifts the route sideways or deeper where it would be confused with one of `otherRoutes`. */
export function getRoutePath(
  routeId: RouteId,
  context: PathContext,
  otherRoutes: Point[][] = [],
): LinePoint[] {
  const isStacked = isStackedStem(routeId, context);
  const candidates: { points: LinePoint[]; conflictLength: number }[] = [];
  for (const shift of ROUTE_SHIFTS.filter(({ x }) => !isStacked || x !== 0)) {
    const points = connectWaypoints(listWaypoints(routeId, context, shift), context);
    const conflictLength = getConflictLength(points, otherRoutes);
    if (conflictLength === 0) return points;
    candidates.push({ points, conflictLength });
  }
  return findLowestCost(candidates, ({ conflictLength }) => conflictLength)!.points;
}

export function getMotionPath(motionId: MotionId, context: PathContext): LinePoint[] {
  const motion: MotionPreset = MOTIONS[motionId];
  const waypoints = motion.waypoints.map(({ widthRatio, outward, y, isCorner }) => ({
    x: context.start.x * widthRatio + context.side * outward,
    y,
    isCorner,
  }));
  return connectWaypoints(waypoints, context);
}
