import { addDropBack, addThrow, getCatchPoint } from "@/src/domain/plays/backfield-paths";
import { isFirstLevel } from "@/src/domain/plays/block-target";
import { addProtection } from "@/src/domain/plays/draw-pass";
import { findInnermostSlot, listEligibleReceivers } from "@/src/domain/plays/formation-needs";
import {
  addAssignment,
  assignNearest,
  assignPerimeter,
  createBlockingPlan,
  findSecondLevel,
  type BlockingPlan,
} from "@/src/domain/plays/key-blocks";
import { addBlock, addRoute, type PlaySketch } from "@/src/domain/plays/play-sketch";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { ScreenConcept } from "@/src/domain/presets/concepts/concept.types";
import type { CardPlayer } from "@/src/types/document.types";

const SCREEN_LANE_X = 8;

function findScreenReceiver(sketch: PlaySketch, { route }: ScreenConcept): CardPlayer | undefined {
  const { backs, right } = sketch.formation;
  if (route === "slip") return findLowestCost(backs, (back) => back.y - back.x);
  return route === "bubble" ? findInnermostSlot(right) : listEligibleReceivers(right)[0];
}

/** The receivers beside the catch block from the outside in, starting with the corner. */
function assignReceiverBlocks(plan: BlockingPlan, screenReceiver: CardPlayer): void {
  const { right } = plan.sketch.formation;
  const blockers = right.receivers
    .map(({ player }) => player)
    .filter((player) => player !== screenReceiver);
  const outermostDefenders = plan.freeDefenders
    .filter((defender) => !isFirstLevel(defender))
    .sort((first, second) => second.x - second.y - (first.x - first.y))
    .slice(0, blockers.length);
  assignNearest(plan, blockers, outermostDefenders, "stalk");
}

/** `linemen` release in order, each to the free defender nearest the lane of the screen. */
function assignReleasingLinemen(plan: BlockingPlan, linemen: CardPlayer[], laneX: number): void {
  linemen.forEach((blocker, index) => {
    const target = findSecondLevel(plan, { x: laneX - index * 4, y: 4 });
    // With nobody left on the screen's side of him, a lineman stays in protection.
    if (!target || target.x < blocker.x - 2) return;
    const isFlatRelease = index === 0 && target.x > blocker.x + 3;
    addAssignment(plan, {
      blocker,
      blockId: isFlatRelease ? "wrap" : "climb",
      target,
      holeX: plan.holeX,
    });
  });
}

export function drawScreen(
  sketch: PlaySketch,
  concept: ScreenConcept,
  quarterback: CardPlayer,
): void {
  const { left, right, linemen } = sketch.formation;
  const screenReceiver = findScreenReceiver(sketch, concept);
  if (!screenReceiver) return;
  const route = addRoute(sketch, screenReceiver, concept.route, 1);
  const plan = createBlockingPlan(sketch, Math.max(SCREEN_LANE_X, right.edgeX + 2));
  const playsideFirst = [...linemen].reverse();
  if (concept.route === "slip") {
    assignReleasingLinemen(plan, playsideFirst.slice(1, 4), plan.holeX + 2);
  } else {
    assignReceiverBlocks(plan, screenReceiver);
    assignPerimeter(
      plan,
      left.detached.map(({ player }) => player),
    );
  }
  if (concept.route === "tunnel") {
    // With no receiver beside the catch, the tackle has the corner.
    const laneX = right.receivers.length > 1 ? plan.holeX : screenReceiver.x;
    assignReleasingLinemen(plan, playsideFirst.slice(0, 1), laneX);
  }
  for (const assignment of plan.assignments) addBlock(sketch, assignment);
  for (const side of concept.route === "slip" ? [left, right] : []) {
    for (const player of listEligibleReceivers(side)) addRoute(sketch, player, "go", side.sign);
  }
  addProtection(sketch);
  if (concept.route === "bubble") addThrow(sketch, quarterback, getCatchPoint(route));
  else if (concept.route === "now")
    addThrow(sketch, quarterback, route.points[route.points.length - 1]!);
  else addDropBack(sketch, quarterback);
}
