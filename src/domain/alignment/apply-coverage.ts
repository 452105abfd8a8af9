import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import {
  findUnit,
  isAtLineDepth,
  isCorner,
  isDefensiveBack,
  isDefensiveLineman,
  isUnassigned,
  type Defender,
  type FrontAlignment,
} from "@/src/domain/alignment/defender";
import { getSideAt, getTechniqueX } from "@/src/domain/alignment/landmarks";
import { matchManCoverage } from "@/src/domain/alignment/man-coverage";
import { alignSecondaryBlitz, assignPressure } from "@/src/domain/alignment/pressure-calls";
import { assignContainRushers, assignRushGaps } from "@/src/domain/alignment/rush-gaps";
import {
  alignSecondary,
  assignZone,
  hasTrips,
  isTwoHigh,
  MAN_SAFETY_DEPTH,
  moveDefender,
} from "@/src/domain/alignment/secondary";
import { separateDefenders } from "@/src/domain/alignment/separate-defenders";
import { assignUnderZones } from "@/src/domain/alignment/under-zones";
import {
  centerLoneLinebacker,
  MIN_OVERHANG_SPACING,
  walkOutToSlots,
} from "@/src/domain/alignment/walk-out";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CoverageDefinition } from "@/src/domain/presets/coverages";
import { DEFENSIVE_POSITIONS } from "@/src/domain/presets/defensive-positions";
import type { Pressure } from "@/src/domain/presets/pressures";

const ALL_OUT_RUSHER_COUNT = 6;
const MAX_GOAL_LINE_DEPTH = 5;
const TIGHTENED_DEPTH = 4;

function canRotate(safety: Defender): boolean {
  return isDefensiveBack(safety) || safety.slotId === DEFENSIVE_POSITIONS.rover.slotId;
}

function chooseSafetySide(
  formation: FormationAnalysis,
  front: FrontAlignment,
  { safeties, underZones }: CoverageDefinition,
  pressure: Pressure | undefined,
): FormationSide {
  // An inside linebacker who stays down keeps his side, and the linebackers slide instead.
  const staysDown = safeties.shell === "oneHigh" || safeties.shell === "noDeep";
  const safety = findUnit(front.defenders, "strongSafety");
  if (staysDown && safety && !canRotate(safety)) return front.safetySide;
  // In a zone he must replace the blitzer; in man he is needed on the receivers first.
  if (hasTrips(formation) && !(pressure && underZones)) return formation.passStrong;
  return pressure?.safetySide ? formation[pressure.safetySide] : front.safetySide;
}

/** A down safety who would stand behind a teammate on the edge aligns inside him instead. */
export function clearDownSafety(formation: FormationAnalysis, defenders: Defender[]): void {
  const safety = findUnit(defenders, "strongSafety");
  if (!safety || safety.isRushing || safety.assignment?.type === "man") return;
  const side = getSideAt(formation, safety.x);
  const isStacked = defenders.some(
    (other) => other.unit === "under" && getDistance(other, safety) < MIN_OVERHANG_SPACING,
  );
  if (isStacked && safety.x === getTechniqueX(formation, side, "8")) {
    moveDefender(safety, { x: getTechniqueX(formation, side, "5"), y: MAN_SAFETY_DEPTH });
  }
}

/** An edge player without a man tightens to the box if a teammate now covers from his position. */
function tightenSpareOverhangs(formation: FormationAnalysis, defenders: Defender[]): void {
  const manDefenders = defenders.filter((defender) => defender.assignment?.type === "man");
  for (const spare of defenders) {
    const side = getSideAt(formation, spare.x);
    const isOverhang = spare.x === getTechniqueX(formation, side, "8") && !isAtLineDepth(spare);
    if (!isOverhang || manDefenders.includes(spare)) continue;
    if (manDefenders.some((other) => getDistance(other, spare) < MIN_OVERHANG_SPACING)) {
      moveDefender(spare, { x: getTechniqueX(formation, side, "6"), y: TIGHTENED_DEPTH });
    }
  }
}

