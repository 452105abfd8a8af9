import { useMemo } from "react";

import type { CardsById } from "@/src/domain/scripts/visible-rows";
import { useCardSummaries } from "@/src/hooks/use-documents";
import type { CardSummary } from "@/src/types/storage.types";

/** The summaries of the cards that are not deleted. Empty until `useCardSummaries` has loaded. */
export function useCardSummariesById(): CardsById<CardSummary> {
  const cards = useCardSummaries().data;
  return useMemo(() => new Map(cards?.map((card) => [card.id, card])), [cards]);
}
