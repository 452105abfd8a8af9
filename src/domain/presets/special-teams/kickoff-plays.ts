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
  HANDS,
  KICK_RETURN,
  KICKOFF,
  ONSIDE,
  PRO_KICKOFF,
  PRO_RETURN,
} from "@/src/domain/presets/special-teams/units";
import type { Point } from "@/src/types/card.types";
import type { PlayerSlot } from "@/src/types/document.types";

type PathLister = SpecialTeamsPlay["listPaths"];

const CONTAIN_WIDTH = 23;
const FRONT_LINE_MAX_Y = 12;

/** The lanes close halfway on the ball, inside the outermost pair, who keep contain. */
function coverKick(target: Point, laneEndY: number, teeY = 0): PathLister {
  return (player) => {
    if (player.role === "kicker") return [createPath("ballFlight", pointAt(0, teeY), target)];
    const convergence = getWidth(player) >= CONTAIN_WIDTH ? 0.3 : 0.42;
    const endX = player.x + (target.x - player.x) * convergence;
    return [createPath("route", curveAt(player.x, laneEndY * 0.4), pointAt(endX, laneEndY))];
  };
}

/** The players within `reach` of the ball attack it, and the rest close behind them as safeties. */
function recoverKick(target: Point, reach: number): PathLister {
  return (player) => {
    if (player.role === "kicker") return [createPath("ballFlight", pointAt(0, 0), target)];
    const offset = player.x - target.x;
    if (Math.abs(offset) > reach) {
      const endX = player.x - Math.sign(offset) * 4;
      return [createPath("route", curveAt(player.x, 2), pointAt(endX, 7.5))];
    }
    const isNearestBall = Math.abs(offset) <= 3;
    return isNearestBall
      ? [createPath("route", pointAt(target.x + offset * 0.8, target.y - 1.5))]
      : [
          createPath(
            "block",
            curveAt(player.x, 4),
            pointAt(target.x + offset * 0.8, target.y + 1.5),
          ),
        ];
  };
}

/** The front line drops by `dropDepth` and blocks out; the deep blockers step up beside the lane. */
function blockForMiddle(player: PlayerSlot, dropDepth: number): SpecialTeamsPath {
  const away = getSide(player) || -1;
  if (player.y > FRONT_LINE_MAX_Y) {
    return createPath("block", pointAt(player.x - away * 0.5, player.y - 3.2));
  }
  const setX = player.x - away * Math.min(1.5, getWidth(player)) - (player.x === 0 ? 1 : 0);
  const setY = player.y + dropDepth;
  return createPath("block", pointAt(setX, setY), pointAt(setX + away * 2.6, setY));
}

function returnMiddle(player: PlayerSlot, dropDepth: number, endY: number): SpecialTeamsPath {
  if (player.role !== "returner") return blockForMiddle(player, dropDepth);
  const { x, y } = player;
  if (x < 0) return createPath("block", curveAt(-3, y - 5), pointAt(-1.5, y - 12));
  return createPath("carry", curveAt(3.2, y - 5), curveAt(2.2, y - 12), pointAt(2.5, endY));
}

/** Everyone hooks outside his man to wall him off, and the widest player kicks out the contain. */
function blockForSideline(player: PlayerSlot, dropDepth: number): SpecialTeamsPath {
  const { x, y } = player;
  if (x >= 20)
    return createPath("block", pointAt(x + 1.5, y + dropDepth), pointAt(25, y + dropDepth));
  const depth = y > FRONT_LINE_MAX_Y ? -3.5 : dropDepth;
  const width = x > 12 ? 1.8 : 2.8;
  return createPath(
    "block",
    curveAt(x + width, y + depth * 0.65),
    pointAt(x + width - 2.6, y + depth),
  );
}

