import { ImportError } from "@/src/domain/play-calls/import/import-limits";

/** The cause of a refusal, or a general sentence when the device could not read the file. */
export function getImportErrorMessage(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  return "Could not open that file. Save a copy to this device, then choose it again.";
}
