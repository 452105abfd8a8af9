import { INITIAL_PUSH_BATCH_BYTES } from "@/src/config/network.config";
import { MAX_BATCH_DOCUMENTS } from "@/src/generated/limits.gen";
import type {
  PushedDocument,
  PushRequest,
  PushResponse,
  PushResult,
} from "@/src/generated/types.gen";
import { hasHttpStatus, NetworkError } from "@/src/services/api/api-errors";
import { readMetadata } from "@/src/services/storage/device-metadata";
import type { RecordStore } from "@/src/services/storage/record-store";
import { applyPushResult } from "@/src/services/sync/record-transitions";
import type { CrashReporter, SqlDatabase } from "@/src/types/services.types";

type PendingRow = { body: string; editNumber: number; baseUpdatedAt: string | null };

type Batch = { documents: (PushedDocument & { editNumber: number })[]; byteCount: number };

type PusherOptions = {
  records: RecordStore;
  crashReporter: CrashReporter;
  sendBatch(request: PushRequest): Promise<PushResponse>;
};

class RejectionError extends Error {
  override name = "RejectionError";
}

/**
 * The pending documents after `afterEditNumber`, in edit order, that fit in `maxBytes`, and always
 * at least one. Of the rejected ones, only those over a plan limit are worth sending again.
 */
async function readBatch(
  sql: SqlDatabase,
  afterEditNumber: number,
  maxBytes: number,
): Promise<Batch> {
  const rows = await sql.executeQuery<PendingRow & { totalBytes: number }>(
    `SELECT body, editNumber, baseUpdatedAt, totalBytes FROM documents JOIN (
       SELECT id, editNumber, byteCount, sum(byteCount) OVER (ORDER BY editNumber) AS totalBytes
       FROM (
         SELECT id, pendingEditNumber AS editNumber, length(CAST(body AS BLOB)) AS byteCount
         FROM documents
         WHERE pendingEditNumber > ? AND (rejectionCode IS NULL OR rejectionCode = 'limit_reached')
         ORDER BY pendingEditNumber LIMIT ${MAX_BATCH_DOCUMENTS})
     ) USING (id)
     WHERE totalBytes <= ? OR totalBytes = byteCount ORDER BY editNumber`,
    [afterEditNumber, maxBytes],
  );
  const documents = rows.map(({ body, editNumber, baseUpdatedAt }) => ({
    ...JSON.parse(body),
    editNumber,
    baseUpdatedAt: baseUpdatedAt ?? undefined,
  }));
  return { documents, byteCount: rows.at(-1)?.totalBytes ?? 0 };
}

/** Returns a function that pushes every pending document once. */
export function createDocumentPusher(options: PusherOptions): () => Promise<void> {
  const { records, crashReporter, sendBatch } = options;
  let maxBatchBytes = INITIAL_PUSH_BATCH_BYTES;

  /** A slow link or a proxy's size limit would fail the same batch forever, so it is halved. */
  async function requestResults({ documents, byteCount }: Batch): Promise<PushResult[]> {
    const { deviceId } = await records.read(readMetadata);
    try {
      return (await sendBatch({ deviceId, documents })).results;
    } catch (error) {
      const isTooLarge = hasHttpStatus(error, 413);
      if (isTooLarge && documents.length === 1) {
        return documents.map(({ id }) => ({ id, status: "rejected", code: "document_too_large" }));
      }
      const isTimeout = error instanceof NetworkError && error.isTimeout;
      if ((isTooLarge || isTimeout) && documents.length > 1) maxBatchBytes = byteCount / 2;
      throw error;
    }
  }

  async function pushBatch(batch: Batch): Promise<void> {
    const results = await requestResults(batch);
    const editNumbers = new Map(batch.documents.map(({ id, editNumber }) => [id, editNumber]));
    await records.write((transaction) =>
      transaction.updateRecords(results, (record, result) =>
        applyPushResult(record, result, editNumbers.get(result.id)),
      ),
    );
    const rejection = results.find(({ code }) => code !== undefined && code !== "limit_reached");
    if (rejection) crashReporter.reportError(new RejectionError(rejection.code), "sync");
  }

  return async () => {
    let lastEditNumber = 0;
    while (true) {
      const batch = await records.read((sql) => readBatch(sql, lastEditNumber, maxBatchBytes));
      const lastDocument = batch.documents.at(-1);
      if (!lastDocument) break;
      await pushBatch(batch);
      lastEditNumber = lastDocument.editNumber;
    }
    maxBatchBytes = INITIAL_PUSH_BATCH_BYTES;
  };
}
