import { findHitTarget } from "@/src/domain/editor/hit-test";
import { createTestCard, createTestPlayer, createTestZone } from "@/test-support/drawing-fixtures";

const SCALE = 10;
const CARD = createTestCard({
  players: [createTestPlayer(), createTestPlayer({ slotId: "H", x: -15 })],
  zones: [createTestZone({ cx: -17, cy: 15 })],
});
const X_PLAYER = { type: "player", id: "X" } as const;

it.each([
  ["a player 22 points away", { x: -18, y: -3.2 }, X_PLAYER],
  ["nothing 23 points from a player", { x: -18, y: -3.3 }, undefined],
  ["the nearer of two players", { x: -16.4, y: -1 }, { type: "player", id: "H" }],
  ["a player before the line that starts on him", { x: -18, y: 0.5 }, X_PLAYER],
  ["a line 11 points away", { x: -19.1, y: 5 }, { type: "line", id: "X-route" }],
  ["nothing 13 points from a line", { x: -19.3, y: 5 }, undefined],
  ["a line before the zone under it", { x: -18, y: 11 }, { type: "line", id: "X-route" }],
  ["a zone", { x: -14, y: 17 }, { type: "zone", id: "third" }],
  ["nothing in the corner outside an oval", { x: -9, y: 20.5 }, undefined],
])("finds %s", (_, position, expectedTarget) => {
  expect(findHitTarget(CARD, null, position, SCALE)).toEqual(expectedTarget);
});

it("finds a point of the selected player's line", () => {
  expect(findHitTarget(CARD, X_PLAYER, { x: -17, y: 12 }, SCALE)).toEqual({
    type: "linePoint",
    id: "X-route",
    pointIndex: 1,
  });
});

it("finds a corner of the selected zone", () => {
  const target = findHitTarget(CARD, { type: "zone", id: "third" }, { x: -9, y: 20.5 }, SCALE);
  expect(target).toEqual({ type: "zoneCorner", id: "third", corner: { x: 1, y: 1 } });
});

it("reaches fewer yards when zoomed in", () => {
  expect(findHitTarget(CARD, null, { x: -18, y: -2.5 }, 4 * SCALE)).toBeUndefined();
});
