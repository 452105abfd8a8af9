import { toCardPlayer } from "@/src/domain/card/card-player";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { createLine } from "@/src/domain/plays/create-line";
import { getConceptLineId } from "@/src/domain/plays/play-sketch";
import type {
  SpecialTeamsPath,
  SpecialTeamsPlay,
} from "@/src/domain/presets/special-teams/special-teams.types";
import type { CardDrawing } from "@/src/types/card.types";
import type { ActionLine, CardPlayer } from "@/src/types/document.types";

/** A block or a man assignment that ends this close to an opponent's center takes him. */
const MAX_TARGET_DISTANCE = 1.4;

function drawPath(player: CardPlayer, path: SpecialTeamsPath, opponents: CardPlayer[]): ActionLine {
  const { role, start, waypoints } = path;
  const end = waypoints[waypoints.length - 1]!;
  const target =
    role === "block" || role === "man"
      ? opponents.find((opponent) => getDistance(opponent, end) <= MAX_TARGET_DISTANCE)
      : undefined;
  const id = getConceptLineId(player.slotId, role);
  const points = [start ?? player, ...waypoints];
  const line = createLine({ id, player, role, points, presetKey: `play:${role}`, target });
  if (start) delete line.playerSlotId;
  return line;
}

export function drawSpecialTeams({ unit, listPaths }: SpecialTeamsPlay): CardDrawing {
  const unitPlayers = unit.players.map((slot) => toCardPlayer(slot, unit.team));
  const opponents = (unit.opponents ?? []).map((slot) => toCardPlayer(slot, "offense"));
  const lines = unitPlayers.flatMap((player) =>
    listPaths(player).map((path) => drawPath(player, path, opponents)),
  );
  const drawing = { players: [...unitPlayers, ...opponents], lines, zones: [] };
  // A receiving unit faces down the card, so its own right is the card's left.
  return unit.team === "defense" ? mirrorDrawing(drawing) : drawing;
}
