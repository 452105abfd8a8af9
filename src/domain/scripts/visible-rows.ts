import type {
  Playbook,
  PlaybookSection,
  PlayCard,
  PlayScript,
  ScriptRow,
} from "@/src/types/document.types";

export type CardsById = ReadonlyMap<string, PlayCard>;

export type VisibleRow = ScriptRow & { card: PlayCard };

export type VisibleSection = PlaybookSection & { cards: PlayCard[] };

function findVisibleCard(cardId: string, cardsById: CardsById): PlayCard | undefined {
  const card = cardsById.get(cardId);
  return card?.deleted ? undefined : card;
}

/** Returns the cards of `cardIds` that exist and are not deleted, in that order. */
export function getVisibleCards(cardIds: readonly string[], cardsById: CardsById): PlayCard[] {
  return cardIds.flatMap((cardId) => findVisibleCard(cardId, cardsById) ?? []);
}

/** Returns the rows whose card is visible, in stored order, with `seq` renumbered from 1. */
export function getVisibleRows(
  script: Pick<PlayScript, "rows">,
  cardsById: CardsById,
): VisibleRow[] {
  return script.rows
    .flatMap((row) => {
      const card = findVisibleCard(row.cardId, cardsById);
      return card ? [{ ...row, card }] : [];
    })
    .map((row, index) => ({ ...row, seq: index + 1 }));
}

/** Returns every section, empty ones included, with its visible cards. `cardIds` is unchanged. */
export function getVisibleSections(
  playbook: Pick<Playbook, "sections">,
  cardsById: CardsById,
): VisibleSection[] {
  return playbook.sections.map((section) => ({
    ...section,
    cards: getVisibleCards(section.cardIds, cardsById),
  }));
}
