import { screen } from "@testing-library/react-native";

import { CARD_PAPER_ID } from "@/app/editor/CardPaper";
import { findPlayer } from "@/src/domain/card/edit-player";
import { createLineupCard } from "@/test-support/editor-cards";
import {
  dragOnField,
  listPlayerLabels,
  renderEditor,
  waitForEditor,
} from "@/test-support/editor-driver";
import { buildFront } from "@/test-support/fakes/sample-documents";
import { enterText, pressControl, renderApp } from "@/test-support/render-app";

const FRONT_CARD = createLineupCard({ frontId: "4-3-over" });
const MIKE = findPlayer(FRONT_CARD, "MIKE")!;

async function chooseCustomAction(name: string) {
  await pressControl("More");
  await pressControl("Save as custom");
  await pressControl(name);
}

async function submitName(kind: string, name: string) {
  await enterText("Name", name);
  await pressControl(`Save ${kind}`);
}

describe("Save as custom", () => {
  it("stores the formation of a flipped card unflipped", async () => {
    const services = await renderEditor(createLineupCard({ direction: "left" }));
    await dragOnField({ x: -14, y: -2.5 }, { x: -16, y: -2.5 });
    await chooseCustomAction("Save formation as custom");
    await submitName("formation", "Wide Trips");
    const [formation] = services.listDeviceDocuments("formation");
    expect(formation?.players.find((player) => player.slotId === "H")?.x).toBe(16);
  });

  it("aligns a new front to every formation", async () => {
    const services = await renderEditor(FRONT_CARD);
    await chooseCustomAction("Save front as custom");
    await submitName("front", "Tiger");
    expect(
      Object.keys(services.listDeviceDocuments("front")[0]!.alignmentsByFormation),
    ).toHaveLength(36);
  });

  it("aligns a new front to this formation alone if the coach declines", async () => {
    const services = await renderEditor(FRONT_CARD);
    await chooseCustomAction("Save front as custom");
    await pressControl("Align it to every formation", "switch");
    await submitName("front", "Tiger");
    expect(Object.keys(services.listDeviceDocuments("front")[0]!.alignmentsByFormation)).toEqual([
      "trips",
    ]);
  });

  it("adds an alignment to an existing front at the plan's limit", async () => {
    const fronts = Array.from({ length: 10 }, (_, index) =>
      buildFront({ id: `front-${index}`, name: `Front ${index}` }),
    );
    const services = await renderEditor(FRONT_CARD, { plan: { tier: "state" }, documents: fronts });
    await chooseCustomAction("Save onto a custom front");
    await pressControl("Front 3");
    const storedFronts = services.listDeviceDocuments("front");
    expect(storedFronts).toHaveLength(10);
    expect(
      storedFronts.find(({ id }) => id === "front-3")?.alignmentsByFormation.trips,
    ).toHaveLength(11);
  });
});

describe("the custom item editor", () => {
  async function renderFrontEditor() {
    const defaultAlignment = FRONT_CARD.players.filter((player) => player.team === "defense");
    const services = await renderApp({
      path: "/custom-item-editor/front?itemId=front-1&formationId=trips",
      documents: [buildFront({ defaultAlignment })],
    });
    await waitForEditor();
    return services;
  }

  it("creates a formation from a preset and closes", async () => {
    const services = await renderApp({ path: "/custom-item-editor/formation?formationId=trips" });
    await waitForEditor();
    await pressControl("Save");
    await submitName("formation", "Rip");
    expect(services.listDeviceDocuments("formation")).toMatchObject([{ name: "Rip" }]);
    expect(screen.queryByTestId(CARD_PAPER_ID)).toBeNull();
  });

  it("saves one alignment of a front and closes", async () => {
    const services = await renderFrontEditor();
    await dragOnField(MIKE, { x: 0, y: 8 });
    await pressControl("Save");
    const alignment = services.listDeviceDocuments("front")[0]?.alignmentsByFormation.trips;
    expect(alignment?.find(({ slotId }) => slotId === "MIKE")).toMatchObject({ x: 0, y: 8 });
    expect(screen.queryByTestId(CARD_PAPER_ID)).toBeNull();
  });

  it("keeps the offense still while a front is edited", async () => {
    await renderFrontEditor();
    await dragOnField({ x: 14, y: -2.5 }, { x: 14, y: -6 });
    expect(listPlayerLabels()).toContain("H, offense, 14 right, 2.5 deep");
  });

  it("asks before leaving with changes", async () => {
    await renderFrontEditor();
    await dragOnField(MIKE, { x: 0, y: 8 });
    await pressControl("Back");
    expect(screen.getByText("Save your changes?")).toBeOnTheScreen();
  });

  it.each(["front?itemId=unknown", "playbook?itemId=unknown"])(
    "shows a not-found screen for %s",
    async (path) => {
      await renderApp({ path: `/custom-item-editor/${path}` });
      expect(await screen.findByText("We could not find that custom item")).toBeOnTheScreen();
    },
  );
});
