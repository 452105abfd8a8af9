import * as fc from "fast-check";

import { alignDefense } from "@/src/domain/alignment/align-defense";
import { movePlayer } from "@/src/domain/card/move-player";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import {
  fillAlignments,
  listOwnAlignments,
  removeAlignment,
} from "@/src/domain/customs/custom-alignments";
import { updateCustom } from "@/src/domain/customs/custom-items";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import { zCustomCoverage, zCustomFront } from "@/src/generated/zod.gen";
import { createCatalogOf, createCustomDocument } from "@/test-support/custom-documents";
import { drawDefenseCard, getAssignments, getPosition } from "@/test-support/defense-cards";
import {
  checkDetachedReceivers,
  checkDrawingInBounds,
  checkEachEligibleCoveredOnce,
  checkOneAssignmentEach,
  checkPositions,
} from "@/test-support/defense-invariants";
import { randomCoverage, randomFront, randomOffense } from "@/test-support/random-formations";

const FILLED = { fillsAllFormations: true };
const frontCard = movePlayer(drawDefenseCard("i-pro", "4-3-over"), "DT1", { x: 3.5, y: 2.5 });

function drawFilledFront(sourceCard, formationId) {
  const catalog = createCatalogOf(createCustomDocument("front", sourceCard, FILLED));
  return drawDefenseCard(formationId, "custom", undefined, catalog);
}

function drawFilledCoverages(sourceCard) {
  const catalog = createCatalogOf(createCustomDocument("coverage", sourceCard, FILLED));
  return catalog.formations.map(({ id }) =>
    drawDefenseCard(id, sourceCard.frontId, "custom", catalog),
  );
}

describe("a filled front", () => {
  it("has an alignment for each of the 36 formations", () => {
    const front = createCustomDocument("front", frontCard, FILLED);
    expect(listOwnAlignments(front, PRESET_CATALOG)).toHaveLength(36);
  });

  it("keeps the coach's box", () => {
    expect(getPosition(drawFilledFront(frontCard, "empty"), "DT1")).toEqual([3.5, 2.5]);
  });

  it.each([["trips"], ["empty"], ["stacks"]])(
    "keeps a mugged linebacker in his gap against %s",
    (formationId) => {
      const mugCard = movePlayer(drawDefenseCard("doubles", "4-3-over"), "MIKE", { x: 1, y: 2 });
      expect(getPosition(drawFilledFront(mugCard, formationId), "MIKE")).toEqual([1, 2]);
    },
  );

  it("sets the box to the run strength", () => {
    const leftCard = { ...frontCard, players: frontCard.players.map(mirrorPoint) };
    expect(getPosition(drawFilledFront(leftCard, "trey"), "DT1")).toEqual([3.5, 2.5]);
  });

  it("widens the edge player outside a wing", () => {
    expect(getPosition(drawFilledFront(frontCard, "wing-t"), "DE1")).toEqual([8, 2]);
  });

  it("walks a linebacker out to a slot", () => {
    expect(getPosition(drawFilledFront(frontCard, "doubles"), "WILL")).toEqual([-8, 5]);
  });

  it("brings linebackers who had walked out back into the box", () => {
    const card = drawFilledFront(drawDefenseCard("trips", "4-3-over"), "i-pro");
    expect(["SAM", "MIKE", "WILL"].map((slotId) => getPosition(card, slotId)[0])).toEqual([
      4.5, 0, -4.5,
    ]);
  });

  it("keeps a corner's depth and leverage over a new receiver", () => {
    const pressCard = movePlayer(frontCard, "CB1", { x: 18.5, y: 1.5 });
    expect(getPosition(drawFilledFront(pressCard, "quads"), "CB1")).toEqual([21.5, 1.5]);
  });

  it("leaves no detached receiver uncovered", () => {
    const catalog = createCatalogOf(createCustomDocument("front", frontCard, FILLED));
    const cards = catalog.formations.map(({ id }) =>
      drawDefenseCard(id, "custom", undefined, catalog),
    );
    expect(cards.flatMap((card) => checkDetachedReceivers(card, 5))).toEqual([]);
  });

  it("keeps an alignment that the coach drew", () => {
    const tripsCard = movePlayer(drawDefenseCard("trips", "4-3-over"), "MIKE", { x: 3, y: 8 });
    const front = updateCustom(createCustomDocument("front", frontCard), tripsCard);
    const { alignmentsByFormation } = fillAlignments(front, frontCard, PRESET_CATALOG);
    expect(getPosition({ players: alignmentsByFormation.trips }, "MIKE")).toEqual([3, 8]);
  });
});

