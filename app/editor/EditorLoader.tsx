import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { EditorContext } from "@/app/editor/EditorContext";
import { EditorLayout } from "@/app/editor/EditorLayout";
import { ErrorState } from "@/component/ErrorState";
import { NotFoundView } from "@/component/NotFoundView";
import { Skeleton } from "@/component/Skeleton";
import { useDraft } from "@/src/hooks/use-drafts";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import { useLandscapeLock } from "@/src/hooks/use-landscape-lock";
import type { CardDraft } from "@/src/services/drafts/draft.service";
import { createEditorStore, type EditorSource, type EditorStore } from "@/src/stores/editor.store";

type EditorLoaderProps = {
  /** Identifies the draft. Pass it as `key` too, so that another card gets a new store. */
  cardId: string;
  subject: "card" | "custom item";
  /** The query of the stored document, if `getSource` depends on one. */
  documentQuery?: UseQueryResult;
  /** Returns undefined when there is nothing to open. */
  getSource: (draft: CardDraft | null) => EditorSource | undefined;
  children: ReactNode;
};

/** Shows the loading, error and not-found states, and then `children` with the editor's store. */
export function EditorLoader({
  cardId,
  subject,
  documentQuery,
  getSource,
  children,
}: EditorLoaderProps): ReactElement {
  useLandscapeLock();
  const draftQuery = useDraft(cardId);
  const isFirstSyncLoading = useIsFirstSyncLoading();
  // Once open, the editor owns the card: no later result of the queries replaces or closes it.
  const [store, setStore] = useState<EditorStore>();
  if (store) return <EditorContext value={store}>{children}</EditorContext>;

  const queries = documentQuery ? [draftQuery, documentQuery] : [draftQuery];
  // Read on every render, because react-query reports changes only of the fields that were read.
  const statuses = queries.map((query) => query.status);
  const mayStillArrive = documentQuery?.isFetching || isFirstSyncLoading;
  if (statuses.every((status) => status === "success")) {
    const source = getSource(draftQuery.data ?? null);
    if (source) setStore(createEditorStore(source));
    else if (!mayStillArrive) return <NotFoundView subject={subject} />;
  }

  function handleRetry(): void {
    for (const query of queries) void query.refetch();
  }

  return (
    <EditorLayout>
      <View className="flex-1 overflow-hidden rounded-xl bg-paper">
        {statuses.includes("error") ? (
          <ErrorState title={`Could not open this ${subject}`} onRetry={handleRetry} />
        ) : (
          <Skeleton shape="card" />
        )}
      </View>
    </EditorLayout>
  );
}
