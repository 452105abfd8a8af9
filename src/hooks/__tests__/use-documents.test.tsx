import { waitFor } from "@testing-library/react-native";

import { actAndFlush, renderDataHook } from "@/src/hooks/__tests__/render-data-hook";
import {
  useCardSummaries,
  useDeletedDocuments,
  useDocument,
  useDocuments,
  useDocumentsById,
  useDocumentStore,
} from "@/src/hooks/use-documents";
import { buildCard, buildCards, buildScript } from "@/test-support/fakes/sample-documents";

const CARDS = [
  buildCard({ id: "power", name: "Power", updatedAt: "2026-08-02T00:00:00.000Z" }),
  buildCard({ id: "counter", name: "Counter", updatedAt: "2026-08-01T00:00:00.000Z" }),
];

async function renderCardNames() {
  const rendered = await renderDataHook(
    () => ({ store: useDocumentStore(), names: useCardSummaries().data?.map(({ name }) => name) }),
    { documents: CARDS },
  );
  await waitFor(() => expect(rendered.result.current.names).toEqual(["Power", "Counter"]));
  return rendered;
}

describe("useCardSummaries", () => {
  it("moves a saved card to the top without reading the list again", async () => {
    const { result, services } = await renderCardNames();
    services.databases.failStatements(/cardSummary IS NOT NULL/);
    await actAndFlush(() => result.current.store.saveDocument({ ...CARDS[1], name: "Counter GT" }));
    await waitFor(() => expect(result.current.names).toEqual(["Counter GT", "Power"]));
  });

  it("shows a card saved offline", async () => {
    const { result, services } = await renderCardNames();
    await actAndFlush(() => services.network.setOnline(false));
    await actAndFlush(() => result.current.store.saveDocument(buildCard({ name: "Iso" })));
    await waitFor(() => expect(result.current.names).toEqual(["Iso", "Power", "Counter"]));
  });

  it("inserts pulled cards in order of updatedAt", async () => {
    const { result, services } = await renderCardNames();
    await actAndFlush(() =>
      services.server.storeDocuments([
        buildCard({ id: "trap", name: "Trap", updatedAt: "2026-07-01T00:00:00.000Z" }),
        buildCard({ id: "iso", name: "Iso", updatedAt: "2026-08-01T12:00:00.000Z" }),
        buildCard({ id: "toss", name: "Toss", updatedAt: "2026-07-02T00:00:00.000Z" }),
      ]),
    );
    const expectedNames = ["Power", "Iso", "Counter", "Toss", "Trap"];
    await waitFor(() => expect(result.current.names).toEqual(expectedNames));
  });

  it("drops a deleted card", async () => {
    const { result } = await renderCardNames();
    await actAndFlush(() => result.current.store.deleteDocuments(["power"]));
    await waitFor(() => expect(result.current.names).toEqual(["Counter"]));
  });
});

describe("useDocument", () => {
  it("returns null for a document of another kind", async () => {
    const { result } = await renderDataHook(() => useDocument("script", "power").data, {
      documents: CARDS,
    });
    await waitFor(() => expect(result.current).toBeNull());
  });

  it("returns a document that is pulled after the first read found none", async () => {
    const { result, services } = await renderDataHook(() => useDocument("card", "card-1").data);
    await waitFor(() => expect(result.current).toBeNull());
    await actAndFlush(() => services.server.storeDocuments([buildCard({ name: "Iso" })]));
    await waitFor(() => expect(result.current?.name).toBe("Iso"));
  });
});

it("useDocumentsById omits unknown and deleted ids", async () => {
  const { result } = await renderDataHook(
    () => useDocumentsById("card", ["card-2", "card-9", "gone"]).data,
    { documents: [...buildCards(2), buildCard({ id: "gone", deleted: true })] },
  );
  await waitFor(() => expect([...result.current.keys()]).toEqual(["card-2"]));
});

it("a deleted script moves from useDocuments to useDeletedDocuments", async () => {
  const { result } = await renderDataHook(
    () => ({
      store: useDocumentStore(),
      scripts: useDocuments("script").data,
      deleted: useDeletedDocuments("script").data,
    }),
    { documents: [buildScript()] },
  );
  await waitFor(() => expect(result.current.scripts).toHaveLength(1));
  await actAndFlush(() => result.current.store.deleteDocuments(["script-1"]));
  await waitFor(() =>
    expect(result.current).toMatchObject({ scripts: [], deleted: [{ name: "Tuesday Team" }] }),
  );
});
