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
import type { Pressure, PressurePath } from "@/src/domain/presets/pressures";

export type PressureCall = { defender: Defender; path: PressurePath | "drop" };

/** A blitzing corner creeps inside his receiver before the snap. */
const BLITZING_CORNER_POSITION = { offset: -3, depth: 3 };
const ROTATING_SAFETY_DEPTH = 12;

/** Pairs each call of `pressure` with the defender who carries it out. */
export function listPressureCalls(
  formation: FormationAnalysis,
  defenders: Defender[],
  { rushers, blitzers }: Pressure,
): PressureCall[] {
  const listUnit = (unit: DefensiveUnit): Defender[] =>
    sortFromSide(
      defenders.filter((defender) => defender.unit === unit),
      formation.passStrong,
    );
  const [strongUnder, middleUnder, weakUnder] = listUnit("under");
  const calls: Partial<PressureCall>[] = [
    ...listUnit("rusher").map((defender, index) => ({ defender, path: rushers[index] })),
    { defender: strongUnder, path: blitzers.strongUnder },
    { defender: middleUnder, path: blitzers.middleUnder },
    { defender: weakUnder, path: blitzers.weakUnder },
    { defender: findUnit(defenders, "strongSafety"), path: blitzers.safety },
    { defender: findUnit(defenders, "passWeakCorner"), path: blitzers.weakCorner },
  ];
  return calls.flatMap(({ defender, path }) => (defender && path ? [{ defender, path }] : []));
}

export function assignPressure(
  formation: FormationAnalysis,
  defenders: Defender[],
  pressure: Pressure,
): void {
  for (const { defender, path } of listPressureCalls(formation, defenders, pressure)) {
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
