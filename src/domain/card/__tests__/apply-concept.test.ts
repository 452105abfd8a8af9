import * as fc from "fast-check";

import { applyConcept } from "@/src/domain/card/apply-concept";
import { changeLineup } from "@/src/domain/card/change-lineup";
import { listCardConcepts } from "@/src/domain/card/concepts";
import { createCard } from "@/src/domain/card/create-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { setMenuLine } from "@/src/domain/plays/menu-lines";
import { zActionLine } from "@/src/generated/zod.gen";
import { getLine, getOffense } from "@/test-support/defense-cards";
import {
  getCoordinates,
  listMissedBlockIds,
  listOutOfBoundsLineIds,
  listUnassignedSlotIds,
} from "@/test-support/play-invariants";
import { randomFront, randomOffense } from "@/test-support/random-formations";

const TRIPS = createCard({ side: "offense", formationId: "trips" }, PRESET_CATALOG);

it("draws a route from where the coach moved its receiver", () => {
  const card = { ...TRIPS, players: getOffense("trips", { Z: [22, -1] }) };
  expect(getCoordinates(getLine(applyConcept(card, "flood", PRESET_CATALOG), "Z"))).toEqual([
    [22, -1],
    [22, 22],
  ]);
});

it("replaces the previous play and renames the card", () => {
  const card = applyConcept(
    applyConcept(TRIPS, "counter", PRESET_CATALOG),
    "flood",
    PRESET_CATALOG,
  );
  expect(card).toEqual(
    createCard({ side: "offense", formationId: "trips", conceptId: "flood" }, PRESET_CATALOG),
  );
});

it("keeps a name that the coach gave", () => {
  expect(applyConcept({ ...TRIPS, name: "Opener" }, "flood", PRESET_CATALOG).name).toBe("Opener");
});

it("starts a route at the end of the coach's motion", () => {
  const card = applyConcept(setMenuLine(TRIPS, "H", "motion:short"), "flood", PRESET_CATALOG);
  expect(getLine(card, "H").points[0]).toEqual({ x: 7, y: -3.5 });
});

it("returns the same card for a concept that does not fit", () => {
  expect(applyConcept(TRIPS, "iso", PRESET_CATALOG)).toBe(TRIPS);
});

it("replaces a coverage with a pressure", () => {
  const request = { side: "defense", formationId: "trips", frontId: "nickel-over" } as const;
  const card = createCard({ ...request, coverageId: "cover-2" }, PRESET_CATALOG);
  expect(applyConcept(card, "strong-fire", PRESET_CATALOG)).toEqual(
    createCard({ ...request, conceptId: "strong-fire" }, PRESET_CATALOG),
  );
});

it("replaces one special-teams play with another", () => {
  const card = createCard({ side: "special", conceptId: "kickoff-deep" }, PRESET_CATALOG);
  expect(applyConcept(card, "spread-punt", PRESET_CATALOG)).toEqual(
    createCard({ side: "special", conceptId: "spread-punt" }, PRESET_CATALOG),
  );
});

describe("any listed concept on any drawn formation", () => {
  const randomPlay = fc
    .tuple(randomOffense, randomFront, fc.nat(), fc.nat())
    .map(([players, front, conceptIndex, directionIndex]) => {
      const card = changeLineup(
        { ...TRIPS, players },
        { formationId: "trips", frontId: front.id },
        PRESET_CATALOG,
      );
      const concepts = listCardConcepts(card, PRESET_CATALOG);
      const concept = concepts[conceptIndex % concepts.length];
      const playDirection = concept?.playDirections[directionIndex % concept.playDirections.length];
      return concept && applyConcept(card, concept.id, PRESET_CATALOG, playDirection);
    })
    .filter((card) => card !== undefined);
  const checkPlays = (check: Parameters<typeof randomPlay.map>[0]) =>
    fc.assert(
      fc.property(randomPlay, (card) => void check(card)),
      { seed: 47, numRuns: 600 },
    );

  it("gives every offensive player a line", () => {
    checkPlays((card) => expect(listUnassignedSlotIds(card, "offense")).toEqual([]));
  });

  it("stays on the field", () => {
    checkPlays((card) => expect(listOutOfBoundsLineIds(card)).toEqual([]));
  });

  it("draws lines that the API accepts", () => {
    checkPlays((card) => expect(zActionLine.array().safeParse(card.lines).error).toBeUndefined());
  });

  it("ends each block of a run at its defender", () => {
    checkPlays((card) => expect(card.playDirection ? listMissedBlockIds(card) : []).toEqual([]));
  });
});
