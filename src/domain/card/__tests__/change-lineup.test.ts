import * as fc from "fast-check";

import { setDefenseAssignment } from "@/src/domain/alignment/defense-menus";
import { changeLineup, type Lineup } from "@/src/domain/card/change-lineup";
import { createCard } from "@/src/domain/card/create-card";
import { flipCard } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { setMenuLine } from "@/src/domain/plays/menu-lines";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import type { CardContent, CardRequest } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";
import { createCatalogOf, createCustomDocument } from "@/test-support/custom-documents";
import { getLine, getPosition } from "@/test-support/defense-cards";
import { createTestLine } from "@/test-support/drawing-fixtures";
import { getCoordinates, getPlayer, listMissedBlockIds } from "@/test-support/play-invariants";

function createPresetCard(request: Partial<CardRequest>) {
  return createCard({ side: "offense", ...request }, PRESET_CATALOG);
}

function changePresetLineup(card: CardContent, lineup: Lineup) {
  return changeLineup(card, lineup, PRESET_CATALOG);
}

function editPlayer(card: CardContent, slotId: string, fields: Partial<CardPlayer>) {
  const players = card.players.map((player) =>
    player.slotId === slotId ? { ...player, ...fields } : player,
  );
  return { ...card, players };
}

describe("the defense", () => {
  it("realigns to a new formation", () => {
    const lineup = { formationId: "trips", frontId: "4-3-over" };
    expect(
      changePresetLineup(createPresetCard({ ...lineup, formationId: "i-pro" }), lineup),
    ).toEqual(createPresetCard(lineup));
  });

  it("realigns on a flipped card", () => {
    const card = flipCard(createPresetCard({ formationId: "i-pro", frontId: "4-3-over" }));
    const lineup = { formationId: "doubles", frontId: "4-3-over" };
    expect(changePresetLineup(card, lineup)).toEqual(flipCard(createPresetCard(lineup)));
  });

  it("takes the zones of a new coverage", () => {
    const request = { side: "defense", formationId: "trips", frontId: "4-3-over" } as const;
    const card = createPresetCard({ ...request, coverageId: "cover-2" });
    const lineup = { ...request, coverageId: "cover-3-sky" };
    expect(changePresetLineup(card, lineup)).toEqual(createPresetCard(lineup));
  });

  it("replaces the zones of a custom coverage on a flipped card", () => {
    const request = {
      side: "defense",
      formationId: "trips",
      frontId: "4-3-over",
      direction: "left",
    } as const;
    const catalog = createCatalogOf(
      createCustomDocument("coverage", createPresetCard({ ...request, coverageId: "cover-2" })),
    );
    const card = createCard({ ...request, coverageId: "custom" }, catalog);
    const lineup = { ...request, coverageId: "cover-4" };
    expect(changeLineup(card, lineup, catalog)).toEqual(createPresetCard(lineup));
  });

  it("keeps its pressure against a new formation", () => {
    const card = createPresetCard({
      side: "defense",
      formationId: "trips",
      frontId: "nickel-over",
      conceptId: "strong-fire",
    });
    expect(changePresetLineup(card, { ...card, formationId: "doubles" }).name).toBe(
      "Nickel Over Strong Fire vs Doubles Rt",
    );
  });

  it("keeps an assignment that the coach picked", () => {
    const card = createPresetCard({
      side: "defense",
      formationId: "trips",
      frontId: "4-3-over",
      coverageId: "cover-2",
    });
    const changedCard = changePresetLineup(setDefenseAssignment(card, "MIKE", "zone:spy"), {
      ...card,
      formationId: "ace",
    });
    const mikeLines = changedCard.lines.filter(({ playerSlotId }) => playerSlotId === "MIKE");
    expect(mikeLines.map(({ presetKey }) => presetKey)).toEqual(["zone:spy"]);
  });

  it("leaves with its coverage when the front is removed", () => {
    const card = createPresetCard({
      formationId: "trips",
      frontId: "4-3-over",
      coverageId: "cover-2",
    });
    expect(changePresetLineup(card, { formationId: "trips", coverageId: "cover-2" })).toEqual(
      createPresetCard({ formationId: "trips" }),
    );
  });
});

describe("the offense", () => {
  it("keeps the coach's positions when only the front changes", () => {
    const card = editPlayer(createPresetCard({ formationId: "trips" }), "Z", { x: 22 });
    expect(
      getPosition(changePresetLineup(card, { formationId: "trips", frontId: "4-3-over" }), "Z"),
    ).toEqual([22, -1]);
  });

  it("keeps a letter, a number and a color", () => {
    const edits = { letter: "W", number: 0, color: "#7C3AED" };
    const card = editPlayer(createPresetCard({ formationId: "trips" }), "Z", edits);
    expect(getPlayer(changePresetLineup(card, { formationId: "i-pro" }), "Z")).toMatchObject(edits);
  });

  it("leaves with its lines when the formation is removed", () => {
    const card = createPresetCard({
      formationId: "trips",
      conceptId: "flood",
      frontId: "4-3-over",
    });
    expect(changePresetLineup(card, { frontId: "4-3-over" })).toEqual(
      createPresetCard({ frontId: "4-3-over" }),
    );
  });

  it("flips when only the direction changes", () => {
    const card = createPresetCard({ formationId: "trips", conceptId: "flood" });
    expect(changePresetLineup(card, { formationId: "trips", direction: "left" })).toEqual(
      flipCard(card),
    );
  });
});

