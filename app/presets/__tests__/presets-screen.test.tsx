import { screen } from "@testing-library/react-native";

import { saveCard } from "@/test-support/editor-driver";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";
import { buildTermOverride } from "@/test-support/sample-customs";

const path = "/presets";

function queryTile(name: string | RegExp) {
  return screen.queryAllByRole("button", { name })[0] ?? null;
}

it("searches by words in any order", async () => {
  await renderApp({ path });
  await enterText("Search presets", "mesh doubles");
  expect(queryTile("Doubles Rt Mesh")).toBeOnTheScreen();
  expect(queryTile("Trips Rt Flood")).toBeNull();
});

it("filters by side", async () => {
  await renderApp({ path });
  await pressControl("Special", "radio");
  expect(screen.getByText("32 cards")).toBeOnTheScreen();
});

it.each([
  ["Formation", "Wishbone", /Wishbone/],
  ["Front", "3-4 Tite", /3-4 Tite/],
  ["Play type", "Screen", /Screen$/],
])("filters by %s", async (facet, option, expectedName) => {
  await renderApp({ path });
  await pressControl(facet);
  await pressControl(option, "radio");
  expect(screen.getAllByRole("button", { name: expectedName }).length).toBeGreaterThan(3);
  expect(queryTile("Trips Rt Flood")).toBeNull();
});

it("removes a filter with Any", async () => {
  await renderApp({ path });
  await pressControl("Formation");
  await pressControl("Wishbone", "radio");
  await pressControl("Wishbone");
  await pressControl("Any", "radio");
  expect(queryTile("Trips Rt Flood")).toBeOnTheScreen();
});

it("offers to clear a search without results", async () => {
  await renderApp({ path });
  await enterText("Search presets", "statue of liberty");
  await pressControl("Show all presets");
  expect(queryTile("Trips Rt Flood")).toBeOnTheScreen();
});

it("names cards and filters in the team's terminology", async () => {
  await renderApp({ path, documents: [buildTermOverride("formation", "trips", "Trio")] });
  await pressControl("Formation");
  await pressControl("Trio", "radio");
  expect(queryTile("Trio Rt Flood")).toBeOnTheScreen();
});

it("makes no card when the preview is closed", async () => {
  await renderApp({ path });
  await pressControl("Trips Rt Flood");
  expect(screen.getByLabelText("Preview of Trips Rt Flood")).toBeOnTheScreen();
  await pressControl("Close");
  expect(screen.getByRole("heading", { name: "Preset Cards" })).toBeOnTheScreen();
});

it("makes the coach's own copy with Use", async () => {
  const services = await renderApp({ path });
  await pressControl("Trips Rt Flood");
  await pressControl("Use");
  expect(await saveCard(services)).toMatchObject({
    name: "Trips Rt Flood",
    formationId: "trips",
    conceptId: "flood",
  });
});

it("copies the flipped card after Flip", async () => {
  const services = await renderApp({ path });
  await pressControl("Trips Rt Flood");
  await pressControl("Flip");
  await pressControl("Use");
  expect(await saveCard(services)).toMatchObject({ name: "Trips Lt Flood", flipped: true });
});

it("opens the paywall on Use when the plan has ended", async () => {
  await renderApp({ path, plan: { tier: "state", expiresInDays: -10 } });
  await pressControl("Trips Rt Flood");
  await pressControl("Use");
  expect(await screen.findByText("National")).toBeOnTheScreen();
});
