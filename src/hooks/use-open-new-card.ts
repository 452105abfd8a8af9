import { CommonActions, useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import { useServices } from "@/src/context/ServicesContext";
import { useDraftService } from "@/src/hooks/use-drafts";
import { useSettings } from "@/src/hooks/use-settings";
import { showToast } from "@/src/stores/toast.store";
import type { CardContent } from "@/src/types/card.types";

/**
 * Returns a function that opens an unsaved card in the editor, with the account's default field
 * options. The card is stored as a draft first, so a reload or a crash loses nothing. The editor
 * replaces the steps of the New Card wizard, so Back does not return to them.
 */
export function useOpenNewCard(): (content: CardContent) => Promise<void> {
  const navigation = useNavigation();
  const drafts = useDraftService();
  const { defaultFieldOptions } = useSettings();
  const { createId, crashReporter } = useServices();
  const isOpening = useRef(false);

  function showEditor(cardId: string): void {
    const rootNavigation = navigation.getParent() ?? navigation;
    rootNavigation.dispatch((state) => {
      const keptRoutes = state.routes.filter((route) => route.name !== "NewCard");
      const routes = [...keptRoutes, { name: "Editor", params: { cardId } }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as typeof state);
    });
  }

  return async (content) => {
    if (isOpening.current) return;
    isOpening.current = true;
    const cardId = createId();
    try {
      await drafts.saveDraft({
        cardId,
        content: { ...content, fieldOptions: defaultFieldOptions },
      });
      showEditor(cardId);
    } catch (error) {
      crashReporter.reportError(error, "storage");
      showToast({ tone: "danger", message: "Could not start the card on this device. Try again." });
    } finally {
      isOpening.current = false;
    }
  };
}
