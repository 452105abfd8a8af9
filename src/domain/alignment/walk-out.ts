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
import type { Point } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

/** A linebacker this far outside the tackle still counts as inside. */
const INSIDE_MARGIN = 1;
/** With this many inside linebackers, one walks out before an end leaves the line. */
const SPARE_LINEBACKER_COUNT = 3;
/** Two defenders on the edge who are closer than this cover the same ground. */
export const MIN_OVERHANG_SPACING = 2.5;

type WalkOutOptions = { isTwoHigh: boolean; isPressure: boolean };

type WalkOutRequest = WalkOutOptions & {
  formation: FormationAnalysis;
  defenders: Defender[];
  hasSpareLinebacker: boolean;
};

export function isInsideLinebacker(formation: FormationAnalysis, player: PlayerSlot): boolean {
  return (
    !isAtLineDepth(player) &&
    player.x >= formation.left.tackleX - INSIDE_MARGIN &&
    player.x <= formation.right.tackleX + INSIDE_MARGIN
  );
}

function getApex(side: FormationSide, slot: PlayerSlot): Point {
  return { x: (slot.x + side.edgeX) / 2, y: LINEBACKER_DEPTH };
}

function countInsideLinebackers(formation: FormationAnalysis, players: Defender[]): number {
  return players.filter((player) => isInsideLinebacker(formation, player)).length;
}

function getWidth({ formation }: WalkOutRequest, side: FormationSide, player: Point): number {
  return getOutsideDistance(side, player.x, formation.centerX);
}

function isTakenByRusher({ defenders }: WalkOutRequest, point: Point): boolean {
  return defenders.some(
    (defender) => defender.isRushing && getDistance(defender, point) < MIN_OVERHANG_SPACING,
  );
}

/** A lone slot gets a defensive back a yard inside him, or a linebacker at the apex. */
function getWalkOutX(
  request: WalkOutRequest,
  side: FormationSide,
  slot: PlayerSlot,
  walker: Defender,
): number {
  const apex = getApex(side, slot);
  const alignsOnSlot = isDefensiveBack(walker) || isTakenByRusher(request, apex);
  return getSplitX(side) ?? (alignsOnSlot ? slot.x - side.sign : apex.x);
}

function listPossibleWalkers(
  request: WalkOutRequest,
  side: FormationSide,
  available: Defender[],
): Defender[] {
  const { formation, isPressure } = request;
  // The last inside linebacker stays, unless blitzers or a fixed player fill the box.
  const canEmptyBox =
    isPressure ||
    available.some((player) => player.isFixed) ||
    countInsideLinebackers(formation, available) > 1;
  return available.filter((player) => {
    const isOnSide = getWidth(request, side, player) > 0;
    // A rusher who drops stays on the line, from where he reaches only a lone slot on his side.
    if (player.unit === "rusher") return isOnSide && side.slots.length === 1;
    // The safety who replaces a blitzer keeps that side.
    if (isPressure && player.unit === "strongSafety") return isOnSide;
    return !player.isFixed && (canEmptyBox || !isInsideLinebacker(formation, player));
  });
}

/** The player farthest toward `side`. An end leaves the line if no linebacker can be spared. */
function chooseWalker(
  request: WalkOutRequest,
  side: FormationSide,
  available: Defender[],
): Defender | undefined {
  const { formation, hasSpareLinebacker } = request;
  const walkers = listPossibleWalkers(request, side, available);
  const walker = findLowestCost(
    walkers.filter((player) => !isDefensiveLineman(player)),
    (player) => -getWidth(request, side, player),
  );
  const isSpare =
    walker !== undefined &&
    getWidth(request, side, walker) >= 0 &&
    (hasSpareLinebacker || !isInsideLinebacker(formation, walker));
  const end = walkers.find(
    (player) => isDefensiveLineman(player) && getWidth(request, side, player) > 0,
  );
  return isSpare ? walker : (end ?? walker);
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
  options: WalkOutOptions,
): Defender[] {
  const { passStrong, passWeak } = formation;
  const hasSpareLinebacker =
    countInsideLinebackers(formation, candidates) >= SPARE_LINEBACKER_COUNT;
  const request = { ...options, formation, defenders, hasSpareLinebacker };
  const keepsInsideLinebackers = options.isTwoHigh && formation.backs.length >= 2;
  let available = candidates;
  const walkOut = (walker: Defender, x: number): void => {
    if (walker.unit === "rusher") return;
    if (keepsInsideLinebackers && isInsideLinebacker(formation, walker)) return;
    moveDefender(walker, { x, y: LINEBACKER_DEPTH });
    available = available.filter((candidate) => candidate !== walker);
  };
  for (const side of [passStrong, passWeak]) {
    const [slot] = side.slots;
    const walker = slot && chooseWalker(request, side, available);
    if (slot && walker) walkOut(walker, getWalkOutX(request, side, slot.player, walker));
  }
  const innermostSlot = passStrong.slots.slice(1).pop();
  const walker = innermostSlot && chooseWalker(request, passStrong, available);
  if (innermostSlot && walker) {
    const apex = getApex(passStrong, innermostSlot.player);
    const canReachApex = isDefensiveBack(walker) || getWidth(request, passStrong, walker) >= 0;
    if (canReachApex && !isTakenByRusher(request, apex)) walkOut(walker, apex.x);
  }
  return available;
}
