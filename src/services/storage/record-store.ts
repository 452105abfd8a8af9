import type { DeviceDatabase } from "@/src/services/storage/device-database";
import {
  type DeviceMetadata,
  readMetadata,
  writeMetadata,
} from "@/src/services/storage/device-metadata";
import { type DocumentRecord, readDocument } from "@/src/services/storage/document-record";
import type { ServerClock } from "@/src/services/storage/server-clock";
import type { SqlDatabase, Unsubscribe } from "@/src/types/services.types";
import type { DocumentChange } from "@/src/types/storage.types";
import { chunkArray } from "@/src/utils/array.util";
import { createEmitter } from "@/src/utils/emitter.util";

const COLUMNS = [
  "id",
  "kind",
  "name",
  "isReadable",
  "isDeleted",
  "updatedAt",
  "baseUpdatedAt",
  "pendingEditNumber",
  "rejectionCode",
  "conflictCount",
  "acknowledgedConflictCount",
  "isUnconfirmed",
  "cardSummary",
  "body",
] as const satisfies (keyof DocumentRecord)[];

/** Each statement crosses to native code or a worker, so one statement handles many rows. */
export const ROWS_PER_STATEMENT = 200;

/** Returns the next state of the record with the item's id, or `undefined` to leave it as it is. */
type RecordUpdater<Item> = (
  record: DocumentRecord | undefined,
  item: Item,
) => DocumentRecord | undefined;

export type Transaction = {
  sql: SqlDatabase;
  /** The values at the start of the transaction. */
  metadata: DeviceMetadata;
  /** Resolves with one change for each item whose `body` changed, in the order of `items`. */
  updateRecords<Item extends { id: string }>(
    items: Item[],
    updateRecord: RecordUpdater<Item>,
  ): Promise<DocumentChange[]>;
  takeEditNumber(): number;
};

type Commit = { changes: DocumentChange[]; hasNewEdits: boolean };

/** Transactions over the `documents` table, with a notification after each commit. */
export type RecordStore = Pick<DeviceDatabase, "read" | "close"> & {
  serverClock: ServerClock;
  write(task: (transaction: Transaction) => Promise<unknown>): Promise<void>;
  subscribe(listener: (commit: Commit) => void): Unsubscribe;
};

export function selectRecords(sql: SqlDatabase, ids: string[]): Promise<DocumentRecord[]> {
  return sql.executeQuery("SELECT * FROM documents WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
}

async function upsertRecords(sql: SqlDatabase, records: DocumentRecord[]): Promise<void> {
  if (records.length === 0) return;
  const placeholders = records.map(() => `(${COLUMNS.map(() => "?").join()})`);
  await sql.executeStatement(
    `INSERT OR REPLACE INTO documents (${COLUMNS.join()}) VALUES ${placeholders.join()}`,
    records.flatMap((record) => COLUMNS.map((column) => record[column])),
  );
}

async function updateRecordChunk<Item extends { id: string }>(
  sql: SqlDatabase,
  items: Item[],
  updateRecord: RecordUpdater<Item>,
): Promise<DocumentChange[]> {
  const ids = items.map((item) => item.id);
  const records = new Map((await selectRecords(sql, ids)).map((record) => [record.id, record]));
  const updatedRecords: DocumentRecord[] = [];
  const changes: DocumentChange[] = [];
  for (const item of items) {
    const previous = records.get(item.id);
    const next = updateRecord(previous, item);
    if (!next) continue;
    records.set(next.id, next);
    updatedRecords.push(next);
    if (next.body === previous?.body) continue;
    const document = next.isReadable ? readDocument(next) : null;
    changes.push({ id: next.id, kind: next.kind, document });
  }
  await upsertRecords(sql, updatedRecords);
  return changes;
}

async function runWriteTask(
  sql: SqlDatabase,
  serverClock: ServerClock,
  task: (transaction: Transaction) => Promise<unknown>,
): Promise<Commit> {
  const metadata = await readMetadata(sql);
  const changesById = new Map<string, DocumentChange>();
  let lastEditNumber = metadata.lastEditNumber;
  await task({
    sql,
    metadata,
    // A plain counter would go back when the phone is restored from a backup, and the server would
    // then drop new edits as retries.
    takeEditNumber: () => (lastEditNumber = Math.max(lastEditNumber + 1, serverClock.now())),
    async updateRecords(items, updateRecord) {
      const changes: DocumentChange[] = [];
      for (const chunk of chunkArray(items, ROWS_PER_STATEMENT)) {
        changes.push(...(await updateRecordChunk(sql, chunk, updateRecord)));
      }
      changes.forEach((change) => changesById.set(change.id, change));
      return changes;
    },
  });
  const hasNewEdits = lastEditNumber > metadata.lastEditNumber;
  if (hasNewEdits) await writeMetadata(sql, { lastEditNumber });
  return { changes: [...changesById.values()], hasNewEdits };
}

export function createRecordStore(database: DeviceDatabase, serverClock: ServerClock): RecordStore {
  const commits = createEmitter<Commit>();
  return {
    serverClock,
    read: database.read,
    close: database.close,
    subscribe: commits.subscribe,
    write: async (task) =>
      commits.emit(await database.write((sql) => runWriteTask(sql, serverClock, task))),
  };
}
