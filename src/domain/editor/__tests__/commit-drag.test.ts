import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { commitDrag } from "@/src/domain/editor/commit-drag";
import { setMenuLine } from "@/src/domain/plays/menu-lines";
import { createTestCard, createTestLine, createTestPlayer } from "@/test-support/drawing-fixtures";

const CARD = createTestCard({
  players: [
    createTestPlayer(),
    createTestPlayer({ slotId: "Z", x: 18, color: PLAYER_COLORS.red }),
    createTestPlayer({ slotId: "CB1", team: "defense", x: -18, y: 7 }),
  ],
});
const ROUTE = { type: "line", id: "X-route" } as const;
const ROUTE_END = { type: "linePoint", id: "X-route", pointIndex: 1 } as const;

it("changes nothing when the item returns to its position", () => {
  expect(commitDrag(CARD, ROUTE, { x: -18.1, y: -1 })).toBe(CARD);
});

it("mirrors a menu route when its player crosses the ball", () => {
  const card = commitDrag(
    setMenuLine(CARD, "X", "route:dig"),
    { type: "player", id: "X" },
    { x: 14, y: -1 },
  );
  expect(card.lines[0]?.points.at(-1)).toEqual({ x: 3, y: 12 });
});

it("gives a line that is dropped on another player to him, in his color", () => {
  expect(commitDrag(CARD, ROUTE, { x: 18.5, y: -1 }).lines).toMatchObject([
    {
      playerSlotId: "Z",
      color: PLAYER_COLORS.red,
      points: [
        { x: 18, y: -1 },
        { x: 18.5, y: 12 },
      ],
    },
  ]);
});

it("frees a line that is dropped on open field", () => {
  const [line] = commitDrag(CARD, ROUTE, { x: 0, y: 3 }).lines;
  expect(line?.points).toEqual([
    { x: 0, y: 3 },
    { x: 0, y: 16 },
  ]);
  expect(line).not.toHaveProperty("playerSlotId");
});

it("stops a block that is dropped on a defender at his marker", () => {
  const card = { ...CARD, lines: [createTestLine({ kind: "block" })] };
  expect(commitDrag(card, ROUTE_END, { x: -18, y: 7 }).lines).toMatchObject([
    {
      targetSlotId: "CB1",
      points: [
        { x: -18, y: -1 },
        { x: -18, y: 5.85 },
      ],
    },
  ]);
});

it("releases a defender when the block is dragged off him", () => {
  const card = { ...CARD, lines: [createTestLine({ kind: "block", targetSlotId: "CB1" })] };
  expect(commitDrag(card, ROUTE_END, { x: -10, y: 7 }).lines[0]).not.toHaveProperty("targetSlotId");
});
