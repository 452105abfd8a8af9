import { COLORS } from "@/src/constants/theme.constants";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { BandCall } from "@/src/domain/print/band-calls";
import {
  createDiagram,
  createRectangle,
  createTextBlock,
  createTextLine,
  getGridCell,
  INK_STROKE,
  insetBox,
  splitLeft,
  splitTop,
  type Grid,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import { POINTS_PER_INCH } from "@/src/domain/print/page-frame";
import type {
  Box,
  PageElement,
  PrintOptions,
  WristbandOptions,
} from "@/src/domain/print/print.types";
import { fitTextBlock } from "@/src/domain/print/text-fitting";
import type { Size } from "@/src/types/card.types";

const TITLE_HEIGHT = 11;
const MAX_CALL_ROW_HEIGHT = 28;
const MIN_FONT_SIZE = 5.5;
const CELL_STROKE = { ...INK_STROKE, strokeWidth: 0.4 };

/** The smallest cells that a player can still read. A cell is scaled up from these proportions. */
const MIN_CELL_SIZES: Record<WristbandOptions["content"], Size> = {
  calls: { width: 80, height: 9.5 },
  diagrams: { width: 56, height: 42 },
};

type CallRow = { style: TextStyle; numberBox: Box; textBox: Box };

export function getPanelSize({ widthInches, heightInches }: WristbandOptions): Size {
  return { width: widthInches * POINTS_PER_INCH, height: heightInches * POINTS_PER_INCH };
}

function getTableBox(panelBox: Box): Box {
  return splitTop(panelBox, TITLE_HEIGHT)[1];
}

/** The number column has room for two digits at least. */
function countDigits(calls: BandCall[]): number {
  return Math.max(2, ...calls.map((call) => String(call.number).length));
}

function splitCallRow(box: Box, digitCount: number): CallRow {
  const fontSize = Math.min(box.height * 0.74, box.width / 8.5);
  const [numberBox, restBox] = splitLeft(box, fontSize * (0.5 * digitCount + 0.5));
  const style: TextStyle = { font: "display", fontSize, minFontSize: MIN_FONT_SIZE };
  return { style, numberBox, textBox: insetBox(restBox, fontSize * 0.25) };
}

/**
 * Chooses the grid with the largest cells for one panel's share of `calls`. Returns `null` if no
 * grid is readable and, on a band of calls, spells out each of them.
 */
export function choosePanelGrid(calls: BandCall[], wristband: WristbandOptions): Grid | null {
  const tableBox = getTableBox({ x: 0, y: 0, ...getPanelSize(wristband) });
  const minCell = MIN_CELL_SIZES[wristband.content];
  const hasDiagrams = wristband.content === "diagrams";
  const cellCount = Math.ceil(calls.length / wristband.panelCount);
  const minRowCount = hasDiagrams ? 1 : Math.ceil(tableBox.height / MAX_CALL_ROW_HEIGHT);
  const maxColumnCount = Math.floor(tableBox.width / minCell.width);
  const digitCount = countDigits(calls);
  const candidates = Array.from({ length: maxColumnCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.max(minRowCount, Math.ceil(cellCount / columnCount));
    const grid = { columnCount, rowCount, gap: 0 };
    const cell = getGridCell(tableBox, grid, 0, 0);
    const scale = Math.min(cell.width / minCell.width, cell.height / minCell.height);
    return { grid, scale, row: splitCallRow(cell, digitCount) };
  });
  const bestCandidate = candidates
    .filter(({ scale }) => scale >= 1)
    .sort((first, second) => second.scale - first.scale)
    .find(
      ({ row }) =>
        hasDiagrams ||
        calls.every(({ text }) => fitTextBlock(text, row.style, row.textBox, MIN_FONT_SIZE)),
    );
  return bestCandidate?.grid ?? null;
}

/** Only on a band of diagrams can `text` be too long for `box`. It is then truncated. */
function layoutCallText(text: string, box: Box, style: TextStyle): PageElement[] {
  const block = fitTextBlock(text, style, box, MIN_FONT_SIZE);
  if (!block) return createTextLine(text, box, style);
  return createTextBlock(block.lines, box, { ...style, fontSize: block.fontSize });
}

/** The median of the font sizes at which each of `calls` fits a row of the size of `box`. */
function getMedianFontSize(calls: BandCall[], box: Box): number | undefined {
  const { style, textBox } = splitCallRow(box, countDigits(calls));
  const fontSizes = calls
    .map(({ text }) => fitTextBlock(text, style, textBox, MIN_FONT_SIZE)?.fontSize ?? MIN_FONT_SIZE)
    .sort((first, second) => first - second);
  return fontSizes[Math.floor(fontSizes.length / 2)];
}

function layoutCallRow(
  call: BandCall,
  box: Box,
  digitCount: number,
  maxFontSize?: number,
): PageElement[] {
  const { style, numberBox, textBox } = splitCallRow(box, digitCount);
  const numberStyle: TextStyle = { ...style, fill: COLORS.paper, anchor: "middle" };
  return [
    createRectangle(numberBox, { fill: COLORS.ink, stroke: COLORS.paper, strokeWidth: 0.4 }),
    ...createTextLine(String(call.number), numberBox, numberStyle),
    ...layoutCallText(call.text, textBox, { ...style, fontSize: maxFontSize ?? style.fontSize }),
  ];
}

function layoutDiagramCell(
  call: BandCall,
  box: Box,
  digitCount: number,
  options: PrintOptions,
): PageElement[] {
  const [captionBox, bodyBox] = splitTop(box, clampValue(box.height * 0.18, 9, 16));
  const contentBox = insetBox(bodyBox, 1.5, 1.5);
  if (call.card) {
    const diagram = createDiagram({ card: call.card }, contentBox, "thumbnail", options);
    return [...layoutCallRow(call, captionBox, digitCount), diagram];
  }
  const style: TextStyle = { font: "display", fontSize: contentBox.height / 4.5, anchor: "middle" };
  return [
    ...layoutCallRow({ ...call, text: "" }, captionBox, digitCount),
    ...layoutCallText(call.text, insetBox(contentBox, 2), style),
  ];
}

export type Panel = { title: string; label: string; calls: BandCall[]; grid: Grid };

/** Lays out one insert. Calls run down each column, and diagrams across each row. */
export function layoutPanel(panel: Panel, box: Box, options: PrintOptions): PageElement[] {
  const { calls, grid } = panel;
  const [titleBox, tableBox] = splitTop(box, TITLE_HEIGHT);
  const [nameBox, labelBox] = splitLeft(insetBox(titleBox, 4), box.width - 34);
  const titleStyle: TextStyle = { font: "display", fontSize: 8 };
  const digitCount = countDigits(calls);
  const hasDiagrams = options.wristband.content === "diagrams";
  // Short calls are no larger than the usual one, so that the rows look even.
  const maxFontSize = hasDiagrams
    ? undefined
    : getMedianFontSize(calls, getGridCell(tableBox, grid, 0, 0));
  // The cells after the last call are ruled too, so that a coach can write in more.
  const cells = Array.from({ length: grid.columnCount * grid.rowCount }, (_, index) => {
    const cell = hasDiagrams
      ? getGridCell(tableBox, grid, index % grid.columnCount, Math.floor(index / grid.columnCount))
      : getGridCell(tableBox, grid, Math.floor(index / grid.rowCount), index % grid.rowCount);
    const call = calls[index];
    if (!call) return [createRectangle(cell, CELL_STROKE)];
    const content = hasDiagrams
      ? layoutDiagramCell(call, cell, digitCount, options)
      : layoutCallRow(call, cell, digitCount, maxFontSize);
    return [createRectangle(cell, CELL_STROKE), ...content];
  });
  return [
    ...createTextLine(panel.title, nameBox, titleStyle),
    ...createTextLine(panel.label, labelBox, { ...titleStyle, anchor: "end" }),
    ...cells.flat(),
    createRectangle(box, CELL_STROKE),
  ];
}
