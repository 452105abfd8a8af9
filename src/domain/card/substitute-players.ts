import { listTeamPlayers } from "@/src/domain/card/card-player";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing } from "@/src/types/card.types";
import type { CardPlayer, Team } from "@/src/types/document.types";
import { solveAssignment } from "@/src/utils/assignment.util";

/** The player of the new lineup who takes over from each `slotId` of the old one. */
type Successors = Map<string, CardPlayer>;

const TEAMS: Team[] = ["offense", "defense"];
const UNMATCHED_COST = 1000;

/** A player who stays succeeds himself; the nearest added player succeeds a removed one. */
function findSuccessors(oldPlayers: CardPlayer[], newPlayers: CardPlayer[]): Successors {
  const successors: Successors = new Map();
  const oldSlotIds = new Set(oldPlayers.map((player) => player.slotId));
  for (const player of newPlayers) {
    if (oldSlotIds.has(player.slotId)) successors.set(player.slotId, player);
  }
  for (const team of TEAMS) {
    const removedPlayers = listTeamPlayers(oldPlayers, team).filter(
      ({ slotId }) => !successors.has(slotId),
    );
    const addedPlayers = listTeamPlayers(newPlayers, team).filter(
      ({ slotId }) => !oldSlotIds.has(slotId),
    );
    const costs = removedPlayers.map((removedPlayer) => [
      ...addedPlayers.map((addedPlayer) => getDistance(removedPlayer, addedPlayer)),
      ...removedPlayers.map(() => UNMATCHED_COST),
    ]);
    solveAssignment(costs).forEach((column, row) => {
      const addedPlayer = addedPlayers[column];
      if (addedPlayer) successors.set(removedPlayers[row]!.slotId, addedPlayer);
    });
  }
  return successors;
}

/** Gives `successor` whatever the coach changed about `player` from `defaultPlayer`. */
function inheritEdits(
  successor: CardPlayer,
  player: CardPlayer,
  defaultPlayer?: CardPlayer,
): CardPlayer {
  const { number: successorNumber, ...unnumberedSuccessor } = successor;
  const number = player.number === defaultPlayer?.number ? successorNumber : player.number;
  return {
    ...unnumberedSuccessor,
    ...(number !== undefined && { number }),
    ...(player.letter !== defaultPlayer?.letter && { letter: player.letter }),
    ...(player.color !== defaultPlayer?.color && { color: player.color }),
    shaded: player.shaded,
  };
}

/**
 * Puts `newPlayers` on `drawing`. Each keeps the letter, number, color, shade, lines and zones of
 * the player whom he succeeds; lines are not moved. `defaultPlayers` is the old lineup unedited.
 */
export function substitutePlayers(
  drawing: CardDrawing,
  newPlayers: CardPlayer[],
  defaultPlayers: CardPlayer[],
): CardDrawing {
  const successors = findSuccessors(drawing.players, newPlayers);
  const findPlayer = (players: CardPlayer[], slotId?: string): CardPlayer | undefined =>
    players.find((player) => player.slotId === slotId);
  const players = newPlayers.map((newPlayer) => {
    const player = drawing.players.find(({ slotId }) => successors.get(slotId) === newPlayer);
    return player
      ? inheritEdits(newPlayer, player, findPlayer(defaultPlayers, player.slotId))
      : newPlayer;
  });
  const getSuccessor = (slotId = ""): CardPlayer | undefined =>
    findPlayer(players, successors.get(slotId)?.slotId);

  const lines = drawing.lines.flatMap(({ targetSlotId, ...line }) => {
    const target = getSuccessor(targetSlotId);
    const targetedLine = { ...line, ...(target && { targetSlotId: target.slotId }) };
    if (line.playerSlotId === undefined) return [targetedLine];
    const owner = getSuccessor(line.playerSlotId);
    if (!owner) return [];
    const hasPlayerColor = line.color === findPlayer(drawing.players, line.playerSlotId)?.color;
    return [
      {
        ...targetedLine,
        playerSlotId: owner.slotId,
        color: hasPlayerColor ? owner.color : line.color,
      },
    ];
  });
  const zones = drawing.zones.flatMap((zone) => {
    if (zone.playerSlotId === undefined) return [zone];
    const owner = getSuccessor(zone.playerSlotId);
    return owner ? [{ ...zone, playerSlotId: owner.slotId }] : [];
  });
  return { players, lines, zones };
}
