import type { FormationAnalysis, Receiver } from "@/src/domain/alignment/analyze-formation";
import {
  findUnit,
  isAtLineDepth,
  isDefensiveBack,
  isDefensiveLineman,
  LINEBACKER_DEPTH,
  type Defender,
} from "@/src/domain/alignment/defender";
import { MAN_LEVERAGE, MAN_SAFETY_DEPTH, moveDefender } from "@/src/domain/alignment/secondary";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { PlayerSlot } from "@/src/types/document.types";
import { solveAssignment } from "@/src/utils/assignment.util";

/** A back has no `receiver`. */
type Target = { player: PlayerSlot; receiver?: Receiver };

/** Costs are in square yards of lateral distance. */
const MISMATCH_COST = 100;
const LINEMAN_COST = 150;
const SAFETY_ON_BACK_COST = 80;
const ON_LINE_ON_BACK_COST = 30;
/** Added for everyone but a safety, so that no safety is left over while a linebacker covers. */
const NON_SAFETY_COST = 3000;
/** A defender who is farther than this from an attached receiver moves over him. */
const MAX_ATTACHED_OFFSET = 4;

function getMatchCost(defender: Defender, { player, receiver }: Target): number {
  const isSafety = defender.role === "safety";
  const isMismatch = receiver?.alignment === "detached" && !isDefensiveBack(defender);
  return (
    (defender.x - player.x) ** 2 +
    (isMismatch ? MISMATCH_COST : 0) +
    (isDefensiveLineman(defender) ? LINEMAN_COST : 0) +
    (isSafety && !receiver ? SAFETY_ON_BACK_COST : 0) +
    (isAtLineDepth(defender) && !receiver ? ON_LINE_ON_BACK_COST : 0) +
    (isSafety ? 0 : NON_SAFETY_COST)
  );
}

function alignOnTarget(formation: FormationAnalysis, defender: Defender, target: Target): void {
  const { player, receiver } = target;
  const isSafety = defender.role === "safety";
  if (!receiver) {
    const x = clampValue(defender.x, formation.left.tackleX, formation.right.tackleX);
    if (isSafety) moveDefender(defender, { x, y: MAN_SAFETY_DEPTH });
  } else if (receiver.alignment === "detached") {
    const x = player.x - formation[receiver.side].sign * MAN_LEVERAGE;
    moveDefender(defender, { x, y: LINEBACKER_DEPTH });
  } else if (isSafety) {
    moveDefender(defender, { x: player.x, y: MAN_SAFETY_DEPTH });
  } else if (Math.abs(defender.x - player.x) > MAX_ATTACHED_OFFSET) {
    moveDefender(defender, { x: player.x, y: LINEBACKER_DEPTH });
  }
}

/** Gives each corner of `pool` the widest receiver of his side, and returns the other targets. */
function matchCorners(formation: FormationAnalysis, pool: Defender[]): Target[] {
  const receivers = formation.receivers.filter((receiver) => receiver.isEligible);
  const targets = receivers.filter((receiver) => {
    const isStrong = receiver.side === formation.passStrong.direction;
    const corner = findUnit(pool, isStrong ? "passStrongCorner" : "passWeakCorner");
    if (!corner || receiver.number > 1) return true;
    corner.assignment = { type: "man", target: receiver.player };
    return false;
  });
  return [
    ...targets.map((receiver) => ({ player: receiver.player, receiver })),
    ...formation.backs.map((player) => ({ player })),
  ];
}

/** Matches `pool` to the eligibles. With too few defenders, the backs are left uncovered. */
export function matchManCoverage(formation: FormationAnalysis, pool: Defender[]): void {
  const openTargets = matchCorners(formation, pool);
  const defenders = pool.filter((defender) => !defender.assignment);
  const targets = openTargets.slice(0, defenders.length);
  const defenderIndexes = solveAssignment(
    targets.map((target) => defenders.map((defender) => getMatchCost(defender, target))),
  );
  targets.forEach((target, targetIndex) => {
    const defender = defenders[defenderIndexes[targetIndex] ?? -1];
    if (!defender) return;
    defender.assignment = { type: "man", target: target.player };
    alignOnTarget(formation, defender, target);
  });
}
