import { alignDefense } from "@/src/domain/alignment/align-defense";
import { analyzeFormation, type FormationSide } from "@/src/domain/alignment/analyze-formation";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import { drawPass, getPassBackSide } from "@/src/domain/plays/draw-pass";
import { drawRun } from "@/src/domain/plays/draw-run";
import { drawScreen } from "@/src/domain/plays/draw-screen";
import { meetsNeeds } from "@/src/domain/plays/formation-needs";
import { isClearOfMarkers } from "@/src/domain/plays/path-obstacles";
import { createSketch, type PlaySketch } from "@/src/domain/plays/play-sketch";
import { getSideSign, type SideSign } from "@/src/domain/plays/player-positions";
import type { OffensiveConcept } from "@/src/domain/presets/concepts/concept.types";
import type { ActionLine, CardPlayer, Direction } from "@/src/types/document.types";

/** The players of a card. `flipped` decides which way a tie in strength goes. */
export type Alignment = { players: CardPlayer[]; flipped: boolean };

/** Blocks on a card without a front are drawn as they would be against this one. */
const ASSUMED_FRONT_ID = "4-3-over";

/** Mirrors `players` as needed to put `playSide` on the right. */
function orientPlayers(players: CardPlayer[], playSide: Direction): CardPlayer[] {
  return playSide === "right" ? players : players.map(mirrorPoint);
}

/**
 * Returns a function that lists the sides to which a concept can be run from `alignment`, the
 * default first. Only a run has a choice: every other concept goes to the passing strength.
 */
export function createPlaySideFinder({
  players,
  flipped,
}: Alignment): (concept: OffensiveConcept) => Direction[] {
  const formations = {
    right: analyzeFormation(players),
    left: analyzeFormation(players.map(mirrorPoint)),
  };
  const { passStrong, runStrong } = flipped ? formations.left : formations.right;
  const toCardSide = (side: Direction): Direction => (flipped ? getOppositeDirection(side) : side);
  const runSide = toCardSide(runStrong.direction);
  return (concept) => {
    const sides =
      concept.playType === "run"
        ? [runSide, getOppositeDirection(runSide)]
        : [toCardSide(passStrong.direction)];
    return sides.filter((side) => meetsNeeds(formations[side], concept.needs));
  };
}

/** 1 puts a lone offset back on the play side and -1 away from it. */
function getBackSide(
  concept: OffensiveConcept,
  playSide: FormationSide<CardPlayer>,
): SideSign | undefined {
  switch (concept.playType) {
    case "run":
    case "rpo":
      if (concept.action === "powerRead" || concept.action === "draw") return -1;
      if (concept.leadBlock === "backsideEnd") return -1;
      // A back who blocks or takes the pitch has to get to the edge ahead of the ball.
      return concept.carrier === "quarterback" || concept.carrier === "jetRunner" ? 1 : -1;
    case "screen":
      return concept.route === "slip" ? 1 : undefined;
    default:
      return getPassBackSide(concept, playSide);
  }
}

/** Moves a lone back in the shotgun to the side of the quarterback from which he runs `concept`. */
export function alignBackForConcept(
  offense: CardPlayer[],
  concept: OffensiveConcept,
  playSide: Direction,
): CardPlayer[] {
  const formation = analyzeFormation(offense);
  const { backs, quarterbackAlignment } = formation;
  const [back] = backs;
  const backSide = getBackSide(concept, formation[playSide]);
  if (!back || backs.length > 1 || quarterbackAlignment !== "shotgun" || !backSide) return offense;
  const movedBack = mirrorPoint(back);
  const isOnWrongSide = back.x * backSide * getSideSign(playSide) < 0;
  if (!isOnWrongSide || !isClearOfMarkers(movedBack, offense)) return offense;
  return offense.map((player) => (player === back ? movedBack : player));
}

function addAssumedFront(sketch: PlaySketch): void {
  const front = PRESET_CATALOG.getFront(ASSUMED_FRONT_ID);
  if (!front) throw new Error(`The preset front "${ASSUMED_FRONT_ID}" is missing.`);
  sketch.defenders = alignDefense({
    offense: sketch.offense,
    front,
    hasAssignments: false,
  }).players;
}

/** The lines of `concept` run to `playSide`, which must be one of its sides for `alignment`. */
export function drawConcept(
  { players, flipped }: Alignment,
  concept: OffensiveConcept,
  playSide: Direction,
): ActionLine[] {
  const isMirrored = playSide === "left";
  const sketch = createSketch(orientPlayers(players, playSide), flipped === isMirrored ? 1 : -1);
  const { quarterback } = sketch.formation;
  if (!quarterback) return [];
  const hasFront = sketch.defenders.length > 0;
  if ("strongRoutes" in concept) {
    drawPass(sketch, concept, quarterback);
  } else {
    if (!hasFront) addAssumedFront(sketch);
    if (concept.playType === "screen") drawScreen(sketch, concept, quarterback);
    else drawRun(sketch, concept, quarterback);
  }
  return sketch.lines.map(({ targetSlotId, ...line }) => ({
    ...line,
    ...(hasFront && targetSlotId && { targetSlotId }),
    points: isMirrored ? line.points.map(mirrorPoint) : line.points,
  }));
}
