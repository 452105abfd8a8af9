import type { PlayerRole } from "@/src/types/card.types";
import type { CardPlayer, LineKind } from "@/src/types/document.types";

/** In yards per second squared. With a receiver's top speed, 40 yards take 5 seconds in pads. */
export const ACCELERATION = 8;
export const DECELERATION = 14;

/** In yards per second. */
const TOP_SPEEDS: Record<PlayerRole, number> = {
  center: 6,
  guard: 6.5,
  tackle: 6,
  quarterback: 7,
  runningBack: 8.5,
  tightEnd: 7.5,
  wideReceiver: 9,
  defensiveLineman: 6,
  linebacker: 7.5,
  cornerback: 9,
  nickelback: 8.5,
  safety: 8.5,
  kicker: 6,
  holder: 7,
  returner: 9,
  specialist: 8,
};

/** The share of his top speed at which a player carries out each kind of assignment. */
const EFFORT_RATIOS: Record<LineKind, number> = {
  route: 1,
  blitz: 1,
  stunt: 0.9,
  block: 0.9,
  motion: 0.7,
  coverage: 0.65,
};

export function getTopSpeed({ role }: CardPlayer): number {
  return Object.hasOwn(TOP_SPEEDS, role) ? TOP_SPEEDS[role as PlayerRole] : TOP_SPEEDS.specialist;
}

export function getAssignmentSpeed(player: CardPlayer, kind: LineKind): number {
  return getTopSpeed(player) * EFFORT_RATIOS[kind];
}
