import { findOffensiveCall, type OffensiveCall } from "@/src/domain/card/place-lineup";
import { drawConcept, type Alignment } from "@/src/domain/plays/draw-concept";
import { getSnapPosition } from "@/src/domain/plays/menu-lines";
import { isConceptLine } from "@/src/domain/plays/play-sketch";
import { isInBackfield } from "@/src/domain/plays/player-positions";
import type { ActionLine } from "@/src/types/document.types";

type MotionCard = Alignment & { lines: ActionLine[] };

/** Moves each player whose motion ends as a receiver to the end of that motion. */
function getSnapAlignment({ players, lines, flipped }: MotionCard): Alignment {
  const userLines = lines.filter((line) => !isConceptLine(line));
  const snapPlayers = players.map((player) => {
    const position = getSnapPosition(userLines, player);
    return isInBackfield(position) ? player : { ...player, ...position };
  });
  return { players: snapPlayers, flipped };
}

/** The drop-back pass `conceptId` from the formation at the snap, if it fits that formation. */
export function findPassAtSnap(card: MotionCard, conceptId: string): OffensiveCall | undefined {
  const call = findOffensiveCall(getSnapAlignment(card), conceptId);
  return call?.concept.playType === "pass" ? call : undefined;
}

/** A pass counts its receivers after the motion, so a motion to trips runs the trips routes. */
export function drawConceptAtSnap(card: MotionCard, call: OffensiveCall): ActionLine[] {
  const pass = findPassAtSnap(card, call.concept.id);
  return pass
    ? drawConcept(getSnapAlignment(card), pass.concept, pass.playSide)
    : drawConcept(card, call.concept, call.playSide);
}
