import { waitFor } from "@testing-library/react-native";

import { useSession } from "@/src/context/SessionContext";
import { actAndFlush, renderDataHook } from "@/src/hooks/__tests__/render-data-hook";
import { usePurchase } from "@/src/hooks/use-billing";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useCardSummaries, useDocumentStore } from "@/src/hooks/use-documents";
import { useDrafts, useDraftService } from "@/src/hooks/use-drafts";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { useExportData } from "@/src/hooks/use-export-data";
import { useAddPasskey, usePasskeys, useRemovePasskey } from "@/src/hooks/use-passkeys";
import { useRestoreRevision, useRevisions } from "@/src/hooks/use-revisions";
import { useSettings } from "@/src/hooks/use-settings";
import { useSyncStatus } from "@/src/hooks/use-sync-status";
import { TEST_CODE } from "@/test-support/fakes/fake-server";
import { buildCard, buildFront } from "@/test-support/fakes/sample-documents";

describe("useCatalog", () => {
  const useCatalogAndStore = () => ({ catalog: useCatalog(), store: useDocumentStore() });

  it("shows a saved custom", async () => {
    const { result } = await renderDataHook(useCatalogAndStore);
    await actAndFlush(() => result.current.store.saveDocument(buildFront()));
    expect(result.current.catalog.getDisplayName("front", "front-1")).toBe("Tiger");
  });

  it("keeps its identity when a card is saved", async () => {
    const { result } = await renderDataHook(useCatalogAndStore);
    const { catalog, store } = result.current;
    await actAndFlush(() => store.saveDocument(buildCard()));
    expect(result.current.catalog).toBe(catalog);
  });
});

it("useSettings merges two concurrent updates into one document", async () => {
  const { result, services } = await renderDataHook(useSettings);
  const { updateSettings, defaultFieldOptions } = result.current;
  await actAndFlush(() =>
    Promise.all([
      updateSettings({ importPerspective: "defense" }),
      updateSettings({ defaultFieldOptions: { ...defaultFieldOptions, hashLevel: "pro" } }),
    ]),
  );
  expect(services.server.listDocuments("settings")).toMatchObject([
    { id: "settings", importPerspective: "defense", defaultFieldOptions: { hashLevel: "pro" } },
  ]);
});

describe("useEntitlement", () => {
  it("blocks edits when the grace period ends offline", async () => {
    const plan = { tier: "state", expiresInDays: -2.999 };
    const { result, services } = await renderDataHook(useEntitlement, { plan });
    expect(result.current.canEdit).toBe(true);
    await actAndFlush(() => services.network.setOnline(false));
    await actAndFlush(() => services.clock.advance(120_000));
    expect(result.current.canEdit).toBe(false);
  });

  it("shows a purchased plan", async () => {
    const { result } = await renderDataHook(
      () => ({ entitlement: useEntitlement(), purchase: usePurchase() }),
      { plan: null },
    );
    await actAndFlush(() => result.current.purchase.mutateAsync("state.yearly"));
    expect(result.current.entitlement).toMatchObject({ canEdit: true, customLimit: 10 });
  });
});

it("restores a revision as a new edit, without a conflict", async () => {
  const { result, services } = await renderDataHook(
    () => ({
      store: useDocumentStore(),
      revisions: { ...useRevisions("card-1") },
      restore: useRestoreRevision(),
      conflicts: useSyncStatus((status) => status.conflicts),
    }),
    { documents: [buildCard({ name: "Original" })] },
  );
  await actAndFlush(() => result.current.store.saveDocument(buildCard({ name: "Edited" })));
  await actAndFlush(() => result.current.revisions.refetch());
  await waitFor(() => expect(result.current.revisions.data).toHaveLength(1));
  await actAndFlush(() => result.current.restore.mutateAsync(result.current.revisions.data[0]));
  expect(services.server.listDocuments("card")).toMatchObject([{ name: "Original" }]);
  expect(result.current.conflicts).toEqual([]);
});

it("useRevisions is empty for a card that has never synced", async () => {
  const { result } = await renderDataHook(() => useRevisions("unsynced").data);
  await waitFor(() => expect(result.current).toEqual([]));
});

describe("usePasskeys", () => {
  async function renderWithAddedPasskey() {
    const { result } = await renderDataHook(() => ({
      passkeys: usePasskeys().data,
      addition: useAddPasskey(),
      removal: useRemovePasskey(),
    }));
    await actAndFlush(() => result.current.addition.mutateAsync("Phone"));
    return result;
  }

  it("lists an added passkey", async () => {
    const result = await renderWithAddedPasskey();
    expect(result.current.passkeys).toMatchObject([{ name: "Phone" }]);
  });

  it("omits a removed passkey", async () => {
    const result = await renderWithAddedPasskey();
    await actAndFlush(() => result.current.removal.mutateAsync(result.current.passkeys[0].id));
    expect(result.current.passkeys).toEqual([]);
  });
});

it("useDrafts follows a saved draft", async () => {
  const { result } = await renderDataHook(() => ({ ...useDraftService(), list: useDrafts().data }));
  await actAndFlush(() => result.current.saveDraft({ cardId: "new", content: buildCard() }));
  await waitFor(() => expect(result.current.list).toMatchObject([{ cardId: "new" }]));
});

it("useExportData shares every document as JSON", async () => {
  const documents = [buildCard({ deleted: true }), buildFront()];
  const { result, services } = await renderDataHook(useExportData, { documents });
  await actAndFlush(() => result.current.mutateAsync());
  const [file] = services.fileSharing.sharedFiles;
  expect(file.name).toBe("chalkdeck-2026-09-01.json");
  expect(JSON.parse(file.text)).toMatchObject({ user: { email: "coach@example.test" }, documents });
});

it("reads the cards again after a sign-out and a sign-in", async () => {
  const { result, services } = await renderDataHook(
    () => ({ session: useSession(), cards: useCardSummaries().data }),
    { documents: [buildCard()] },
  );
  await waitFor(() => expect(result.current.cards).toHaveLength(1));
  const { signOut, requestCode, signInWithCode } = result.current.session;
  await actAndFlush(signOut);
  services.server.storeDocuments([buildCard({ deleted: true })]);
  await requestCode("coach@example.test");
  await actAndFlush(() => signInWithCode("coach@example.test", TEST_CODE));
  await waitFor(() => expect(result.current.cards).toEqual([]));
});
