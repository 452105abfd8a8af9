/** Chooses the defenders of reads, pullers, lead backs and receivers, with the play side at +x. */
import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { isFirstLevel } from "@/src/domain/plays/block-target";
import { findWing } from "@/src/domain/plays/formation-needs";
import type { BlockAssignment, PlaySketch } from "@/src/domain/plays/play-sketch";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { BlockId } from "@/src/domain/presets/blocks";
import type { KeyBlock } from "@/src/domain/presets/concepts/concept.types";
import type { Point } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";
import { solveAssignment } from "@/src/utils/assignment.util";

/** The blocks chosen so far, and the defenders whom nobody blocks or reads yet. */
export type BlockingPlan = {
  sketch: PlaySketch;
  holeX: number;
  /** The x of the lineman who is kicked out or trapped. The play goes inside him. */
  kickOutX?: number;
  assignments: BlockAssignment[];
  readDefenders: CardPlayer[];
  freeDefenders: CardPlayer[];
};

const BOX_MARGIN = 3;
const BOX_DEPTH = 8;
const MAX_FORCE_DISTANCE = 9;
const MAX_KICK_OUT_WIDTH = 4.5;
/** How far outside the last blocker a path around the end crosses the line. */
export const EDGE_CLEARANCE = 1.5;
/** A trap takes the first lineman past the center's shade. */
const MIN_TRAP_X = 1.5;
export const OFF_TACKLE_X = 5;

export function createBlockingPlan(sketch: PlaySketch, holeX: number): BlockingPlan {
  return { sketch, holeX, assignments: [], readDefenders: [], freeDefenders: sketch.defenders };
}

export function isInBox({ formation }: PlaySketch, defender: Point): boolean {
  return (
    defender.y <= BOX_DEPTH &&
    defender.x <= formation.right.edgeX + BOX_MARGIN &&
    defender.x >= formation.left.edgeX - BOX_MARGIN
  );
}

/** The defenders on the line in the box, from the back side to the play side. */
export function listDefensiveLine(sketch: PlaySketch): CardPlayer[] {
  return sketch.defenders
    .filter((defender) => isFirstLevel(defender) && isInBox(sketch, defender))
    .sort((first, second) => first.x - second.x);
}

export function addAssignment(plan: BlockingPlan, assignment: BlockAssignment): void {
  plan.assignments.push(assignment);
  plan.freeDefenders = plan.freeDefenders.filter((defender) => defender !== assignment.target);
}

export function addRead(plan: BlockingPlan, defender: CardPlayer | undefined): void {
  if (!defender) return;
  plan.readDefenders.push(defender);
  plan.freeDefenders = plan.freeDefenders.filter((other) => other !== defender);
}

/** The free defender off the line who is nearest `point`. */
export function findSecondLevel(plan: BlockingPlan, point: Point): CardPlayer | undefined {
  const candidates = plan.freeDefenders.filter((defender) => !isFirstLevel(defender));
  return findLowestCost(candidates, (defender) => getDistance(defender, point));
}

/** The end man on the line, or the force defender when a teammate can block the end down. */
function findKickOutTarget(plan: BlockingPlan): CardPlayer | undefined {
  const { right } = plan.sketch.formation;
  const end = listDefensiveLine(plan.sketch).pop();
  const isSweep = plan.holeX > OFF_TACKLE_X;
  const edgeX = isSweep ? right.edgeX : (right.tightEnd?.player.x ?? right.tackleX);
  // On a sweep the wing pins even an end on his outside shoulder.
  if (end && end.x >= edgeX + (isSweep ? 1 : 0)) return end;
  const forcePoint = { x: edgeX + 3, y: 2 };
  const candidates = plan.freeDefenders.filter(
    (defender) =>
      !isFirstLevel(defender) &&
      defender.x > edgeX &&
      getDistance(defender, forcePoint) <= MAX_FORCE_DISTANCE,
  );
  return findLowestCost(candidates, (defender) => getDistance(defender, forcePoint));
}

