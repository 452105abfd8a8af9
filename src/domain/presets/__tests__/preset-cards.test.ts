import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getOverlapLength, listSegments } from "@/src/domain/plays/path-obstacles";
import { buildPresetCard, getPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import { FEATURED_CALLS } from "@/src/domain/presets/preset-matchups";
import { searchPresetCards } from "@/src/domain/presets/preset-search";
import { getSpecialTeamsPlay } from "@/src/domain/presets/special-teams/special-teams-plays";
import type { CardDrawing } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";
import { createCatalogOf } from "@/test-support/custom-documents";
import {
  getCoordinates,
  getDistanceToLine,
  listMissedBlockIds,
  listOutOfBoundsLineIds,
  listUnassignedSlotIds,
} from "@/test-support/play-invariants";
import { buildTermOverride } from "@/test-support/sample-customs";

const presets = listPresetCards();
const cards = presets.map((preset) => ({ ...buildPresetCard(preset, PRESET_CATALOG), preset }));

function listNames(isFaulty: (card: (typeof cards)[number]) => boolean) {
  return cards.filter(isFaulty).map(({ name }) => name);
}

function getGeometry({ players, lines }: CardDrawing) {
  return JSON.stringify([
    players.map(({ x, y }) => [x, y]).sort(),
    lines.map(getCoordinates).sort(),
  ]);
}

describe("the preset cards", () => {
  it.each([
    [400, ["pass"]],
    [250, ["run"]],
    [80, ["screen", "rpo", "playAction"]],
    [200, ["pressure"]],
    [32, ["specialTeams"]],
  ])("include at least %i of %j", (minimumCount, playTypes) => {
    expect(
      presets.filter(({ playType }) => playTypes.includes(playType)).length,
    ).toBeGreaterThanOrEqual(minimumCount);
  });

  it("differ from each other and from each other's mirror images", () => {
    const geometries = cards.map(
      (card) => [getGeometry(card), getGeometry(mirrorDrawing(card))].sort()[0],
    );
    expect(
      cards
        .filter((_card, index) => geometries.indexOf(geometries[index]) !== index)
        .map(({ name }) => name),
    ).toEqual([]);
  });

  it("have unique ids", () => {
    expect(new Set(presets.map(({ id }) => id)).size).toBe(presets.length);
  });

  it("have unique names", () => {
    expect(new Set(cards.map(({ name }) => name)).size).toBe(cards.length);
  });

  it("draw the concept that they ask for", () => {
    expect(listNames((card) => card.conceptId !== card.preset.request.conceptId)).toEqual([]);
  });

  it("give every player on their side an assignment", () => {
    const hasIdlePlayer = (card: (typeof cards)[number]) => {
      const team =
        card.side === "special" ? getSpecialTeamsPlay(card.conceptId)!.unit.team : card.side;
      return listUnassignedSlotIds(card, team).length > 0;
    };
    expect(listNames(hasIdlePlayer)).toEqual([]);
  });

  it("have eleven players on each team that they show", () => {
    expect(listNames(({ players }) => players.length !== 11 && players.length !== 22)).toEqual([]);
  });

  it("stay on the field", () => {
    expect(listNames((card) => listOutOfBoundsLineIds(card).length > 0)).toEqual([]);
  });

  it("end each block of a run at a defender", () => {
    expect(
      listNames((card) => card.preset.playType === "run" && listMissedBlockIds(card).length > 0),
    ).toEqual([]);
  });

  it("never run an offensive line through the middle of a teammate's marker", () => {
    const crossesTeammate = ({ players }: CardDrawing, line: ActionLine) =>
      line.purpose !== "ballFlight" &&
      players.some(
        (player) =>
          player.team === "offense" &&
          player.slotId !== line.playerSlotId &&
          getDistanceToLine(player, line) < 0.45,
      );
    expect(
      listNames(
        (card) => card.side === "offense" && card.lines.some((line) => crossesTeammate(card, line)),
      ),
    ).toEqual([]);
  });

  it("never lay one pass route on another for more than 4 yards", () => {
    const hasOverlap = ({ lines }: CardDrawing) => {
      const segments = lines.flatMap(({ points }) => listSegments(points));
      return segments.some((segment) =>
        segments.some((other) => other !== segment && getOverlapLength(segment, other) > 4),
      );
    };
    expect(listNames((card) => card.preset.playType === "pass" && hasOverlap(card))).toEqual([]);
  });

  it("never lay a block on the carrier's line for more than 3.5 yards", () => {
    const hasHiddenBlock = ({ lines }: CardDrawing) => {
      const carry = listSegments(lines.find(({ purpose }) => purpose === "carry")!.points);
      const sumOverlap = ({ points }: ActionLine) =>
        listSegments(points)
          .flatMap((other) => carry.map((segment) => getOverlapLength(segment, other, 0.2)))
          .reduce((sum, length) => sum + length, 0);
      return lines.some((line) => line.kind === "block" && sumOverlap(line) > 3.5);
    };
    expect(listNames((card) => card.preset.playType === "run" && hasHiddenBlock(card))).toEqual([]);
  });

  it("open with the featured calls", () => {
    expect(presets.slice(0, FEATURED_CALLS.length).map(({ request }) => request)).toMatchObject(
      FEATURED_CALLS,
    );
  });

  it("are tagged with their play type and personnel", () => {
    expect(buildPresetCard(getPresetCard("preset-trips-flood")!, PRESET_CATALOG).tags).toEqual([
      "Pass",
      "10 Personnel",
    ]);
  });
});

describe("searchPresetCards", () => {
  const searchIds = (filters: Parameters<typeof searchPresetCards>[0], catalog = PRESET_CATALOG) =>
    searchPresetCards(filters, catalog).map(({ id }) => id);

  it("finds each preset by its name and tags", () => {
    expect(
      listNames(
        ({ name, tags, preset }) =>
          !searchIds({ query: [name, ...tags].join(" ") }).includes(preset.id),
      ),
    ).toEqual([]);
  });

  it("finds a formation by the team's term, ignoring case and accents", () => {
    const catalog = createCatalogOf(buildTermOverride("formation", "trips", "Águila"));
    expect(searchIds({ query: "AGUILA flood" }, catalog)).toEqual(["preset-trips-flood"]);
  });

  it("combines the filters", () => {
    expect(
      searchIds({ side: "offense", formationId: "trips", frontId: "nickel-over", playType: "rpo" }),
    ).toEqual(["preset-trips-rpo-bubble", "preset-trips-rpo-glance"]);
  });
});
