import { replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CardEditor } from "@/app/editor/CardEditor";
import { EditorContext } from "@/app/editor/EditorContext";
import { EditorLayout } from "@/app/editor/EditorLayout";
import { ErrorState } from "@/component/ErrorState";
import { NotFoundView } from "@/component/NotFoundView";
import { Skeleton } from "@/component/Skeleton";
import { toCardContent } from "@/src/domain/card/card-content";
import { useDocument } from "@/src/hooks/use-documents";
import { useDraftService } from "@/src/hooks/use-drafts";
import { useLandscapeLock } from "@/src/hooks/use-landscape-lock";
import { useSyncStatus } from "@/src/hooks/use-sync-status";
import type { CardDraft } from "@/src/services/drafts/draft.service";
import { createEditorStore, type EditorStore } from "@/src/stores/editor.store";
import type { PlayCard } from "@/src/types/document.types";
import type { RootScreenProps } from "@/src/types/navigation.types";

/** A draft opens in place of the stored card. Undefined when there is neither. */
function openCard(storedCard: PlayCard | null, draft: CardDraft | null): EditorStore | undefined {
  const savedCard = storedCard && toCardContent(storedCard);
  // A draft that equals the stored card keeps its identity, and so counts as saved.
  const card = draft ? replaceEqualDeep(savedCard, draft.content) : savedCard;
  const baseUpdatedAt = draft?.baseUpdatedAt ?? storedCard?.updatedAt;
  return card ? createEditorStore({ card, savedCard, baseUpdatedAt }) : undefined;
}

function CardLoader({ cardId }: { cardId: string }): ReactElement {
  const drafts = useDraftService();
  const cardQuery = useDocument("card", cardId);
  const draftQuery = useQuery({
    queryKey: ["draft", cardId],
    queryFn: () => drafts.loadDraft(cardId),
    gcTime: 0,
  });
  const mayArriveBySync = useSyncStatus(
    (status) => status.lastSyncedAt === null && status.failureCount === 0 && !status.isOffline,
  );
  // Once open, the editor owns the card: no later result of these queries replaces or closes it.
  const [store, setStore] = useState<EditorStore>();
  if (store) {
    return (
      <EditorContext value={store}>
        <CardEditor cardId={cardId} />
      </EditorContext>
    );
  }

  if (cardQuery.isSuccess && draftQuery.isSuccess) {
    const openedStore = openCard(cardQuery.data, draftQuery.data);
    if (openedStore) setStore(openedStore);
    else if (!mayArriveBySync && !cardQuery.isFetching) return <NotFoundView subject="card" />;
  }

  function handleRetry(): void {
    void cardQuery.refetch();
    void draftQuery.refetch();
  }

  return (
    <EditorLayout>
      <View className="flex-1 overflow-hidden rounded-xl bg-paper">
        {cardQuery.isError || draftQuery.isError ? (
          <ErrorState title="Could not open this card" onRetry={handleRetry} />
        ) : (
          <Skeleton shape="card" />
        )}
      </View>
    </EditorLayout>
  );
}

export function EditorScreen({ route }: RootScreenProps<"Editor">): ReactElement {
  const { cardId } = route.params;
  useLandscapeLock();
  return <CardLoader key={cardId} cardId={cardId} />;
}
