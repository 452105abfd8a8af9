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

/** `waypoints` follow the player's own position. */
export type SpecialTeamsPath = { role: LineRole; waypoints: LinePoint[]; targetSlotId?: string };

/** Every play is drawn to the right. Depths beyond 20 yards are not to scale. */
export type SpecialTeamsPlay = {
  id: string;
  name: string;
  unit: SpecialTeamsUnit;
  /** The play goes to one side, so its card's name ends in "Rt" or "Lt". */
  isOneSided?: boolean;
  listPaths: (player: PlayerSlot) => SpecialTeamsPath[];
};
