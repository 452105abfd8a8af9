import { countTitleRoles } from "@/src/domain/play-calls/import/column-roles";
import {
  createRowLimitError,
  ImportError,
  MAX_HEADER_ROW_COUNT,
  MAX_ROW_COUNT,
} from "@/src/domain/play-calls/import/import-limits";
import type {
  ColumnFilter,
  ImportTable,
  Sheet,
  SheetRow,
  TableColumn,
} from "@/src/domain/play-calls/import/import.types";

type HeaderMatch = { index: number; roleCount: number };
export type ColumnValue = { value: string; rowCount: number };

const SAMPLE_VALUE_COUNT = 3;
/** A unit in brackets, such as "(yds)", or a rule or placeholder of dashes. */
const UNIT_CELL_PATTERN = /^(\(.*\)|\[.*\]|[-–—=_: ]+)$/;

/** The first row with the most known titles. One known title is enough only in the first row. */
export function findHeader(rows: SheetRow[]): HeaderMatch | undefined {
  const roleCounts = rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }) => countTitleRoles(cells));
  const roleCount = Math.max(0, ...roleCounts);
  const index = roleCounts.indexOf(roleCount);
  const isBelowTitles = rows
    .slice(0, index)
    .every(({ cells }) => cells.filter(Boolean).length === 1);
  return roleCount >= 2 || (roleCount === 1 && isBelowTitles) ? { index, roleCount } : undefined;
}

function createColumn(index: number, header: string[], rows: SheetRow[]): TableColumn {
  const sampleValues = new Set<string>();
  for (const { cells } of rows) {
    if (cells[index]) sampleValues.add(cells[index]);
    if (sampleValues.size === SAMPLE_VALUE_COUNT) break;
  }
  return { index, title: header[index] || `Column ${index + 1}`, sampleValues: [...sampleValues] };
}

function isHeaderRepeat(cells: string[], header: string[]): boolean {
  return header.length > 0 && header.every((title, index) => (cells[index] ?? "") === title);
}

function hasOnlyUnits(row: SheetRow | undefined): boolean {
  const cells = row?.cells.filter(Boolean) ?? [];
  return cells.length > 1 && cells.every((cell) => UNIT_CELL_PATTERN.test(cell));
}

/** The row under the header, unless the next one is alike, as in a file that brackets every cell. */
function findUnitsRow([firstRow, secondRow]: SheetRow[]): SheetRow | undefined {
  return hasOnlyUnits(firstRow) && !hasOnlyUnits(secondRow) ? firstRow : undefined;
}

/** Splits `sheet` at its header. `headerIndex` overrides the one found; `null` means it has none. */
export function createTable(
  sheet: Sheet,
  headerIndex: number | null = findHeader(sheet.rows)?.index ?? null,
): ImportTable {
  const header = headerIndex === null ? [] : (sheet.rows[headerIndex]?.cells ?? []);
  const skippedRows = sheet.rows.slice(0, headerIndex ?? 0);
  const rows: ImportTable["rows"] = [];
  const bodyRows = sheet.rows.slice((headerIndex ?? -1) + 1);
  const unitsRow = headerIndex === null ? undefined : findUnitsRow(bodyRows);
  for (const row of bodyRows) {
    const hasExtraCells = headerIndex !== null && row.cells.slice(header.length).some(Boolean);
    if (row === unitsRow || isHeaderRepeat(row.cells, header)) skippedRows.push(row);
    else rows.push({ ...row, hasExtraCells });
  }
  if (rows.length === 0) throw new ImportError("There are no plays below the header row.");
  if (rows.length > MAX_ROW_COUNT) throw createRowLimitError();
  const columnCount = Math.max(header.length, ...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    createColumn(index, header, rows),
  );
  return { headerIndex, columns, rows, skippedRows };
}

function getFilterValue({ cells }: SheetRow, columnIndex: number): string {
  return (cells[columnIndex] ?? "").toUpperCase();
}

/** The column's distinct values in upper case, the most frequent first. A blank cell is "". */
export function listColumnValues(table: ImportTable, columnIndex: number): ColumnValue[] {
  const rowCounts = new Map<string, number>();
  for (const row of table.rows) {
    const value = getFilterValue(row, columnIndex);
    rowCounts.set(value, (rowCounts.get(value) ?? 0) + 1);
  }
  return Array.from(rowCounts, ([value, rowCount]) => ({ value, rowCount })).sort(
    (first, second) => second.rowCount - first.rowCount,
  );
}

/** Keeps the rows that pass every filter. */
export function filterTable(table: ImportTable, filters: readonly ColumnFilter[]): ImportTable {
  const rows = table.rows.filter((row) =>
    filters.every(({ columnIndex, values }) => values.includes(getFilterValue(row, columnIndex))),
  );
  return { ...table, rows };
}
