/** The HTTP contract, as the app's API client sees it. It runs on the fake server and on Django. */
import { randomUUID } from "node:crypto";

import type { ApiClient } from "@/src/services/api/api.client";
import { TEST_CODE } from "@/test-support/fakes/fake-server";
import { buildCard, buildCards, buildFront } from "@/test-support/fakes/sample-documents";

type ContractOptions = {
  /** Declares a test of Jest or Playwright, and runs `body` with a client of its server. */
  test(name: string, body: (api: ApiClient) => Promise<void>): void;
  expect: (actual: unknown) => any;
};

const EARLY = "2026-01-01T10:00:00.000Z";
const MIDDLE = "2026-01-01T11:00:00.000Z";
const LATE = "2026-01-01T12:00:00.000Z";

/** Signs in a new account, on the plan of `productId` unless that is `null`. */
async function signUp(api: ApiClient, productId: string | null = "state.monthly") {
  const email = `contract-${randomUUID()}@example.test`;
  await api.requestCode(email);
  const { token } = await api.verifyCode(email, TEST_CODE);
  if (productId) await api.verifyPurchase(token, { productId, receipt: "dev:success" });
  return {
    email,
    token,
    push: async (deviceId: string, ...documents) =>
      (await api.pushDocuments(token, { deviceId, documents })).results,
    pull: (cursor: string | null = null) => api.pullDocuments(token, cursor),
    listHistory: async () =>
      (await api.listRevisions(token, "card-1")).revisions.map(
        ({ reason, document }) => `${document.name} ${reason}`,
      ),
  };
}

function buildEdit(name: string, updatedAt: string, editNumber = 1, baseUpdatedAt?: string) {
  return { ...buildCard({ name, updatedAt }), editNumber, baseUpdatedAt };
}

function defineAccountTests({ test, expect }: ContractOptions) {
  test("a code works once", async (api) => {
    const { email } = await signUp(api, null);
    await expect(api.verifyCode(email, TEST_CODE)).rejects.toMatchObject({
      status: 401,
      code: "invalid_code",
    });
  });

  test("a new account has no plan", async (api) => {
    const { entitlement } = await api.getAccount((await signUp(api, null)).token);
    expect(entitlement).toMatchObject({ tier: "none", status: "expired" });
  });

  test("a renewal leaves the old token valid", async (api) => {
    const { token, email } = await signUp(api, null);
    await api.renewToken(token);
    expect((await api.getAccount(token)).user.email).toBe(email);
  });

  test("a sign-out revokes a renewed token too", async (api) => {
    const { token } = await signUp(api, null);
    const renewed = await api.renewToken(token);
    await api.signOut(token);
    await expect(api.getAccount(renewed.token)).rejects.toMatchObject({ status: 401 });
  });

  test("a deleted account's token is refused", async (api) => {
    const { token, pull } = await signUp(api, null);
    await api.deleteAccount(token);
    await expect(pull()).rejects.toMatchObject({ status: 401, code: "account_deleted" });
  });

  test("a forged receipt is refused", async (api) => {
    const { token } = await signUp(api, null);
    const purchase = api.verifyPurchase(token, { productId: "world.yearly", receipt: "forged" });
    await expect(purchase).rejects.toMatchObject({ status: 400, code: "invalid_receipt" });
  });

  test("an expired plan can pull but not push", async (api) => {
    const { token, push, pull } = await signUp(api);
    await push("phone", buildCard());
    await api.verifyPurchase(token, { productId: "state.monthly", receipt: "dev:expired" });
    await expect(push("phone", buildCard())).rejects.toMatchObject({ status: 403 });
    expect((await pull()).documents).toHaveLength(1);
  });

  test("restoring an expired purchase keeps the plan", async (api) => {
    const { token } = await signUp(api);
    const request = { productId: "world.yearly", receipt: "dev:expired", isRestore: true };
    expect(await api.verifyPurchase(token, request)).toMatchObject({
      tier: "state",
      status: "trial",
    });
  });

  test("two accounts with the same document id keep separate documents", async (api) => {
    const [first, second] = [await signUp(api), await signUp(api)];
    await first.push("phone", buildEdit("First", EARLY));
    await second.push("phone", buildEdit("Second", LATE));
    expect((await first.pull()).documents).toMatchObject([{ name: "First" }]);
  });
}

