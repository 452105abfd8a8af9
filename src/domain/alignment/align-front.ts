import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import type { FrontAlignment } from "@/src/domain/alignment/defender";
import { readDrawnFront } from "@/src/domain/alignment/drawn-front";
import { alignPresetFront } from "@/src/domain/alignment/preset-front";
import { isPresetFront, type Front } from "@/src/domain/catalog/catalog";
import type { CustomFront, PlayerSlot } from "@/src/types/document.types";

export function getCustomFrontPlayers(front: CustomFront, formationId = ""): PlayerSlot[] {
  return front.alignmentsByFormation[formationId] ?? front.defaultAlignment;
}

/** The front before any coverage adjusts it. */
export function alignFront(
  formation: FormationAnalysis,
  front: Front,
  formationId = "",
): FrontAlignment {
  if (isPresetFront(front)) return alignPresetFront(formation, front);
  const hasOwnAlignment = formationId in front.alignmentsByFormation;
  return readDrawnFront(formation, getCustomFrontPlayers(front, formationId), hasOwnAlignment);
}
