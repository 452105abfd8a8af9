import { create } from "zustand";

/** `createdIds` are the documents that Undo deletes. */
type LastImport = { scriptId: string; createdIds: string[]; message: string };

/** Only the latest import can be undone, because a later one may reuse the cards of an earlier. */
export const useLastImportStore = create<{ lastImport: LastImport | null }>(() => ({
  lastImport: null,
}));

export function setLastImport(lastImport: LastImport | null): void {
  useLastImportStore.setState({ lastImport });
}
