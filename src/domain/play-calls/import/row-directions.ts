import { getConcept } from "@/src/domain/card/concepts";
import { getOppositeDirection } from "@/src/domain/card/flip-card";
import type { CalledSide, CallParts } from "@/src/domain/play-calls/call.types";
import type { CellSide } from "@/src/domain/play-calls/import/cell-values";
import type { CollectedCall } from "@/src/domain/play-calls/parser/collect-parts";
import type { Direction, Hash } from "@/src/types/document.types";

const MIRRORED_HASHES: Record<Hash, Hash> = { L: "R", M: "M", R: "L" };

export function toDirection(side: CellSide | null | undefined): Direction | null {
  return side === "left" || side === "right" ? side : null;
}

export function mirrorHash(hash: Hash): Hash {
  return MIRRORED_HASHES[hash];
}

export function mirrorSide<Side extends CellSide | undefined>(side: Side): Side {
  const direction = toDirection(side);
  return (direction ? getOppositeDirection(direction) : side) as Side;
}

export function mirrorParts(parts: CallParts): CallParts {
  return {
    ...parts,
    direction: mirrorSide(parts.direction),
    playSide: mirrorSide(parts.playSide),
    motion: parts.motion && { ...parts.motion, side: mirrorSide(parts.motion.side) },
    concepts: parts.concepts.map((concept) => ({ ...concept, side: mirrorSide(concept.side) })),
  };
}

/** Undefined for the field or the boundary when the ball is on neither hash. */
export function resolveCellSide(side: CellSide, hash: Hash | null): CalledSide | undefined {
  if (side !== "field" && side !== "boundary") return side;
  if (hash !== "L" && hash !== "R") return undefined;
  return (side === "field") === (hash === "L") ? "right" : "left";
}

/** The direction in the formation's label is the one drawn, and a column that disagrees is an issue. */
export function addFormationDirection(
  { parts, sourceIssues }: CollectedCall,
  direction: Direction,
): void {
  parts.direction ??= direction;
  if (parts.direction !== direction) {
    sourceIssues.push("The row gives the formation both directions.");
  }
}

/**
 * A play direction column says where the ball went. That is the side of a run, a screen or a
 * bootleg, but not of another pass, whose picture is the same whoever catches it.
 */
export function addPlayDirection({ parts, sourceIssues }: CollectedCall, side: CalledSide): void {
  const [concept] = parts.concepts;
  const playType = getConcept(concept?.conceptId)?.playType;
  const hasUnknownPlay = parts.undrawnWords.some(({ section }) => section === "play");
  const isDirected = playType
    ? ["run", "screen", "specialTeams"].includes(playType) || concept?.conceptId === "bootleg"
    : hasUnknownPlay || parts.cardId !== undefined;
  if (!isDirected) return;
  const labelSide = concept?.side ?? parts.playSide;
  if (!labelSide) parts.playSide = side;
  else if (toDirection(labelSide) && labelSide === mirrorSide(side)) {
    sourceIssues.push("The row gives the play both directions.");
  }
}
