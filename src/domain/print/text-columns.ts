/** Sets a list of short lines, such as an assignment for each position, in columns. */
import { measureText } from "@/src/domain/print/font-metrics";
import { createTextBlock } from "@/src/domain/print/page-elements";
import type { Box } from "@/src/domain/print/print.types";
import { getTextBlockHeight, type Typeface } from "@/src/domain/print/text-fitting";
import type { TextPrimitive } from "@/src/domain/scene/scene.types";
import type { Size } from "@/src/types/card.types";
import { chunkArray } from "@/src/utils/array.util";

/** Up to this many lines stay in one column. */
const MIN_COLUMN_LINE_COUNT = 3;
/** Relative to the font size. */
const COLUMN_GAP_RATIO = 2;

/** `columnWidth` includes the gap to the next column. */
export type TextColumns = Size & { columns: string[][]; columnWidth: number; typeface: Typeface };

/** Divides `lines`, which are already wrapped, among as many columns as fit `maxWidth`. */
export function arrangeColumns(lines: string[], typeface: Typeface, maxWidth: number): TextColumns {
  const { font, fontSize } = typeface;
  const gap = fontSize * COLUMN_GAP_RATIO;
  const columnWidth = gap + Math.max(0, ...lines.map((line) => measureText(line, font, fontSize)));
  const maxColumnCount = Math.max(1, Math.floor((maxWidth + gap) / columnWidth));
  const rowCount = Math.max(MIN_COLUMN_LINE_COUNT, Math.ceil(lines.length / maxColumnCount));
  const columns = chunkArray(lines, rowCount);
  return {
    columns,
    columnWidth,
    typeface,
    width: Math.max(0, columns.length * columnWidth - gap),
    height: getTextBlockHeight(columns[0] ?? [], fontSize),
  };
}

/** Starts at the top left corner of `box`. */
export function createTextColumns(textColumns: TextColumns, box: Box): TextPrimitive[] {
  const { columns, columnWidth, typeface } = textColumns;
  return columns.flatMap((lines, index) => {
    const height = getTextBlockHeight(lines, typeface.fontSize);
    return createTextBlock(lines, { ...box, x: box.x + index * columnWidth, height }, typeface);
  });
}
