import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useServices } from "@/src/context/ServicesContext";
import { useAccount } from "@/src/context/SessionContext";
import { isCollection } from "@/src/domain/library/collections";
import { mergeCallNumbers } from "@/src/domain/print/band-calls";
import { type DocumentRevision, fetchRevisionPage } from "@/src/services/sync/revisions";
import type { StoredDocument } from "@/src/types/document.types";

/** The server's earlier versions of a document, newest first. `fetchNextPage` adds older ones. */
export function useRevisions(documentId: string): UseInfiniteQueryResult<DocumentRevision[]> {
  const { api } = useServices();
  const { user, authorize } = useAccount();
  return useInfiniteQuery({
    queryKey: [user.id, "revisions", documentId],
    queryFn: ({ pageParam }) =>
      authorize((token) => fetchRevisionPage(api, token, documentId, pageParam)),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextBefore,
    select: ({ pages }) => pages.flatMap((page) => page.revisions),
    gcTime: 0,
  });
}

/** The `callNumbers` of `current` are on the bands that were printed last, so they take priority. */
function keepCallNumbers(restored: StoredDocument, current?: StoredDocument): StoredDocument {
  if (!isCollection(restored) || !isCollection(current) || !current.callNumbers) return restored;
  return {
    ...restored,
    callNumbers: mergeCallNumbers(current.callNumbers, restored.callNumbers ?? {}),
  };
}

/** Saves a revision as a new edit of the current version, which then enters the history. */
export function useRestoreRevision(): UseMutationResult<unknown, Error, DocumentRevision> {
  const { documents } = useAccount();
  return useMutation({
    mutationFn: async ({ document }: DocumentRevision) => {
      const [current] = await documents.getDocuments([document.id]);
      return documents.saveDocument({
        ...keepCallNumbers(document, current),
        updatedAt: undefined,
      });
    },
  });
}
