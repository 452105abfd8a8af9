import Papa from "papaparse";

import { ImportError, MAX_HEADER_ROW_COUNT } from "@/src/domain/play-calls/import/import-limits";
import type { Sheet, SheetRow } from "@/src/domain/play-calls/import/import.types";
import { appendSheetRow } from "@/src/domain/play-calls/import/sheet-rows";
import { findHeader } from "@/src/domain/play-calls/import/table";

const DELIMITERS = ["\t", ",", ";", "|"];
/** Enough text for the titles, the header and a few rows of the widest breakdown. */
const PREVIEW_LENGTH = 20_000;
/** "3. ", "3) ", "#3 " or a bullet. A bare number may be a personnel, and "4-3" a front. */
const LIST_MARKER_PATTERN = /^\s*(\d+[.):](?!\d)|#\d+\s|\d+\s+[-–]\s|[-*•]\s)/;

/** Surrounds text that was copied from a chat. */
const CODE_FENCE_PATTERN = /^```\w*$/gm;

function previewRows(text: string, delimiter: string): SheetRow[] {
  const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), {
    delimiter,
    newline: "\n",
    skipEmptyLines: "greedy",
  });
  return data
    .slice(0, MAX_HEADER_ROW_COUNT)
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }));
}

/** Ranks a delimiter by the known titles that it separates, then by giving rows of equal width. */
function scoreDelimiter(text: string, delimiter: string): number {
  const rows = previewRows(text, delimiter);
  const header = findHeader(rows);
  if (header && rows[header.index]!.cells.length > 1) return 1 + header.roleCount;
  const widths = new Set(rows.map(({ cells }) => cells.length));
  if (delimiter === "\t") return Math.max(...widths) > 1 ? 1 : 0;
  return rows.length > 1 && widths.size === 1 && !widths.has(1) ? 1 : 0;
}

function readDelimitedRows(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An unpaired quote takes the rows after it into its cell.
      if (errors.length > 0) {
        throw new ImportError(
          `Row ${rowNumber} has a stray quotation mark ("). Remove it and try again.`,
        );
      }
      appendSheetRow(rows, rowNumber, data);
    },
  });
  return rows;
}

function readLines(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  text.split("\n").forEach((line, index) => {
    if (line !== "") appendSheetRow(rows, index + 1, [line.replace(LIST_MARKER_PATTERN, "")]);
  });
  return rows;
}

/** Reads delimited cells, or else one call a line. */
export function readTextSheet(rawText: string): Sheet {
  const text = rawText
    .replace(/^\ufeff/, "")
    .replace(/\r{1,2}\n|\r/g, "\n")
    .replace(CODE_FENCE_PATTERN, "");
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  const bestScore = Math.max(...scores);
  const delimiter = DELIMITERS[scores.indexOf(bestScore)]!;
  return { name: "", rows: bestScore > 0 ? readDelimitedRows(text, delimiter) : readLines(text) };
}
