/** Divides the front among the linemen, tight ends and wings who do not pull. The play side is +x. */
import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { isFirstLevel } from "@/src/domain/plays/block-target";
import {
  addAssignment,
  assignNearest,
  isInBox,
  listDefensiveLine,
  type BlockingPlan,
} from "@/src/domain/plays/key-blocks";
import { findLowestCost, isInBackfield } from "@/src/domain/plays/player-positions";
import type { BlockId } from "@/src/domain/presets/blocks";
import type { BlockingScheme, RunConcept } from "@/src/domain/presets/concepts/concept.types";
import type { CardPlayer } from "@/src/types/document.types";
import { solveAssignment } from "@/src/utils/assignment.util";

type SchemeRules = {
  /** How far toward the play side a blocker looks for a lineman, and for a linebacker. */
  lineLean: number;
  climbLean: number;
  /** What blocking the back-side end is worth. Zone schemes leave him to the quarterback's fake. */
  backsideEndValue: number;
};

const SCHEME_RULES: Record<BlockingScheme, SchemeRules> = {
  zone: { lineLean: 0.6, climbLean: 0.5, backsideEndValue: 45 },
  reach: { lineLean: 1, climbLean: 1.5, backsideEndValue: 20 },
  gap: { lineLean: -0.9, climbLean: -2.5, backsideEndValue: 45 },
  trap: { lineLean: -0.9, climbLean: -0.5, backsideEndValue: 30 },
  man: { lineLean: 0, climbLean: -0.3, backsideEndValue: 52 },
  wedge: { lineLean: 0, climbLean: 0, backsideEndValue: 45 },
};

const LINEMAN_VALUE = 120;
const LINEBACKER_VALUE = 70;
/** A defender is worth this much less for each yard between him and the hole. */
const VALUE_LOST_PER_YARD = 3;
const UNREACHABLE_COST = 1000;
/** The cost of leaving a blocker without a defender when he cannot double-team instead. */
const SPARE_BLOCKER_COST = 60;
const MAX_REACH = 3;
const MAX_DOWN_BLOCK = 3.5;
const MAX_CLIMB_PLAYSIDE = 5;
const MAX_CLIMB_BACKSIDE = 8;
const MAX_WING_CLIMB_BACKSIDE = 4.5;
const MAX_DOUBLE_TEAM_DISTANCE = 2.5;

function isOutside(defender: CardPlayer, blocker: CardPlayer): boolean {
  return (defender.x - blocker.x) * Math.sign(blocker.x) > 0.5;
}

/** Negative when the block is worth making: its difficulty minus the defender's threat. */
function getBlockCost(
  plan: BlockingPlan,
  concept: RunConcept,
  blocker: CardPlayer,
  defender: CardPlayer,
  isBacksideEnd: boolean,
): number {
  const rules = SCHEME_RULES[concept.scheme];
  const dx = defender.x - blocker.x;
  const distanceDiscount = VALUE_LOST_PER_YARD * Math.abs(defender.x - plan.holeX);
  if (isFirstLevel(defender)) {
    if (dx > MAX_REACH || dx < -MAX_DOWN_BLOCK) return UNREACHABLE_COST;
    if (concept.scheme === "wedge" && isOutside(defender, blocker)) return UNREACHABLE_COST;
    // The back side of a zone scheme never turns back for a defender.
    if (rules.lineLean > 0 && blocker.x <= 0 && dx < -1) return UNREACHABLE_COST;
    const wingCost = isOnLine(blocker) ? 0 : 3 + 2 * dx ** 2;
    const isOutsideTrap = concept.scheme === "trap" && defender.x > plan.holeX + 1.5;
    const value =
      isBacksideEnd || isOutsideTrap ? rules.backsideEndValue : LINEMAN_VALUE - distanceDiscount;
    return 1.5 * (dx - rules.lineLean) ** 2 + wingCost - value;
  }
  if (!canClimb(concept)) return UNREACHABLE_COST;
  const maxBacksideClimb = isOnLine(blocker) ? MAX_CLIMB_BACKSIDE : MAX_WING_CLIMB_BACKSIDE;
  if (!isInBox(plan.sketch, defender) || dx > MAX_CLIMB_PLAYSIDE || dx < -maxBacksideClimb) {
    // Worth nothing in itself, so it only orders the blockers whom the box leaves free.
    return 1 + 0.25 * dx ** 2;
  }
  return 0.35 * (dx - rules.climbLean) ** 2 - (LINEBACKER_VALUE - distanceDiscount);
}

function canClimb(concept: RunConcept): boolean {
  return concept.scheme !== "wedge" && !concept.passOption;
}

function getLineBlockId(concept: RunConcept, blocker: CardPlayer, target: CardPlayer): BlockId {
  if (concept.scheme === "wedge") return "wedge";
  if (!isFirstLevel(target)) return "climb";
  if (target.x < blocker.x - 0.5) return "down";
  return concept.scheme === "zone" || concept.scheme === "reach" ? concept.scheme : "base";
}

