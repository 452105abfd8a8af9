import type { SqlDatabase } from "@/src/types/services.types";
import { createTaskQueue } from "@/src/utils/task-queue.util";

/** Entry N migrates `user_version` N to N + 1. Append to this list; never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE documents (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL,
     name TEXT,
     isReadable INTEGER NOT NULL,
     isDeleted INTEGER NOT NULL,
     updatedAt TEXT NOT NULL,
     baseUpdatedAt TEXT,
     pendingEditNumber INTEGER,
     rejectionCode TEXT,
     conflictCount INTEGER NOT NULL,
     acknowledgedConflictCount INTEGER NOT NULL,
     isUnconfirmed INTEGER NOT NULL,
     cardSummary TEXT,
     body TEXT NOT NULL
   );
   CREATE INDEX card_summaries ON documents (updatedAt DESC, cardSummary)
     WHERE cardSummary IS NOT NULL;
   CREATE INDEX documents_by_kind ON documents (kind, isDeleted, updatedAt) WHERE isReadable;
   CREATE INDEX pending_documents ON documents (pendingEditNumber, rejectionCode)
     WHERE pendingEditNumber IS NOT NULL;
   CREATE INDEX conflicted_documents ON documents (updatedAt)
     WHERE conflictCount > acknowledgedConflictCount;
   CREATE INDEX unconfirmed_documents ON documents (id) WHERE isUnconfirmed;`,
];

/**
 * A card takes about 10 KB, and SQLite reads and writes one page per system call. The size applies
 * only to a new database: an existing one keeps its own.
 */
const PAGE_SIZE_BYTES = 32_768;

type DatabaseTask<Result> = (sql: SqlDatabase) => Promise<Result>;

/** Runs one task at a time, since a read on the same connection would see an open transaction. */
export type DeviceDatabase = {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  close(): Promise<void>;
};

async function runTransaction<Result>(
  sql: SqlDatabase,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await sql.executeScript("BEGIN");
  try {
    const result = await task(sql);
    await sql.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await sql.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(sql: SqlDatabase): Promise<void> {
  const [pragma] = await sql.executeQuery<{ user_version: number }>("PRAGMA user_version");
  const version = pragma?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} exceeds the supported ${MIGRATIONS.length}.`);
  }
  for (const migration of MIGRATIONS.slice(version)) await sql.executeScript(migration);
  await sql.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

export async function openDeviceDatabase(sql: SqlDatabase): Promise<DeviceDatabase> {
  try {
    await sql.executeScript(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
    await runTransaction(sql, migrateSchema);
  } catch (error) {
    await sql.close();
    throw error;
  }
  const enqueue = createTaskQueue();
  return {
    read: (task) => enqueue(() => task(sql)),
    write: (task) => enqueue(() => runTransaction(sql, task)),
    close: () => enqueue(() => sql.close()),
  };
}
