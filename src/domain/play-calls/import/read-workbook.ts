import { strFromU8, zipSync, type Unzipped } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import {
  createRowLimitError,
  ImportError,
  MAX_HEADER_ROW_COUNT,
  MAX_ROW_COUNT,
} from "@/src/domain/play-calls/import/import-limits";
import type { Sheet, SheetRow } from "@/src/domain/play-calls/import/import.types";
import { appendSheetRow } from "@/src/domain/play-calls/import/sheet-rows";
import { unpackParts } from "@/src/domain/play-calls/import/unpack-parts";

/** A filled cell in row 10,000 or column AAA, or beyond. The reader allocates every cell up to it. */
const DISTANT_CELL_PATTERN = /<(?:\w+:)?c r="([A-Z]{3}\d+|[A-Z]+\d{5,})"(?:[^>]*[^/>])?>/;
/** Matches once in each row that has a value. */
const FILLED_ROW_PATTERN = /<\/(?:\w+:)?c>(?:\s*<[^>]*\/>)*\s*<\/(?:\w+:)?row>/g;

/** Scanning the text of a sheet takes a fraction of the time that parsing it does. */
function assertSheetSizes(parts: Unzipped): void {
  for (const [name, part] of Object.entries(parts)) {
    const xml = name.includes("worksheets/") ? strFromU8(part) : "";
    const rowCount = xml.match(FILLED_ROW_PATTERN)?.length ?? 0;
    if (rowCount > MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT) throw createRowLimitError();
    const address = DISTANT_CELL_PATTERN.exec(xml)?.[1];
    if (address) {
      throw new ImportError(`Cell ${address} is far outside the table. Clear it and try again.`);
    }
  }
}

/** A spreadsheet stores a typed "4-3" as April 3, so a date reads as its month and day. */
function formatCell(cell: unknown): string {
  if (cell instanceof Date) return `${cell.getUTCMonth() + 1}-${cell.getUTCDate()}`;
  return String(cell ?? "");
}

export async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpackParts(bytes);
    assertSheetSizes(parts);
    // The reader inflates a part over 512 kB in a Worker, which Hermes lacks and the web app's
    // content security policy forbids. An archive without compression needs none.
    const storedArchive = zipSync(parts, { level: 0 });
    const sheets = await readXlsxFile(storedArchive.buffer);
    return sheets.map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => appendSheetRow(rows, index + 1, cells.map(formatCell)));
      return { name: sheet, rows };
    });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      "This file is damaged or isn't an Excel workbook. Save it as .xlsx or CSV and try again.",
      { cause: error },
    );
  }
}
