import {
  addLine,
  addLinePoint,
  removeLine,
  removeLinePoint,
  toggleLineCorner,
} from "@/src/domain/card/edit-line";
import { createTestCard, createTestLine } from "@/test-support/drawing-fixtures";

const DIG_POINTS = [
  { x: -18, y: -1 },
  { x: -18, y: 12 },
  { x: -12, y: 12 },
];
const DIG_CARD = createTestCard({
  lines: [createTestLine({ points: DIG_POINTS, presetKey: "route:dig" })],
});

function createMotion(id: string, endX: number) {
  return createTestLine({
    id,
    kind: "motion",
    points: [
      { x: -18, y: -1 },
      { x: endX, y: -3 },
    ],
  });
}

describe("motions", () => {
  const motionCard = addLine(createTestCard(), createMotion("motion-1", -10));

  it("moves a player's route to the end of a new motion", () => {
    expect(motionCard.lines[0]?.points).toEqual([
      { x: -10, y: -3 },
      { x: -10, y: 10 },
    ]);
  });

  it("replaces a player's motion with a second one", () => {
    const { lines } = addLine(motionCard, createMotion("motion-2", -6));
    expect(lines.map((line) => line.id)).toEqual(["X-route", "motion-2"]);
  });

  it("returns the route to the player when his motion is removed", () => {
    expect(removeLine(motionCard, "motion-1").lines).toEqual([createTestLine()]);
  });
});

describe("points", () => {
  it("adds a point in the middle of the longest segment", () => {
    expect(addLinePoint(DIG_CARD, "X-route").lines[0]?.points[1]).toEqual({ x: -18, y: 5.5 });
  });

  it("adds a point to the segment nearest a position", () => {
    expect(addLinePoint(DIG_CARD, "X-route", { x: -15, y: 12.5 }).lines[0]?.points[2]).toEqual({
      x: -15,
      y: 12.5,
    });
  });

  it("adds no point to a line of 200", () => {
    const points = Array.from({ length: 200 }, (_, index) => ({ x: -18, y: index / 10 - 1 }));
    const card = createTestCard({ lines: [createTestLine({ points })] });
    expect(addLinePoint(card, "X-route")).toBe(card);
  });

  it("removes a point", () => {
    expect(removeLinePoint(DIG_CARD, "X-route", 1).lines[0]?.points).toEqual([
      { x: -18, y: -1 },
      { x: -12, y: 12 },
    ]);
  });

  it("keeps the last two points", () => {
    const card = createTestCard();
    expect(removeLinePoint(card, "X-route", 1)).toBe(card);
  });

  it("curves a sharp break", () => {
    expect(toggleLineCorner(DIG_CARD, "X-route", 1).lines[0]?.points[1]?.isCorner).toBe(false);
  });

  it("makes a reshaped menu line freehand", () => {
    expect(removeLinePoint(DIG_CARD, "X-route", 1).lines[0]).not.toHaveProperty("presetKey");
  });
});
