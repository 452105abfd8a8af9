import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { setCardCall, type CardCall } from "@/src/domain/card/card-call";
import { getCardName } from "@/src/domain/card/card-name";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import {
  findOffensiveCall,
  getCallFields,
  isFlippedRequest,
  placeDefense,
  placeOffense,
  showsDefensiveAssignments,
} from "@/src/domain/card/place-lineup";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { alignBackForConcept, drawConcept } from "@/src/domain/plays/draw-concept";
import { drawSpecialTeams } from "@/src/domain/plays/draw-special-teams";
import { getPressure } from "@/src/domain/presets/pressures";
import { getSpecialTeamsPlay } from "@/src/domain/presets/special-teams/special-teams-plays";
import type { CardContent, CardDrawing, CardRequest } from "@/src/types/card.types";

/** `call` holds the parts of the request that `drawing` shows. */
type DrawnCall = { call: CardCall; drawing: CardDrawing; flipped: boolean };

function resolveDefensiveCall(request: CardRequest, catalog: Catalog): CardCall {
  const front = catalog.getFront(request.frontId);
  if (!front) return {};
  const pressure = getPressure(request.conceptId);
  const coverageId = pressure?.coverageId ?? catalog.getCoverage(request.coverageId)?.id;
  return { frontId: front.id, coverageId, conceptId: pressure?.id };
}

function drawScrimmagePlay(request: CardRequest, catalog: Catalog): DrawnCall {
  const { players: formationPlayers, flipped } = placeOffense(request, catalog);
  const formation = { players: formationPlayers, flipped };
  const offensiveCall = findOffensiveCall(formation, request.conceptId, request.playDirection);
  const offense = offensiveCall
    ? alignBackForConcept(formationPlayers, offensiveCall.concept, offensiveCall.playSide)
    : formationPlayers;
  const call = {
    formationId: catalog.getFormation(request.formationId)?.id,
    ...resolveDefensiveCall(request, catalog),
    ...(offensiveCall && getCallFields(offensiveCall)),
  };
  const drawnRequest = { side: request.side, ...call };
  const hasAssignments = showsDefensiveAssignments(drawnRequest);
  const defense = placeDefense(
    { players: offense, flipped },
    drawnRequest,
    catalog,
    hasAssignments,
  );
  const players = [...offense, ...defense.players];
  const conceptLines = offensiveCall
    ? drawConcept({ players, flipped }, offensiveCall.concept, offensiveCall.playSide)
    : [];
  const lines = [...conceptLines, ...defense.lines];
  return { call, drawing: { players, lines, zones: defense.zones }, flipped };
}

function drawRequest(request: CardRequest, catalog: Catalog): DrawnCall {
  const play = getSpecialTeamsPlay(request.conceptId);
  if (!play) return drawScrimmagePlay(request, catalog);
  const flipped = isFlippedRequest({ side: "special", direction: request.direction }, catalog);
  const drawing = drawSpecialTeams(play);
  return {
    call: { conceptId: play.id },
    drawing: flipped ? mirrorDrawing(drawing) : drawing,
    flipped,
  };
}

/**
 * Draws a new card. What cannot be drawn is left out of both the drawing and the card's ids and
 * name: an unknown id, a concept that does not fit the formation, a coverage without a front.
 */
export function createCard(request: CardRequest, catalog: Catalog): CardContent {
  const { side, direction } = request;
  const { call, drawing, flipped } = drawRequest(request, catalog);
  const card: CardContent = {
    name: getCardName({ side, direction, ...call }, catalog),
    side,
    needsDrawing: false,
    ...drawing,
    flipped,
    fieldOptions: DEFAULT_FIELD_OPTIONS,
    notes: "",
    tags: [],
  };
  return setCardCall(card, call);
}
