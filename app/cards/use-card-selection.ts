import { useCallback, useState } from "react";

import { toggleIds } from "@/src/domain/library/selection";
import { getVisibleCards } from "@/src/domain/scripts/visible-rows";
import { useAndroidBack } from "@/src/hooks/use-android-back";
import type { CardSummary } from "@/src/types/storage.types";

export type CardSelection = {
  /** `undefined` outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** In the order of selection, without cards that were deleted meanwhile. */
  selectedCards: CardSummary[];
  /** Starts selection mode if necessary. */
  toggleCards: (cardIds: string[]) => void;
  endSelection: () => void;
};

export function useCardSelection(allCards: readonly CardSummary[]): CardSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  useAndroidBack(isSelecting ? endSelection : undefined);

  const selectedSummaries = isSelecting ? allCards.filter(({ id }) => selectedIds.has(id)) : [];
  const cardsById = new Map(selectedSummaries.map((card) => [card.id, card]));
  return {
    selectedIds,
    selectedCards: getVisibleCards([...(selectedIds ?? [])], cardsById),
    toggleCards: (cardIds) => setSelectedIds((ids = new Set()) => toggleIds(ids, cardIds)),
    endSelection,
  };
}
