import { screen } from "@testing-library/react-native";

import { createLineupCard } from "@/test-support/editor-cards";
import {
  dragOnField,
  expectEditorClosed,
  listDraftNames,
  listPlayerLabels,
  renderEditor,
  tapField,
  waitForEditor,
} from "@/test-support/editor-driver";
import type { FakeServices } from "@/test-support/fakes/fake-services";
import {
  advanceClock,
  enterText,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";
import { buildCustom } from "@/test-support/sample-customs";

const TIGER = buildCustom("front", "Tiger");
const RHINO = buildCustom("formation", "Rhino");
const TIGER_PATH = "/custom-item-editor/front?itemId=tiger&formationId=trips";
const NEW_FORMATION_PATH = "/custom-item-editor/formation?formationId=trips";
const MIKE = TIGER.alignmentsByFormation.trips!.find(({ slotId }) => slotId === "MIKE")!;
const MOVED_MIKE_LABEL = "M, defense, middle, 8 deep";
const H_POSITION = { x: 14, y: -2.5 };

async function renderItemEditor(path: string) {
  const services = await renderApp({ path, documents: [TIGER, RHINO] });
  await waitForEditor();
  return services;
}

/** Opens the alignment of "Tiger" against Trips, and moves its Mike. */
async function renderEditedFront() {
  const services = await renderItemEditor(TIGER_PATH);
  await dragOnField(MIKE, { x: 0, y: 8 });
  return services;
}

async function saveNewFormation(services: FakeServices) {
  await pressControl("Save");
  await enterText("Name", "Rip");
  await pressControl("Save formation");
  return services.listDeviceDocuments("formation").find(({ name }) => name === "Rip");
}

function findStoredMike(services: FakeServices) {
  const alignment = services.listDeviceDocuments("front")[0]?.alignmentsByFormation.trips;
  return alignment?.find(({ slotId }) => slotId === "MIKE");
}

describe("saving", () => {
  it("creates a formation from a preset and closes", async () => {
    const services = await renderItemEditor(NEW_FORMATION_PATH);
    expect((await saveNewFormation(services))?.players).toHaveLength(11);
    expectEditorClosed();
  });

  it("saves one alignment of a front and closes", async () => {
    const services = await renderEditedFront();
    await pressControl("Save");
    expect(findStoredMike(services)).toMatchObject({ x: 0, y: 8 });
    expectEditorClosed();
  });

  it("stores a formation that starts from I Twins as it is drawn", async () => {
    const services = await renderItemEditor("/custom-item-editor/formation?formationId=i-twins");
    const formation = await saveNewFormation(services);
    expect(formation?.players.find(({ slotId }) => slotId === "X")?.x).toBe(18);
  });

  it("refuses an item without players", async () => {
    const documents = [{ ...TIGER, alignmentsByFormation: { trips: [MIKE] } }];
    await renderApp({ path: TIGER_PATH, documents });
    await waitForEditor();
    await tapField(MIKE);
    await pressControl("Remove M");
    await pressControl("Save");
    expect(screen.getByText("Add a player to this front first.")).toBeOnTheScreen();
  });

  it("says so and stays open when the save fails", async () => {
    const services = await renderEditedFront();
    services.databases.failStatements(/INSERT/);
    await pressControl("Save");
    expect(screen.getByText(/^This front is not saved\./)).toBeOnTheScreen();
    expect(listPlayerLabels()).toContain(MOVED_MIKE_LABEL);
  });

  it("shows a stored alignment without changes as saved", async () => {
    await renderItemEditor(TIGER_PATH);
    expect(screen.getByRole("button", { name: "Saved" })).toBeOnTheScreen();
  });

  it("asks before leaving with changes", async () => {
    await renderEditedFront();
    await pressControl("Back");
    expect(screen.getByText("Save your changes?")).toBeOnTheScreen();
  });
});

describe("tools", () => {
  it("offers no shade, which a custom formation does not store", async () => {
    await renderItemEditor(NEW_FORMATION_PATH);
    await tapField(H_POSITION);
    expect(screen.queryByRole("button", { name: "Shade" })).toBeNull();
    await pressControl("Edit H");
    expect(screen.queryByText("Shade")).toBeNull();
  });

  it("offers a coverage only the kinds of line that it stores", async () => {
    await renderItemEditor(
      "/custom-item-editor/coverage?formationId=trips&frontId=4-3-over&coverageId=cover-2",
    );
    await pressControl("Draw", "radio");
    const buttons = screen.getAllByRole("radio", { name: /^Draw \w+$/ });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      "Draw coverage",
      "Draw blitz",
      "Draw stunt",
    ]);
  });

  it("keeps the offense still while a front is edited", async () => {
    await renderItemEditor(TIGER_PATH);
    await dragOnField(H_POSITION, { x: 14, y: -6 });
    expect(listPlayerLabels()).toContain("H, offense, 14 right, 2.5 deep");
  });
});

