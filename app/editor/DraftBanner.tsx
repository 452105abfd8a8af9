import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { findCustomItem } from "@/app/custom-items/custom-item.util";
import { Banner } from "@/component/Banner";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDrafts } from "@/src/hooks/use-drafts";
import type { CardDraft } from "@/src/services/drafts/draft.service";

/** The draft of a deleted custom is kept for an Undo of the deletion, but cannot be opened. */
function canResumeDraft({ customItem }: CardDraft, catalog: Catalog): boolean {
  const itemId = customItem?.itemId;
  return itemId === undefined || findCustomItem(catalog, itemId) !== undefined;
}

function describeDraft({ content, customItem }: CardDraft, catalog: Catalog): string {
  if (!customItem) return `“${content.name}”`;
  const { kind, itemId } = customItem;
  return itemId === undefined ? `a new ${kind}` : `“${catalog.getDisplayName(kind, itemId)}”`;
}

type DraftBannerProps = { isLimitedToCustoms?: boolean };

/**
 * Offers back the most recent work that a crash or a closed tab left unsaved. Dismissing hides the
 * offer until the next launch; only the editor, where the coach sees the work, discards a draft.
 */
export function DraftBanner({ isLimitedToCustoms = false }: DraftBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const drafts = useDrafts().data ?? [];
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const [latestDraft, ...olderDrafts] = drafts
    .filter((draft) => !isLimitedToCustoms || draft.customItem)
    .filter((draft) => canResumeDraft(draft, catalog) && !dismissedIds.includes(draft.cardId));
  // While the editor is open on top of this screen, its own draft is no leftover.
  const isFocused = useIsFocused();
  if (!latestDraft || !isFocused) return null;

  const { cardId, customItem } = latestDraft;
  const others = olderDrafts.length > 0 ? ` and ${olderDrafts.length} more` : "";

  function handleResume(): void {
    if (customItem) navigation.navigate("CustomItemEditor", customItem);
    else navigation.navigate("Editor", { cardId });
  }

  return (
    <View className="px-4 pt-3">
      <Banner
        tone="warning"
        icon="create-outline"
        message={`You have unsaved work on ${describeDraft(latestDraft, catalog)}${others}.`}
        action={{ label: "Resume", onPress: handleResume }}
        onDismiss={() => setDismissedIds([...dismissedIds, cardId])}
      />
    </View>
  );
}
