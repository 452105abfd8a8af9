/** Checks a call's motion and routes against its formation, and adds what fits to its layout. */
import { analyzeFormation, isOnLine } from "@/src/domain/alignment/analyze-formation";
import type { CalledMotion, CalledRoute } from "@/src/domain/play-calls/call.types";
import {
  analyzeToward,
  findPlayerByLetter,
  resolveSide,
  type Fitting,
} from "@/src/domain/play-calls/drawing/fitting";
import { stepOffLine } from "@/src/domain/play-calls/drawing/formation-modifiers";
import { findJetRunner } from "@/src/domain/plays/formation-needs";
import { listMenuItems } from "@/src/domain/plays/menu-items";
import { findLowestCost, getSideSign } from "@/src/domain/plays/player-positions";
import { MOTIONS, type MotionId } from "@/src/domain/presets/motions";
import type { CardPlayer, Direction } from "@/src/types/document.types";

export function fitRoutes(fitting: Fitting, routes: CalledRoute[]): void {
  const { layout, formationName } = fitting;
  for (const { letter, routeId } of routes) {
    const player = findPlayerByLetter(fitting, letter);
    if (player && analyzeFormation(layout.offense).eligibles.includes(player)) {
      layout.routes.push({ slotId: player.slotId, presetKey: `route:${routeId}` });
    } else {
      fitting.issues.push(`${formationName} has no ${letter} who can run a route.`);
    }
  }
}

function canRunMotion(player: CardPlayer, motionId: string): boolean {
  return (
    player.role !== "quarterback" &&
    listMenuItems("motion", player).some(({ presetKey }) => presetKey === `motion:${motionId}`)
  );
}

/** A receiver moves toward the ball, so he starts opposite `side`. A back can go either way. */
function canMoveToward(player: CardPlayer, motionId: string, side?: Direction): boolean {
  return !side || motionId === "out" || player.x * getSideSign(side) < 0;
}

/** The narrowest player who may run the motion, by preference from the back side of the play. */
function chooseMotionPlayer(
  fitting: Fitting,
  motionId: string,
  side?: Direction,
): CardPlayer | undefined {
  const { offense, play, direction } = fitting.layout;
  const sign = getSideSign(play?.playSide ?? direction);
  return findLowestCost(
    offense.filter(
      (player) => canRunMotion(player, motionId) && canMoveToward(player, motionId, side),
    ),
    (player) => Math.abs(player.x) + (player.x * sign > 0 ? 100 : 0),
  );
}

/** Call it before `fitConcepts`, because it changes the formation. */
export function alignMotionPlayer(fitting: Fitting, { letter }: CalledMotion): void {
  const player = letter === undefined ? undefined : findPlayerByLetter(fitting, letter);
  const offense = player && isOnLine(player) && stepOffLine(fitting.layout.offense, player);
  if (!offense) return;
  fitting.layout.offense = offense;
  fitting.assumptions.push(`${letter} is drawn off the line, so that he can go in motion.`);
}

/** Call it after `fitConcepts`, because a jet sweep brings its own motion. */
export function fitMotion(
  fitting: Fitting,
  { motionId, letter, side: calledSide }: CalledMotion,
): void {
  const { layout, formationName } = fitting;
  const { name } = MOTIONS[motionId as MotionId];
  const side = resolveSide(fitting, calledSide);
  const player =
    letter === undefined
      ? chooseMotionPlayer(fitting, motionId, side)
      : findPlayerByLetter(fitting, letter);
  if (layout.play?.conceptId === "jet-sweep") {
    const runner = findJetRunner(analyzeToward(fitting, layout.play.playSide));
    layout.isMotionInPlay =
      motionId === "jet" &&
      (letter === undefined || player?.slotId === runner?.slotId) &&
      (side ?? layout.play.playSide) === layout.play.playSide;
    if (!layout.isMotionInPlay) {
      fitting.issues.push(`Jet Sweep already has ${runner?.letter} in motion.`);
    }
    return;
  }
  if (!player || !canRunMotion(player, motionId) || !canMoveToward(player, motionId, side)) {
    const subject = letter === undefined ? "Nobody can" : `${letter} can't`;
    const sideText = side ? ` to the ${side}` : "";
    fitting.issues.push(`${subject} run ${name} motion${sideText} from ${formationName}.`);
    return;
  }
  const startsOnRight = Math.abs(player.x) < 1 ? !fitting.flipped : player.x > 0;
  const isReversed =
    motionId === "out" && side !== undefined && startsOnRight !== (side === "right");
  layout.motion = {
    slotId: player.slotId,
    presetKey: `motion:${motionId}${isReversed ? ":reversed" : ""}`,
  };
  if (letter === undefined) {
    fitting.assumptions.push(`No player given. ${player.letter} runs the ${name} motion.`);
  }
}
