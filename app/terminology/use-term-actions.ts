import { getTermOverrideId } from "@/src/domain/catalog/catalog";
import { isNameTaken, type Term } from "@/src/domain/terminology/term-list";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useUndoableChange } from "@/src/hooks/use-save-change";
import { showErrorToast, showToast } from "@/src/stores/toast.store";

type TermActions = {
  /** Renaming a term to its default name resets it. Rejects when the save fails. */
  renameTerm: (term: Term, displayName: string) => Promise<unknown>;
  /** Reports its outcome in a toast, with Undo. */
  resetTerm: (term: Term) => Promise<boolean>;
};

export function useTermActions(): TermActions {
  const catalog = useCatalog();
  const documents = useDocumentStore();
  const saveUndoableChange = useUndoableChange();

  function saveName(term: Term, displayName: string): Promise<unknown> {
    const id = getTermOverrideId(term.kind, term.id);
    if (displayName === term.defaultName) return documents.deleteDocuments([id]);
    const target = { targetKind: term.kind, targetId: term.id };
    return documents.saveDocument({ id, kind: "termOverride", ...target, displayName });
  }

  // A taken name is accepted, because swapping two names passes through that state.
  async function renameTerm(term: Term, displayName: string): Promise<void> {
    await saveName(term, displayName);
    if (!isNameTaken(catalog, term, displayName)) return;
    showToast({
      message: `Another ${term.kind} is also called “${displayName}”. Rename one to tell them apart.`,
      action: {
        label: "Undo",
        onPress: () => saveName(term, term.displayName).catch(showErrorToast),
      },
    });
  }

  function resetTerm(term: Term): Promise<boolean> {
    return saveUndoableChange({
      message: `“${term.displayName}” is “${term.defaultName}” again.`,
      save: () => saveName(term, term.defaultName),
      undo: () => saveName(term, term.displayName),
    });
  }

  return { renameTerm, resetTerm };
}
