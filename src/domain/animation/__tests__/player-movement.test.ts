import { buildAnimationTimeline } from "@/src/domain/animation/build-animation-timeline";
import { addHiddenCoverage } from "@/src/domain/animation/hidden-coverage";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import {
  animateDrawing,
  drawLine,
  inspectTimeline,
  placePlayer,
} from "@/test-support/animation-fixtures";
import { createTestZone } from "@/test-support/drawing-fixtures";
import { drawMeshAgainstCoverOne, drawPreset } from "@/test-support/practice-documents";

const receiver = placePlayer("X", "wideReceiver", -18, -1);
const slotReceiver = placePlayer("H", "wideReceiver", 12, -3);
const guard = placePlayer("RG", "guard", 2, -1);
const corner = placePlayer("CB", "cornerback", -18, 7);
// prettier-ignore
const LINES = {
  go: drawLine("X", [[-18, -1], [-18, 39]]),
  out: drawLine("X", [[-18, -1], [-18, 19], [2, 19]]),
  motion: drawLine("H", [[12, -3], [0, -3]], { kind: "motion" }),
  seamAfterMotion: drawLine("H", [[0, -3], [0, 10]]),
  shift: drawLine("X", [[-18, -1], [-10, -1]], { kind: "motion" }),
  guardRun: drawLine("RG", [[2, -1], [2, 39]]),
  passSet: drawLine("RG", [[2, -1], [2, -3]], { kind: "block" }),
  release: drawLine("RG", [[2, -1], [8, 10]]),
  climb: drawLine("RG", [[2, -1], [2, 3.85]], { kind: "block", targetSlotId: "M" }),
  blitz: drawLine("M", [[2, 5], [4, 1], [4, -8]], { kind: "blitz" }),
  man: drawLine("CB", [[-18, 7], [-18, 0.15]], { kind: "coverage", targetSlotId: "X" }),
  manOnSlot: drawLine("NB", [[12, 5], [12, -1.85]], { kind: "coverage", targetSlotId: "H" }),
  fake: drawLine("X", [[-18, -1], [-8, -5]], { purpose: "fake" }),
  continuation: drawLine(undefined, [[-18, 39], [-10, 42]]),
};

describe("speed", () => {
  it("runs a receiver 40 yards in about 5 seconds", () => {
    expect(animateDrawing([receiver], [LINES.go]).getFinishSeconds("X")).toBeCloseTo(5.15, 0);
  });

  it("runs a guard 40 yards in about 6.7 seconds", () => {
    expect(animateDrawing([guard], [LINES.guardRun]).getFinishSeconds("RG")).toBeCloseTo(6.7, 0);
  });

  it("slows a receiver for a cut", () => {
    const straightSeconds = animateDrawing([receiver], [LINES.go]).getFinishSeconds("X");
    const cutSeconds = animateDrawing([receiver], [LINES.out]).getFinishSeconds("X");
    expect(cutSeconds).toBeGreaterThan(straightSeconds + 0.1);
  });

  it("has no duration when nobody has a line", () => {
    expect(animateDrawing([receiver, guard], []).timeline.durationSeconds).toBe(0);
  });
});

describe("motion", () => {
  const play = animateDrawing(
    [receiver, slotReceiver],
    [LINES.go, LINES.seamAfterMotion, LINES.motion],
  );

  it("ends at the snap", () => {
    expect(play.locatePlayer("H", 0)).toEqual({ x: 0, y: -3 });
  });

  it("keeps everyone else still until the snap", () => {
    expect(play.locatePlayer("X", 0)).toEqual({ x: -18, y: -1 });
  });

  it("sets a second mover before the last one starts", () => {
    const shiftPlay = animateDrawing([receiver, slotReceiver], [LINES.shift, LINES.motion]);
    const setSeconds = shiftPlay.getFinishSeconds("X") + 1;
    expect(shiftPlay.locatePlayer("H", setSeconds)).toEqual({ x: 12, y: -3 });
  });

  it("takes the line drawn last as the motion, whatever the order of the players", () => {
    const shiftPlay = animateDrawing([slotReceiver, receiver], [LINES.shift, LINES.motion]);
    expect(shiftPlay.getFinishSeconds("H")).toBeCloseTo(0);
    expect(shiftPlay.locatePlayer("X", -2)).toEqual({ x: -10, y: -1 });
  });
});

