import { MAX_ALIGNMENTS } from "@/src/generated/limits.gen";
import {
  buildCard,
  buildCards,
  buildFront,
  buildScript,
} from "@/test-support/fakes/sample-documents";
import { restartDevice, startDevice } from "@/test-support/fakes/start-device";

const [QUARTERBACK] = buildCard().players;

async function startOfflineDevice(documents = []) {
  const device = await startDevice({ documents });
  await device.setOnline(false);
  return device;
}

describe("saving", () => {
  it("keeps a card saved offline across a restart", async () => {
    const device = await startOfflineDevice();
    await device.store.saveDocument(buildCard({ name: `Trips "Rt" é'; --` }));
    const { store } = await restartDevice(device);
    expect(await store.getDocuments(["card-1"])).toMatchObject([{ name: `Trips "Rt" é'; --` }]);
  });

  it("renders the card's thumbnail", async () => {
    const { store } = await startOfflineDevice();
    const card = await store.saveDocument(buildCard({ thumbnail: "stale" }));
    expect(card.thumbnail).toMatch(/^<svg.*>Q<\/text>/s);
  });

  it("keeps createdAt on a later save", async () => {
    const { store, clock } = await startOfflineDevice();
    await store.saveDocument(buildCard());
    await clock.advance(60_000);
    expect(
      await store.saveDocument(buildCard({ createdAt: "2001-01-01T00:00:00Z" })),
    ).toMatchObject({
      createdAt: "2026-09-01T12:00:00.000Z",
      updatedAt: "2026-09-01T12:01:00.000Z",
    });
  });

  it("raises updatedAt by 1 ms when the clock is not ahead of the previous value", async () => {
    const { store } = await startOfflineDevice([buildCard({ updatedAt: "2026-09-01T12:03:00Z" })]);
    expect((await store.saveDocument(buildCard())).updatedAt).toBe("2026-09-01T12:03:00.001Z");
  });

  it("writes nothing when one document of a batch is invalid", async () => {
    const { store } = await startOfflineDevice();
    const cards = [buildCard(), { ...buildCard({ id: "card-2" }), name: "" }];
    await expect(store.saveDocuments(cards)).rejects.toMatchObject({ reason: "invalid" });
    expect(await store.listCardSummaries()).toEqual([]);
  });

  it("rolls back the document when a later statement of the transaction fails", async () => {
    const { store, databases } = await startOfflineDevice();
    databases.failStatements(/INTO metadata/);
    await expect(store.saveDocument(buildCard())).rejects.toThrow("disk is full");
    expect(await store.getDocuments(["card-1"])).toEqual([]);
  });

  const twelvePlayers = [..."ABCDEFGHIJKL"].map((slotId) => ({ ...QUARTERBACK, slotId }));
  it.each([
    ["a 61-character name", { name: "x".repeat(61) }, "tooLarge"],
    ["a NUL character", { notes: "a\0b" }, "invalid"],
    ["an unpaired surrogate", { notes: "🏈".slice(0, 1) }, "invalid"],
    ["a NaN coordinate", { players: [{ ...QUARTERBACK, x: NaN }] }, "invalid"],
    ["a repeated slotId", { players: [QUARTERBACK, QUARTERBACK] }, "invalid"],
    ["12 players on a team", { players: twelvePlayers }, "invalid"],
  ])("refuses a card with %s", async (_description, fields, reason) => {
    const { store } = await startOfflineDevice();
    await expect(store.saveDocument({ ...buildCard(), ...fields })).rejects.toMatchObject({
      reason,
    });
  });

  it("accepts an emoji and a typed surrogate escape", async () => {
    const { store } = await startOfflineDevice();
    const card = await store.saveDocument({ ...buildCard(), notes: "🏈 \\ud83c" });
    expect(card.notes).toBe("🏈 \\ud83c");
  });

  it("refuses a document over the byte limit", async () => {
    const { store } = await startOfflineDevice();
    const row = { id: "row", seq: 1, cardId: "card", hash: "M", situation: "" };
    const rows = Array(5000).fill({ ...row, notes: "é".repeat(500) });
    await expect(store.saveDocument({ ...buildScript(), rows })).rejects.toMatchObject({
      reason: "tooLarge",
    });
  });

  it("refuses a front with too many alignments", async () => {
    const { store } = await startOfflineDevice();
    const entries = Array.from({ length: MAX_ALIGNMENTS + 1 }, (_, index) => [`f${index}`, []]);
    const front = { ...buildFront(), alignmentsByFormation: Object.fromEntries(entries) };
    await expect(store.saveDocument(front)).rejects.toMatchObject({ reason: "tooLarge" });
  });
});

