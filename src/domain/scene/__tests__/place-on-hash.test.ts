import { placeOnHash } from "@/src/domain/scene/place-on-hash";
import { createTestLine, createTestPlayer, createTestZone } from "@/test-support/drawing-fixtures";

function placeOnLeftHash(drawing) {
  return placeOnHash({ players: [], lines: [], zones: [], ...drawing }, "L", "hs");
}

function createRow(xValues, overrides) {
  return xValues.map((x) => createTestPlayer({ slotId: `slot${x}`, x, ...overrides }));
}

it("moves the core and the wide side with the ball", () => {
  const { players } = placeOnLeftHash({ players: createRow([-8, 0, 18]) });
  expect(players.map(({ x }) => x)).toEqual([-17, -9, 9]);
});

it("compresses the short side to the sideline", () => {
  expect(placeOnLeftHash({ players: createRow([-26.5]) }).players[0].x).toBe(-26.5);
});

it("deepens a defender whom the compression pushes into a teammate", () => {
  const { players } = placeOnLeftHash({
    players: createRow([-12, -14], { team: "defense", y: 5 }),
  });
  expect(players.map(({ y }) => y)).toEqual([5, 6.5]);
});

it("keeps compressed offensive players on the line by widening them", () => {
  const [inner, outer] = placeOnLeftHash({ players: createRow([-12, -14]) }).players;
  expect([outer.y, inner.x - outer.x]).toEqual([-1, expect.closeTo(1.53)]);
});

it("keeps a block's distance from its target", () => {
  const corner = createTestPlayer({ slotId: "corner", team: "defense", x: -20, y: 7 });
  const points = [
    { x: -18, y: -1 },
    { x: -19, y: 6 },
  ];
  const { players, lines } = placeOnLeftHash({
    players: [createTestPlayer(), corner],
    lines: [createTestLine({ targetSlotId: "corner", points })],
  });
  expect(lines[0].points[1].x - players[1].x).toBeCloseTo(1);
});

it("narrows a zone on the short side", () => {
  const { zones } = placeOnLeftHash({ zones: [createTestZone({ cx: -17.25, w: 18.5 })] });
  expect(zones[0]).toMatchObject({ cx: -21.75, w: 9.5 });
});
