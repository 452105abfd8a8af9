import { POLL_INTERVAL_MILLISECONDS } from "@/src/config/network.config";
import type { RecordStore } from "@/src/services/storage/record-store";
import { listenForServerChanges } from "@/src/services/sync/change-listener";
import { getRetryDelay } from "@/src/services/sync/retry-delay";
import type { SyncEngine } from "@/src/services/sync/sync-engine";
import type { Services } from "@/src/types/services.types";

type SchedulerOptions = {
  engine: SyncEngine;
  records: RecordStore;
  getToken(): string;
  onSyncSuccess(): void;
};

/**
 * Syncs now, after each local edit, on each server notification, on reconnect and on foreground,
 * and otherwise after the poll interval or the retry delay. Returns a function that stops it.
 */
export function startSyncScheduler(
  services: Pick<Services, "api" | "clock" | "network" | "foreground">,
  { engine, records, getToken, onSyncSuccess }: SchedulerOptions,
): () => void {
  const requestSync = (): void => void engine.syncNow();
  const changeListener = listenForServerChanges(services, getToken, requestSync);
  let cancelTimer: (() => void) | undefined;

  function scheduleNextSync(failureCount: number): void {
    cancelTimer?.();
    const delay = failureCount > 0 ? getRetryDelay(failureCount) : POLL_INTERVAL_MILLISECONDS;
    cancelTimer = services.clock.startTimer(requestSync, delay);
  }

  /** A socket may be dead without a close event after a network change or a suspension. */
  function resumeSync(): void {
    changeListener.reconnect();
    requestSync();
  }

  const subscriptions = [
    engine.status.subscribe((current, previous) => {
      if (current.isSyncing || !previous.isSyncing) return;
      scheduleNextSync(current.failureCount);
      if (current.failureCount === 0) onSyncSuccess();
    }),
    records.subscribe(({ hasNewEdits }) => {
      if (hasNewEdits) requestSync();
    }),
    services.network.subscribe((isOnline) => {
      if (isOnline) resumeSync();
      else engine.reportDisconnect();
    }),
    services.foreground.subscribe((isForeground) => {
      if (isForeground) resumeSync();
    }),
  ];
  requestSync();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    changeListener.stop();
    cancelTimer?.();
  };
}
