import { useEditorStore } from "@/app/editor/EditorContext";
import { updateCustom } from "@/src/domain/customs/custom-items";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { getErrorMessage } from "@/src/services/error-messages";
import { showToast } from "@/src/stores/toast.store";

/**
 * Returns a function that saves the open card's alignment onto an existing custom. It resolves
 * with `false`, and tells the coach why, if that failed.
 */
export function useUpdateCustom(): (kind: CustomKind, id: string) => Promise<boolean> {
  const store = useEditorStore();
  const documents = useDocumentStore();
  return async (kind, id) => {
    try {
      await documents.updateDocument(kind, id, (custom) =>
        updateCustom(custom, store.getState().card),
      );
      return true;
    } catch (error) {
      const reason = error instanceof RangeError ? error.message : getErrorMessage(error);
      showToast({ tone: "danger", message: `This ${kind} is not saved. ${reason}` });
      return false;
    }
  };
}
