import type { LineRole } from "@/src/domain/plays/create-line";
import type { LinePoint, PlayerSlot, Team } from "@/src/types/document.types";

export type SpecialTeamsUnit = {
  name: string;
  /** The kicking team is the offense. */
  team: Team;
  players: PlayerSlot[];
  /** The kicking team that a return or block unit lines up against. */
  opponents?: PlayerSlot[];
};

export type SpecialTeamsPath = {
  role: LineRole;
  /** Set on a line that starts away from its player, such as a kick on the run. */
  start?: LinePoint;
  waypoints: LinePoint[];
};

/** +x is the unit's own right, and plays go that way. Depths beyond 20 yards are not to scale. */
export type SpecialTeamsPlay = {
  id: string;
  name: string;
  unit: SpecialTeamsUnit;
  /** The play goes to one side, so its card's name ends in "Rt" or "Lt". */
  isOneSided?: boolean;
  listPaths: (player: PlayerSlot) => SpecialTeamsPath[];
};