function defineMergeTests({ test, expect }: ContractOptions) {
  test("an edit of the current version is stored above it, whatever its clock", async (api) => {
    const { push } = await signUp(api);
    await push("phone", buildEdit("First", LATE));
    expect(await push("laptop", buildEdit("Second", EARLY, 1, LATE))).toMatchObject([
      { status: "stored", updatedAt: "2026-01-01T12:00:00.001Z", conflictCount: 0 },
    ]);
  });

  test("a second edit from the same device is no conflict", async (api) => {
    const { push, listHistory } = await signUp(api);
    await push("phone", buildEdit("First", EARLY, 1));
    await push("phone", buildEdit("Second", LATE, 2));
    expect(await listHistory()).toEqual(["First replaced"]);
  });

  test("the later edit wins a conflict", async (api) => {
    const { push, listHistory } = await signUp(api);
    await push("phone", buildEdit("Earlier", EARLY));
    const results = await push("laptop", buildEdit("Later", LATE));
    expect(results).toMatchObject([{ status: "stored", conflictCount: 1 }]);
    expect(await listHistory()).toEqual(["Earlier superseded"]);
  });

  test("a tie keeps the stored version and archives the other", async (api) => {
    const { push, listHistory } = await signUp(api);
    await push("phone", buildEdit("Stored", MIDDLE));
    expect(await push("laptop", buildEdit("Tied", MIDDLE))).toMatchObject([
      { status: "superseded", document: { name: "Stored", conflictCount: 1 } },
    ]);
    expect(await listHistory()).toEqual(["Tied superseded"]);
  });

  test("a lost conflict makes the document appear in the next pull", async (api) => {
    const { push, pull } = await signUp(api);
    await push("phone", buildEdit("Later", LATE));
    const { cursor } = await pull();
    await push("laptop", buildEdit("Earlier", EARLY));
    expect((await pull(cursor)).documents).toMatchObject([{ name: "Later", conflictCount: 1 }]);
  });

  test("a retry of the current version changes nothing", async (api) => {
    const { push, pull } = await signUp(api);
    await push("phone", buildEdit("First", EARLY));
    const { cursor } = await pull();
    expect(await push("phone", buildEdit("First", EARLY))).toMatchObject([{ status: "stored" }]);
    expect((await pull(cursor)).documents).toEqual([]);
  });

  test("a retry of a replaced version returns the current one, without a conflict", async (api) => {
    const { push } = await signUp(api);
    await push("phone", buildEdit("First", EARLY));
    await push("laptop", buildEdit("Second", MIDDLE, 1, EARLY));
    expect(await push("phone", buildEdit("First", EARLY))).toMatchObject([
      { status: "superseded", document: { name: "Second", conflictCount: 0 } },
    ]);
  });

  test("a clock far ahead is clamped to the server's time", async (api) => {
    const { push, pull } = await signUp(api);
    await push("phone", buildEdit("Future", "2999-01-01T00:00:00.000Z"));
    const { documents, serverTime } = await pull();
    expect(Date.parse(documents[0].updatedAt)).toBeLessThanOrEqual(Date.parse(serverTime));
  });
}

function defineLimitTests({ test, expect }: ContractOptions) {
  test("each unusable document is rejected alone", async (api) => {
    const results = await (
      await signUp(api)
    ).push(
      "phone",
      { ...buildCard({ id: "unnamed" }), name: "" },
      { ...buildCard({ id: "unknown" }), kind: "gamePlan" },
      { ...buildCard({ id: "newer" }), schemaVersion: 2 },
      buildCard(),
      buildCard(),
    );
    expect(results.map((result) => result.code ?? result.status)).toEqual([
      "invalid_document",
      "unknown_kind",
      "unsupported_schema_version",
      "stored",
      "duplicate_id",
    ]);
  });

  test("the eleventh front of a State plan is stored only after a deletion", async (api) => {
    const { push } = await signUp(api);
    const fronts = Array.from({ length: 11 }, (_, index) => ({
      ...buildFront({ id: `front-${index}`, updatedAt: EARLY }),
      editNumber: index + 1,
    }));
    expect((await push("phone", ...fronts))[10]).toMatchObject({ code: "limit_reached" });
    const results = await push(
      "phone",
      { ...fronts[0], deleted: true, editNumber: 12 },
      fronts[10],
    );
    expect(results).toMatchObject([{ status: "stored" }, { status: "stored" }]);
  });

  test("a batch of 201 documents is refused", async (api) => {
    const { push } = await signUp(api);
    await expect(push("phone", ...buildCards(201))).rejects.toMatchObject({ status: 400 });
  });
}

function definePullTests({ test, expect }: ContractOptions) {
  test("a pull returns a document exactly as it was pushed", async (api) => {
    const { push, pull } = await signUp(api);
    const card = buildCard({ notes: `<b>&" é 🏈`, updatedAt: EARLY });
    await push("phone", { ...card, editNumber: 1 });
    expect((await pull()).documents).toEqual([{ ...card, conflictCount: 0 }]);
  });

  test("an old offline edit reaches a device that has pulled since", async (api) => {
    const { push, pull } = await signUp(api);
    await push("laptop", buildCard({ id: "recent", updatedAt: LATE }));
    const { cursor } = await pull();
    await push("phone", buildCard({ id: "old", updatedAt: EARLY }));
    expect((await pull(cursor)).documents).toMatchObject([{ id: "old" }]);
  });

  test("201 documents arrive in two pages", async (api) => {
    const { push, pull } = await signUp(api);
    await push("phone", ...buildCards(200));
    await push("phone", buildCard({ id: "last" }));
    const firstPage = await pull();
    expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 1 });
    expect(await pull(firstPage.cursor)).toMatchObject({
      hasMore: false,
      documents: [{ id: "last" }],
    });
  });

  test("a document that never synced has no history", async (api) => {
    await expect((await signUp(api)).listHistory()).rejects.toMatchObject({ status: 404 });
  });

  test("the event socket reports its authentication, and then a push", async (api) => {
    const { token, push } = await signUp(api);
    const events: string[] = [];
    let resolveEvent: (value?: unknown) => void;
    const waitForEvent = () => new Promise((resolve) => (resolveEvent = resolve));
    const closeSocket = api.openEventSocket(token, {
      onMessage: () => resolveEvent(events.push("message")),
      onClose: () => resolveEvent(events.push("close")),
    });
    await waitForEvent();
    await Promise.all([waitForEvent(), push("phone", buildCard())]);
    closeSocket();
    expect(events).toEqual(["message", "message"]);
  });
}

export function defineContractTests(options: ContractOptions) {
  defineAccountTests(options);
  defineMergeTests(options);
  defineLimitTests(options);
  definePullTests(options);
}
