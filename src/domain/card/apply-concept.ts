import { setCardCall } from "@/src/domain/card/card-call";
import { getCardRequest, updateCardName } from "@/src/domain/card/card-name";
import { realignCard } from "@/src/domain/card/change-lineup";
import { listCardConcepts, type Concept } from "@/src/domain/card/concepts";
import { createCard } from "@/src/domain/card/create-card";
import { findOffensiveCall, getCallFields } from "@/src/domain/card/place-lineup";
import { drawConceptAtSnap } from "@/src/domain/card/snap-alignment";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { makeLineIdsUnique } from "@/src/domain/plays/create-line";
import { redrawLine } from "@/src/domain/plays/menu-lines";
import { isConceptLine } from "@/src/domain/plays/play-sketch";
import { getPressure } from "@/src/domain/presets/pressures";
import type { CardContent } from "@/src/types/card.types";
import type { Direction, Team } from "@/src/types/document.types";

function belongsToTeam(card: CardContent, slotId: string | undefined, team: Team): boolean {
  return card.players.some((player) => player.slotId === slotId && player.team === team);
}

/**
 * Replaces the offense's lines. A motion that the coach added stays, and its player runs the play
 * from its end.
 */
function applyOffensiveConcept<T extends CardContent>(
  card: T,
  conceptId: string,
  playDirection?: Direction,
): T {
  const call = findOffensiveCall(card, conceptId, playDirection);
  if (!call) return card;
  const conceptLines = drawConceptAtSnap(card, call);
  const hasConceptMotion = conceptLines.some((line) => line.kind === "motion");
  const keptLines = card.lines.filter(
    (line) =>
      !isConceptLine(line) &&
      (!belongsToTeam(card, line.playerSlotId, "offense") ||
        (line.kind === "motion" && !hasConceptMotion)),
  );
  const { formationId, frontId, coverageId } = card;
  const clearedCard = setCardCall(
    { ...card, lines: keptLines },
    { formationId, frontId, coverageId, ...getCallFields(call) },
  );
  const lines = conceptLines.map((line) =>
    keptLines.some(
      ({ kind, playerSlotId }) => kind === "motion" && playerSlotId === line.playerSlotId,
    )
      ? redrawLine(clearedCard, line)
      : line,
  );
  return { ...clearedCard, lines: makeLineIdsUnique([...lines, ...keptLines]) };
}

/** Realigns the defense and replaces its lines and zones. */
function applyPressure<T extends CardContent>(card: T, conceptId: string, catalog: Catalog): T {
  const lines = card.lines.filter((line) => !belongsToTeam(card, line.playerSlotId, "defense"));
  const zones = card.zones.filter((zone) => !belongsToTeam(card, zone.playerSlotId, "defense"));
  const { formationId, frontId } = card;
  const clearedCard = setCardCall({ ...card, lines, zones }, { formationId, frontId });
  const coverageId = getPressure(conceptId)?.coverageId;
  return realignCard(
    clearedCard,
    { ...getCardRequest(card, catalog), conceptId, coverageId },
    catalog,
  );
}

/** A special-teams play brings its own unit, so it replaces the whole drawing. */
function applySpecialTeamsPlay<T extends CardContent>(
  card: T,
  conceptId: string,
  catalog: Catalog,
): T {
  const { direction } = getCardRequest(card, catalog);
  const { players, lines, zones, flipped } = createCard(
    { side: "special", conceptId, direction },
    catalog,
  );
  return setCardCall({ ...card, players, lines, zones, flipped }, { conceptId });
}

function drawConceptOnCard<T extends CardContent>(
  card: T,
  concept: Concept,
  catalog: Catalog,
  playDirection?: Direction,
): T {
  switch (concept.side) {
    case "offense":
      return applyOffensiveConcept(card, concept.id, playDirection);
    case "defense":
      return applyPressure(card, concept.id, catalog);
    case "special":
      return applySpecialTeamsPlay(card, concept.id, catalog);
  }
}

/**
 * Puts a whole concept on `card`, drawn from where its players stand. Returns `card` itself when
 * `conceptId` or `playDirection` is not among `listCardConcepts(card, catalog)`.
 */
export function applyConcept<T extends CardContent>(
  card: T,
  conceptId: string,
  catalog: Catalog,
  playDirection?: Direction,
): T {
  const concept = listCardConcepts(card, catalog).find(({ id }) => id === conceptId);
  if (!concept) return card;
  const editedCard = drawConceptOnCard(card, concept, catalog, playDirection);
  return editedCard === card ? card : updateCardName(card, editedCard, catalog);
}
