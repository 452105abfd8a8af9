import { useSyncStatus } from "@/src/hooks/use-sync-status";

/** True while a document that is missing on this device may still arrive with its first sync. */
export function useIsFirstSyncLoading(): boolean {
  return useSyncStatus(
    ({ lastSyncedAt, failureCount, isOffline }) =>
      lastSyncedAt === null && failureCount === 0 && !isOffline,
  );
}
