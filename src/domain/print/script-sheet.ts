import { COLORS } from "@/src/constants/theme.constants";
import type { CallNumbers } from "@/src/domain/print/band-calls";
import {
  createBottomRule,
  createDiagram,
  createRectangle,
  createTextBlock,
  createTextLine,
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
  CELL_PADDING,
  defineColumns,
  getNotes,
  hasLongNotes,
  NOTE_STYLE,
  positionColumns,
  type Column,
} from "@/src/domain/print/sheet-columns";
import { arrangeColumns, createTextColumns } from "@/src/domain/print/text-columns";
import { getTextBlockHeight, wrapTextWithin } from "@/src/domain/print/text-fitting";
import { formatCount } from "@/src/utils/format.util";

const HEADER_ROW_HEIGHT = 17;
const SECTION_ROW_HEIGHT = 22;
const TEXT_ROW_HEIGHT = 23;
const DIAGRAM_ROW_HEIGHT = 56;
/** Keeps the tallest possible row within one page. */
const MAX_CELL_LINE_COUNT = 32;

/** A cell or a row, whose height is known before its position. */
type SheetBlock = { height: number; layout: (box: Box) => PageElement[] };

function getCellBox({ x, width }: Column, rowBox: Box): Box {
  return insetBox({ ...rowBox, x, width }, CELL_PADDING);
}

function createTextCell(text: string, style: TextStyle, width: number): SheetBlock {
  const lines = wrapTextWithin(text, style, width - 2 * CELL_PADDING, MAX_CELL_LINE_COUNT);
  return {
    height: getTextBlockHeight(lines, style.fontSize) + 2 * CELL_PADDING,
    layout: (box) => createTextBlock(lines, box, style),
  };
}

function createNotesRow(notes: string, rowWidth: number): SheetBlock {
  const width = rowWidth - 2 * CELL_PADDING;
  const lines = wrapTextWithin(notes, NOTE_STYLE, width, MAX_CELL_LINE_COUNT);
  const textColumns = arrangeColumns(lines, NOTE_STYLE, width);
  return {
    height: textColumns.height + 2 * CELL_PADDING,
    layout: (box) => createTextColumns(textColumns, insetBox(box, CELL_PADDING, CELL_PADDING)),
  };
}

function createEntryRow(entry: PrintEntry, columns: Column[], options: PrintOptions): SheetBlock {
  const diagramCell: SheetBlock = {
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
  const longNotes = hasLongNotes(entry) ? createNotesRow(getNotes(entry), rowWidth) : undefined;
  function layout(box: Box): PageElement[] {
    const [cellsBox, notesBox] = splitTop(box, cellsHeight);
    return [
      ...cells.flatMap((cell) => cell.layout(getCellBox(cell.column, cellsBox))),
      ...(longNotes?.layout(notesBox) ?? []),
      createBottomRule(box, PALE_STROKE),
    ];
  }
  return { height: cellsHeight + (longNotes?.height ?? 0), layout };
}

/** Joins a section's title to its first row, so that the title never ends a page. */
function addSectionTitle(title: string, row: SheetBlock): SheetBlock {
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

function paginateRows(rows: SheetBlock[], box: Box): Page[] {
  const pages: Page[] = [];
  let usedHeight = 0;
  for (const { height, layout } of rows) {
    if (pages.length === 0 || usedHeight + height > box.height) {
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
  const columns = positionColumns(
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
