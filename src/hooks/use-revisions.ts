import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useServices } from "@/src/context/ServicesContext";
import { useAccount } from "@/src/context/SessionContext";
import { type DocumentRevision, fetchRevisionPage } from "@/src/services/sync/revisions";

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

/** Saves a revision as a new edit of the current version, which then enters the history. */
export function useRestoreRevision(): UseMutationResult<unknown, Error, DocumentRevision> {
  const { documents } = useAccount();
  return useMutation({
    mutationFn: ({ document }: DocumentRevision) =>
      documents.saveDocument({ ...document, updatedAt: undefined }),
  });
}
