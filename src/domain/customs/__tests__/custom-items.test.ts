import { setDefenseAssignment } from "@/src/domain/alignment/defense-menus";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { movePlayer } from "@/src/domain/card/move-player";
import { findSaveProblem, updateCustom } from "@/src/domain/customs/custom-items";
import { getCustomUsage } from "@/src/domain/customs/custom-limits";
import { createCatalogOf, createCustomDocument } from "@/test-support/custom-documents";
import {
  drawDefenseCard,
  getAssignments,
  getOffense,
  getPosition,
} from "@/test-support/defense-cards";
import {
  checkEachEligibleCoveredOnce,
  checkOneAssignmentEach,
} from "@/test-support/defense-invariants";

const frontCard = movePlayer(drawDefenseCard("i-pro", "4-3-over"), "MIKE", { x: 1, y: 7 });
const coverageCard = movePlayer(drawDefenseCard("doubles", "4-3-over", "cover-2"), "FS", {
  x: -9,
  y: 15,
});

describe("createCustom", () => {
  it.each(["formation", "front", "coverage"])(
    "stores a %s from a flipped card unflipped",
    (kind) => {
      const card = drawDefenseCard("trey", "4-3-over", "cover-1");
      const flippedCard = { ...card, ...mirrorDrawing(card), flipped: true };
      expect(createCustomDocument(kind, flippedCard)).toEqual(createCustomDocument(kind, card));
    },
  );

  it("keeps only the offense in a formation", () => {
    expect(createCustomDocument("formation", frontCard).players).toHaveLength(11);
  });

  it("reads a formation's personnel from its players", () => {
    expect(createCustomDocument("formation", frontCard).personnelId).toBe("personnel-21");
  });

  it("reads a front's personnel from its players", () => {
    const card = drawDefenseCard("doubles", "3-3-mint");
    expect(createCustomDocument("front", card).personnelId).toBe("personnel-3-3-5");
  });
});

describe("findSaveProblem", () => {
  it("accepts a front from a card with a defense", () => {
    expect(findSaveProblem("front", frontCard)).toBeUndefined();
  });

  it("asks for a front on a card without a defense", () => {
    const card = { ...frontCard, players: getOffense("i-pro") };
    expect(findSaveProblem("coverage", card)).toBe("Add a front to this card first.");
  });

  it("refuses a special-teams card", () => {
    expect(findSaveProblem("formation", { ...frontCard, side: "special" })).toBe(
      "A special-teams card can't be saved as a formation.",
    );
  });
});

describe("a custom front", () => {
  const front = createCustomDocument("front", frontCard);

  it("falls back to its default alignment, unadjusted", () => {
    const { players } = drawDefenseCard("empty", "custom", undefined, createCatalogOf(front));
    expect(players.slice(11)).toEqual(frontCard.players.slice(11));
  });

  it("uses the alignment that was added for a formation", () => {
    const tripsCard = movePlayer(drawDefenseCard("trips", "4-3-over"), "MIKE", { x: 3, y: 8 });
    const catalog = createCatalogOf(updateCustom(front, tripsCard));
    expect(getPosition(drawDefenseCard("trips", "custom", undefined, catalog), "MIKE")).toEqual([
      3, 8,
    ]);
  });

  it("takes a new default alignment from a card without a formation", () => {
    const card = { ...movePlayer(frontCard, "MIKE", { x: 2, y: 9 }), formationId: undefined };
    expect(getPosition({ players: updateCustom(front, card).defaultAlignment }, "MIKE")).toEqual([
      2, 9,
    ]);
  });

  it("keeps the coach's box under a preset coverage", () => {
    const card = drawDefenseCard("i-pro", "custom", "cover-3-sky", createCatalogOf(front));
    expect(getPosition(card, "MIKE")).toEqual([1, 7]);
  });

  it("plays a preset man coverage against another formation", () => {
    const card = drawDefenseCard("empty", "custom", "cover-1", createCatalogOf(front));
    expect(checkEachEligibleCoveredOnce(card)).toEqual([]);
  });

  it("refuses an alignment beyond the server's limit", () => {
    const entries = Array.from({ length: 2000 }, (_, index) => [`formation-${index}`, []]);
    const fullFront = { ...front, alignmentsByFormation: Object.fromEntries(entries) };
    expect(() => updateCustom(fullFront, frontCard)).toThrow(RangeError);
  });
});

describe("a custom coverage", () => {
  const catalog = createCatalogOf(createCustomDocument("coverage", coverageCard));

  it("restores the card for the formation and front that it was saved from", () => {
    expect(drawDefenseCard("doubles", "4-3-over", "custom", catalog)).toEqual(coverageCard);
  });

  it("falls back to its default alignment against another formation", () => {
    expect(getPosition(drawDefenseCard("power-i", "4-3-over", "custom", catalog), "FS")).toEqual([
      -9, 15,
    ]);
  });

  it("keeps the line of another front", () => {
    expect(getPosition(drawDefenseCard("doubles", "3-4-okie", "custom", catalog), "NT")).toEqual([
      0, 2,
    ]);
  });

  it("gives the Sam's zone to the nickel of a nickel front", () => {
    expect(getAssignments(drawDefenseCard("doubles", "nickel-over", "custom", catalog)).NB).toBe(
      "zone:curl",
    );
  });

  it.each(["3-3-stack", "5-3-stack", "6-2-gap-8"])("keeps all seven zones behind %s", (frontId) => {
    const card = drawDefenseCard("trips", frontId, "custom", catalog);
    expect([card.zones.length, checkOneAssignmentEach(card)]).toEqual([7, []]);
  });

  it("rematches man coverage when it falls back", () => {
    const manCoverage = createCustomDocument(
      "coverage",
      drawDefenseCard("i-pro", "4-3-over", "cover-1"),
    );
    const card = drawDefenseCard("nub-trips", "4-3-over", "custom", createCatalogOf(manCoverage));
    expect(checkEachEligibleCoveredOnce(card)).toEqual([]);
  });

  it("keeps the zone of a lineman who drops", () => {
    const coverage = createCustomDocument(
      "coverage",
      setDefenseAssignment(coverageCard, "DE2", "zone:spy"),
    );
    const card = drawDefenseCard("trips", "4-3-under", "custom", createCatalogOf(coverage));
    expect(getAssignments(card).DE2).toBe("zone:spy");
  });
});

describe("getCustomUsage", () => {
  const catalog = createCatalogOf(
    createCustomDocument("front", frontCard, { id: "first" }),
    createCustomDocument("front", frontCard, { id: "second" }),
    createCustomDocument("front", frontCard, { id: "third", deleted: true }),
    createCustomDocument("formation", frontCard),
  );

  it("counts the customs of one kind that are not deleted", () => {
    expect(getCustomUsage(catalog, "front", 10)).toEqual({
      count: 2,
      isAtLimit: false,
      label: "2 of 10",
    });
  });

  it.each([0, 1, 2])("is at a limit of %d with two customs", (limit) => {
    expect(getCustomUsage(catalog, "front", limit).isAtLimit).toBe(true);
  });

  it("is never at an unlimited plan's limit", () => {
    expect(getCustomUsage(catalog, "front", Infinity).isAtLimit).toBe(false);
  });
});
