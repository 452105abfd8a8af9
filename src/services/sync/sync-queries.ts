import { readMetadata } from "@/src/services/storage/device-metadata";
import type { SqlDatabase } from "@/src/types/services.types";
import type { DocumentReference, RejectedDocument } from "@/src/types/storage.types";

/** The part of the sync status that the device database holds. */
export type StoredSyncStatus = {
  /** `null` until the first sync of this device has finished. */
  lastSyncedAt: string | null;
  /** The documents with a change that the server does not have, including rejected ones. */
  pendingCount: number;
  rejectedDocuments: RejectedDocument[];
  /** Documents that two devices changed at once, until `acknowledgeConflicts`. */
  conflicts: DocumentReference[];
};

export async function readStoredSyncStatus(sql: SqlDatabase): Promise<StoredSyncStatus> {
  const { lastSyncedAt } = await readMetadata(sql);
  const [pending] = await sql.executeQuery<{ count: number }>(
    "SELECT count(*) AS count FROM documents WHERE pendingEditNumber IS NOT NULL",
  );
  const rejectedDocuments = await sql.executeQuery<RejectedDocument>(
    `SELECT id, kind, name, updatedAt, rejectionCode FROM documents
     WHERE pendingEditNumber IS NOT NULL AND rejectionCode IS NOT NULL AND isReadable
     ORDER BY pendingEditNumber`,
  );
  const conflicts = await sql.executeQuery<DocumentReference>(
    `SELECT id, kind, name, updatedAt FROM documents INDEXED BY conflicted_documents
     WHERE conflictCount > acknowledgedConflictCount AND isReadable ORDER BY updatedAt DESC`,
  );
  return { lastSyncedAt, pendingCount: pending?.count ?? 0, rejectedDocuments, conflicts };
}

/** Whether the device holds a version that the server may not have. */
export async function hasUnsyncedDocuments(sql: SqlDatabase): Promise<boolean> {
  const rows = await sql.executeQuery(
    "SELECT id FROM documents WHERE pendingEditNumber IS NOT NULL OR isUnconfirmed LIMIT 1",
  );
  return rows.length > 0;
}

export async function acknowledgeConflicts(sql: SqlDatabase, ids: string[]): Promise<void> {
  await sql.executeStatement(
    `UPDATE documents SET acknowledgedConflictCount = conflictCount
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
