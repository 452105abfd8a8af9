import { alignDefense } from "@/src/domain/alignment/align-defense";
import { toCardPlayer } from "@/src/domain/card/card-player";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getPressure } from "@/src/domain/presets/pressures";
import type { CardDrawing } from "@/src/types/card.types";

/** The players of a preset formation, with those named in `positions` moved. */
export function getOffense(formationId: string, positions: Record<string, [number, number]> = {}) {
  return PRESET_CATALOG.getFormation(formationId)!.players.map((player) => {
    const [x, y] = positions[player.slotId] ?? [player.x, player.y];
    return toCardPlayer({ ...player, x, y }, "offense");
  });
}

/** An unflipped defensive card with both teams. `callId` is a coverage or a pressure. */
export function drawDefenseCard(
  formationId: string,
  frontId: string,
  callId?: string,
  catalog = PRESET_CATALOG,
) {
  const offense = catalog
    .getFormation(formationId)!
    .players.map((player) => toCardPlayer(player, "offense"));
  const defense = alignDefense({
    offense,
    formationId,
    front: catalog.getFront(frontId)!,
    coverage: catalog.getCoverage(callId),
    pressure: getPressure(callId),
    hasAssignments: true,
  });
  const players = [...offense, ...defense.players];
  return { ...defense, players, side: "defense" as const, flipped: false, formationId, frontId };
}

export function getPosition({ players }: Pick<CardDrawing, "players">, slotId: string) {
  const { x, y } = players.find((player) => player.slotId === slotId)!;
  return [x, y];
}

export function getLine({ lines }: Pick<CardDrawing, "lines">, slotId: string) {
  return lines.find((line) => line.playerSlotId === slotId)!;
}

/** Each defender's preset key, or for man coverage the slot id of his receiver. */
export function getAssignments({ lines }: Pick<CardDrawing, "lines">) {
  return Object.fromEntries(
    lines.map((line) => [line.playerSlotId, line.targetSlotId ?? line.presetKey]),
  );
}
