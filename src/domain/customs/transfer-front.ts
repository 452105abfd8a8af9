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
  LINEBACKER_DEPTH,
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
import { centerLoneLinebacker, walkOutToSlots } from "@/src/domain/alignment/walk-out";
import type { CardSides } from "@/src/domain/customs/card-sides";
import type { Point } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

/** A defense drawn against `source`, on its way to `target`. */
export type Transfer = { source: FormationAnalysis; target: FormationAnalysis };

/** A safety this close to the middle of the formation is a single high safety. */
const MAX_MIDDLE_SAFETY_WIDTH = 4;

export function mapPassSide({ source, target }: Transfer, side: FormationSide): FormationSide {
  return side === source.passStrong ? target.passStrong : target.passWeak;
}

function getWidth(formation: FormationAnalysis, player: Point): number {
  return Math.abs(player.x - formation.centerX);
}

/** Keeps a position in the box, on the same side of the run strength. */
function mapBoxPosition({ source, target }: Transfer, defender: Defender): Point {
  const direction = source.runStrong.sign * target.runStrong.sign;
  return { x: target.centerX + (defender.x - source.centerX) * direction, y: defender.y };
}

/** A player who had walked out to a slot returns to the front, and may walk out again. */
function mapUnderPosition(transfer: Transfer, defender: Defender): Point {
  const { source, target } = transfer;
  const side = getSideAt(source, defender.x);
  const overhangDistance = getOutsideDistance(side, defender.x, getTechniqueX(source, side, "9"));
  const isInBox = side.slots.length === 0 ? overhangDistance <= 1 : overhangDistance <= 0;
  const isEdgePlayer = isAtLineDepth(defender) && overhangDistance <= 2;
  if (isInBox || isEdgePlayer) return mapBoxPosition(transfer, defender);
  if (isDefensiveBack(defender) || side.slots.length === 0) {
    return { x: getTechniqueX(target, mapPassSide(transfer, side), "8"), y: defender.y };
  }
  const runSide = side === source.runStrong ? target.runStrong : target.runWeak;
  return { x: getTechniqueX(target, runSide, "5"), y: LINEBACKER_DEPTH };
}

/** Keeps the corner's depth and leverage, taken from a side that has a wide receiver. */
function mapCornerPosition(transfer: Transfer, corner: Defender): Point {
  const { source, target } = transfer;
  const side = corner.unit === "passStrongCorner" ? source.passStrong : source.passWeak;
  const [widest] = side.detached;
  const offset = widest ? getOutsideDistance(side, corner.x, widest.player.x) : 1;
  return getCornerPosition(target, mapPassSide(transfer, side), { offset, depth: corner.y });
}

function isHigh(defender: Defender | undefined): boolean {
  return defender !== undefined && defender.y > MAX_DOWN_SAFETY_DEPTH;
}

function mapSafetyPosition(transfer: Transfer, safety: Defender, isTwoHigh: boolean): Point {
  const { source, target } = transfer;
  const side = mapPassSide(transfer, getSideAt(source, safety.x, source.passStrong));
  const isNearMiddle = getWidth(source, safety) <= MAX_MIDDLE_SAFETY_WIDTH;
  if (isHigh(safety)) {
    if (!isNearMiddle) return { x: getHighSafetyX(side), y: safety.y };
    if (isTwoHigh) return { x: target.centerX + side.sign * getWidth(source, safety), y: safety.y };
    return { x: getMiddleSafetyX(target), y: safety.y };
  }
  if (safety.unit === "freeSafety" || !isDefensiveBack(safety) || isNearMiddle) {
    return mapUnderPosition(transfer, safety);
  }
  return getDownSafetyPosition(target, hasTrips(target) ? target.passStrong : side);
}

/** Reads the defense's jobs against the source, and moves everyone to his base position. */
export function mapDefenders(transfer: Transfer, players: PlayerSlot[]): Defender[] {
  const { defenders } = readDrawnFront(transfer.source, players, false);
  const isTwoHigh = hasTwoHigh(defenders);
  for (const defender of defenders) {
    if (defender.unit === "rusher") moveDefender(defender, mapBoxPosition(transfer, defender));
    else if (defender.unit === "under")
      moveDefender(defender, mapUnderPosition(transfer, defender));
    else if (isCorner(defender)) moveDefender(defender, mapCornerPosition(transfer, defender));
    else moveDefender(defender, mapSafetyPosition(transfer, defender, isTwoHigh));
  }
  return defenders;
}

function hasTwoHigh(defenders: Defender[]): boolean {
  return isHigh(findUnit(defenders, "strongSafety")) && isHigh(findUnit(defenders, "freeSafety"));
}

/** Walks the free under players out to the slots, and separates everyone. */
export function adjustToReceivers(formation: FormationAnalysis, defenders: Defender[]): void {
  const candidates = defenders.filter(
    (defender) => isUnassigned(defender) && !isCorner(defender) && !isHigh(defender),
  );
  const boxPlayers = walkOutToSlots(formation, defenders, candidates, hasTwoHigh(defenders));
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
