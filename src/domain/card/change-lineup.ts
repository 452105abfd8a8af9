import { redrawDefensiveLine } from "@/src/domain/alignment/defensive-assignments";
import { canRunPressure } from "@/src/domain/alignment/pressure-fit";
import { setCardCall, type CardCall } from "@/src/domain/card/card-call";
import { getCardRequest, updateCardName } from "@/src/domain/card/card-name";
import { listTeamPlayers } from "@/src/domain/card/card-player";
import { flipCard } from "@/src/domain/card/flip-card";
import {
  findOffensiveCall,
  getCallFields,
  getUnflippedPlayers,
  isFlippedRequest,
  placeDefense,
  placeOffense,
  showsDefensiveAssignments,
  type OffensiveCall,
} from "@/src/domain/card/place-lineup";
import {
  addCalledAssignments,
  getDefaultDrawing,
  removeCalledAssignments,
} from "@/src/domain/card/realign-defense";
import { substitutePlayers } from "@/src/domain/card/substitute-players";
import { drawConceptAtSnap } from "@/src/domain/card/snap-alignment";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { makeLineIdsUnique } from "@/src/domain/plays/create-line";
import { alignBackForConcept, type Alignment } from "@/src/domain/plays/draw-concept";
import { redrawLine, type MenuCard } from "@/src/domain/plays/menu-lines";
import { isConceptLine } from "@/src/domain/plays/play-sketch";
import { getPressure } from "@/src/domain/presets/pressures";
import type { CardContent, CardRequest } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";

/** The whole new lineup: an absent id removes that part. An absent `direction` keeps the card's. */
export type Lineup = Pick<CardRequest, "formationId" | "frontId" | "coverageId" | "direction">;

/** Draws `call` again for the players who still have their line of it, with their old style. */
function redrawConcept(
  card: MenuCard & Alignment,
  call: OffensiveCall,
  motions: ActionLine[],
): ActionLine[] {
  const oldLines = card.lines.filter(isConceptLine);
  const otherLines = card.lines.filter((line) => !isConceptLine(line));
  return drawConceptAtSnap({ ...card, lines: motions }, call).flatMap((line) => {
    const ownLines = oldLines.filter(({ playerSlotId }) => playerSlotId === line.playerSlotId);
    if (ownLines.length === 0 || otherLines.some(({ id }) => id === line.id)) return [];
    const oldLine = ownLines.find(({ id }) => id === line.id);
    return [
      oldLine ? { ...line, style: oldLine.style, end: oldLine.end, color: oldLine.color } : line,
    ];
  });
}

/** Fits the lines of `card` to its players: motions first, since other lines start at their ends. */
function redrawLines(card: MenuCard & Alignment, call: OffensiveCall | undefined): ActionLine[] {
  const staleLines = call ? card.lines.filter((line) => !isConceptLine(line)) : card.lines;
  const motions = staleLines
    .filter((line) => line.kind === "motion")
    .map((line) => redrawLine(card, line));
  const lines = [...motions];
  for (const line of call ? redrawConcept(card, call, motions) : []) {
    const isAfterMotion = motions.some(({ playerSlotId }) => playerSlotId === line.playerSlotId);
    lines.push(isAfterMotion ? redrawLine({ ...card, lines }, line) : line);
  }
  for (const line of staleLines.filter(({ kind }) => kind !== "motion")) {
    lines.push(
      redrawDefensiveLine(line, card.players, card.zones) ?? redrawLine({ ...card, lines }, line),
    );
  }
  return lines;
}

/** Keeps the coach's own positions unless the formation changes. */
function getOffense(card: CardContent, request: CardRequest, catalog: Catalog): Alignment {
  if (request.formationId !== card.formationId) return placeOffense(request, catalog);
  return {
    players: listTeamPlayers(card.players, "offense"),
    flipped: isFlippedRequest(request, catalog),
  };
}

function findPressureId(
  offense: Alignment,
  request: CardRequest,
  catalog: Catalog,
): string | undefined {
  const pressure = getPressure(request.conceptId);
  const front = catalog.getFront(request.frontId);
  if (!pressure || !front || pressure.coverageId !== request.coverageId) return undefined;
  const fits = canRunPressure(pressure, front, getUnflippedPlayers(offense), request.formationId);
  return fits ? pressure.id : undefined;
}

/** Redraws `card` for `request`, whose direction `card` already has. Keeps the name. */
export function realignCard<T extends CardContent>(
  card: T,
  request: CardRequest,
  catalog: Catalog,
): T {
  const { formationId, frontId, coverageId } = request;
  const offense = getOffense(card, request, catalog);
  const offensiveCall = findOffensiveCall(offense, request.conceptId, request.playDirection);
  if (offensiveCall && formationId !== card.formationId) {
    offense.players = alignBackForConcept(
      offense.players,
      offensiveCall.concept,
      offensiveCall.playSide,
    );
  }
  const call: CardCall = {
    formationId,
    frontId,
    coverageId,
    ...(offensiveCall
      ? getCallFields(offensiveCall)
      : { conceptId: findPressureId(offense, request, catalog) }),
  };

  const defaults = getDefaultDrawing(card, catalog);
  const userDrawing = removeCalledAssignments(card, defaults);
  const drawnRequest = { side: card.side, ...call };
  const isSameCall = coverageId === card.coverageId && call.conceptId === card.conceptId;
  const hadCalledAssignments =
    userDrawing.lines.length < card.lines.length || userDrawing.zones.length < card.zones.length;
  // Assignments that the coach has cleared stay cleared until the call changes.
  const hasAssignments = isSameCall
    ? hadCalledAssignments
    : showsDefensiveAssignments(drawnRequest);
  const defense = placeDefense(offense, drawnRequest, catalog, hasAssignments);
  const hasOwnDefenders = frontId === undefined && card.frontId === undefined;
  const defenders = hasOwnDefenders ? listTeamPlayers(card.players, "defense") : defense.players;

  const drawing = substitutePlayers(
    userDrawing,
    [...offense.players, ...defenders],
    defaults.players,
  );
  const { flipped } = offense;
  const playDirection = call.playDirection ?? card.playDirection;
  const lines = redrawLines({ ...drawing, flipped, playDirection }, offensiveCall);
  const finishedDrawing = addCalledAssignments({ ...drawing, lines }, defense);
  return setCardCall(
    { ...card, ...finishedDrawing, lines: makeLineIdsUnique(finishedDrawing.lines), flipped },
    call,
  );
}

/**
 * Adds, changes or removes the formation, front and coverage of `card`. The defense realigns, the
 * card's concept and menu lines are drawn again, freehand lines move with their players, and the
 * coach's letters, numbers and colors stay. A concept that no longer fits leaves its lines behind.
 */
export function changeLineup<T extends CardContent>(card: T, lineup: Lineup, catalog: Catalog): T {
  const currentDirection = getCardRequest(card, catalog).direction;
  const { formationId, frontId, direction = currentDirection } = lineup;
  const coverageId = frontId === undefined ? undefined : lineup.coverageId;
  const orientedCard = direction === currentDirection ? card : flipCard(card);
  if (
    formationId === card.formationId &&
    frontId === card.frontId &&
    coverageId === card.coverageId
  ) {
    return orientedCard;
  }
  const request = { ...getCardRequest(orientedCard, catalog), formationId, frontId, coverageId };
  return updateCardName(orientedCard, realignCard(orientedCard, request, catalog), catalog);
}
