import { screen } from "@testing-library/react-native";

import { enterText, launchApp, pressControl, renderApp } from "@/test-support/render-app";
import { buildCustom, buildTermOverride } from "@/test-support/sample-customs";

const path = "/terminology";
const TRIO_OVERRIDE = buildTermOverride("formation", "trips", "Trio");

async function renameTerm(currentName: string, newName: string) {
  await pressControl(currentName);
  await enterText("Name", newName);
  await pressControl("Save");
}

function findRow(name: string) {
  return screen.findByRole("button", { name });
}

it("acceptance 7: a renamed formation shows in the wizard and in the card info", async () => {
  await renderApp({ path });
  await renameTerm("Trips", "Trio");
  await pressControl("Back");

  await pressControl("New Card");
  await pressControl("Offense");
  await pressControl("10 Personnel");
  expect(screen.queryByRole("radio", { name: "Trips" })).toBeNull();
  await pressControl("Trio", "radio");
  await pressControl("Create");
  expect(await screen.findByText("10 Personnel · Trio")).toBeOnTheScreen();
});

it.each([
  ["Fronts", "4-3 Over"],
  ["Coverages", "Cover 0"],
  ["Personnel", "11 Personnel"],
])("renames one of the %s", async (kindLabel, defaultName) => {
  await renderApp({ path });
  await pressControl(kindLabel, "radio");
  await renameTerm(defaultName, "Eagle");
  expect(await findRow(`Reset Eagle to ${defaultName}`)).toBeOnTheScreen();
});

it("renames a custom item", async () => {
  await renderApp({ path, documents: [buildCustom("formation", "Rhino")] });
  await enterText("Search names", "rhino");
  await renameTerm("Rhino", "Hippo");
  expect(await screen.findByText("Custom · Default: Rhino")).toBeOnTheScreen();
});

it("keeps a rename after a restart", async () => {
  const services = await renderApp({ path });
  await renameTerm("Trips", "Trio");
  await launchApp(services, path);
  expect(await findRow("Trio")).toBeOnTheScreen();
});

it("resets a term", async () => {
  await renderApp({ path, documents: [TRIO_OVERRIDE] });
  await pressControl("Reset Trio to Trips");
  expect(await findRow("Trips")).toBeOnTheScreen();
});

it("undoes a reset", async () => {
  await renderApp({ path, documents: [TRIO_OVERRIDE] });
  await pressControl("Reset Trio to Trips");
  await pressControl("Undo");
  expect(await findRow("Trio")).toBeOnTheScreen();
});

it("deletes the override when the default name is typed", async () => {
  const services = await renderApp({ path, documents: [TRIO_OVERRIDE] });
  await renameTerm("Trio", "Trips");
  const overrides = await services.listDeviceDocuments("termOverride");
  expect(overrides.filter((override) => !override.deleted)).toEqual([]);
});

it("refuses a blank name", async () => {
  await renderApp({ path });
  await renameTerm("Trips", "  ");
  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

it("keeps the typed name when the save fails", async () => {
  const services = await renderApp({ path });
  services.databases.failStatements(/INSERT/);
  await renameTerm("Trips", "Trio");
  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Trio");
});

it("searches across kinds", async () => {
  await renderApp({ path });
  await enterText("Search names", "tampa");
  expect(await findRow("Tampa 2")).toBeOnTheScreen();
});

it("offers to clear a search without results", async () => {
  await renderApp({ path });
  await enterText("Search names", "statue");
  await pressControl("Show all names");
  expect(await findRow("Trips")).toBeOnTheScreen();
});

it.each(["Trio", "Reset Trio to Trips"])(
  "opens the paywall for %s without a plan",
  async (name) => {
    await renderApp({
      path,
      documents: [TRIO_OVERRIDE],
      plan: { tier: "state", expiresInDays: -10 },
    });
    await pressControl(name);
    expect(await screen.findByText("National")).toBeOnTheScreen();
  },
);

it("says so when a new name is already another formation's", async () => {
  await renderApp({ path });
  await renameTerm("Quads", "bunch");
  expect(await screen.findByText(/Another formation is also called “bunch”/)).toBeOnTheScreen();
});
