import type { Catalog } from "@/src/domain/catalog/catalog";
import type { Side, TermKind } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";
import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";

export type CardFilter = "all" | Side | "needsDrawing";

/** Returns the normalized text that a search of the card covers. */
export type GetSearchText = (card: CardSummary) => string;

/**
 * Each summary's text is built once, so a keystroke costs one substring scan per card and a save
 * normalizes one card. A new `catalog` needs a new index, because it holds the display names.
 */
export function createSearchIndex(catalog: Catalog): GetSearchText {
  const textsByCard = new WeakMap<CardSummary, string>();
  const textsByTerm = new Map<string, string>();

  function getTermText(kind: TermKind, id = ""): string {
    const key = kind + id;
    const text = textsByTerm.get(key) ?? normalizeText(catalog.getDisplayName(kind, id));
    textsByTerm.set(key, text);
    return text;
  }

  return (card) => {
    const cachedText = textsByCard.get(card);
    if (cachedText !== undefined) return cachedText;
    const text = [
      normalizeText([card.name, card.notes, ...card.tags].join(" ")),
      getTermText("formation", card.formationId),
      getTermText("front", card.frontId),
      getTermText("coverage", card.coverageId),
    ].join(" ");
    textsByCard.set(card, text);
    return text;
  };
}

export function filterCards(
  cards: readonly CardSummary[],
  filter: CardFilter,
): readonly CardSummary[] {
  if (filter === "all") return cards;
  return cards.filter((card) =>
    filter === "needsDrawing" ? card.needsDrawing : card.side === filter,
  );
}

/** Keeps the cards that contain every word of `query`, ignoring case and accents. */
export function searchCards(
  cards: readonly CardSummary[],
  query: string,
  getSearchText: GetSearchText,
): readonly CardSummary[] {
  if (query.trim() === "") return cards;
  const isMatch = createSearchMatcher(query);
  return cards.filter((card) => isMatch(getSearchText(card)));
}
