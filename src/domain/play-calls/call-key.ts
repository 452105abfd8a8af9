import type {
  CallContext,
  CalledSide,
  CallLayout,
  ParsedCall,
} from "@/src/domain/play-calls/call.types";
import { MAX_KEY_LENGTH } from "@/src/generated/limits.gen";
import { limitTextLength } from "@/src/utils/format.util";

type KeySource = Pick<ParsedCall, "parts" | "layout" | "sourceIssues">;

function toRelativeSide(side: CalledSide | undefined, { direction }: CallLayout): string {
  if (side !== "left" && side !== "right") return side ?? "";
  return side === direction ? "same" : "opposite";
}

function getMotionKey({ parts: { motion }, layout }: KeySource): string {
  if (layout.motion) return `${layout.motion.slotId}:${layout.motion.presetKey}`;
  if (!motion || layout.isMotionInPlay) return "";
  return [motion.letter, motion.motionId, toRelativeSide(motion.side, layout)].join(":");
}

function getPlayKey({ parts, layout }: KeySource): string {
  const concepts = parts.concepts.map(({ conceptId, side, letter }, index) => {
    const drawnSide = index === 0 ? layout.play?.playSide : undefined;
    // A play that is drawn goes to its usual player, so his letter changes nothing.
    const id = letter && !layout.play ? `${letter}:${conceptId}` : conceptId;
    // The side of a kicking play is the card's direction.
    return parts.side === "special"
      ? conceptId
      : `${id}:${toRelativeSide(drawnSide ?? side, layout)}`;
  });
  return concepts.join(",") || [parts.dropName, toRelativeSide(parts.playSide, layout)].join("");
}

/**
 * Identifies a call by ids, so that synonyms, renames and word order do not change it. Sides are
 * relative to the formation's direction, so that a card's key stays true when the card is flipped.
 * Cards store the key: a change to its format stops them from being reused.
 */
export function getCallKey(source: KeySource, { catalog }: CallContext): string {
  const { parts, layout, sourceIssues } = source;
  const usualPersonnelId = catalog.getFormation(parts.formationId)?.personnelId;
  const key = [
    parts.side,
    parts.personnelId === usualPersonnelId ? "" : parts.personnelId,
    parts.formationId,
    parts.cardId,
    layout.modifierIds,
    getMotionKey(source),
    getPlayKey(source),
    parts.routes.map(({ letter, routeId }) => `${letter}:${routeId}`).sort(),
    parts.frontId,
    layout.pressureId ? "" : parts.coverageId,
    parts.pressureId,
    sourceIssues.length > 0 ? "ambiguous" : "",
    parts.undrawnWords.map(({ section, token }) => `${section}:${token}`).sort(),
  ].join("|");
  return limitTextLength(key, MAX_KEY_LENGTH);
}

/** Equal for the calls that share one card. */
export function getDirectedKey({ callKey, layout }: ParsedCall): string {
  return `${layout.direction}|${callKey}`;
}
