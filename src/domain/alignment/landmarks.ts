import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import {
  TECHNIQUES,
  type Blocker,
  type Gap,
  type Technique,
} from "@/src/domain/presets/techniques";

/** From a tackle to where a tight end would be. */
const TIGHT_END_SPLIT = 2;
const EDGE_OFFSET = 1.5;

export function getOtherSide(formation: FormationAnalysis, side: FormationSide): FormationSide {
  return side === formation.right ? formation.left : formation.right;
}

/** The side of the formation that `x` is on. `centerSide` is the answer over the center. */
export function getSideAt(
  formation: FormationAnalysis,
  x: number,
  centerSide = formation.runStrong,
): FormationSide {
  if (x === formation.centerX) return centerSide;
  return x > formation.centerX ? formation.right : formation.left;
}

/** How far `x` is outside `referenceX` toward the sideline of `side`. Negative inside it. */
export function getOutsideDistance(side: FormationSide, x: number, referenceX: number): number {
  return (x - referenceX) * side.sign;
}

function getBlockerX(formation: FormationAnalysis, side: FormationSide, blocker: Blocker): number {
  if (blocker === "center") return formation.centerX;
  if (blocker === "guard") return side.guardX;
  if (blocker === "tackle") return side.tackleX;
  const standardX = side.tackleX + side.sign * TIGHT_END_SPLIT;
  const actualX = blocker === "tightEnd" ? (side.tightEnd?.player.x ?? standardX) : side.edgeX;
  return getOutsideDistance(side, actualX, standardX) > 0 ? actualX : standardX;
}

export function getTechniqueX(
  formation: FormationAnalysis,
  side: FormationSide,
  technique: Technique,
): number {
  const { blocker, offset } = TECHNIQUES[technique];
  return getBlockerX(formation, side, blocker) + side.sign * offset;
}

export function getGapX(formation: FormationAnalysis, side: FormationSide, gap: Gap): number {
  if (gap === "a") return (formation.centerX + side.guardX) / 2;
  if (gap === "b") return (side.guardX + side.tackleX) / 2;
  if (gap === "c") return getTechniqueX(formation, side, "C");
  return side.edgeX + side.sign * EDGE_OFFSET;
}

/** Midway between receivers #2 and #3 of a side that has two or more slots. */
export function getSplitX(side: FormationSide): number | undefined {
  const [outerSlot, innerSlot] = side.slots;
  return outerSlot && innerSlot ? (outerSlot.player.x + innerSlot.player.x) / 2 : undefined;
}
