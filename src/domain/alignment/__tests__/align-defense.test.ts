import { alignDefense } from "@/src/domain/alignment/align-defense";
import { canRunPressure } from "@/src/domain/alignment/pressure-fit";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import { getPressure, PRESSURES } from "@/src/domain/presets/pressures";
import {
  drawDefenseCard,
  getAssignments,
  getOffense,
  getPosition,
} from "@/test-support/defense-cards";

function alignOver(offense, coverageId?: string, hasAssignments = true) {
  const front = PRESET_CATALOG.getFront("4-3-over")!;
  const coverage = PRESET_CATALOG.getCoverage(coverageId);
  return alignDefense({ offense, front, coverage, hasAssignments });
}

describe("a preset front", () => {
  it.each([
    ["outside the tight end", "i-pro", [6.5, 2]],
    ["outside the tackle of an open side", "doubles", [4.5, 2]],
    ["outside a wing", "wing-t", [8, 2]],
  ])("aligns the Over end %s", (_description, formationId, position) => {
    expect(getPosition(drawDefenseCard(formationId, "4-3-over"), "DE1")).toEqual(position);
  });

  it("walks a linebacker out to the apex of a slot", () => {
    expect(getPosition(drawDefenseCard("doubles", "4-3-over"), "SAM")).toEqual([8, 5]);
  });

  it("aligns the nickel a yard inside a slot", () => {
    expect(getPosition(drawDefenseCard("doubles", "nickel-over"), "NB")).toEqual([11, 5]);
  });

  it("splits #2 and #3 of trips", () => {
    expect(getPosition(drawDefenseCard("trips", "nickel-over"), "NB")).toEqual([11.5, 5]);
  });

  it("keeps the linebackers in against two backs when two safeties are high", () => {
    expect(getPosition(drawDefenseCard("i-slot", "4-3-over"), "SAM")).toEqual([4.5, 5]);
  });

  it("centers the last linebacker in the box", () => {
    expect(getPosition(drawDefenseCard("doubles", "nickel-over"), "MIKE")).toEqual([0, 5]);
  });

  it("shifts with an unbalanced line", () => {
    const defense = alignOver(getOffense("i-pro", { LT: [6, -1], Y: [-4, -1] }));
    expect(getPosition(defense, "MIKE")).toEqual([2, 5]);
  });

  it("plays a goal-line front no deeper than 5 yards", () => {
    const { players } = drawDefenseCard("goal-line", "6-2-goal-line");
    expect(Math.max(...players.map((player) => player.y))).toBe(5);
  });

  it("keeps its slot ids across formations and coverages", () => {
    const listSlotIds = (defense) => defense.players.map((player) => player.slotId);
    expect(listSlotIds(alignOver(getOffense("empty"), "cover-0"))).toEqual(
      listSlotIds(alignOver(getOffense("power-i"), "tampa-2")),
    );
  });

  it("mirrors with a formation that has a strong side", () => {
    const offense = getOffense("trey");
    expect(alignOver(offense.map(mirrorPoint), "cover-6")).toEqual(
      mirrorDrawing(alignOver(offense, "cover-6")),
    );
  });
});

describe("a preset coverage", () => {
  it("assigns Cover 3 Sky across the field", () => {
    expect(getAssignments(drawDefenseCard("i-pro", "4-3-over", "cover-3-sky"))).toEqual({
      DE1: "rush:edge",
      DT1: "rush:b",
      NT: "rush:a",
      DE2: "rush:edge",
      SS: "zone:curl-flat",
      SAM: "zone:hook",
      MIKE: "zone:hook",
      WILL: "zone:curl-flat",
      CB1: "zone:outside-third",
      FS: "zone:middle-third",
      CB2: "zone:outside-third",
    });
  });

  it("gives the buzz safety the hook", () => {
    expect(getAssignments(drawDefenseCard("i-pro", "4-3-over", "cover-3-buzz"))).toMatchObject({
      SS: "zone:hook",
      SAM: "zone:curl-flat",
    });
  });

  it("puts defensive backs on the slots in man", () => {
    expect(getAssignments(drawDefenseCard("doubles", "nickel-over", "cover-1"))).toMatchObject({
      CB1: "Z",
      NB: "Y",
      SS: "H",
      CB2: "X",
    });
  });

  it("rotates the strong safety to trips", () => {
    expect(getPosition(drawDefenseCard("trey", "nickel-over", "cover-4"), "SS")).toEqual([12, 10]);
  });

  it("slides the middle hook toward trips", () => {
    const { zones } = drawDefenseCard("trips", "4-3-over", "cover-2");
    expect(zones.find((zone) => zone.label === "MH")?.cx).toBe(2.5);
  });

  it("lets the ends of a six-man line contain", () => {
    expect(
      getAssignments(drawDefenseCard("i-pro", "6-2-wide-tackle", "cover-3-sky")),
    ).toMatchObject({
      DE1: "rush:edge",
      DE2: "rush:edge",
    });
  });

  it("draws the same alignment without assignments", () => {
    const offense = getOffense("trips");
    const { players } = alignOver(offense, "cover-1");
    expect(alignOver(offense, "cover-1", false)).toEqual({ players, lines: [], zones: [] });
  });

  it("names no receiver in man coverage on a card without an offense", () => {
    expect(alignOver([], "cover-1").lines.filter((line) => line.targetSlotId)).toEqual([]);
  });
});

describe("a pressure", () => {
  it("slants the line away from a fire and drops the far end", () => {
    expect(getAssignments(drawDefenseCard("doubles", "4-3-over", "strong-fire"))).toMatchObject({
      SAM: "rush:edge",
      MIKE: "rush:b",
      DE1: "rush:a",
      DT1: "rush:far-a",
      NT: "rush:edge",
      DE2: "zone:seam-flat",
    });
  });

  it("gives a blitzing corner's third to the safety", () => {
    expect(getAssignments(drawDefenseCard("i-pro", "4-3-over", "corner-cat"))).toMatchObject({
      CB2: "rush:edge",
      SS: "zone:outside-third",
    });
  });

  it("does not fit a front whose dropper is an interior lineman", () => {
    const front = PRESET_CATALOG.getFront("3-4-tite")!;
    expect(canRunPressure(getPressure("weak-fire")!, front, getOffense("doubles"))).toBe(false);
  });

  it.each(PRESSURES)("$name fits at least five fronts against a 2x2 formation", (pressure) => {
    const fronts = PRESET_CATALOG.fronts.filter((front) =>
      canRunPressure(pressure, front, getOffense("doubles")),
    );
    expect(fronts.length).toBeGreaterThanOrEqual(5);
  });
});
