import { useCurrentTime } from "@/src/hooks/use-current-time";
import { useIsFirstSyncLoading } from "@/src/hooks/use-first-sync";
import { useSyncStatus } from "@/src/hooks/use-sync-status";
import type { SyncStatus } from "@/src/services/sync/sync-engine";
import { formatCount, formatRelativeTime } from "@/src/utils/format.util";

function describeSync(status: SyncStatus, now: number): string {
  if (status.isOffline) return "Offline";
  if (status.pendingCount > 0) {
    return status.isSyncing ? "Syncing…" : `${status.pendingCount} to sync`;
  }
  if (status.lastSyncedAt === null) return status.failureCount > 0 ? "Not synced yet" : "Syncing…";
  return `Synced ${formatRelativeTime(status.lastSyncedAt, now)}`;
}

/** A tab's subtitle, such as "48 cards · Synced just now". `count` is undefined while it loads. */
export function useLibrarySubtitle(count: number | undefined, noun: string): string {
  const now = useCurrentTime();
  const syncLabel = useSyncStatus((status) => describeSync(status, now));
  const isFirstSyncLoading = useIsFirstSyncLoading();
  const isCountUnknown = count === undefined || (count === 0 && isFirstSyncLoading);
  return isCountUnknown ? syncLabel : `${formatCount(count, noun)} · ${syncLabel}`;
}
