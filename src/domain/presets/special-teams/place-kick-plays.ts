import {
  createPath,
  curveAt,
  getSide,
  getWidth,
  pointAt,
} from "@/src/domain/presets/special-teams/path-builders";
import type {
  SpecialTeamsPath,
  SpecialTeamsPlay,
} from "@/src/domain/presets/special-teams/special-teams.types";
import {
  FIELD_GOAL,
  FIELD_GOAL_BLOCK,
  SWINGING_GATE,
} from "@/src/domain/presets/special-teams/units";
import type { PlayerSlot } from "@/src/types/document.types";

const WING_WIDTH = 7.5;
const END_WIDTH = 6;
const EDGE_RUSHER_WIDTH = 10;

function blockInsideGap(player: PlayerSlot): SpecialTeamsPath {
  if (getWidth(player) === WING_WIDTH) {
    return createPath("block", pointAt(player.x + getSide(player) * 0.6, -0.4));
  }
  return createPath("block", pointAt(player.x - getSide(player) * 0.55, 0.8));
}

function kickFieldGoal(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") return [createPath("footwork", pointAt(-0.3, -7.2))];
  if (player.role === "holder") return [createPath("ballFlight", pointAt(1, -1), pointAt(0.6, 9))];
  return [blockInsideGap(player)];
}

function fakeFieldGoalPass(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") return [createPath("fake", curveAt(-3, -7), pointAt(-8, -5.5))];
  if (player.role === "holder") return [createPath("carry", curveAt(5, -8), pointAt(11, -6))];
  if (player.x === END_WIDTH) return [createPath("route", pointAt(6, 8), pointAt(14, 14))];
  if (player.x === WING_WIDTH) return [createPath("route", curveAt(10.5, 1), pointAt(17, 2.5))];
  return [blockInsideGap(player)];
}

function fakeFieldGoalSweep(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") {
    return [createPath("block", curveAt(5, -9), curveAt(12, -5), pointAt(15, 1))];
  }
  if (player.role === "holder") {
    return [createPath("carry", curveAt(7, -5.5), curveAt(11, -1), pointAt(12, 8))];
  }
  const isWing = getWidth(player) === WING_WIDTH;
  if (isWing && player.x < 0) return [blockInsideGap(player)];
  return [createPath("block", pointAt(player.x + 1, isWing ? 0.3 : 1))];
}

function throwGateScreen(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "holder") return [createPath("ballFlight", pointAt(-13.7, -3.8))];
  if (player.role === "kicker") return [createPath("fake", curveAt(3, -9.5), pointAt(9, -7))];
  if (player.role === "runningBack") return [createPath("carry", pointAt(-15, 7))];
  if (player.role === "wideReceiver") return [createPath("route", pointAt(18, 2), pointAt(12, 7))];
  const awayFromLane = player.role === "center" ? 0 : Math.sign(player.x + 15) * 0.6;
  return [createPath("block", pointAt(player.x + awayFromLane, 1.2))];
}

function createContain(player: PlayerSlot): SpecialTeamsPath {
  return createPath("rush", curveAt(getSide(player) * 10, -3), pointAt(getSide(player) * 6.5, -8));
}

/** Takes on the line at the inside gap, without penetrating. */
function createPush(player: PlayerSlot): SpecialTeamsPath {
  return createPath("block", pointAt(player.x - getSide(player) * 0.2, 0.15));
}

function coverWing(player: PlayerSlot): SpecialTeamsPath {
  return createPath("man", pointAt(getSide(player) * WING_WIDTH, -1.4));
}

function playFieldGoalSafe(player: PlayerSlot): SpecialTeamsPath[] {
  const side = getSide(player);
  if (getWidth(player) === EDGE_RUSHER_WIDTH) return [createContain(player)];
  if (player.y > 2) return [side < 0 ? coverWing(player) : createPath("drop", pointAt(12, 9))];
  if (player.x === 8) return [coverWing(player)];
  const isOverEnd = getWidth(player) === 5.5;
  return [isOverEnd ? createPath("man", pointAt(side * END_WIDTH, 0.1)) : createPush(player)];
}

function blockFieldGoalEdge(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.x === EDGE_RUSHER_WIDTH) {
    return [createPath("rush", curveAt(9.8, -3.8), pointAt(1.5, -6.6))];
  }
  if (player.x !== 8) return playFieldGoalSafe(player);
  return player.y > 2
    ? [createPath("man", pointAt(6.8, 3), pointAt(7.2, -1.4))]
    : [createPath("rush", curveAt(8.7, -2.7), curveAt(6.8, -3.9), pointAt(0.3, -5.3))];
}

function blockFieldGoalMiddle(player: PlayerSlot): SpecialTeamsPath[] {
  if (getWidth(player) > 3.5) return playFieldGoalSafe(player);
  const gapX = player.x - getSide(player) * 0.5;
  return [createPath("rush", curveAt(gapX, -1), pointAt(gapX * 0.75, -4.8))];
}

export const PLACE_KICK_PLAYS: SpecialTeamsPlay[] = [
  { id: "field-goal", name: "Field Goal / PAT", unit: FIELD_GOAL, listPaths: kickFieldGoal },
  {
    id: "field-goal-fake-pass",
    name: "FG Fake Pass",
    unit: FIELD_GOAL,
    isOneSided: true,
    listPaths: fakeFieldGoalPass,
  },
  {
    id: "field-goal-fake-sweep",
    name: "FG Fake Sweep",
    unit: FIELD_GOAL,
    isOneSided: true,
    listPaths: fakeFieldGoalSweep,
  },
  {
    id: "swinging-gate-screen",
    name: "Swinging Gate Screen",
    unit: SWINGING_GATE,
    listPaths: throwGateScreen,
  },
  {
    id: "field-goal-block-edge",
    name: "FG Block Edge",
    unit: FIELD_GOAL_BLOCK,
    isOneSided: true,
    listPaths: blockFieldGoalEdge,
  },
  {
    id: "field-goal-block-middle",
    name: "FG Block Middle",
    unit: FIELD_GOAL_BLOCK,
    listPaths: blockFieldGoalMiddle,
  },
  {
    id: "field-goal-block-safe",
    name: "FG Block Safe",
    unit: FIELD_GOAL_BLOCK,
    listPaths: playFieldGoalSafe,
  },
];
