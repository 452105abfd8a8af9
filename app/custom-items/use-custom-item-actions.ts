import {
  getAlignmentName,
  getDefensiveCustom,
  type CustomItem,
} from "@/app/custom-items/custom-item.util";
import { getTermOverrideId } from "@/src/domain/catalog/catalog";
import { removeAlignment, type OwnAlignment } from "@/src/domain/customs/custom-alignments";
import { getCustomUsage } from "@/src/domain/customs/custom-limits";
import { restoreAlignment } from "@/src/domain/customs/restore-alignment";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useSaveChange, useUndoableChange } from "@/src/hooks/use-save-change";

type CustomItemActions = {
  /** False above the plan's limit, where restoring the item would count as creating one. */
  canUndoDelete: boolean;
  /** Rejects when the save fails. */
  renameItem: (name: string) => Promise<void>;
  deleteItem: () => Promise<boolean>;
  deleteAlignment: (alignment: OwnAlignment) => Promise<boolean>;
};

export function useCustomItemActions(item: CustomItem): CustomItemActions {
  const { kind, id } = item;
  const catalog = useCatalog();
  const documents = useDocumentStore();
  const saveChange = useSaveChange();
  const saveUndoableChange = useUndoableChange();
  const { customLimit } = useEntitlement();
  const canUndoDelete = getCustomUsage(catalog, kind, customLimit).count <= customLimit;

  async function renameItem(name: string): Promise<void> {
    await documents.updateDocument(kind, id, (custom) => ({ ...custom, name }));
    // A name set in Terminology would hide the new one.
    await documents.deleteDocuments([getTermOverrideId(kind, id)]);
  }

  function deleteItem(): Promise<boolean> {
    const save = (): Promise<void> => documents.deleteDocuments([id]);
    if (!canUndoDelete) return saveChange(save);
    return saveUndoableChange({
      message: `Deleted “${item.name}”. Cards made from it keep their drawing.`,
      save,
      undo: () => documents.restoreDocuments([id]),
    });
  }

  async function deleteAlignment(alignment: OwnAlignment): Promise<boolean> {
    const previous = getDefensiveCustom(catalog, id);
    if (!previous) return false;
    const { key } = alignment;
    return saveUndoableChange({
      message: `Removed the alignment “${getAlignmentName(catalog, alignment)}”.`,
      save: () =>
        documents.updateDocument(previous.kind, id, (custom) => removeAlignment(custom, key)),
      undo: () =>
        documents.updateDocument(previous.kind, id, (custom) =>
          restoreAlignment(custom, previous, key),
        ),
    });
  }

  return { canUndoDelete, renameItem, deleteItem, deleteAlignment };
}
