import { LINE_HIT_DISTANCE, PLAYER_HIT_RADIUS } from "@/src/constants/editor.constants";
import { MARKER_RADIUS } from "@/src/constants/field.constants";
import { getZoneCorner } from "@/src/domain/card/edit-zone";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getDistanceToSegment } from "@/src/domain/plays/path-obstacles";
import { sampleLine } from "@/src/domain/scene/line-curve";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, Team, Zone } from "@/src/types/document.types";
import type { EditTarget } from "@/src/types/editor.types";

type Handle = { target: EditTarget; position: Point };

const ZONE_CORNERS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];

/** The first point of a player's line is the player himself, so it has no handle. */
function listLineHandles(line: ActionLine): Handle[] {
  "worklet";
  const handles = line.points.map((position, pointIndex): Handle => ({
    target: { type: "linePoint", id: line.id, pointIndex },
    position,
  }));
  return line.playerSlotId === undefined ? handles : handles.slice(1);
}

function listZoneHandles(zone: Zone): Handle[] {
  "worklet";
  return ZONE_CORNERS.map((corner) => ({
    target: { type: "zoneCorner", id: zone.id, corner },
    position: getZoneCorner(zone, corner),
  }));
}

/** Lists the draggable points that `selection` shows. A player shows those of all his lines. */
export function listHandles(drawing: CardDrawing, selection: EditTarget | null): Handle[] {
  "worklet";
  if (!selection) return [];
  const { type, id } = selection;
  if (type === "zone" || type === "zoneCorner") {
    return drawing.zones.filter((zone) => zone.id === id).flatMap(listZoneHandles);
  }
  return drawing.lines
    .filter((line) => (type === "player" ? line.playerSlotId : line.id) === id)
    .flatMap(listLineHandles);
}

/** The distance from `position` to the line as it is drawn, in yards. */
export function getLineDistance(line: Pick<ActionLine, "points">, position: Point): number {
  "worklet";
  const samples = sampleLine(line.points);
  const distances = samples.map((sample, index) =>
    getDistanceToSegment(position, { from: samples[index - 1] ?? sample, to: sample }),
  );
  return Math.min(...distances);
}

function isInsideZone(zone: Zone, position: Point): boolean {
  "worklet";
  const x = Math.abs(position.x - zone.cx) / (zone.w / 2);
  const y = Math.abs(position.y - zone.cy) / (zone.h / 2);
  return (zone.shape === "ellipse" ? Math.hypot(x, y) : Math.max(x, y)) <= 1;
}

function findNearest(
  candidates: { target: EditTarget; distance: number }[],
  maxDistance: number,
): EditTarget | undefined {
  "worklet";
  const inRange = candidates.filter((candidate) => candidate.distance <= maxDistance);
  return inRange.sort((first, second) => first.distance - second.distance)[0]?.target;
}

/** The reach of a finger around a player's center, in yards. It always covers his marker. */
export function getPlayerHitRadius(scale: number): number {
  "worklet";
  return Math.max(PLAYER_HIT_RADIUS / scale, MARKER_RADIUS);
}

/**
 * Finds what a finger at `position` touches: the nearest player or handle, else the nearest line,
 * else the zone whose center is nearest. `scale` is in screen points per yard.
 */
export function findHitTarget(
  drawing: CardDrawing,
  selection: EditTarget | null,
  position: Point,
  scale: number,
): EditTarget | undefined {
  "worklet";
  const playerHandles = drawing.players.map((player): Handle => ({
    target: { type: "player", id: player.slotId },
    position: player,
  }));
  const points = [...playerHandles, ...listHandles(drawing, selection)].map((handle) => ({
    target: handle.target,
    distance: getDistance(handle.position, position),
  }));
  const lines = drawing.lines.map((line) => ({
    target: { type: "line" as const, id: line.id },
    distance: getLineDistance(line, position),
  }));
  const zones = drawing.zones
    .filter((zone) => isInsideZone(zone, position))
    .map((zone) => ({
      target: { type: "zone" as const, id: zone.id },
      distance: getDistance({ x: zone.cx, y: zone.cy }, position),
    }));
  return (
    findNearest(points, getPlayerHitRadius(scale)) ??
    findNearest(lines, LINE_HIT_DISTANCE / scale) ??
    findNearest(zones, Infinity)
  );
}

/** The part of `card` that responds to touches: everything but the players of `lockedTeam`. */
export function getTouchableDrawing(card: CardDrawing, lockedTeam?: Team): CardDrawing {
  const players = card.players.filter((player) => player.team !== lockedTeam);
  return { players, lines: card.lines, zones: card.zones };
}
