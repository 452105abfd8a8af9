import type { CardSummary } from "@/src/types/storage.types";
import { getNameSortKey, sortByKey } from "@/src/utils/sort.util";

export type CardSortOrder = "updated" | "created" | "name";

const nameKeysByCard = new WeakMap<CardSummary, string>();

function getNameKey(card: CardSummary): string {
  const key = nameKeysByCard.get(card) ?? getNameSortKey(card.name);
  nameKeysByCard.set(card, key);
  return key;
}

/** `cards` must be in the document store's order, most recently updated first. */
export function sortCards(
  cards: readonly CardSummary[],
  order: CardSortOrder,
): readonly CardSummary[] {
  if (order === "name") return sortByKey(cards, getNameKey);
  if (order === "created") return sortByKey(cards, (card) => card.createdAt, -1);
  return cards;
}
