import { GRID_STEP } from "@/src/constants/field.constants";
import type { Point } from "@/src/types/card.types";

/** Negates `x` without producing -0, which would not survive a JSON round trip. */
export function mirrorX(x: number): number {
  "worklet";
  return 0 - x;
}

/** Rounds halves away from zero, so that snapping and mirroring commute. */
export function snapToGrid(value: number): number {
  "worklet";
  const magnitude = Math.round(Math.abs(value) / GRID_STEP) * GRID_STEP;
  return value < 0 ? mirrorX(magnitude) : magnitude;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

export function getDistance(from: Point, to: Point): number {
  "worklet";
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function mirrorPoint<T extends Point>(point: T): T {
  return { ...point, x: mirrorX(point.x) };
}
