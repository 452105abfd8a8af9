import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "@/test-support/fakes/fake-services";
import { buildCard } from "@/test-support/fakes/sample-documents";
import {
  buildNamedCards,
  buildPlaybook,
  buildScriptOfCards,
  listSections,
} from "@/test-support/library-fixtures";
import { pressButtons } from "@/test-support/library-screen-actions";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

const cards = buildNamedCards("Power", "Flood", "Mesh");

function listCardNames(services: FakeServices) {
  const storedCards = services.listDeviceDocuments("card").filter(({ deleted }) => !deleted);
  return storedCards.map(({ name }) => name).sort();
}

function listScriptCardIds(services: FakeServices) {
  return services.listDeviceDocuments("script")[0]?.rows.map(({ cardId }) => cardId);
}

async function selectCards(firstName: string, ...otherNames: string[]) {
  fireEvent(await screen.findByRole("button", { name: firstName }), "longPress");
  for (const name of otherNames) await pressControl(name, "checkbox");
}

describe("one card", () => {
  it("renames a card", async () => {
    await renderApp({ documents: cards });
    await pressButtons("Actions for Power", "Rename");
    await enterText("Name", "Counter");
    await pressControl("Save");
    expect(await screen.findByRole("button", { name: "Counter" })).toBeOnTheScreen();
  });

  it("duplicates a card", async () => {
    const services = await renderApp({ documents: cards });
    await pressButtons("Actions for Power", "Duplicate");
    expect(listCardNames(services)).toEqual(["Flood", "Mesh", "Power", "Power copy"]);
  });

  it("duplicates a card flipped", async () => {
    const players = buildCard().players.map((player) => ({ ...player, x: 3 }));
    const services = await renderApp({ documents: [buildCard({ name: "Trips Rt", players })] });
    await pressButtons("Actions for Trips Rt", "Duplicate flipped");
    expect(services.listDeviceDocuments("card")).toMatchObject([
      { name: "Trips Lt", players: [{ x: -3 }] },
      { name: "Trips Rt", players: [{ x: 3 }] },
    ]);
  });

  it("deletes a card that nothing uses without asking", async () => {
    const services = await renderApp({ documents: cards });
    await pressButtons("Actions for Power", "Delete");
    expect(listCardNames(services)).toEqual(["Flood", "Mesh"]);
  });

  it("opens its version history", async () => {
    await renderApp({ documents: cards });
    await pressButtons("Actions for Power", "Version history");
    expect(await screen.findByRole("heading", { name: "Version history" })).toBeOnTheScreen();
  });

  it("undoes a deletion", async () => {
    const services = await renderApp({ documents: cards });
    await pressButtons("Actions for Power", "Delete", "Undo");
    expect(listCardNames(services)).toEqual(["Flood", "Mesh", "Power"]);
  });

  it("reports a deletion that could not be saved", async () => {
    const services = await renderApp({ documents: cards });
    services.databases.failStatements(/INSERT/);
    await pressButtons("Actions for Power", "Delete");
    expect(await screen.findByRole("alert")).toHaveTextContent(/free space/);
    expect(screen.getByRole("button", { name: "Power" })).toBeOnTheScreen();
  });
});

describe("a card that scripts and playbooks use", () => {
  const documents = [...cards, buildScriptOfCards("power"), buildPlaybook({ Runs: ["power"] })];

  it("names them before the deletion", async () => {
    await renderApp({ documents });
    await pressButtons("Actions for Power", "Delete");
    expect(await screen.findByText("Tuesday Team")).toBeOnTheScreen();
    expect(screen.getByText("Varsity")).toBeOnTheScreen();
  });

  it("keeps the card when the deletion is cancelled", async () => {
    const services = await renderApp({ documents });
    await pressButtons("Actions for Power", "Delete", "Cancel");
    expect(listCardNames(services)).toEqual(["Flood", "Mesh", "Power"]);
  });

  it("deletes the card once confirmed", async () => {
    const services = await renderApp({ documents });
    await pressButtons("Actions for Power", "Delete", "Delete card");
    expect(listCardNames(services)).toEqual(["Flood", "Mesh"]);
  });
});

describe("selected cards", () => {
  it("appends them to a script in the order of selection", async () => {
    const services = await renderApp({ documents: [...cards, buildScriptOfCards("flood")] });
    await selectCards("Mesh", "Power");
    await pressButtons("Add to script", "Tuesday Team");
    expect(listScriptCardIds(services)).toEqual(["flood", "mesh", "power"]);
  });

  it("creates a script from them", async () => {
    const services = await renderApp({ documents: cards });
    await selectCards("Power", "Mesh");
    await pressButtons("Add to script", "New script");
    await enterText("Name", "Inside Run");
    await pressControl("Create");
    expect(listScriptCardIds(services)).toEqual(["power", "mesh"]);
  });

  it("adds them to the chosen section of a playbook", async () => {
    const services = await renderApp({
      documents: [...cards, buildPlaybook({ Runs: [], Passes: [] })],
    });
    await selectCards("Flood", "Mesh");
    await pressButtons("Add to playbook", "Varsity", "Passes");
    expect(listSections(services.listDeviceDocuments("playbook")[0])).toEqual([
      "Runs:",
      "Passes: flood mesh",
    ]);
  });

  it("creates a playbook from them", async () => {
    const services = await renderApp({ documents: cards });
    await selectCards("Power");
    await pressButtons("Add to playbook", "New playbook");
    await enterText("Name", "JV");
    await pressControl("Create");
    expect(listSections(services.listDeviceDocuments("playbook")[0])).toEqual(["Plays: power"]);
  });

  it("selects all of the search's results and deletes them", async () => {
    const services = await renderApp({ documents: cards });
    await enterText("Search, or type a call", "o");
    await pressButtons("Select, sort and more", "Select cards", "Select all", "Delete");
    expect(listCardNames(services)).toEqual(["Mesh"]);
  });

  it("prints them", async () => {
    const services = await renderApp({ documents: cards });
    await selectCards("Power", "Mesh");
    await pressButtons("Print", "Print");
    const { html } = services.printer.printedJobs[0]!;
    expect(["Power", "Flood", "Mesh"].filter((name) => html.includes(name))).toEqual([
      "Power",
      "Mesh",
    ]);
  });

  it("leaves selection mode with Back", async () => {
    await renderApp({ documents: cards });
    await selectCards("Power");
    await pressControl("Back");
    expect(screen.queryByRole("checkbox")).toBeNull();
  });
});

it.each(["Rename", "Duplicate", "Duplicate flipped", "Add to script", "Add to playbook", "Delete"])(
  "shows the paywall for %s without a plan",
  async (actionName) => {
    const services = await renderApp({
      documents: cards,
      plan: { tier: "world", expiresInDays: -30 },
    });
    await pressButtons("Actions for Power", actionName);
    expect(await screen.findByText("Every plan has every feature")).toBeOnTheScreen();
    expect(listCardNames(services)).toEqual(["Flood", "Mesh", "Power"]);
  },
);
