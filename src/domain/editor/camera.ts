import { MAX_ZOOM } from "@/src/constants/editor.constants";
import { SIDELINE_X } from "@/src/constants/field.constants";
import { clampValue, getDistance } from "@/src/domain/geometry/geometry.util";
import type { Viewport } from "@/src/domain/scene/scene.types";
import { FULL_FIELD_VIEWPORT, getDrawingBounds } from "@/src/domain/scene/viewport";
import type { CardContent, CardDrawing, Point, Size } from "@/src/types/card.types";
import type { Camera } from "@/src/types/editor.types";

/** `minScale` is the scale of 1× zoom. */
export type CameraLimits = { size: Size; minScale: number };

/** Yards beyond the field that can be brought into view, so that a marker on its edge is whole. */
const FIELD_MARGIN = 2;

const CAMERA_BOUNDS: Viewport = {
  minX: FULL_FIELD_VIEWPORT.minX - FIELD_MARGIN,
  maxX: FULL_FIELD_VIEWPORT.maxX + FIELD_MARGIN,
  minY: FULL_FIELD_VIEWPORT.minY - FIELD_MARGIN,
  maxY: FULL_FIELD_VIEWPORT.maxY + FIELD_MARGIN,
};

/** The depths that hold every item of the route and zone menus, so that a pick is never clipped. */
const MENU_MIN_Y = -9;
const ROUTE_MAX_Y = 22.5;
const ZONE_MAX_Y = 25.5;

export function toFieldPoint(camera: Camera, size: Size, screenPoint: Point): Point {
  "worklet";
  return {
    x: camera.x + (screenPoint.x - size.width / 2) / camera.scale,
    y: camera.y - (screenPoint.y - size.height / 2) / camera.scale,
  };
}

export function toScreenPoint(camera: Camera, size: Size, fieldPoint: Point): Point {
  "worklet";
  return {
    x: size.width / 2 + (fieldPoint.x - camera.x) * camera.scale,
    y: size.height / 2 - (fieldPoint.y - camera.y) * camera.scale,
  };
}

export function getVisibleRegion(camera: Camera, size: Size): Viewport {
  const topLeft = toFieldPoint(camera, size, { x: 0, y: 0 });
  const bottomRight = toFieldPoint(camera, size, { x: size.width, y: size.height });
  return { minX: topLeft.x, maxX: bottomRight.x, minY: bottomRight.y, maxY: topLeft.y };
}

/** Returns the camera of 1× zoom, which shows the full field width and the whole drawing. */
export function getFittedCamera(card: CardContent, size: Size): Camera {
  const bounds = getDrawingBounds(card);
  const minY = Math.min(bounds.minY, MENU_MIN_Y);
  const maxY = Math.max(bounds.maxY, card.side === "defense" ? ZONE_MAX_Y : ROUTE_MAX_Y);
  const halfWidth = Math.max(SIDELINE_X + 0.5, bounds.maxX, -bounds.minX);
  const scale = Math.min(size.width / (2 * halfWidth), size.height / (maxY - minY));
  return { x: 0, y: (minY + maxY) / 2, scale };
}

/** Returns the camera and the size of a view that holds the whole field at `scale`. */
export function getOverview(scale: number): { camera: Camera; size: Size } {
  const { minX, maxX, minY, maxY } = CAMERA_BOUNDS;
  return {
    camera: { x: 0, y: (minY + maxY) / 2, scale },
    size: { width: (maxX - minX) * scale, height: (maxY - minY) * scale },
  };
}

/** True when some player, line or zone of `drawing` is above or below the camera's view. */
export function isDrawingClipped(drawing: CardDrawing, camera: Camera, size: Size): boolean {
  const { minY, maxY } = getVisibleRegion(camera, size);
  const depths = [
    ...drawing.players.map((player) => player.y),
    ...drawing.lines.flatMap((line) => line.points.map((point) => point.y)),
    ...drawing.zones.flatMap((zone) => [zone.cy - zone.h / 2, zone.cy + zone.h / 2]),
  ];
  return depths.some((depth) => depth < minY || depth > maxY);
}

/** Keeps a view of length `span` within `minimum` and `maximum`, or around both if it is longer. */
function clampCenter(center: number, span: number, minimum: number, maximum: number): number {
  "worklet";
  const [first, second] = [minimum + span / 2, maximum - span / 2];
  return clampValue(center, Math.min(first, second), Math.max(first, second));
}

/** Zooms by `zoomFactor`, and carries the field position under screen point `from` to `to`. */
export function moveCamera(
  camera: Camera,
  { size, minScale }: CameraLimits,
  { from, to, zoomFactor }: { from: Point; to: Point; zoomFactor: number },
): Camera {
  "worklet";
  const scale = clampValue(camera.scale * zoomFactor, minScale, minScale * MAX_ZOOM);
  const offset = toFieldPoint({ x: 0, y: 0, scale }, size, to);
  const anchor = toFieldPoint(camera, size, from);
  const { minX, maxX, minY, maxY } = CAMERA_BOUNDS;
  return {
    x: clampCenter(anchor.x - offset.x, size.width / scale, minX, maxX),
    y: clampCenter(anchor.y - offset.y, size.height / scale, minY, maxY),
    scale,
  };
}

function measurePointers(pointers: Point[]): { center: Point; spread: number } {
  "worklet";
  const first = pointers[0] ?? { x: 0, y: 0 };
  const second = pointers[1] ?? first;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: Math.max(1, getDistance(first, second)),
  };
}

/** Pans with one pointer, and pans and zooms with two. */
export function followPointers(
  camera: Camera,
  limits: CameraLimits,
  previousPointers: Point[],
  pointers: Point[],
): Camera {
  "worklet";
  const previous = measurePointers(previousPointers);
  const current = measurePointers(pointers);
  const zoomFactor = current.spread / previous.spread;
  return moveCamera(camera, limits, { from: previous.center, to: current.center, zoomFactor });
}
