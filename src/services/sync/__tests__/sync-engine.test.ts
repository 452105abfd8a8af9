import { flushPromises } from "@/test-support/fakes/fake-clock";
import { createErrorResponse } from "@/test-support/fakes/fake-routes";
import { buildCard, buildCards, buildFront } from "@/test-support/fakes/sample-documents";
import {
  type Device,
  restartDevice,
  startDevice,
  startSecondDevice,
} from "@/test-support/fakes/start-device";

async function saveAndSync(device: Device, ...documents) {
  await device.store.saveDocuments(documents);
  await flushPromises();
}

function listServerNames({ server }: Device) {
  return server.listDocuments("card").map((card) => card.name);
}

function listBatchSizes({ network }: Device) {
  const pushes = network.requests.filter((request) => request.path === "/sync/push");
  return pushes.map((request) => JSON.parse(request.body).documents.length);
}

function interceptPushes({ network }: Device, interceptor) {
  network.interceptor = (request, forward) =>
    request.path === "/sync/push" ? interceptor(request, forward) : forward();
}

describe("pushing", () => {
  it("delivers a saved card to a second device without waiting for a poll", async () => {
    const phone = await startDevice();
    const laptop = await startSecondDevice(phone);
    await saveAndSync(phone, buildCard());
    expect(laptop.listCardNames()).toEqual(["Power Rt"]);
  });

  it("counts offline changes as pending", async () => {
    const device = await startDevice();
    await device.setOnline(false);
    await saveAndSync(device, ...buildCards(2));
    expect(device.getStatus()).toMatchObject({ pendingCount: 2, isOffline: true });
  });

  it("splits 450 documents into batches of at most 200", async () => {
    const device = await startDevice();
    await saveAndSync(device, ...buildCards(450));
    expect(listBatchSizes(device)).toEqual([200, 200, 50]);
  });

  it("limits a batch to 1 MB", async () => {
    const device = await startDevice();
    const alignmentsByFormation = { ["f".repeat(400_000)]: [] };
    const fronts = ["a", "b", "c"].map((id) => buildFront({ id, alignmentsByFormation }));
    await saveAndSync(device, ...fronts);
    expect(listBatchSizes(device)).toEqual([2, 1]);
  });

  it("halves a batch that timed out", async () => {
    const device = await startDevice();
    interceptPushes(device, (request, forward) =>
      JSON.parse(request.body).documents.length > 4 ? new Promise(() => {}) : forward(),
    );
    await saveAndSync(device, ...buildCards(8));
    await device.clock.advance(11_000);
    expect(listBatchSizes(device)).toEqual([8, 4, 4]);
  });

  it("uploads a 500 KB document at 25 KB/s, and then the one behind it", async () => {
    const device = await startDevice();
    interceptPushes(device, async (request, forward) => {
      await new Promise((resolve) => device.clock.startTimer(resolve, request.body.length / 25));
      return forward();
    });
    const front = buildFront({ alignmentsByFormation: { ["f".repeat(500_000)]: [] } });
    await saveAndSync(device, front, buildCard());
    await device.clock.advance(120_000);
    expect(device.getStatus().pendingCount).toBe(0);
  });

  it("keeps an edit made after the phone was restored from a backup", async () => {
    const phone = await startDevice({ documents: [buildCard()] });
    const [[databaseName, database]] = phone.databases.files;
    const backup = database.export();
    await saveAndSync(phone, buildCard({ name: "First" }));
    await saveAndSync(phone, buildCard({ name: "Second" }));
    await phone.session.close();
    await phone.clock.advance(60_000);
    phone.databases.importFile(databaseName, backup);
    await saveAndSync(await restartDevice(phone), buildCard({ name: "After the restore" }));
    expect(listServerNames(phone)).toEqual(["After the restore"]);
  });

  it("keeps an edit that is made during its own push", async () => {
    const device = await startDevice();
    interceptPushes(device, async (_request, forward) => {
      device.network.interceptor = null;
      await device.store.saveDocument(buildCard({ name: "Second" }));
      return forward();
    });
    await saveAndSync(device, buildCard({ name: "First" }));
    expect([device.listCardNames(), listServerNames(device)]).toEqual([["Second"], ["Second"]]);
  });

  it("does not let the retry of a lost response replace a later edit", async () => {
    const phone = await startDevice();
    const laptop = await startSecondDevice(phone);
    interceptPushes(phone, (_request, forward) => {
      phone.network.setOnline(false);
      forward();
      throw new Error("The response was lost.");
    });
    await saveAndSync(phone, buildCard({ name: "Phone" }));
    await saveAndSync(laptop, buildCard({ name: "Laptop" }));
    phone.network.interceptor = null;
    await phone.setOnline(true);
    expect([phone.listCardNames(), listServerNames(phone)]).toEqual([["Laptop"], ["Laptop"]]);
  });

  it("stamps an edit with the server's time on a device whose clock is a day behind", async () => {
    const { server, clock } = await startDevice();
    const slowClock = { ...clock, now: () => clock.now() - 86_400_000 };
    const { store } = await startDevice({ server, clock: slowClock });
    expect((await store.saveDocument(buildCard())).updatedAt).toBe("2026-09-01T12:00:00.000Z");
  });
});

