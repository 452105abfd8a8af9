import { useEffect } from "react";

import { useEditorStore } from "@/app/editor/EditorContext";
import { DRAFT_INTERVAL_MS } from "@/src/constants/editor.constants";
import { useServices } from "@/src/context/ServicesContext";
import { useDraftService } from "@/src/hooks/use-drafts";
import { hasUnsavedChanges } from "@/src/stores/editor.store";
import type { CardContent } from "@/src/types/card.types";

/**
 * Keeps a draft of unsaved changes: on a timer, when the app goes to the background and on
 * unmount, which a render error causes too. The draft is removed once nothing is unsaved.
 */
export function useDraftAutosave(cardId: string): void {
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
        ? drafts.saveDraft({ cardId, content, baseUpdatedAt: state.baseUpdatedAt })
        : drafts.discardDraft(cardId);
      write.catch((error: unknown) => {
        draftedCard = undefined;
        crashReporter.reportError(error, "storage");
      });
    }

    function handleTimer(): void {
      updateDraft();
      cancelTimer = clock.startTimer(handleTimer, DRAFT_INTERVAL_MS);
    }

    let cancelTimer = clock.startTimer(handleTimer, DRAFT_INTERVAL_MS);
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
  }, [cardId, store, drafts, clock, foreground, crashReporter]);
}
