import type { CardContent } from "@/src/types/card.types";

function serializeLineup({ formationId, frontId, coverageId, flipped }: CardContent): string {
  return JSON.stringify([formationId, frontId, coverageId, flipped]);
}

function serializeDrawing({ players, lines, zones }: CardContent): string {
  return JSON.stringify([players.map(({ x, y }) => [x, y]), lines, zones]);
}

/** Clears `needsDrawing` if the edit drew on the card. A flip or a lineup change does not. */
export function updateNeedsDrawing(card: CardContent, editedCard: CardContent): CardContent {
  const isDrawnOn =
    editedCard.needsDrawing &&
    serializeLineup(card) === serializeLineup(editedCard) &&
    serializeDrawing(card) !== serializeDrawing(editedCard);
  return isDrawnOn ? { ...editedCard, needsDrawing: false } : editedCard;
}
