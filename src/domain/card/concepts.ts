import { listPlayablePressures } from "@/src/domain/alignment/pressure-fit";
import { listTeamPlayers } from "@/src/domain/card/card-player";
import { getUnflippedPlayers, placeOffense } from "@/src/domain/card/place-lineup";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { createPlaySideFinder, type Alignment } from "@/src/domain/plays/draw-concept";
import { OFFENSIVE_CONCEPTS } from "@/src/domain/presets/concepts/offensive-concepts";
import { PRESSURES } from "@/src/domain/presets/pressures";
import { SPECIAL_TEAMS_PLAYS } from "@/src/domain/presets/special-teams/special-teams-plays";
import type { CardContent, CardRequest } from "@/src/types/card.types";
import type { Direction, Side } from "@/src/types/document.types";

export type PlayType =
  "pass" | "run" | "screen" | "rpo" | "playAction" | "coverage" | "pressure" | "specialTeams";

export const PLAY_TYPE_NAMES: Record<PlayType, string> = {
  pass: "Pass",
  run: "Run",
  screen: "Screen",
  rpo: "RPO",
  playAction: "Play Action",
  coverage: "Coverage",
  pressure: "Pressure",
  specialTeams: "Special Teams",
};

/** An offensive concept, a defensive pressure or a special-teams play. */
export type Concept = {
  id: string;
  name: string;
  side: Side;
  playType: PlayType;
  unitName?: string;
};

/** `playDirections` is empty unless the concept is a run, and starts with the default. */
export type AvailableConcept = Concept & { playDirections: Direction[] };

const CONCEPTS: Concept[] = [
  ...OFFENSIVE_CONCEPTS.map(({ id, name, playType }): Concept => ({
    id,
    name,
    side: "offense",
    playType,
  })),
  ...PRESSURES.map(({ id, name }): Concept => ({
    id,
    name,
    side: "defense",
    playType: "pressure",
  })),
  ...SPECIAL_TEAMS_PLAYS.map(({ id, name, unit }): Concept => ({
    id,
    name,
    side: "special",
    playType: "specialTeams",
    unitName: unit.name,
  })),
];

const CONCEPTS_BY_ID = new Map(CONCEPTS.map((concept) => [concept.id, concept]));

export function listAllConcepts(): Concept[] {
  return CONCEPTS;
}

export function getConcept(id: string | undefined): Concept | undefined {
  return id === undefined ? undefined : CONCEPTS_BY_ID.get(id);
}

function toAvailableConcept(id: string, playDirections: Direction[] = []): AvailableConcept {
  const { name, side, playType, unitName } = CONCEPTS_BY_ID.get(id)!;
  return { id, name, side, playType, unitName, playDirections };
}

function listOffensiveConcepts(alignment: Alignment): AvailableConcept[] {
  const findPlaySides = createPlaySideFinder(alignment);
  return OFFENSIVE_CONCEPTS.flatMap((concept) => {
    const playSides = findPlaySides(concept);
    if (playSides.length === 0) return [];
    return [toAvailableConcept(concept.id, concept.playType === "run" ? playSides : [])];
  });
}

function listPressures(
  alignment: Alignment,
  request: CardRequest,
  catalog: Catalog,
): AvailableConcept[] {
  const front = catalog.getFront(request.frontId);
  const offense = listTeamPlayers(getUnflippedPlayers(alignment), "offense");
  const pressures = front
    ? listPlayablePressures(PRESSURES, front, offense, request.formationId)
    : [];
  return pressures.map(({ id }) => toAvailableConcept(id));
}

/** The concepts of `request.side` that fit its formation and front. */
export function listConcepts(request: CardRequest, catalog: Catalog): AvailableConcept[] {
  if (request.side === "special") {
    return SPECIAL_TEAMS_PLAYS.map(({ id }) => toAvailableConcept(id));
  }
  const alignment = placeOffense(request, catalog);
  return request.side === "offense"
    ? listOffensiveConcepts(alignment)
    : listPressures(alignment, request, catalog);
}

/** The concepts that `applyConcept` can put on `card`, judged by where its players stand now. */
export function listCardConcepts(card: CardContent, catalog: Catalog): AvailableConcept[] {
  if (card.side === "special") return listConcepts(card, catalog);
  const pressures = card.side === "defense" ? listPressures(card, card, catalog) : [];
  return [...pressures, ...listOffensiveConcepts(card)];
}
