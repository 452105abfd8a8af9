import { canRunPressure } from "@/src/domain/alignment/pressure-fit";
import { DIRECTION_WORDS, getCardRequest } from "@/src/domain/card/card-name";
import { toCardPlayer } from "@/src/domain/card/card-player";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import { getUnflippedPlayers } from "@/src/domain/card/place-lineup";
import type { Formation } from "@/src/domain/catalog/catalog";
import { SAMPLE_FRONT_ID } from "@/src/domain/catalog/item-preview";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import type { CallContext, CallParts } from "@/src/domain/play-calls/call.types";
import { getBaseFormation, getWholeCard } from "@/src/domain/play-calls/drawing/base-formation";
import {
  alignMotionPlayer,
  fitMotion,
  fitRoutes,
} from "@/src/domain/play-calls/drawing/fit-assignments";
import { fitConcepts } from "@/src/domain/play-calls/drawing/fit-concepts";
import type { Fitting } from "@/src/domain/play-calls/drawing/fitting";
import {
  applyModifier,
  EXCLUSIVE_MODIFIER_GROUPS,
  FORMATION_MODIFIERS,
} from "@/src/domain/play-calls/drawing/formation-modifiers";
import { getPressure } from "@/src/domain/presets/pressures";
import { getSpecialTeamsPlay } from "@/src/domain/presets/special-teams/special-teams-plays";
import type { Direction, PlayCard } from "@/src/types/document.types";

function createFitting(direction: Direction): Fitting {
  return {
    layout: { direction, offense: [], modifierIds: [], routes: [] },
    flipped: direction === "left",
    formationName: "",
    issues: [],
    assumptions: [],
  };
}

function listModifierIds(parts: CallParts): string[] {
  return Object.keys(FORMATION_MODIFIERS).filter((id) => parts.modifierIds.includes(id));
}

function hasPlayerAssignments({ motion, routes, modifierIds }: CallParts): boolean {
  return motion !== undefined || routes.length + modifierIds.length > 0;
}

function fitModifiers(fitting: Fitting, formation: Formation, parts: CallParts): void {
  const modifierIds = listModifierIds(parts);
  let players = formation.players.map((slot) => toCardPlayer(slot, "offense"));
  for (const id of modifierIds) {
    const group = EXCLUSIVE_MODIFIER_GROUPS.find((ids) => ids.includes(id)) ?? [id];
    const isFirstOfGroup = parts.modifierIds.find((other) => group.includes(other)) === id;
    const modifiedPlayers = isFirstOfGroup ? applyModifier(players, id) : undefined;
    if (modifiedPlayers !== players) fitting.layout.modifierIds.push(id);
    if (modifiedPlayers) players = modifiedPlayers;
    else {
      fitting.issues.push(`${FORMATION_MODIFIERS[id]!.name} doesn't fit ${fitting.formationName}.`);
    }
  }
  fitting.layout.offense = fitting.flipped ? players.map(mirrorPoint) : players;
}

function fitOffense(
  formation: Formation,
  direction: Direction,
  parts: CallParts,
  { catalog }: CallContext,
): Fitting {
  const name = catalog.getDisplayName("formation", formation.id) || formation.name;
  const fitting: Fitting = {
    ...createFitting(direction),
    flipped: direction !== formation.listedDirection,
    formationName: formation.id === parts.cardId ? name : `${name} ${DIRECTION_WORDS[direction]}`,
  };
  fitModifiers(fitting, formation, parts);
  if (parts.motion) alignMotionPlayer(fitting, parts.motion);
  fitConcepts(fitting, parts.concepts);
  if (parts.motion) fitMotion(fitting, parts.motion);
  fitRoutes(fitting, parts.routes);
  if (parts.personnelId && parts.personnelId !== formation.personnelId) {
    fitting.assumptions.push(`${name} is drawn with its usual players and letters.`);
  }
  return fitting;
}

/** A formation without a direction is drawn right, unless only left fits the rest of the call. */
function fitFormation(formation: Formation, parts: CallParts, context: CallContext): Fitting {
  if (parts.direction) return fitOffense(formation, parts.direction, parts, context);
  const right = fitOffense(formation, "right", parts, context);
  const left = right.issues.length > 0 ? fitOffense(formation, "left", parts, context) : right;
  const fitting = left.issues.length < right.issues.length ? left : right;
  fitting.assumptions.unshift(
    `No formation direction given. It is drawn to the ${fitting.layout.direction}.`,
  );
  return fitting;
}

