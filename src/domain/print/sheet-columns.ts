import { getCallKey, type CallNumbers } from "@/src/domain/print/band-calls";
import type { TextStyle } from "@/src/domain/print/page-elements";
import { listEntries } from "@/src/domain/print/print-source";
import type { Box, PrintEntry, PrintSource } from "@/src/domain/print/print.types";

const MAX_COLUMN_NOTES_LENGTH = 140;
const NUMBER_COLUMN_WIDTH = 31;

const NUMBER_STYLE: TextStyle = { font: "display", fontSize: 12, anchor: "middle" };
const CALL_STYLE: TextStyle = { font: "display", fontSize: 11.5 };
export const NOTE_STYLE: TextStyle = { font: "body", fontSize: 8 };

/** Columns without a `width` share the rest. The one without `text` holds the diagram. */
type ColumnDefinition = {
  title: string;
  width?: number;
  text?: { style: TextStyle; getValue: (entry: PrintEntry) => string | number | undefined };
};

export type Column = ColumnDefinition & { x: number; width: number };

export function getNotes(entry: PrintEntry): string {
  return entry.rowNotes ?? entry.card.notes;
}

/** Longer notes would make a tall, narrow cell, so they run across the page under their row. */
export function hasLongNotes(entry: PrintEntry): boolean {
  return getNotes(entry).length > MAX_COLUMN_NOTES_LENGTH;
}

const SCRIPT_COLUMNS: ColumnDefinition[] = [
  {
    title: "#",
    width: NUMBER_COLUMN_WIDTH,
    text: { style: NUMBER_STYLE, getValue: (entry) => entry.sequenceNumber },
  },
  {
    title: "Hash",
    width: NUMBER_COLUMN_WIDTH,
    text: { style: NUMBER_STYLE, getValue: (entry) => entry.hash },
  },
  {
    title: "Down, dist.",
    width: 56,
    text: { style: CALL_STYLE, getValue: (entry) => entry.situation },
  },
];

const OWN_CALL_COLUMN: ColumnDefinition = {
  title: "Our call",
  text: { style: CALL_STYLE, getValue: (entry) => entry.ownCall },
};

export function defineColumns(
  source: PrintSource,
  callNumbers: CallNumbers,
  hasDiagrams: boolean,
): ColumnDefinition[] {
  return [
    ...(source.kind === "script" ? SCRIPT_COLUMNS : []),
    ...(hasDiagrams ? [{ title: "Diagram", width: 92 }] : []),
    { title: "Card", text: { style: CALL_STYLE, getValue: (entry) => entry.card.name } },
    ...(listEntries(source).some((entry) => entry.ownCall) ? [OWN_CALL_COLUMN] : []),
    {
      title: "Band",
      width: NUMBER_COLUMN_WIDTH,
      text: { style: NUMBER_STYLE, getValue: (entry) => callNumbers[getCallKey(entry)] },
    },
    {
      title: "Notes",
      text: {
        style: NOTE_STYLE,
        getValue: (entry) => (hasLongNotes(entry) ? "" : getNotes(entry)),
      },
    },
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