function findKeyTarget(plan: BlockingPlan, keyBlock: KeyBlock): CardPlayer | undefined {
  const { sketch, holeX } = plan;
  switch (keyBlock) {
    case "kickOut":
      return findKickOutTarget(plan);
    case "trap":
      return listDefensiveLine(sketch).find((defender) => defender.x >= MIN_TRAP_X);
    case "backsideEnd":
      return listDefensiveLine(sketch)[0];
    case "linebacker":
      return (
        findSecondLevel(plan, { x: Math.min(holeX, 3.5), y: 4 }) ??
        findLowestCost(plan.freeDefenders, ({ x }) => Math.abs(x - holeX))
      );
    case "alley":
      return findSecondLevel(plan, { x: sketch.formation.right.edgeX + 5, y: 6 });
  }
}

function getKeyBlockId(blocker: CardPlayer, keyBlock: KeyBlock): BlockId {
  if (keyBlock === "kickOut" || keyBlock === "trap") return "kick";
  if (keyBlock === "backsideEnd") return "base";
  if (isOnLine(blocker)) return "wrap";
  return keyBlock === "alley" ? "arc" : "lead";
}

/**
 * A puller or a back whose defender is absent or taken leads on a linebacker instead, and against
 * a front with none left, on the free lineman nearest the hole.
 */
export function assignKeyBlock(plan: BlockingPlan, blocker: CardPlayer, keyBlock: KeyBlock): void {
  const target = findKeyTarget(plan, keyBlock);
  if (!target || !plan.freeDefenders.includes(target)) {
    if (keyBlock !== "linebacker") assignKeyBlock(plan, blocker, "linebacker");
    return;
  }
  const aroundEndX = plan.sketch.formation.right.edgeX + EDGE_CLEARANCE;
  const blockId = getKeyBlockId(blocker, keyBlock);
  let holeX = keyBlock === "alley" ? aroundEndX : Math.min(plan.holeX, aroundEndX);
  if (blockId === "kick") {
    // Inside an end who is over a wing, the only gap wide enough is the one off the tackle.
    const isOverWing = isFirstLevel(target) && findWing(plan.sketch.formation.right) !== undefined;
    holeX = Math.min(target.x - 1, isOverWing ? OFF_TACKLE_X : aroundEndX);
    // A trap or an off-tackle run goes just inside the kick-out, wherever that defender aligns.
    if (keyBlock === "trap" || plan.holeX >= OFF_TACKLE_X) plan.holeX = holeX;
    if (isFirstLevel(target)) plan.kickOutX = target.x;
  }
  const kickOutX = keyBlock === "linebacker" ? plan.kickOutX : undefined;
  // A puller turns up one gap inside the kick-out, which keeps his line off the kicker's.
  if (blockId === "wrap" && kickOutX !== undefined) holeX = Math.max(1, holeX - 2.5);
  addAssignment(plan, { blocker, blockId, target, holeX, kickOutX });
}

/** Gives each of `blockers` his own defender among `candidates`, by the lowest total distance. */
export function assignNearest(
  plan: BlockingPlan,
  blockers: CardPlayer[],
  candidates: CardPlayer[],
  blockId: BlockId,
): void {
  const unmatchedCost = 10_000;
  const costs = blockers.map((blocker) => [
    ...candidates.map(({ x, y }) => (x - blocker.x) ** 2 + 0.4 * (y - blocker.y) ** 2),
    ...blockers.map(() => unmatchedCost),
  ]);
  solveAssignment(costs).forEach((column, row) => {
    const target = candidates[column];
    if (target) addAssignment(plan, { blocker: blockers[row]!, blockId, target });
  });
}

/**
 * Detached receivers take the defenders over them. They leave the inside linebackers to the line
 * and, if `hasKickOut`, a force defender near the box to the kick-out.
 */
export function assignPerimeter(
  plan: BlockingPlan,
  receivers: CardPlayer[],
  hasKickOut = false,
): void {
  const { left, right } = plan.sketch.formation;
  const force = hasKickOut ? findKickOutTarget(plan) : undefined;
  const isKickedOut = (defender: CardPlayer): boolean =>
    defender === force && defender.x <= right.edgeX + MAX_KICK_OUT_WIDTH;
  const candidates = plan.freeDefenders.filter(
    (defender) =>
      !isInBox(plan.sketch, defender) ||
      (!isFirstLevel(defender) && (defender.x > right.edgeX + 1 || defender.x < left.edgeX - 1)),
  );
  assignNearest(
    plan,
    receivers,
    candidates.filter((defender) => !isKickedOut(defender)),
    "stalk",
  );
}
