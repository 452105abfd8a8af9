import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useEditorStore } from "@/app/editor/EditorContext";
import { toCardContent } from "@/src/domain/card/card-content";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { getErrorMessage } from "@/src/services/error-messages";
import { hasUnsavedChanges, type EditorStore } from "@/src/stores/editor.store";
import { showToast } from "@/src/stores/toast.store";
import type { PlayCard } from "@/src/types/document.types";

/** Shows a version that was stored from elsewhere, unless that would replace unsaved edits. */
function receiveStoredCard(store: EditorStore, storedCard: PlayCard): void {
  const state = store.getState();
  const content = toCardContent(storedCard);
  const isSameContent = replaceEqualDeep(state.savedCard, content) === state.savedCard;
  if (storedCard.deleted) {
    store.setState({ savedCard: null });
    showToast({ message: "This card was deleted on another device. Save to keep it." });
  } else if (isSameContent) {
    store.setState({ baseUpdatedAt: storedCard.updatedAt });
  } else if (hasUnsavedChanges(state)) {
    showToast({ message: "This card changed on another device. Your edits here are kept." });
  } else {
    state.loadSavedCard(content, storedCard.updatedAt);
  }
}

/**
 * Connects the open card to the document store. Returns the function that saves it, which
 * resolves with `false`, and tells the coach why, if the card is still unsaved.
 */
export function useCardStorage(cardId: string): () => Promise<boolean> {
  const store = useEditorStore();
  const documents = useDocumentStore();
  const guardEdit = useEditGuard();
  const pendingSave = useRef<Promise<boolean>>(null);

  useEffect(
    () =>
      documents.subscribeToChanges((changes) => {
        const document = changes.find((change) => change.id === cardId)?.document;
        if (document?.kind === "card" && !pendingSave.current) receiveStoredCard(store, document);
      }),
    [documents, store, cardId],
  );

  async function writeCard(): Promise<boolean> {
    const { card, baseUpdatedAt } = store.getState();
    try {
      const input = { ...card, id: cardId, kind: "card", updatedAt: baseUpdatedAt } as const;
      const { updatedAt } = await documents.saveDocument(input);
      store.setState({ savedCard: card, baseUpdatedAt: updatedAt });
      return true;
    } catch (error) {
      showToast({ tone: "danger", message: `This card is not saved. ${getErrorMessage(error)}` });
      return false;
    } finally {
      pendingSave.current = null;
    }
  }

  return async () => {
    while (pendingSave.current) await pendingSave.current;
    if (!hasUnsavedChanges(store.getState())) return true;
    pendingSave.current = guardEdit(writeCard) ?? null;
    return pendingSave.current ?? false;
  };
}