describe("a filled coverage", () => {
  it("covers each eligible of every formation once in man", () => {
    const cards = drawFilledCoverages(drawDefenseCard("doubles", "nickel-over", "cover-1"));
    expect(cards.flatMap(checkEachEligibleCoveredOnce)).toEqual([]);
  });

  it("turns its zones toward the passing strength", () => {
    const cards = drawFilledCoverages(drawDefenseCard("i-pro", "4-3-over", "cover-6"));
    const { zones } = cards.find((card) => card.formationId === "i-twins")!;
    expect(zones.find((zone) => zone.label === "1/2")?.cx).toBe(13);
  });

  it("keeps a blitz", () => {
    const cards = drawFilledCoverages(drawDefenseCard("i-pro", "4-3-over", "mike-plug"));
    expect(getAssignments(cards.find((card) => card.formationId === "trey")!).MIKE).toBe("rush:a");
  });

  it("stops filling before the document is too large to sync", () => {
    const card = drawDefenseCard("i-pro", "4-3-over", "cover-2");
    const formation = createCustomDocument("formation", card);
    const catalog = createCatalogOf(
      ...Array.from({ length: 1500 }, (_, index) => ({ ...formation, id: `formation-${index}` })),
    );
    const coverage = fillAlignments(createCustomDocument("coverage", card), card, catalog);
    expect(JSON.stringify(coverage).length).toBeLessThan(4_000_000);
  });
});

describe("filling from a defense against a randomly drawn formation", () => {
  const randomCard = fc
    .record({ offense: randomOffense, front: randomFront, coverage: randomCoverage })
    .map((choices) => {
      const defense = alignDefense({ ...choices, hasAssignments: true });
      const players = [...choices.offense, ...defense.players];
      return { ...defense, players, side: "defense", flipped: false, frontId: choices.front.id };
    });
  const assertForRandomCards = (assertion) =>
    fc.assert(fc.property(randomCard, assertion), { seed: 20_260_903, numRuns: 30 });

  it("gives documents that the server's schema accepts", () => {
    assertForRandomCards((card) => {
      const front = zCustomFront.safeParse(createCustomDocument("front", card, FILLED));
      const coverage = zCustomCoverage.safeParse(createCustomDocument("coverage", card, FILLED));
      expect([front.error, coverage.error]).toEqual([undefined, undefined]);
    });
  });

  it("gives eleven defenders, apart and in bounds, with one assignment each", () => {
    const checks = [checkPositions, checkOneAssignmentEach, checkDrawingInBounds];
    assertForRandomCards((card) => {
      const cards = drawFilledCoverages(card);
      expect(checks.flatMap((check) => cards.flatMap(check))).toEqual([]);
    });
  });
});

describe("stored alignments", () => {
  const coverage = createCustomDocument(
    "coverage",
    drawDefenseCard("trips", "4-3-over", "cover-2"),
  );

  it("lists a coverage's formation and front", () => {
    expect(listOwnAlignments(coverage, PRESET_CATALOG)).toEqual([
      { key: "trips|4-3-over", formationId: "trips", frontId: "4-3-over" },
    ]);
  });

  it("removes an alignment together with its assignments", () => {
    const { alignments, assignments } = removeAlignment(coverage, "trips|4-3-over");
    expect([alignments, assignments]).toEqual([{}, {}]);
  });
});
