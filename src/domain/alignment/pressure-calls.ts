import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  findUnit,
  sortFromSide,
  type Defender,
  type DefensiveUnit,
  type FrontAlignment,
} from "@/src/domain/alignment/defender";
import { getTechniqueX } from "@/src/domain/alignment/landmarks";
import {
  assignZone,
  getCornerPosition,
  getHighSafetyX,
  MAN_SAFETY_DEPTH,
  moveDefender,
} from "@/src/domain/alignment/secondary";
import type { Blitzer, Pressure, PressurePath } from "@/src/domain/presets/pressures";

export type PressureCall = { defender: Defender; path: PressurePath | "drop" };

/** The defenders whom a pressure names. `rushers` are in order from the passing strength. */
type PressurePlayers = { rushers: Defender[]; blitzers: Record<Blitzer, Defender | undefined> };

/** A blitzing corner creeps inside his receiver before the snap. */
const BLITZING_CORNER_POSITION = { offset: -3, depth: 3 };
const ROTATING_SAFETY_DEPTH = 12;

export function findPressurePlayers(
  formation: FormationAnalysis,
  defenders: Defender[],
): PressurePlayers {
  const listUnit = (unit: DefensiveUnit): Defender[] =>
    sortFromSide(
      defenders.filter((defender) => defender.unit === unit),
      formation.passStrong,
    );
  const [strongUnder, middleUnder, weakUnder] = listUnit("under");
  const safety = findUnit(defenders, "strongSafety");
  const weakCorner = findUnit(defenders, "passWeakCorner");
  return {
    rushers: listUnit("rusher"),
    blitzers: { strongUnder, middleUnder, weakUnder, safety, weakCorner },
  };
}

/** Pairs each call of `pressure` with the defender who carries it out. */
export function listPressureCalls(players: PressurePlayers, pressure: Pressure): PressureCall[] {
  const calls: Partial<PressureCall>[] = players.rushers.map((defender, index) => ({
    defender,
    path: pressure.rushers[index],
  }));
  for (const blitzer of Object.keys(pressure.blitzers) as Blitzer[]) {
    calls.push({ defender: players.blitzers[blitzer], path: pressure.blitzers[blitzer] });
  }
  return calls.filter((call): call is PressureCall => !!call.defender && !!call.path);
}

export function assignPressure(
  formation: FormationAnalysis,
  defenders: Defender[],
  pressure: Pressure,
): void {
  const players = findPressurePlayers(formation, defenders);
  for (const { defender, path } of listPressureCalls(players, pressure)) {
    defender.isRushing = path !== "drop";
    if (path !== "drop")
      defender.assignment = { ...path, type: "rush", side: formation[path.side] };
  }
}

/** Realigns the defensive backs who blitz, and the safety who replaces a blitzing corner. */
export function alignSecondaryBlitz(
  formation: FormationAnalysis,
  { defenders, isSafetyDown }: FrontAlignment,
  { blitzers }: Pressure,
): void {
  const safety = findUnit(defenders, "strongSafety");
  if (blitzers.safety && blitzers.safety.gap !== "edge" && !isSafetyDown) {
    const x = getTechniqueX(formation, formation[blitzers.safety.side], "2i");
    moveDefender(safety, { x, y: MAN_SAFETY_DEPTH + 1 });
  }
  if (blitzers.weakCorner) {
    const side = formation.passWeak;
    const position = getCornerPosition(formation, side, BLITZING_CORNER_POSITION);
    moveDefender(findUnit(defenders, "passWeakCorner"), position);
    moveDefender(safety, { x: getHighSafetyX(side), y: ROTATING_SAFETY_DEPTH });
    assignZone(safety, side, "outside-third");
  }
}
