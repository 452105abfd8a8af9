import type { CardPlayer, PlayerSlot, Team } from "@/src/types/document.types";

export function toCardPlayer(slot: PlayerSlot, team: Team): CardPlayer {
  return { ...slot, shaded: "none", team };
}

export function listTeamPlayers(players: readonly CardPlayer[], team: Team): CardPlayer[] {
  return players.filter((player) => player.team === team);
}
