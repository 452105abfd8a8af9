import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { AppState } from "react-native";
import { v4 as createUuid } from "uuid";

import { createApiClient } from "@/src/services/api/api.client";
import { createSentryReporter } from "@/src/services/crash-reports/sentry-reporter";
import { systemClock } from "@/src/services/platform/system-clock";
import { unavailableBilling } from "@/src/services/platform/unavailable-services";
import type {
  ForegroundState,
  NetworkState,
  Services,
  SqlDatabaseOpener,
} from "@/src/types/services.types";

const databases: SqlDatabaseOpener = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeStatement: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
      executeQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};

const network: NetworkState = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};

const foreground: ForegroundState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};

type SharedServices = Pick<
  Services,
  | "api"
  | "databases"
  | "keyValueStorage"
  | "billing"
  | "network"
  | "foreground"
  | "clock"
  | "createId"
  | "crashReporter"
>;

/** The services whose libraries work on the phone and in a browser alike. */
export function createSharedServices(apiUrl: string): SharedServices {
  return {
    api: createApiClient({
      apiUrl,
      clock: systemClock,
      fetch: (url, request) => fetch(url, request),
      createSocket: (url) => new WebSocket(url),
    }),
    databases,
    keyValueStorage: AsyncStorage,
    billing: unavailableBilling,
    network,
    foreground,
    clock: systemClock,
    // Hermes has no `crypto` global for uuid to find.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
