import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test-support/fakes/fake-services";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { buildPlaybook, buildScriptOfCards } from "@/test-support/library-fixtures";
import { pressButtons } from "@/test-support/library-screen-actions";
import {
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

const path = "/recently-deleted";
const documents = [buildCard({ name: "Power", deleted: true })];

it("lists a card that was just deleted", async () => {
  await renderApp({ documents: [buildCard({ name: "Power" })] });
  await pressButtons("Actions for Power", "Delete", "Select, sort and more", "Recently deleted");
  expect(await screen.findByRole("button", { name: "Restore Power" })).toBeOnTheScreen();
});

it.each([
  ["Cards", "card", buildCard()],
  ["Scripts", "script", buildScriptOfCards()],
  ["Playbooks", "playbook", buildPlaybook()],
] as const)("restores one of the %s", async (tabName, kind, document) => {
  const services = await renderApp({ path, documents: [{ ...document, deleted: true }] });
  await pressControl(tabName, "radio");
  await pressControl(`Restore ${document.name}`);
  expect(services.listDeviceDocuments(kind)).toMatchObject([{ deleted: false }]);
});

it("deletes a restored card again on Undo", async () => {
  const services = await renderApp({ path, documents });
  await pressButtons("Restore Power", "Undo");
  expect(services.listDeviceDocuments("card")).toMatchObject([{ deleted: true }]);
});

it("explains itself when empty", async () => {
  await renderApp({ path });
  expect(await screen.findByText("No deleted cards")).toBeOnTheScreen();
});

it("shows placeholders until the first sync has ended", async () => {
  await launchDuringFirstSync(path, documents);
  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("retries after the list could not be read", async () => {
  const services = await createFakeServices({ documents });
  services.databases.failStatements(/isDeleted = 1 AND kind/);
  await launchApp(services, path);
  await screen.findByText("Could not load deleted cards");
  services.databases.failStatements(null);
  await pressControl("Retry");
  expect(await screen.findByRole("button", { name: "Restore Power" })).toBeOnTheScreen();
});

it("says that the plan has ended", async () => {
  await renderApp({ path, documents, plan: { tier: "world", expiresInDays: -30 } });
  expect(await screen.findByText(/^Your plan has ended/)).toBeOnTheScreen();
});
