import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import {
  findUnit,
  LINEBACKER_DEPTH,
  type Defender,
  type FrontAlignment,
} from "@/src/domain/alignment/defender";
import { getOtherSide, getSplitX, getTechniqueX } from "@/src/domain/alignment/landmarks";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { CornerRule, CoverageDefinition, SafetyRule } from "@/src/domain/presets/coverages";
import type { ZoneId } from "@/src/domain/presets/zones";
import type { Point } from "@/src/types/card.types";

export const MAN_LEVERAGE = 0.5;
const ZONE_LEVERAGE = 1;
const CLOSED_CORNER_OFFSET = 3;
const MIN_CLOSED_CORNER_DEPTH = 5;
const MAX_CLOSED_CORNER_DEPTH = 7;
const HIGH_SAFETY_WIDTH = 7;
const MAX_HIGH_SAFETY_WIDTH = 13;
const MIDDLE_SAFETY_DEPTH = 13;
const MIDDLE_SAFETY_SHIFT = 3;
const BUZZ_DEPTH = 10.5;
export const MAN_SAFETY_DEPTH = 7;

/** Three or more receivers including a slot: the strong safety goes to their side. */
export function hasTrips(formation: FormationAnalysis): boolean {
  return formation.passStrong.receivers.length >= 3 && formation.passStrong.slots.length > 0;
}

export function isTwoHigh(safeties: SafetyRule): boolean {
  return safeties.shell === "twoHigh" || safeties.shell === "robber";
}

/** `offset` is the corner's distance outside a detached #1; negative is inside him. */
export function getCornerPosition(
  formation: FormationAnalysis,
  side: FormationSide,
  { offset, depth }: { offset: number; depth: number },
): Point {
  const [widest] = side.detached;
  if (widest) return { x: widest.player.x + side.sign * offset, y: depth };
  return {
    x: getTechniqueX(formation, side, "9") + side.sign * CLOSED_CORNER_OFFSET,
    y: clampValue(depth, MIN_CLOSED_CORNER_DEPTH, MAX_CLOSED_CORNER_DEPTH),
  };
}

export function getHighSafetyX(side: FormationSide): number {
  const [slot] = side.slots;
  const x = getSplitX(side) ?? (slot ? slot.player.x - side.sign : side.sign * HIGH_SAFETY_WIDTH);
  return clampValue(x, -MAX_HIGH_SAFETY_WIDTH, MAX_HIGH_SAFETY_WIDTH);
}

export function getMiddleSafetyX(formation: FormationAnalysis): number {
  const { receivers, sign } = formation.passStrong;
  return formation.centerX + (receivers.length >= 3 ? sign * MIDDLE_SAFETY_SHIFT : 0);
}

export function getDownSafetyPosition(formation: FormationAnalysis, side: FormationSide): Point {
  return { x: getTechniqueX(formation, side, "8"), y: LINEBACKER_DEPTH };
}

/** Does nothing for an absent `defender`, since a custom front may lack one. */
export function moveDefender(defender: Defender | undefined, point: Point): void {
  if (!defender) return;
  defender.x = point.x;
  defender.y = point.y;
}

export function assignZone(
  defender: Defender | undefined,
  side: FormationSide,
  zoneId: ZoneId,
): void {
  if (defender && !defender.isRushing) defender.assignment = { type: "zone", side, zoneId };
}

function alignCorner(
  formation: FormationAnalysis,
  side: FormationSide,
  corner: Defender | undefined,
  { depth, leverage, zone }: CornerRule,
): void {
  const offset = (leverage === "outside" ? 1 : -1) * (zone ? ZONE_LEVERAGE : MAN_LEVERAGE);
  moveDefender(corner, getCornerPosition(formation, side, { offset, depth }));
  if (zone) assignZone(corner, side, zone);
}

function alignSafeties(
  formation: FormationAnalysis,
  front: FrontAlignment,
  rule: SafetyRule,
): void {
  const strongSafety = findUnit(front.defenders, "strongSafety");
  const freeSafety = findUnit(front.defenders, "freeSafety");
  const side = front.safetySide;
  const otherSide = getOtherSide(formation, side);
  if (rule.shell === "twoHigh" || rule.shell === "robber") {
    const getZone = (safetySide: FormationSide, robberShellZone: ZoneId): ZoneId => {
      if (rule.shell === "robber") return robberShellZone;
      return safetySide === formation.passStrong ? rule.passStrongZone : rule.passWeakZone;
    };
    moveDefender(strongSafety, { x: getHighSafetyX(side), y: rule.depth });
    moveDefender(freeSafety, { x: getHighSafetyX(otherSide), y: rule.depth });
    assignZone(strongSafety, side, getZone(side, "robber"));
    assignZone(freeSafety, otherSide, getZone(otherSide, "middle-third"));
    return;
  }
  if (rule.shell === "noDeep") {
    moveDefender(freeSafety, { x: formation.centerX, y: MAN_SAFETY_DEPTH });
  } else {
    moveDefender(freeSafety, { x: getMiddleSafetyX(formation), y: MIDDLE_SAFETY_DEPTH });
    assignZone(freeSafety, otherSide, "middle-third");
  }
  if (rule.shell === "buzz") {
    moveDefender(strongSafety, { x: getTechniqueX(formation, side, "8"), y: BUZZ_DEPTH });
  } else if (!front.isSafetyDown) {
    moveDefender(strongSafety, getDownSafetyPosition(formation, side));
  }
}

/** Aligns the corners and safeties, and assigns the zones that `coverage` names for them. */
export function alignSecondary(
  formation: FormationAnalysis,
  front: FrontAlignment,
  coverage: CoverageDefinition,
): void {
  const strongCorner = findUnit(front.defenders, "passStrongCorner");
  const weakCorner = findUnit(front.defenders, "passWeakCorner");
  alignCorner(formation, formation.passStrong, strongCorner, coverage.passStrongCorner);
  alignCorner(formation, formation.passWeak, weakCorner, coverage.passWeakCorner);
  alignSafeties(formation, front, coverage.safeties);
}
