import { DIRECTION_WORDS, getCardName, getCardRequest } from "@/src/domain/card/card-name";
import { getConcept } from "@/src/domain/card/concepts";
import { flipName } from "@/src/domain/card/flip-card";
import type {
  CallContext,
  CalledConcept,
  CalledSide,
  CallLayout,
  CallParts,
  MeaningKind,
  NameSection,
} from "@/src/domain/play-calls/call.types";
import { getBaseFormation } from "@/src/domain/play-calls/drawing/base-formation";
import { getMeaningName } from "@/src/domain/play-calls/meaning-names";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { limitTextLength } from "@/src/utils/format.util";

type NamePart = string | false | undefined;
type NameSource = { parts: CallParts; layout: CallLayout; context: CallContext };

const EMPTY_CALL_NAME = "No Call";
const BACKFIELD_MODIFIER_IDS = ["gun", "pistol", "under"];
const SIDE_WORDS: Record<CalledSide, string> = {
  ...DIRECTION_WORDS,
  strong: "Strong",
  weak: "Weak",
};

function joinParts(nameParts: NamePart[], separator = " "): string {
  return nameParts.filter(Boolean).join(separator);
}

function getName({ context }: NameSource, kind: MeaningKind, id: string | undefined): string {
  return id === undefined ? "" : getMeaningName({ kind, id }, context);
}

function listUndrawnWords({ parts }: NameSource, section: NameSection): string[] {
  return parts.undrawnWords.filter((word) => word.section === section).map(({ text }) => text);
}

/** A card's name has the direction in which he drew it, so it is flipped with the drawing. */
function getAliasCardName({ parts, layout, context }: NameSource): string {
  const card = context.aliasCards.get(parts.cardId ?? "");
  if (!card) return "";
  const isMirrored = getCardRequest(card, context.catalog).direction !== layout.direction;
  const name = isMirrored ? flipName(card.name) : card.name;
  return isMirrored && name === card.name ? `${name} ${DIRECTION_WORDS[layout.direction]}` : name;
}

function getFormationText(source: NameSource): string {
  const { parts, layout, context } = source;
  const isInCardName =
    context.aliasCards.get(parts.cardId ?? "")?.formationId === parts.formationId;
  const formationId = isInCardName ? undefined : parts.formationId;
  const listModifiers = (isBackfield: boolean): string[] =>
    layout.modifierIds
      .filter((id) => BACKFIELD_MODIFIER_IDS.includes(id) === isBackfield)
      .map((id) => getName(source, "modifier", id));
  const isOtherPersonnel = parts.personnelId !== getBaseFormation(parts, context)?.personnelId;
  const text = joinParts([
    isOtherPersonnel && getName(source, "personnel", parts.personnelId).replace(/ Personnel$/, ""),
    ...listModifiers(true),
    getName(source, "formation", formationId),
    ...listUndrawnWords(source, "formation"),
    ...listModifiers(false),
  ]);
  const hasDirection = text !== "" && (formationId ?? parts.direction) !== undefined;
  return joinParts([text, hasDirection && DIRECTION_WORDS[layout.direction]]);
}

function getMotionText(source: NameSource): string {
  const { motion } = source.parts;
  if (!motion || source.layout.isMotionInPlay) return "";
  const name = getName(source, "motion", motion.motionId);
  // "H Out" would read as a route.
  const isClearAlone = motion.letter !== undefined && motion.motionId !== "out";
  return joinParts([
    motion.letter,
    name,
    !isClearAlone && "Motion",
    motion.side && SIDE_WORDS[motion.side],
  ]);
}

/** A run always names its side, and a lone pass only when it goes away from the passing strength. */
function getConceptText({ parts, layout: { play } }: NameSource, called: CalledConcept): string {
  const concept = getConcept(called.conceptId);
  let { side } = called;
  if (play && (parts.concepts.length === 1 || concept?.playType === "run")) {
    side = concept?.playType === "run" || play.isReversedPass ? play.playSide : undefined;
  }
  return joinParts([!play && called.letter, concept?.name, side && SIDE_WORDS[side]]);
}

function getPlayText(source: NameSource): string {
  const { parts } = source;
  const play = joinParts([
    parts.concepts.map((concept) => getConceptText(source, concept)).join(" / ") || parts.dropName,
    ...listUndrawnWords(source, "play"),
  ]);
  return joinParts([
    getMotionText(source),
    play,
    play !== "" && parts.playSide && SIDE_WORDS[parts.playSide],
    ...parts.routes.map(({ letter, routeId }) => `${letter} ${getName(source, "route", routeId)}`),
  ]);
}

function getDefenseText(source: NameSource): string {
  const { parts, layout } = source;
  return joinParts([
    getName(source, "front", parts.frontId),
    ...listUndrawnWords(source, "defense"),
    getName(source, "concept", parts.pressureId),
    !layout.pressureId && getName(source, "coverage", parts.coverageId),
  ]);
}

/**
 * Writes the whole call in the team's terminology, with the words that were not drawn. A name over
 * the limit loses the other side's words first.
 */
export function getCallName(parts: CallParts, layout: CallLayout, context: CallContext): string {
  if (parts.side === "special") {
    const conceptId = parts.concepts[0]?.conceptId;
    return getCardName(
      { side: "special", conceptId, direction: layout.direction },
      context.catalog,
    );
  }
  const source = { parts, layout, context };
  const offense = joinParts([
    getFormationText(source),
    getAliasCardName(source),
    getPlayText(source),
  ]);
  const defense = getDefenseText(source);
  const [ownSide, otherSide] = parts.side === "defense" ? [defense, offense] : [offense, defense];
  const shortOtherSide = parts.side === "offense" && getName(source, "front", parts.frontId);
  const name =
    [otherSide, shortOtherSide]
      .map((text) => joinParts([ownSide, text], " vs "))
      .find(({ length }) => length > 0 && length <= MAX_NAME_LENGTH) ??
    (ownSide || otherSide);
  return limitTextLength(name, MAX_NAME_LENGTH) || EMPTY_CALL_NAME;
}