/** The linemen next to `blocker` whom exactly one neighbor blocks, the best first. */
function listDoubleTeamTargets(
  plan: BlockingPlan,
  blocker: CardPlayer,
  maxDistance: number,
): CardPlayer[] {
  const candidates = plan.assignments.flatMap(({ blocker: neighbor, blockId, target }) => {
    if (!target || !isFirstLevel(target) || blockId === "kick") return [];
    if (isInBackfield(neighbor) || Math.abs(neighbor.x - target.x) > MAX_DOWN_BLOCK) return [];
    const blockCount = plan.assignments.filter(
      (other) => other.target === target || other.comboTarget === target,
    ).length;
    return blockCount === 1 && Math.abs(target.x - blocker.x) <= maxDistance ? [target] : [];
  });
  const getCost = ({ x }: CardPlayer): number =>
    Math.abs(x - blocker.x) + Math.abs(x - plan.holeX) / 10;
  return candidates.sort((first, second) => getCost(first) - getCost(second));
}

/** A lineman on his way to a linebacker first helps his neighbor on the defender between them. */
export function addComboBlocks(plan: BlockingPlan, blockers: CardPlayer[]): void {
  for (const assignment of plan.assignments) {
    const { blocker, blockId, target } = assignment;
    if (blockId !== "climb" || !target || !blockers.includes(blocker) || !isOnLine(blocker))
      continue;
    const [comboTarget] = listDoubleTeamTargets(plan, blocker, 2);
    if (!comboTarget || comboTarget.x === blocker.x) continue;
    // He cannot work off the double team to a linebacker who is on his other side.
    const towardDoubleTeam = Math.sign(comboTarget.x - blocker.x);
    if ((target.x - blocker.x) * towardDoubleTeam >= -1) {
      Object.assign(assignment, { blockId: "combo", comboTarget });
    }
  }
}

function listUnassigned(plan: BlockingPlan, blockers: CardPlayer[]): CardPlayer[] {
  return blockers.filter((player) => plan.assignments.every(({ blocker }) => blocker !== player));
}

/** Blockers whom the box leaves free double-team where the scheme does, else go downfield. */
export function assignSpareBlockers(
  plan: BlockingPlan,
  concept: RunConcept,
  blockers: CardPlayer[],
): void {
  for (const blocker of concept.hasDoubleTeams ? listUnassigned(plan, blockers) : []) {
    const target = listDoubleTeamTargets(plan, blocker, MAX_DOUBLE_TEAM_DISTANCE).find(
      (defender) => concept.scheme !== "wedge" || !isOutside(defender, blocker),
    );
    if (!target || !isOnLine(blocker)) continue;
    addAssignment(plan, { blocker, blockId: getLineBlockId(concept, blocker, target), target });
  }
  const { linemen } = plan.sketch.formation;
  const downfieldBlockers = listUnassigned(plan, blockers).filter(
    (blocker) => !concept.passOption || !linemen.includes(blocker),
  );
  const secondLevel = plan.freeDefenders.filter((defender) => !isFirstLevel(defender));
  assignNearest(plan, downfieldBlockers, secondLevel, "climb");
  const blockable = plan.sketch.defenders.filter((other) => !plan.readDefenders.includes(other));
  for (const blocker of listUnassigned(plan, blockers)) {
    const target = findLowestCost(blockable, (defender) => getDistance(defender, blocker));
    addAssignment(plan, { blocker, blockId: "base", target });
  }
}

export function assignLineBlocks(
  plan: BlockingPlan,
  concept: RunConcept,
  players: CardPlayer[],
): void {
  const blockers = listUnassigned(plan, players);
  const { sketch } = plan;
  const defenders = plan.freeDefenders;
  const backsideEnd = listDefensiveLine(sketch).find(({ x }) => x <= sketch.formation.left.tackleX);
  const isBacksideEnd = (defender: CardPlayer): boolean => defender === backsideEnd;
  const canDoubleTeam = (blocker: CardPlayer): boolean =>
    concept.hasDoubleTeams &&
    isOnLine(blocker) &&
    defenders.some(
      (other) => isFirstLevel(other) && Math.abs(other.x - blocker.x) <= MAX_DOUBLE_TEAM_DISTANCE,
    );
  const costs = blockers.map((blocker) => [
    ...defenders.map((other) => getBlockCost(plan, concept, blocker, other, isBacksideEnd(other))),
    ...blockers.map(() => (canDoubleTeam(blocker) ? 0 : SPARE_BLOCKER_COST)),
  ]);
  solveAssignment(costs).forEach((column, row) => {
    const blocker = blockers[row]!;
    const target = defenders[column];
    if (!target) return;
    addAssignment(plan, { blocker, blockId: getLineBlockId(concept, blocker, target), target });
  });
}
