import type { PlayerRole } from "@/src/types/card.types";

type PositionDefinition = { slotId: string; letter: string; role: PlayerRole };

/**
 * Positions that the same player fills in different fronts share a `slotId`, so that he keeps
 * his number and color when the front changes.
 */
export const DEFENSIVE_POSITIONS = {
  strongEnd: { slotId: "DE1", letter: "E", role: "defensiveLineman" },
  weakEnd: { slotId: "DE2", letter: "E", role: "defensiveLineman" },
  tackle: { slotId: "DT1", letter: "T", role: "defensiveLineman" },
  weakTackle: { slotId: "DT2", letter: "T", role: "defensiveLineman" },
  nose: { slotId: "NT", letter: "N", role: "defensiveLineman" },
  noseTackle: { slotId: "NT", letter: "T", role: "defensiveLineman" },
  strongGuard: { slotId: "NT", letter: "G", role: "defensiveLineman" },
  weakGuard: { slotId: "DG", letter: "G", role: "defensiveLineman" },
  sam: { slotId: "SAM", letter: "S", role: "linebacker" },
  mike: { slotId: "MIKE", letter: "M", role: "linebacker" },
  will: { slotId: "WILL", letter: "W", role: "linebacker" },
  jack: { slotId: "JACK", letter: "J", role: "linebacker" },
  rover: { slotId: "SS", letter: "RV", role: "linebacker" },
  nickel: { slotId: "NB", letter: "NB", role: "nickelback" },
  dime: { slotId: "DIME", letter: "D", role: "nickelback" },
  strongSafety: { slotId: "SS", letter: "SS", role: "safety" },
  freeSafety: { slotId: "FS", letter: "FS", role: "safety" },
  strongCorner: { slotId: "CB1", letter: "C", role: "cornerback" },
  weakCorner: { slotId: "CB2", letter: "C", role: "cornerback" },
} as const satisfies Record<string, PositionDefinition>;

export type DefensivePosition = keyof typeof DEFENSIVE_POSITIONS;
