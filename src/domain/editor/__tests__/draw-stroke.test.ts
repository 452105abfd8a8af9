import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { drawStroke } from "@/src/domain/editor/draw-stroke";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { StrokeKind } from "@/src/types/editor.types";
import { createTestCard } from "@/test-support/drawing-fixtures";

const CARD = createTestCard({ lines: [] });

function drawTestStroke<T extends CardDrawing>(card: T, kind: StrokeKind, ...points: Point[]) {
  return drawStroke(card, { lineId: kind, kind, points, scale: 10 });
}

it("gives a stroke that starts near a player to him, from his center", () => {
  expect(
    drawTestStroke(CARD, "route", { x: -17, y: -0.5 }, { x: -17.5, y: 10 }).lines,
  ).toMatchObject([
    {
      playerSlotId: "X",
      color: PLAYER_COLORS.blue,
      points: [
        { x: -18, y: -1 },
        { x: -18, y: 10 },
      ],
    },
  ]);
});

it("gives a stroke on open field to nobody", () => {
  expect(
    drawTestStroke(CARD, "route", { x: 0, y: 0 }, { x: 0, y: 10 }).lines[0],
  ).not.toHaveProperty("playerSlotId");
});

it.each([
  ["on the player", { x: -18, y: -1 }, { x: -18, y: 9 }],
  ["on the end of the motion", { x: -8, y: -1 }, { x: -8, y: 9 }],
])("starts a route drawn %s where the motion ends", (_, start, end) => {
  const motionCard = drawTestStroke(CARD, "motion", { x: -18, y: -1 }, { x: -8, y: -1 });
  expect(drawTestStroke(motionCard, "route", start, end).lines[1]).toMatchObject({
    playerSlotId: "X",
    points: [
      { x: -8, y: -1 },
      { x: -8, y: 9 },
    ],
  });
});

it("keeps a stroke that leaves the field in bounds", () => {
  expect(
    drawTestStroke(CARD, "route", { x: -18, y: -1 }, { x: -35, y: -1 }).lines[0]?.points[1],
  ).toEqual({
    x: -26.5,
    y: -1,
  });
});

it("makes no line of a stroke that lies outside the field", () => {
  expect(drawTestStroke(CARD, "route", { x: 30, y: 5 }, { x: 35, y: 5 })).toBe(CARD);
});

it.each([
  ["block", { kind: "block", end: "tee" }],
  ["carry", { kind: "route", purpose: "carry" }],
  ["fake", { style: "dashed", purpose: "fake" }],
  ["pitch", { style: "dashed", purpose: "ballFlight" }],
  ["coverage", { kind: "coverage" }],
  ["blitz", { kind: "blitz" }],
  ["stunt", { kind: "stunt" }],
] as const)("draws a %s in its own style", (kind, expectedLine) => {
  expect(drawTestStroke(CARD, kind, { x: 0, y: 0 }, { x: 0, y: 10 }).lines[0]).toMatchObject(
    expectedLine,
  );
});
