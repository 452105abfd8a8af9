import { moveZone, removeZone, resizeZone } from "@/src/domain/card/edit-zone";
import { createTestCard, createTestLine, createTestZone } from "@/test-support/drawing-fixtures";

const CARD = createTestCard({
  zones: [createTestZone({ playerSlotId: "FS", cx: 0, cy: 19, w: 16, h: 12 })],
  lines: [
    createTestLine({
      playerSlotId: "FS",
      kind: "coverage",
      points: [
        { x: 0, y: 13 },
        { x: 0, y: 19 },
      ],
    }),
  ],
});
const TOP_RIGHT = { x: 1, y: 1 };

it("moves the end of the drop with the zone", () => {
  expect(moveZone(CARD, "third", { x: 4.2, y: 17 }).lines[0]?.points).toEqual([
    { x: 0, y: 13 },
    { x: 4, y: 17 },
  ]);
});

it("keeps a moved zone inside the sideline", () => {
  expect(moveZone(CARD, "third", { x: 30, y: 19 }).zones[0]?.cx).toBe(18.5);
});

it("resizes a zone around its opposite corner", () => {
  expect(resizeZone(CARD, "third", TOP_RIGHT, { x: 12, y: 21 }).zones[0]).toMatchObject({
    cx: 2,
    cy: 17,
    w: 20,
    h: 8,
  });
});

it("stops a resize at 2 yards instead of turning the zone inside out", () => {
  expect(resizeZone(CARD, "third", TOP_RIGHT, { x: -20, y: 0 }).zones[0]).toMatchObject({
    cx: -7,
    cy: 14,
    w: 2,
    h: 2,
  });
});

it("removes the drop with the zone", () => {
  expect(removeZone(CARD, "third")).toMatchObject({ zones: [], lines: [] });
});
