import { createContext, useCallback, useContext } from "react";
import { useStore } from "zustand";

import { isWithinCardLimits } from "@/src/domain/editor/card-limits";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import type { EditorSheet, EditorState, EditorStore } from "@/src/stores/editor.store";
import { showToast } from "@/src/stores/toast.store";
import type { CardContent } from "@/src/types/card.types";

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (!store) throw new Error("useEditorStore requires an EditorContext ancestor.");
  return store;
}

export function useEditorState<Value>(select: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), select);
}

/** Returns the one way to change the card: as an undo step, or with the paywall without a plan. */
export function useApplyEdit(): (edit: (card: CardContent) => CardContent) => void {
  const store = useEditorStore();
  const guardEdit = useEditGuard();
  return useCallback(
    (edit) =>
      guardEdit(() => {
        const { card, commitEdit } = store.getState();
        const editedCard = edit(card);
        if (isWithinCardLimits(editedCard)) commitEdit(editedCard);
        else showToast({ tone: "danger", message: "This card is full. Delete a line first." });
      }),
    [store, guardEdit],
  );
}

/** Returns a function that opens a sheet of edits, or the paywall without a plan. */
export function useShowEditSheet(): (sheet: EditorSheet) => void {
  const showSheet = useEditorState((state) => state.showSheet);
  const guardEdit = useEditGuard();
  return (sheet) => guardEdit(() => showSheet(sheet));
}

/** The props that show and close a `Sheet` with the editor's state. */
export function useSheetProps(sheet: EditorSheet): { isVisible: boolean; onClose: () => void } {
  const isVisible = useEditorState((state) => state.openSheet === sheet);
  const onClose = useEditorState((state) => state.closeSheet);
  return { isVisible, onClose };
}