function returnSideline(player: PlayerSlot, dropDepth: number, endY: number): SpecialTeamsPath {
  if (player.role !== "returner") return blockForSideline(player, dropDepth);
  const { x, y } = player;
  if (x < 0) return createPath("block", curveAt(4, y - 4), pointAt(13, y - 10));
  return createPath("carry", curveAt(17, y - 6), curveAt(19.5, y - 14), pointAt(17.8, endY));
}

function returnReverse(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role !== "returner") return [blockForSideline(player, 5)];
  return player.x < 0
    ? [createPath("carry", curveAt(0, 32.5), curveAt(15, 28), curveAt(20, 20), pointAt(17.5, 7))]
    : [createPath("fake", curveAt(0, 30.5), curveAt(-14, 27.5), pointAt(-20, 22))];
}

function fieldOnsideKick(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "returner") return [createPath("drop", pointAt(5, player.y - 6))];
  return player.y <= 11
    ? [createPath("block", pointAt(player.x, 5))]
    : [
        createPath(
          "drop",
          pointAt(player.x - getSide(player) * (getWidth(player) > 10 ? 2 : 0), 10.5),
        ),
      ];
}

export const KICKOFF_PLAYS: SpecialTeamsPlay[] = [
  {
    id: "kickoff-deep",
    name: "Kickoff Deep",
    unit: KICKOFF,
    listPaths: coverKick(pointAt(0, 35), 28),
  },
  {
    id: "kickoff-corner",
    name: "Kickoff Corner",
    unit: KICKOFF,
    isOneSided: true,
    listPaths: coverKick(pointAt(20, 35), 27),
  },
  {
    id: "kickoff-sky",
    name: "Kickoff Sky",
    unit: KICKOFF,
    isOneSided: true,
    listPaths: coverKick(pointAt(18, 24), 18),
  },
  {
    id: "kickoff-squib",
    name: "Kickoff Squib",
    unit: KICKOFF,
    isOneSided: true,
    listPaths: coverKick(pointAt(6, 26), 21),
  },
  {
    id: "kickoff-surprise-onside",
    name: "Kickoff Surprise Onside",
    unit: KICKOFF,
    listPaths: recoverKick(pointAt(0, 11), 13),
  },
  {
    id: "onside-high-hop",
    name: "Onside High Hop",
    unit: ONSIDE,
    isOneSided: true,
    listPaths: recoverKick(pointAt(17, 11), 11),
  },
  {
    id: "onside-drag",
    name: "Onside Drag",
    unit: ONSIDE,
    listPaths: recoverKick(pointAt(-12, 11), 11),
  },
  {
    id: "pro-kickoff-middle",
    name: "Pro Kickoff Middle",
    unit: PRO_KICKOFF,
    listPaths: coverKick(pointAt(0, 28), 21, -10),
  },
  {
    id: "pro-kickoff-corner",
    name: "Pro Kickoff Corner",
    unit: PRO_KICKOFF,
    isOneSided: true,
    listPaths: coverKick(pointAt(18, 28), 21, -10),
  },
  {
    id: "kick-return-middle",
    name: "Kick Return Middle",
    unit: KICK_RETURN,
    listPaths: (player) => [returnMiddle(player, 4, 7)],
  },
  {
    id: "kick-return-sideline",
    name: "Kick Return Sideline",
    unit: KICK_RETURN,
    isOneSided: true,
    listPaths: (player) => [returnSideline(player, 5, 7)],
  },
  {
    id: "kick-return-reverse",
    name: "Kick Return Reverse",
    unit: KICK_RETURN,
    isOneSided: true,
    listPaths: returnReverse,
  },
  {
    id: "pro-return-middle",
    name: "Pro Return Middle",
    unit: PRO_RETURN,
    listPaths: (player) => [returnMiddle(player, 2.4, 2)],
  },
  {
    id: "pro-return-sideline",
    name: "Pro Return Sideline",
    unit: PRO_RETURN,
    isOneSided: true,
    listPaths: (player) => [returnSideline(player, 2.8, 2)],
  },
  { id: "hands-team", name: "Hands Team", unit: HANDS, listPaths: fieldOnsideKick },
];
