import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAccount } from "@/src/context/SessionContext";
import {
  getCardSummariesQuery,
  getDeletedDocumentsQuery,
  getDocumentsByIdQuery,
  getDocumentsOfKindQuery,
} from "@/src/services/cache/document-queries";
import type { SmallDocumentKind } from "@/src/services/storage/document-reader";
import type { DocumentStore } from "@/src/services/storage/document-store.service";
import type { DocumentKind, DocumentOfKind, StoredDocument } from "@/src/types/document.types";
import type { CardSummary, DocumentReference } from "@/src/types/storage.types";

function isOfKind<Kind extends DocumentKind>(
  document: StoredDocument,
  kind: Kind,
): document is DocumentOfKind<Kind> {
  return document.kind === kind;
}

function omitDeleted<Document extends StoredDocument>(documents: Document[]): Document[] {
  return documents.filter((document) => !document.deleted);
}

/** Saves, deletes and one-off reads. Every hook of this file shows a write once it commits. */
export function useDocumentStore(): DocumentStore {
  return useAccount().documents;
}

/** Every card that is not deleted, without its drawing, most recently updated first. */
export function useCardSummaries(): UseQueryResult<CardSummary[]> {
  return useQuery(getCardSummariesQuery(useAccount()));
}

/** `data` is `null` if `id` is undefined, unknown, deleted or of another kind. */
export function useDocument<Kind extends DocumentKind>(
  kind: Kind,
  id: string | undefined,
  { includeDeleted = false } = {},
): UseQueryResult<DocumentOfKind<Kind> | null> {
  return useQuery({
    ...getDocumentsByIdQuery(useAccount(), id === undefined ? [] : [id]),
    select: ([document]) =>
      document && isOfKind(document, kind) && (includeDeleted || !document.deleted)
        ? document
        : null,
  });
}

/**
 * Maps each of `ids` to its document, and omits unknown and deleted ones. While a new set of `ids`
 * loads, `data` is the previous map and `isPlaceholderData` is true.
 */
export function useDocumentsById<Kind extends DocumentKind>(
  kind: Kind,
  ids: string[],
): UseQueryResult<Map<string, DocumentOfKind<Kind>>> {
  const indexById = useCallback(
    (documents: StoredDocument[]) => {
      const matches = omitDeleted(documents).filter((document) => isOfKind(document, kind));
      return new Map(matches.map((document) => [document.id, document]));
    },
    [kind],
  );
  return useQuery({
    ...getDocumentsByIdQuery(useAccount(), ids),
    select: indexById,
    placeholderData: keepPreviousData,
  });
}

/** Every document of `kind` that is not deleted, most recently updated first. */
export function useDocuments<Kind extends SmallDocumentKind>(
  kind: Kind,
): UseQueryResult<DocumentOfKind<Kind>[]> {
  return useQuery({ ...getDocumentsOfKindQuery(useAccount(), kind), select: omitDeleted });
}

/** Most recently deleted first. `updatedAt` is the time of the deletion. */
export function useDeletedDocuments(kind: DocumentKind): UseQueryResult<DocumentReference[]> {
  return useQuery(getDeletedDocumentsQuery(useAccount(), kind));
}
