import { replaceEqualDeep } from "@tanstack/react-query";

import { toCardContent } from "@/src/domain/card/card-content";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { createCustomItemCard, type CustomItemRequest } from "@/src/domain/editor/custom-item-card";
import type { CardDraft } from "@/src/services/drafts/draft.service";
import type { EditorSource } from "@/src/stores/editor.store";
import type { CardContent } from "@/src/types/card.types";
import type { PlayCard } from "@/src/types/document.types";

/** A draft opens in place of `savedCard`. Undefined when there is neither. */
function applyDraft(
  savedCard: CardContent | null,
  draft: CardDraft | null,
): EditorSource | undefined {
  // A draft that equals `savedCard` keeps its identity, and so counts as saved.
  const card = draft ? replaceEqualDeep(savedCard, draft.content) : savedCard;
  return card ? { card, savedCard } : undefined;
}

export function getCardSource(
  storedCard: PlayCard | null,
  draft: CardDraft | null,
): EditorSource | undefined {
  const source = applyDraft(storedCard && toCardContent(storedCard), draft);
  return source && { ...source, baseUpdatedAt: draft?.baseUpdatedAt ?? storedCard?.updatedAt };
}

/**
 * The draft of a new item opens even if the lineup that it started from is deleted. The draft of a
 * deleted item does not, since there is nothing to save it onto.
 */
export function getCustomItemSource(
  request: CustomItemRequest,
  catalog: Catalog,
  draft: CardDraft | null,
): EditorSource | undefined {
  const savedCard = createCustomItemCard(request, catalog) ?? null;
  if (!savedCard && request.itemId !== undefined) return undefined;
  const source = applyDraft(savedCard, draft);
  return source && { ...source, lockedTeam: request.kind === "formation" ? "defense" : "offense" };
}