function applyZoneCoverage(
  formation: FormationAnalysis,
  defenders: Defender[],
  coverage: CoverageDefinition,
  isPressure: boolean,
): void {
  const isBuzz = coverage.safeties.shell === "buzz";
  const buzzSafety = isBuzz ? findUnit(defenders, "strongSafety") : undefined;
  const candidates = defenders.filter(
    (defender) =>
      isUnassigned(defender) &&
      (isPressure || defender.unit !== "rusher") &&
      defender !== buzzSafety,
  );
  const boxPlayers = walkOutToSlots(formation, defenders, candidates, {
    isTwoHigh: isTwoHigh(coverage.safeties),
    isPressure,
  });
  centerLoneLinebacker(formation, defenders, boxPlayers);
  clearDownSafety(formation, defenders);
  if (!isPressure && !coverage.isThreeManRush) {
    for (const end of boxPlayers.filter(isDefensiveLineman)) end.isRushing = true;
  }
  const droppers = defenders.filter(isUnassigned);
  assignUnderZones(formation, droppers, coverage.underZones ?? [], buzzSafety);
}

function applyManCoverage(
  formation: FormationAnalysis,
  defenders: Defender[],
  coverage: CoverageDefinition,
): void {
  matchManCoverage(formation, defenders.filter(isUnassigned));
  for (const spare of defenders.filter(isUnassigned)) {
    if (isCorner(spare)) assignZone(spare, getSideAt(formation, spare.x), "flat");
    if (isDefensiveLineman(spare)) spare.isRushing = true;
  }
  if (coverage.safeties.shell === "noDeep") {
    const rusherCount = defenders.filter((defender) => defender.isRushing).length;
    const blitzerCount = Math.max(0, ALL_OUT_RUSHER_COUNT - rusherCount);
    for (const spare of defenders.filter(isUnassigned).slice(0, blitzerCount)) {
      spare.isRushing = true;
    }
  }
  const underPlayers = defenders.filter(
    (defender) => !defender.isRushing && !isCorner(defender) && defender.role !== "safety",
  );
  centerLoneLinebacker(
    formation,
    defenders,
    underPlayers.filter((player) => player.y <= MAN_SAFETY_DEPTH),
  );
  tightenSpareOverhangs(formation, defenders);
  clearDownSafety(formation, defenders);
  assignUnderZones(formation, defenders.filter(isUnassigned), ["hole"]);
}

/** Moves the defenders of `front` into `coverage` and gives each of them one assignment. */
export function applyCoverage(
  formation: FormationAnalysis,
  front: FrontAlignment,
  coverage: CoverageDefinition,
  pressure?: Pressure,
): void {
  const { defenders } = front;
  const safetySide = chooseSafetySide(formation, front, coverage, pressure);
  const isSafetyDown = front.isSafetyDown && safetySide === front.safetySide;
  const rotatedFront = { ...front, safetySide, isSafetyDown };
  const lastRusher = defenders.filter((defender) => defender.isRushing).pop();
  if (coverage.isThreeManRush && lastRusher) lastRusher.isRushing = false;
  if (pressure) assignPressure(formation, defenders, pressure);
  alignSecondary(formation, rotatedFront, coverage);
  if (pressure) alignSecondaryBlitz(formation, rotatedFront, pressure);
  if (coverage.underZones) {
    applyZoneCoverage(formation, defenders, coverage, pressure !== undefined);
  } else {
    applyManCoverage(formation, defenders, coverage);
  }
  if (front.isGoalLine && coverage.safeties.shell === "noDeep") {
    for (const defender of defenders) defender.y = Math.min(defender.y, MAX_GOAL_LINE_DEPTH);
  }
  separateDefenders([
    ...defenders.filter((defender) => defender.unit === "rusher"),
    ...defenders.filter((defender) => defender.unit !== "rusher"),
  ]);
  if (coverage.isThreeManRush) assignContainRushers(formation, defenders);
  assignRushGaps(formation, defenders);
}
