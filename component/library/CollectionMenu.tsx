import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { NameSheet } from "@/component/modal/NameSheet";
import { useServices } from "@/src/context/ServicesContext";
import {
  duplicateCollection,
  type Collection,
  type CollectionKind,
} from "@/src/domain/library/collections";
import { getCopyName, getNextWeekName } from "@/src/domain/library/copy-name";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useDocuments, useDocumentStore } from "@/src/hooks/use-documents";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useUndoableChange } from "@/src/hooks/use-save-change";

type CollectionMenuProps = {
  kind: CollectionKind;
  /** The menu is open while this is set. */
  collection: Collection | undefined;
  onClose: () => void;
  /** Called just before the deletion, so that the document's own screen can close first. */
  onDelete?: () => void;
};

type NameRequest = {
  title: string;
  initialName: string;
  onSubmit: (name: string) => Promise<unknown>;
};

/** The actions on a whole script or playbook, with the sheets that they open. */
export function CollectionMenu(props: CollectionMenuProps): ReactElement {
  const { kind, collection, onClose, onDelete } = props;
  const navigation = useNavigation();
  const { openCollection, printCollection } = useCollectionNavigation(kind);
  const { createId } = useServices();
  const store = useDocumentStore();
  const guardEdit = useEditGuard();
  const saveUndoableChange = useUndoableChange();
  const collections = useDocuments(kind).data ?? [];
  const [nameRequest, setNameRequest] = useState<NameRequest>();
  const { duplicateTitle } = COLLECTION_LABELS[kind];

  function requestRename({ id, name: initialName }: Collection): void {
    setNameRequest({
      title: `Rename ${kind}`,
      initialName,
      onSubmit: (name) => store.updateDocument(kind, id, (current) => ({ ...current, name })),
    });
  }

  function requestDuplicate(source: Collection): void {
    const suggestName = kind === "script" ? getNextWeekName : getCopyName;
    setNameRequest({
      title: duplicateTitle,
      initialName: suggestName(
        source.name,
        collections.map(({ name }) => name),
      ),
      onSubmit: async (name) => {
        const copy = await store.saveDocument(duplicateCollection(source, createId(), name));
        openCollection(copy.id);
      },
    });
  }

  function deleteCollection({ id, name }: Collection): void {
    void saveUndoableChange({
      message: `Deleted “${name}”`,
      save: () => {
        onDelete?.();
        return store.deleteDocuments([id]);
      },
      undo: () => store.restoreDocuments([id]),
    });
  }

  function getActions(target: Collection): SheetAction[] {
    return [
      {
        title: "Rename",
        icon: "pencil-outline",
        onPress: () => guardEdit(() => requestRename(target)),
      },
      {
        title: duplicateTitle,
        icon: "copy-outline",
        onPress: () => guardEdit(() => requestDuplicate(target)),
      },
      { title: "Print", icon: "print-outline", onPress: () => printCollection(target.id) },
      {
        title: "Version history",
        icon: "time-outline",
        onPress: () => navigation.navigate("VersionHistory", { documentId: target.id }),
      },
      {
        title: "Delete",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => deleteCollection(target),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isVisible={collection !== undefined}
        title={collection?.name ?? ""}
        actions={collection ? getActions(collection) : []}
        onClose={onClose}
      />
      <NameSheet
        isVisible={nameRequest !== undefined}
        title={nameRequest?.title ?? ""}
        initialName={nameRequest?.initialName ?? ""}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => nameRequest?.onSubmit(name)}
        onClose={() => setNameRequest(undefined)}
      />
    </>
  );
}
