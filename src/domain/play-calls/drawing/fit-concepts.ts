/** Checks a call's concepts against its formation, and adds what fits to its layout. */
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import type { CalledConcept } from "@/src/domain/play-calls/call.types";
import {
  analyzeToward,
  findPlayerByLetter,
  resolveSide,
  type Fitting,
} from "@/src/domain/play-calls/drawing/fitting";
import { FEATURED_ROUTES } from "@/src/domain/play-calls/parser/offense-synonyms";
import { createPlaySideFinder } from "@/src/domain/plays/draw-concept";
import { getStrongRoutes } from "@/src/domain/plays/draw-pass";
import {
  findInnermostSlot,
  listEligibleReceivers,
  meetsNeeds,
} from "@/src/domain/plays/formation-needs";
import { getRunRoles } from "@/src/domain/plays/run-roles";
import type { OffensiveConcept } from "@/src/domain/presets/concepts/concept.types";
import { getOffensiveConcept } from "@/src/domain/presets/concepts/offensive-concepts";
import type { Direction } from "@/src/types/document.types";

/** The run that the quarterback makes of each of these when the formation has no back. */
const QUARTERBACK_RUN_IDS: Record<string, string> = {
  "inside-zone": "q-zone",
  duo: "q-zone",
  "outside-zone": "q-sweep",
  power: "q-power",
  counter: "q-counter",
};

/** The letter of the player who carries the ball, or who runs the route that names `concept`. */
function findFeaturedLetter(
  fitting: Fitting,
  concept: OffensiveConcept,
  playSide: Direction,
): string | undefined {
  const formation = analyzeToward(fitting, playSide);
  const { quarterback, right } = formation;
  if ("carrier" in concept) {
    return quarterback && getRunRoles(formation, concept, quarterback).carrier.letter;
  }
  if (concept.playType === "screen") return undefined;
  const routeIndex = getStrongRoutes(concept, right).findIndex(
    (id) => id === FEATURED_ROUTES[concept.id],
  );
  return listEligibleReceivers(right)[routeIndex]?.letter;
}

function fitPlay(
  fitting: Fitting,
  concept: OffensiveConcept,
  calledSide?: Direction,
  letter?: string,
): void {
  const { layout, flipped, formationName } = fitting;
  const [usualSide] = createPlaySideFinder({ players: layout.offense, flipped })(concept);
  const playSide = calledSide ?? usualSide;
  if (!playSide || (calledSide && !meetsNeeds(analyzeToward(fitting, playSide), concept.needs))) {
    const sideText = calledSide ? ` to the ${calledSide}` : "";
    fitting.issues.push(`${concept.name} can't be run${sideText} from ${formationName}.`);
    return;
  }
  if (letter && findFeaturedLetter(fitting, concept, playSide)?.toUpperCase() !== letter) {
    fitting.issues.push(`${concept.name} from ${formationName} doesn't go to ${letter}.`);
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
  const routeIds = "strongRoutes" in concept ? getStrongRoutes(concept, formation.right) : [];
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

/** Sends the innermost slot of `calledSide`, or of whichever side has one, on a bubble beside a run. */
function fitAttachedBubble(fitting: Fitting, calledSide?: Direction): void {
  const { layout, formationName } = fitting;
  const sides = calledSide
    ? [calledSide]
    : [layout.direction, getOppositeDirection(layout.direction)];
  const [slot] = sides.flatMap(
    (side) => findInnermostSlot(analyzeToward(fitting, side).right) ?? [],
  );
  if (!slot) {
    fitting.issues.push(`${formationName} has no slot who can run the bubble.`);
    return;
  }
  layout.routes.push({ slotId: slot.slotId, presetKey: "route:bubble" });
  fitting.assumptions.push(`${slot.letter} runs the bubble.`);
}

/** "Y Stick" goes to the side on which Y aligns. */
function findReceiverSide(
  fitting: Fitting,
  { conceptId, letter }: CalledConcept,
): Direction | undefined {
  const player =
    letter && conceptId in FEATURED_ROUTES ? findPlayerByLetter(fitting, letter) : undefined;
  return player && (player.x < 0 ? "left" : "right");
}

function chooseConcept(fitting: Fitting, conceptId: string): OffensiveConcept | undefined {
  const concept = getOffensiveConcept(conceptId);
  const quarterbackRun = getOffensiveConcept(QUARTERBACK_RUN_IDS[conceptId]);
  if (!quarterbackRun || analyzeToward(fitting, "right").backs.length > 0) return concept;
  fitting.assumptions.push(
    `${fitting.formationName} has no back, so the play is drawn as ${quarterbackRun.name}.`,
  );
  return quarterbackRun;
}

export function fitConcepts(fitting: Fitting, [first, second]: CalledConcept[]): void {
  const concept = first && chooseConcept(fitting, first.conceptId);
  const secondConcept = getOffensiveConcept(second?.conceptId);
  if (!first || !concept) return;
  const secondSide = resolveSide(fitting, second?.side);
  const firstSide = resolveSide(fitting, first.side) ?? findReceiverSide(fitting, first);
  if (secondConcept?.playType === "screen") {
    fitPlay(fitting, concept, firstSide, first.letter);
    fitAttachedBubble(fitting, secondSide);
    return;
  }
  const side = firstSide ?? (secondSide && getOppositeDirection(secondSide));
  fitPlay(fitting, concept, side, first.letter);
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
