import { MIN_PLAYER_DISTANCE } from "@/src/constants/field.constants";
import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import {
  isAtLineDepth,
  isDefensiveBack,
  isDefensiveLineman,
  LINEBACKER_DEPTH,
  type Defender,
} from "@/src/domain/alignment/defender";
import { getOutsideDistance, getSplitX } from "@/src/domain/alignment/landmarks";
import { moveDefender } from "@/src/domain/alignment/secondary";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { PlayerSlot } from "@/src/types/document.types";

/** A linebacker this far outside the tackle still counts as inside. */
const INSIDE_MARGIN = 1;
/** With this many inside linebackers, one walks out before an end leaves the line. */
const SPARE_LINEBACKER_COUNT = 3;
/** Two defenders on the edge who are closer than this cover the same ground. */
export const MIN_OVERHANG_SPACING = 2.5;

export function isInsideLinebacker(formation: FormationAnalysis, player: PlayerSlot): boolean {
  return (
    !isAtLineDepth(player) &&
    player.x >= formation.left.tackleX - INSIDE_MARGIN &&
    player.x <= formation.right.tackleX + INSIDE_MARGIN
  );
}

function getApexX(side: FormationSide, slot: PlayerSlot): number {
  return (slot.x + side.edgeX) / 2;
}

/** A linebacker takes the apex, unless a rusher already stands there. */
function getWalkOutX(
  side: FormationSide,
  slot: PlayerSlot,
  walker: Defender,
  rushers: Defender[],
): number {
  const apex = { x: getApexX(side, slot), y: LINEBACKER_DEPTH };
  const isApexTaken = rushers.some((rusher) => getDistance(rusher, apex) < MIN_OVERHANG_SPACING);
  return getSplitX(side) ?? (isDefensiveBack(walker) || isApexTaken ? slot.x - side.sign : apex.x);
}

function countInsideLinebackers(formation: FormationAnalysis, players: Defender[]): number {
  return players.filter((player) => isInsideLinebacker(formation, player)).length;
}

/** The player of `available` who is farthest toward `side` and may leave the box. */
function chooseWalker(
  formation: FormationAnalysis,
  side: FormationSide,
  available: Defender[],
  hasSpareLinebacker: boolean,
): Defender | undefined {
  const getWidth = (player: Defender): number =>
    getOutsideDistance(side, player.x, formation.centerX);
  const insideCount = countInsideLinebackers(formation, available);
  const candidates = available.filter((player) => {
    // A rusher who drops stays on the line, from where he reaches only a lone slot on his side.
    if (player.unit === "rusher") return side.slots.length === 1 && getWidth(player) > 0;
    return !player.isFixed && (insideCount > 1 || !isInsideLinebacker(formation, player));
  });
  const walker = findLowestCost(
    candidates.filter((player) => !isDefensiveLineman(player)),
    (player) => -getWidth(player),
  );
  const isWalkerSpare =
    walker !== undefined &&
    getWidth(walker) >= 0 &&
    (hasSpareLinebacker || !isInsideLinebacker(formation, walker));
  if (isWalkerSpare) return walker;
  return candidates.find((player) => isDefensiveLineman(player) && getWidth(player) > 0) ?? walker;
}

export function centerLoneLinebacker(
  formation: FormationAnalysis,
  defenders: Defender[],
  boxPlayers: Defender[],
): void {
  const [linebacker, ...others] = boxPlayers.filter((player) =>
    isInsideLinebacker(formation, player),
  );
  if (!linebacker || others.length > 0 || linebacker.isFixed) return;
  const center = { x: formation.centerX, y: linebacker.y };
  const isOccupied = defenders.some(
    (defender) =>
      (defender.isRushing || defender.unit === "rusher") &&
      getDistance(defender, center) < MIN_PLAYER_DISTANCE,
  );
  if (!isOccupied) moveDefender(linebacker, center);
}

/**
 * Moves some of `candidates` out to the slot receivers, and returns the ones who stay.
 * With two high safeties against two backs, the inside linebackers stay to defend the run.
 */
export function walkOutToSlots(
  formation: FormationAnalysis,
  defenders: Defender[],
  candidates: Defender[],
  isTwoHigh: boolean,
): Defender[] {
  const { passStrong, passWeak } = formation;
  const keepsInsideLinebackers = isTwoHigh && formation.backs.length >= 2;
  const hasSpareLinebacker =
    countInsideLinebackers(formation, candidates) >= SPARE_LINEBACKER_COUNT;
  const rushers = defenders.filter((defender) => defender.isRushing);
  let available = candidates;
  const walkOut = (walker: Defender, x: number): void => {
    if (walker.unit === "rusher") return;
    if (keepsInsideLinebackers && isInsideLinebacker(formation, walker)) return;
    moveDefender(walker, { x, y: LINEBACKER_DEPTH });
    available = available.filter((candidate) => candidate !== walker);
  };
  for (const side of [passStrong, passWeak]) {
    const [slot] = side.slots;
    const walker = slot && chooseWalker(formation, side, available, hasSpareLinebacker);
    if (slot && walker) walkOut(walker, getWalkOutX(side, slot.player, walker, rushers));
  }
  const innermostSlot = passStrong.slots.slice(1).pop();
  const walker =
    innermostSlot && chooseWalker(formation, passStrong, available, hasSpareLinebacker);
  if (innermostSlot && walker) {
    const isOnWeakSide = getOutsideDistance(passWeak, walker.x, formation.centerX) > 0;
    if (isDefensiveBack(walker) || !isOnWeakSide) {
      walkOut(walker, getApexX(passStrong, innermostSlot.player));
    }
  }
  return available;
}
