import { createLineupCard } from "@/test-support/editor-cards";
import { dragOnField, renderEditor } from "@/test-support/editor-driver";
import { buildFront } from "@/test-support/fakes/sample-documents";
import { enterText, pressControl } from "@/test-support/render-app";

const FRONT_CARD = createLineupCard({ frontId: "4-3-over" });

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
