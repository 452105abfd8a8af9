import { movePlayer } from "@/src/domain/card/move-player";
import { createTestCard, createTestLine, createTestPlayer } from "@/test-support/drawing-fixtures";

const CORNER = createTestPlayer({ slotId: "CB1", team: "defense", x: -18, y: 7 });
const CARD = createTestCard({ players: [createTestPlayer(), CORNER] });

describe("movePlayer", () => {
  it.each([
    ["snaps x = 3.3 to 3.5", "X", { x: 3.3, y: -1 }, { x: 3.5, y: -1 }],
    ["snaps x = -3.25 away from the ball", "X", { x: -3.25, y: -1 }, { x: -3.5, y: -1 }],
    ["stops at the sideline", "X", { x: -40, y: -1 }, { x: -26.5, y: -1 }],
    ["keeps the offense behind the ball", "X", { x: -18, y: 6 }, { x: -18, y: 0 }],
    ["keeps the defense in front of the ball", "CB1", { x: -18, y: -6 }, { x: -18, y: 0 }],
  ])("%s", (_, slotId, position, expectedPosition) => {
    const player = movePlayer(CARD, slotId, position).players.find(
      (other) => other.slotId === slotId,
    );
    expect(player).toMatchObject(expectedPosition);
  });

  it("carries a freehand line along unchanged", () => {
    expect(movePlayer(CARD, "X", { x: -15, y: -3 }).lines[0]?.points).toEqual([
      { x: -15, y: -3 },
      { x: -15, y: 10 },
    ]);
  });

  it("keeps the depths of a menu route", () => {
    const card = { ...CARD, lines: [createTestLine({ presetKey: "route:go" })] };
    expect(movePlayer(card, "X", { x: -15, y: -3 }).lines[0]?.points).toEqual([
      { x: -15, y: -3 },
      { x: -15, y: 12 },
    ]);
  });

  it("keeps a line inside the field", () => {
    const card = {
      ...CARD,
      lines: [
        createTestLine({
          points: [
            { x: -18, y: -1 },
            { x: -24, y: 5 },
          ],
        }),
      ],
    };
    expect(movePlayer(card, "X", { x: -25, y: -1 }).lines[0]?.points[1]).toEqual({
      x: -26.5,
      y: 5,
    });
  });

  describe("with a block on a defender", () => {
    const points = [
      { x: -18, y: -1 },
      { x: -18, y: 6 },
    ];
    const card = {
      ...CARD,
      lines: [createTestLine({ kind: "block", targetSlotId: "CB1", points })],
    };

    it("leaves the end on the defender when the blocker moves", () => {
      expect(movePlayer(card, "X", { x: -15, y: -1 }).lines[0]?.points).toEqual([
        { x: -15, y: -1 },
        { x: -18, y: 6 },
      ]);
    });

    it("moves the end with the defender", () => {
      expect(movePlayer(card, "CB1", { x: -20, y: 9 }).lines[0]?.points).toEqual([
        { x: -18, y: -1 },
        { x: -20, y: 8 },
      ]);
    });
  });
});
