import { MAX_FIELD_Y, MIN_FIELD_Y, SIDELINE_X } from "@/src/constants/field.constants";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import { sampleLine } from "@/src/domain/scene/line-curve";
import type { Viewport } from "@/src/domain/scene/scene.types";
import type { CardDrawing } from "@/src/types/card.types";

export const FULL_FIELD_VIEWPORT: Viewport = {
  minX: -SIDELINE_X,
  maxX: SIDELINE_X,
  minY: MIN_FIELD_Y,
  maxY: MAX_FIELD_Y,
};

/** Yards kept clear around a player's center, a line and a zone. They cover badges and arrowheads. */
const PLAYER_MARGIN = 1.9;
const LINE_MARGIN = 1.3;
const ZONE_MARGIN = 0.5;

/** The region that is always shown, so that a few players are not magnified without limit. */
const MINIMUM_BOUNDS: Viewport = { minX: -10, maxX: 10, minY: -3, maxY: 3 };

/** Returns the region that holds the whole drawing, with a margin. `ballX` is in yards. */
export function getDrawingBounds(drawing: CardDrawing, ballX = 0): Viewport {
  const bounds = {
    ...MINIMUM_BOUNDS,
    minX: MINIMUM_BOUNDS.minX + ballX,
    maxX: MINIMUM_BOUNDS.maxX + ballX,
  };
  function includeArea(x: number, y: number, halfWidth: number, halfHeight: number): void {
    bounds.minX = Math.min(bounds.minX, x - halfWidth);
    bounds.maxX = Math.max(bounds.maxX, x + halfWidth);
    bounds.minY = Math.min(bounds.minY, y - halfHeight);
    bounds.maxY = Math.max(bounds.maxY, y + halfHeight);
  }
  for (const { x, y } of drawing.players) includeArea(x, y, PLAYER_MARGIN, PLAYER_MARGIN);
  for (const line of drawing.lines) {
    for (const { x, y } of sampleLine(line.points)) includeArea(x, y, LINE_MARGIN, LINE_MARGIN);
  }
  for (const { cx, cy, w, h } of drawing.zones) {
    includeArea(cx, cy, w / 2 + ZONE_MARGIN, h / 2 + ZONE_MARGIN);
  }
  return bounds;
}

/** Grows `bounds` to `aspectRatio`, into the field rather than past a sideline where it can. */
export function fitViewport(bounds: Viewport, aspectRatio: number): Viewport {
  const width = Math.max(bounds.maxX - bounds.minX, (bounds.maxY - bounds.minY) * aspectRatio);
  const halfWidth = width / 2;
  const halfHeight = halfWidth / aspectRatio;
  const maxOffset = Math.max(0, SIDELINE_X - halfWidth);
  const preferredX = clampValue((bounds.minX + bounds.maxX) / 2, -maxOffset, maxOffset);
  const centerX = clampValue(preferredX, bounds.maxX - halfWidth, bounds.minX + halfWidth);
  const centerY = (bounds.minY + bounds.maxY) / 2;
  return {
    minX: centerX - halfWidth,
    maxX: centerX + halfWidth,
    minY: centerY - halfHeight,
    maxY: centerY + halfHeight,
  };
}
