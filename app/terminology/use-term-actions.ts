import { getTermOverrideId } from "@/src/domain/catalog/catalog";
import type { Term } from "@/src/domain/terminology/term-list";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useUndoableChange } from "@/src/hooks/use-save-change";

type TermActions = {
  /** Renaming a term to its default name resets it. Rejects when the save fails. */
  renameTerm: (term: Term, displayName: string) => Promise<unknown>;
  /** Reports its outcome in a toast, with Undo. */
  resetTerm: (term: Term) => Promise<boolean>;
};

export function useTermActions(): TermActions {
  const documents = useDocumentStore();
  const saveUndoableChange = useUndoableChange();

  function renameTerm(term: Term, displayName: string): Promise<unknown> {
    const id = getTermOverrideId(term.kind, term.id);
    if (displayName === term.defaultName) return documents.deleteDocuments([id]);
    const target = { targetKind: term.kind, targetId: term.id };
    return documents.saveDocument({ id, kind: "termOverride", ...target, displayName });
  }

  function resetTerm(term: Term): Promise<boolean> {
    return saveUndoableChange({
      message: `“${term.displayName}” is “${term.defaultName}” again.`,
      save: () => renameTerm(term, term.defaultName),
      undo: () => renameTerm(term, term.displayName),
    });
  }

  return { renameTerm, resetTerm };
}
