import { listConcepts } from "@/src/domain/card/concepts";
import { createCard } from "@/src/domain/card/create-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import type { RunConcept } from "@/src/domain/presets/concepts/concept.types";
import { getOffensiveConcept } from "@/src/domain/presets/concepts/offensive-concepts";
import type { CardContent } from "@/src/types/card.types";
import { getAssignments, getLine } from "@/test-support/defense-cards";
import {
  getDistanceToLine,
  listMissedBlockIds,
  listUnassignedSlotIds,
} from "@/test-support/play-invariants";

function createRun(formationId: string, conceptId: string, frontId?: string) {
  return createCard({ side: "offense", formationId, conceptId, frontId }, PRESET_CATALOG);
}

function listTargets({ lines }: CardContent) {
  return lines.flatMap(({ targetSlotId }) => targetSlotId ?? []);
}

describe("Power", () => {
  it("kicks out the end and wraps to the Sam against an even front", () => {
    expect(getAssignments(createRun("i-pro", "power", "4-3-over"))).toMatchObject({
      F: "DE1",
      LG: "SAM",
      Y: "MIKE",
      RT: "DT1",
      RG: "WILL",
      C: "NT",
      LT: "DE2",
    });
  });

  it("kicks out the Sam and wraps to the Mike against an odd front", () => {
    expect(getAssignments(createRun("i-pro", "power", "3-4-okie"))).toMatchObject({
      F: "SAM",
      LG: "MIKE",
    });
  });

  it("turns the end out with the tackle and wraps the guard from a one-back spread set", () => {
    expect(getAssignments(createRun("trips", "power", "3-3-stack"))).toMatchObject({
      RT: "DE1",
      LG: "SAM",
    });
  });

  it("still draws every block without a front", () => {
    expect(listUnassignedSlotIds(createRun("i-pro", "power"), "offense")).toEqual([]);
  });

  it("names no defender without a front", () => {
    expect(listTargets(createRun("i-pro", "power"))).toEqual([]);
  });
});

it("leaves the back-side end to the quarterback on Zone Read", () => {
  expect(listTargets(createRun("gun-deuce", "zone-read", "nickel-over"))).not.toContain("DE2");
});

it("traps the first lineman past the center", () => {
  expect(getLine(createRun("wing-t", "trap", "4-3-over"), "LG").targetSlotId).toBe("DT1");
});

it("sends the play-side tackle of a trap to the Sam and not to the end", () => {
  expect(getLine(createRun("gun-split", "trap", "4-3-over"), "RT").targetSlotId).toBe("SAM");
});

it("kicks out a walked-out Sam on Counter, and leaves the safety to the slot", () => {
  expect(getAssignments(createRun("trey", "counter", "3-4-okie"))).toMatchObject({
    LG: "SAM",
    H: "SS",
  });
});

it("keeps the tackle on the end on a toss without a tight end", () => {
  expect(getLine(createRun("trips", "toss", "nickel-over"), "RT").targetSlotId).toBe("DE1");
});

it("tosses to the back-side wing in the flexbone", () => {
  expect(getLine(createRun("flexbone", "toss"), "R").purpose).toBe("carry");
});

it("leaves the play-side end to the quarterback on Power Read", () => {
  expect(listTargets(createRun("doubles", "power-read", "nickel-over"))).not.toContain("DE1");
});

it("blocks an end who is inside the tackle on Power Read", () => {
  expect(getLine(createRun("doubles", "power-read", "3-3-mint"), "RT").targetSlotId).toBe("DE1");
});

it("takes Inside Zone through the line on the play side", () => {
  const { points } = getLine(createRun("wing-t", "inside-zone", "4-4-stack"), "R");
  expect(points.find(({ y }) => y === -1)!.x).toBeGreaterThan(0);
});

it("starts a jet sweep where the motion ends", () => {
  const [carry, motion] = createRun("doubles", "jet-sweep").lines.filter(
    (line) => line.playerSlotId === "H",
  );
  expect(carry!.points[0]).toEqual(motion!.points.at(-1));
});

it("keeps the linemen of a run-pass option within three yards of the line", () => {
  const { lines } = createRun("trips", "rpo-bubble", "3-3-stack");
  const linemenLines = lines.filter(({ playerSlotId }) => /^(C|[LR][GT])$/.test(playerSlotId!));
  expect(linemenLines.filter(({ points }) => points.at(-1)!.y > 3)).toEqual([]);
});

describe("every run to either side against every front", () => {
  const formationIds = ["i-pro", "doubles", "trey", "wing-t", "flexbone", "double-wing"];
  const cards = formationIds.flatMap((formationId) =>
    listConcepts({ side: "offense", formationId }, PRESET_CATALOG).flatMap(
      ({ id, playDirections }) =>
        playDirections.flatMap((playDirection) =>
          PRESET_CATALOG.fronts.map(({ id: frontId }) =>
            createCard(
              { side: "offense", formationId, conceptId: id, playDirection, frontId },
              PRESET_CATALOG,
            ),
          ),
        ),
    ),
  );
  const listNames = (isFaulty: (card: CardContent, concept: RunConcept) => boolean) =>
    cards
      .filter((card) => isFaulty(card, getOffensiveConcept(card.conceptId) as RunConcept))
      .map(({ name }) => name);

  it("ends each block at its defender", () => {
    expect(listNames((card) => listMissedBlockIds(card).length > 0)).toEqual([]);
  });

  it("has exactly one ball carrier", () => {
    expect(
      listNames(({ lines }) => lines.filter(({ purpose }) => purpose === "carry").length !== 1),
    ).toEqual([]);
  });

  it("blocks every lineman next to the carrier's path, unless it reads him or is outnumbered", () => {
    const hasFreeLineman = (card: CardContent, { action }: RunConcept) => {
      const carry = card.lines.find(({ purpose }) => purpose === "carry")!;
      const freeLinemen = card.players.filter(
        ({ team, y, slotId }) =>
          team === "defense" && y <= 2 && !listTargets(card).includes(slotId),
      );
      return (
        !action.endsWith("Option") &&
        action !== "powerRead" &&
        freeLinemen.some((player) => getDistanceToLine(player, carry) < 2)
      );
    };
    // Gap 8 has four linemen on the split end's side, against the three blockers of these plays.
    expect(listNames(hasFreeLineman)).toEqual([
      "I Pro Rt Belly Lt vs 6-2 Gap 8",
      "Trey Rt Power Lt vs 6-2 Gap 8",
    ]);
  });

  it("double-teams only in the schemes that have double teams", () => {
    const hasStrayDoubleTeam = (card: CardContent, { hasDoubleTeams }: RunConcept) =>
      !hasDoubleTeams && new Set(listTargets(card)).size < listTargets(card).length;
    expect(listNames(hasStrayDoubleTeam)).toEqual([]);
  });
});
