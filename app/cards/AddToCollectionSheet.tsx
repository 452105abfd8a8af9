import { useState, type ReactElement } from "react";

import { describeCards, type CardsWithCollections } from "@/app/cards/use-card-actions";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { NewCollectionSheet } from "@/component/library/NewCollectionSheet";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { useServices } from "@/src/context/ServicesContext";
import {
  appendCollectionCards,
  createEmptyCollection,
  type Collection,
  type CollectionKind,
} from "@/src/domain/library/collections";
import type { SectionReference } from "@/src/domain/playbooks/edit-playbook";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSaveChange } from "@/src/hooks/use-save-change";
import { showToast } from "@/src/stores/toast.store";
import type { Playbook } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

type AddToCollectionSheetProps = {
  kind: CollectionKind;
  /** The sheet is open while this is set. */
  request: CardsWithCollections | undefined;
  onAdded: () => void;
  onClose: () => void;
};

type NextStep = { cards: CardSummary[] } & (
  { type: "name" } | { type: "section"; playbook: Playbook }
);

/** Asks for the script, or the playbook and its section, that receives the cards. */
export function AddToCollectionSheet(props: AddToCollectionSheetProps): ReactElement {
  const { kind, request, onAdded, onClose } = props;
  const { createId } = useServices();
  const { openCollection } = useCollectionNavigation(kind);
  const store = useDocumentStore();
  const saveChange = useSaveChange();
  const [step, setStep] = useState<NextStep>();

  function reportAdded(cards: CardSummary[], { id, name }: Collection): void {
    showToast({
      message: `Added ${describeCards(cards)} to “${name}”`,
      action: { label: "Open", onPress: () => openCollection(id) },
    });
    onAdded();
  }

  function addCards(cards: CardSummary[], target: Collection, section?: SectionReference): void {
    const cardIds = cards.map(({ id }) => id);
    void saveChange(async () => {
      await store.updateDocument(kind, target.id, (current) =>
        appendCollectionCards(current, cardIds, createId, section),
      );
      reportAdded(cards, target);
    });
  }

  async function createCollection(cards: CardSummary[], name: string): Promise<void> {
    const cardIds = cards.map(({ id }) => id);
    const emptyCollection = createEmptyCollection(kind, createId(), name);
    reportAdded(
      cards,
      await store.saveDocument(appendCollectionCards(emptyCollection, cardIds, createId)),
    );
  }

  function chooseCollection(cards: CardSummary[], target: Collection): void {
    if (target.kind === "playbook" && target.sections.length > 1) {
      setStep({ type: "section", cards, playbook: target });
    } else {
      addCards(cards, target);
    }
  }

  function getCollectionActions({ cards, collections }: CardsWithCollections): SheetAction[] {
    return [
      { title: `New ${kind}`, icon: "add", onPress: () => setStep({ type: "name", cards }) },
      ...collections.map((target) => ({
        title: target.name,
        icon: COLLECTION_LABELS[kind].icon,
        onPress: () => chooseCollection(cards, target),
      })),
    ];
  }

  function getSectionActions(cards: CardSummary[], playbook: Playbook): SheetAction[] {
    return playbook.sections.map((section) => ({
      title: section.title,
      icon: "bookmark-outline",
      onPress: () => addCards(cards, playbook, section),
    }));
  }

  return (
    <>
      <ActionSheet
        isVisible={request !== undefined}
        title={`Add ${describeCards(request?.cards ?? [])} to a ${kind}`}
        actions={request ? getCollectionActions(request) : []}
        onClose={onClose}
      />
      <ActionSheet
        isVisible={step?.type === "section"}
        title="Which section?"
        actions={step?.type === "section" ? getSectionActions(step.cards, step.playbook) : []}
        onClose={() => setStep(undefined)}
      />
      <NewCollectionSheet
        kind={kind}
        isVisible={step?.type === "name"}
        onSubmit={(name) => createCollection(step?.cards ?? [], name)}
        onClose={() => setStep(undefined)}
      />
    </>
  );
}
