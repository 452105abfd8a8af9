import { buildAnimationTimeline } from "@/src/domain/animation/build-animation-timeline";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import {
  animateDrawing,
  drawLine,
  inspectTimeline,
  placePlayer,
} from "@/test-support/animation-fixtures";
import { drawPreset } from "@/test-support/practice-documents";

/** `locatePlayer` of the result takes a letter. */
function animatePreset(pattern: RegExp) {
  const card = drawPreset(pattern);
  const { locateBall, locatePlayer } = inspectTimeline(buildAnimationTimeline(card));
  const getSlotId = (letter: string) =>
    card.players.find((player) => player.letter === letter)!.slotId;
  return {
    locateBall,
    locatePlayer: (letter: string, seconds?: number) => locatePlayer(getSlotId(letter), seconds),
  };
}

it.each([
  ["the tailback after a handoff", /i-pro.*power$/, "R"],
  ["the quarterback on a pass with no throw drawn", /doubles.*mesh/, "Q"],
  ["the pitch man on an option", /i-pro.*speed-option/, "R"],
  ["the slot on a bubble screen", /doubles.*bubble-screen/, "Y"],
  ["the personal protector on a direct snap", /punt-fake-dive/, "PP"],
  ["the returner on a punt return", /punt-return-wall/, "PR"],
])("ends with %s", (_description, pattern, letter) => {
  const { locateBall, locatePlayer } = animatePreset(pattern);
  expect(getDistance(locateBall(), locatePlayer(letter))).toBeLessThan(1.1);
});

it("starts on the line of scrimmage", () => {
  expect(animatePreset(/i-pro.*power$/).locateBall(0)).toEqual({ x: 0, y: 0 });
});

it("brings the quarterback to the tailback before he carries out his fake", () => {
  const { locatePlayer } = animatePreset(/i-pro.*power$/);
  const gaps = [1, 1.2, 1.4, 1.6].map((seconds) =>
    getDistance(locatePlayer("Q", seconds), locatePlayer("R", seconds)),
  );
  expect(Math.min(...gaps)).toBeLessThan(2);
});

it("flies along a throw and leaves the passer where he is", () => {
  // prettier-ignore
  const pass = drawLine("Q", [[0, -5], [10, 15]], { purpose: "ballFlight" });
  const play = animateDrawing([placePlayer("Q", "quarterback", 0, -5)], [pass]);
  expect([play.locateBall(), play.locatePlayer("Q")]).toEqual([
    { x: 10, y: 15 },
    { x: 0, y: -5 },
  ]);
});

it("holds a returner until the punt comes down", () => {
  expect(animatePreset(/punt-return-middle/).locatePlayer("PR", 4)).toEqual({ x: 0, y: 30 });
});

it("has no ball on a card with only defenders", () => {
  expect(
    animateDrawing([placePlayer("M", "linebacker", 0, 5)], []).timeline.ballTrack,
  ).toBeUndefined();
});

describe("a kickoff", () => {
  it("brings the kicker to the tee at the kick", () => {
    const { locatePlayer, locateBall } = animatePreset(/kickoff-deep/);
    expect([locatePlayer("K", 0), locateBall(0)]).toEqual([
      { x: 0, y: -1.2 },
      { x: 0, y: 0 },
    ]);
  });

  it("has the coverage running, and onside, at the kick", () => {
    const { y } = animatePreset(/kickoff-deep/).locatePlayer("L1", 0);
    expect(y).toBeGreaterThan(-3);
    expect(y).toBeLessThan(-0.85);
  });

  it("holds the pro coverage line until the ball lands", () => {
    const { locatePlayer, locateBall } = animatePreset(/pro-kickoff-middle/);
    expect(locateBall(2.7).y).toBeGreaterThan(25);
    expect(locatePlayer("L1", 2.7).y).toBe(-1);
  });
});
