import { flushPromises } from "@/test-support/fakes/fake-clock";
import { createFakeServices, startSession } from "@/test-support/fakes/fake-services";
import { TEST_CODE, TEST_EMAIL } from "@/test-support/fakes/fake-server";
import { buildCard, buildCards } from "@/test-support/fakes/sample-documents";
import { startDevice, startSecondDevice } from "@/test-support/fakes/start-device";

describe("the first sync", () => {
  async function interruptFirstSync() {
    const services = await createFakeServices({ isSignedIn: false, documents: buildCards(450) });
    services.network.interceptor = ({ path }, forward) =>
      path.includes("since") ? Promise.reject(new Error("The connection broke.")) : forward();
    const session = await startSession(services);
    await session.actions.requestCode(TEST_EMAIL);
    await session.actions.signInWithCode(TEST_EMAIL, TEST_CODE);
    await flushPromises();
    return { services, session };
  }

  it("shows its progress", async () => {
    const { session } = await interruptFirstSync();
    expect(session.getAccount().sync.status.getState()).toMatchObject({
      lastSyncedAt: null,
      firstSyncProgress: { completedCount: 200, totalCount: 450 },
    });
  });

  it("resumes after a restart without pulling the first page again", async () => {
    const { services, session } = await interruptFirstSync();
    await session.close();
    services.network.interceptor = null;
    services.network.requests.length = 0;
    await startSession(services);
    expect(services.network.requests.map(({ path }) => path)).not.toContain("/sync/pull");
    expect(services.listDeviceDocuments("card")).toHaveLength(450);
  });
});

describe("a document from a newer app", () => {
  const newerCard = { ...buildCard({ id: "newer" }), schemaVersion: 2, players: "encoded" };
  const unknownKind = { ...buildCard({ id: "unknown" }), kind: "gamePlan" };

  async function pullNewerDocuments() {
    const device = await startDevice();
    device.server.storeDocuments([newerCard, unknownKind, buildCard()]);
    await flushPromises();
    return device;
  }

  it("is hidden and does not block the other documents", async () => {
    const { store } = await pullNewerDocuments();
    expect((await store.listCardSummaries()).map((card) => card.id)).toEqual(["card-1"]);
  });

  it("is stored untouched", async () => {
    const { store } = await pullNewerDocuments();
    const documents = (await store.listDocumentBodies()).map((body) => JSON.parse(body));
    expect(documents.slice(1)).toEqual([newerCard, unknownKind]);
  });

  it("cannot be overwritten", async () => {
    const { store } = await pullNewerDocuments();
    await expect(store.saveDocument(buildCard({ id: "newer" }))).rejects.toMatchObject({
      reason: "unreadable",
    });
  });
});

describe("after a restore of the server", () => {
  async function loseEdits(...documents) {
    const device = await startDevice({ documents: [buildCard({ name: "Backed up" })] });
    const restoreBackup = device.server.createBackup();
    await device.store.saveDocuments(documents);
    await flushPromises();
    restoreBackup();
    return device;
  }

  it("sends again the edits and the cards that the server lost, without a conflict", async () => {
    const device = await loseEdits(buildCard({ name: "Edited" }), buildCard({ id: "created" }));
    await device.clock.advance(30_000);
    const names = device.server.listDocuments("card").map((card) => card.name);
    expect(names).toEqual(["Edited", "Power Rt"]);
    expect(device.getStatus()).toMatchObject({ pendingCount: 0, conflicts: [] });
  });

  it("sends nothing that the server still has", async () => {
    const device = await loseEdits();
    await device.clock.advance(30_000);
    expect(device.network.requests.map(({ path }) => path)).not.toContain("/sync/push");
  });

  it("does not mistake another version with the same updatedAt for its own", async () => {
    const device = await loseEdits(buildCard({ name: "Lost" }));
    const [{ updatedAt }] = device.listDeviceDocuments("card");
    device.server.storeDocuments([buildCard({ name: "Other", updatedAt })]);
    await flushPromises();
    const { revisions } = device.server.getAccount().collection.entries["card-1"];
    expect(revisions).toMatchObject([{ document: { name: "Lost" } }]);
    expect(device.listCardNames()).toEqual(["Other"]);
  });

  it("puts a lost edit in the history when the card has changed since", async () => {
    const phone = await loseEdits(buildCard({ name: "Lost" }));
    await phone.setOnline(false);
    await phone.clock.advance(1000);
    await (await startSecondDevice(phone)).store.saveDocument(buildCard({ name: "Newer" }));
    await flushPromises();
    await phone.setOnline(true);
    const { document, revisions } = phone.server.getAccount().collection.entries["card-1"];
    expect([document.name, revisions[0].document.name]).toEqual(["Newer", "Lost"]);
  });
});
