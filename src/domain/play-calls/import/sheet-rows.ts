import {
  createRowLimitError,
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_COUNT,
  MAX_ROW_COUNT,
} from "@/src/domain/play-calls/import/import-limits";
import type { SheetRow } from "@/src/domain/play-calls/import/import.types";
import { formatCount } from "@/src/utils/format.util";

/** Some exports write the whole number 3 as "3.0". */
function cleanCell(cell: string): string {
  return cell
    .replace(/[\s\0]+/g, " ")
    .trim()
    .replace(/^(\d+)[.,]00?$/, "$1");
}

/** Appends the row with trimmed cells unless it is blank. Throws as soon as a limit is passed. */
export function appendSheetRow(rows: SheetRow[], rowNumber: number, rawCells: string[]): void {
  if (rawCells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new ImportError(
      `Row ${rowNumber} has more than ${formatCount(MAX_COLUMN_COUNT, "column")}.`,
    );
  }
  const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell && cleanCell(cell));
  if (cells.some(Boolean)) rows.push({ rowNumber, cells });
  if (rows.length > MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT) throw createRowLimitError();
}
