import { getCardRequest } from "@/src/domain/card/card-name";
import { showsDefensiveAssignments } from "@/src/domain/card/place-lineup";
import { addCalledAssignments, getDefaultDrawing } from "@/src/domain/card/realign-defense";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CardContent, CardDrawing } from "@/src/types/card.types";

/**
 * A pass card names its coverage without drawing it. This adds that coverage's drops and man
 * assignments for the defenders who have no line, so that they move when the card is played.
 */
export function addHiddenCoverage(card: CardContent, catalog: Catalog): CardDrawing {
  const isRun = card.lines.some(({ purpose }) => purpose === "carry");
  if (isRun || !card.coverageId || showsDefensiveAssignments(getCardRequest(card, catalog))) {
    return card;
  }
  const defaults = getDefaultDrawing(card, catalog);
  const lines = defaults.lines.flatMap((line) => {
    const defender = card.players.find(({ slotId }) => slotId === line.playerSlotId);
    if (!defender || line.kind !== "coverage") return [];
    // The coach may have moved the defender since the coverage was called.
    return { ...line, points: [{ x: defender.x, y: defender.y }, ...line.points.slice(1)] };
  });
  return addCalledAssignments(card, { players: defaults.players, lines, zones: [] });
}
