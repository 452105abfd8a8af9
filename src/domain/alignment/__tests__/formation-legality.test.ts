import { findFormationProblems } from "@/src/domain/alignment/formation-legality";
import { getOffense } from "@/test-support/defense-cards";

function listMessages(players, motionSlotIds: string[] = []) {
  const motions = motionSlotIds.map((playerSlotId) => ({ kind: "motion", playerSlotId }));
  return findFormationProblems(players, motions).map((problem) => problem.message);
}

describe("findFormationProblems", () => {
  it("finds nothing on a card without an offense", () => {
    expect(listMessages([])).toEqual([]);
  });

  it("names five men in the backfield", () => {
    expect(listMessages(getOffense("i-pro", { X: [-18, -2.5] }))).toEqual([
      "Illegal formation: 5 in the backfield. Only 4 are allowed.",
    ]);
  });

  it("names a lineman who is off the line", () => {
    expect(listMessages(getOffense("i-pro", { LT: [-4, -2.5] }))).toContain(
      "Illegal formation: lineman LT is off the line.",
    );
  });

  it("notices that nobody can snap the ball", () => {
    expect(listMessages(getOffense("i-pro", { C: [-6, -1] }))).toEqual([
      "Illegal formation: nobody is over the ball to snap it.",
    ]);
  });

  it("names a player in the neutral zone", () => {
    expect(listMessages(getOffense("i-pro", { X: [-18, 0] }))).toEqual([
      "Offside: X is in the neutral zone.",
    ]);
  });

  it("reports a covered receiver as legal", () => {
    expect(findFormationProblems(getOffense("i-pro", { Z: [18, -1] }))).toEqual([
      { isIllegal: false, message: "Y is covered up and can't go out for a pass." },
    ]);
  });

  it("counts a short offense", () => {
    const players = getOffense("i-pro").filter((player) => player.slotId !== "F");
    expect(listMessages(players)).toEqual(["Only 10 on offense."]);
  });

  it("accepts one man in motion from off the line", () => {
    expect(listMessages(getOffense("i-pro"), ["Z"])).toEqual([]);
  });

  it("names a motion from the line", () => {
    expect(listMessages(getOffense("i-pro"), ["X"])).toEqual([
      "Illegal motion: X starts on the line.",
    ]);
  });

  it("names two men in motion", () => {
    expect(listMessages(getOffense("i-pro"), ["Z", "F"])).toEqual([
      "Illegal motion: 2 men moving. Only one may move at the snap.",
    ]);
  });
});
