import { useServices } from "@/src/context/ServicesContext";
import { findPresetCopy, hasPresetLineup } from "@/src/domain/library/preset-copies";
import { buildPresetCard, getPresetCard } from "@/src/domain/presets/preset-cards";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSettings } from "@/src/hooks/use-settings";
import type { PlayCard } from "@/src/types/document.types";
import type { CardSummary, DocumentInput } from "@/src/types/storage.types";
import type { CardContent } from "@/src/types/card.types";

/**
 * Returns a function that maps a list of card ids and preset ids to ids of the coach's own cards.
 * It saves a copy of each preset of which `ownCards` has no unchanged copy yet.
 */
export function usePresetCopies(
  ownCards: readonly CardSummary[],
): (ids: string[]) => Promise<string[]> {
  const { createId } = useServices();
  const { defaultFieldOptions } = useSettings();
  const catalog = useCatalog();
  const store = useDocumentStore();

  async function readPresetCopy(content: CardContent): Promise<PlayCard | undefined> {
    const candidates = ownCards.filter((card) => hasPresetLineup(card, content));
    const documents = await store.getDocuments(candidates.map(({ id }) => id));
    return findPresetCopy(
      documents.filter((document) => document.kind === "card"),
      content,
    );
  }

  return async (ids) => {
    const cardIds: string[] = [];
    const newCards: DocumentInput<PlayCard>[] = [];
    for (const id of ids) {
      const preset = getPresetCard(id);
      if (!preset) {
        cardIds.push(id);
        continue;
      }
      const content = buildPresetCard(preset, catalog);
      const existingCopy = await readPresetCopy(content);
      const cardId = existingCopy?.id ?? createId();
      cardIds.push(cardId);
      if (!existingCopy) {
        newCards.push({ ...content, kind: "card", id: cardId, fieldOptions: defaultFieldOptions });
      }
    }
    await store.saveDocuments(newCards);
    return cardIds;
  };
}
