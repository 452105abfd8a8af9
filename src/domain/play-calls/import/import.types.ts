import type { CallWord, Meaning, ParsedCall } from "@/src/domain/play-calls/call.types";
import type {
  AliasColumnKind,
  Direction,
  Hash,
  PlayScript,
  Team,
} from "@/src/types/document.types";
import type { DocumentInput } from "@/src/types/storage.types";

/** `rowNumber` starts at 1 and counts blank rows, as a spreadsheet does. */
export type SheetRow = { rowNumber: number; cells: string[] };

/** The rows that are not blank, with trimmed cells. `name` is empty for text. */
export type Sheet = { name: string; rows: SheetRow[] };

export type TableColumn = { index: number; title: string; sampleValues: string[] };

export type ImportTable = {
  /** The header's index in the sheet's `rows`, or `null` if every row is data. */
  headerIndex: number | null;
  columns: TableColumn[];
  /** `hasExtraCells` marks a row that is wider than the header, so its cells may be shifted. */
  rows: (SheetRow & { hasExtraCells: boolean })[];
  /** The titles above the header, a row of units under it, and its repeats. */
  skippedRows: SheetRow[];
};

export type ColumnRole =
  | "call"
  | "formation"
  | "formationDirection"
  | "play"
  | "playDirection"
  | "leftConcept"
  | "rightConcept"
  | "motion"
  | "front"
  | "coverage"
  | "pressure"
  | "odk"
  | "hash"
  | "down"
  | "distance"
  | "situation"
  | "notes";

/** The role of each column, by index. An unused column has `null`. */
export type ColumnMapping = (ColumnRole | null)[];

/** Keeps the rows whose cell is one of `values`, as `listColumnValues` gives them. */
export type ColumnFilter = { columnIndex: number; values: string[] };

export type RowOptions = {
  mapping: ColumnMapping;
  /** Whose left and right the file's directions and hashes mean. */
  perspective: Team;
  /** The side of the cards. Without it, each card takes the side that its row names first. */
  scoutedSide?: Team;
};

/** Directions and `hash` are the offense's. A direction that the row does not state is `null`. */
export type ImportRow = {
  rowNumber: number;
  odk: string | null;
  /** The middle for a blank cell, and `null` for one that cannot be read. */
  hash: Hash | null;
  situation: string;
  notes: string;
  formationLabel: string | null;
  playLabel: string | null;
  formationDirection: Direction | null;
  playDirection: Direction | null;
  /** The row has no call, as a kick or a timeout in a breakdown. */
  isEmpty: boolean;
  /** Sentences about cells that could not be read, such as a hash of "X". */
  warnings: string[];
  call: ParsedCall;
};

export type VocabularyEntry = {
  /** The id of the alias that answers this entry. */
  id: string;
  /** The word's first occurrence, with its `text`, `token` and `columnKind`. */
  word: CallWord;
  columnKind: AliasColumnKind;
  rowCount: number;
  /** Absent when the word is unknown. */
  meaning?: Meaning;
  /** The meaning comes from the coach's alias. */
  isAnswered: boolean;
  /** The first row that has the word. */
  exampleRow: ImportRow;
};

export type ItemOptions = { grouping: "everyRow" | "distinctCalls"; mergesMirrorImages: boolean };

/** A candidate row of the script: one row of the file, or all the rows of one call. */
export type ScriptItem = {
  /** The number of its first row. */
  id: number;
  call: ParsedCall;
  rows: ImportRow[];
  hash: Hash;
  situation: string;
  notes: string;
  isEmpty: boolean;
};

/** A card to create. `buildPlannedCard` draws it, so that saving can show progress. */
export type PlannedCard = { id: string; call: ParsedCall };

export type ImportPlan = {
  script: DocumentInput<PlayScript>;
  newCards: PlannedCard[];
  reusedCardIds: string[];
  /** The documents that Undo deletes: the script and the new cards, never a reused card. */
  createdIds: string[];
};
