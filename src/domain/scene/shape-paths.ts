import { formatPoint, toSceneLength } from "@/src/domain/scene/scene-units";
import type { Point } from "@/src/types/card.types";
import type { Direction } from "@/src/types/document.types";

// Every function of this file takes yards and returns SVG path data in scene units.

export function buildPolylinePath(points: Point[]): string {
  "worklet";
  return `M${points.map(formatPoint).join(" ")}`;
}

export function buildEllipsePath(center: Point, radiusX: number, radiusY: number): string {
  "worklet";
  const sceneRadiusX = toSceneLength(radiusX);
  const arc = `a${sceneRadiusX} ${toSceneLength(radiusY)} 0 1 0`;
  const diameter = 2 * sceneRadiusX;
  const startX = toSceneLength(center.x) - sceneRadiusX;
  return `M${startX} ${toSceneLength(-center.y)}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
}

export function buildRectanglePath(center: Point, halfWidth: number, halfHeight: number): string {
  "worklet";
  const topLeft = formatPoint({ x: center.x - halfWidth, y: center.y + halfHeight });
  const width = toSceneLength(2 * halfWidth);
  return `M${topLeft}h${width}v${toSceneLength(2 * halfHeight)}h${-width}z`;
}

export function buildHalfCirclePath(center: Point, radius: number, side: Direction): string {
  "worklet";
  const sceneRadius = toSceneLength(radius);
  const top = `${toSceneLength(center.x)} ${toSceneLength(-center.y) - sceneRadius}`;
  const sweepFlag = side === "right" ? 1 : 0;
  return `M${top}a${sceneRadius} ${sceneRadius} 0 0 ${sweepFlag} 0 ${2 * sceneRadius}z`;
}
