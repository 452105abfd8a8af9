import { z } from "zod";

import {
  MAX_OWN_CALL_LENGTH,
  MAX_ROW_NOTES_LENGTH,
  MAX_SITUATION_LENGTH,
} from "@/src/generated/limits.gen";
import type { ScriptRow } from "@/src/types/document.types";

const MAX_LISTED_OWN_CALL_COUNT = 20;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** What the coach enters for a row. An empty `ownCall` means none. */
export const rowDetailsSchema = z.object({
  hash: z.enum(["L", "M", "R"]),
  situation: createTextSchema(MAX_SITUATION_LENGTH),
  ownCall: createTextSchema(MAX_OWN_CALL_LENGTH),
  notes: createTextSchema(MAX_ROW_NOTES_LENGTH),
});

export type RowDetails = z.infer<typeof rowDetailsSchema>;

export function getRowDetails(row: ScriptRow): RowDetails {
  const { hash, situation, ownCall = "", notes } = row;
  return { hash, situation, ownCall, notes };
}

/** Returns the first distinct `ownCall` values of `rows`, in script order. */
export function listOwnCalls(rows: readonly ScriptRow[]): string[] {
  const ownCalls = new Set(rows.flatMap((row) => row.ownCall || []));
  return [...ownCalls].slice(0, MAX_LISTED_OWN_CALL_COUNT);
}

/** Keeps only the fields that differ, so that a save never overwrites a field changed elsewhere. */
export function getChangedDetails(initial: RowDetails, current: RowDetails): Partial<RowDetails> {
  const fields = rowDetailsSchema.keyof().options;
  const changedFields = fields.filter((field) => current[field] !== initial[field]);
  return Object.fromEntries(changedFields.map((field) => [field, current[field]]));
}

/** Returns the `rows` that `currentRows` lacks, or holds with other details. Order is ignored. */
export function listChangedRows(rows: ScriptRow[], currentRows: ScriptRow[]): ScriptRow[] {
  const currentRowsById = new Map(currentRows.map((row) => [row.id, row]));
  return rows.filter((row) => {
    const currentRow = currentRowsById.get(row.id);
    if (!currentRow) return true;
    return Object.keys(getChangedDetails(getRowDetails(currentRow), getRowDetails(row))).length > 0;
  });
}
