import type { SqlDatabase } from "@/src/types/services.types";

export type DeviceMetadata = {
  deviceId: string;
  lastEditNumber: number;
  /** The opaque `cursor` of the last applied pull page. */
  cursor: string | null;
  /** Changes when the server's database is restored from a backup. */
  syncEpoch: string | null;
  /** Server time minus device time. */
  clockOffsetMilliseconds: number;
  /** The end of the last complete pull. `null` until the first sync has finished. */
  lastSyncedAt: string | null;
  /** The documents received so far by a first sync that has not finished. */
  firstSyncDocumentCount: number;
  /** The last entitlement received from the server, validated when read. */
  entitlement: unknown;
};

const DEFAULT_METADATA: DeviceMetadata = {
  deviceId: "",
  lastEditNumber: 0,
  cursor: null,
  syncEpoch: null,
  clockOffsetMilliseconds: 0,
  lastSyncedAt: null,
  firstSyncDocumentCount: 0,
  entitlement: null,
};

export async function readMetadata(sql: SqlDatabase): Promise<DeviceMetadata> {
  const rows = await sql.executeQuery<{ key: string; value: string }>("SELECT * FROM metadata");
  const storedValues = Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
  return { ...DEFAULT_METADATA, ...storedValues };
}

export async function writeMetadata(
  sql: SqlDatabase,
  values: Partial<DeviceMetadata>,
): Promise<void> {
  const entries = Object.entries(values);
  if (entries.length === 0) return;
  await sql.executeStatement(
    `INSERT OR REPLACE INTO metadata VALUES ${entries.map(() => "(?, ?)").join(", ")}`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
  );
}
