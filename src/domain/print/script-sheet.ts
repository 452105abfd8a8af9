import { COLORS } from "@/src/constants/theme.constants";
import { getCallKey, type CallNumbers } from "@/src/domain/print/band-calls";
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
import { wrapTextWithin } from "@/src/domain/print/text-fitting";
import { formatCount } from "@/src/utils/format.util";

const HEADER_ROW_HEIGHT = 17;
const SECTION_ROW_HEIGHT = 22;
const TEXT_ROW_HEIGHT = 23;
const DIAGRAM_ROW_HEIGHT = 56;
const CELL_PADDING = 4;
/** Keeps the tallest possible row within one page. */
const MAX_PARAGRAPH_LINE_COUNT = 32;

const NUMBER_STYLE: TextStyle = { font: "display", fontSize: 12, anchor: "middle" };
const CALL_STYLE: TextStyle = { font: "display", fontSize: 11.5 };
const NOTE_STYLE: TextStyle = { font: "body", fontSize: 8 };
const DETAIL_STYLE: TextStyle = { font: "body", fontSize: 6.8, fill: COLORS.secondary };

type Paragraph = [text: string, style: TextStyle];

/** Columns without a `width` share the rest. The one without `getParagraphs` holds the diagram. */
type ColumnDefinition = {
  title: string;
  width?: number;
  isCentered?: boolean;
  getParagraphs?: (entry: PrintEntry) => Paragraph[];
};
type Column = ColumnDefinition & { x: number; width: number };

type SheetRow = { height: number; layout: (box: Box) => PageElement[] };

function defineNumberColumn(
  title: string,
  getValue: (entry: PrintEntry) => string | number | undefined,
): ColumnDefinition {
  return {
    title,
    width: 31,
    isCentered: true,
    getParagraphs: (entry) => [[String(getValue(entry) ?? ""), NUMBER_STYLE]],
  };
}

function defineColumns(
  source: PrintSource,
  callNumbers: CallNumbers,
  hasDiagrams: boolean,
): ColumnDefinition[] {
  const hasOwnCalls = listEntries(source).some((entry) => entry.ownCall);
  const scriptColumns: ColumnDefinition[] = [
    defineNumberColumn("#", (entry) => entry.sequenceNumber),
    defineNumberColumn("Hash", (entry) => entry.hash),
    {
      title: "Down, dist.",
      width: 56,
      getParagraphs: (entry) => [[entry.situation ?? "", CALL_STYLE]],
    },
  ];
  const ownCallColumn: ColumnDefinition = {
    title: "Our call",
    getParagraphs: (entry) => [[entry.ownCall ?? "", CALL_STYLE]],
  };
  return [
    ...(source.kind === "script" ? scriptColumns : []),
    ...(hasDiagrams ? [{ title: "Diagram", width: 92 }] : []),
    {
      title: "Card",
      getParagraphs: ({ card, cardInfo }) => [
        [card.name, CALL_STYLE],
        [cardInfo, DETAIL_STYLE],
      ],
    },
    ...(hasOwnCalls ? [ownCallColumn] : []),
    defineNumberColumn("Band", (entry) => callNumbers[getCallKey(entry)]),
    {
      title: "Notes",
      getParagraphs: (entry) => [[entry.rowNotes ?? entry.card.notes, NOTE_STYLE]],
    },
  ];
}

function placeColumns(definitions: ColumnDefinition[], box: Box): Column[] {
  const fixedWidth = definitions.reduce((total, column) => total + (column.width ?? 0), 0);
  const flexibleCount = definitions.filter((column) => column.width === undefined).length;
  let right = box.x;
  return definitions.map((column) => {
    const width = column.width ?? (box.width - fixedWidth) / flexibleCount;
    right += width;
    return { ...column, x: right - width, width };
  });
}

function getCellBox({ x, width }: Column, rowBox: Box): Box {
  return insetBox({ ...rowBox, x, width }, CELL_PADDING);
}

function createTextCell(paragraphs: Paragraph[], width: number): SheetRow {
  const blocks = paragraphs.map(([text, style]) => {
    const lines = wrapTextWithin(text, style, width, MAX_PARAGRAPH_LINE_COUNT);
    return { lines, style, height: getTextBlockHeight(lines, style.fontSize) };
  });
  const textHeight = blocks.reduce((total, block) => total + block.height, 0);
  function layout(box: Box): PageElement[] {
    let bottom = box.y + (box.height - textHeight) / 2;
    return blocks.flatMap(({ lines, style, height }) => {
      bottom += height;
      return createTextBlock(lines, { ...box, y: bottom - height, height }, style);
    });
  }
  return { height: textHeight + 2 * CELL_PADDING, layout };
}

function createEntryRow(entry: PrintEntry, columns: Column[], options: PrintOptions): SheetRow {
  const diagramCell: SheetRow = {
    height: DIAGRAM_ROW_HEIGHT,
    layout: (box) => [createDiagram(entry, insetBox(box, 0, 3), "thumbnail", options)],
  };
  const cells = columns.map((column) => ({
    column,
    ...(column.getParagraphs
      ? createTextCell(column.getParagraphs(entry), column.width - 2 * CELL_PADDING)
      : diagramCell),
  }));
  return {
    height: Math.max(TEXT_ROW_HEIGHT, ...cells.map((cell) => cell.height)),
    layout: (box) => [
      ...cells.flatMap((cell) => cell.layout(getCellBox(cell.column, box))),
      createBottomRule(box, PALE_STROKE),
    ],
  };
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
        anchor: column.isCentered ? "middle" : "start",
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
