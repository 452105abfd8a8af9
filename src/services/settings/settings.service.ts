import type { StoreApi } from "zustand/vanilla";

import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { deriveFromDocuments } from "@/src/services/cache/resident-documents";
import type { DocumentStore } from "@/src/services/storage/document-store.service";
import type { AccountSettings } from "@/src/types/document.types";
import { createTaskQueue } from "@/src/utils/task-queue.util";

/** One id for every device, so that they converge on one document. */
const SETTINGS_ID = "settings";

export type Settings = Pick<AccountSettings, "defaultFieldOptions" | "importPerspective">;

export type SettingsService = {
  state: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
};

export async function openSettingsService(store: DocumentStore): Promise<SettingsService> {
  const state = await deriveFromDocuments(store, ["settings"], (listDocuments): Settings => {
    const stored = listDocuments("settings").find(({ id }) => id === SETTINGS_ID);
    return {
      defaultFieldOptions: stored?.defaultFieldOptions ?? DEFAULT_FIELD_OPTIONS,
      importPerspective: stored?.importPerspective,
    };
  });
  // Each update merges into the result of the previous one.
  const enqueue = createTaskQueue();
  return {
    state,
    updateSettings: (changes) =>
      enqueue(async () => {
        const settings = { ...state.getState(), ...changes };
        await store.saveDocument({ ...settings, id: SETTINGS_ID, kind: "settings" });
      }),
  };
}
