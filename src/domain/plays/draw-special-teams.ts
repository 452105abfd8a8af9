import { toCardPlayer } from "@/src/domain/card/card-player";
import { createLine } from "@/src/domain/plays/create-line";
import { getConceptLineId } from "@/src/domain/plays/play-sketch";
import type { SpecialTeamsPlay } from "@/src/domain/presets/special-teams/special-teams.types";
import type { CardDrawing } from "@/src/types/card.types";

export function drawSpecialTeams({ unit, listPaths }: SpecialTeamsPlay): CardDrawing {
  const unitPlayers = unit.players.map((slot) => toCardPlayer(slot, unit.team));
  const opponents = (unit.opponents ?? []).map((slot) => toCardPlayer(slot, "offense"));
  const lines = unitPlayers.flatMap((player) =>
    listPaths(player).map(({ role, waypoints, targetSlotId }) =>
      createLine({
        id: getConceptLineId(player.slotId, role),
        player,
        role,
        points: [player, ...waypoints],
        presetKey: `play:${role}`,
        target: opponents.find((opponent) => opponent.slotId === targetSlotId),
      }),
    ),
  );
  return { players: [...unitPlayers, ...opponents], lines, zones: [] };
}
