import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { PullResponse } from "@/src/generated/types.gen";
import { ApiError, hasHttpStatus, NetworkError } from "@/src/services/api/api-errors";
import type { AuthorizeRequest } from "@/src/services/api/api.client";
import type { EntitlementService } from "@/src/services/entitlement/entitlement.service";
import type { RecordStore } from "@/src/services/storage/record-store";
import { pullDocuments } from "@/src/services/sync/pull-documents";
import { createDocumentPusher } from "@/src/services/sync/push-documents";
import {
  acknowledgeConflicts,
  readStoredSyncStatus,
  type StoredSyncStatus,
} from "@/src/services/sync/sync-queries";
import type { Services } from "@/src/types/services.types";
import type { Progress } from "@/src/types/storage.types";
import { createTaskQueue } from "@/src/utils/task-queue.util";

export type SyncStatus = StoredSyncStatus & {
  isSyncing: boolean;
  /** The device has no connection, or the last sync could not reach the server. */
  isOffline: boolean;
  /** The consecutive syncs that failed, offline or otherwise. 0 after a success. */
  failureCount: number;
  /** The server refused the pending changes with 403. They stay queued until there is a plan. */
  isPlanRequired: boolean;
  /** Set while the first sync of this device downloads more than one page. */
  firstSyncProgress: Progress | null;
};

export type SyncEngine = {
  status: StoreApi<SyncStatus>;
  /** Resolves when a sync that started after this call has ended. Failures go to `status`. */
  syncNow(): Promise<void>;
  acknowledgeConflicts(ids: string[]): Promise<void>;
  /** Sets `isOffline` until a sync that starts after this call reaches the server. */
  reportDisconnect(): void;
  stop(): void;
};

type SyncEngineOptions = Pick<Services, "api" | "crashReporter"> & {
  records: RecordStore;
  authorize: AuthorizeRequest;
  entitlements: Pick<EntitlementService, "trackResponse">;
};

function isExpectedFailure(error: unknown): boolean {
  if (error instanceof ApiError) return [401, 403, 429].includes(error.status);
  return error instanceof NetworkError;
}

export async function createSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { api, crashReporter, records, authorize, entitlements } = options;
  const status = createStore<SyncStatus>(() => ({
    lastSyncedAt: null,
    pendingCount: 0,
    rejectedDocuments: [],
    conflicts: [],
    isSyncing: false,
    isOffline: false,
    failureCount: 0,
    isPlanRequired: false,
    firstSyncProgress: null,
  }));
  const pushDocuments = createDocumentPusher({
    records,
    crashReporter,
    sendBatch: (request) => authorize((token) => api.pushDocuments(token, request)),
  });
  const enqueue = createTaskQueue();
  let queuedSync: Promise<void> | undefined;
  let hasReportedFailure = false;
  let hasDisconnectedDuringSync = false;
  let isStopped = false;

  async function refreshStoredStatus(): Promise<void> {
    if (isStopped) return;
    const storedStatus = await records.read(readStoredSyncStatus);
    // Keeps the identity of unchanged lists, so that their subscribers do not render again.
    status.setState((current) => replaceEqualDeep(current, { ...current, ...storedStatus }), true);
  }

  /** Reports one failure of a series, since every retry would repeat it. */
  function reportFailure(error: unknown): void {
    if (isStopped || hasReportedFailure || isExpectedFailure(error)) return;
    hasReportedFailure = true;
    crashReporter.reportError(error, "sync");
  }

  function fetchPage(cursor: string | null): Promise<PullResponse> {
    return entitlements.trackResponse(authorize((token) => api.pullDocuments(token, cursor)));
  }

  async function runPush(): Promise<void> {
    try {
      await pushDocuments();
      status.setState({ isPlanRequired: false });
    } catch (error) {
      if (!hasHttpStatus(error, 403)) throw error;
      status.setState({ isPlanRequired: true });
    }
  }

  async function runPull(): Promise<void> {
    await pullDocuments({
      records,
      fetchPage,
      onFirstSyncProgress: (firstSyncProgress) => status.setState({ firstSyncProgress }),
    });
    status.setState({ firstSyncProgress: null });
  }

  async function runSync(): Promise<void> {
    queuedSync = undefined;
    if (isStopped) return;
    hasDisconnectedDuringSync = false;
    status.setState({ isSyncing: true });
    const errors: unknown[] = [];
    for (const runStep of [runPush, runPull, refreshStoredStatus]) {
      if (!isStopped) await runStep().catch((error) => errors.push(error));
    }
    errors.forEach(reportFailure);
    if (errors.length === 0) hasReportedFailure = false;
    status.setState(({ failureCount }) => ({
      isSyncing: false,
      isOffline: hasDisconnectedDuringSync || errors.some((error) => error instanceof NetworkError),
      failureCount: errors.length > 0 ? failureCount + 1 : 0,
    }));
  }

  await refreshStoredStatus();
  const unsubscribe = records.subscribe(() => void refreshStoredStatus().catch(reportFailure));

  return {
    status,
    syncNow: () => (queuedSync ??= enqueue(runSync)),
    async acknowledgeConflicts(ids) {
      await records.write(({ sql }) => acknowledgeConflicts(sql, ids));
      await refreshStoredStatus();
    },
    reportDisconnect() {
      hasDisconnectedDuringSync = true;
      status.setState({ isOffline: true });
    },
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
