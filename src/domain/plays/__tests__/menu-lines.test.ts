import * as fc from "fast-check";

import { createCard } from "@/src/domain/card/create-card";
import { flipCard, mirrorDrawing } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { listMenuItems, parsePresetKey, reversePresetKey } from "@/src/domain/plays/menu-items";
import { createMenuLine, redrawLine, setMenuLine } from "@/src/domain/plays/menu-lines";
import { getLine } from "@/test-support/defense-cards";
import {
  getCoordinates,
  getDistanceToLine,
  getPlayer,
  listOutOfBoundsLineIds,
} from "@/test-support/play-invariants";
import { randomOffense } from "@/test-support/random-formations";

const PRESET_KEYS = (["route", "block", "motion"] as const).flatMap((menu) =>
  listMenuItems(menu).map(({ presetKey }) => presetKey),
);

function createFormationCard(formationId: string, frontId?: string) {
  return createCard({ side: "offense", formationId, frontId }, PRESET_CATALOG);
}

describe("routes", () => {
  it("breaks a slant toward the ball from the right", () => {
    const line = createMenuLine(createFormationCard("doubles"), "Z", "route:slant");
    expect(getCoordinates(line)).toEqual([
      [18, -1],
      [18, 2],
      [12, 7],
    ]);
  });

  it("breaks a slant toward the ball from the left", () => {
    const line = createMenuLine(createFormationCard("doubles"), "X", "route:slant");
    expect(getCoordinates(line)).toEqual([
      [-18, -1],
      [-18, 2],
      [-12, 7],
    ]);
  });

  it("narrows a corner route near the sideline", () => {
    const line = createMenuLine(createFormationCard("quads"), "Z", "route:corner");
    expect(getCoordinates(line)).toEqual([
      [21, -1],
      [21, 10],
      [25.5, 18],
    ]);
  });

  it("curves a wheel", () => {
    const line = createMenuLine(createFormationCard("doubles"), "Y", "route:wheel")!;
    expect(line.points.slice(1, -1).map(({ isCorner }) => isCorner)).toEqual([false, false, false]);
  });

  it("releases a stacked receiver around the teammate in front of him", () => {
    const card = createFormationCard("stacks");
    const line = createMenuLine(card, "Y", "route:go")!;
    expect(getDistanceToLine(getPlayer(card, "Z"), line)).toBeGreaterThan(0.85);
  });

  it("swings a tailback to the left with a reversed key", () => {
    const line = createMenuLine(createFormationCard("i-pro"), "R", reversePresetKey("route:swing"));
    expect(getCoordinates(line)!.at(-1)).toEqual([-14, -3.8]);
  });
});

describe("blocks", () => {
  it("ends a base block at the defender over the blocker", () => {
    const line = createMenuLine(createFormationCard("i-pro", "3-4-okie"), "C", "block:base")!;
    expect([line.targetSlotId, getCoordinates(line)]).toEqual([
      "NT",
      [
        [0, -1],
        [0, 0.85],
      ],
    ]);
  });

  it("names no defender without a front", () => {
    const line = createMenuLine(createFormationCard("i-pro"), "C", "block:base");
    expect(line).not.toHaveProperty("targetSlotId");
  });

  it("pulls a guard across the ball to kick out the end", () => {
    const line = createMenuLine(createFormationCard("i-pro", "4-3-over"), "LG", "block:kick");
    expect(line?.targetSlotId).toBe("DE1");
  });

  it("climbs to a linebacker", () => {
    const line = createMenuLine(createFormationCard("i-pro", "4-3-over"), "RT", "block:climb");
    expect(line?.targetSlotId).toBe("SAM");
  });
});

describe("setMenuLine", () => {
  it("replaces the player's line of the same kind", () => {
    const card = setMenuLine(createFormationCard("doubles"), "Z", "route:go");
    const { lines } = setMenuLine(card, "Z", "route:dig");
    expect(lines.map(({ presetKey }) => presetKey)).toEqual(["route:dig"]);
  });

  it("moves an existing route to the end of a new motion", () => {
    const card = setMenuLine(createFormationCard("doubles"), "Y", "route:go");
    const route = getLine(setMenuLine(card, "Y", "motion:short"), "Y");
    expect(getCoordinates(route)).toEqual([
      [6, -3.5],
      [6, 22],
    ]);
  });

  it("leaves the card unchanged for an unknown key", () => {
    const card = createFormationCard("doubles");
    expect(setMenuLine(card, "Z", "route:constructor")).toBe(card);
  });
});

describe("redrawLine", () => {
  it("keeps the color and style that the coach chose", () => {
    const card = createFormationCard("doubles");
    const line = {
      ...createMenuLine(card, "Z", "route:go")!,
      color: "#15803D",
      style: "dashed" as const,
    };
    expect(redrawLine(card, line)).toEqual(line);
  });
});

describe("menu items", () => {
  it("offers no motion to a player on the line", () => {
    expect(listMenuItems("motion", getPlayer(createFormationCard("doubles"), "X"))).toEqual([]);
  });

  it("does not parse the key of a defensive menu", () => {
    expect(parsePresetKey("zone:hook")).toBeUndefined();
  });
});

describe("any menu item", () => {
  it("draws the mirror image on a flipped card", () => {
    const card = createFormationCard("wing-t", "4-4-stack");
    for (const slotId of ["C", "LG", "F", "R", "H", "X"]) {
      for (const presetKey of PRESET_KEYS) {
        const lines = [createMenuLine(card, slotId, presetKey)!];
        const expectedLine = mirrorDrawing({ ...card, lines }).lines[0];
        expect(createMenuLine(flipCard(card), slotId, presetKey)).toEqual(expectedLine);
      }
    }
  });

  it("stays on the field from any alignment", () => {
    const property = fc.property(
      randomOffense,
      fc.nat(),
      fc.constantFrom(...PRESET_KEYS),
      (players, index, presetKey) => {
        const { slotId } = players[index % players.length]!;
        const card = setMenuLine({ players, lines: [], zones: [] }, slotId, presetKey);
        expect(listOutOfBoundsLineIds(card)).toEqual([]);
      },
    );
    fc.assert(property, { seed: 31, numRuns: 1000 });
  });
});
