import type {
  Playbook,
  PlaybookSection,
  PlayCard,
  PlayScript,
  ScriptRow,
} from "@/src/types/document.types";

/** A whole card, or a summary of one. */
type CardReference = { id: string; deleted?: boolean };

export type CardsById<Card = PlayCard> = ReadonlyMap<string, Card>;

export type VisibleRow<Card = PlayCard> = ScriptRow & { card: Card };

export type VisibleSection<Card = PlayCard> = PlaybookSection & { cards: Card[] };

/** Returns the cards of `cardIds` that exist and are not deleted, in that order. */
export function getVisibleCards<Card extends CardReference>(
  cardIds: readonly string[],
  cardsById: CardsById<Card>,
): Card[] {
  return cardIds.flatMap((cardId) => {
    const card = cardsById.get(cardId);
    return card && !card.deleted ? [card] : [];
  });
}

/** Returns the rows whose card is visible, in stored order, with `seq` renumbered from 1. */
export function getVisibleRows<Card extends CardReference>(
  script: Pick<PlayScript, "rows">,
  cardsById: CardsById<Card>,
): VisibleRow<Card>[] {
  return script.rows
    .flatMap((row) => getVisibleCards([row.cardId], cardsById).map((card) => ({ ...row, card })))
    .map((row, index) => ({ ...row, seq: index + 1 }));
}

/** Returns every section, empty ones included, with its visible cards. `cardIds` is unchanged. */
export function getVisibleSections<Card extends CardReference>(
  playbook: Pick<Playbook, "sections">,
  cardsById: CardsById<Card>,
): VisibleSection<Card>[] {
  return playbook.sections.map((section) => ({
    ...section,
    cards: getVisibleCards(section.cardIds, cardsById),
  }));
}

/** Returns the row after `rowId`, unless that is the last row or not in `rows`. */
export function findNextRow<Row extends ScriptRow>(
  rows: readonly Row[],
  rowId: string,
): Row | undefined {
  const index = rows.findIndex(({ id }) => id === rowId);
  return index === -1 ? undefined : rows[index + 1];
}