describe("refusals", () => {
  it("lists a custom over the plan's limit as rejected, and syncs the other documents", async () => {
    const device = await startDevice({ plan: { tier: "division" } });
    await saveAndSync(device, buildFront(), buildCard());
    expect(device.getStatus().rejectedDocuments).toMatchObject([
      { name: "Tiger", rejectionCode: "limit_reached" },
    ]);
    expect(listServerNames(device)).toEqual(["Power Rt"]);
  });

  it("sends a custom again after an upgrade", async () => {
    const device = await startDevice({ plan: { tier: "division" } });
    await saveAndSync(device, buildFront());
    device.server.setPlan({ tier: "state" });
    await flushPromises();
    expect(device.getStatus()).toMatchObject({ pendingCount: 0, rejectedDocuments: [] });
  });

  it("does not send again a document that was refused for its size", async () => {
    const device = await startDevice();
    interceptPushes(device, () => ({ status: 413 }));
    await saveAndSync(device, buildCard());
    await device.account.sync.syncNow();
    expect(listBatchSizes(device)).toEqual([1]);
    expect(device.getStatus().rejectedDocuments).toMatchObject([
      { rejectionCode: "document_too_large" },
    ]);
  });

  it("keeps the queue and asks for a plan after a 403", async () => {
    const device = await startDevice({ plan: null });
    await saveAndSync(device, buildCard());
    expect(device.getStatus()).toMatchObject({ isPlanRequired: true, pendingCount: 1 });
  });

  it("pulls although the push fails, without replacing the pending card", async () => {
    const device = await startDevice();
    interceptPushes(device, () => createErrorResponse(500, "server_error"));
    await saveAndSync(device, buildCard({ name: "Pending" }));
    device.server.storeDocuments([buildCard({ name: "Remote" }), buildCard({ id: "other" })]);
    await flushPromises();
    expect(device.listCardNames().sort()).toEqual(["Pending", "Power Rt"]);
  });

  it("receives a later version that a pull skipped, once the push is answered", async () => {
    const device = await startDevice();
    interceptPushes(device, () => createErrorResponse(500, "server_error"));
    await saveAndSync(device, buildCard({ name: "Pending" }));
    const updatedAt = "2026-09-01T12:00:01.000Z";
    device.server.storeDocuments([buildCard({ name: "Remote", updatedAt })]);
    await flushPromises();
    device.network.interceptor = null;
    await device.account.sync.syncNow();
    expect(device.listCardNames()).toEqual(["Remote"]);
  });

  it("reports a series of server errors once", async () => {
    const device = await startDevice();
    device.network.interceptor = () => createErrorResponse(500, "server_error");
    await device.clock.advance(120_000);
    expect(device.crashReporter.reports).toMatchObject([
      { source: "sync", error: { status: 500 } },
    ]);
  });

  it("reports nothing while offline", async () => {
    const device = await startDevice();
    await device.setOnline(false);
    await device.clock.advance(120_000);
    expect(device.crashReporter.reports).toEqual([]);
  });
});

describe("conflicts", () => {
  async function editOnBothDevices() {
    const phone = await startDevice({ documents: [buildCard()] });
    const laptop = await startSecondDevice(phone);
    await phone.setOnline(false);
    await phone.clock.advance(1000);
    await saveAndSync(phone, buildCard({ name: "Earlier" }));
    await phone.clock.advance(1000);
    await saveAndSync(laptop, buildCard({ name: "Later" }));
    await phone.setOnline(true);
    return { phone, laptop };
  }

  it("keeps the later edit", async () => {
    expect((await editOnBothDevices()).phone.listCardNames()).toEqual(["Later"]);
  });

  it("tells both devices", async () => {
    const { phone, laptop } = await editOnBothDevices();
    expect(phone.getStatus().conflicts).toMatchObject([{ id: "card-1", name: "Later" }]);
    expect(laptop.getStatus().conflicts).toMatchObject([{ id: "card-1", name: "Later" }]);
  });

  it("does not repeat an acknowledged conflict after a restart", async () => {
    const { phone } = await editOnBothDevices();
    await phone.account.sync.acknowledgeConflicts(["card-1"]);
    expect((await restartDevice(phone)).getStatus().conflicts).toEqual([]);
  });

  it("does not tell a new device about an old conflict", async () => {
    const { phone } = await editOnBothDevices();
    expect((await startSecondDevice(phone)).getStatus().conflicts).toEqual([]);
  });

  it("detects a save from an editor that was open while another version arrived", async () => {
    const phone = await startDevice({ documents: [buildCard()] });
    const [openCard] = await phone.store.getDocuments(["card-1"]);
    await saveAndSync(await startSecondDevice(phone), buildCard({ name: "Laptop" }));
    await saveAndSync(phone, { ...openCard, name: "Phone" });
    expect(phone.getStatus().conflicts).toMatchObject([{ name: "Phone" }]);
  });

  it("sees no conflict in two saves from one open editor", async () => {
    const phone = await startDevice({ documents: [buildCard()] });
    const [openCard] = await phone.store.getDocuments(["card-1"]);
    await saveAndSync(phone, { ...openCard, name: "First" });
    await saveAndSync(phone, { ...openCard, name: "Second" });
    expect(phone.getStatus().conflicts).toEqual([]);
  });
});
