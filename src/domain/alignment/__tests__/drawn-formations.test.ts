import * as fc from "fast-check";

import { alignDefense } from "@/src/domain/alignment/align-defense";
import { PRESET_COVERAGES } from "@/src/domain/presets/coverages";
import { PRESSURES } from "@/src/domain/presets/pressures";
import { createCustomDocument } from "@/test-support/custom-documents";
import { drawDefenseCard } from "@/test-support/defense-cards";
import {
  checkDetachedReceivers,
  checkDrawingInBounds,
  checkEachEligibleCoveredOnce,
  checkOneAssignmentEach,
  checkPositions,
} from "@/test-support/defense-invariants";
import { randomCoverage, randomFront, randomOffense } from "@/test-support/random-formations";

const manCoverage = fc.constantFrom(...PRESET_COVERAGES.filter((coverage) => !coverage.underZones));
const optionalPressure = fc.option(fc.constantFrom(...PRESSURES), { nil: undefined, freq: 2 });

function assertNoViolations(check, coverage = randomCoverage, pressure = optionalPressure) {
  const request = fc.record({ offense: randomOffense, front: randomFront, coverage, pressure });
  fc.assert(
    fc.property(request, (choices) => {
      const defense = alignDefense({ ...choices, hasAssignments: true });
      expect(check({ ...defense, players: [...choices.offense, ...defense.players] })).toEqual([]);
    }),
    { seed: 20_260_903, numRuns: 1000 },
  );
}

describe("a defense against a randomly drawn formation", () => {
  it("has eleven defenders on the grid, in bounds and apart", () => {
    assertNoViolations(checkPositions);
  });

  it("gives each defender one assignment", () => {
    assertNoViolations(checkOneAssignmentEach);
  });

  it("keeps zones and lines in bounds", () => {
    assertNoViolations(checkDrawingInBounds);
  });

  it("covers each eligible exactly once in man", () => {
    assertNoViolations(checkEachEligibleCoveredOnce, manCoverage, fc.constant(undefined));
  });

  it("aligns over each detached eligible in man", () => {
    const check = (card) => checkDetachedReceivers(card, 0.5);
    assertNoViolations(check, manCoverage, fc.constant(undefined));
  });
});

describe("a custom front with players missing", () => {
  const shortFront = fc
    .tuple(randomFront, fc.array(fc.integer({ min: 11, max: 21 }), { maxLength: 10 }))
    .map(([front, removedIndexes]) => {
      const card = drawDefenseCard("i-pro", front.id);
      const players = card.players.filter((_player, index) => !removedIndexes.includes(index));
      return createCustomDocument("front", { ...card, players });
    });

  it("gives each remaining defender one assignment", () => {
    const request = fc.record({
      offense: randomOffense,
      front: shortFront,
      coverage: randomCoverage,
      pressure: optionalPressure,
    });
    fc.assert(
      fc.property(request, (choices) => {
        const defense = alignDefense({ ...choices, hasAssignments: true });
        expect(checkOneAssignmentEach(defense)).toEqual([]);
      }),
      { seed: 20_260_903, numRuns: 500 },
    );
  });
});
