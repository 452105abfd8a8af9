import { listConcepts } from "@/src/domain/card/concepts";
import { createCard } from "@/src/domain/card/create-card";
import { flipCard } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import type { CardRequest } from "@/src/types/card.types";
import { createCatalogOf, createCustomDocument } from "@/test-support/custom-documents";
import { getPosition } from "@/test-support/defense-cards";
import { listUnassignedSlotIds } from "@/test-support/play-invariants";
import { buildTermOverride } from "@/test-support/sample-customs";

function createPresetCard(request: Partial<CardRequest>, catalog = PRESET_CATALOG) {
  return createCard({ side: "offense", ...request }, catalog);
}

describe("names", () => {
  it.each<[string, Partial<CardRequest>]>([
    ["Trips Rt Flood", { formationId: "trips", conceptId: "flood" }],
    [
      "I Pro Lt Power Lt vs 4-3 Over Cover 2",
      {
        formationId: "i-pro",
        direction: "left",
        conceptId: "power",
        frontId: "4-3-over",
        coverageId: "cover-2",
      },
    ],
    [
      "Nickel Over Strong Fire vs Trips Rt",
      { side: "defense", formationId: "trips", frontId: "nickel-over", conceptId: "strong-fire" },
    ],
    ["3-4 Okie", { side: "defense", frontId: "3-4-okie" }],
    ["Punt Return Wall Lt", { side: "special", conceptId: "punt-return-wall", direction: "left" }],
    ["New Card", {}],
  ])("names a card %s", (expectedName, request) => {
    expect(createPresetCard(request).name).toBe(expectedName);
  });

  it("uses the team's term for a formation", () => {
    const catalog = createCatalogOf(buildTermOverride("formation", "trips", "Rip"));
    expect(createPresetCard({ formationId: "trips", conceptId: "flood" }, catalog).name).toBe(
      "Rip Rt Flood",
    );
  });

  it("drops the defense from a name over 60 characters", () => {
    const catalog = createCatalogOf(buildTermOverride("formation", "trips", "T".repeat(50)));
    expect(createPresetCard({ formationId: "trips", frontId: "4-3-over" }, catalog).name).toBe(
      `${"T".repeat(50)} Rt`,
    );
  });
});

describe("createCard", () => {
  it("draws a left formation as the flip of the right one", () => {
    const request = { formationId: "doubles", conceptId: "counter", frontId: "3-3-stack" };
    expect(createPresetCard({ ...request, direction: "left" })).toEqual(
      flipCard(createPresetCard(request)),
    );
  });

  it("puts the receivers of I Twins Rt on the right", () => {
    expect(getPosition(createPresetCard({ formationId: "i-twins" }), "X")).toEqual([18, -1]);
  });

  it("sets a shotgun back away from the run", () => {
    const card = createPresetCard({
      formationId: "doubles",
      conceptId: "zone-read",
      playDirection: "left",
    });
    expect(getPosition(card, "R")).toEqual([2, -5]);
  });

  it("leaves out a concept that the formation cannot run", () => {
    expect(createPresetCard({ formationId: "empty", conceptId: "iso" })).toEqual(
      createPresetCard({ formationId: "empty" }),
    );
  });

  it("leaves out a coverage without a front", () => {
    expect(createPresetCard({ formationId: "trips", coverageId: "cover-2" })).not.toHaveProperty(
      "coverageId",
    );
  });

  it("gives every defender of a pressure an assignment", () => {
    const card = createPresetCard({ side: "defense", frontId: "4-3-over", conceptId: "mike-plug" });
    expect(listUnassignedSlotIds(card, "defense")).toEqual([]);
  });

  it("draws no zones under an offensive play", () => {
    const card = createPresetCard({
      formationId: "trips",
      conceptId: "flood",
      frontId: "4-3-over",
      coverageId: "cover-2",
    });
    expect(card.zones).toEqual([]);
  });

  it("runs a concept from a custom formation", () => {
    const catalog = createCatalogOf(
      createCustomDocument("formation", createPresetCard({ formationId: "trips" })),
    );
    expect(createPresetCard({ formationId: "custom", conceptId: "flood" }, catalog).name).toBe(
      "Custom Rt Flood",
    );
  });
});

describe("listConcepts", () => {
  const findConcept = (conceptId: string, request: Partial<CardRequest>) =>
    listConcepts({ side: "offense", ...request }, PRESET_CATALOG).find(
      ({ id }) => id === conceptId,
    );

  it("offers Flood only with two receivers and a third route runner on one side", () => {
    expect(findConcept("flood", { formationId: "diamond" })).toBeUndefined();
  });

  it("offers Buck Sweep only toward the tight end", () => {
    expect(
      findConcept("buck-sweep", { formationId: "i-pro", direction: "left" })?.playDirections,
    ).toEqual(["left"]);
  });

  it("offers no pressure without a front", () => {
    expect(listConcepts({ side: "defense" }, PRESET_CATALOG)).toEqual([]);
  });
});
