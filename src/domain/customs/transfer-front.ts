import {
  analyzeFormation,
  type FormationAnalysis,
  type FormationSide,
} from "@/src/domain/alignment/analyze-formation";
import { clearDownSafety } from "@/src/domain/alignment/apply-coverage";
import {
  findUnit,
  isAtLineDepth,
  isCorner,
  isDefensiveBack,
  isUnassigned,
  sortFromSide,
  toPlayerSlot,
  type Defender,
} from "@/src/domain/alignment/defender";
import { MAX_DOWN_SAFETY_DEPTH, readDrawnFront } from "@/src/domain/alignment/drawn-front";
import { getOutsideDistance, getSideAt, getTechniqueX } from "@/src/domain/alignment/landmarks";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import {
  getCornerPosition,
  getDownSafetyPosition,
  getHighSafetyX,
  getMiddleSafetyX,
  hasTrips,
  moveDefender,
} from "@/src/domain/alignment/secondary";
import { separateDefenders } from "@/src/domain/alignment/separate-defenders";
import {
  centerLoneLinebacker,
  isInsideLinebacker,
  walkOutToSlots,
} from "@/src/domain/alignment/walk-out";
import type { CardSides } from "@/src/domain/customs/card-sides";
import type { Point } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

/** The formation that a defense was drawn against, and the one to align it to. */
export type Transfer = { source: FormationAnalysis; target: FormationAnalysis };

/** A safety this close to the middle of the formation is a single high safety. */
const MAX_MIDDLE_SAFETY_WIDTH = 4;
const OVERHANG_DEPTH = 4;
/** Base alignments toward the run strength, by the number of linebackers off the line. */
const LINEBACKER_OFFSETS = [[], [0], [2.5, -2.5], [4.5, 0, -4.5], [8.5, 2, -2, -8.5]];

function mapPassSide({ source, target }: Transfer, side: FormationSide): FormationSide {
  return side === source.passStrong ? target.passStrong : target.passWeak;
}

function getWidth(formation: FormationAnalysis, player: Point): number {
  return Math.abs(player.x - formation.centerX);
}

function mapRunSide({ source, target }: Transfer, side: FormationSide): FormationSide {
  return side === source.runStrong ? target.runStrong : target.runWeak;
}

function getDistanceOutsideNine(formation: FormationAnalysis, player: Point): number {
  const side = getSideAt(formation, player.x);
  return getOutsideDistance(side, player.x, getTechniqueX(formation, side, "9"));
}

/** Keeps a position on its side of the run strength. An edge player stays outside a wing. */
function mapBoxPosition(transfer: Transfer, defender: Defender): Point {
  const { source, target } = transfer;
  const side = mapRunSide(transfer, getSideAt(source, defender.x));
  const edgeDistance = getDistanceOutsideNine(source, defender);
  const x =
    edgeDistance >= 0
      ? getTechniqueX(target, side, "9") + side.sign * edgeDistance
      : target.centerX + side.sign * getWidth(source, defender);
  return { x, y: defender.y };
}

function hasWalkedOut(formation: FormationAnalysis, defender: Defender): boolean {
  return (
    getSideAt(formation, defender.x).slots.length > 0 &&
    !isAtLineDepth(defender) &&
    !isInsideLinebacker(formation, defender)
  );
}

/** A linebacker whom the coach put on the line between the tackles belongs to the front's look. */
function isMugging({ left, right }: FormationAnalysis, defender: Defender): boolean {
  const isBetweenTackles = defender.x > left.tackleX && defender.x < right.tackleX;
  return defender.role === "linebacker" && isAtLineDepth(defender) && isBetweenTackles;
}

/** A player outside the box becomes an overhang to the same receivers, and may walk out again. */
function mapUnderPosition(transfer: Transfer, defender: Defender): Point {
  const { source, target } = transfer;
  const maxBoxDistance = isAtLineDepth(defender) ? 2 : 1;
  const isInBox = getDistanceOutsideNine(source, defender) <= maxBoxDistance;
  if (isInBox && !hasWalkedOut(source, defender)) return mapBoxPosition(transfer, defender);
  const side = mapPassSide(transfer, getSideAt(source, defender.x));
  return { x: getTechniqueX(target, side, "8"), y: Math.min(defender.y, OVERHANG_DEPTH) };
}

/**
 * Linebackers who had slid toward a slot say nothing about their base alignment, so they spread
 * evenly over the box again. Returns the base position of each one who needs it.
 */
