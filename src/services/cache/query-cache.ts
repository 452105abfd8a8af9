import { type Query, QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import type { PatchData } from "@/src/services/cache/document-queries";
import type { SessionState } from "@/src/services/session/session.service";
import type { Unsubscribe } from "@/src/types/services.types";
import type { DocumentChange } from "@/src/types/storage.types";

/** Nothing pauses offline: local work proceeds, and a request fails with an error to show. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

function patchQuery(query: Query, changes: DocumentChange[]): void {
  const patchData = query.meta?.patchData as PatchData<unknown> | undefined;
  if (!patchData) return;

  const applyChanges = (): void => {
    const { data } = query.state;
    const patchedData = data === undefined ? data : patchData(data, changes);
    if (patchedData !== data) query.setData(patchedData, { manual: true });
  };
  // A read that is still in flight may predate the changes, so its result is patched instead.
  if (query.state.fetchStatus === "fetching") query.promise?.then(applyChanges, applyChanges);
  else applyChanges();
}

/** Applies the signed-in account's changes to the cache, and empties it when the account closes. */
export function connectQueryCache(
  queryClient: QueryClient,
  session: StoreApi<SessionState>,
): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  let unsubscribeFromChanges: Unsubscribe | undefined;

  function resetCache(): void {
    unsubscribeFromChanges?.();
    queryCache.clear();
  }

  const unsubscribeFromSession = session.subscribe((state) => {
    resetCache();
    if (state.status !== "signedIn") return;
    unsubscribeFromChanges = state.account.documents.subscribeToChanges((changes) =>
      queryCache.getAll().forEach((query) => patchQuery(query, changes)),
    );
  });

  return () => {
    unsubscribeFromSession();
    resetCache();
  };
}
