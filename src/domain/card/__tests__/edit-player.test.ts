import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import {
  addPlayer,
  createExtraPlayer,
  cycleShade,
  removePlayer,
  updatePlayer,
} from "@/src/domain/card/edit-player";
import {
  createTestCard,
  createTestLine,
  createTestPlayer,
  createTestZone,
} from "@/test-support/drawing-fixtures";
import { createLineupCard } from "@/test-support/editor-cards";

const PROPERTIES = { letter: "X", color: PLAYER_COLORS.blue, shaded: "none" } as const;

describe("updatePlayer", () => {
  it("stores the number 0", () => {
    expect(
      updatePlayer(createTestCard(), "X", { ...PROPERTIES, number: 0 }).players[0]?.number,
    ).toBe(0);
  });

  it("removes a number", () => {
    const card = createTestCard({ players: [createTestPlayer({ number: 88 })] });
    expect(updatePlayer(card, "X", PROPERTIES).players[0]).not.toHaveProperty("number");
  });

  it("recolors only the lines that had the player's color", () => {
    const lines = [createTestLine(), createTestLine({ id: "hot", color: PLAYER_COLORS.green })];
    const card = updatePlayer(createTestCard({ lines }), "X", {
      ...PROPERTIES,
      color: PLAYER_COLORS.red,
    });
    expect(card.lines.map((line) => line.color)).toEqual([PLAYER_COLORS.red, PLAYER_COLORS.green]);
  });
});

it.each([
  ["none", "left"],
  ["left", "right"],
  ["right", "none"],
] as const)("cycles the shade from %s to %s", (shaded, expectedShade) => {
  const card = createTestCard({ players: [createTestPlayer({ shaded })] });
  expect(cycleShade(card, "X").players[0]?.shaded).toBe(expectedShade);
});

describe("removePlayer", () => {
  const card = createTestCard({
    players: [createTestPlayer(), createTestPlayer({ slotId: "CB1", team: "defense", y: 7 })],
    lines: [
      createTestLine({ targetSlotId: "CB1" }),
      createTestLine({ id: "drop", playerSlotId: "CB1" }),
    ],
    zones: [createTestZone({ playerSlotId: "CB1" })],
  });

  it("removes his lines and zones", () => {
    expect(removePlayer(card, "CB1")).toMatchObject({ lines: [{ id: "X-route" }], zones: [] });
  });

  it("leaves no line that names him as its target", () => {
    expect(removePlayer(card, "CB1").lines[0]).not.toHaveProperty("targetSlotId");
  });
});

describe("addPlayer", () => {
  it("adds nobody to a team of 11", () => {
    const card = createLineupCard();
    expect(addPlayer(card, createExtraPlayer(card, "offense"))).toBe(card);
  });

  it("steps aside from a marker that is in the way", () => {
    const { players } = addPlayer(createTestCard(), createTestPlayer({ slotId: "Z" }));
    expect(players[1]).toMatchObject({ x: -16.5, y: -1 });
  });

  it("gives each extra player his own slot", () => {
    const card = addPlayer(createTestCard(), createExtraPlayer(createTestCard(), "defense"));
    expect(createExtraPlayer(card, "defense").slotId).toBe("defense-2");
  });
});
