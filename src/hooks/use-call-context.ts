import { useMemo } from "react";

import { createCallContext, listAliasCardIds } from "@/src/domain/play-calls/call-context";
import type { CallContext } from "@/src/domain/play-calls/call.types";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useCardSummaries, useDocuments, useDocumentsById } from "@/src/hooks/use-documents";
import type { TermAlias } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";

const NO_ALIASES: TermAlias[] = [];
const NO_CARDS: CardSummary[] = [];

type CallContextResult = {
  context: CallContext;
  cards: CardSummary[];
  /** Until this is true, `context` lacks the coach's aliases and `cards` is empty. */
  isLoaded: boolean;
  isError: boolean;
  refetch: () => void;
};

/** What parsing a call and finding its card need: the catalog, the aliases and the coach's cards. */
export function useCallContext(): CallContextResult {
  const catalog = useCatalog();
  const summaryQuery = useCardSummaries();
  const aliasQuery = useDocuments("termAlias");
  const aliases = aliasQuery.data ?? NO_ALIASES;
  const aliasCardQuery = useDocumentsById("card", listAliasCardIds(aliases));
  const aliasCards = aliasCardQuery.data;
  const context = useMemo(
    () => createCallContext(catalog, aliases, aliasCards),
    [catalog, aliases, aliasCards],
  );
  const queries = [summaryQuery, aliasQuery, aliasCardQuery];
  return {
    context,
    cards: summaryQuery.data ?? NO_CARDS,
    isLoaded: queries.every((query) => query.isSuccess),
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
