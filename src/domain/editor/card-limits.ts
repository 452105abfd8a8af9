import { MAX_LINES, MAX_ZONES } from "@/src/generated/limits.gen";
import type { CardDrawing } from "@/src/types/card.types";

/** False when `drawing` has more lines or zones than a stored card may. */
export function isWithinCardLimits(drawing: CardDrawing): boolean {
  return drawing.lines.length <= MAX_LINES && drawing.zones.length <= MAX_ZONES;
}
