import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import {
  addCurve,
  addDelayedCarry,
  addDropBack,
  addFakeAway,
  addRunFake,
  addThrow,
  getCatchPoint,
  listCarryStages,
  listFirstSteps,
  OUTSIDE_HOLE_X,
  type Hole,
} from "@/src/domain/plays/backfield-paths";
import { isFirstLevel } from "@/src/domain/plays/block-target";
import { allowPoints, requirePoints, type PathStage } from "@/src/domain/plays/find-path";
import type { BlockingPlan } from "@/src/domain/plays/key-blocks";
import {
  addBlock,
  addLine,
  addRoute,
  listTeammates,
  type BlockAssignment,
  type PlaySketch,
} from "@/src/domain/plays/play-sketch";
import { getMotionPath } from "@/src/domain/plays/route-path";
import { planRunBlocking } from "@/src/domain/plays/run-blocking";
import { getRunRoles, type RunRoles } from "@/src/domain/plays/run-roles";
import { separateCarryFromBlocks } from "@/src/domain/plays/separate-carry";
import type { RunConcept } from "@/src/domain/presets/concepts/concept.types";
import type { Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer } from "@/src/types/document.types";

const SHORT_YARDAGE_Y = 4.5;
const WING_MIN_Y = -4.5;

function addJetMotion(sketch: PlaySketch, runner: CardPlayer): Point {
  const teammates = listTeammates(sketch, runner);
  const points = getMotionPath("jet", { start: runner, side: -1, teammates });
  addLine(sketch, runner, "motion", points, { presetKey: "motion:jet" });
  return points[points.length - 1]!;
}

/** Takes a wing or an offset back behind the quarterback and the backs, to where he can catch a pitch. */
function getWingLoop(sketch: PlaySketch, wing: CardPlayer): { stages: PathStage[]; end: Point } {
  const backfield = sketch.offense.filter(({ x }) => Math.abs(x) < 3);
  const end = { x: 0, y: Math.min(-5, ...backfield.map(({ y }) => y)) - 1.5 };
  return { stages: [requirePoints({ x: wing.x * 0.55, y: end.y + 0.8 }), requirePoints(end)], end };
}

function addCarry(
  sketch: PlaySketch,
  concept: RunConcept,
  carrier: CardPlayer,
  hole: Hole,
): ActionLine {
  if (concept.carrier === "jetRunner") {
    const start = addJetMotion(sketch, carrier);
    return addCurve(sketch, carrier, "carry", listCarryStages(sketch, start, hole), start);
  }
  const isBesideQuarterback =
    carrier.x < 0 && carrier.y >= Math.min(WING_MIN_Y, sketch.formation.quarterback!.y);
  if (concept.action === "toss" && isBesideQuarterback) {
    const { stages, end } = getWingLoop(sketch, carrier);
    const bend = requirePoints({ x: hole.holeX - 1.2, y: end.y + 1.5 });
    return addCurve(sketch, carrier, "carry", [
      ...stages,
      ...(hole.holeX < OUTSIDE_HOLE_X ? [bend] : []),
      ...listCarryStages(sketch, end, hole).slice(1),
    ]);
  }
  if (concept.scheme === "wedge") {
    return addCurve(
      sketch,
      carrier,
      "carry",
      listCarryStages(sketch, carrier, hole, SHORT_YARDAGE_Y),
    );
  }
  if (concept.action === "counter") {
    // A back level with the pullers' lanes steps back as well as away, to stay behind them.
    const isInPullLane = sketch.formation.quarterbackAlignment === "underCenter" && carrier.y > -7;
    const step = { x: carrier.x - 1.9, y: carrier.y + (isInPullLane ? -1.4 : 1.2) };
    return addDelayedCarry(sketch, carrier, step, hole);
  }
  if (concept.action === "draw" && carrier === sketch.formation.quarterback) {
    return addDelayedCarry(sketch, carrier, { x: carrier.x + 1.6, y: carrier.y - 2.3 }, hole);
  }
  return addCurve(sketch, carrier, "carry", listCarryStages(sketch, carrier, hole));
}

/** The quarterback attacks the last read, and the pitch man stays wider and deeper. */
function addOption(sketch: PlaySketch, plan: BlockingPlan, roles: RunRoles): void {
  const { quarterback, carrier, pitchMan } = roles;
  const keyX = plan.readDefenders[plan.readDefenders.length - 1]?.x ?? 0;
  const keepX = Math.max(keyX, sketch.formation.right.edgeX) + 2.5;
  const pitchPoint = { x: keepX - 2.5, y: -3.75 };
  addCurve(sketch, quarterback, quarterback === carrier ? "carry" : "fake", [
    listFirstSteps(quarterback, keepX),
    requirePoints(pitchPoint),
    requirePoints({ x: keepX, y: -1 }),
    requirePoints({ x: keepX + 0.5, y: 3 }, { x: keepX - 0.5, y: 3 }),
  ]);
  if (!pitchMan) return;
  const isWing = !sketch.formation.backs.includes(pitchMan);
  const catchPoint = { x: keepX + 1.5, y: -6 };
  addCurve(sketch, pitchMan, "route", [
    ...(isWing ? getWingLoop(sketch, pitchMan).stages : [listFirstSteps(pitchMan, keepX)]),
    requirePoints({ x: keepX - 3, y: -7 }),
    requirePoints(catchPoint),
    requirePoints({ x: keepX + 5.5, y: -1 }, { x: keepX + 7, y: -3.5 }),
  ]);
  // The pitch starts on the quarterback's path, so it belongs to no player.
  const pitch = addLine(sketch, quarterback, "ballFlight", [pitchPoint, catchPoint]);
  delete pitch.playerSlotId;
}

