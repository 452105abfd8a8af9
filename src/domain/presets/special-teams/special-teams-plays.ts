import { KICKOFF_PLAYS } from "@/src/domain/presets/special-teams/kickoff-plays";
import { PLACE_KICK_PLAYS } from "@/src/domain/presets/special-teams/place-kick-plays";
import { PUNT_PLAYS } from "@/src/domain/presets/special-teams/punt-plays";
import type { SpecialTeamsPlay } from "@/src/domain/presets/special-teams/special-teams.types";

export const SPECIAL_TEAMS_PLAYS: SpecialTeamsPlay[] = [
  ...KICKOFF_PLAYS,
  ...PUNT_PLAYS,
  ...PLACE_KICK_PLAYS,
];

export function getSpecialTeamsPlay(id: string | undefined): SpecialTeamsPlay | undefined {
  return SPECIAL_TEAMS_PLAYS.find((play) => play.id === id);
}
