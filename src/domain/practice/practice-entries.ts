import type { Collection } from "@/src/domain/library/collections";
import {
  getVisibleRows,
  getVisibleSections,
  type CardsById,
} from "@/src/domain/scripts/visible-rows";
import type { ScriptRow } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

/** One play of a practice: a script's row, or a card of a playbook's section. */
export type PracticeEntry = {
  id: string;
  /** Counts from 1 through the whole script or playbook. */
  number: number;
  card: CardSummary;
  row?: ScriptRow;
  sectionTitle?: string;
};

/** `index` stands in when the entry with `entryId` has been removed. */
export type PracticePosition = { entryId: string; index: number };

export function listPracticeEntries(
  collection: Collection,
  cardsById: CardsById<CardSummary>,
): PracticeEntry[] {
  const entries =
    collection.kind === "script"
      ? getVisibleRows(collection, cardsById).map((row) => ({ id: row.id, card: row.card, row }))
      : getVisibleSections(collection, cardsById).flatMap(({ id, title, cards }) =>
          cards.map((card) => ({ id: `${id}/${card.id}`, card, sectionTitle: title })),
        );
  return entries.map((entry, index) => ({ ...entry, number: index + 1 }));
}

/** Follows the entry of `position` through a reorder. Without a position it is the first. */
export function findEntryIndex(
  entries: PracticeEntry[],
  position: PracticePosition | null,
): number {
  if (!position) return 0;
  const index = entries.findIndex(({ id }) => id === position.entryId);
  return index >= 0 ? index : Math.min(position.index, entries.length - 1);
}

/** What the coach says for this play: his own call, the row's notes, then the card's notes. */
export function listEntryNotes({ row, card }: PracticeEntry): string[] {
  const ownCall = row?.ownCall ? `Our call: ${row.ownCall}` : "";
  return [ownCall, row?.notes ?? "", card.notes].map((note) => note.trim()).filter(Boolean);
}
