import { openDeviceDatabase } from "@/src/services/storage/device-database";
import { writeMetadata } from "@/src/services/storage/device-metadata";
import { createDocumentReader, type DocumentReader } from "@/src/services/storage/document-reader";
import { createDocumentWriter, type DocumentWriter } from "@/src/services/storage/document-writer";
import { createRecordStore, type RecordStore } from "@/src/services/storage/record-store";
import { openServerClock } from "@/src/services/storage/server-clock";
import type { Services, Unsubscribe } from "@/src/types/services.types";
import type { DocumentChange } from "@/src/types/storage.types";

export type DocumentStore = DocumentReader &
  DocumentWriter & {
    /** Reports every committed change, whether local or pulled. */
    subscribeToChanges(listener: (changes: DocumentChange[]) => void): Unsubscribe;
  };

export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

export type OpenStoreOptions = {
  /** Keeps a database that was copied from another phone's backup from pushing as that phone. */
  shouldReplaceDeviceId?: boolean;
};

/** Opens the user's database, and creates or migrates it if necessary. */
export async function openRecordStore(
  { databases, clock, createId }: Pick<Services, "databases" | "clock" | "createId">,
  userId: string,
  { shouldReplaceDeviceId = false }: OpenStoreOptions = {},
): Promise<RecordStore> {
  const connection = await databases.openDatabase(getDatabaseName(userId));
  const database = await openDeviceDatabase(connection);
  const records = createRecordStore(database, await openServerClock(database, clock));
  await records.write(async ({ sql, metadata }) => {
    if (shouldReplaceDeviceId || !metadata.deviceId) {
      await writeMetadata(sql, { deviceId: createId() });
    }
  });
  return records;
}

export function createDocumentStore(records: RecordStore): DocumentStore {
  return {
    ...createDocumentReader(records),
    ...createDocumentWriter(records),
    subscribeToChanges: (listener) =>
      records.subscribe(({ changes }) => {
        if (changes.length > 0) listener(changes);
      }),
  };
}