function fitWithoutFormation(parts: CallParts): Fitting {
  const fitting = createFitting(parts.direction ?? "right");
  fitting.layout.modifierIds = listModifierIds(parts);
  const hasUnknownFormation = parts.undrawnWords.some(({ section }) => section === "formation");
  const needsFormation =
    parts.side === "offense" || parts.concepts.length > 0 || hasPlayerAssignments(parts);
  if (needsFormation && !hasUnknownFormation) fitting.issues.push("The call has no formation.");
  return fitting;
}

function fitFront(fitting: Fitting, parts: CallParts, { catalog }: CallContext): void {
  const hasUnknownWord = parts.undrawnWords.some(({ section }) => section === "defense");
  const isFrontAssumed =
    !parts.frontId && (parts.coverageId ?? parts.pressureId) && !hasUnknownWord;
  fitting.layout.frontId = isFrontAssumed ? SAMPLE_FRONT_ID : parts.frontId;
  if (isFrontAssumed) {
    const name = catalog.getDisplayName("front", SAMPLE_FRONT_ID);
    fitting.assumptions.push(`No front given. It is drawn as ${name}.`);
  } else if (!parts.frontId && parts.side === "defense" && !hasUnknownWord) {
    fitting.issues.push("The call has no front.");
  }
}

function fitPressure(fitting: Fitting, parts: CallParts, { catalog }: CallContext): void {
  const { layout, flipped } = fitting;
  const pressure = getPressure(parts.pressureId);
  const front = catalog.getFront(layout.frontId);
  if (!pressure || !front) return;
  const offense = getUnflippedPlayers({ players: layout.offense, flipped });
  if (parts.coverageId && parts.coverageId !== pressure.coverageId) {
    const coverageName = catalog.getDisplayName("coverage", parts.coverageId);
    fitting.issues.push(`${pressure.name} isn't played with ${coverageName}.`);
  } else if (canRunPressure(pressure, front, offense, parts.formationId)) {
    layout.pressureId = pressure.id;
  } else {
    const frontName = catalog.getDisplayName("front", front.id);
    fitting.issues.push(`${pressure.name} can't be run from ${frontName} here.`);
  }
}

function fitSpecialTeams(parts: CallParts): Fitting {
  const { conceptId, side } = parts.concepts[0]!;
  const play = getSpecialTeamsPlay(conceptId)!;
  const calledDirection = side === "left" || side === "right" ? side : parts.direction;
  const fitting = createFitting(calledDirection ?? "right");
  if (play.isOneSided && !calledDirection) {
    fitting.assumptions.push("No direction given. It is drawn to the right.");
  }
  if ((parts.formationId ?? parts.frontId ?? parts.coverageId) || hasPlayerAssignments(parts)) {
    fitting.issues.push(`${play.name} has its own unit, so the rest of the call isn't drawn.`);
  }
  return fitting;
}

/** The card is mirrored when the call states the direction that it does not show. */
function fitWholeCard(card: PlayCard, parts: CallParts, { catalog }: CallContext): Fitting {
  const { direction } = getCardRequest(card, catalog);
  const playDirection = card.playDirection && parts.playSide;
  const isPlayMirrored = playDirection === getOppositeDirection(card.playDirection ?? "right");
  const fitting = createFitting(
    parts.direction ?? (isPlayMirrored ? getOppositeDirection(direction) : direction),
  );
  const isMirrored = fitting.layout.direction !== direction;
  fitting.assumptions.push(`Your card “${card.name}” is used${isMirrored ? ", flipped" : ""}.`);
  const hasOtherPart =
    (parts.formationId !== undefined && parts.formationId !== card.formationId) ||
    (parts.frontId !== undefined && parts.frontId !== card.frontId) ||
    parts.concepts.some(({ conceptId }) => conceptId !== card.conceptId) ||
    (playDirection !== undefined && isPlayMirrored !== isMirrored) ||
    hasPlayerAssignments(parts);
  if (hasOtherPart) fitting.issues.push(`“${card.name}” doesn't show the whole call.`);
  return fitting;
}

/** Decides what can be drawn of `parts`. What cannot becomes an issue, and each default an assumption. */
export function fitCall(parts: CallParts, context: CallContext): Fitting {
  const wholeCard = getWholeCard(parts, context);
  if (wholeCard) return fitWholeCard(wholeCard, parts, context);
  if (parts.side === "special") return fitSpecialTeams(parts);
  const formation = getBaseFormation(parts, context);
  const fitting = formation ? fitFormation(formation, parts, context) : fitWithoutFormation(parts);
  if (parts.dropName && parts.concepts.length + parts.routes.length === 0) {
    fitting.issues.push(`“${parts.dropName}” names no routes.`);
  }
  fitFront(fitting, parts, context);
  fitPressure(fitting, parts, context);
  return fitting;
}
