import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { SheetAction } from "@/component/modal/ActionSheet";
import { useServices } from "@/src/context/ServicesContext";
import {
  findCollectionsWithCards,
  type Collection,
  type CollectionKind,
} from "@/src/domain/library/collections";
import { duplicateCard, duplicateFlippedCard } from "@/src/domain/library/duplicate-card";
import { useCardSummaries, useDocumentStore } from "@/src/hooks/use-documents";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useSaveChange, useUndoableChange } from "@/src/hooks/use-save-change";
import { showToast } from "@/src/stores/toast.store";
import type { CardSummary } from "@/src/types/storage.types";
import { formatCount } from "@/src/utils/format.util";

export type CardsWithCollections = { cards: CardSummary[]; collections: Collection[] };

/** The sheet or dialog that an action has opened. */
export type CardPrompt =
  | { type: "menu" | "rename"; card: CardSummary }
  | ({ type: "add"; kind: CollectionKind } & CardsWithCollections)
  | ({ type: "delete" } & CardsWithCollections);

export type CardActions = {
  prompt: CardPrompt | undefined;
  openMenu: (card: CardSummary) => void;
  closePrompt: () => void;
  /** The actions that apply to any number of cards. */
  getBulkActions: (cards: CardSummary[]) => SheetAction[];
  getMenuActions: (card: CardSummary) => SheetAction[];
  deleteCards: (cards: CardSummary[]) => Promise<void>;
};

/** Names a single card, and counts several. */
export function describeCards(cards: readonly CardSummary[]): string {
  return cards.length === 1 ? `“${cards[0]?.name}”` : formatCount(cards.length, "card");
}

export function useCardActions(onDeleted: () => void): CardActions {
  const navigation = useNavigation();
  const { createId } = useServices();
  const store = useDocumentStore();
  const allCards = useCardSummaries().data ?? [];
  const guardEdit = useEditGuard();
  const saveChange = useSaveChange();
  const saveUndoableChange = useUndoableChange();
  const [prompt, setPrompt] = useState<CardPrompt>();

  async function requestAddition(kind: CollectionKind, cards: CardSummary[]): Promise<void> {
    const collections = (await store.listDocuments(kind)).filter(({ deleted }) => !deleted);
    setPrompt({ type: "add", kind, cards, collections });
  }

  async function saveCopy(cardId: string, createCopy: typeof duplicateCard): Promise<void> {
    const [card] = await store.getDocuments([cardId]);
    if (card?.kind !== "card") throw new Error(`cardId ${cardId} does not name a stored card.`);
    const usedNames = allCards.map(({ name }) => name);
    const copy = await store.saveDocument(createCopy(card, createId(), usedNames));
    showToast({
      message: `Created “${copy.name}”`,
      action: { label: "Open", onPress: () => navigation.navigate("Editor", { cardId: copy.id }) },
    });
  }

  async function deleteCards(cards: CardSummary[]): Promise<void> {
    const cardIds = cards.map(({ id }) => id);
    const isDeleted = await saveUndoableChange({
      message: `Deleted ${describeCards(cards)}`,
      save: () => store.deleteDocuments(cardIds),
      undo: () => store.restoreDocuments(cardIds),
    });
    if (isDeleted) onDeleted();
  }

  /** Asks first only when a script or playbook would lose a card. */
  async function requestDeletion(cards: CardSummary[]): Promise<void> {
    const lists = await Promise.all([
      store.listDocuments("script"),
      store.listDocuments("playbook"),
    ]);
    const collections = findCollectionsWithCards(
      lists.flat(),
      cards.map(({ id }) => id),
    );
    if (collections.length > 0) setPrompt({ type: "delete", cards, collections });
    else await deleteCards(cards);
  }

  function getUsageActions(cards: CardSummary[]): SheetAction[] {
    return [
      {
        title: "Add to script",
        icon: "list-outline",
        onPress: () => void saveChange(() => requestAddition("script", cards)),
      },
      {
        title: "Add to playbook",
        icon: "book-outline",
        onPress: () => void saveChange(() => requestAddition("playbook", cards)),
      },
      {
        title: "Print",
        icon: "print-outline",
        onPress: () => navigation.navigate("Print", { cardIds: cards.map(({ id }) => id) }),
      },
    ];
  }

  function getDeleteAction(cards: CardSummary[]): SheetAction {
    const onPress = (): void => void saveChange(() => requestDeletion(cards));
    return { title: "Delete", icon: "trash-outline", isDestructive: true, onPress };
  }

  function getMenuActions(card: CardSummary): SheetAction[] {
    return [
      {
        title: "Rename",
        icon: "pencil-outline",
        onPress: () => guardEdit(() => setPrompt({ type: "rename", card })),
      },
      {
        title: "Duplicate",
        icon: "copy-outline",
        onPress: () => void saveChange(() => saveCopy(card.id, duplicateCard)),
      },
      {
        title: "Duplicate flipped",
        icon: "swap-horizontal",
        onPress: () => void saveChange(() => saveCopy(card.id, duplicateFlippedCard)),
      },
      ...getUsageActions([card]),
      {
        title: "Version history",
        icon: "time-outline",
        onPress: () => navigation.navigate("VersionHistory", { documentId: card.id }),
      },
      getDeleteAction([card]),
    ];
  }

  return {
    prompt,
    openMenu: (card) => setPrompt({ type: "menu", card }),
    closePrompt: () => setPrompt(undefined),
    getBulkActions: (cards) => [...getUsageActions(cards), getDeleteAction(cards)],
    getMenuActions,
    deleteCards,
  };
}
