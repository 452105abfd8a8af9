import { screen } from "@testing-library/react-native";

import { PLAYBOOK_ROW_HEIGHT } from "@/app/playbooks/PlaybookEntryContent";
import type { FakeServices } from "@/test-support/fakes/fake-services";
import { buildCard } from "@/test-support/fakes/sample-documents";
import { buildNamedCards, buildPlaybook, listSections } from "@/test-support/library-fixtures";
import { dragRow, fireMoveAction, pressButtons } from "@/test-support/library-screen-actions";
import { enterText, flushUpdates, pressControl, renderApp } from "@/test-support/render-app";

const cards = buildNamedCards("Power", "Trap", "Flood", "Mesh");
const INITIAL_SECTIONS = ["Runs: power trap", "Passes: flood"];

function openPlaybook(playbook = buildPlaybook({ Runs: ["power", "trap"], Passes: ["flood"] })) {
  const deletedCard = buildCard({ id: "dive", name: "Dive", deleted: true });
  return renderApp({ path: "/playbooks/playbook-1", documents: [...cards, deletedCard, playbook] });
}

function listStoredSections(services: FakeServices) {
  return listSections(services.listDeviceDocuments("playbook")[0]);
}

describe("sections", () => {
  it("adds a section", async () => {
    const services = await openPlaybook();
    await pressControl("Add section");
    await enterText("Name", "Red Zone");
    await pressControl("Add");
    expect(listStoredSections(services)).toEqual([...INITIAL_SECTIONS, "Red Zone:"]);
  });

  it("renames a section", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for section Runs", "Rename section");
    await enterText("Name", "Gap Runs");
    await pressControl("Save");
    expect(listStoredSections(services)).toEqual(["Gap Runs: power trap", "Passes: flood"]);
  });

  it("moves a section", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for section Runs", "Move down");
    expect(listStoredSections(services)).toEqual(["Passes: flood", "Runs: power trap"]);
  });

  it("removes a section", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for section Runs", "Remove section");
    expect(listStoredSections(services)).toEqual(["Passes: flood"]);
  });

  it("puts a removed section back on Undo", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for section Runs", "Remove section", "Undo");
    expect(listStoredSections(services)).toEqual(INITIAL_SECTIONS);
  });
});

describe("cards", () => {
  it("adds cards to a section", async () => {
    const services = await openPlaybook();
    await pressControl("Add cards to Passes");
    await pressControl("Mesh", "checkbox");
    await pressControl("Add 1 card");
    expect(listStoredSections(services)).toEqual(["Runs: power trap", "Passes: flood mesh"]);
  });

  it("creates a section for the first cards of an empty playbook", async () => {
    const services = await openPlaybook(buildPlaybook());
    await pressButtons("Add cards", "Select all", "Add 4 cards");
    expect(listStoredSections(services)).toEqual(["Plays: power trap flood mesh"]);
  });

  it("drags a card under another section's heading", async () => {
    const services = await openPlaybook();
    await dragRow(2, PLAYBOOK_ROW_HEIGHT);
    expect(listStoredSections(services)).toEqual(["Runs: power", "Passes: trap flood"]);
  });

  it("stops a dragged card below the first heading", async () => {
    const services = await openPlaybook();
    await dragRow(2, -5 * PLAYBOOK_ROW_HEIGHT);
    expect(listStoredSections(services)).toEqual(["Runs: trap power", "Passes: flood"]);
  });

  it("moves a card to another section from its menu", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for Power", "Move to Passes");
    expect(listStoredSections(services)).toEqual(["Runs: trap", "Passes: flood power"]);
  });

  it("moves a card across two sections before the first move is saved", async () => {
    const services = await openPlaybook(buildPlaybook({ Runs: ["trap"], Passes: [], Screens: [] }));
    await screen.findByRole("button", { name: "Move Trap" });
    fireMoveAction("Move Trap", "Move down");
    fireMoveAction("Move Trap", "Move down");
    await flushUpdates();
    expect(listStoredSections(services)).toEqual(["Runs:", "Passes:", "Screens: trap"]);
  });

  it("removes a card from its section", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for Power", "Remove from section");
    expect(listStoredSections(services)).toEqual(["Runs: trap", "Passes: flood"]);
  });

  it("puts a removed card back on Undo", async () => {
    const services = await openPlaybook();
    await pressButtons("Actions for Power", "Remove from section", "Undo");
    expect(listStoredSections(services)).toEqual(INITIAL_SECTIONS);
  });
});

describe("with a deleted card", () => {
  const playbook = buildPlaybook({ Runs: ["power", "dive"] });

  it("hides it and says so", async () => {
    await openPlaybook(playbook);
    expect(
      await screen.findByText("1 deleted card was removed from this playbook."),
    ).toBeOnTheScreen();
    expect(screen.getByText("1 card · 1 section")).toBeOnTheScreen();
  });

  it("drops it when the coach leaves it out", async () => {
    const services = await openPlaybook(playbook);
    await pressButtons("Review", "Leave it out");
    expect(listStoredSections(services)).toEqual(["Runs: power"]);
  });
});