function addZoneReadKeep(sketch: PlaySketch, plan: BlockingPlan, quarterback: CardPlayer): void {
  const keepX = Math.min(plan.readDefenders[0]?.x ?? 0, sketch.formation.left.edgeX) - 2.5;
  addCurve(sketch, quarterback, "fake", [
    allowPoints({ x: quarterback.x - 2, y: quarterback.y - 1.4 }),
    requirePoints({ x: keepX + 2.5, y: -5.2 }, { x: keepX + 2.5, y: -4 }),
    requirePoints({ x: keepX, y: 0.5 }, { x: keepX - 1, y: 0.5 }),
  ]);
}

/** The back crosses in front of the quarterback and runs outside the defender who is read. */
function addSweepPath(sketch: PlaySketch, plan: BlockingPlan, back: CardPlayer): void {
  const sweepX = Math.max(plan.readDefenders[0]?.x ?? 0, sketch.formation.right.edgeX) + 3;
  addCurve(sketch, back, "fake", [
    listFirstSteps(back, sweepX),
    requirePoints({ x: sweepX - 3, y: -4.6 }, { x: sweepX - 2, y: -5.4 }),
    requirePoints(...[0, 1.5, 3].map((offset) => ({ x: sweepX + offset, y: -0.5 }))),
  ]);
}

function addQuarterbackAction(
  sketch: PlaySketch,
  concept: RunConcept,
  plan: BlockingPlan,
  { quarterback, passReceiver }: RunRoles,
  carry: ActionLine,
): void {
  if (concept.passOption && passReceiver) {
    const route = addRoute(sketch, passReceiver, concept.passOption.route, 1);
    addThrow(sketch, quarterback, getCatchPoint(route));
  } else if (concept.action === "toss") {
    const minimumX = plan.holeX >= OUTSIDE_HOLE_X ? 3 : -Infinity;
    const catchPoint = carry.points.slice(1).find(({ x }) => x >= minimumX) ?? carry.points[1]!;
    addThrow(sketch, quarterback, catchPoint);
  } else if (concept.action === "zoneRead") {
    addZoneReadKeep(sketch, plan, quarterback);
  } else if (concept.action === "draw") {
    addDropBack(sketch, quarterback);
  } else {
    addFakeAway(sketch, quarterback, -1);
  }
}

/** Lines with the fewest possible paths are drawn first, so that the others find room around them. */
function getDrawingOrder({ blocker, blockId, target }: BlockAssignment): number {
  if (blockId === "kick") return 2;
  if (blockId === "wrap") return 3;
  if (!isOnLine(blocker)) return 4;
  return target && isFirstLevel(target) ? 0 : 1;
}

export function drawRun(sketch: PlaySketch, concept: RunConcept, quarterback: CardPlayer): void {
  const roles = getRunRoles(sketch.formation, concept, quarterback);
  const plan = planRunBlocking(sketch, concept, roles);
  const { action } = concept;
  const assignments = [...plan.assignments].sort(
    (first, second) => getDrawingOrder(first) - getDrawingOrder(second),
  );
  for (const assignment of assignments) addBlock(sketch, assignment);
  if (action !== "speedOption") {
    const carry = addCarry(sketch, concept, roles.carrier, plan);
    separateCarryFromBlocks(carry, sketch.lines);
    if (action !== "tripleOption" && roles.carrier !== quarterback) {
      addQuarterbackAction(sketch, concept, plan, roles, carry);
    }
  }
  if (action === "speedOption" || action === "tripleOption") addOption(sketch, plan, roles);
  if (action === "powerRead" && roles.pitchMan) addSweepPath(sketch, plan, roles.pitchMan);
  for (const back of roles.fakingBacks) {
    // The fullback of a sweep fills for the pulling guard.
    if (concept.carrier === "backsideBack") addRunFake(sketch, back, -1);
    else addFakeAway(sketch, back, concept.carrier === "shallowestBack" ? 1 : -1);
  }
  // The heavy line of the carrier goes under the blocks that share its hole.
  sketch.lines.sort(
    (first, second) => Number(second.purpose === "carry") - Number(first.purpose === "carry"),
  );
}
