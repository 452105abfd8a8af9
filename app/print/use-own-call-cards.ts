import { useMemo } from "react";

import { listEntries } from "@/src/domain/print/print-source";
import type { PrintSource } from "@/src/domain/print/print.types";
import { useCardSummaries, useDocumentsById } from "@/src/hooks/use-documents";
import type { PlayCard } from "@/src/types/document.types";
import type { CardSummary } from "@/src/types/storage.types";
import { normalizeText } from "@/src/utils/search.util";

/** `summaries` has the newest card first, which wins among cards of equal names. */
function findOwnCallCardIds(source: PrintSource, summaries: CardSummary[]): string[] {
  const unmatchedCalls = new Set(
    listEntries(source).flatMap(({ ownCall }) => (ownCall ? [normalizeText(ownCall)] : [])),
  );
  const cardIds: string[] = [];
  for (const { id, name } of summaries) {
    if (unmatchedCalls.size === 0) break;
    const call = normalizeText(name);
    if (unmatchedCalls.has(call)) cardIds.push(id);
    unmatchedCalls.delete(call);
  }
  return cardIds;
}

/** Loads the cards that an "our call" of `source` names. */
export function useOwnCallCards(source: PrintSource): PlayCard[] {
  const summaries = useCardSummaries().data;
  const cardIds = useMemo(() => findOwnCallCardIds(source, summaries ?? []), [source, summaries]);
  const cardsById = useDocumentsById("card", cardIds).data;
  return useMemo(() => [...(cardsById?.values() ?? [])], [cardsById]);
}
