/** How a record changes on each answer of the server. `undefined` leaves the record as it is. */
import type { PushResult, SyncedDocument } from "@/src/generated/types.gen";
import {
  createReadableContent,
  createUnreadableContent,
  type DocumentRecord,
  INITIAL_SYNC_STATE,
} from "@/src/services/storage/document-record";
import { isReadableDocument } from "@/src/services/storage/document-validation";
import { isEqualJson } from "@/src/utils/json.util";

/** A restore of the server can lower the count. */
function setConflictCount(record: DocumentRecord, conflictCount: number): DocumentRecord {
  const acknowledgedConflictCount = Math.min(record.acknowledgedConflictCount, conflictCount);
  return { ...record, conflictCount, acknowledgedConflictCount };
}

/** Conflicts that happened before this device first saw the document are not reported. */
function adoptServerVersion(
  record: DocumentRecord | undefined,
  { conflictCount, ...document }: SyncedDocument,
): DocumentRecord {
  return {
    ...INITIAL_SYNC_STATE,
    ...(isReadableDocument(document)
      ? createReadableContent(document)
      : createUnreadableContent(document)),
    baseUpdatedAt: document.updatedAt,
    conflictCount,
    acknowledgedConflictCount: Math.min(
      record?.acknowledgedConflictCount ?? conflictCount,
      conflictCount,
    ),
  };
}

export function queueForResend(record: DocumentRecord, editNumber: number): DocumentRecord {
  return { ...record, pendingEditNumber: editNumber, isUnconfirmed: 0 };
}

/**
 * After a restore, the server may have lost this device's version, and may even have given its
 * `updatedAt` to another. A later version replaces the server's. Any other loses as a conflict,
 * which keeps it in the history.
 */
function confirmOrResend(
  record: DocumentRecord,
  { conflictCount, ...document }: SyncedDocument,
  takeEditNumber: () => number,
): DocumentRecord {
  const keptRecord = setConflictCount(record, conflictCount);
  if (isEqualJson(JSON.parse(record.body), document)) return { ...keptRecord, isUnconfirmed: 0 };
  const baseUpdatedAt = record.updatedAt > document.updatedAt ? document.updatedAt : null;
  return queueForResend({ ...keptRecord, baseUpdatedAt }, takeEditNumber());
}

export function applyPulledDocument(
  record: DocumentRecord | undefined,
  document: SyncedDocument,
  takeEditNumber: () => number,
): DocumentRecord | undefined {
  if (record?.isUnconfirmed) return confirmOrResend(record, document, takeEditNumber);
  // A pending edit stays. The result of its push will carry the server's version if that wins.
  if (record && (record.pendingEditNumber !== null || record.updatedAt === document.updatedAt)) {
    const hasSameCount = record.conflictCount === document.conflictCount;
    return hasSameCount ? undefined : setConflictCount(record, document.conflictCount);
  }
  return adoptServerVersion(record, document);
}

export function applyPushResult(
  record: DocumentRecord | undefined,
  result: PushResult,
  sentEditNumber: number | undefined,
): DocumentRecord | undefined {
  if (!record || record.pendingEditNumber !== sentEditNumber) return undefined;
  if (result.status === "rejected") {
    return { ...record, rejectionCode: result.code ?? "invalid_document" };
  }
  if (result.document) return adoptServerVersion(record, result.document);
  const { updatedAt = record.updatedAt, conflictCount = record.conflictCount } = result;
  if (updatedAt !== record.updatedAt) {
    // The server clamped or raised the timestamp.
    return adoptServerVersion(record, { ...JSON.parse(record.body), updatedAt, conflictCount });
  }
  return {
    ...setConflictCount(record, conflictCount),
    baseUpdatedAt: updatedAt,
    pendingEditNumber: null,
    rejectionCode: null,
  };
}
