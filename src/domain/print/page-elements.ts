import { COLORS } from "@/src/constants/theme.constants";
import type { Box, PageDiagram, PrintEntry, PrintOptions } from "@/src/domain/print/print.types";
import {
  fitText,
  getTextBlockHeight,
  LINE_HEIGHT_RATIO,
  type Typeface,
} from "@/src/domain/print/text-fitting";
import { CAP_HEIGHT_RATIO } from "@/src/domain/scene/scene-units";
import type {
  PathPrimitive,
  PathStyle,
  SceneVariant,
  TextPrimitive,
} from "@/src/domain/scene/scene.types";

export type TextStyle = Typeface & {
  /** Defaults to ink. */
  fill?: string;
  /** Defaults to "start". */
  anchor?: TextPrimitive["anchor"];
  /** The size to which long text shrinks before it is truncated. Defaults to 60% of `fontSize`. */
  minFontSize?: number;
};

export const INK_STROKE: PathStyle = {
  stroke: COLORS.ink,
  strokeWidth: 0.8,
  strokeLinecap: "butt",
};
export const PALE_STROKE: PathStyle = {
  ...INK_STROKE,
  stroke: COLORS.borderStrong,
  strokeWidth: 0.5,
};

const DEFAULT_MIN_FONT_SCALE = 0.6;
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

function roundPoints(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A template tag that rounds the interpolated coordinates of path data. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return commands.reduce(
    (path, command, index) => `${path}${roundPoints(values[index - 1] ?? 0)}${command}`,
  );
}

export function insetBox(box: Box, horizontal: number, vertical = 0): Box {
  return {
    x: box.x + horizontal,
    y: box.y + vertical,
    width: box.width - 2 * horizontal,
    height: box.height - 2 * vertical,
  };
}

/** Returns a strip of `height` at the top of `box`, and the rest. */
export function splitTop(box: Box, height: number): [Box, Box] {
  return [
    { ...box, height },
    { ...box, y: box.y + height, height: box.height - height },
  ];
}

/** Returns a strip of `width` at the left of `box`, and the rest. */
export function splitLeft(box: Box, width: number): [Box, Box] {
  return [
    { ...box, width },
    { ...box, x: box.x + width, width: box.width - width },
  ];
}

export type Grid = { columnCount: number; rowCount: number; gap: number };

export function getGridCell(box: Box, grid: Grid, columnIndex: number, rowIndex: number): Box {
  const width = (box.width - grid.gap * (grid.columnCount - 1)) / grid.columnCount;
  const height = (box.height - grid.gap * (grid.rowCount - 1)) / grid.rowCount;
  return {
    x: box.x + columnIndex * (width + grid.gap),
    y: box.y + rowIndex * (height + grid.gap),
    width,
    height,
  };
}

export function createRectangle({ x, y, width, height }: Box, style: PathStyle): PathPrimitive {
  return { type: "path", d: formatPath`M${x} ${y}h${width}v${height}h${-width}z`, style };
}

export function createRoundedOutline(box: Box, radius: number): PathPrimitive {
  const { x, y } = box;
  const right = x + box.width;
  const bottom = y + box.height;
  const d =
    formatPath`M${x} ${y + radius}Q${x} ${y} ${x + radius} ${y}H${right - radius}` +
    formatPath`Q${right} ${y} ${right} ${y + radius}V${bottom - radius}` +
    formatPath`Q${right} ${bottom} ${right - radius} ${bottom}H${x + radius}` +
    formatPath`Q${x} ${bottom} ${x} ${bottom - radius}z`;
  return { type: "path", d, style: INK_STROKE };
}

/** Draws a rule along the bottom edge of `box`. */
export function createBottomRule(box: Box, style: PathStyle): PathPrimitive {
  return { type: "path", d: formatPath`M${box.x} ${box.y + box.height}h${box.width}`, style };
}

function createTextPrimitive(text: string, box: Box, style: TextStyle): TextPrimitive {
  const { font, fontSize, fill = COLORS.ink, anchor = "start" } = style;
  return {
    type: "text",
    text,
    x: roundPoints(box.x + box.width * ANCHOR_OFFSETS[anchor]),
    y: roundPoints(box.y + (box.height + fontSize * CAP_HEIGHT_RATIO) / 2),
    fontSize: roundPoints(fontSize),
    fill,
    font,
    anchor,
  };
}

/** Fits one line into `box`, centered vertically. Returns nothing for blank text. */
export function createTextLine(text: string, box: Box, style: TextStyle): TextPrimitive[] {
  if (text.trim() === "") return [];
  const minFontSize = style.minFontSize ?? style.fontSize * DEFAULT_MIN_FONT_SCALE;
  const fitted = fitText(text, style, box.width, minFontSize);
  return [createTextPrimitive(fitted.text, box, { ...style, fontSize: fitted.fontSize })];
}

/** Stacks `lines`, which are already wrapped to the width of `box`, centered vertically. */
export function createTextBlock(lines: string[], box: Box, style: TextStyle): TextPrimitive[] {
  const height = style.fontSize * LINE_HEIGHT_RATIO;
  const top = box.y + (box.height - getTextBlockHeight(lines, style.fontSize)) / 2;
  return lines.map((line, index) =>
    createTextPrimitive(line, { ...box, y: top + index * height, height }, style),
  );
}

export function createDiagram(
  entry: Pick<PrintEntry, "card" | "hash">,
  box: Box,
  variant: SceneVariant,
  { isScoutDefense, isBlackAndWhite }: PrintOptions,
): PageDiagram {
  const options = { variant, hash: entry.hash, isScoutDefense, isBlackAndWhite };
  return { type: "diagram", box, drawing: entry.card, options };
}
