import { clampValue } from "@/src/domain/geometry/geometry.util";
import { getBandCallKey, type CallNumbers } from "@/src/domain/print/band-calls";
import { measureText } from "@/src/domain/print/font-metrics";
import type { TextStyle } from "@/src/domain/print/page-elements";
import { listEntries } from "@/src/domain/print/print-source";
import type { Box, PrintEntry, PrintSource } from "@/src/domain/print/print.types";

export const CELL_PADDING = 4;

const MAX_COLUMN_NOTES_LENGTH = 140;
const NUMBER_COLUMN_WIDTH = 31;
const DIAGRAM_COLUMN_WIDTH = 92;
const MIN_SITUATION_COLUMN_WIDTH = 56;
const MAX_SITUATION_COLUMN_WIDTH = 88;

const NUMBER_STYLE: TextStyle = { font: "display", fontSize: 12, anchor: "middle" };
const CALL_STYLE: TextStyle = { font: "display", fontSize: 11.5 };
export const NOTE_STYLE: TextStyle = { font: "body", fontSize: 8 };

/** The column without `text` holds the diagram. */
type ColumnDefinition = {
  title: string;
  width?: number;
  /** The column's share of the width that the columns with a `width` leave. */
  flex?: number;
  text?: { style: TextStyle; getValue: (entry: PrintEntry) => string | number | undefined };
};

export type Column = ColumnDefinition & { x: number; width: number };

/** A script's sheet has the notes of its rows, and a playbook's those of its cards. */
export function getNotes(entry: PrintEntry): string {
  return entry.rowNotes ?? entry.card.notes;
}

/** Longer notes would make a tall, narrow cell, so they run across the page under their row. */
export function hasLongNotes(entry: PrintEntry): boolean {
  return getNotes(entry).length > MAX_COLUMN_NOTES_LENGTH;
}

function getSituationColumnWidth(entries: PrintEntry[]): number {
  const textWidths = entries.map(({ situation = "" }) =>
    measureText(situation, CALL_STYLE.font, CALL_STYLE.fontSize),
  );
  const width = Math.ceil(Math.max(...textWidths)) + 2 * CELL_PADDING;
  return clampValue(width, MIN_SITUATION_COLUMN_WIDTH, MAX_SITUATION_COLUMN_WIDTH);
}

function defineScriptColumns(entries: PrintEntry[]): ColumnDefinition[] {
  return [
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
      width: getSituationColumnWidth(entries),
      text: { style: CALL_STYLE, getValue: (entry) => entry.situation },
    },
  ];
}

const DIAGRAM_COLUMN: ColumnDefinition = { title: "Diagram", width: DIAGRAM_COLUMN_WIDTH };

const CARD_COLUMN: ColumnDefinition = {
  title: "Card",
  flex: 1.5,
  text: { style: CALL_STYLE, getValue: (entry) => entry.card.name },
};

const OWN_CALL_COLUMN: ColumnDefinition = {
  title: "Our call",
  flex: 1,
  text: { style: CALL_STYLE, getValue: (entry) => entry.ownCall },
};

const NOTES_COLUMN: ColumnDefinition = {
  title: "Notes",
  flex: 1.1,
  text: { style: NOTE_STYLE, getValue: (entry) => (hasLongNotes(entry) ? "" : getNotes(entry)) },
};

export function defineColumns(
  source: PrintSource,
  callNumbers: CallNumbers,
  hasDiagrams: boolean,
): ColumnDefinition[] {
  const entries = listEntries(source);
  return [
    ...(source.kind === "script" ? defineScriptColumns(entries) : []),
    ...(hasDiagrams ? [DIAGRAM_COLUMN] : []),
    CARD_COLUMN,
    ...(entries.some((entry) => entry.ownCall) ? [OWN_CALL_COLUMN] : []),
    {
      title: "Band",
      width: NUMBER_COLUMN_WIDTH,
      text: { style: NUMBER_STYLE, getValue: (entry) => callNumbers[getBandCallKey(entry)] },
    },
    NOTES_COLUMN,
  ];
}

export function positionColumns(definitions: ColumnDefinition[], box: Box): Column[] {
  const fixedWidth = definitions.reduce((total, { width = 0 }) => total + width, 0);
  const totalFlex = definitions.reduce((total, { flex = 0 }) => total + flex, 0);
  const widthPerFlex = (box.width - fixedWidth) / totalFlex;
  const columns: Column[] = [];
  let { x } = box;
  for (const definition of definitions) {
    const { flex = 0, width = flex * widthPerFlex } = definition;
    columns.push({ ...definition, x, width });
    x += width;
  }
  return columns;
}
