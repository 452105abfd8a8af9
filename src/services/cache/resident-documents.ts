import { createStore, type StoreApi } from "zustand/vanilla";

import type { SmallDocumentKind } from "@/src/services/storage/document-reader";
import type { DocumentStore } from "@/src/services/storage/document-store.service";
import type { DocumentOfKind, StoredDocument } from "@/src/types/document.types";

type ListResidentDocuments<Kinds extends SmallDocumentKind> = <Kind extends Kinds>(
  kind: Kind,
) => DocumentOfKind<Kind>[];

/**
 * Keeps all documents of `kinds` in memory, including deleted ones, and derives one value from
 * them for the whole app. Screens read that value synchronously, with no loading state.
 */
export async function deriveFromDocuments<Kinds extends SmallDocumentKind, Value>(
  store: DocumentStore,
  kinds: Kinds[],
  deriveValue: (listDocuments: ListResidentDocuments<Kinds>) => Value,
): Promise<StoreApi<Value>> {
  const lists: StoredDocument[][] = await Promise.all(kinds.map(store.listDocuments));
  const documentsById = new Map(lists.flat().map((document) => [document.id, document]));
  const listDocuments = <Kind extends Kinds>(kind: Kind): DocumentOfKind<Kind>[] =>
    [...documentsById.values()].filter(
      (document): document is DocumentOfKind<Kind> => document.kind === kind,
    );
  const state = createStore(() => deriveValue(listDocuments));

  store.subscribeToChanges((allChanges) => {
    const changes = allChanges.filter((change) => kinds.some((kind) => kind === change.kind));
    if (changes.length === 0) return;
    for (const { id, document } of changes) {
      if (document) documentsById.set(id, document);
      else documentsById.delete(id);
    }
    state.setState(deriveValue(listDocuments), true);
  });
  return state;
}
