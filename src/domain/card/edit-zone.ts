import { MAX_FIELD_Y, MAX_PLAYER_X, MIN_FIELD_Y } from "@/src/constants/field.constants";
import { snapToField } from "@/src/domain/card/field-bounds";
import { shiftLineEnd } from "@/src/domain/card/move-player";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, Zone } from "@/src/types/document.types";

/** In yards. */
const MIN_ZONE_SIZE = 2;

/** True for the line on which the zone's defender drops into it. */
function isDropLine(line: ActionLine, zone: Zone): boolean {
  "worklet";
  const isOwnLine = zone.playerSlotId !== undefined && line.playerSlotId === zone.playerSlotId;
  return isOwnLine && line.kind === "coverage" && line.targetSlotId === undefined;
}

/** Changes a zone's geometry. The end of its drop line follows the center. */
function reshapeZone<T extends CardDrawing>(card: T, zone: Zone, reshapedZone: Zone): T {
  "worklet";
  const offset = { x: reshapedZone.cx - zone.cx, y: reshapedZone.cy - zone.cy };
  return {
    ...card,
    zones: card.zones.map((other) => (other === zone ? reshapedZone : other)),
    lines: card.lines.map((line) => (isDropLine(line, zone) ? shiftLineEnd(line, offset) : line)),
  };
}

/** `corner` holds the signs of the corner's offset from the center. */
export function getZoneCorner(zone: Zone, corner: Point): Point {
  "worklet";
  return { x: zone.cx + (corner.x * zone.w) / 2, y: zone.cy + (corner.y * zone.h) / 2 };
}

/** Centers a zone on the grid position nearest `center` that keeps all of it in bounds. */
export function moveZone<T extends CardDrawing>(card: T, zoneId: string, center: Point): T {
  "worklet";
  const zone = card.zones.find((candidate) => candidate.id === zoneId);
  if (!zone) return card;
  const { x, y } = snapToField(center);
  const maxX = Math.max(0, MAX_PLAYER_X - zone.w / 2);
  return reshapeZone(card, zone, {
    ...zone,
    cx: clampValue(x, 0 - maxX, maxX),
    cy: clampValue(y, MIN_FIELD_Y + zone.h / 2, MAX_FIELD_Y - zone.h / 2),
  });
}

/** Moves one corner of a zone to `position`, while the opposite corner stays. */
export function resizeZone<T extends CardDrawing>(
  card: T,
  zoneId: string,
  corner: Point,
  position: Point,
): T {
  "worklet";
  const zone = card.zones.find((candidate) => candidate.id === zoneId);
  if (!zone) return card;
  const fixedCorner = getZoneCorner(zone, { x: -corner.x, y: -corner.y });
  const { x, y } = snapToField(position);
  const w = Math.max(MIN_ZONE_SIZE, (x - fixedCorner.x) * corner.x);
  const h = Math.max(MIN_ZONE_SIZE, (y - fixedCorner.y) * corner.y);
  const cx = fixedCorner.x + (corner.x * w) / 2;
  const cy = fixedCorner.y + (corner.y * h) / 2;
  return reshapeZone(card, zone, { ...zone, cx, cy, w, h });
}

export function updateZone<T extends CardDrawing>(
  card: T,
  zoneId: string,
  changes: Partial<Pick<Zone, "shape" | "label">>,
): T {
  const zones = card.zones.map((zone) => (zone.id === zoneId ? { ...zone, ...changes } : zone));
  return { ...card, zones };
}

/** Removes a zone with its drop line. */
export function removeZone<T extends CardDrawing>(card: T, zoneId: string): T {
  const zone = card.zones.find((candidate) => candidate.id === zoneId);
  if (!zone) return card;
  return {
    ...card,
    zones: card.zones.filter((other) => other !== zone),
    lines: card.lines.filter((line) => !isDropLine(line, zone)),
  };
}
