import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  findUnit,
  isDefensiveLineman,
  sortFromSide,
  toPlayerSlot,
  type Defender,
  type DefensiveUnit,
  type FrontAlignment,
} from "@/src/domain/alignment/defender";
import { getSideAt } from "@/src/domain/alignment/landmarks";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { DEFENSIVE_POSITIONS } from "@/src/domain/presets/defensive-positions";
import type { PlayerSlot } from "@/src/types/document.types";

const RUSHER_COUNT = 4;
export const MAX_DOWN_SAFETY_DEPTH = 7;

function setUnit(defender: Defender | undefined, unit: DefensiveUnit): void {
  if (!defender) return;
  defender.unit = unit;
  defender.isRushing = unit === "rusher";
}

function listUnderPlayers(defenders: Defender[]): Defender[] {
  return defenders.filter((defender) => defender.unit === "under");
}

function findCorners(formation: FormationAnalysis, defenders: Defender[]): void {
  const corners = sortFromSide(
    defenders.filter((defender) => defender.role === "cornerback"),
    formation.passStrong,
  );
  const [first] = corners;
  if (corners.length > 1) {
    setUnit(first, "passStrongCorner");
    setUnit(corners[corners.length - 1], "passWeakCorner");
  } else if (first) {
    const isStrong = getSideAt(formation, first.x) === formation.passStrong;
    setUnit(first, isStrong ? "passStrongCorner" : "passWeakCorner");
  }
}

/** Linemen from the ball outward, then the Jack, then whoever is nearest the ball. */
function findRushers(formation: FormationAnalysis, defenders: Defender[]): void {
  const getPriority = (defender: Defender): number => {
    if (isDefensiveLineman(defender)) return 0;
    if (defender.slotId === DEFENSIVE_POSITIONS.jack.slotId) return 1;
    return defender.role === "linebacker" ? defender.y : Infinity;
  };
  const getWidth = (defender: Defender): number => Math.abs(defender.x - formation.centerX);
  const rushers = listUnderPlayers(defenders)
    .filter((defender) => getPriority(defender) < Infinity)
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || getWidth(first) - getWidth(second),
    )
    .slice(0, RUSHER_COUNT);
  for (const rusher of rushers) setUnit(rusher, "rusher");
}

/** A defense with one safety gives the other safety's job to its rover or weak linebacker. */
function findSafeties(formation: FormationAnalysis, defenders: Defender[]): void {
  const { freeSafety, strongSafety } = DEFENSIVE_POSITIONS;
  const safeties = defenders.filter((defender) => defender.role === "safety");
  setUnit(
    safeties.find((safety) => safety.slotId === freeSafety.slotId) ??
      findLowestCost(safeties, (safety) => -safety.y),
    "freeSafety",
  );
  const candidates = listUnderPlayers(defenders).filter((player) => !isDefensiveLineman(player));
  setUnit(
    candidates.find(
      (player) => player.role === "safety" || player.slotId === strongSafety.slotId,
    ) ?? sortFromSide(candidates, formation.passWeak)[0],
    "strongSafety",
  );
}

/** Reads the jobs of a defense that a coach drew, so that the preset rules can work with it. */
export function readDrawnFront(
  formation: FormationAnalysis,
  players: readonly PlayerSlot[],
  isFixed: boolean,
): FrontAlignment {
  const defenders = players.map((player): Defender => ({
    ...toPlayerSlot(player),
    unit: "under",
    isRushing: false,
    isFixed,
  }));
  findCorners(formation, defenders);
  findRushers(formation, defenders);
  findSafeties(formation, defenders);
  const safety = findUnit(defenders, "strongSafety");
  return {
    defenders,
    safetySide: getSideAt(formation, safety?.x ?? formation.centerX, formation.passStrong),
    isSafetyDown: safety !== undefined && safety.y <= MAX_DOWN_SAFETY_DEPTH,
    isGoalLine: false,
  };
}