describe("a long save", () => {
  afterEach(() => jest.restoreAllMocks());

  /** Each card advances `performance.now` by `milliseconds`. */
  function* generateSlowCards(cardCount, milliseconds) {
    const getTime = jest.spyOn(performance, "now");
    for (const [index, card] of buildCards(cardCount).entries()) {
      getTime.mockReturnValue(index * milliseconds);
      yield card;
    }
  }

  async function listProgressCounts(inputs, phase) {
    const { store } = await startOfflineDevice();
    const reports = [];
    await store.saveDocuments(inputs, (progress) => reports.push(progress));
    return reports
      .filter((report) => report.phase === phase)
      .map((report) => report.completedCount);
  }

  it("reports the prepared documents every 100 ms", async () => {
    jest.spyOn(performance, "now").mockReturnValue(0);
    expect(await listProgressCounts(generateSlowCards(10, 25), "preparing")).toEqual([4, 8]);
  });

  it("reports the written documents before each statement", async () => {
    expect(await listProgressCounts(buildCards(450), "writing")).toEqual([0, 200, 400]);
  });

  it("commits another save between two time slices", async () => {
    const { store } = await startOfflineDevice();
    const commitSizes = [];
    store.subscribeToChanges((changes) => commitSizes.push(changes.length));
    jest.spyOn(performance, "now").mockReturnValue(0);
    await Promise.all([
      store.saveDocuments(generateSlowCards(3, 100)),
      store.saveDocument(buildScript()),
    ]);
    expect(commitSizes).toEqual([1, 3]);
  });

  it("rolls back its earlier statements when a later document is refused", async () => {
    const { store } = await startOfflineDevice([buildScript({ id: "card-450" })]);
    await expect(store.saveDocuments(buildCards(450))).rejects.toMatchObject({
      reason: "unreadable",
    });
    expect(await store.listCardSummaries()).toEqual([]);
  });
});

describe("updateDocument", () => {
  it("applies concurrent updates one after another", async () => {
    const { store } = await startOfflineDevice([buildScript({ name: "A" })]);
    const appendToName = (suffix) =>
      store.updateDocument("script", "script-1", (script) => ({
        ...script,
        name: script.name + suffix,
      }));
    await Promise.all([appendToName("B"), appendToName("C")]);
    expect(await store.listDocuments("script")).toMatchObject([{ name: "ABC" }]);
  });

  it("rejects for a deleted document", async () => {
    const { store } = await startOfflineDevice([buildScript({ deleted: true })]);
    const update = store.updateDocument("script", "script-1", (script) => script);
    await expect(update).rejects.toMatchObject({ reason: "missing" });
  });
});

describe("listCardSummaries", () => {
  it("lists the most recently updated card first", async () => {
    const { store } = await startOfflineDevice([
      buildCard({ id: "middle", updatedAt: "2026-08-02T00:00:00.000Z" }),
      buildCard({ id: "newest", updatedAt: "2026-08-03T00:00:00.000Z" }),
      buildCard({ id: "oldest", updatedAt: "2026-08-01T00:00:00.000Z" }),
    ]);
    const summaries = await store.listCardSummaries();
    expect(summaries.map((summary) => summary.id)).toEqual(["newest", "middle", "oldest"]);
  });

  it("holds no drawing", async () => {
    const { store } = await startOfflineDevice([buildCard()]);
    expect((await store.listCardSummaries())[0]).not.toHaveProperty("players");
  });
});

describe("deleting", () => {
  it("moves a card from the summaries to the deleted documents", async () => {
    const { store } = await startOfflineDevice([buildCard()]);
    await store.deleteDocuments(["card-1", "unknown"]);
    expect(await store.listCardSummaries()).toEqual([]);
    expect(await store.listDeletedDocuments("card")).toMatchObject([{ name: "Power Rt" }]);
  });

  it("restores a card with its drawing", async () => {
    const { store } = await startOfflineDevice([buildCard({ deleted: true })]);
    await store.restoreDocuments(["card-1"]);
    expect(await store.getDocuments(["card-1"])).toMatchObject([
      { deleted: false, players: [{ slotId: "Q" }] },
    ]);
  });
});

it("gives each of several simultaneous reads only its own documents", async () => {
  const { store } = await startOfflineDevice(buildCards(3));
  const results = await Promise.all([
    store.getDocuments(["card-1"]),
    store.getDocuments(["card-3"]),
  ]);
  expect(results).toMatchObject([[{ id: "card-1" }], [{ id: "card-3" }]]);
});

it("creates the database with 32 KB pages", async () => {
  const { databases } = await startOfflineDevice();
  const [database] = databases.files.values();
  expect(database.exec("PRAGMA page_size")[0].values).toEqual([[32_768]]);
});
