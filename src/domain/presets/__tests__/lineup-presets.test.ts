import { analyzeFormation, isOnLine } from "@/src/domain/alignment/analyze-formation";
import { findFormationProblems } from "@/src/domain/alignment/formation-legality";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { DEFENSIVE_PERSONNELS, OFFENSIVE_PERSONNELS } from "@/src/domain/presets/personnels";
import { PRESSURES } from "@/src/domain/presets/pressures";
import { drawDefenseCard } from "@/test-support/defense-cards";

const { personnels, formations, fronts, coverages } = PRESET_CATALOG;

function listFailingFormationIds(isValid) {
  return formations.filter((formation) => !isValid(formation)).map((formation) => formation.id);
}

describe("the preset catalog", () => {
  it("has 10 and 8 personnels, 36 formations, 26 fronts, 12 coverages and 15 pressures", () => {
    const lists = [
      OFFENSIVE_PERSONNELS,
      DEFENSIVE_PERSONNELS,
      formations,
      fronts,
      coverages,
      PRESSURES,
    ];
    expect(lists.map((list) => list.length)).toEqual([10, 8, 36, 26, 12, 15]);
  });

  it("has ids that are unique across kinds", () => {
    const items = [...personnels, ...formations, ...fronts, ...coverages, ...PRESSURES];
    expect(new Set(items.map((item) => item.id)).size).toBe(107);
  });
});

describe("every preset formation", () => {
  it("is legal, with eleven players and nobody covered", () => {
    expect(formations.flatMap(({ players }) => findFormationProblems(players))).toEqual([]);
  });

  it("has seven on the line", () => {
    expect(listFailingFormationIds(({ players }) => players.filter(isOnLine).length === 7)).toEqual(
      [],
    );
  });

  it("has five eligibles besides the quarterback", () => {
    const isValid = ({ players }) => analyzeFormation(players).eligibles.length === 5;
    expect(listFailingFormationIds(isValid)).toEqual([]);
  });

  it("has its run strength on the right", () => {
    const isValid = ({ players }) => analyzeFormation(players).runStrong.direction === "right";
    expect(listFailingFormationIds(isValid)).toEqual([]);
  });

  it("has its players on the grid, in bounds and behind the ball", () => {
    const isOnGrid = ({ x, y }) => Number.isInteger(x * 2) && Number.isInteger(y * 2);
    const isValid = ({ players }) =>
      players.every((player) => isOnGrid(player) && Math.abs(player.x) <= 26.5 && player.y <= -1);
    expect(listFailingFormationIds(isValid)).toEqual([]);
  });

  it("has its players 1.5 yards apart", () => {
    const isValid = ({ players }) =>
      players.every((player, index) =>
        players.slice(index + 1).every((other) => getDistance(player, other) >= 1.5),
      );
    expect(listFailingFormationIds(isValid)).toEqual([]);
  });

  it("has the letters of its personnel", () => {
    expect(formations.map(({ players }) => players.map((player) => player.letter))).toEqual(
      formations.map(({ personnelId }) => PRESET_CATALOG.getPersonnel(personnelId)!.positions),
    );
  });
});

describe("every preset front", () => {
  it("has the linemen and linebackers of its personnel", () => {
    const countRoles = (front) => {
      const { players } = drawDefenseCard("i-pro", front.id);
      return ["defensiveLineman", "linebacker"].map(
        (role) => players.filter((player) => player.role === role).length,
      );
    };
    const getExpectedCounts = ({ personnelId }) => {
      const personnel = DEFENSIVE_PERSONNELS.find(({ id }) => id === personnelId)!;
      return [personnel.linemanCount, personnel.linebackerCount];
    };
    expect(fronts.map(countRoles)).toEqual(fronts.map(getExpectedCounts));
  });
});
