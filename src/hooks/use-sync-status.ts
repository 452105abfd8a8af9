import { useStore } from "zustand";

import { useAccount } from "@/src/context/SessionContext";
import type { SyncEngine, SyncStatus } from "@/src/services/sync/sync-engine";

/** The whole status changes with every sync. Pass `select` to render only when one field does. */
export function useSyncStatus(): SyncStatus;
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value;
export function useSyncStatus(select = (status: SyncStatus): unknown => status): unknown {
  return useStore(useAccount().sync.status, select);
}

export function useSyncActions(): Pick<SyncEngine, "syncNow" | "acknowledgeConflicts"> {
  return useAccount().sync;
}
