import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Banner } from "@/component/Banner";
import { useDrafts } from "@/src/hooks/use-drafts";

/**
 * Offers back the most recent card that a crash or a closed tab left unsaved. Dismissing hides the
 * offer until the next launch; only the editor, where the coach sees the card, discards a draft.
 */
export function DraftBanner(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useDrafts().data ?? [];
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const [draft, ...olderDrafts] = drafts.filter(({ cardId }) => !dismissedIds.includes(cardId));
  // While the editor is open on top of this screen, its own draft is no leftover.
  const isFocused = useIsFocused();
  if (!draft || !isFocused) return null;

  const { cardId, content } = draft;
  const others = olderDrafts.length > 0 ? ` and ${olderDrafts.length} more` : "";
  return (
    <Banner
      tone="warning"
      icon="create-outline"
      message={`You have unsaved work on “${content.name}”${others}.`}
      action={{ label: "Resume", onPress: () => navigation.navigate("Editor", { cardId }) }}
      onDismiss={() => setDismissedIds([...dismissedIds, cardId])}
    />
  );
}
