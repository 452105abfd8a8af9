import { toPlayerSlot } from "@/src/domain/alignment/defender";
import { isAssignmentLine } from "@/src/domain/alignment/defensive-assignments";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import type { SourceCard } from "@/src/domain/customs/custom.types";
import type { ActionLine, PlayerSlot, Zone } from "@/src/types/document.types";

export type DefenseDrawing = { players: PlayerSlot[]; lines: ActionLine[]; zones: Zone[] };

export type CardSides = { offense: PlayerSlot[]; defense: DefenseDrawing };

/** Splits `card` by team, unflipped, as customs are stored. */
export function splitCard(card: SourceCard): CardSides {
  const { players, lines, zones } = card.flipped ? mirrorDrawing(card) : card;
  const defenders = players.filter((player) => player.team === "defense");
  const slotIds = new Set<string | undefined>(defenders.map((player) => player.slotId));
  const isDefensiveLine = (line: ActionLine): boolean =>
    line.playerSlotId === undefined ? isAssignmentLine(line) : slotIds.has(line.playerSlotId);
  return {
    offense: players.filter((player) => player.team === "offense").map(toPlayerSlot),
    defense: {
      players: defenders.map(toPlayerSlot),
      lines: lines.filter(isDefensiveLine),
      zones: zones.filter((zone) => !zone.playerSlotId || slotIds.has(zone.playerSlotId)),
    },
  };
}
