import type { PullResponse } from "@/src/generated/types.gen";
import { readMetadata, writeMetadata } from "@/src/services/storage/device-metadata";
import type { RecordStore, Transaction } from "@/src/services/storage/record-store";
import { applyPulledDocument, queueForResend } from "@/src/services/sync/record-transitions";
import type { Progress } from "@/src/types/storage.types";

type PullOptions = {
  records: RecordStore;
  fetchPage(cursor: string | null): Promise<PullResponse>;
  onFirstSyncProgress(progress: Progress): void;
};

/** The server was restored from a backup, so it may lack any version that it had acknowledged. */
async function restartAfterServerRestore({ sql }: Transaction, syncEpoch: string): Promise<void> {
  await sql.executeScript("UPDATE documents SET isUnconfirmed = pendingEditNumber IS NULL");
  await writeMetadata(sql, { syncEpoch, cursor: null, firstSyncDocumentCount: 0 });
}

async function resendUnconfirmedDocuments(transaction: Transaction): Promise<void> {
  const rows = await transaction.sql.executeQuery<{ id: string }>(
    "SELECT id FROM documents WHERE isUnconfirmed",
  );
  await transaction.updateRecords(
    rows,
    (record) => record && queueForResend(record, transaction.takeEditNumber()),
  );
}

/** Stores the page and its cursor together, so an interrupted pull resumes after the last page. */
async function applyPage(transaction: Transaction, page: PullResponse): Promise<void> {
  const { sql, metadata } = transaction;
  await transaction.updateRecords(page.documents, (record, document) =>
    applyPulledDocument(record, document, transaction.takeEditNumber),
  );
  if (!page.hasMore) await resendUnconfirmedDocuments(transaction);
  await writeMetadata(sql, {
    cursor: page.cursor,
    syncEpoch: page.syncEpoch,
    ...(page.hasMore
      ? { firstSyncDocumentCount: metadata.firstSyncDocumentCount + page.documents.length }
      : { firstSyncDocumentCount: 0, lastSyncedAt: page.serverTime }),
  });
}

/** Returns whether another page follows. */
async function pullPage(options: PullOptions): Promise<boolean> {
  const { records } = options;
  const metadata = await records.read(readMetadata);
  const page = await options.fetchPage(metadata.cursor);
  const wasServerRestored = metadata.syncEpoch !== null && metadata.syncEpoch !== page.syncEpoch;
  await records.write(async (transaction) => {
    await records.serverClock.synchronize(transaction.sql, page.serverTime);
    if (wasServerRestored) await restartAfterServerRestore(transaction, page.syncEpoch);
    else await applyPage(transaction, page);
  });
  if (wasServerRestored) return true;
  if (page.hasMore && metadata.lastSyncedAt === null) {
    const completedCount = metadata.firstSyncDocumentCount + page.documents.length;
    options.onFirstSyncProgress({
      completedCount,
      totalCount: completedCount + page.remainingCount,
    });
  }
  return page.hasMore;
}

export async function pullDocuments(options: PullOptions): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(options);
}
