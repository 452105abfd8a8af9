import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import type { CallContext } from "@/src/domain/play-calls/call.types";
import { buildPlannedCard } from "@/src/domain/play-calls/import/import-plan";
import type { ImportPlan } from "@/src/domain/play-calls/import/import.types";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSettings } from "@/src/hooks/use-settings";
import { setLastImport } from "@/src/stores/last-import.store";
import type { DocumentInput, Progress } from "@/src/types/storage.types";
import { chunkArray } from "@/src/utils/array.util";
import { formatCount } from "@/src/utils/format.util";

/** Drawing is synchronous, so the progress bar gets a turn after this many cards. */
const CARDS_PER_EVENT_LOOP_TURN = 10;

export type SaveProgress = Progress & { phase: "drawing" | "saving" };

type SaveImport = {
  /** Its result is the id of the script. */
  saving: UseMutationResult<string, Error, ImportPlan>;
  progress: SaveProgress | undefined;
};

/** Draws a plan's cards and saves them with its script in one transaction: all of it, or nothing. */
export function useSaveImport(context: CallContext): SaveImport {
  const store = useDocumentStore();
  const { defaultFieldOptions } = useSettings();
  const [progress, setProgress] = useState<SaveProgress>();

  async function drawCards({ newCards }: ImportPlan): Promise<DocumentInput[]> {
    const cards: DocumentInput[] = [];
    for (const chunk of chunkArray(newCards, CARDS_PER_EVENT_LOOP_TURN)) {
      cards.push(...chunk.map((card) => buildPlannedCard(card, defaultFieldOptions, context)));
      setProgress({ phase: "drawing", completedCount: cards.length, totalCount: newCards.length });
      await new Promise((resolve) => setTimeout(resolve));
    }
    return cards;
  }

  async function savePlan(plan: ImportPlan): Promise<string> {
    const { script, createdIds } = plan;
    const cards = await drawCards(plan);
    await store.saveDocuments([...cards, script], (counts) =>
      setProgress({ phase: "saving", ...counts }),
    );
    const message = `Imported, with ${formatCount(cards.length, "new card")}.`;
    setLastImport({ scriptId: script.id, createdIds, message });
    return script.id;
  }

  const saving = useMutation({ mutationFn: savePlan, onError: () => setProgress(undefined) });
  return { saving, progress };
}
