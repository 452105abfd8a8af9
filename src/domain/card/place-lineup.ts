import { alignDefense } from "@/src/domain/alignment/align-defense";
import { toCardPlayer } from "@/src/domain/card/card-player";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import { createPlaySideFinder, type Alignment } from "@/src/domain/plays/draw-concept";
import type { OffensiveConcept } from "@/src/domain/presets/concepts/concept.types";
import { getOffensiveConcept } from "@/src/domain/presets/concepts/offensive-concepts";
import { getPressure } from "@/src/domain/presets/pressures";
import type { CardDrawing, CardRequest } from "@/src/types/card.types";
import type { CardPlayer, Direction } from "@/src/types/document.types";

export type OffensiveCall = { concept: OffensiveConcept; playSide: Direction };

export function getUnflippedPlayers({ players, flipped }: Alignment): CardPlayer[] {
  return flipped ? players.map(mirrorPoint) : players;
}

export function isFlippedRequest(request: CardRequest, catalog: Catalog): boolean {
  const listedDirection = catalog.getFormation(request.formationId)?.listedDirection ?? "right";
  return (request.direction ?? "right") !== listedDirection;
}

/** The formation of `request` as it stands on the card. It has no players without a formation. */
export function placeOffense(request: CardRequest, catalog: Catalog): Alignment {
  const slots = catalog.getFormation(request.formationId)?.players ?? [];
  const players = slots.map((slot) => toCardPlayer(slot, "offense"));
  const flipped = isFlippedRequest(request, catalog);
  return { players: flipped ? players.map(mirrorPoint) : players, flipped };
}

/** The defense of `request` against `offense`, as it stands on the card. */
export function placeDefense(
  offense: Alignment,
  request: CardRequest,
  catalog: Catalog,
  hasAssignments: boolean,
): CardDrawing {
  const front = catalog.getFront(request.frontId);
  if (!front) return { players: [], lines: [], zones: [] };
  const defense = alignDefense({
    offense: getUnflippedPlayers(offense),
    formationId: request.formationId,
    front,
    coverage: catalog.getCoverage(request.coverageId),
    pressure: getPressure(request.conceptId),
    hasAssignments,
  });
  return offense.flipped ? mirrorDrawing(defense) : defense;
}

/** An offensive play hides the coverage's drops, which would cross its routes and blocks. */
export function showsDefensiveAssignments({ side, conceptId }: CardRequest): boolean {
  return side !== "offense" || getOffensiveConcept(conceptId) === undefined;
}

/** Undefined when `conceptId` is not an offensive concept that `offense` can run that way. */
export function findOffensiveCall(
  offense: Alignment,
  conceptId: string | undefined,
  playDirection?: Direction,
): OffensiveCall | undefined {
  const concept = getOffensiveConcept(conceptId);
  if (!concept) return undefined;
  const playSides = createPlaySideFinder(offense)(concept);
  const isDirected = concept.playType === "run" && playDirection !== undefined;
  const playSide = isDirected ? playSides.find((side) => side === playDirection) : playSides[0];
  return playSide && { concept, playSide };
}

/** The fields by which a card remembers `call`. */
export function getCallFields({
  concept,
  playSide,
}: OffensiveCall): Pick<CardRequest, "conceptId" | "playDirection"> {
  return { conceptId: concept.id, ...(concept.playType === "run" && { playDirection: playSide }) };
}