describe("lines", () => {
  it("redraws a menu route with its break at the same depth", () => {
    const card = setMenuLine(createPresetCard({ formationId: "trips" }), "Z", "route:dig");
    const line = getLine(changePresetLineup(card, { formationId: "i-pro" }), "Z");
    expect(getCoordinates(line)).toEqual([
      [18, -2.5],
      [18, 12],
      [7, 12],
    ]);
  });

  it("moves a freehand line with its player", () => {
    const points = [
      { x: 19, y: -1 },
      { x: 15, y: 9 },
    ];
    const card = {
      ...createPresetCard({ formationId: "trips" }),
      lines: [createTestLine({ playerSlotId: "Z", points })],
    };
    expect(
      getCoordinates(getLine(changePresetLineup(card, { formationId: "i-pro" }), "Z")),
    ).toEqual([
      [18, -2.5],
      [14, 7.5],
    ]);
  });

  it("hands the route of a player who leaves to the one who replaces him", () => {
    const card = setMenuLine(createPresetCard({ formationId: "trips" }), "H", "route:flat");
    expect(getLine(changePresetLineup(card, { formationId: "i-pro" }), "F").presetKey).toBe(
      "route:flat",
    );
  });

  it("finds a menu block its new defender", () => {
    const card = setMenuLine(
      createPresetCard({ formationId: "i-pro", frontId: "4-3-over" }),
      "RT",
      "block:climb",
    );
    expect(
      getLine(changePresetLineup(card, { formationId: "i-pro", frontId: "3-4-okie" }), "RT")
        .targetSlotId,
    ).toBe("MIKE");
  });

  it("blocks a run again for a new front", () => {
    const request = { formationId: "i-pro", conceptId: "power" };
    const card = createPresetCard({ ...request, frontId: "4-3-over" });
    expect(changePresetLineup(card, { ...request, frontId: "3-4-okie" })).toEqual(
      createPresetCard({ ...request, frontId: "3-4-okie" }),
    );
  });

  it("ends the blocks of a run at the defenders of an added front", () => {
    const card = changePresetLineup(
      createPresetCard({ formationId: "i-pro", conceptId: "power" }),
      {
        formationId: "i-pro",
        frontId: "3-3-stack",
      },
    );
    expect(listMissedBlockIds(card)).toEqual([]);
  });

  it("keeps a route that the coach put in place of the concept's", () => {
    const card = setMenuLine(
      createPresetCard({ formationId: "trips", conceptId: "flood" }),
      "Z",
      "route:post",
    );
    const lines = changePresetLineup(card, { formationId: "trey" }).lines.filter(
      ({ playerSlotId }) => playerSlotId === "Z",
    );
    expect(lines.map(({ presetKey }) => presetKey)).toEqual(["route:post"]);
  });

  it("keeps the lines but not the name of a concept that no longer fits", () => {
    const { name, lines } = changePresetLineup(
      createPresetCard({ formationId: "trips", conceptId: "flood" }),
      {
        formationId: "diamond",
      },
    );
    expect([name, lines.length]).toEqual(["Diamond Rt", 11]);
  });
});

it("leaves unique ids and no dangling reference after any changes to any preset", () => {
  const randomId = (items: { id: string }[]) =>
    fc.option(fc.constantFrom(...items.map(({ id }) => id)), { nil: undefined });
  const randomLineup = fc.record({
    formationId: randomId(PRESET_CATALOG.formations),
    frontId: randomId(PRESET_CATALOG.fronts),
    coverageId: randomId(PRESET_CATALOG.coverages),
    direction: fc.constantFrom("left" as const, "right" as const),
  });
  const property = fc.property(
    fc.constantFrom(...listPresetCards()),
    fc.array(randomLineup, { maxLength: 4 }),
    (preset, lineups) => {
      const { players, lines, zones } = lineups.reduce(
        changePresetLineup,
        buildPresetCard(preset, PRESET_CATALOG),
      );
      const slotIds = players.map(({ slotId }) => slotId);
      const references = [
        ...lines.flatMap((line) => [line.playerSlotId, line.targetSlotId]),
        ...zones.map((zone) => zone.playerSlotId),
      ];
      expect(
        references.filter((slotId) => slotId !== undefined && !slotIds.includes(slotId)),
      ).toEqual([]);
      for (const ids of [slotIds, lines.map(({ id }) => id), zones.map(({ id }) => id)]) {
        expect(new Set(ids).size).toBe(ids.length);
      }
    },
  );
  fc.assert(property, { seed: 53, numRuns: 300 });
});
