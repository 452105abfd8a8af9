import type { FormationSide } from "@/src/domain/alignment/analyze-formation";
import { toCardPlayer } from "@/src/domain/card/card-player";
import type { Gap } from "@/src/domain/presets/techniques";
import type { ZoneId } from "@/src/domain/presets/zones";
import type { CardPlayer, PlayerSlot } from "@/src/types/document.types";

/** A defender's job in the front, whatever his position is called. */
export type DefensiveUnit =
  "rusher" | "under" | "passStrongCorner" | "passWeakCorner" | "strongSafety" | "freeSafety";

export type RushAssignment = { type: "rush"; side: FormationSide; gap: Gap; isLoop?: boolean };
export type ZoneAssignment = { type: "zone"; side: FormationSide; zoneId: ZoneId };
type ManAssignment = { type: "man"; target: PlayerSlot };
export type Assignment = RushAssignment | ZoneAssignment | ManAssignment;

/** The working record of one alignment. Each step of `alignDefense` updates it in place. */
export type Defender = PlayerSlot & {
  unit: DefensiveUnit;
  /** Set as soon as he is known to rush, which can be before his gap is chosen. */
  isRushing: boolean;
  /** The coach chose his position, against this formation or in a gap, so he does not walk out. */
  isFixed?: boolean;
  assignment?: Assignment;
};

export type FrontAlignment = {
  defenders: Defender[];
  safetySide: FormationSide;
  /** Whether the strong safety already holds a position in the front. */
  isSafetyDown: boolean;
  isGoalLine: boolean;
};

export const DEFENSIVE_LINE_DEPTH = 2;
export const LINEBACKER_DEPTH = 5;

export function isDefensiveBack(player: PlayerSlot): boolean {
  return player.role === "cornerback" || player.role === "nickelback" || player.role === "safety";
}

export function isDefensiveLineman(player: PlayerSlot): boolean {
  return player.role === "defensiveLineman";
}

export function isAtLineDepth(player: PlayerSlot): boolean {
  return player.y <= DEFENSIVE_LINE_DEPTH + 0.5;
}

export function isCorner(defender: Defender): boolean {
  return defender.unit === "passStrongCorner" || defender.unit === "passWeakCorner";
}

export function isUnassigned(defender: Defender): boolean {
  return !defender.isRushing && !defender.assignment;
}

export function findUnit(defenders: Defender[], unit: DefensiveUnit): Defender | undefined {
  return defenders.find((defender) => defender.unit === unit);
}

/** Sorts a copy of `players`, starting at the sideline of `side`. At equal x, shallowest first. */
export function sortFromSide<Player extends PlayerSlot>(
  players: readonly Player[],
  side: FormationSide,
): Player[] {
  return [...players].sort(
    (first, second) => (second.x - first.x) * side.sign || first.y - second.y,
  );
}

export function toPlayerSlot(player: PlayerSlot): PlayerSlot {
  const { slotId, role, x, y, letter, number, color } = player;
  return { slotId, role, x, y, letter, ...(number !== undefined && { number }), color };
}

export function toCardDefender(player: PlayerSlot): CardPlayer {
  return toCardPlayer(toPlayerSlot(player), "defense");
}
