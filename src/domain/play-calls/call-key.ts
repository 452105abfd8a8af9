import type {
  CallContext,
  CalledSide,
  CallLayout,
  CallParts,
  ParsedCall,
} from "@/src/domain/play-calls/call.types";
import { MAX_KEY_LENGTH } from "@/src/generated/limits.gen";
import { limitTextLength } from "@/src/utils/format.util";

/**
 * Identifies a call by ids, so that synonyms, renames and word order do not change it. Sides are
 * relative to the formation's direction, so that a card's key stays true when the card is flipped.
 */
export function getCallKey(parts: CallParts, layout: CallLayout, { catalog }: CallContext): string {
  const toRelativeSide = (side: CalledSide | undefined): string | undefined => {
    if (side !== "left" && side !== "right") return side;
    return side === layout.direction ? "same" : "opposite";
  };
  const { motion } = parts;
  const isSweepMotion = layout.play?.conceptId === "jet-sweep" && motion?.motionId === "jet";
  const concepts = parts.concepts.map(({ conceptId, side }, index) => {
    const drawnSide = index === 0 ? layout.play?.playSide : undefined;
    return [conceptId, parts.side === "special" ? "" : toRelativeSide(drawnSide ?? side)].join(":");
  });
  const key = [
    parts.side,
    parts.personnelId === catalog.getFormation(parts.formationId)?.personnelId
      ? ""
      : parts.personnelId,
    parts.formationId,
    parts.cardId,
    layout.modifierIds,
    layout.motion
      ? [layout.motion.slotId, layout.motion.presetKey]
      : motion &&
        [motion.letter, isSweepMotion ? "" : motion.motionId, toRelativeSide(motion.side)].filter(
          Boolean,
        ),
    concepts.length > 0 ? concepts : parts.dropName,
    toRelativeSide(parts.playSide),
    parts.routes.map(({ letter, routeId }) => `${letter}:${routeId}`).sort(),
    parts.frontId,
    layout.pressureId ? "" : parts.coverageId,
    parts.pressureId,
    parts.undrawnWords.map(({ section, token }) => `${section}:${token}`).sort(),
  ].join("|");
  return limitTextLength(key, MAX_KEY_LENGTH);
}

/** Equal for the calls that share one card. */
export function getDirectedKey({ callKey, layout }: ParsedCall): string {
  return `${layout.direction}|${callKey}`;
}
