import type { TextPrimitive, ViewBox, Viewport } from "@/src/domain/scene/scene.types";
import type { Point } from "@/src/types/card.types";

/**
 * Large enough for integer coordinates to be exact to the eye, and for font sizes to stay far from
 * the values near 1 at which Android lays out SVG text incorrectly.
 */
export const SCENE_UNITS_PER_YARD = 40;

/** The height of the display font's capitals, as a fraction of the font size. */
export const CAP_HEIGHT_RATIO = 0.7;

export function toSceneLength(yards: number): number {
  "worklet";
  // Adding 0 turns -0 into 0.
  return Math.round(yards * SCENE_UNITS_PER_YARD) + 0;
}

export function toScenePoint(point: Point): Point {
  "worklet";
  return { x: toSceneLength(point.x), y: toSceneLength(-point.y) };
}

/** Formats a point in yards as a coordinate pair of path data. */
export function formatPoint(point: Point): string {
  "worklet";
  return `${toSceneLength(point.x)} ${toSceneLength(-point.y)}`;
}

export function toViewBox({ minX, maxX, minY, maxY }: Viewport): ViewBox {
  "worklet";
  return {
    x: toSceneLength(minX),
    y: toSceneLength(-maxY),
    width: toSceneLength(maxX - minX),
    height: toSceneLength(maxY - minY),
  };
}

export function formatViewBox({ x, y, width, height }: ViewBox): string {
  "worklet";
  return `${x} ${y} ${width} ${height}`;
}

/** Centers by the baseline, because native SVG support for `dominant-baseline` is incomplete. */
export function createCenteredText(
  text: string,
  center: Point,
  fontSizeYards: number,
  fill: string,
): TextPrimitive {
  const baselineY = center.y - (fontSizeYards * CAP_HEIGHT_RATIO) / 2;
  return {
    type: "text",
    text,
    ...toScenePoint({ x: center.x, y: baselineY }),
    fontSize: toSceneLength(fontSizeYards),
    fill,
  };
}
