import { useNavigation } from "@react-navigation/native";

import { useServices } from "@/src/context/ServicesContext";
import { moveItem } from "@/src/domain/library/list-order";
import {
  appendRows,
  insertRow,
  moveRow,
  removeCardRows,
  removeRow,
  repeatRow,
  updateRow,
} from "@/src/domain/scripts/edit-script";
import type { RowDetails } from "@/src/domain/scripts/row-details";
import { findNextRow } from "@/src/domain/scripts/visible-rows";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSaveChange, useUndoableChange } from "@/src/hooks/use-save-change";
import type { PlayScript, ScriptRow } from "@/src/types/document.types";

export type ScriptActions = {
  /** These three reject on failure, and leave the plan check to the caller. */
  addCards: (cardIds: string[]) => Promise<void>;
  removeCards: (cardIds: string[]) => Promise<void>;
  updateDetails: (rowId: string, details: Partial<RowDetails>) => Promise<void>;
  moveRow: (rows: readonly ScriptRow[], fromIndex: number, toIndex: number) => Promise<boolean>;
  repeatRow: (row: ScriptRow) => void;
  removeRow: (row: ScriptRow) => void;
  openCard: (row: ScriptRow) => void;
};

/** Each edit applies to the stored script inside a transaction, so quick edits never lose one another. */
export function useScriptActions(scriptId: string): ScriptActions {
  const navigation = useNavigation();
  const { createId } = useServices();
  const store = useDocumentStore();
  const saveChange = useSaveChange();
  const saveUndoableChange = useUndoableChange();

  function updateScript(update: (script: PlayScript) => PlayScript): Promise<void> {
    return store.updateDocument("script", scriptId, update);
  }

  function saveRowMove(
    rows: readonly ScriptRow[],
    fromIndex: number,
    toIndex: number,
  ): Promise<boolean> {
    const row = rows[fromIndex];
    const nextRow = moveItem(rows, fromIndex, toIndex)[toIndex + 1];
    return saveChange(() =>
      updateScript((script) => (row ? moveRow(script, row.id, nextRow?.id) : script)),
    );
  }

  function removeRowWithUndo({ id, seq }: ScriptRow): void {
    // Read inside the transaction, so that Undo restores details that were saved a moment ago.
    let removedRow: ScriptRow | undefined;
    let nextRow: ScriptRow | undefined;
    void saveUndoableChange({
      message: `Removed play ${seq}`,
      save: () =>
        updateScript((script) => {
          removedRow = script.rows.find((row) => row.id === id);
          nextRow = findNextRow(script.rows, id);
          return removeRow(script, id);
        }),
      undo: () =>
        updateScript((script) =>
          removedRow ? insertRow(script, removedRow, nextRow?.id) : script,
        ),
    });
  }

  return {
    addCards: (cardIds) => updateScript((script) => appendRows(script, cardIds, createId)),
    removeCards: (cardIds) => updateScript((script) => removeCardRows(script, cardIds)),
    updateDetails: (rowId, details) => updateScript((script) => updateRow(script, rowId, details)),
    moveRow: saveRowMove,
    repeatRow: ({ id }) =>
      void saveChange(() => updateScript((script) => repeatRow(script, id, createId()))),
    removeRow: removeRowWithUndo,
    openCard: ({ cardId }) => navigation.navigate("Editor", { cardId }),
  };
}
