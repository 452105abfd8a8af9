import { getPlayerPositions } from "@/src/domain/animation/get-player-positions";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { buildPracticeDiagram, buildPracticeScene } from "@/src/domain/practice/practice-diagram";
import { toScenePoint } from "@/src/domain/scene/scene-units";
import {
  drawMeshAgainstCoverOne,
  drawPreset,
  drawPresetAgainst,
} from "@/test-support/practice-documents";

const PLAIN_VIEW = { isFlipped: false, isScoutDefense: false, isSevenOnSeven: false };
const SEVEN_ON_SEVEN_VIEW = { ...PLAIN_VIEW, isSevenOnSeven: true };

function buildSevenOnSeven(card) {
  return buildPracticeDiagram(card, "M", SEVEN_ON_SEVEN_VIEW, PRESET_CATALOG).drawing;
}

function listLetters({ players }, team) {
  return players
    .filter((player) => player.team === team)
    .map(({ letter }) => letter)
    .sort();
}

it("flips the play and leaves the ball on its hash", () => {
  const view = { ...PLAIN_VIEW, isFlipped: true };
  const { timeline } = buildPracticeDiagram(drawPreset(/i-pro.*power$/), "L", view, PRESET_CATALOG);
  expect(getPlayerPositions(timeline, 0)).toEqual(
    expect.arrayContaining([
      { slotId: "C", x: -9, y: -1 },
      { slotId: "Y", x: -15, y: -1 },
    ]),
  );
});

it("leaves the skill players and seven defenders for 7-on-7", () => {
  const drawing = buildSevenOnSeven(drawMeshAgainstCoverOne());
  expect(listLetters(drawing, "offense")).toEqual(["H", "Q", "R", "X", "Y", "Z"]);
  expect(listLetters(drawing, "defense")).toEqual(["C", "C", "FS", "M", "NB", "SS", "W"]);
});

it("removes the blocks of and on linemen for 7-on-7", () => {
  const { lines } = buildSevenOnSeven(drawPreset(/i-pro.*power$/));
  expect(lines.map(({ playerSlotId }) => playerSlotId).sort()).toEqual(["Q", "R", "X", "Y", "Z"]);
});

it("keeps an end who drops into a zone for 7-on-7", () => {
  expect(listLetters(buildSevenOnSeven(drawPreset(/strong-fire/)), "defense")).toContain("E");
});

it("draws and animates the same players for 7-on-7 when an undrawn coverage drops a lineman", () => {
  const card = drawPresetAgainst(/doubles.*mesh/, "4-3 Over", "Drop 8");
  const { drawing, timeline } = buildPracticeDiagram(
    card,
    "M",
    SEVEN_ON_SEVEN_VIEW,
    PRESET_CATALOG,
  );
  expect(drawing.players.map(({ slotId }) => slotId)).toEqual(
    timeline.players.map(({ slotId }) => slotId),
  );
});

it("keeps a special-teams unit whole for 7-on-7", () => {
  expect(buildSevenOnSeven(drawPreset(/spread-punt/)).players).toHaveLength(11);
});

it.each([false, true])(
  "keeps moving players inside the crop (isScoutDefense: %s)",
  (isScoutDefense) => {
    const sign = isScoutDefense ? -1 : 1;
    const diagram = buildPracticeDiagram(
      drawMeshAgainstCoverOne(),
      "R",
      PLAIN_VIEW,
      PRESET_CATALOG,
    );
    const { x, y, width, height } = buildPracticeScene(diagram, isScoutDefense, 2.5).viewBox;
    const outsidePoints = diagram.timeline.players
      .flatMap(({ track }) => track)
      .map((keyframe) => toScenePoint({ x: sign * keyframe.x, y: sign * keyframe.y }))
      .filter(
        (point) =>
          point.x < x || point.x > x + width || point.y < y + 40 || point.y > y + height - 40,
      );
    expect(outsidePoints).toEqual([]);
  },
);
