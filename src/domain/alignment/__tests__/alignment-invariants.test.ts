import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { canRunPressure } from "@/src/domain/alignment/pressure-fit";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { PRESSURES } from "@/src/domain/presets/pressures";
import { drawDefenseCard } from "@/test-support/defense-cards";
import {
  checkBoxCount,
  checkDetachedReceivers,
  checkDrawingInBounds,
  checkEachEligibleCoveredOnce,
  checkOneAssignmentEach,
  checkPositions,
  listCoverageDefenders,
  listRusherIds,
} from "@/test-support/defense-invariants";

const { formations, fronts, coverages } = PRESET_CATALOG;

const DEEP_ZONE_COUNTS = {
  "cover-0": 0,
  "cover-1": 1,
  "cover-1-robber": 1,
  "cover-2-man": 2,
  "cover-2": 2,
  "tampa-2": 3,
  "cover-3-sky": 3,
  "cover-3-buzz": 3,
  "cover-3-cloud": 3,
  "cover-4": 4,
  "cover-6": 3,
  "drop-8": 3,
};
const MAN_COVERAGE_IDS = ["cover-0", "cover-1", "cover-1-robber", "cover-2-man"];

function createCase(formationId, frontId, callId, coverageId = callId) {
  const card = drawDefenseCard(formationId, frontId, callId);
  const isMan = MAN_COVERAGE_IDS.includes(coverageId);
  return { name: `${frontId} ${callId} vs ${formationId}`, card, coverageId, isMan };
}

/** The first violations only, so that a failure stays readable. */
function findViolations(cases, check) {
  return cases
    .flatMap((testCase) =>
      check(testCase.card, testCase).map((violation) => `${testCase.name}: ${violation}`),
    )
    .slice(0, 20);
}

function countDeepZones(card) {
  return card.zones.filter((zone) => zone.cy >= 14).length;
}

function describeGeometry(card) {
  const players = card.players.map(({ letter, x, y }) => `${letter} ${x} ${y}`);
  return [...players, ...card.lines.map((line) => JSON.stringify(line.points))].sort().join();
}

describe("every formation, front and coverage", () => {
  const cases = formations.flatMap((formation) =>
    fronts.flatMap((front) => coverages.map(({ id }) => createCase(formation.id, front.id, id))),
  );

  it("makes 11,232 alignments", () => {
    expect(cases).toHaveLength(11_232);
  });

  it("has eleven defenders on the grid, in bounds and apart", () => {
    expect(findViolations(cases, checkPositions)).toEqual([]);
  });

  it("gives each defender one assignment", () => {
    expect(findViolations(cases, checkOneAssignmentEach)).toEqual([]);
  });

  it("rushes four, six in Cover 0 and three in Drop 8, plus any containing ends", () => {
    const checkRusherCount = (card, { coverageId }) => {
      const rusherCount = listRusherIds(card).length;
      const linemen = card.players.filter((player) => player.role === "defensiveLineman");
      const minimum = { "cover-0": 6, "drop-8": 3 }[coverageId] ?? 4;
      const maximum = minimum === 4 ? Math.max(4, linemen.length) : minimum;
      return rusherCount >= minimum && rusherCount <= maximum ? [] : [rusherCount];
    };
    expect(findViolations(cases, checkRusherCount)).toEqual([]);
  });

  it("sends no two rushers through one gap", () => {
    const checkGaps = (card) => {
      const rushLines = card.lines.filter((line) => line.kind === "blitz");
      const endXs = new Set(rushLines.map((line) => line.points.at(-1).x));
      return endXs.size === rushLines.length ? [] : ["shared gap"];
    };
    expect(findViolations(cases, checkGaps)).toEqual([]);
  });

  it("has the coverage's number of deep zones", () => {
    const checkDeepZones = (card, { coverageId }) =>
      countDeepZones(card) === DEEP_ZONE_COUNTS[coverageId] ? [] : [countDeepZones(card)];
    expect(findViolations(cases, checkDeepZones)).toEqual([]);
  });

  it("keeps zones and lines in bounds", () => {
    expect(findViolations(cases, checkDrawingInBounds)).toEqual([]);
  });

  it("covers each eligible exactly once in man", () => {
    const manCases = cases.filter((testCase) => testCase.isMan);
    expect(findViolations(manCases, checkEachEligibleCoveredOnce)).toEqual([]);
  });

  it("has a defender within 5 yards of each detached receiver, and within 0.5 in man", () => {
    const check = (card, { isMan }) => checkDetachedReceivers(card, isMan ? 0.5 : 5);
    expect(findViolations(cases, check)).toEqual([]);
  });

  it("keeps five in the box against one back and six against more", () => {
    expect(findViolations(cases, checkBoxCount)).toEqual([]);
  });

  it("aligns nobody deeper than 14 yards", () => {
    const checkDepth = (card) =>
      listCoverageDefenders(card).flatMap(({ slotId, y }) => (y > 14 ? [slotId] : []));
    expect(findViolations(cases, checkDepth)).toEqual([]);
  });

  it("has one corner on each side", () => {
    const checkCorners = (card) => {
      const [first, second] = card.players.filter((player) => player.role === "cornerback");
      return first.x * second.x < 0 ? [] : ["same side"];
    };
    expect(findViolations(cases, checkCorners)).toEqual([]);
  });

  it("draws no two coverages of a front alike", () => {
    const keys = cases.map(({ card }) => card.formationId + card.frontId + describeGeometry(card));
    expect(new Set(keys).size).toBe(11_232);
  });

  it("is restored by mirroring twice", () => {
    const checkMirror = (card) => {
      const { players, lines, zones } = card;
      const restored = JSON.stringify(mirrorDrawing(mirrorDrawing(card)));
      return restored === JSON.stringify({ players, lines, zones }) ? [] : ["changed"];
    };
    expect(findViolations(cases, checkMirror)).toEqual([]);
  });
});

describe("every formation and front without a coverage", () => {
  const cases = formations.flatMap((formation) =>
    fronts.map((front) => createCase(formation.id, front.id, undefined)),
  );

  it("draws no two fronts alike", () => {
    const keys = cases.map(({ card }) => card.formationId + describeGeometry(card));
    expect(new Set(keys).size).toBe(936);
  });
});

describe("every pressure on the fronts that can run it", () => {
  const cases = formations.flatMap(({ id, players }) =>
    fronts.flatMap((front) =>
      PRESSURES.filter((pressure) => canRunPressure(pressure, front, players)).map((pressure) =>
        createCase(id, front.id, pressure.id, pressure.coverageId),
      ),
    ),
  );

  it("has eleven defenders on the grid, in bounds and apart", () => {
    expect(findViolations(cases, checkPositions)).toEqual([]);
  });

  it("gives each defender one assignment", () => {
    expect(findViolations(cases, checkOneAssignmentEach)).toEqual([]);
  });

  it("keeps the deep zones of its coverage", () => {
    const checkDeepZones = (card, { coverageId }) =>
      countDeepZones(card) === DEEP_ZONE_COUNTS[coverageId] ? [] : [countDeepZones(card)];
    expect(findViolations(cases, checkDeepZones)).toEqual([]);
  });

  it("covers each eligible exactly once in man", () => {
    const manCases = cases.filter((testCase) => testCase.isMan);
    expect(findViolations(manCases, checkEachEligibleCoveredOnce)).toEqual([]);
  });
});
