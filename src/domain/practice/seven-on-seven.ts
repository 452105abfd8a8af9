import { isOffensiveLineman } from "@/src/domain/alignment/analyze-formation";
import type { CardDrawing } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

function isInCoverage({ slotId }: CardPlayer, { lines, zones }: CardDrawing): boolean {
  return (
    zones.some((zone) => zone.playerSlotId === slotId) ||
    lines.some((line) => line.playerSlotId === slotId && line.kind === "coverage")
  );
}

/** A defensive lineman who drops into coverage is not listed, because 7-on-7 needs him. */
export function listLinemanSlotIds(drawing: CardDrawing): string[] {
  return drawing.players
    .filter(
      (player) =>
        isOffensiveLineman(player) ||
        (player.role === "defensiveLineman" && !isInCoverage(player, drawing)),
    )
    .map(({ slotId }) => slotId);
}

/** Removes the players of `slotIds` with their zones, their lines and the lines that target them. */
export function removePlayers(drawing: CardDrawing, slotIds: string[]): CardDrawing {
  const removedSlotIds = new Set<string | undefined>(slotIds);
  return {
    players: drawing.players.filter(({ slotId }) => !removedSlotIds.has(slotId)),
    lines: drawing.lines.filter(
      (line) => !removedSlotIds.has(line.playerSlotId) && !removedSlotIds.has(line.targetSlotId),
    ),
    zones: drawing.zones.filter((zone) => !removedSlotIds.has(zone.playerSlotId)),
  };
}
