import { useMemo } from "react";

import { listEntries } from "@/src/domain/print/print-source";
import type { PrintSource } from "@/src/domain/print/print.types";
import { useCardSummaries, useDocumentsById } from "@/src/hooks/use-documents";
import type { PlayCard } from "@/src/types/document.types";
import { normalizeText } from "@/src/utils/search.util";

/** Loads the cards that an "our call" of `source` names. Of equal names, the newest card wins. */
export function useOwnCallCards(source: PrintSource): PlayCard[] {
  const summaries = useCardSummaries().data;
  const cardIds = useMemo(() => {
    const ownCalls = new Set(
      listEntries(source).flatMap(({ ownCall }) => (ownCall ? normalizeText(ownCall) : [])),
    );
    if (ownCalls.size === 0 || !summaries) return [];
    return summaries.filter(({ name }) => ownCalls.delete(normalizeText(name))).map(({ id }) => id);
  }, [source, summaries]);
  const cardsById = useDocumentsById("card", cardIds).data;
  return useMemo(() => [...(cardsById?.values() ?? [])], [cardsById]);
}
