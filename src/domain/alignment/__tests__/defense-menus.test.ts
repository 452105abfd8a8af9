import { listDefenseMenuItems, setDefenseAssignment } from "@/src/domain/alignment/defense-menus";
import { redrawDefensiveLine } from "@/src/domain/alignment/defensive-assignments";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { drawDefenseCard, getAssignments, getLine } from "@/test-support/defense-cards";
import { checkDrawingInBounds } from "@/test-support/defense-invariants";

const card = drawDefenseCard("i-pro", "4-3-over");

/** One card for each item that each defender of `baseCard` is offered. */
function pickEveryItem(baseCard) {
  return baseCard.players
    .filter((player) => player.team === "defense")
    .flatMap(({ slotId }) =>
      (["zone", "man", "blitz", "stunt"] as const)
        .flatMap((menu) => listDefenseMenuItems(menu, baseCard, slotId))
        .map(({ presetKey }) => setDefenseAssignment(baseCard, slotId, presetKey)),
    );
}

describe("setDefenseAssignment", () => {
  it("draws a zone on the defender's side", () => {
    expect(setDefenseAssignment(card, "WILL", "zone:curl").zones).toMatchObject([
      { playerSlotId: "WILL", cx: -10, cy: 9, label: "CU" },
    ]);
  });

  it("replaces a zone and its drop with a blitz", () => {
    const blitzCard = setDefenseAssignment(
      setDefenseAssignment(card, "SAM", "zone:hook"),
      "SAM",
      "rush:c",
    );
    expect([getAssignments(blitzCard), blitzCard.zones]).toEqual([{ SAM: "rush:c" }, []]);
  });

  it("ends a blitz behind its gap", () => {
    const { points } = getLine(setDefenseAssignment(card, "WILL", "rush:b"), "WILL");
    expect(points.at(-1)).toEqual({ x: -3, y: -3.2 });
  });

  it("covers a receiver by number on the defender's side", () => {
    expect(getAssignments(setDefenseAssignment(card, "SS", "man:2"))).toEqual({ SS: "Y" });
  });

  it.each([
    ["DE1", "slant-in", { DE1: "stunt:c" }],
    ["DE1", "long-stick", { DE1: "stunt:b" }],
    ["NT", "slant-out", { NT: "stunt:b" }],
    ["DT1", "tex", { DT1: "stunt:edge", DE1: "stunt:loop-a" }],
    ["DE1", "et", { DE1: "stunt:c", DT1: "stunt:loop-edge" }],
    ["DE1", "loop", { DT1: "stunt:c", DE1: "stunt:loop-a" }],
    ["SAM", "cross", { SAM: "stunt:a", MIKE: "stunt:b" }],
    ["NT", "pinch", { DE1: "stunt:c", DT1: "stunt:a", NT: "stunt:a", DE2: "stunt:b" }],
  ])("draws %s's %s for everyone in it", (slotId, stuntId, assignments) => {
    expect(getAssignments(setDefenseAssignment(card, slotId, `stunt:${stuntId}`))).toEqual(
      assignments,
    );
  });

  it("mirrors the pick of a defender over the center on a flipped card", () => {
    const balancedCard = drawDefenseCard("doubles", "4-3-over");
    const flippedCard = { ...mirrorDrawing(balancedCard), flipped: true };
    expect(setDefenseAssignment(flippedCard, "MIKE", "zone:hook").zones[0].cx).toBe(-5);
  });

  it("returns the card unchanged for an item that the defender cannot run", () => {
    expect(setDefenseAssignment(card, "FS", "stunt:tex")).toBe(card);
  });

  it("keeps every item of every defender in bounds", () => {
    const cards = pickEveryItem(drawDefenseCard("quads", "3-4-okie"));
    expect(cards.flatMap(checkDrawingInBounds)).toEqual([]);
  });
});

describe("listDefenseMenuItems", () => {
  it("offers a linebacker only the stunt that he can run", () => {
    expect(listDefenseMenuItems("stunt", card, "MIKE").map((item) => item.name)).toEqual(["Cross"]);
  });

  it("offers man only on the receivers of the defender's side", () => {
    expect(listDefenseMenuItems("man", card, "CB2").map((item) => item.name)).toEqual([
      "Nearest Man",
      "Man on #1",
      "Man on Back",
    ]);
  });
});

describe("redrawDefensiveLine", () => {
  it("draws every menu item again from its preset key", () => {
    const cards = pickEveryItem(card);
    const redrawnLines = cards.flatMap(({ lines, players, zones }) =>
      lines.map((line) => redrawDefensiveLine(line, players, zones)),
    );
    expect(redrawnLines).toEqual(cards.flatMap(({ lines }) => lines));
  });

  it("moves an edge rush outside the wing of a new formation", () => {
    const line = getLine(setDefenseAssignment(card, "DE1", "rush:edge"), "DE1");
    const { players } = drawDefenseCard("wing-t", "4-3-over");
    expect(redrawDefensiveLine(line, players)?.points[1]).toMatchObject({ x: 9, y: -2.5 });
  });

  it("finds the new #2 of a new formation", () => {
    const line = getLine(setDefenseAssignment(card, "SS", "man:2"), "SS");
    const { players } = drawDefenseCard("trips", "4-3-over");
    expect(redrawDefensiveLine(line, players)?.targetSlotId).toBe("H");
  });

  it("leaves a freehand line alone", () => {
    const line = getLine(setDefenseAssignment(card, "SAM", "rush:c"), "SAM");
    expect(redrawDefensiveLine({ ...line, presetKey: undefined }, card.players)).toBeUndefined();
  });
});
