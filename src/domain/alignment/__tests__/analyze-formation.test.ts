import { analyzeFormation } from "@/src/domain/alignment/analyze-formation";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import { drawDefenseCard, getOffense } from "@/test-support/defense-cards";

function listSlotIds(receivers) {
  return receivers.map((receiver) => receiver.player.slotId);
}

describe("analyzeFormation", () => {
  it.each([
    ["empty", "3x2"],
    ["quads", "4x1"],
    ["doubles", "2x2"],
    ["nub-trips", "3x1"],
    ["i-pro", "2x1"],
    ["single-wing", "2x1"],
    ["wishbone", "1x1"],
  ])("reads %s as %s", (formationId, family) => {
    expect(analyzeFormation(getOffense(formationId)).family).toBe(family);
  });

  it("numbers receivers from the sideline inward", () => {
    expect(listSlotIds(analyzeFormation(getOffense("trips")).right.receivers)).toEqual([
      "Z",
      "H",
      "Y",
    ]);
  });

  it("numbers the front man of a stack first", () => {
    expect(listSlotIds(analyzeFormation(getOffense("stacks")).left.receivers)).toEqual(["X", "H"]);
  });

  it("tells a tight end from a wing and a detached receiver", () => {
    const { receivers } = analyzeFormation(getOffense("ace-wing")).right;
    expect(receivers.map((receiver) => receiver.alignment)).toEqual([
      "detached",
      "wing",
      "tightEnd",
    ]);
  });

  it("counts only detached receivers inside #1 as slots", () => {
    expect(listSlotIds(analyzeFormation(getOffense("trey")).right.slots)).toEqual(["H"]);
  });

  it("separates the passing strength from the run strength", () => {
    const { passStrong, runStrong } = analyzeFormation(getOffense("i-twins"));
    expect([passStrong.direction, runStrong.direction]).toEqual(["left", "right"]);
  });

  it("follows a mirrored formation to the left", () => {
    const players = getOffense("trey").map(mirrorPoint);
    expect(analyzeFormation(players).runStrong.direction).toBe("left");
  });

  it("resolves a strength tie to the right", () => {
    expect(analyzeFormation(getOffense("doubles")).passStrong.direction).toBe("right");
  });

  it.each([
    ["i-pro", "underCenter"],
    ["pistol", "pistol"],
    ["doubles", "shotgun"],
  ])("finds the quarterback of %s in %s", (formationId, alignment) => {
    expect(analyzeFormation(getOffense(formationId)).quarterbackAlignment).toBe(alignment);
  });

  it("lists the deepest back first", () => {
    const { backs } = analyzeFormation(getOffense("i-pro"));
    expect(backs.map((back) => back.slotId)).toEqual(["R", "F"]);
  });

  it("leaves a covered tight end out of the eligibles", () => {
    const { eligibles } = analyzeFormation(getOffense("i-pro", { Z: [18, -1] }));
    expect(eligibles.map((player) => player.slotId)).toEqual(["Z", "X", "R", "F"]);
  });

  it("centers an unbalanced line on its middle lineman", () => {
    expect(analyzeFormation(getOffense("i-pro", { LT: [6, -1], Y: [-4, -1] })).centerX).toBe(2);
  });

  it("gives the snap to the back when the quarterback is split out", () => {
    const players = getOffense("doubles", { Q: [22, -2.5], R: [0, -5] });
    expect(analyzeFormation(players).quarterback?.slotId).toBe("R");
  });

  it("ignores defenders", () => {
    expect(analyzeFormation(drawDefenseCard("trips", "4-3-over").players).family).toBe("3x1");
  });
});
