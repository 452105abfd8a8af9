import { MAX_FIELD_Y, MAX_PLAYER_X, MIN_FIELD_Y } from "@/src/constants/field.constants";
import { clampValue, snapToGrid } from "@/src/domain/geometry/geometry.util";
import type { Point } from "@/src/types/card.types";
import type { Team } from "@/src/types/document.types";

export function clampToField<T extends Point>(point: T): T {
  "worklet";
  return {
    ...point,
    x: clampValue(point.x, -MAX_PLAYER_X, MAX_PLAYER_X),
    y: clampValue(point.y, MIN_FIELD_Y, MAX_FIELD_Y),
  };
}

/** Returns the nearest grid position that is in bounds. */
export function snapToField({ x, y }: Point): Point {
  "worklet";
  return clampToField({ x: snapToGrid(x), y: snapToGrid(y) });
}

/** Returns the nearest grid position that is in bounds and on `team`'s side of the ball. */
export function snapPlayerPosition(team: Team, position: Point): Point {
  "worklet";
  const { x, y } = snapToField(position);
  return { x, y: team === "offense" ? Math.min(y, 0) : Math.max(y, 0) };
}

/** Moves `point` by `offset` and keeps it in bounds. */
export function shiftPoint<T extends Point>(point: T, offset: Point): T {
  "worklet";
  return clampToField({ ...point, x: point.x + offset.x, y: point.y + offset.y });
}

export function getOffset(from: Point, to: Point): Point {
  "worklet";
  return { x: to.x - from.x, y: to.y - from.y };
}