function restoreLinebackers(
  { source, target }: Transfer,
  defenders: Defender[],
): Map<Defender, Point> {
  const linebackers = sortFromSide(
    defenders.filter(
      (player) =>
        player.role === "linebacker" &&
        !player.isRushing &&
        !isAtLineDepth(player) &&
        !isHighDefender(player),
    ),
    source.runStrong,
  );
  const movedPlayers = linebackers.filter((player) => hasWalkedOut(source, player));
  const hasSlid = movedPlayers.length > 0 && linebackers.length - movedPlayers.length <= 1;
  const offsets = LINEBACKER_OFFSETS[linebackers.length] ?? [];
  return new Map(
    linebackers.flatMap((player, index): [Defender, Point][] => {
      const offset = offsets[index];
      if (offset === undefined || !(hasSlid || movedPlayers.includes(player))) return [];
      return [[player, { x: target.centerX + target.runStrong.sign * offset, y: player.y }]];
    }),
  );
}

/** Keeps the corner's depth, and his leverage if he was aligned on a detached receiver. */
function mapCornerPosition(transfer: Transfer, corner: Defender): Point {
  const { source, target } = transfer;
  const side = corner.unit === "passStrongCorner" ? source.passStrong : source.passWeak;
  const [widest] = side.detached;
  const offset = widest ? getOutsideDistance(side, corner.x, widest.player.x) : 1;
  return getCornerPosition(target, mapPassSide(transfer, side), { offset, depth: corner.y });
}

function isHighDefender(defender: Defender | undefined): boolean {
  return defender !== undefined && defender.y > MAX_DOWN_SAFETY_DEPTH;
}

function mapSafetyPosition(transfer: Transfer, safety: Defender, isTwoHigh: boolean): Point {
  const { source, target } = transfer;
  const side = mapPassSide(transfer, getSideAt(source, safety.x, source.passStrong));
  const isNearMiddle = getWidth(source, safety) <= MAX_MIDDLE_SAFETY_WIDTH;
  if (isHighDefender(safety)) {
    if (!isNearMiddle) return { x: getHighSafetyX(side), y: safety.y };
    if (isTwoHigh) return { x: target.centerX + side.sign * getWidth(source, safety), y: safety.y };
    return { x: getMiddleSafetyX(target), y: safety.y };
  }
  if (safety.unit === "freeSafety" || !isDefensiveBack(safety) || isNearMiddle) {
    return mapUnderPosition(transfer, safety);
  }
  return getDownSafetyPosition(target, hasTrips(target) ? target.passStrong : side);
}

function mapPosition(transfer: Transfer, defender: Defender, isTwoHigh: boolean): Point {
  if (defender.unit === "rusher") return mapBoxPosition(transfer, defender);
  if (defender.unit === "under") return mapUnderPosition(transfer, defender);
  if (isCorner(defender)) return mapCornerPosition(transfer, defender);
  return mapSafetyPosition(transfer, defender, isTwoHigh);
}

/** Reads the defense's jobs against the source, and moves everyone to his base position. */
export function mapDefenders(transfer: Transfer, players: PlayerSlot[]): Defender[] {
  const { defenders } = readDrawnFront(transfer.source, players, false);
  const isTwoHigh = hasTwoHigh(defenders);
  const restoredPositions = restoreLinebackers(transfer, defenders);
  for (const defender of defenders) {
    defender.isFixed = isMugging(transfer.source, defender);
    moveDefender(
      defender,
      restoredPositions.get(defender) ?? mapPosition(transfer, defender, isTwoHigh),
    );
  }
  return defenders;
}

function hasTwoHigh(defenders: Defender[]): boolean {
  return (
    isHighDefender(findUnit(defenders, "strongSafety")) &&
    isHighDefender(findUnit(defenders, "freeSafety"))
  );
}

/** Walks the free under players out to the slots, and separates everyone. */
export function adjustToReceivers(formation: FormationAnalysis, defenders: Defender[]): void {
  const candidates = defenders.filter(
    (defender) => isUnassigned(defender) && !isCorner(defender) && !isHighDefender(defender),
  );
  const boxPlayers = walkOutToSlots(formation, defenders, candidates, {
    isTwoHigh: hasTwoHigh(defenders),
    isPressure: false,
  });
  if (boxPlayers.length < candidates.length) centerLoneLinebacker(formation, defenders, boxPlayers);
  clearDownSafety(formation, defenders);
  separateDefenders([
    ...defenders.filter((defender) => defender.isRushing),
    ...defenders.filter((defender) => !defender.isRushing),
  ]);
}

/** Aligns the coach's defense to `offense`: the box is kept, and the rest adjusts by rule. */
export function transferFront(card: CardSides, offense: PlayerSlot[]): PlayerSlot[] {
  const transfer = { source: analyzeOpponent(card.offense), target: analyzeFormation(offense) };
  const defenders = mapDefenders(transfer, card.defense.players);
  adjustToReceivers(transfer.target, defenders);
  return defenders.map(toPlayerSlot);
}
