import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ErrorState } from "@/component/ErrorState";
import { Header } from "@/component/Header";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { NotFoundView } from "@/component/NotFoundView";
import { Screen } from "@/component/Screen";
import { Skeleton } from "@/component/Skeleton";
import { getCollectionCardIds, type CollectionKind } from "@/src/domain/library/collections";
import { useCardSummariesById } from "@/src/hooks/use-card-summaries-by-id";
import { useCardSummaries, useDocument } from "@/src/hooks/use-documents";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import type { DocumentOfKind } from "@/src/types/document.types";

type CollectionLoaderProps<Kind extends CollectionKind> = {
  kind: Kind;
  id: string;
  /** The header of the loading and error screens. Defaults to the name of `kind`. */
  title?: string;
  skeletonShape?: "rows" | "card";
  children: (collection: DocumentOfKind<Kind>) => ReactElement;
};

/** Shows the loading, error or not-found screen until the document and its cards are here. */
export function CollectionLoader<Kind extends CollectionKind>({
  kind,
  id,
  title = COLLECTION_LABELS[kind].title,
  skeletonShape = "rows",
  children,
}: CollectionLoaderProps<Kind>): ReactElement {
  const navigation = useNavigation();
  const collection = useDocument(kind, id);
  const summaries = useCardSummaries();
  const isFirstSyncLoading = useIsFirstSyncLoading();
  const cardsById = useCardSummariesById();

  if (collection.data && summaries.data) {
    const isMissingCards = getCollectionCardIds(collection.data).some(
      (cardId) => !cardsById.has(cardId),
    );
    if (!isMissingCards || !isFirstSyncLoading) return children(collection.data);
  }
  if (collection.data === null && !isFirstSyncLoading) return <NotFoundView subject={kind} />;
  const failedQuery = [collection, summaries].find((query) => query.isError);
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      {failedQuery ? (
        <ErrorState title={`Could not load this ${kind}`} onRetry={failedQuery.refetch} />
      ) : (
        <Skeleton shape={skeletonShape} />
      )}
    </Screen>
  );
}
