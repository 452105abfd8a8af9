import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";

import { SCRIPT_ROW_HEIGHT } from "@/app/scripts/ScriptRowContent";
import { COMPACT_ROW_HEIGHT } from "@/component/library/ReorderableList";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getCardName } from "@/src/domain/card/card-name";
import { listPresetCards } from "@/src/domain/presets/preset-cards";
import type { FakeServices } from "@/test-support/fakes/fake-services";
import { buildCard, buildScript } from "@/test-support/fakes/sample-documents";
import { buildNamedCards, buildRows, buildScriptOfCards } from "@/test-support/library-fixtures";
import {
  dragRow,
  fireMoveAction,
  listLabels,
  pressButtons,
} from "@/test-support/library-screen-actions";
import {
  enterText,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from "@/test-support/render-app";

const path = "/scripts/script-1";
const cards = buildNamedCards("Power", "Flood", "Mesh");
const documents = [...cards, buildScriptOfCards("power", "flood", "mesh")];
const INITIAL_PLAYS = ["Play 1: Power", "Play 2: Flood", "Play 3: Mesh"];

async function findPlays() {
  await screen.findByRole("button", { name: /^Play 1:/ });
  return listLabels(/^Play \d+:/);
}

function getStoredRows(services: FakeServices) {
  return services.listDeviceDocuments("script")[0]?.rows ?? [];
}

function listStoredCardIds(services: FakeServices) {
  return getStoredRows(services).map(({ cardId }) => cardId);
}

it("explains itself when empty", async () => {
  await renderApp({ path, documents: [buildScript()] });
  expect(await screen.findByText("No plays yet — tap Add cards.")).toBeOnTheScreen();
});

describe("reordering", () => {
  it("acceptance 9: dragging row 3 to the top renumbers 1–3, and the order persists after a restart", async () => {
    const services = await renderApp({ path, documents });
    await dragRow(2, -2 * SCRIPT_ROW_HEIGHT);
    expect(await findPlays()).toEqual(["Play 1: Mesh", "Play 2: Power", "Play 3: Flood"]);

    await launchApp(services, path);
    expect(await findPlays()).toEqual(["Play 1: Mesh", "Play 2: Power", "Play 3: Flood"]);
    expect(getStoredRows(services).map(({ seq }) => seq)).toEqual([1, 2, 3]);
  });

  it("drags by the compact row height on a phone in landscape", async () => {
    Dimensions.set({ window: { width: 640, height: 360, scale: 1, fontScale: 1 } });
    const services = await renderApp({ path, documents });
    await dragRow(2, -2 * COMPACT_ROW_HEIGHT);
    expect(listStoredCardIds(services)).toEqual(["mesh", "power", "flood"]);
  });

  it("keeps the order when the system cancels the drag", async () => {
    await renderApp({ path, documents });
    await dragRow(2, -2 * SCRIPT_ROW_HEIGHT, State.CANCELLED);
    expect(await findPlays()).toEqual(INITIAL_PLAYS);
  });

  it("puts the row back when the move cannot be saved", async () => {
    const services = await renderApp({ path, documents });
    await findPlays();
    services.databases.failStatements(/INSERT/);
    await dragRow(0, SCRIPT_ROW_HEIGHT);
    expect(await screen.findByRole("alert")).toHaveTextContent(/free space/);
    expect(await findPlays()).toEqual(INITIAL_PLAYS);
  });

  it.each([
    ["Move to top", ["flood", "power", "mesh"]],
    ["Move up", ["flood", "power", "mesh"]],
    ["Move down", ["power", "mesh", "flood"]],
    ["Move to bottom", ["power", "mesh", "flood"]],
  ])("offers %s in the handle's menu", async (actionName, expectedCardIds) => {
    const services = await renderApp({ path, documents });
    await pressButtons("Move play 2: Flood", actionName);
    expect(listStoredCardIds(services)).toEqual(expectedCardIds);
  });

  it("applies a second accessibility move that starts before the first is saved", async () => {
    const services = await renderApp({ path, documents });
    await findPlays();
    fireMoveAction("Move play 3: Mesh", "Move to top");
    fireMoveAction("Move play 2: Power", "Move to bottom");
    await flushUpdates();
    expect(listStoredCardIds(services)).toEqual(["mesh", "flood", "power"]);
  });
});

describe("a row", () => {
  it("shows its hash, down and distance, call and notes", async () => {
    const rows = buildRows(["power"], {
      hash: "L",
      situation: "3rd & 1",
      ownCall: "Bear",
      notes: "On two",
    });
    await renderApp({ path, documents: [...cards, buildScript({ rows })] });
    expect(await screen.findByRole("button", { name: "Play 1: Power" })).toHaveTextContent(
      /Left hash3rd & 1Our call: Bear · On two/,
    );
  });

  it("saves edited details", async () => {
    const services = await renderApp({ path, documents });
    await pressControl("Play 2: Flood");
    await pressControl("Right", "radio");
    await pressControl("3rd & 10", "radio");
    await enterText("Our call", " Cover 3 ");
    await enterText("Notes", "Read the flat");
    await pressControl("Save");
    expect(getStoredRows(services)[1]).toMatchObject({
      hash: "R",
      situation: "3rd & 10",
      ownCall: "Cover 3",
      notes: "Read the flat",
    });
  });

  it("keeps typed text in the sheet when the save fails", async () => {
    const services = await renderApp({ path, documents });
    await pressControl("Play 2: Flood");
    await enterText("Notes", "Read the flat");
    services.databases.failStatements(/INSERT/);
    await pressControl("Save");
    expect(await screen.findByText(/free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Read the flat");
  });

  it("is repeated with the details just entered", async () => {
    const services = await renderApp({ path, documents });
    await pressControl("Play 1: Power");
    await pressControl("Left", "radio");
    await pressControl("Repeat");
    expect(getStoredRows(services).map(({ cardId, hash }) => `${cardId} ${hash}`)).toEqual([
      "power L",
      "power L",
      "flood M",
      "mesh M",
    ]);
  });

  it("opens its card in the editor", async () => {
    await renderApp({ path, documents });
    await pressButtons("Play 2: Flood", "Open card");
    expect(await screen.findByRole("button", { name: "Flip" })).toBeOnTheScreen();
  });

  it("is removed", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons("Play 2: Flood", "Remove from script");
    expect(listStoredCardIds(services)).toEqual(["power", "mesh"]);
  });

  it("returns to its position on Undo", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons("Play 2: Flood", "Remove from script", "Undo");
    expect(listStoredCardIds(services)).toEqual(["power", "flood", "mesh"]);
  });
});

describe("adding cards", () => {
  const presetName = getCardName(listPresetCards()[0]!.request, PRESET_CATALOG);

  async function pickPreset() {
    await pressControl("Presets", "radio");
    await pressControl(presetName, "checkbox");
  }

  it("appends own cards and presets in the order picked", async () => {
    await renderApp({ path, documents: [...cards, buildScriptOfCards("power")] });
    await pressControl("Add cards");
    await pressControl("Mesh", "checkbox");
    await pressControl("Power", "checkbox");
    await pickPreset();
    await pressControl("Add 3 cards");
    await screen.findByText("4 plays");
    expect(await findPlays()).toEqual([
      "Play 1: Power",
      "Play 2: Mesh",
      "Play 3: Power",
      `Play 4: ${presetName}`,
    ]);
  });

  it("makes one card of a preset that is added twice", async () => {
    const services = await renderApp({ path, documents: [buildScriptOfCards()] });
    for (const expectedSubtitle of ["1 play", "2 plays"]) {
      await pressControl("Add cards");
      await pickPreset();
      await pressControl("Add 1 card");
      await screen.findByText(expectedSubtitle);
    }
    expect(services.listDeviceDocuments("card")).toMatchObject([{ name: presetName }]);
  });
});

describe("with a deleted card", () => {
  const deletedCard = buildCard({ id: "trap", name: "Trap", deleted: true });
  const documents = [...cards, deletedCard, buildScriptOfCards("power", "trap", "mesh")];

  it("hides its row, renumbers and says so", async () => {
    await renderApp({ path, documents });
    expect(await findPlays()).toEqual(["Play 1: Power", "Play 2: Mesh"]);
    expect(
      await screen.findByText("1 deleted card was removed from this script."),
    ).toBeOnTheScreen();
  });

  it("keeps the hidden row when another is moved", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons("Move play 2: Mesh", "Move up");
    expect(listStoredCardIds(services)).toEqual(["mesh", "power", "trap"]);
  });

  it("brings the row back with the card", async () => {
    await renderApp({ path, documents });
    await pressButtons("Review", "Restore");
    expect(await screen.findByRole("button", { name: "Play 2: Trap" })).toBeOnTheScreen();
  });

  it("drops the row when the coach leaves the card out", async () => {
    const services = await renderApp({ path, documents });
    await pressButtons("Review", "Leave it out");
    expect(listStoredCardIds(services)).toEqual(["power", "mesh"]);
  });
});

it("shows the paywall for a drag without a plan, and keeps the order", async () => {
  const services = await renderApp({
    path,
    documents,
    plan: { tier: "world", expiresInDays: -30 },
  });
  await dragRow(2, -2 * SCRIPT_ROW_HEIGHT);
  await pressControl("Close");
  expect(await findPlays()).toEqual(INITIAL_PLAYS);
  expect(listStoredCardIds(services)).toEqual(["power", "flood", "mesh"]);
});
