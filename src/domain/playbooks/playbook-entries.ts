import type { CardPosition } from "@/src/domain/playbooks/edit-playbook";
import type { VisibleSection } from "@/src/domain/scripts/visible-rows";
import type { CardSummary } from "@/src/types/storage.types";

type PlaybookSectionSummary = VisibleSection<CardSummary>;

/** A line of the playbook's list: a section's heading, which has no `card`, or one of its cards. */
export type PlaybookEntry = { key: string; section: PlaybookSectionSummary; card?: CardSummary };

export function listPlaybookEntries(sections: readonly PlaybookSectionSummary[]): PlaybookEntry[] {
  return sections.flatMap((section) => [
    { key: section.id, section },
    ...section.cards.map((card) => ({ key: `${section.id}/${card.id}`, section, card })),
  ]);
}

/** Returns the position of the card at `index`. Its section is that of the nearest heading above. */
export function getEntryPosition(
  entries: readonly PlaybookEntry[],
  index: number,
): CardPosition | undefined {
  const heading = entries.slice(0, index).findLast((entry) => entry.card === undefined);
  return heading && { sectionId: heading.section.id, nextCardId: entries[index + 1]?.card?.id };
}
