import type { CardSummary } from "@/src/types/storage.types";
import { normalizeText } from "@/src/utils/search.util";

export type CardSortOrder = "updated" | "created" | "name";

const PADDED_NUMBER_LENGTH = 8;

const nameKeysByCard = new WeakMap<CardSummary, string>();

/**
 * Pads numbers so that "Cover 2" precedes "Cover 10". Plain keys replace `localeCompare`, which
 * calls into native code for each comparison on Hermes.
 */
function getNameKey(card: CardSummary): string {
  const key =
    nameKeysByCard.get(card) ??
    normalizeText(card.name).replace(/\d+/g, (digits) =>
      digits.padStart(PADDED_NUMBER_LENGTH, "0"),
    );
  nameKeysByCard.set(card, key);
  return key;
}

function sortByKey(
  cards: readonly CardSummary[],
  getKey: (card: CardSummary) => string,
  direction: 1 | -1,
): CardSummary[] {
  return cards
    .map((card) => ({ card, key: getKey(card) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key < second.key ? -direction : direction;
    })
    .map(({ card }) => card);
}

/** `cards` must be in the document store's order, most recently updated first. */
export function sortCards(
  cards: readonly CardSummary[],
  order: CardSortOrder,
): readonly CardSummary[] {
  if (order === "name") return sortByKey(cards, getNameKey, 1);
  if (order === "created") return sortByKey(cards, (card) => card.createdAt, -1);
  return cards;
}
