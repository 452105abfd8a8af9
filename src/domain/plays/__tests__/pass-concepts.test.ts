import { createCard } from "@/src/domain/card/create-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getAssignments, getLine } from "@/test-support/defense-cards";

function createPass(formationId: string, conceptId: string, frontId?: string) {
  return createCard({ side: "offense", formationId, conceptId, frontId }, PRESET_CATALOG);
}

it("gives Flood's routes to the receivers from the sideline in", () => {
  expect(getAssignments(createPass("trips", "flood"))).toMatchObject({
    Z: "route:go",
    H: "route:sail",
    Y: "route:flat",
    X: "route:dig",
  });
});

it("sends the back to the flat when Snag has only two receivers", () => {
  expect(getAssignments(createPass("doubles", "snag"))).toMatchObject({
    Z: "route:snag",
    Y: "route:corner",
    R: "route:arrow",
  });
});

it("gives the crossing route of Cross to #3 in trips", () => {
  expect(getLine(createPass("trips", "cross"), "Y").presetKey).toBe("route:over");
});

it("blocks the corner with the tackle on a tunnel screen to a lone receiver", () => {
  expect(getLine(createPass("diamond", "tunnel-screen", "4-3-over"), "RT").targetSlotId).toBe(
    "CB1",
  );
});

it("gives a tight end a stick in place of a slant", () => {
  expect(getLine(createPass("i-pro", "slants"), "Y").presetKey).toBe("route:stick");
});

it("crosses the two shallow routes of Mesh at different depths", () => {
  const card = createPass("doubles", "mesh");
  expect(["Y", "H"].map((slotId) => getLine(card, slotId).points.at(-1)!.y)).toEqual([4, 5.5]);
});

it("blocks the corner with #2 on a tunnel screen", () => {
  expect(getLine(createPass("doubles", "tunnel-screen", "nickel-over"), "Y").targetSlotId).toBe(
    "CB1",
  );
});

it("fakes away from the quarterback's roll on a bootleg", () => {
  const card = createPass("i-pro", "bootleg");
  expect(["R", "Q"].map((slotId) => Math.sign(getLine(card, slotId).points.at(-1)!.x))).toEqual([
    -1, 1,
  ]);
});
