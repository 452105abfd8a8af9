import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CallContext } from "@/src/domain/play-calls/call.types";
import { generatePlanDocuments } from "@/src/domain/play-calls/import/import-plan";
import type { ImportPlan } from "@/src/domain/play-calls/import/import.types";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useSettings } from "@/src/hooks/use-settings";
import type { SaveProgress } from "@/src/services/storage/document-writer";
import { setLastImport } from "@/src/stores/last-import.store";
import { formatCount } from "@/src/utils/format.util";

const INITIAL_PROGRESS: SaveProgress = { phase: "preparing", completedCount: 0 };

type SaveImport = {
  /** Its result is the id of the script. */
  saving: UseMutationResult<string, Error, ImportPlan>;
  /** A store, so that an update renders the progress bar and not the whole step. */
  progressStore: StoreApi<SaveProgress>;
};

/** Draws a plan's cards and saves them with its script in one transaction: all of it, or nothing. */
export function useSaveImport(context: CallContext): SaveImport {
  const store = useDocumentStore();
  const { defaultFieldOptions } = useSettings();
  const [progressStore] = useState(() => createStore(() => INITIAL_PROGRESS));

  async function savePlan(plan: ImportPlan): Promise<string> {
    const { script, newCards, createdIds } = plan;
    const documents = generatePlanDocuments(plan, defaultFieldOptions, context);
    await store.saveDocuments(documents, progressStore.setState);
    const message = `Imported, with ${formatCount(newCards.length, "new card")}.`;
    setLastImport({ scriptId: script.id, createdIds, message });
    return script.id;
  }

  const saving = useMutation({
    mutationFn: savePlan,
    onError: () => progressStore.setState(INITIAL_PROGRESS),
  });
  return { saving, progressStore };
}
