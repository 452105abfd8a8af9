import { COLORS } from "@/src/constants/theme.constants";
import { getCallKey, type CallNumbers } from "@/src/domain/print/band-calls";
import type { TextStyle } from "@/src/domain/print/page-elements";
import { listEntries } from "@/src/domain/print/print-source";
import type { Box, PrintEntry, PrintSource } from "@/src/domain/print/print.types";

const MAX_COLUMN_NOTES_LENGTH = 140;

const NUMBER_STYLE: TextStyle = { font: "display", fontSize: 12, anchor: "middle" };
const CALL_STYLE: TextStyle = { font: "display", fontSize: 11.5 };
export const NOTE_STYLE: TextStyle = { font: "body", fontSize: 8 };
const DETAIL_STYLE: TextStyle = { font: "body", fontSize: 6.8, fill: COLORS.secondary };

export type Paragraph = [text: string, style: TextStyle];

/** Columns without a `width` share the rest. The one without `getParagraphs` holds the diagram. */
type ColumnDefinition = {
  title: string;
  width?: number;
  isCentered?: boolean;
  getParagraphs?: (entry: PrintEntry) => Paragraph[];
};
export type Column = ColumnDefinition & { x: number; width: number };

export function getNotes(entry: PrintEntry): string {
  return entry.rowNotes ?? entry.card.notes;
}

/** Longer notes would make a tall, narrow cell, so they run across the page under their row. */
export function hasLongNotes(entry: PrintEntry): boolean {
  return getNotes(entry).length > MAX_COLUMN_NOTES_LENGTH;
}

const NOTES_COLUMN: ColumnDefinition = {
  title: "Notes",
  getParagraphs: (entry) => [[hasLongNotes(entry) ? "" : getNotes(entry), NOTE_STYLE]],
};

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

export function defineColumns(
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
    NOTES_COLUMN,
  ];
}

export function placeColumns(definitions: ColumnDefinition[], box: Box): Column[] {
  const fixedWidth = definitions.reduce((total, column) => total + (column.width ?? 0), 0);
  const flexibleCount = definitions.filter((column) => column.width === undefined).length;
  let right = box.x;
  return definitions.map((column) => {
    const width = column.width ?? (box.width - fixedWidth) / flexibleCount;
    right += width;
    return { ...column, x: right - width, width };
  });
}
