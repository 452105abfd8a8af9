import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test-support/fakes/fake-services";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { listLabels, pressButtons } from "@/test-support/library-screen-actions";
import {
  enterText,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

const documents = [
  buildCard({ id: "power", name: "Power", tags: ["Goal line"] }),
  buildCard({ id: "fire", name: "Fire", side: "defense" }),
  buildCard({ id: "mesh", name: "Mesh", needsDrawing: true }),
];

function listCardNames() {
  return listLabels(/^(Power|Fire|Mesh)$/);
}

it("acceptance 1: a new account's Library shows the empty-state message and zero cards", async () => {
  await renderApp();
  expect(await screen.findByText("No play cards yet — tap New Card.")).toBeOnTheScreen();
  expect(screen.getByText("0 cards · Synced just now")).toBeOnTheScreen();
});

it("counts the cards in the subtitle", async () => {
  await renderApp({ documents });
  expect(await screen.findByText("3 cards · Synced just now")).toBeOnTheScreen();
});

it("leaves the count out of the subtitle until the first sync has ended", async () => {
  await launchDuringFirstSync("/", documents);
  expect(await screen.findByText("Syncing…")).toBeOnTheScreen();
});

it("says in the subtitle that the device is offline", async () => {
  const services = await renderApp({ documents });
  act(() => services.network.setOnline(false));
  expect(await screen.findByText("3 cards · Offline")).toBeOnTheScreen();
});

it("shows a card's side and the time of its last change", async () => {
  const services = await createFakeServices({ documents: [documents[1]!] });
  await services.clock.advance(5 * 60_000);
  await launchApp(services);
  expect(await screen.findByRole("button", { name: "Fire" })).toHaveTextContent(/Defense5 min ago/);
});

it("searches the cards", async () => {
  await renderApp({ documents });
  await enterText("Search, or type a call", "GOAL");
  expect(listCardNames()).toEqual(["Power"]);
});

it("offers to show all cards when none match", async () => {
  await renderApp({ documents });
  await enterText("Search, or type a call", "statue");
  await pressControl("Show all cards");
  expect(listCardNames()).toHaveLength(3);
});

it("keeps the numbers of a front on one line in a tile", async () => {
  await renderApp({ documents: [buildCard({ name: "4-3 Over" })] });
  expect(await screen.findByText("4\u20113 Over")).toBeOnTheScreen();
});

it("filters by side", async () => {
  await renderApp({ documents });
  await pressControl("Defense", "radio");
  expect(listCardNames()).toEqual(["Fire"]);
});

it("filters the cards that need drawing, and marks them", async () => {
  await renderApp({ documents });
  await pressControl("Needs drawing (1)", "radio");
  expect(listCardNames()).toEqual(["Mesh"]);
  expect(screen.getByText("Needs drawing")).toBeOnTheScreen();
});

it("sorts by name", async () => {
  await renderApp({ documents });
  await pressButtons("Select, sort and more", "Sort by name");
  expect(listCardNames()).toEqual(["Fire", "Mesh", "Power"]);
});

it("retries after the cards could not be read", async () => {
  const services = await createFakeServices({ documents });
  services.databases.failStatements(/group_concat\(cardSummary\)/);
  await launchApp(services);
  await screen.findByText("Could not load your cards");
  services.databases.failStatements(null);
  await pressControl("Retry");
  expect(await screen.findByRole("button", { name: "Power" })).toBeOnTheScreen();
});
