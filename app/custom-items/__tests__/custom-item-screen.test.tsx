import { fireEvent, screen } from "@testing-library/react-native";

import { createCard } from "@/src/domain/card/create-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { listPlayerLabels, waitForEditor } from "@/test-support/editor-driver";
import { buildCard } from "@/test-support/fakes/sample-documents";
import {
  enterText,
  launchApp,
  launchDuringFirstSync,
  pressControl,
  renderApp,
} from "@/test-support/render-app";
import { buildCustom, buildTermOverride } from "@/test-support/sample-customs";

const FORMATION_SCREEN = {
  path: "/custom-items/rhino",
  documents: [buildCustom("formation", "Rhino")],
};
const FRONT_SCREEN = { path: "/custom-items/tiger", documents: [buildCustom("front", "Tiger")] };

async function renameItem(name: string) {
  await pressControl("Rename");
  await enterText("Name", name);
  await pressControl("Save");
}

async function movePlayerLeft(name: RegExp) {
  await waitForEditor();
  const player = screen.getByLabelText(name);
  fireEvent(player, "accessibilityAction", { nativeEvent: { actionName: "left" } });
}

describe("a formation", () => {
  it("is renamed", async () => {
    const services = await renderApp(FORMATION_SCREEN);
    await renameItem("Hippo");
    expect(await services.listDeviceDocuments("formation")).toMatchObject([{ name: "Hippo" }]);
  });

  it("shows its new name in place of an earlier Terminology name", async () => {
    const override = buildTermOverride("formation", "rhino", "Horn");
    await renderApp({ ...FORMATION_SCREEN, documents: [...FORMATION_SCREEN.documents, override] });
    await renameItem("Hippo");
    expect(await screen.findByRole("heading", { name: "Hippo" })).toBeOnTheScreen();
  });

  it("is edited in the editor", async () => {
    const services = await renderApp(FORMATION_SCREEN);
    await pressControl("Edit formation");
    await movePlayerLeft(/^Z, offense/);
    await pressControl("Save");
    const [formation] = await services.listDeviceDocuments("formation");
    expect(formation?.players.find((player) => player.slotId === "Z")?.x).toBe(18.5);
  });

  it("starts a card", async () => {
    await renderApp(FORMATION_SCREEN);
    await pressControl("Start a card with it");
    expect(screen.getByText("Optional · Rhino Rt")).toBeOnTheScreen();
  });

  it("leaves its cards' drawings when it is deleted", async () => {
    const { players } = createCard({ side: "offense", formationId: "trips" }, PRESET_CATALOG);
    const card = buildCard({ formationId: "rhino", players });
    const services = await renderApp({
      ...FORMATION_SCREEN,
      documents: [...FORMATION_SCREEN.documents, card],
    });
    await pressControl("Delete");
    await launchApp(services, `/cards/${card.id}`);
    await waitForEditor();
    expect(listPlayerLabels()).toHaveLength(11);
  });
});

describe("a front", () => {
  it("lists the formations that have their own alignment", async () => {
    await renderApp(FRONT_SCREEN);
    expect(screen.getByText("Own alignments (1)")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "vs Trips" })).toBeOnTheScreen();
  });

  it("gains an alignment", async () => {
    await renderApp(FRONT_SCREEN);
    await pressControl("Add alignment");
    await pressControl("Doubles", "radio");
    await pressControl("Save");
    expect(await screen.findByRole("button", { name: "vs Doubles" })).toBeOnTheScreen();
  });

  it("has one alignment edited, and its default kept", async () => {
    const services = await renderApp(FRONT_SCREEN);
    await pressControl("vs Trips");
    await movePlayerLeft(/^N, defense/);
    await pressControl("Save");
    const [front] = await services.listDeviceDocuments("front");
    const findNose = (players = front!.defaultAlignment) =>
      players.find(({ letter }) => letter === "N");
    expect(findNose(front?.alignmentsByFormation.trips)?.x).toBe(-1);
    expect(findNose()?.x).toBe(-0.5);
  });

  it("has its default alignment edited", async () => {
    const services = await renderApp(FRONT_SCREEN);
    await pressControl("Edit default");
    await movePlayerLeft(/^N, defense/);
    await pressControl("Save");
    const [front] = await services.listDeviceDocuments("front");
    expect(front?.defaultAlignment.find((player) => player.letter === "N")?.x).toBe(-1);
  });

  it("loses an alignment", async () => {
    await renderApp(FRONT_SCREEN);
    await pressControl("Remove vs Trips");
    expect(await screen.findByText("Own alignments (0)")).toBeOnTheScreen();
  });

  it("regains a removed alignment with Undo", async () => {
    await renderApp(FRONT_SCREEN);
    await pressControl("Remove vs Trips");
    await pressControl("Undo");
    expect(await screen.findByRole("button", { name: "vs Trips" })).toBeOnTheScreen();
  });

  it.each(["Rename", "Delete", "Edit default", "Add alignment", "vs Trips", "Remove vs Trips"])(
    "opens the paywall for %s without a plan",
    async (name) => {
      await renderApp({ ...FRONT_SCREEN, plan: { tier: "state", expiresInDays: -10 } });
      await pressControl(name);
      expect(await screen.findByText("National")).toBeOnTheScreen();
    },
  );
});

it("adds a coverage's alignment for a formation and a front", async () => {
  await renderApp({ path: "/custom-items/cloud", documents: [buildCustom("coverage", "Cloud")] });
  await pressControl("Add alignment");
  await pressControl("Doubles", "radio");
  await pressControl("3-4 Okie", "radio");
  await pressControl("Save");
  expect(await screen.findByRole("button", { name: "3-4 Okie vs Doubles" })).toBeOnTheScreen();
});

it("shows a not-found screen for an unknown id", async () => {
  await renderApp({ path: "/custom-items/missing" });
  expect(screen.getByText("We could not find that custom item")).toBeOnTheScreen();
});

it("waits for the first sync before it calls an id unknown", async () => {
  await launchDuringFirstSync("/custom-items/rhino");
  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("We could not find that custom item")).toBeNull();
});
