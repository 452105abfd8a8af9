import { useState, type ReactElement } from "react";

import type { PlaybookActions } from "@/app/playbooks/use-playbook-actions";
import { getMoveActions } from "@/component/library/move-actions";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { NameSheet } from "@/component/modal/NameSheet";
import { moveItem } from "@/src/domain/library/list-order";
import type { PlaybookEntry } from "@/src/domain/playbooks/playbook-entries";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import type { PlaybookSection } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

type PlaybookEntryMenuProps = {
  /** The menu is open while this is set. */
  entry: PlaybookEntry | undefined;
  sections: PlaybookSection[];
  actions: PlaybookActions;
  onClose: () => void;
};

/** The menu of a section's heading or of one of its cards. */
export function PlaybookEntryMenu(props: PlaybookEntryMenuProps): ReactElement {
  const { entry, sections, actions, onClose } = props;
  const guardEdit = useEditGuard();
  const [renamedSection, setRenamedSection] = useState<PlaybookSection>();

  function getSectionActions(section: PlaybookSection): SheetAction[] {
    const index = sections.findIndex(({ id }) => id === section.id);
    const moveActions = getMoveActions(
      index,
      { minIndex: 0, maxIndex: sections.length - 1 },
      (toIndex) => {
        const nextSection = moveItem(sections, index, toIndex)[toIndex + 1];
        void actions.moveSection(section.id, nextSection?.id);
      },
    );
    return [
      {
        title: "Rename section",
        icon: "pencil-outline",
        onPress: () => guardEdit(() => setRenamedSection(section)),
      },
      ...moveActions,
      {
        title: "Remove section",
        subtitle: "Its cards stay in your library",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => actions.removeSection(section),
      },
    ];
  }

  function getCardActions(section: PlaybookSection, card: CardSummary): SheetAction[] {
    const moveActions = sections
      .filter(({ id }) => id !== section.id)
      .map(({ id, title }): SheetAction => ({
        title: `Move to ${title}`,
        icon: "bookmark-outline",
        onPress: () => void actions.moveCard(section.id, card.id, { sectionId: id }),
      }));
    return [
      ...moveActions,
      {
        title: "Remove from section",
        subtitle: "The card stays in your library",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => actions.removeCard(section, card),
      },
    ];
  }

  function getActions({ section, card }: PlaybookEntry): SheetAction[] {
    return card ? getCardActions(section, card) : getSectionActions(section);
  }

  return (
    <>
      <ActionSheet
        isVisible={entry !== undefined}
        title={entry?.card?.name ?? entry?.section.title ?? ""}
        actions={entry ? getActions(entry) : []}
        onClose={onClose}
      />
      <NameSheet
        isVisible={renamedSection !== undefined}
        title="Rename section"
        initialName={renamedSection?.title ?? ""}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(title) => renamedSection && actions.renameSection(renamedSection.id, title)}
        onClose={() => setRenamedSection(undefined)}
      />
    </>
  );
}
