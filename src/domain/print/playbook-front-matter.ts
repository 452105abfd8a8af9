import { COLORS } from "@/src/constants/theme.constants";
import {
  createBottomRule,
  createDiagram,
  createRectangle,
  createTextBlock,
  createTextLine,
  getGridCell,
  INK_STROKE,
  insetBox,
  PALE_STROKE,
  splitLeft,
  splitTop,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import { layoutHeading } from "@/src/domain/print/page-frame";
import { listEntries } from "@/src/domain/print/print-source";
import type {
  Box,
  Page,
  PageElement,
  PrintOptions,
  PrintSource,
} from "@/src/domain/print/print.types";
import { getTextBlockHeight, wrapTextWithin } from "@/src/domain/print/text-fitting";
import { chunkArray } from "@/src/utils/array.util";
import { formatCount } from "@/src/utils/format.util";

/** A longer title is set in a smaller size on the cover. */
const MAX_SHORT_TITLE_LENGTH = 22;
const MAX_TITLE_LINE_COUNT = 4;
const COVER_PAGE_COUNT = 1;
const CONTENTS_ROW_HEIGHT = 17;
const CONTENTS_COLUMN_GAP = 24;
const MIN_CONTENTS_COLUMN_WIDTH = 230;

/** `pageOffset` counts from the first page of cards. */
type ContentsRow =
  { type: "section" | "card"; text: string; pageOffset: number } | { type: "blank" };

export function layoutCover(source: PrintSource, contentBox: Box, options: PrintOptions): Page {
  const entries = listEntries(source);
  const color = options.isBlackAndWhite ? COLORS.ink : COLORS.header;
  const box = insetBox(contentBox, 36, 30);
  const titleStyle: TextStyle = {
    font: "display",
    fontSize: source.title.length > MAX_SHORT_TITLE_LENGTH ? 40 : 60,
    fill: color,
  };
  const titleLines = wrapTextWithin(source.title, titleStyle, box.width, MAX_TITLE_LINE_COUNT);
  const summary = `${formatCount(entries.length, "card")} in ${formatCount(source.sections.length, "section")}`;

  const [labelBox, belowLabel] = splitTop(box, 30);
  const [titleBox, belowTitle] = splitTop(
    belowLabel,
    getTextBlockHeight(titleLines, titleStyle.fontSize),
  );
  const [summaryBox, belowSummary] = splitTop(belowTitle, 26);
  const [ruleBox, diagramBox] = splitTop(insetBox(belowSummary, 0, 14), 3);
  return [
    ...createTextLine("PLAYBOOK", labelBox, { font: "display", fontSize: 16, fill: COLORS.muted }),
    ...createTextBlock(titleLines, titleBox, titleStyle),
    ...createTextLine(summary, summaryBox, { font: "body", fontSize: 13, fill: COLORS.secondary }),
    createRectangle(ruleBox, { fill: color }),
    ...entries
      .slice(0, 1)
      .map((entry) => createDiagram(entry, insetBox(diagramBox, 0, 12), "full", options)),
  ];
}

function listContentsRows(
  source: PrintSource,
  cardsPerPage: number,
  rowsPerColumn: number,
): ContentsRow[] {
  const rows: ContentsRow[] = [];
  let pageOffset = 0;
  for (const { title, entries } of source.sections) {
    if (rows.length % rowsPerColumn !== 0) rows.push({ type: "blank" });
    // A section title never ends a column.
    if (rows.length % rowsPerColumn === rowsPerColumn - 1) rows.push({ type: "blank" });
    rows.push({ type: "section", text: title, pageOffset });
    for (const pageEntries of chunkArray(entries, cardsPerPage)) {
      for (const { card } of pageEntries) rows.push({ type: "card", text: card.name, pageOffset });
      pageOffset += 1;
    }
  }
  return rows;
}

function layoutContentsRow(row: ContentsRow, box: Box, firstCardPageNumber: number): PageElement[] {
  if (row.type === "blank") return [];
  const isSection = row.type === "section";
  const style: TextStyle = isSection
    ? { font: "display", fontSize: 13 }
    : { font: "body", fontSize: 9.5 };
  const [textBox, numberBox] = splitLeft(box, box.width - 28);
  const pageNumber = String(firstCardPageNumber + row.pageOffset);
  return [
    ...createTextLine(row.text, textBox, style),
    ...createTextLine(pageNumber, numberBox, { ...style, anchor: "end" }),
    createBottomRule(box, isSection ? INK_STROKE : PALE_STROKE),
  ];
}

/** Lists each section and card with its page. The contents follow the cover and precede the cards. */
export function layoutContents(source: PrintSource, contentBox: Box, cardsPerPage: number): Page[] {
  const { elements: heading, bodyBox } = layoutHeading(contentBox, "Contents", "");
  const rowsPerColumn = Math.floor(bodyBox.height / CONTENTS_ROW_HEIGHT);
  const columnCount = Math.floor(bodyBox.width / MIN_CONTENTS_COLUMN_WIDTH);
  const grid = { columnCount, rowCount: 1, gap: CONTENTS_COLUMN_GAP };
  const rows = listContentsRows(source, cardsPerPage, rowsPerColumn);
  const rowsByPage = chunkArray(rows, rowsPerColumn * columnCount);
  const firstCardPageNumber = COVER_PAGE_COUNT + rowsByPage.length + 1;
  return rowsByPage.map((pageRows) => [
    ...heading,
    ...pageRows.flatMap((row, index) => {
      const column = getGridCell(bodyBox, grid, Math.floor(index / rowsPerColumn), 0);
      const y = column.y + (index % rowsPerColumn) * CONTENTS_ROW_HEIGHT;
      return layoutContentsRow(
        row,
        { ...column, y, height: CONTENTS_ROW_HEIGHT },
        firstCardPageNumber,
      );
    }),
  ]);
}
