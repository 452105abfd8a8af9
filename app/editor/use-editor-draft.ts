import { useEffect } from "react";

import { useEditorStore } from "@/app/editor/EditorContext";
import { DRAFT_INTERVAL_MILLISECONDS } from "@/src/constants/editor.constants";
import { useServices } from "@/src/context/ServicesContext";
import type { CustomItemRequest } from "@/src/domain/editor/custom-item-card";
import { useDraftService } from "@/src/hooks/use-drafts";
import { hasUnsavedChanges } from "@/src/stores/editor.store";
import { showToast } from "@/src/stores/toast.store";
import type { CardContent } from "@/src/types/card.types";

/**
 * Keeps a draft of unsaved changes: on a timer, when the app goes to the background and on
 * unmount, which a render error causes too. The draft is removed once nothing is unsaved.
 */
function useDraftAutosave(cardId: string, customItem: CustomItemRequest | undefined): void {
  const store = useEditorStore();
  const drafts = useDraftService();
  const { clock, foreground, crashReporter } = useServices();

  useEffect(() => {
    /** `null` is no draft, and `undefined` an unknown one. */
    let draftedCard: CardContent | null | undefined;

    function updateDraft(): void {
      const state = store.getState();
      const content = hasUnsavedChanges(state) ? state.card : null;
      if (content === draftedCard) return;
      draftedCard = content;
      const write = content
        ? drafts.saveDraft({ cardId, customItem, content, baseUpdatedAt: state.baseUpdatedAt })
        : drafts.discardDraft(cardId);
      write.catch((error: unknown) => {
        draftedCard = undefined;
        crashReporter.reportError(error, "storage");
      });
    }

    function handleTimer(): void {
      updateDraft();
      cancelTimer = clock.startTimer(handleTimer, DRAFT_INTERVAL_MILLISECONDS);
    }

    let cancelTimer = clock.startTimer(handleTimer, DRAFT_INTERVAL_MILLISECONDS);
    const unsubscribeFromForeground = foreground.subscribe((isForeground) => {
      if (!isForeground) updateDraft();
    });
    const unsubscribeFromStore = store.subscribe((state, previous) => {
      if (state.savedCard !== previous.savedCard) updateDraft();
    });
    return () => {
      cancelTimer();
      unsubscribeFromForeground();
      unsubscribeFromStore();
      updateDraft();
    };
  }, [cardId, customItem, store, drafts, clock, foreground, crashReporter]);
}

/** Tells the coach when the editor has opened with the changes of a leftover draft. */
function useRestoredDraftNotice(): void {
  const store = useEditorStore();
  useEffect(() => {
    const { card, savedCard, revertToSavedCard } = store.getInitialState();
    if (!savedCard || card === savedCard) return;
    showToast({
      message: "Your unsaved changes are back.",
      action: { label: "Discard", onPress: revertToSavedCard },
    });
  }, [store]);
}

/** Writes the draft of `cardId`, and announces a restored one. `customItem` must be stable. */
export function useEditorDraft(cardId: string, customItem?: CustomItemRequest): void {
  useDraftAutosave(cardId, customItem);
  useRestoredDraftNotice();
}
