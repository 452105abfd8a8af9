import type { UseQueryOptions } from "@tanstack/react-query";

import type { Account } from "@/src/services/session/account";
import type { SmallDocumentKind } from "@/src/services/storage/document-reader";
import { summarizeCard } from "@/src/services/storage/document-record";
import type { DocumentKind, DocumentOfKind, StoredDocument } from "@/src/types/document.types";
import type { CardSummary, DocumentChange, DocumentReference } from "@/src/types/storage.types";

/** Returns `data` itself when `changes` do not affect it. */
export type PatchData<Data> = (data: Data, changes: DocumentChange[]) => Data;

type LocalQuery<Data> = UseQueryOptions<Data>;

/** Drawings are large, so those that have scrolled out of a list are soon released. */
const DRAWING_CACHE_MILLISECONDS = 30_000;

/** A query of the device database. It is read once, and `patchData` then keeps it current. */
function createLocalQuery<Data>(
  account: Account,
  key: unknown[],
  readData: () => Promise<Data>,
  patchData: PatchData<Data>,
): LocalQuery<Data> {
  return {
    queryKey: [account.user.id, ...key],
    queryFn: readData,
    staleTime: Infinity,
    structuralSharing: false,
    meta: { patchData },
  };
}

type Listed = { id: string; updatedAt: string };

function isNewer(first: Listed, second: Listed): boolean {
  return first.updatedAt > second.updatedAt;
}

/** Patches a list that is sorted by `updatedAt` descending, in one pass. */
function createListPatcher<Item extends Listed>(
  kind: DocumentKind,
  toItem: (document: StoredDocument) => Item | null,
): PatchData<Item[]> {
  return (items, allChanges) => {
    const changes = allChanges.filter((change) => change.kind === kind);
    if (changes.length === 0) return items;
    const changedIds = new Set(changes.map((change) => change.id));
    const oldestFirst = changes
      .flatMap(({ document }) => (document && toItem(document)) ?? [])
      .sort((first, second) => Number(isNewer(first, second)) - Number(isNewer(second, first)));
    const mergedItems: Item[] = [];
    let newestChanged = oldestFirst.pop();
    for (const item of items) {
      while (newestChanged && !isNewer(item, newestChanged)) {
        mergedItems.push(newestChanged);
        newestChanged = oldestFirst.pop();
      }
      if (!changedIds.has(item.id)) mergedItems.push(item);
    }
    return newestChanged ? [...mergedItems, newestChanged, ...oldestFirst.reverse()] : mergedItems;
  };
}

export function getCardSummariesQuery(account: Account): LocalQuery<CardSummary[]> {
  return createLocalQuery(
    account,
    ["cardSummaries"],
    account.documents.listCardSummaries,
    createListPatcher("card", (document) =>
      document.kind === "card" && !document.deleted ? summarizeCard(document) : null,
    ),
  );
}

/** Includes deleted documents. */
export function getDocumentsOfKindQuery<Kind extends SmallDocumentKind>(
  account: Account,
  kind: Kind,
): LocalQuery<DocumentOfKind<Kind>[]> {
  const query = createLocalQuery(
    account,
    ["documentsOfKind", kind],
    () => account.documents.listDocuments(kind),
    createListPatcher(kind, (document) => document as DocumentOfKind<Kind>),
  );
  return { ...query, gcTime: Infinity };
}

export function getDeletedDocumentsQuery(
  account: Account,
  kind: DocumentKind,
): LocalQuery<DocumentReference[]> {
  return createLocalQuery(
    account,
    ["deletedDocuments", kind],
    () => account.documents.listDeletedDocuments(kind),
    createListPatcher(kind, (document) => {
      const name = "name" in document ? document.name : null;
      return document.deleted
        ? { id: document.id, kind, name, updatedAt: document.updatedAt }
        : null;
    }),
  );
}

/** Includes deleted documents. The result is independent of the order of `ids`. */
export function getDocumentsByIdQuery(
  account: Account,
  ids: string[],
): LocalQuery<StoredDocument[]> {
  const idSet = new Set(ids);
  const query = createLocalQuery(
    account,
    ["documentsById", [...idSet].sort()],
    () => account.documents.getDocuments([...idSet]),
    (documents, allChanges) => {
      const changes = allChanges.filter((change) => idSet.has(change.id));
      if (changes.length === 0) return documents;
      const changedIds = new Set(changes.map((change) => change.id));
      return [
        ...documents.filter((document) => !changedIds.has(document.id)),
        ...changes.flatMap((change) => change.document ?? []),
      ];
    },
  );
  return { ...query, gcTime: DRAWING_CACHE_MILLISECONDS };
}
