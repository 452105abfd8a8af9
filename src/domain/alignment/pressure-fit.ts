import { alignFront } from "@/src/domain/alignment/align-front";
import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import { isAtLineDepth, isDefensiveBack } from "@/src/domain/alignment/defender";
import { getGapX } from "@/src/domain/alignment/landmarks";
import {
  findPressurePlayers,
  listPressureCalls,
  type PressureCall,
} from "@/src/domain/alignment/pressure-calls";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import type { Front } from "@/src/domain/catalog/catalog";
import type { Pressure } from "@/src/domain/presets/pressures";
import type { PlayerSlot } from "@/src/types/document.types";

const MIN_DROPPER_WIDTH = 4;
/** Lateral yards to the gap: a long stick for a lineman, and more for a blitzer with a run-up. */
const MAX_LINEMAN_TRAVEL = 5;
const MAX_BLITZER_TRAVEL = 5.5;

function isCallPlayable(formation: FormationAnalysis, { defender, path }: PressureCall): boolean {
  if (path === "drop") return Math.abs(defender.x - formation.centerX) >= MIN_DROPPER_WIDTH;
  const isBlitzer = defender.unit !== "rusher";
  if (isBlitzer && defender.unit !== "under") return true;
  if (isBlitzer && isAtLineDepth(defender) && path.gap !== "edge") return false;
  const travel = Math.abs(defender.x - getGapX(formation, formation[path.side], path.gap));
  return travel <= (isBlitzer || path.isLoop ? MAX_BLITZER_TRAVEL : MAX_LINEMAN_TRAVEL);
}

/**
 * The `pressures` for which `front` has a player within reach of every call. The answer depends
 * on the strengths of `offense`, which defaults to a standard pro formation.
 */
export function listPlayablePressures(
  pressures: readonly Pressure[],
  front: Front,
  offense: readonly PlayerSlot[] = [],
  formationId?: string,
): Pressure[] {
  const formation = analyzeOpponent(offense);
  const { defenders, isGoalLine } = alignFront(formation, front, formationId);
  const players = findPressurePlayers(formation, defenders);
  const { safety } = players.blitzers;
  return pressures.filter((pressure) => {
    const needsSafety = pressure.blitzers.safety ?? pressure.blitzers.weakCorner;
    if (isGoalLine || (needsSafety && !(safety && isDefensiveBack(safety)))) return false;
    const calls = listPressureCalls(players, pressure);
    return (
      calls.length === pressure.rushers.length + Object.keys(pressure.blitzers).length &&
      calls.every((call) => isCallPlayable(formation, call))
    );
  });
}

export function canRunPressure(
  pressure: Pressure,
  front: Front,
  offense?: readonly PlayerSlot[],
  formationId?: string,
): boolean {
  return listPlayablePressures([pressure], front, offense, formationId).length > 0;
}
