import { useServices } from "@/src/context/ServicesContext";
import {
  appendSectionCards,
  insertSection,
  insertSectionCard,
  moveSection,
  moveSectionCard,
  removePlaybookCards,
  removeSection,
  removeSectionCard,
  renameSection,
  type CardPosition,
  type SectionReference,
} from "@/src/domain/playbooks/edit-playbook";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSaveChange, useUndoableChange } from "@/src/hooks/use-save-change";
import type { Playbook, PlaybookSection } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

export type PlaybookActions = {
  /** These four reject on failure, and leave the plan check to the caller. */
  addSection: (title: string) => Promise<void>;
  renameSection: (sectionId: string, title: string) => Promise<void>;
  addCards: (section: SectionReference, cardIds: string[]) => Promise<void>;
  removeCards: (cardIds: string[]) => Promise<void>;
  moveSection: (sectionId: string, nextSectionId: string | undefined) => Promise<boolean>;
  moveCard: (sectionId: string, cardId: string, destination: CardPosition) => Promise<boolean>;
  removeSection: (section: PlaybookSection) => void;
  removeCard: (section: PlaybookSection, card: CardSummary) => void;
};

/** Each edit applies to the stored playbook inside a transaction. `playbook` supplies Undo's positions. */
export function usePlaybookActions(playbook: Playbook): PlaybookActions {
  const { createId } = useServices();
  const store = useDocumentStore();
  const saveChange = useSaveChange();
  const saveUndoableChange = useUndoableChange();

  function updatePlaybook(edit: (current: Playbook) => Playbook): Promise<void> {
    return store.updateDocument("playbook", playbook.id, edit);
  }

  function removeSectionWithUndo({ id, title, cardIds }: PlaybookSection): void {
    const index = playbook.sections.findIndex((section) => section.id === id);
    const nextSection = playbook.sections[index + 1];
    void saveUndoableChange({
      message: `Removed the section “${title}”`,
      save: () => updatePlaybook((current) => removeSection(current, id)),
      undo: () =>
        updatePlaybook((current) =>
          insertSection(current, { id, title, cardIds }, nextSection?.id),
        ),
    });
  }

  function removeCardWithUndo(
    { id: sectionId, title, cardIds }: PlaybookSection,
    card: CardSummary,
  ): void {
    const nextCardId = cardIds[cardIds.indexOf(card.id) + 1];
    void saveUndoableChange({
      message: `Removed “${card.name}” from ${title}`,
      save: () => updatePlaybook((current) => removeSectionCard(current, sectionId, card.id)),
      undo: () =>
        updatePlaybook((current) => insertSectionCard(current, card.id, { sectionId, nextCardId })),
    });
  }

  return {
    addSection: (title) =>
      updatePlaybook((current) => insertSection(current, { id: createId(), title, cardIds: [] })),
    renameSection: (sectionId, title) =>
      updatePlaybook((current) => renameSection(current, sectionId, title)),
    addCards: (section, cardIds) =>
      updatePlaybook((current) => appendSectionCards(current, section, cardIds)),
    removeCards: (cardIds) => updatePlaybook((current) => removePlaybookCards(current, cardIds)),
    moveSection: (sectionId, nextSectionId) =>
      saveChange(() => updatePlaybook((current) => moveSection(current, sectionId, nextSectionId))),
    moveCard: (sectionId, cardId, destination) =>
      saveChange(() =>
        updatePlaybook((current) => moveSectionCard(current, sectionId, cardId, destination)),
      ),
    removeSection: removeSectionWithUndo,
    removeCard: removeCardWithUndo,
  };
}
