import { COLORS } from "@/src/constants/theme.constants";
import type { CallNumbers } from "@/src/domain/print/band-calls";
import { createDiagram } from "@/src/domain/print/card-frame";
import {
  createBottomRule,
  createRectangle,
  createTextBlock,
  createTextLine,
  getTextBlockHeight,
  insetBox,
  PALE_STROKE,
  splitTop,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import {
  addFooters,
  getContentBox,
  getPageSize,
  layoutHeading,
} from "@/src/domain/print/page-frame";
import { listEntries } from "@/src/domain/print/print-source";
import type {
  Box,
  Page,
  PageElement,
  PrintDocument,
  PrintEntry,
  PrintOptions,
  PrintSource,
} from "@/src/domain/print/print.types";
import {
  defineColumns,
  getNotes,
  hasLongNotes,
  NOTE_STYLE,
  placeColumns,
  type Column,
} from "@/src/domain/print/sheet-columns";
import { wrapTextWithin } from "@/src/domain/print/text-fitting";
import { formatCount } from "@/src/utils/format.util";

const HEADER_ROW_HEIGHT = 17;
const SECTION_ROW_HEIGHT = 22;
const TEXT_ROW_HEIGHT = 23;
const DIAGRAM_ROW_HEIGHT = 56;
const CELL_PADDING = 4;
/** Keeps the tallest possible row within one page. */
const MAX_CELL_LINE_COUNT = 32;

type SheetRow = { height: number; layout: (box: Box) => PageElement[] };

function getCellBox({ x, width }: Column, rowBox: Box): Box {
  return insetBox({ ...rowBox, x, width }, CELL_PADDING);
}

function createTextCell(text: string, style: TextStyle, width: number): SheetRow {
  const lines = wrapTextWithin(text, style, width - 2 * CELL_PADDING, MAX_CELL_LINE_COUNT);
  return {
    height: getTextBlockHeight(lines, style.fontSize) + 2 * CELL_PADDING,
    layout: (box) => createTextBlock(lines, box, style),
  };
}

function createEntryRow(entry: PrintEntry, columns: Column[], options: PrintOptions): SheetRow {
  const diagramCell: SheetRow = {
    height: DIAGRAM_ROW_HEIGHT,
    layout: (box) => [createDiagram(entry, insetBox(box, 0, 3), "thumbnail", options)],
  };
  const cells = columns.map((column) => ({
    column,
    ...(column.text
      ? createTextCell(String(column.text.getValue(entry) ?? ""), column.text.style, column.width)
      : diagramCell),
  }));
  const cellsHeight = Math.max(TEXT_ROW_HEIGHT, ...cells.map((cell) => cell.height));
  const rowWidth = columns.reduce((total, column) => total + column.width, 0);
  const longNotes = hasLongNotes(entry)
    ? createTextCell(getNotes(entry), NOTE_STYLE, rowWidth)
    : undefined;
  function layout(box: Box): PageElement[] {
    const [cellsBox, notesBox] = splitTop(box, cellsHeight);
    return [
      ...cells.flatMap((cell) => cell.layout(getCellBox(cell.column, cellsBox))),
      ...(longNotes?.layout(insetBox(notesBox, CELL_PADDING)) ?? []),
      createBottomRule(box, PALE_STROKE),
    ];
  }
  return { height: cellsHeight + (longNotes?.height ?? 0), layout };
}

/** Joins a section's title to its first row, so that the title never ends a page. */
function addSectionTitle(title: string, row: SheetRow): SheetRow {
  function layout(box: Box): PageElement[] {
    const [titleBox, rowBox] = splitTop(box, SECTION_ROW_HEIGHT);
    return [
      createRectangle(titleBox, { fill: COLORS.ink, fillOpacity: 0.08 }),
      ...createTextLine(title, insetBox(titleBox, CELL_PADDING), { font: "display", fontSize: 13 }),
      ...row.layout(rowBox),
    ];
  }
  return { height: SECTION_ROW_HEIGHT + row.height, layout };
}

function layoutColumnTitles(columns: Column[], box: Box): PageElement[] {
  return [
    createRectangle(box, { fill: COLORS.ink }),
    ...columns.flatMap((column) =>
      createTextLine(column.title, getCellBox(column, box), {
        font: "display",
        fontSize: 10,
        fill: COLORS.paper,
        anchor: column.text?.style.anchor,
      }),
    ),
  ];
}

function paginateRows(rows: SheetRow[], box: Box): Page[] {
  const pages: Page[] = [];
  let usedHeight = Infinity;
  for (const { height, layout } of rows) {
    if (usedHeight + height > box.height) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1)?.push(...layout({ ...box, y: box.y + usedHeight, height }));
    usedHeight += height;
  }
  return pages;
}

/** Lays out the coach's table of a script or playbook. No row splits across pages. */
export function layoutScriptSheet(
  source: PrintSource,
  callNumbers: CallNumbers,
  options: PrintOptions,
): PrintDocument {
  const { title } = source;
  const pageSize = getPageSize(options.paper, "portrait");
  const playCount = formatCount(listEntries(source).length, "play");
  const heading = layoutHeading(getContentBox(pageSize), title, playCount);
  const [titlesBox, rowsBox] = splitTop(heading.bodyBox, HEADER_ROW_HEIGHT);
  const columns = placeColumns(
    defineColumns(source, callNumbers, options.hasSheetDiagrams),
    rowsBox,
  );
  const rows = source.sections.flatMap((section) =>
    section.entries.map((entry, index) => {
      const row = createEntryRow(entry, columns, options);
      return index === 0 && section.title !== "" ? addSectionTitle(section.title, row) : row;
    }),
  );
  const header = [...heading.elements, ...layoutColumnTitles(columns, titlesBox)];
  const pages = paginateRows(rows, rowsBox).map((page) => [...header, ...page]);
  return { title, pageSize, pages: addFooters(pages, pageSize, "Script sheet") };
}
