import { applyConcept } from "@/src/domain/card/apply-concept";
import { setCardCall } from "@/src/domain/card/card-call";
import { toCardContent } from "@/src/domain/card/card-content";
import { listTeamPlayers, toCardPlayer } from "@/src/domain/card/card-player";
import { changeLineup } from "@/src/domain/card/change-lineup";
import { createCard } from "@/src/domain/card/create-card";
import { getUnflippedPlayers } from "@/src/domain/card/place-lineup";
import { findPassAtSnap } from "@/src/domain/card/snap-alignment";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CallContext, ParsedCall, PlayerAssignment } from "@/src/domain/play-calls/call.types";
import { getBaseFormation, getWholeCard } from "@/src/domain/play-calls/drawing/base-formation";
import { createLine } from "@/src/domain/plays/create-line";
import { alignBackForConcept, drawConcept } from "@/src/domain/plays/draw-concept";
import { getSnapPosition, setMenuLine } from "@/src/domain/plays/menu-lines";
import { getOffensiveConcept } from "@/src/domain/presets/concepts/offensive-concepts";
import { OFFENSIVE_LINE } from "@/src/domain/presets/formations";
import type { CardContent, CardRequest } from "@/src/types/card.types";
import type { PlayCard } from "@/src/types/document.types";

const FAKE_END_X = 11;

function drawWholeCard(
  card: PlayCard,
  { parts, layout }: ParsedCall,
  catalog: Catalog,
): CardContent {
  const { frontId, coverageId } = parts.frontId === undefined ? card : parts;
  const formationId = parts.formationId ?? card.formationId;
  const lineup = { formationId, frontId, coverageId, direction: layout.direction };
  return changeLineup(toCardContent(card), lineup, catalog);
}

/** Draws the offense and defense of `call`, with its play if `createCard` can draw that too. */
function drawLineup(call: ParsedCall, context: CallContext): CardContent {
  const { parts, layout } = call;
  const { direction, frontId, pressureId, play } = layout;
  const request: CardRequest = {
    side: parts.side,
    direction,
    frontId,
    coverageId: parts.coverageId,
  };
  const formation = getBaseFormation(parts, context);
  if (!formation) return createCard({ ...request, conceptId: pressureId }, context.catalog);

  const flipped = direction !== formation.listedDirection;
  const concept = getOffensiveConcept(play?.conceptId);
  const offense =
    play && concept ? alignBackForConcept(layout.offense, concept, play.playSide) : layout.offense;
  const players = getUnflippedPlayers({ players: offense, flipped });
  const catalog = { ...context.catalog, getFormation: () => ({ ...formation, players }) };
  const conceptId = pressureId ?? (play?.isReversedPass ? undefined : play?.conceptId);
  return createCard(
    { ...request, formationId: formation.id, conceptId, playDirection: play?.playSide },
    catalog,
  );
}

/** A coverage's drops would cross the offense's play, also one that the coach has yet to draw. */
function hideDefensiveAssignments(card: CardContent, call: ParsedCall): CardContent {
  const isHidden =
    card.side === "offense" &&
    call.layout.pressureId === undefined &&
    (call.needsDrawing || call.parts.concepts.length + call.parts.routes.length > 0);
  if (!isHidden) return card;
  const defenderIds = listTeamPlayers(card.players, "defense").map(({ slotId }) => slotId);
  const lines = card.lines.filter(({ playerSlotId = "" }) => !defenderIds.includes(playerSlotId));
  return { ...card, lines, zones: [] };
}

/** Adds a play that faces a pressure, or a pass that goes away from the passing strength. */
function addPlay(card: CardContent, { layout: { play, pressureId } }: ParsedCall): CardContent {
  const concept = getOffensiveConcept(play?.conceptId);
  if (!play || !concept || card.conceptId === concept.id) return card;
  return {
    ...card,
    conceptId: card.side === "defense" ? (pressureId ?? concept.id) : concept.id,
    lines: [...drawConcept(card, concept, play.playSide), ...card.lines],
  };
}

/** A receiver whose motion ends behind the center has left his block, so he carries out a fake. */
function addMotion(card: CardContent, { slotId, presetKey }: PlayerAssignment): CardContent {
  const movedCard = setMenuLine(card, slotId, presetKey);
  const player = card.players.find((candidate) => candidate.slotId === slotId)!;
  const start = getSnapPosition(movedCard.lines, player);
  const lines = movedCard.lines.map((line) => {
    if (line.playerSlotId !== slotId || line.kind !== "block" || Math.abs(start.x) > 1) return line;
    const end = { x: -Math.sign(player.x) * FAKE_END_X, y: start.y };
    return createLine({
      id: line.id,
      player,
      role: "fake",
      points: [start, end],
      presetKey: "play:fake",
    });
  });
  return { ...movedCard, lines };
}

/** Draws a pass again from the formation that the motion makes, unless the call sends it elsewhere. */
function redrawPassAfterMotion(
  card: CardContent,
  { parts, layout }: ParsedCall,
  catalog: Catalog,
): CardContent {
  const [called, secondCalled] = parts.concepts;
  const pass = called && !secondCalled && !called.letter && findPassAtSnap(card, called.conceptId);
  if (!pass || card.conceptId !== pass.concept.id) return card;
  const isCalledSide = !called.side || pass.playSide === layout.play?.playSide;
  return isCalledSide ? applyConcept(card, pass.concept.id, catalog) : card;
}

/** Without a formation, the five linemen are all that is known of a called offense. */
function addOffensiveLine(card: CardContent, { parts }: ParsedCall): CardContent {
  if (parts.side !== "offense" || listTeamPlayers(card.players, "offense").length > 0) return card;
  const linemen = OFFENSIVE_LINE.map((slot) => toCardPlayer(slot, "offense"));
  return { ...card, players: [...linemen, ...card.players] };
}

function setPlayerRoute(card: CardContent, { slotId, presetKey }: PlayerAssignment): CardContent {
  const lines = card.lines.filter((line) => line.playerSlotId !== slotId || line.kind !== "block");
  return setMenuLine({ ...card, lines }, slotId, presetKey);
}

function drawScrimmageCall(call: ParsedCall, context: CallContext): CardContent {
  const { parts, layout } = call;
  let card = hideDefensiveAssignments(drawLineup(call, context), call);
  card = addOffensiveLine(addPlay(card, call), call);
  if (layout.motion) {
    card = redrawPassAfterMotion(addMotion(card, layout.motion), call, context.catalog);
  }
  card = layout.routes.reduce(setPlayerRoute, card);
  if (layout.frontId !== parts.frontId) {
    card = {
      ...card,
      notes: `Front assumed: ${context.catalog.getDisplayName("front", layout.frontId)}`,
    };
  }
  return setCardCall(card, { ...card, formationId: parts.formationId });
}

/** Draws what `call.layout` holds, and nothing for the call's issues. */
export function drawCall(call: ParsedCall, context: CallContext): CardContent {
  const { parts, layout, name, callKey, needsDrawing } = call;
  const wholeCard = getWholeCard(parts, context);
  let card: CardContent;
  if (wholeCard) {
    card = drawWholeCard(wholeCard, call, context.catalog);
  } else if (parts.side === "special") {
    const conceptId = parts.concepts[0]?.conceptId;
    card = createCard({ side: "special", conceptId, direction: layout.direction }, context.catalog);
  } else {
    card = drawScrimmageCall(call, context);
  }
  return { ...card, name, callKey, needsDrawing };
}
