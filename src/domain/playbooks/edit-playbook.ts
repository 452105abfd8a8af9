import { CapacityError } from "@/src/domain/library/capacity-error";
import { insertBefore } from "@/src/domain/library/list-order";
import { MAX_PLAYBOOK_SECTIONS, MAX_SECTION_CARDS } from "@/src/generated/limits.gen";
import type { Playbook, PlaybookSection } from "@/src/types/document.types";
import { formatCount } from "@/src/utils/format.util";

/**
 * These operations address sections and cards by id, and keep the ids of deleted cards. A card
 * appears once in a section, and may appear in several sections.
 */
type PlaybookSections = Pick<Playbook, "sections">;

export type SectionReference = Pick<PlaybookSection, "id" | "title">;

/** Before `nextCardId`, or last if the section has no such card. */
export type CardPosition = { sectionId: string; nextCardId?: string };

/** The title of the section that is created for a playbook's first cards. */
export const DEFAULT_SECTION_TITLE = "Plays";

function replaceSections<Document extends PlaybookSections>(
  playbook: Document,
  sections: PlaybookSection[],
): Document {
  if (sections.length > MAX_PLAYBOOK_SECTIONS) {
    throw new CapacityError(
      `A playbook holds up to ${formatCount(MAX_PLAYBOOK_SECTIONS, "section")}.`,
    );
  }
  if (sections.some((section) => section.cardIds.length > MAX_SECTION_CARDS)) {
    throw new CapacityError(`A section holds up to ${formatCount(MAX_SECTION_CARDS, "card")}.`);
  }
  return { ...playbook, sections };
}

function updateSection<Document extends PlaybookSections>(
  playbook: Document,
  sectionId: string,
  getChanges: (section: PlaybookSection) => Partial<PlaybookSection>,
): Document {
  const sections = playbook.sections.map((section) =>
    section.id === sectionId ? { ...section, ...getChanges(section) } : section,
  );
  return replaceSections(playbook, sections);
}

function findSection(playbook: PlaybookSections, sectionId: string): PlaybookSection | undefined {
  return playbook.sections.find(({ id }) => id === sectionId);
}

/** Puts `section` before `nextSectionId`, or last if there is no such section. */
export function insertSection<Document extends PlaybookSections>(
  playbook: Document,
  section: PlaybookSection,
  nextSectionId?: string,
): Document {
  const otherSections = playbook.sections.filter(({ id }) => id !== section.id);
  return replaceSections(
    playbook,
    insertBefore(otherSections, section, ({ id }) => id === nextSectionId),
  );
}

export function moveSection(
  playbook: Playbook,
  sectionId: string,
  nextSectionId?: string,
): Playbook {
  const section = findSection(playbook, sectionId);
  return section ? insertSection(playbook, section, nextSectionId) : playbook;
}

export function renameSection(playbook: Playbook, sectionId: string, title: string): Playbook {
  return updateSection(playbook, sectionId, () => ({ title }));
}

export function removeSection(playbook: Playbook, sectionId: string): Playbook {
  return replaceSections(
    playbook,
    playbook.sections.filter(({ id }) => id !== sectionId),
  );
}

/** Appends the cards that the section lacks, and creates the section if it does not exist. */
export function appendSectionCards<Document extends PlaybookSections>(
  playbook: Document,
  { id, title }: SectionReference,
  cardIds: readonly string[],
): Document {
  const target = findSection(playbook, id)
    ? playbook
    : insertSection(playbook, { id, title, cardIds: [] });
  return updateSection(target, id, (section) => ({
    cardIds: [...new Set([...section.cardIds, ...cardIds])],
  }));
}

export function removeSectionCard(playbook: Playbook, sectionId: string, cardId: string): Playbook {
  return updateSection(playbook, sectionId, (section) => ({
    cardIds: section.cardIds.filter((id) => id !== cardId),
  }));
}

export function removePlaybookCards(playbook: Playbook, cardIds: readonly string[]): Playbook {
  const cardIdSet = new Set(cardIds);
  const sections = playbook.sections.map((section) => ({
    ...section,
    cardIds: section.cardIds.filter((id) => !cardIdSet.has(id)),
  }));
  return replaceSections(playbook, sections);
}

export function insertSectionCard(
  playbook: Playbook,
  cardId: string,
  { sectionId, nextCardId }: CardPosition,
): Playbook {
  return updateSection(playbook, sectionId, (section) => {
    const isAlreadyInPosition = nextCardId === cardId && section.cardIds.includes(cardId);
    if (isAlreadyInPosition) return {};
    const otherCardIds = section.cardIds.filter((id) => id !== cardId);
    return { cardIds: insertBefore(otherCardIds, cardId, (id) => id === nextCardId) };
  });
}

/** Changes nothing if the destination section no longer exists, so the card is never lost. */
export function moveSectionCard(
  playbook: Playbook,
  sectionId: string,
  cardId: string,
  destination: CardPosition,
): Playbook {
  if (!findSection(playbook, destination.sectionId)) return playbook;
  return insertSectionCard(removeSectionCard(playbook, sectionId, cardId), cardId, destination);
}
