import type { CallContext } from "@/src/domain/play-calls/call.types";
import { guessMapping } from "@/src/domain/play-calls/import/column-mapping";
import type {
  ColumnFilter,
  ColumnMapping,
  ImportTable,
  ItemOptions,
  Sheet,
} from "@/src/domain/play-calls/import/import.types";
import { guessScoutedSide } from "@/src/domain/play-calls/import/scouted-side";
import { createTable } from "@/src/domain/play-calls/import/table";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import type { Team } from "@/src/types/document.types";
import { limitTextLength } from "@/src/utils/format.util";

const FILE_EXTENSION = /\.\w+$/;

/** `fileName` is absent for pasted text. */
export type ImportSource = { fileName?: string; sheets: Sheet[] };

/** The coach's answers. They outlive the steps, so Back keeps them. */
export type ImportDraft = ItemOptions & {
  source: ImportSource;
  sheet: Sheet;
  table: ImportTable;
  mapping: ColumnMapping;
  filters: ColumnFilter[];
  scoutedSide: Team | undefined;
  /** The selected items. Absent until the coach changes the default, which is every item with a call. */
  selectedIds: ReadonlySet<number> | undefined;
  scriptName: string;
};

const EMPTY_SHEET: Sheet = { name: "", rows: [] };

/** The draft before a file is read. */
export const EMPTY_DRAFT: ImportDraft = {
  source: { sheets: [] },
  sheet: EMPTY_SHEET,
  table: { headerIndex: null, columns: [], rows: [], skippedRows: [] },
  mapping: [],
  filters: [],
  scoutedSide: undefined,
  grouping: "everyRow",
  mergesMirrorImages: false,
  selectedIds: undefined,
  scriptName: "",
};

export type TableChoice = { sheet?: Sheet; headerIndex?: number | null };

/** Guesses every answer for a sheet of `source`, by default its first. Throws an `ImportError`. */
export function createDraft(
  source: ImportSource,
  context: CallContext,
  { sheet = source.sheets[0] ?? EMPTY_SHEET, headerIndex }: TableChoice = {},
): ImportDraft {
  const table = createTable(sheet, headerIndex);
  const mapping = guessMapping(table, context);
  return {
    ...EMPTY_DRAFT,
    source,
    sheet,
    table,
    mapping,
    scoutedSide: guessScoutedSide(mapping),
    // A list of whole calls is a script already, so its order and its repeats are kept.
    grouping: mapping.includes("call") ? "everyRow" : "distinctCalls",
    scriptName: limitTextLength(
      (source.fileName ?? "").replace(FILE_EXTENSION, ""),
      MAX_NAME_LENGTH,
    ),
  };
}

/** Applies `changes`. `selectedIds` is reset by a change that makes a different list of items. */
export function updateDraft(draft: ImportDraft, changes: Partial<ImportDraft>): ImportDraft {
  const keepsItems = Object.keys(changes).every((key) => key === "scriptName");
  return { ...draft, selectedIds: keepsItems ? draft.selectedIds : undefined, ...changes };
}

export function getFilterValues(filters: ColumnFilter[], columnIndex: number): string[] {
  return filters.find((filter) => filter.columnIndex === columnIndex)?.values ?? [];
}

/** Empty `values` remove the column's filter, which keeps every row. */
export function setFilterValues(
  filters: ColumnFilter[],
  columnIndex: number,
  values: string[],
): ColumnFilter[] {
  const otherFilters = filters.filter((filter) => filter.columnIndex !== columnIndex);
  return values.length === 0 ? otherFilters : [...otherFilters, { columnIndex, values }];
}
