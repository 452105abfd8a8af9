import { getCardInfo } from "@/src/domain/card/card-info";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { PrintEntry, PrintSource } from "@/src/domain/print/print.types";
import {
  getVisibleRows,
  getVisibleSections,
  type CardsById,
} from "@/src/domain/scripts/visible-rows";
import type { Playbook, PlayCard, PlayScript } from "@/src/types/document.types";

function createEntry(card: PlayCard, catalog: Catalog): PrintEntry {
  return { card, cardInfo: card.fieldOptions.cardInfo ? getCardInfo(card, catalog) : "" };
}

export function createCardsSource(cards: PlayCard[], catalog: Catalog): PrintSource {
  const entries = cards.map((card) => createEntry(card, catalog));
  return { kind: "cards", title: "Play cards", sections: [{ title: "", entries }] };
}

export function createScriptSource(
  script: PlayScript,
  cardsById: CardsById,
  catalog: Catalog,
): PrintSource {
  const entries = getVisibleRows(script, cardsById).map((row) => ({
    ...createEntry(row.card, catalog),
    sequenceNumber: row.seq,
    hash: row.hash,
    situation: row.situation,
    rowNotes: row.notes,
    ownCall: row.ownCall?.trim() || undefined,
  }));
  return { kind: "script", title: script.name, sections: [{ title: "", entries }] };
}

/** Sections without a visible card are left out. */
export function createPlaybookSource(
  playbook: Playbook,
  cardsById: CardsById,
  catalog: Catalog,
): PrintSource {
  const sections = getVisibleSections(playbook, cardsById)
    .filter((section) => section.cards.length > 0)
    .map(({ title, cards }) => ({
      title,
      entries: cards.map((card) => createEntry(card, catalog)),
    }));
  return { kind: "playbook", title: playbook.name, sections };
}

export function listEntries(source: PrintSource): PrintEntry[] {
  return source.sections.flatMap((section) => section.entries);
}