describe("drafts", () => {
  it("writes one after 10 seconds", async () => {
    const services = await renderEditedFront();
    await advanceClock(services, 10_000);
    expect(listDraftNames(services)).toEqual(["Tiger vs Trips Rt"]);
  });

  it("writes none without changes", async () => {
    const services = await renderItemEditor(NEW_FORMATION_PATH);
    await advanceClock(services, 10_000);
    expect(listDraftNames(services)).toEqual([]);
  });

  it("removes it on Save", async () => {
    const services = await renderEditedFront();
    await advanceClock(services, 10_000);
    await pressControl("Save");
    expect(listDraftNames(services)).toEqual([]);
  });

  it("removes it on Don't save", async () => {
    const services = await renderEditedFront();
    await advanceClock(services, 10_000);
    await pressControl("Back");
    await pressControl("Don't save");
    expect(listDraftNames(services)).toEqual([]);
  });

  it.each([
    ["the library", "/"],
    ["Custom Items", "/custom-items"],
  ])("offers it back in %s after a restart", async (_, path) => {
    const services = await renderEditedFront();
    await launchApp(services, path);
    expect(screen.getByText("You have unsaved work on “Tiger”.")).toBeOnTheScreen();
  });

  it("saves a resumed draft onto the alignment that it came from", async () => {
    const services = await renderEditedFront();
    await launchApp(services);
    await pressControl("Resume");
    await pressControl("Save");
    expect(findStoredMike(services)).toMatchObject({ x: 0, y: 8 });
  });

  it("returns to the saved alignment on Discard", async () => {
    const services = await renderEditedFront();
    await launchApp(services, TIGER_PATH);
    await waitForEditor();
    expect(listPlayerLabels()).toContain(MOVED_MIKE_LABEL);
    await pressControl("Discard");
    expect(listPlayerLabels()).not.toContain(MOVED_MIKE_LABEL);
  });

  it("leaves the draft of one alignment out of another", async () => {
    const services = await renderEditedFront();
    await launchApp(services, "/custom-item-editor/front?itemId=tiger&formationId=doubles");
    await waitForEditor();
    expect(listPlayerLabels()).not.toContain(MOVED_MIKE_LABEL);
  });

  it("does not offer the draft of a deleted item", async () => {
    const services = await renderEditedFront();
    await launchApp(services, "/custom-items/tiger");
    await pressControl("Delete");
    await launchApp(services);
    expect(screen.queryByText(/^You have unsaved work/)).toBeNull();
  });

  it("resumes a new item whose starting formation was deleted", async () => {
    const services = await renderItemEditor("/custom-item-editor/formation?formationId=rhino");
    await dragOnField(H_POSITION, { x: 12, y: -2.5 });
    await launchApp(services, "/custom-items/rhino");
    await pressControl("Delete");
    await launchApp(services);
    await pressControl("Resume");
    const formation = await saveNewFormation(services);
    expect(formation?.players.find(({ slotId }) => slotId === "H")?.x).toBe(12);
  });

  it("does not offer a card's draft in Custom Items", async () => {
    const services = await renderEditor(createLineupCard());
    await pressControl("Flip");
    await launchApp(services, "/custom-items");
    expect(screen.queryByText(/^You have unsaved work/)).toBeNull();
  });
});

describe("a link", () => {
  it.each([
    "front?itemId=unknown",
    "front?itemId=tiger&formationId=unknown",
    "playbook?itemId=unknown",
  ])("shows a not-found screen for %s", async (path) => {
    await renderApp({ path: `/custom-item-editor/${path}`, documents: [TIGER] });
    expect(await screen.findByText("We could not find that custom item")).toBeOnTheScreen();
  });

  it("opens an item that arrives with the first sync", async () => {
    const { finishSync } = await launchDuringFirstSync(TIGER_PATH, [TIGER]);
    await finishSync();
    await waitForEditor();
    expect(listPlayerLabels()).toHaveLength(22);
  });
});
