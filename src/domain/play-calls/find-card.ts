import { isFlippedRequest } from "@/src/domain/card/place-lineup";
import type { CallContext, ParsedCall } from "@/src/domain/play-calls/call.types";
import { getWholeCard } from "@/src/domain/play-calls/drawing/base-formation";
import type { CardSummary } from "@/src/types/storage.types";
import { groupByKey } from "@/src/utils/array.util";

type FindCardId = (call: ParsedCall) => string | undefined;

/** A card keeps its `callKey` when it is flipped, so its direction is read from the card. */
function hasDirection(
  card: CardSummary,
  { layout }: ParsedCall,
  { catalog }: CallContext,
): boolean {
  const request = { side: card.side, formationId: card.formationId, direction: layout.direction };
  return card.flipped === isFlippedRequest(request, catalog);
}

/** A card keeps its `callKey` when its lineup or play changes. The coach may add what the call lacks. */
function hasCalledIds(card: CardSummary, { parts, layout }: ParsedCall): boolean {
  const conceptIds = [layout.play?.conceptId, layout.pressureId].filter((id) => id !== undefined);
  const isKept = (calledId?: string, cardId?: string): boolean => !calledId || calledId === cardId;
  return (
    isKept(parts.formationId, card.formationId) &&
    isKept(parts.frontId, card.frontId) &&
    (!layout.frontId || isKept(parts.coverageId, card.coverageId)) &&
    (conceptIds.length === 0 || conceptIds.some((id) => id === card.conceptId)) &&
    (!card.playDirection || isKept(layout.play?.playSide, card.playDirection))
  );
}

/** Orders a finished card before one that needs drawing, then the most recent first. */
function compareCards(first: CardSummary, second: CardSummary): number {
  return (
    Number(first.needsDrawing) - Number(second.needsDrawing) ||
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  );
}

/**
 * Returns a function that finds the coach's card for a call: the card that an alias points at, a
 * card made from an equal call, or one without a `callKey` that has the call's name and lineup.
 */
export function createCardFinder(cards: readonly CardSummary[], context: CallContext): FindCardId {
  const cardsByKey = groupByKey(cards, (card) => card.callKey);
  const cardsByName = groupByKey(cardsByKey.get(undefined) ?? [], (card) => card.name);
  return (call) => {
    const wholeCard = getWholeCard(call.parts, context);
    if (wholeCard && !call.needsDrawing && hasDirection(wholeCard, call, context)) {
      return wholeCard.id;
    }
    const candidates = [
      ...(cardsByKey.get(call.callKey) ?? []),
      ...(cardsByName.get(call.name) ?? []),
    ];
    return candidates
      .filter((card) => hasDirection(card, call, context))
      .filter((card) => wholeCard !== undefined || hasCalledIds(card, call))
      .sort(compareCards)[0]?.id;
  };
}