describe("several lines", () => {
  it("runs them in drawing order", () => {
    const play = animateDrawing([guard], [LINES.passSet, LINES.release]);
    expect([play.locatePlayer("RG", 1), play.locatePlayer("RG")]).toEqual([
      { x: 2, y: -3 },
      { x: 8, y: 10 },
    ]);
  });

  it("continues with a loose line that starts at the end of a route", () => {
    const play = animateDrawing([receiver], [LINES.go, LINES.continuation]);
    expect(play.locatePlayer("X")).toEqual({ x: -10, y: 42 });
  });

  it("does not drag a player with a real assignment along his fake", () => {
    const play = animateDrawing([receiver], [LINES.fake, LINES.go]);
    expect(play.timeline).toEqual(animateDrawing([receiver], [LINES.go]).timeline);
  });

  it("runs a fake that is a player's only line", () => {
    expect(animateDrawing([receiver], [LINES.fake]).locatePlayer("X")).toEqual({ x: -8, y: -5 });
  });
});

describe("blocks", () => {
  const linebacker = placePlayer("M", "linebacker", 2, 5);

  it("stops a blocker against the marker of his defender", () => {
    const play = animateDrawing([guard, linebacker], [LINES.climb]);
    expect(play.locatePlayer("RG")).toEqual({ x: 2, y: 3.3 });
  });

  it("meets a blitzer on his way", () => {
    const play = animateDrawing([guard, linebacker], [LINES.climb, LINES.blitz]);
    expect(getDistance(play.locatePlayer("RG"), play.locatePlayer("M"))).toBeLessThan(1.8);
  });

  it("keeps a blocked blitzer out of the backfield", () => {
    const play = animateDrawing([guard, linebacker], [LINES.climb, LINES.blitz]);
    expect(play.locatePlayer("M").y).toBeGreaterThan(0);
  });

  it("sends the pulling guard through the hole before the tailback on Power", () => {
    const play = inspectTimeline(buildAnimationTimeline(drawPreset(/i-pro.*power$/)));
    expect(play.getCrossingSeconds("LG", 0)).toBeLessThan(play.getCrossingSeconds("R", 0));
  });
});

describe("coverage", () => {
  it("drops a defender who has only a zone to its center", () => {
    const zone = createTestZone({ playerSlotId: "CB", cx: -17, cy: 19 });
    expect(animateDrawing([corner], [], [zone]).locatePlayer("CB")).toEqual({ x: -17, y: 19 });
  });

  it("keeps a man defender on top of his receiver to the end of the route", () => {
    const play = animateDrawing([receiver, corner], [LINES.out, LINES.man]);
    expect(play.locatePlayer("CB")).toEqual({ x: 2, y: 20.7 });
  });

  it("takes a man defender across with motion, at his own depth", () => {
    const nickel = placePlayer("NB", "nickelback", 12, 5);
    const play = animateDrawing([slotReceiver, nickel], [LINES.motion, LINES.manOnSlot]);
    expect(play.locatePlayer("NB", -0.05)).toMatchObject({ y: 5 });
    expect(play.locatePlayer("NB", 0).x).toBeLessThan(0.5);
  });

  it("covers every receiver of a pass card that only names Cover 1", () => {
    const drawing = addHiddenCoverage(drawMeshAgainstCoverOne(), PRESET_CATALOG);
    const { locatePlayer } = inspectTimeline(buildAnimationTimeline(drawing));
    const defenders = drawing.players.filter(({ team }) => team === "defense");
    const openReceivers = ["X", "H", "Y", "Z", "R"].filter((receiverId) =>
      defenders.every(
        ({ slotId }) => getDistance(locatePlayer(slotId), locatePlayer(receiverId)) > 4,
      ),
    );
    expect(openReceivers).toEqual([]);
  });
});
