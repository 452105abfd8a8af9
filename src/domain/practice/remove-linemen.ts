import { isOffensiveLineman } from "@/src/domain/alignment/analyze-formation";
import type { CardDrawing } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

function isInCoverage({ slotId }: CardPlayer, { lines, zones }: CardDrawing): boolean {
  return (
    zones.some((zone) => zone.playerSlotId === slotId) ||
    lines.some((line) => line.playerSlotId === slotId && line.kind === "coverage")
  );
}

/**
 * Returns the drawing for 7-on-7: no linemen, and no line of theirs or to them. A defensive
 * lineman who drops into coverage stays, because his zone would otherwise be empty.
 */
export function removeLinemen(drawing: CardDrawing): CardDrawing {
  const linemen = drawing.players.filter(
    (player) =>
      isOffensiveLineman(player) ||
      (player.role === "defensiveLineman" && !isInCoverage(player, drawing)),
  );
  const linemanSlotIds = new Set<string | undefined>(linemen.map(({ slotId }) => slotId));
  return {
    players: drawing.players.filter(({ slotId }) => !linemanSlotIds.has(slotId)),
    lines: drawing.lines.filter(
      (line) => !linemanSlotIds.has(line.playerSlotId) && !linemanSlotIds.has(line.targetSlotId),
    ),
    zones: drawing.zones.filter((zone) => !linemanSlotIds.has(zone.playerSlotId)),
  };
}
