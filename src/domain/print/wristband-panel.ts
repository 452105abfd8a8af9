import { COLORS } from "@/src/constants/theme.constants";
import type { BandCall } from "@/src/domain/print/band-calls";
import { createDiagram } from "@/src/domain/print/card-frame";
import { measureText } from "@/src/domain/print/font-metrics";
import {
  createRectangle,
  createTextBlock,
  createTextLine,
  getGridCell,
  INK_STROKE,
  insetBox,
  LINE_HEIGHT_RATIO,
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
import { wrapTextWithin } from "@/src/domain/print/text-fitting";

const TITLE_HEIGHT = 11;
const MAX_CALL_ROW_HEIGHT = 28;
const MIN_FONT_SIZE = 5.5;
const CELL_STROKE = { ...INK_STROKE, strokeWidth: 0.4 };

/** The smallest cells that a player can still read. A cell is scaled up from these proportions. */
const MIN_CELL_SIZES: Record<WristbandOptions["content"], Size> = {
  calls: { width: 80, height: 9.5 },
  diagrams: { width: 56, height: 42 },
};

export function getPanelSize({ widthInches, heightInches }: WristbandOptions): Size {
  return { width: widthInches * POINTS_PER_INCH, height: heightInches * POINTS_PER_INCH };
}

/** Returns the size of a panel's table in smallest cells, not rounded. */
function measureInCells(wristband: WristbandOptions): { columns: number; rows: number } {
  const { width, height } = getPanelSize(wristband);
  const cell = MIN_CELL_SIZES[wristband.content];
  return { columns: width / cell.width, rows: (height - TITLE_HEIGHT) / cell.height };
}

/** Returns how many calls all panels of one band hold at a readable size. */
export function getWristbandCapacity(wristband: WristbandOptions): number {
  const { columns, rows } = measureInCells(wristband);
  return Math.floor(columns) * Math.floor(rows) * wristband.panelCount;
}

/** Chooses the column count that gives `callCount` calls the largest cells. */
export function choosePanelGrid(callCount: number, wristband: WristbandOptions): Grid {
  const { columns, rows } = measureInCells(wristband);
  const tableHeight = getPanelSize(wristband).height - TITLE_HEIGHT;
  const minRowCount =
    wristband.content === "calls" ? Math.ceil(tableHeight / MAX_CALL_ROW_HEIGHT) : 1;
  const getScale = (grid: Grid): number =>
    Math.min(columns / grid.columnCount, rows / grid.rowCount);
  const grids = Array.from({ length: Math.floor(columns) }, (_, index) => ({
    columnCount: index + 1,
    rowCount: Math.max(minRowCount, Math.ceil(callCount / (index + 1))),
    gap: 0,
  }));
  return grids.reduce((best, grid) => (getScale(grid) > getScale(best) ? grid : best));
}

/** Sets a call on one line if that is at least as large as on two. */
function layoutCallText(text: string, box: Box, fontSize: number): PageElement[] {
  const style: TextStyle = { font: "display", fontSize, minFontSize: MIN_FONT_SIZE };
  const twoLineStyle = {
    ...style,
    fontSize: Math.min(fontSize, box.height / 2 / LINE_HEIGHT_RATIO),
  };
  const isOneLine =
    twoLineStyle.fontSize < MIN_FONT_SIZE ||
    measureText(text, "display", twoLineStyle.fontSize) <= box.width;
  if (isOneLine) return createTextLine(text, box, style);
  return createTextBlock(wrapTextWithin(text, twoLineStyle, box.width, 2), box, twoLineStyle);
}

function layoutCallRow(call: BandCall, box: Box, digitCount: number): PageElement[] {
  const fontSize = Math.min(box.height * 0.74, box.width / 8.5);
  const [numberBox, textBox] = splitLeft(box, fontSize * (0.5 * digitCount + 0.5));
  return [
    createRectangle(numberBox, { fill: COLORS.ink, stroke: COLORS.paper, strokeWidth: 0.4 }),
    ...createTextLine(String(call.number), numberBox, {
      font: "display",
      fontSize,
      fill: COLORS.paper,
      anchor: "middle",
    }),
    ...layoutCallText(call.text, insetBox(textBox, fontSize * 0.25), fontSize),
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
  const digitCount = Math.max(2, String(calls.at(-1)?.number).length);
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
