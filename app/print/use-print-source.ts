import { useMemo } from "react";

import { getCollectionCardIds, type Collection } from "@/src/domain/library/collections";
import {
  createCardsSource,
  createPlaybookSource,
  createScriptSource,
} from "@/src/domain/print/print-source";
import type { PrintSource } from "@/src/domain/print/print.types";
import { getVisibleCards } from "@/src/domain/scripts/visible-rows";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDocument, useDocumentsById } from "@/src/hooks/use-documents";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import type { RootStackParamList } from "@/src/types/navigation.types";

export type PrintSelection = NonNullable<RootStackParamList["Print"]>;

export type PrintSourceState =
  | { status: "loading" }
  | { status: "missing" }
  | { status: "error"; retry: () => void }
  | { status: "ready"; source: PrintSource; collection: Collection | undefined };

/** Loads the selected script, playbook or cards, and follows their changes. */
export function usePrintSource({
  cardIds,
  scriptId,
  playbookId,
}: PrintSelection): PrintSourceState {
  const catalog = useCatalog();
  // Until the first sync ends, a playbook would print without the cards that are still to come.
  const isFirstSyncLoading = useIsFirstSyncLoading();
  const collectionId = scriptId ?? playbookId;
  const collectionQuery = useDocument(scriptId ? "script" : "playbook", collectionId);
  const collection = collectionQuery.data ?? undefined;
  const cardsQuery = useDocumentsById(
    "card",
    collection ? getCollectionCardIds(collection) : (cardIds ?? []),
  );
  const cardsById = cardsQuery.isPlaceholderData ? undefined : cardsQuery.data;

  const source = useMemo(() => {
    if (!cardsById) return undefined;
    if (!collection) return createCardsSource(getVisibleCards(cardIds ?? [], cardsById), catalog);
    return collection.kind === "script"
      ? createScriptSource(collection, cardsById, catalog)
      : createPlaybookSource(collection, cardsById, catalog);
  }, [cardIds, cardsById, catalog, collection]);

  const failedQuery = [collectionQuery, cardsQuery].find((query) => query.isError);
  if (failedQuery) return { status: "error", retry: () => void failedQuery.refetch() };
  if (isFirstSyncLoading || collectionQuery.isPending || !source) return { status: "loading" };
  if (collectionId !== undefined && !collection) return { status: "missing" };
  return { status: "ready", source, collection };
}
