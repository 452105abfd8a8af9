import { assertFileSize, ImportError } from "@/src/domain/play-calls/import/import-limits";
import type { Sheet } from "@/src/domain/play-calls/import/import.types";
import { readTextSheet } from "@/src/domain/play-calls/import/read-text";
import { readWorkbookSheets } from "@/src/domain/play-calls/import/read-workbook";
import { findHeader } from "@/src/domain/play-calls/import/table";
import type { PickedFile } from "@/src/types/services.types";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Opens an .xls file, and an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function decodeText(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  if (!/[\0\ufffd]/.test(text)) return text;
  throw new ImportError(
    "This file isn't UTF-8 text or an Excel workbook. Save it as “CSV UTF-8” or .xlsx and try again.",
  );
}

/** Drops empty sheets, and puts the sheet with the most known column titles first. */
function rankSheets(sheets: Sheet[]): Sheet[] {
  const rankedSheets = sheets
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ sheet, roleCount: findHeader(sheet.rows)?.roleCount ?? 0 }))
    .sort((first, second) => second.roleCount - first.roleCount)
    .map(({ sheet }) => sheet);
  if (rankedSheets.length === 0) throw new ImportError("There is nothing to import: it's empty.");
  return rankedSheets;
}

/** Tells a workbook from text by its content, not its name. Rejects with an `ImportError`. */
export async function readImportFile(file: Omit<PickedFile, "name">): Promise<Sheet[]> {
  assertFileSize(file.sizeBytes);
  const bytes = await file.readBytes();
  assertFileSize(bytes.length);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError(
      "This is an old .xls workbook, or it has a password. Save it as .xlsx or CSV without one and try again.",
    );
  }
  const isWorkbook = hasSignature(bytes, ZIP_SIGNATURE);
  return rankSheets(
    isWorkbook ? await readWorkbookSheets(bytes) : [readTextSheet(decodeText(bytes))],
  );
}

/** Throws an `ImportError`. */
export function readPastedText(text: string): Sheet[] {
  assertFileSize(text.length);
  return rankSheets([readTextSheet(text)]);
}
