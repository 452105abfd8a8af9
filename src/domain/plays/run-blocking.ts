import { clampValue } from "@/src/domain/geometry/geometry.util";
import { OUTSIDE_HOLE_X } from "@/src/domain/plays/backfield-paths";
import { isFirstLevel } from "@/src/domain/plays/block-target";
import {
  addAssignment,
  addRead,
  assignKeyBlock,
  assignPerimeter,
  createBlockingPlan,
  EDGE_CLEARANCE,
  findSecondLevel,
  isInBox,
  listDefensiveLine,
  type BlockingPlan,
} from "@/src/domain/plays/key-blocks";
import {
  addComboBlocks,
  assignLineBlocks,
  assignSpareBlockers,
} from "@/src/domain/plays/line-blocks";
import type { BlockAssignment, PlaySketch } from "@/src/domain/plays/play-sketch";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { RunRoles } from "@/src/domain/plays/run-roles";
import type { KeyBlock, RunConcept } from "@/src/domain/presets/concepts/concept.types";
import type { CardPlayer } from "@/src/types/document.types";

/** Blocks on linemen come first, because they move the hole that the others lead through. */
const KEY_BLOCK_ORDER: KeyBlock[] = ["kickOut", "trap", "backsideEnd", "alley", "linebacker"];

const INSIDE_GAP_XS = [1, 3];
const DEEP_SAFETY_Y = 9;
const MAX_CRACK_DISTANCE = 10;
const POINT_OF_ATTACK_HALF_WIDTH = 3;

function addReads(plan: BlockingPlan, { action }: RunConcept): void {
  const defensiveLine = listDefensiveLine(plan.sketch);
  const { left, right } = plan.sketch.formation;
  if (action === "zoneRead") {
    // A lineman inside the back-side tackle is too close to the handoff to be read.
    addRead(
      plan,
      defensiveLine.find(({ x }) => x <= left.tackleX + 0.5),
    );
  }
  const end = defensiveLine[defensiveLine.length - 1];
  // An end inside the tackle is too close to the quarterback's path to be read on Power Read.
  const isEndReadable = end !== undefined && end.x >= right.tackleX;
  if (action === "speedOption" || (action === "powerRead" && isEndReadable)) addRead(plan, end);
  if (action === "tripleOption") {
    // The first lineman on or outside the tackle is the dive key, and the next is the pitch key.
    const keys = defensiveLine.filter((defender) => defender.x >= right.tackleX - 0.5);
    keys.slice(0, 2).forEach((key) => addRead(plan, key));
  }
}

/**
 * A run around the end stays outside the last blocker and the last lineman. An inside run with
 * man blocking takes whichever play-side gap has no lineman in it.
 */
function getInitialHoleX(
  sketch: PlaySketch,
  { holeX, scheme, action }: RunConcept,
  roles: RunRoles,
): number {
  const defensiveLine = listDefensiveLine(sketch);
  const endX = defensiveLine[defensiveLine.length - 1]?.x ?? 0;
  if (holeX >= OUTSIDE_HOLE_X) {
    return Math.max(holeX, Math.max(sketch.formation.right.edgeX, endX) + EDGE_CLEARANCE);
  }
  if (action === "powerRead") {
    // The quarterback stays well inside an end whom he reads, and goes outside one who is blocked down.
    const { tackleX } = sketch.formation.right;
    return endX >= tackleX ? clampValue(endX - 3, 1, holeX) : tackleX + 1;
  }
  if (scheme === "gap" && roles.keyBlockers.every(({ keyBlock }) => keyBlock !== "kickOut")) {
    // Without a kick-out the last man on the line turns the end out, and the run goes inside him.
    return clampValue(endX - 1.5, 3, holeX);
  }
  if (scheme !== "man") return holeX;
  const isOpen = (gapX: number): boolean =>
    defensiveLine.every(({ x }) => Math.abs(x - gapX) > 0.5);
  return [holeX, ...INSIDE_GAP_XS].find(isOpen) ?? holeX;
}

/** Pullers and backs can turn to any lineman; a climbing lineman or wing only to a near one. */
function canTurnTo({ blocker, blockId, target }: BlockAssignment, lineman: CardPlayer): boolean {
  if (!target || isFirstLevel(target) || blockId === "stalk") return false;
  return blockId !== "climb" || Math.abs(blocker.x - lineman.x) <= 2.5;
}

