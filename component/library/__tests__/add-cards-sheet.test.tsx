import { screen } from "@testing-library/react-native";

import { buildNamedCards, buildScriptOfCards } from "@/test-support/library-fixtures";
import { pressButtons } from "@/test-support/library-screen-actions";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

async function openSheet(cards = buildNamedCards("Power", "Flood")) {
  const documents = [...cards, buildScriptOfCards()];
  const services = await renderApp({ path: "/scripts/script-1", documents });
  await pressControl("Add cards");
  return services;
}

it("leads to the presets when the coach has no cards", async () => {
  await openSheet([]);
  await pressControl("Browse presets");
  expect(screen.getByRole("radio", { name: "Presets" })).toBeChecked();
});

it("keeps the selection through a search without results", async () => {
  await openSheet();
  await pressControl("Power", "checkbox");
  await enterText("Search my cards", "statue");
  await pressControl("Show all cards");
  expect(screen.getByRole("checkbox", { name: "Power" })).toBeChecked();
});

it("keeps the selection when the save fails", async () => {
  const services = await openSheet();
  services.databases.failStatements(/INSERT/);
  await pressButtons("Select all", "Add 2 cards");
  await screen.findByText(/free space/);
  expect(screen.getByRole("button", { name: "Add 2 cards" })).toBeEnabled();
});
