import { MAX_SCRIPT_ROWS } from "@/src/generated/limits.gen";
import { formatCount } from "@/src/utils/format.util";

const BYTES_PER_MEGABYTE = 1024 * 1024;

const MAX_FILE_MEGABYTES = 5;
export const MAX_UNPACKED_MEGABYTES = 25;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = MAX_SCRIPT_ROWS;
export const MAX_COLUMN_COUNT = 500;
/** The header is among this many first rows that are not blank. */
export const MAX_HEADER_ROW_COUNT = 30;

/** A refusal whose `message` is written for the coach. */
export class ImportError extends Error {
  override name = "ImportError";
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new ImportError(
    `This file is larger than ${MAX_FILE_MEGABYTES} MB. Export fewer games or columns and try again.`,
  );
}

export function createRowLimitError(): ImportError {
  return new ImportError(
    `This file has more than ${formatCount(MAX_ROW_COUNT, "row")}. Split it and import each part.`,
  );
}