/** A loaded front can leave a lineman free at the hole. He is blocked before anyone deeper is. */
function blockFreeLinemen(plan: BlockingPlan): void {
  const getHoleDistance = ({ x, y }: CardPlayer): number => Math.hypot(x - plan.holeX, y);
  const freeLinemen = listDefensiveLine(plan.sketch)
    .filter((lineman) => plan.freeDefenders.includes(lineman) && lineman.x > 0)
    .filter(({ x }) => Math.abs(x - plan.holeX) <= POINT_OF_ATTACK_HALF_WIDTH)
    // The kick-out walls off everyone outside its defender.
    .filter(({ x }) => x < (plan.kickOutX ?? Infinity))
    .sort((first, second) => getHoleDistance(first) - getHoleDistance(second));
  for (const lineman of freeLinemen) {
    const assignment = findLowestCost(
      plan.assignments.filter((candidate) => canTurnTo(candidate, lineman)),
      ({ target }) => -getHoleDistance(target!),
    );
    if (!assignment) continue;
    const { blocker, blockId, holeX, target } = assignment;
    plan.freeDefenders = [...plan.freeDefenders, target!];
    const isClimbing = blockId === "climb";
    plan.assignments.splice(plan.assignments.indexOf(assignment), 1);
    addAssignment(plan, {
      blocker,
      blockId: isClimbing ? "base" : blockId,
      target: lineman,
      holeX,
    });
  }
}

/** A play-side slot leaves a deep safety for a linebacker who would be free at the hole. */
function crackFreeLinebacker(plan: BlockingPlan): void {
  const linebacker = findSecondLevel(plan, { x: plan.holeX, y: 0 });
  if (!linebacker || linebacker.x <= 0 || !isInBox(plan.sketch, linebacker)) return;
  const stalks = plan.assignments.filter(
    ({ blocker, blockId, target }) =>
      blockId === "stalk" &&
      target !== undefined &&
      target.y >= DEEP_SAFETY_Y &&
      target.role !== "cornerback" &&
      blocker.x > linebacker.x &&
      blocker.x - linebacker.x <= MAX_CRACK_DISTANCE,
  );
  const stalk = findLowestCost(stalks, ({ blocker }) => blocker.x);
  if (stalk) stalk.target = linebacker;
}

/** Chooses every blocker's defender for `concept` against the defenders of `sketch`. */
export function planRunBlocking(
  sketch: PlaySketch,
  concept: RunConcept,
  roles: RunRoles,
): BlockingPlan {
  const { quarterback, carrier, pitchMan, passReceiver, keyBlockers, fakingBacks } = roles;
  const { backs, left, right } = sketch.formation;
  const ballHandlers = [quarterback, carrier, pitchMan, passReceiver, ...fakingBacks];
  const blockers = sketch.offense.filter((player) => !ballHandlers.includes(player));
  const isDetached = (player: CardPlayer): boolean =>
    [...left.detached, ...right.detached].some((receiver) => receiver.player === player);

  const plan = createBlockingPlan(sketch, getInitialHoleX(sketch, concept, roles));
  addReads(plan, concept);
  const hasKickOut = keyBlockers.some(({ keyBlock }) => keyBlock === "kickOut");
  assignPerimeter(plan, blockers.filter(isDetached), hasKickOut);
  for (const keyBlock of KEY_BLOCK_ORDER) {
    for (const keyBlocker of keyBlockers) {
      if (keyBlocker.keyBlock === keyBlock) assignKeyBlock(plan, keyBlocker.blocker, keyBlock);
    }
  }
  const lineBlockers = blockers.filter((player) => !isDetached(player) && !backs.includes(player));
  assignLineBlocks(plan, concept, lineBlockers);
  assignSpareBlockers(plan, concept, blockers);
  blockFreeLinemen(plan);
  // An option or a run-pass option leaves a linebacker free for the quarterback to read.
  if (!pitchMan && !passReceiver) crackFreeLinebacker(plan);
  if (concept.hasDoubleTeams) addComboBlocks(plan, lineBlockers);
  return plan;
}
