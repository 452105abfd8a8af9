import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/component/Banner";
import { useDrafts, useDraftService } from "@/src/hooks/use-drafts";
import type { CardDraft } from "@/src/services/drafts/draft.service";
import { showToast } from "@/src/stores/toast.store";

/** Offers back the most recent card that was left unsaved by a crash or a closed tab. */
export function DraftBanner(): ReactElement | null {
  const navigation = useNavigation();
  const draftService = useDraftService();
  const [draft, ...olderDrafts] = useDrafts().data ?? [];
  // While the editor is open on top of this screen, its own draft is no leftover.
  const isFocused = useIsFocused();
  if (!draft || !isFocused) return null;

  async function handleDiscard(discardedDraft: CardDraft): Promise<void> {
    await draftService.discardDraft(discardedDraft.cardId);
    showToast({
      message: `Discarded the unsaved work on “${discardedDraft.content.name}”.`,
      action: { label: "Undo", onPress: () => void draftService.saveDraft(discardedDraft) },
    });
  }

  const others = olderDrafts.length > 0 ? ` and ${olderDrafts.length} more` : "";
  return (
    <Banner
      tone="warning"
      icon="create-outline"
      message={`You have unsaved work on “${draft.content.name}”${others}.`}
      action={{
        label: "Resume",
        onPress: () => navigation.navigate("Editor", { cardId: draft.cardId }),
      }}
      onDismiss={() => void handleDiscard(draft)}
    />
  );
}
