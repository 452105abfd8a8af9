import { screen } from "@testing-library/react-native";

import { createAlias } from "@/src/domain/play-calls/term-aliases";
import { createFakeServices, type FakeServicesOptions } from "@/test-support/fakes/fake-services";
import { enterText, launchApp, pressControl, renderApp } from "@/test-support/render-app";

const MAMMOTH = createAlias(
  { token: "mammoth", columnKind: "formation" },
  { targetKind: "formation", targetId: "wishbone" },
);
const ZEBRA = createAlias({ token: "zebra", columnKind: "play" }, { targetKind: "ignored" });

async function openWords(options?: FakeServicesOptions) {
  const documents = [MAMMOTH, ZEBRA];
  const services = await renderApp({ path: "/terminology", documents, ...options });
  await pressControl("Imported words", "radio");
  return services;
}

it("lists a word with its meaning and its kind of column", async () => {
  await openWords();
  expect(screen.getByText("Formation: Wishbone Formation column")).toBeOnTheScreen();
});

it("lists numbers in numeric order", async () => {
  const documents = ["126", "26"].map((token) =>
    createAlias({ token, columnKind: "play" }, { targetKind: "ignored" }),
  );
  await openWords({ documents });
  const [firstWord] = screen.getAllByRole("button", { name: /^\d+$/ });
  expect(firstWord).toHaveAccessibleName("26");
});

it("offers Retry when the words cannot be read", async () => {
  const services = await createFakeServices({ documents: [ZEBRA] });
  services.databases.failStatements(/cardSummary IS NOT NULL/);
  await launchApp(services, "/terminology");
  await pressControl("Imported words", "radio");
  services.databases.failStatements(null);
  await pressControl("Retry");
  expect(await screen.findByRole("button", { name: "ZEBRA" })).toBeOnTheScreen();
});

it("explains the list while it is empty", async () => {
  await openWords({ documents: [] });
  expect(screen.getByText("No imported words yet")).toBeOnTheScreen();
});

it("says that a word's card was deleted", async () => {
  await openWords({ documents: [createAlias(ZEBRA, { targetKind: "card", targetId: "gone" })] });
  expect(screen.getByText(/^My card: deleted/)).toBeOnTheScreen();
});

it("finds a word from another tab", async () => {
  await renderApp({ path: "/terminology", documents: [MAMMOTH, ZEBRA] });
  await enterText("Search names", "mamm");
  expect(screen.getAllByRole("button", { name: /^(MAMMOTH|ZEBRA)$/ })).toHaveLength(1);
});

it("changes a word's meaning", async () => {
  const services = await openWords({ documents: [MAMMOTH] });
  await pressControl("MAMMOTH");
  await enterText("Search by name", "trips");
  await pressControl("Trips", "radio");
  expect(services.listDeviceDocuments("termAlias")).toMatchObject([{ targetId: "trips" }]);
});

it("deletes a word", async () => {
  await openWords();
  await pressControl("Delete ZEBRA");
  expect(screen.queryByRole("button", { name: "ZEBRA" })).toBeNull();
});

it("undoes a deletion", async () => {
  await openWords();
  await pressControl("Delete ZEBRA");
  await pressControl("Undo");
  expect(screen.getByRole("button", { name: "ZEBRA" })).toBeOnTheScreen();
});

it("opens the paywall on a read-only plan", async () => {
  await openWords({ plan: { tier: "world", expiresInDays: -10 } });
  await pressControl("MAMMOTH");
  expect(await screen.findByRole("button", { name: "Restore purchase" })).toBeOnTheScreen();
});
