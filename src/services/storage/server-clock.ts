import type { DeviceDatabase } from "@/src/services/storage/device-database";
import { readMetadata, writeMetadata } from "@/src/services/storage/device-metadata";
import type { Clock, SqlDatabase } from "@/src/types/services.types";

/** The device's clock, corrected by its offset from the server's at the last pull. */
export type ServerClock = {
  now(): number;
  /** Measures the offset from `serverTime`, and stores it in the open transaction of `sql`. */
  synchronize(sql: SqlDatabase, serverTime: string): Promise<void>;
};

export async function openServerClock(
  database: DeviceDatabase,
  clock: Clock,
): Promise<ServerClock> {
  let { clockOffsetMilliseconds } = await database.read(readMetadata);
  return {
    now: () => clock.now() + clockOffsetMilliseconds,
    synchronize(sql, serverTime) {
      clockOffsetMilliseconds = Date.parse(serverTime) - clock.now();
      return writeMetadata(sql, { clockOffsetMilliseconds });
    },
  };
}
