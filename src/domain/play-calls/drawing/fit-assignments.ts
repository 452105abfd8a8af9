/** Checks a call's play, motion and routes against its formation, and adds what fits to its layout. */
import { analyzeFormation, isOnLine } from "@/src/domain/alignment/analyze-formation";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import type {
  CalledConcept,
  CalledMotion,
  CalledRoute,
  CalledSide,
  CallFindings,
  CallLayout,
} from "@/src/domain/play-calls/call.types";
import { stepOffLine } from "@/src/domain/play-calls/drawing/formation-modifiers";
import { createPlaySideFinder } from "@/src/domain/plays/draw-concept";
import {
  findJetRunner,
  listEligibleReceivers,
  meetsNeeds,
} from "@/src/domain/plays/formation-needs";
import { listMenuItems } from "@/src/domain/plays/menu-items";
import { findLowestCost, getSideSign } from "@/src/domain/plays/player-positions";
import type { OffensiveConcept } from "@/src/domain/presets/concepts/concept.types";
import { getOffensiveConcept } from "@/src/domain/presets/concepts/offensive-concepts";
import { MOTIONS, type MotionId } from "@/src/domain/presets/motions";
import type { CardPlayer, Direction } from "@/src/types/document.types";

/** A layout while it is being filled in. */
export type Fitting = CallFindings & {
  layout: CallLayout;
  flipped: boolean;
  formationName: string;
};

type Analysis = ReturnType<typeof analyzeFormation<CardPlayer>>;

/** Analyzes the offense with `side` on the right, as a concept's needs expect. */
function analyzeToward({ layout }: Fitting, side: Direction): Analysis {
  return analyzeFormation(side === "right" ? layout.offense : layout.offense.map(mirrorPoint));
}

function resolveSide(fitting: Fitting, side: CalledSide | undefined): Direction | undefined {
  if (side !== "strong" && side !== "weak") return side;
  const listedSide = fitting.flipped ? "left" : "right";
  const isListedSideStrong = analyzeToward(fitting, listedSide).runStrong.direction === "right";
  return isListedSideStrong === (side === "strong") ? listedSide : getOppositeDirection(listedSide);
}

function findPlayer({ layout }: Fitting, letter: string): CardPlayer | undefined {
  return layout.offense.find((player) => player.letter.toUpperCase() === letter);
}

function fitPlay(fitting: Fitting, concept: OffensiveConcept, calledSide?: Direction): void {
  const { layout, flipped, formationName } = fitting;
  const [usualSide] = createPlaySideFinder({ players: layout.offense, flipped })(concept);
  const playSide = calledSide ?? usualSide;
  if (!playSide || (calledSide && !meetsNeeds(analyzeToward(fitting, playSide), concept.needs))) {
    const sideText = calledSide ? ` to the ${calledSide}` : "";
    fitting.issues.push(`${concept.name} can't be run${sideText} from ${formationName}.`);
    return;
  }
  const isReversedPass = concept.playType !== "run" && playSide !== usualSide;
  layout.play = { conceptId: concept.id, playSide, isReversedPass };
  if (!calledSide && (concept.playType === "run" || concept.playType === "screen")) {
    fitting.assumptions.push(
      `No play direction given. ${concept.name} is drawn to the ${playSide}.`,
    );
  }
}

/** Gives the routes of `concept` to the receivers of `side`, in place of the first concept's. */
function fitBacksideConcept(fitting: Fitting, concept: OffensiveConcept, side: Direction): void {
  const formation = analyzeToward(fitting, side);
  const receivers = listEligibleReceivers(formation.right);
  const routeIds = "strongRoutes" in concept ? concept.strongRoutes : [];
  // A lone receiver can run a concept in which everybody has the same route, such as Slants.
  const isSingleRoute = routeIds[0] === routeIds[1] && receivers.length > 0;
  if (
    side === fitting.layout.play?.playSide ||
    !(isSingleRoute || meetsNeeds(formation, concept.needs))
  ) {
    fitting.issues.push(
      `${concept.name} can't be run to the ${side} from ${fitting.formationName}.`,
    );
    return;
  }
  receivers.slice(0, routeIds.length).forEach(({ slotId }, index) => {
    fitting.layout.routes.push({ slotId, presetKey: `route:${routeIds[index]}` });
  });
}

export function fitConcepts(fitting: Fitting, [first, second]: CalledConcept[]): void {
  const concept = getOffensiveConcept(first?.conceptId);
  const secondConcept = getOffensiveConcept(second?.conceptId);
  if (!concept) return;
  const secondSide = resolveSide(fitting, second?.side);
  const side =
    resolveSide(fitting, first?.side) ?? (secondSide && getOppositeDirection(secondSide));
  fitPlay(fitting, concept, side);
  const playSide = fitting.layout.play?.playSide;
  if (!secondConcept || !playSide) return;
  const backside = secondSide ?? getOppositeDirection(playSide);
  fitBacksideConcept(fitting, secondConcept, backside);
  if (!side) {
    fitting.assumptions.push(
      `${concept.name} is drawn to the ${playSide} and ${secondConcept.name} to the ${backside}.`,
    );
  }
}

export function fitRoutes(fitting: Fitting, routes: CalledRoute[]): void {
  const { layout, formationName } = fitting;
  for (const { letter, routeId } of routes) {
    const player = findPlayer(fitting, letter);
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
  const player = letter === undefined ? undefined : findPlayer(fitting, letter);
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
      : findPlayer(fitting, letter);
  if (layout.play?.conceptId === "jet-sweep") {
    const runner = findJetRunner(analyzeToward(fitting, layout.play.playSide));
    layout.isMotionInPlay =
      motionId === "jet" &&
      (letter === undefined || player?.slotId === runner?.slotId) &&
      (side ?? layout.play.playSide) === layout.play.playSide;
    if (!layout.isMotionInPlay)
      fitting.issues.push(`Jet Sweep already has ${runner?.letter} in motion.`);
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
