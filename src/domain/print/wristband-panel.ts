import { COLORS } from "@/src/constants/theme.constants";
import type { BandCall } from "@/src/domain/print/band-calls";
import { createDiagram } from "@/src/domain/print/card-frame";
import {
  createRectangle,
  createTextBlock,
  createTextLine,
  getGridCell,
  getTextBlockHeight,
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
  Size,
  WristbandOptions,
} from "@/src/domain/print/print.types";
import { wrapText, wrapTextWithin } from "@/src/domain/print/text-fitting";

const TITLE_HEIGHT = 11;
const MAX_CALL_ROW_HEIGHT = 28;
const MIN_FONT_SIZE = 5.5;
const FONT_SIZE_STEP = 0.25;
const CELL_STROKE = { ...INK_STROKE, strokeWidth: 0.4 };

/** The smallest cells that a player can still read. A cell is scaled up from these proportions. */
const MIN_CELL_SIZES: Record<WristbandOptions["content"], Size> = {
  calls: { width: 80, height: 9.5 },
  diagrams: { width: 56, height: 42 },
};

type CallRow = { fontSize: number; numberBox: Box; textBox: Box };

export function getPanelSize({ widthInches, heightInches }: WristbandOptions): Size {
  return { width: widthInches * POINTS_PER_INCH, height: heightInches * POINTS_PER_INCH };
}

function getTableBox(panelBox: Box): Box {
  return splitTop(panelBox, TITLE_HEIGHT)[1];
}

function countDigits(calls: BandCall[]): number {
  return Math.max(2, ...calls.map((call) => String(call.number).length));
}

function splitCallRow(box: Box, digitCount: number): CallRow {
  const fontSize = Math.min(box.height * 0.74, box.width / 8.5);
  const [numberBox, restBox] = splitLeft(box, fontSize * (0.5 * digitCount + 0.5));
  return { fontSize, numberBox, textBox: insetBox(restBox, fontSize * 0.25) };
}

/** Returns the largest setting, on one line or more, that holds all of `text` and is readable. */
function fitCallText(text: string, row: CallRow): { lines: string[]; style: TextStyle } | null {
  for (let fontSize = row.fontSize; fontSize >= MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
    const style: TextStyle = { font: "display", fontSize };
    const lines = wrapText(text, style, row.textBox.width);
    if (getTextBlockHeight(lines, fontSize) <= row.textBox.height) return { lines, style };
  }
  return null;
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
  const candidates = Array.from({ length: tableBox.width / minCell.width }, (_, index) => {
    const rowCount = Math.max(minRowCount, Math.ceil(cellCount / (index + 1)));
    const grid = { columnCount: index + 1, rowCount, gap: 0 };
    const cell = getGridCell(tableBox, grid, 0, 0);
    const scale = Math.min(cell.width / minCell.width, cell.height / minCell.height);
    return { grid, scale, row: splitCallRow(cell, countDigits(calls)) };
  });
  const best = candidates
    .filter(({ scale }) => scale >= 1)
    .sort((first, second) => second.scale - first.scale)
    .find(({ row }) => hasDiagrams || calls.every((call) => fitCallText(call.text, row)));
  return best?.grid ?? null;
}

function layoutCallRow(call: BandCall, box: Box, digitCount: number): PageElement[] {
  const row = splitCallRow(box, digitCount);
  const style: TextStyle = { font: "display", fontSize: row.fontSize, minFontSize: MIN_FONT_SIZE };
  const fitted = fitCallText(call.text, row);
  return [
    createRectangle(row.numberBox, { fill: COLORS.ink, stroke: COLORS.paper, strokeWidth: 0.4 }),
    ...createTextLine(String(call.number), row.numberBox, {
      ...style,
      fill: COLORS.paper,
      anchor: "middle",
    }),
    // Only the caption of a diagram can be too long, and is then truncated.
    ...(fitted
      ? createTextBlock(fitted.lines, row.textBox, fitted.style)
      : createTextLine(call.text, row.textBox, style)),
  ];
}

function layoutDiagramCell(
  call: BandCall,
  box: Box,
  digitCount: number,
  options: PrintOptions,
): PageElement[] {
  const [captionBox, bodyBox] = splitTop(box, Math.min(16, Math.max(9, box.height * 0.18)));
  const contentBox = insetBox(bodyBox, 1.5, 1.5);
  if (call.card) {
    const diagram = createDiagram({ card: call.card }, contentBox, "thumbnail", options);
    return [...layoutCallRow(call, captionBox, digitCount), diagram];
  }
  const style: TextStyle = { font: "display", fontSize: contentBox.height / 4.5, anchor: "middle" };
  return [
    ...layoutCallRow({ ...call, text: "" }, captionBox, digitCount),
    ...createTextBlock(wrapTextWithin(call.text, style, contentBox.width, 3), contentBox, style),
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
  const cells = calls.flatMap((call, index) => {
    const cell = hasDiagrams
      ? getGridCell(tableBox, grid, index % grid.columnCount, Math.floor(index / grid.columnCount))
      : getGridCell(tableBox, grid, Math.floor(index / grid.rowCount), index % grid.rowCount);
    const content = hasDiagrams
      ? layoutDiagramCell(call, cell, digitCount, options)
      : layoutCallRow(call, cell, digitCount);
    return [createRectangle(cell, CELL_STROKE), ...content];
  });
  return [
    ...createTextLine(panel.title, nameBox, titleStyle),
    ...createTextLine(panel.label, labelBox, { ...titleStyle, anchor: "end" }),
    ...cells,
    createRectangle(box, CELL_STROKE),
  ];
}
