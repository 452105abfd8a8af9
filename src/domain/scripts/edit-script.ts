import { CapacityError } from "@/src/domain/library/capacity-error";
import { insertBefore } from "@/src/domain/library/list-order";
import type { RowDetails } from "@/src/domain/scripts/row-details";
import { MAX_SCRIPT_ROWS } from "@/src/generated/limits.gen";
import type { PlayScript, ScriptRow } from "@/src/types/document.types";
import { formatCount } from "@/src/utils/format.util";

/**
 * These operations address rows by id and work on all stored rows, including those that are hidden
 * because their card is deleted. An unknown row id changes nothing.
 */
type ScriptRows = Pick<PlayScript, "rows">;

function replaceRows<Script extends ScriptRows>(script: Script, rows: ScriptRow[]): Script {
  if (rows.length > MAX_SCRIPT_ROWS) {
    throw new CapacityError(`A script holds up to ${formatCount(MAX_SCRIPT_ROWS, "play")}.`);
  }
  return { ...script, rows: rows.map((row, index) => ({ ...row, seq: index + 1 })) };
}

export function appendRows<Script extends ScriptRows>(
  script: Script,
  cardIds: readonly string[],
  createId: () => string,
): Script {
  const newRows = cardIds.map((cardId): ScriptRow => ({
    id: createId(),
    seq: 0,
    cardId,
    hash: "M",
    situation: "",
    notes: "",
  }));
  return replaceRows(script, [...script.rows, ...newRows]);
}

export function updateRow(
  script: PlayScript,
  rowId: string,
  details: Partial<RowDetails>,
): PlayScript {
  const rows = script.rows.map((row) => {
    if (row.id !== rowId) return row;
    const { ownCall, ...updatedRow } = { ...row, ...details };
    return ownCall ? { ...updatedRow, ownCall } : updatedRow;
  });
  return replaceRows(script, rows);
}

/** Inserts a copy of the row directly after it. */
export function repeatRow(script: PlayScript, rowId: string, newRowId: string): PlayScript {
  const rows = script.rows.flatMap((row) =>
    row.id === rowId ? [row, { ...row, id: newRowId }] : [row],
  );
  return replaceRows(script, rows);
}

export function removeRow(script: PlayScript, rowId: string): PlayScript {
  return replaceRows(
    script,
    script.rows.filter((row) => row.id !== rowId),
  );
}

export function removeCardRows(script: PlayScript, cardIds: readonly string[]): PlayScript {
  const cardIdSet = new Set(cardIds);
  return replaceRows(
    script,
    script.rows.filter((row) => !cardIdSet.has(row.cardId)),
  );
}

/** Puts `row` before `nextRowId`, or last if there is no such row. */
export function insertRow(script: PlayScript, row: ScriptRow, nextRowId?: string): PlayScript {
  const otherRows = script.rows.filter(({ id }) => id !== row.id);
  return replaceRows(
    script,
    insertBefore(otherRows, row, ({ id }) => id === nextRowId),
  );
}

export function moveRow(script: PlayScript, rowId: string, nextRowId?: string): PlayScript {
  const row = script.rows.find(({ id }) => id === rowId);
  return row ? insertRow(script, row, nextRowId) : script;
}
