import { randomUUID } from "node:crypto";
import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers";

import { notifyManager, timeoutManager } from "@tanstack/react-query";

import { createApiClient } from "@/src/services/api/api.client";
import { writeCredentials } from "@/src/services/session/credentials";
import { createSessionService } from "@/src/services/session/session.service";
import { getDatabaseName } from "@/src/services/storage/document-store.service";
import type { DocumentKind, DocumentOfKind } from "@/src/types/document.types";
import type { Services } from "@/src/types/services.types";
import type { DocumentInput } from "@/src/types/storage.types";
import { createFakeClock, type FakeClock, flushPromises } from "@/test-support/fakes/fake-clock";
import { createFakeDatabases, selectRows } from "@/test-support/fakes/fake-databases";
import * as device from "@/test-support/fakes/fake-device";
import { formatTime } from "@/test-support/fakes/fake-document-collection";
import { FAKE_API_URL, FakeNetwork } from "@/test-support/fakes/fake-network";
import { type FakePlan, FakeServer, TEST_EMAIL } from "@/test-support/fakes/fake-server";
import { completeDocument } from "@/test-support/fakes/sample-documents";

// react-query's cache expiry timers would keep Jest running for minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

// Its default is a timer, which would render after `act(flushPromises)` has ended.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

export type FakeServicesOptions = {
  /** Defaults to true. */
  isSignedIn?: boolean;
  /** Defaults to the World tier, unless `server` is given. `null` is an account without a plan. */
  plan?: FakePlan | null;
  /** Already synced when signed in. Without `updatedAt`, the first is the most recent. */
  documents?: DocumentInput[];
  /** The server of other fake services, to make these a second device. */
  server?: FakeServer;
  clock?: FakeClock;
};

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Opens the stored session as the app does at launch, and waits for its first sync. */
export async function startSession(services: Services) {
  const session = createSessionService(services);
  await session.actions.restoreSession();
  await flushPromises();
  const getAccount = () => {
    const state = session.state.getState();
    if (state.status !== "signedIn") throw new Error(`The session status is "${state.status}".`);
    return state.account;
  };
  return { ...session, getAccount };
}

/** One device. Mounting the app again with the same object simulates a restart. */
export async function createFakeServices(options: FakeServicesOptions = {}) {
  const { isSignedIn = true, documents = [] } = options;
  const { plan = options.server ? null : { tier: "world" as const } } = options;
  const clock = options.clock ?? createFakeClock(options.server?.clock.now());
  const server = options.server ?? new FakeServer(clock);
  const network = new FakeNetwork(server);
  const databases = await createFakeDatabases();
  const { fetch, createSocket } = network;
  const services = {
    api: createApiClient({ apiUrl: FAKE_API_URL, clock, fetch, createSocket }),
    databases,
    tokenStorage: new device.FakeTokenStorage(),
    keyValueStorage: new device.FakeKeyValueStorage(),
    billing: new device.FakeBilling(),
    passkeys: new device.FakePasskeys(),
    printer: new device.FakePrinter(),
    filePicker: new device.FakeFilePicker(),
    fileSharing: new device.FakeFileSharing(),
    keyboardShortcuts: device.createFakeKeyboard(),
    mouseWheel: device.createFakeMouseWheel(),
    network,
    foreground: device.createFakeForeground(),
    clock,
    createId: (): string => randomUUID(),
    crashReporter: new device.FakeCrashReporter(),
  } satisfies Services;

  if (plan) server.setPlan(plan);
  server.storeDocuments(
    documents.map((input, index) => completeDocument(input, formatTime(clock.now() - index - 1))),
  );
  if (isSignedIn) {
    const credentials = { ...server.startSession(server.getAccount()), issuedAt: clock.now() };
    await writeCredentials(services.tokenStorage, credentials);
    await (await startSession(services)).close();
    network.requests.length = 0;
  }

  /** The documents in the device database, including deleted ones, most recently updated first. */
  function listDeviceDocuments<Kind extends DocumentKind>(kind: Kind, email = TEST_EMAIL) {
    const database = databases.files.get(getDatabaseName(server.getAccount(email).user.id));
    const sql = "SELECT body FROM documents WHERE kind = ? ORDER BY updatedAt DESC, rowid DESC";
    const rows = database ? selectRows<{ body: string }>(database, sql, [kind]) : [];
    return rows.map((row): DocumentOfKind<Kind> => JSON.parse(row.body));
  }

  return { ...services, server, listDeviceDocuments };
}
