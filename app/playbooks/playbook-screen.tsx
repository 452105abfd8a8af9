import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";

import { PLAYBOOK_ROW_HEIGHT, PlaybookEntryContent } from "@/app/playbooks/PlaybookEntryContent";
import { PlaybookEntryMenu } from "@/app/playbooks/PlaybookEntryMenu";
import { usePlaybookActions } from "@/app/playbooks/use-playbook-actions";
import { EmptyState } from "@/component/EmptyState";
import { AddCardsSheet } from "@/component/library/AddCardsSheet";
import { CollectionLoader } from "@/component/library/CollectionLoader";
import { CollectionNotices } from "@/component/library/CollectionNotices";
import { CollectionScreen } from "@/component/library/CollectionScreen";
import {
  COMPACT_ROW_HEIGHT,
  ReorderableList,
  type ReorderableListHandle,
} from "@/component/library/ReorderableList";
import { NameSheet } from "@/component/modal/NameSheet";
import { useServices } from "@/src/context/ServicesContext";
import { moveItem } from "@/src/domain/library/list-order";
import { DEFAULT_SECTION_TITLE, type SectionReference } from "@/src/domain/playbooks/edit-playbook";
import {
  getEntryPosition,
  listPlaybookEntries,
  type PlaybookEntry,
} from "@/src/domain/playbooks/playbook-entries";
import { getVisibleSections } from "@/src/domain/scripts/visible-rows";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { Playbook } from "@/src/types/document.types";
import type { RootScreenProps } from "@/src/types/navigation.types";
import { formatCount } from "@/src/utils/format.util";

export function PlaybookScreen({ route }: RootScreenProps<"Playbook">): ReactElement {
  return (
    <CollectionLoader kind="playbook" id={route.params.playbookId}>
      {(playbook) => <PlaybookDetail key={playbook.id} playbook={playbook} />}
    </CollectionLoader>
  );
}

function PlaybookDetail({ playbook }: { playbook: Playbook }): ReactElement {
  const { createId } = useServices();
  const guardEdit = useEditGuard();
  const { isShort } = useWindowLayout();
  const actions = usePlaybookActions(playbook);
  const cardsById = useCardSummariesById();
  const entries = useMemo(
    () => listPlaybookEntries(getVisibleSections(playbook, cardsById)),
    [playbook, cardsById],
  );
  const listRef = useRef<ReorderableListHandle>(null);
  const [isAddingSection, setIsAddingSection] = useState(false);
  const [pickerSection, setPickerSection] = useState<SectionReference>();
  const [menuEntry, setMenuEntry] = useState<PlaybookEntry>();
  const openPicker = useCallback(
    (section: SectionReference) => guardEdit(() => setPickerSection(section)),
    [guardEdit],
  );

  function addSection(title: string): Promise<void> {
    listRef.current?.revealIndex(entries.length);
    return actions.addSection(title);
  }

  async function moveEntry(
    shownEntries: readonly PlaybookEntry[],
    fromIndex: number,
    toIndex: number,
  ): Promise<boolean> {
    const card = shownEntries[fromIndex]?.card;
    const source = getEntryPosition(shownEntries, fromIndex);
    const destination = getEntryPosition(moveItem(shownEntries, fromIndex, toIndex), toIndex);
    if (!card || !source || !destination) return false;
    return actions.moveCard(source.sectionId, card.id, destination);
  }

  const sectionCount = playbook.sections.length;
  const cardCount = entries.length - sectionCount;
  const subtitle = `${formatCount(cardCount, "card")} · ${formatCount(sectionCount, "section")}`;
  return (
    <CollectionScreen
      collection={playbook}
      subtitle={subtitle}
      hasCards={cardCount > 0}
      addLabel="Add section"
      onAdd={() => setIsAddingSection(true)}
    >
      <CollectionNotices collection={playbook} onRemoveCards={actions.removeCards} />
      {sectionCount === 0 ? (
        <EmptyState
          icon="book-outline"
          title="This playbook is empty"
          message="Add cards now, or start with sections such as Runs, Passes and Red Zone."
          action={{
            label: "Add cards",
            icon: "add",
            onPress: () => openPicker({ id: createId(), title: DEFAULT_SECTION_TITLE }),
          }}
        />
      ) : (
        <ReorderableList
          ref={listRef}
          items={entries}
          baseRowHeight={isShort ? COMPACT_ROW_HEIGHT : PLAYBOOK_ROW_HEIGHT}
          getKey={(entry) => entry.key}
          getName={(entry) => entry.card?.name}
          renderItem={(entry) => (
            <PlaybookEntryContent
              entry={entry}
              isCompact={isShort}
              onOpenMenu={setMenuEntry}
              onAddCards={openPicker}
            />
          )}
          onMove={moveEntry}
        />
      )}
      <PlaybookEntryMenu
        entry={menuEntry}
        sections={playbook.sections}
        actions={actions}
        onClose={() => setMenuEntry(undefined)}
      />
      <AddCardsSheet
        isVisible={pickerSection !== undefined}
        title={`Add cards to ${pickerSection?.title}`}
        onAdd={async (cardIds) => pickerSection && actions.addCards(pickerSection, cardIds)}
        onClose={() => setPickerSection(undefined)}
      />
      <NameSheet
        isVisible={isAddingSection}
        title="New section"
        initialName=""
        placeholder="Red Zone"
        submitLabel="Add"
        maxLength={MAX_NAME_LENGTH}
        onSubmit={addSection}
        describeError={getSaveErrorMessage}
        onClose={() => setIsAddingSection(false)}
      />
    </CollectionScreen>
  );
}
