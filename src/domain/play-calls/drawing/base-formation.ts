import { getCardRequest } from "@/src/domain/card/card-name";
import { listTeamPlayers } from "@/src/domain/card/card-player";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import { getUnflippedPlayers } from "@/src/domain/card/place-lineup";
import type { Formation } from "@/src/domain/catalog/catalog";
import type { CallContext, CallParts } from "@/src/domain/play-calls/call.types";
import type { PlayCard } from "@/src/types/document.types";

function getAliasCard({ cardId }: CallParts, context: CallContext): PlayCard | undefined {
  return cardId === undefined ? undefined : context.aliasCards.get(cardId);
}

/** A card serves as the formation when the call names none and has something to draw from it. */
function isCardFormation(card: PlayCard, parts: CallParts): boolean {
  const hasPlay = parts.concepts.length + parts.routes.length + parts.modifierIds.length > 0;
  const hasDefense = (parts.frontId ?? parts.coverageId) !== undefined;
  return (
    parts.formationId === undefined &&
    card.players.some((player) => player.team === "offense") &&
    (hasPlay || (card.lines.length === 0 && (hasDefense || parts.motion !== undefined)))
  );
}

/** The coach's card that a word points at, if it is the whole drawing of the call. */
export function getWholeCard(parts: CallParts, context: CallContext): PlayCard | undefined {
  const card = getAliasCard(parts, context);
  return card && !isCardFormation(card, parts) ? card : undefined;
}

/** The called formation before its modifiers: one of the catalog, or the offense of a coach's card. */
export function getBaseFormation(parts: CallParts, context: CallContext): Formation | undefined {
  const card = getAliasCard(parts, context);
  if (!card || !isCardFormation(card, parts)) {
    return context.catalog.getFormation(parts.formationId);
  }
  const { direction } = getCardRequest(card, context.catalog);
  return {
    id: card.id,
    name: card.name,
    personnelId: context.catalog.getFormation(card.formationId)?.personnelId ?? "",
    players: listTeamPlayers(getUnflippedPlayers(card), "offense"),
    listedDirection: card.flipped ? getOppositeDirection(direction) : direction,
    isCustom: true,
  };
}
