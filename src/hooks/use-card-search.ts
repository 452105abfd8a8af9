import type { UseQueryResult } from "@tanstack/react-query";
import { useDeferredValue, useEffect, useMemo, useState } from "react";

import {
  createSearchIndex,
  filterCards,
  searchCards,
  type CardFilter,
  type GetSearchText,
} from "@/src/domain/library/card-search";
import { sortCards, type CardSortOrder } from "@/src/domain/library/card-sort";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useCardSummaries } from "@/src/hooks/use-documents";
import type { CardSummary } from "@/src/types/storage.types";

const NO_CARDS: readonly CardSummary[] = [];
/** Lets the first thumbnails render before indexing starts. */
const INDEX_DELAY_MILLISECONDS = 500;
const INDEX_BATCH_SIZE = 500;

export type CardSearch = {
  summaries: UseQueryResult<CardSummary[]>;
  allCards: readonly CardSummary[];
  /** The cards that pass `query` and `filter`, in `sortOrder`. */
  cards: readonly CardSummary[];
  needsDrawingCount: number;
  query: string;
  filter: CardFilter;
  sortOrder: CardSortOrder;
  setQuery: (query: string) => void;
  setFilter: (filter: CardFilter) => void;
  setSortOrder: (sortOrder: CardSortOrder) => void;
};

/** Fills the index in short batches ahead of time, so the first keystroke is as fast as the next. */
function useSearchIndex(cards: readonly CardSummary[]): GetSearchText {
  const catalog = useCatalog();
  const getSearchText = useMemo(() => createSearchIndex(catalog), [catalog]);

  useEffect(() => {
    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      cards.slice(startIndex, endIndex).forEach(getSearchText);
      if (endIndex < cards.length) timer = setTimeout(() => indexBatch(endIndex));
    }
    let timer = setTimeout(() => indexBatch(0), INDEX_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [cards, getSearchText]);

  return getSearchText;
}

/** Searches, filters and sorts the coach's cards without loading their drawings. */
export function useCardSearch(): CardSearch {
  const summaries = useCardSummaries();
  const allCards = summaries.data ?? NO_CARDS;
  const getSearchText = useSearchIndex(allCards);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<CardFilter>("all");
  const [sortOrder, setSortOrder] = useState<CardSortOrder>("updated");
  const deferredQuery = useDeferredValue(query);

  const sortedCards = useMemo(() => sortCards(allCards, sortOrder), [allCards, sortOrder]);
  const cards = useMemo(
    () => searchCards(filterCards(sortedCards, filter), deferredQuery, getSearchText),
    [sortedCards, filter, deferredQuery, getSearchText],
  );
  const needsDrawingCount = useMemo(() => filterCards(allCards, "needsDrawing").length, [allCards]);

  return {
    summaries,
    allCards,
    cards,
    needsDrawingCount,
    query,
    filter,
    sortOrder,
    setQuery,
    setFilter,
    setSortOrder,
  };
}
