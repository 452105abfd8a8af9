import { getConcept } from "@/src/domain/card/concepts";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { getSpecialTeamsPlay } from "@/src/domain/presets/special-teams/special-teams-plays";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import type { CardContent, CardRequest } from "@/src/types/card.types";
import type { Direction } from "@/src/types/document.types";
import { limitTextLength } from "@/src/utils/format.util";

export const DIRECTION_WORDS: Record<Direction, string> = { left: "Lt", right: "Rt" };
const UNTITLED_NAME = "New Card";

function joinWords(words: (string | false | undefined)[], separator = " "): string {
  return words.filter(Boolean).join(separator);
}

/** The names of `request`, from the fullest to the shortest. */
function listNames(request: CardRequest, catalog: Catalog): string[] {
  const { direction = "right", playDirection } = request;
  const specialTeamsPlay = getSpecialTeamsPlay(request.conceptId);
  if (specialTeamsPlay) {
    return [
      joinWords([specialTeamsPlay.name, specialTeamsPlay.isOneSided && DIRECTION_WORDS[direction]]),
    ];
  }
  const concept = getConcept(request.conceptId);
  const formationName = catalog.getDisplayName("formation", request.formationId);
  const offense = joinWords([
    formationName,
    formationName && DIRECTION_WORDS[direction],
    concept?.side === "offense" && concept.name,
    concept?.playType === "run" && playDirection && DIRECTION_WORDS[playDirection],
  ]);
  const front = catalog.getDisplayName("front", request.frontId);
  const defensiveCall =
    concept?.side === "defense"
      ? concept.name
      : catalog.getDisplayName("coverage", request.coverageId);
  const defense = joinWords([front, defensiveCall]);
  return request.side === "defense"
    ? [joinWords([defense, offense], " vs "), defense || offense]
    : [
        joinWords([offense, defense], " vs "),
        joinWords([offense, front], " vs "),
        offense || defense,
      ];
}

/**
 * The call in the team's terminology, own side first: "I Pro Rt Power Lt vs 4-3 Over Cover 2" or
 * "Nickel Over Strong Fire vs Trips Rt". A name over the limit loses the other side's words first.
 */
export function getCardName(request: CardRequest, catalog: Catalog): string {
  const names = listNames(request, catalog);
  const name = names.find(({ length }) => length <= MAX_NAME_LENGTH) ?? names[names.length - 1]!;
  return limitTextLength(name, MAX_NAME_LENGTH) || UNTITLED_NAME;
}

/** The request that draws the lineup and concept of `card`. */
export function getCardRequest(
  card: CardContent,
  catalog: Catalog,
): CardRequest & { direction: Direction } {
  const { side, formationId, frontId, coverageId, conceptId, playDirection } = card;
  const listedDirection = catalog.getFormation(formationId)?.listedDirection ?? "right";
  const direction = card.flipped ? getOppositeDirection(listedDirection) : listedDirection;
  return { side, formationId, direction, frontId, coverageId, conceptId, playDirection };
}

/** Names `editedCard` after its call, unless the coach gave `card` a name of his own. */
export function updateCardName<T extends CardContent>(card: T, editedCard: T, catalog: Catalog): T {
  if (card.name !== getCardName(getCardRequest(card, catalog), catalog)) return editedCard;
  return { ...editedCard, name: getCardName(getCardRequest(editedCard, catalog), catalog) };
}
