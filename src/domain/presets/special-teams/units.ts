import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import type { SpecialTeamsUnit } from "@/src/domain/presets/special-teams/special-teams.types";
import type { PlayerRole } from "@/src/types/card.types";
import type { PlayerSlot, Team } from "@/src/types/document.types";

type Row = { y: number; xs: number[] };
type NamedPlayer = { letter: string; role: PlayerRole; x: number; y: number };

const ROLE_COLORS: Partial<Record<PlayerRole, string>> = {
  kicker: PLAYER_COLORS.red,
  holder: PLAYER_COLORS.blue,
  returner: PLAYER_COLORS.red,
  runningBack: PLAYER_COLORS.blue,
};

/** A row with a player at each of `widths` on both sides of the ball. */
function mirrorRow(y: number, ...widths: number[]): Row {
  return { y, xs: widths.flatMap((width) => (width === 0 ? [0] : [-width, width])) };
}

function placePlayer(letter: string, role: PlayerRole, x: number, y: number): NamedPlayer {
  return { letter, role, x, y };
}

/** Letters the players of `rows` L1, L2… and R1, R2… from the outside in, and M in the middle. */
function letterRows(rows: Row[]): NamedPlayer[] {
  const points = rows
    .flatMap(({ y, xs }) => xs.map((x) => ({ x, y })))
    .sort((first, second) => Math.abs(second.x) - Math.abs(first.x));
  return points.map((point) => {
    const sameSide = points.filter(({ x }) => Math.sign(x) === Math.sign(point.x));
    const number = sameSide.indexOf(point) + 1;
    const letter = point.x === 0 ? "M" : `${point.x < 0 ? "L" : "R"}${number}`;
    return { ...point, letter, role: "specialist" };
  });
}

function defineUnit(name: string, team: Team, rows: Row[], named: NamedPlayer[]): SpecialTeamsUnit {
  const players = [...letterRows(rows), ...named].map((player): PlayerSlot => ({
    ...player,
    slotId: `${team === "offense" ? "KICK" : "RET"}-${player.letter}`,
    color: ROLE_COLORS[player.role] ?? PLAYER_COLORS.black,
  }));
  return { name, team, players };
}

/** The opponents face the unit, so their left is on its right. */
function faceUnit(unit: SpecialTeamsUnit, opponent: SpecialTeamsUnit): SpecialTeamsUnit {
  const opponents = opponent.players.map((player) => ({
    ...mirrorPoint(player),
    color: PLAYER_COLORS.black,
  }));
  return { ...unit, opponents };
}

const SNAPPER = placePlayer("C", "center", 0, -1);
const PUNTER = placePlayer("P", "kicker", 0, -14);
const PLACE_KICKERS = [placePlayer("H", "holder", 1, -7), placePlayer("K", "kicker", -2, -9.5)];
const PUNT_RETURNER = placePlayer("PR", "returner", 0, 30);

function listKickReturners(width: number, y: number): NamedPlayer[] {
  return [placePlayer("LR", "returner", -width, y), placePlayer("RR", "returner", width, y)];
}

export const KICKOFF = defineUnit(
  "Kickoff",
  "offense",
  [mirrorRow(-4, 3, 8, 13, 18, 23)],
  [placePlayer("K", "kicker", 0, -7)],
);

export const ONSIDE = defineUnit(
  "Onside",
  "offense",
  [{ y: -3, xs: [-23, -17, -11, -5, 6, 9, 12, 15, 18, 21] }],
  [placePlayer("K", "kicker", -2, -5)],
);

/** y = 0 is the coverage line, which is 25 yards ahead of the ball. */
export const PRO_KICKOFF = defineUnit(
  "Pro Kickoff",
  "offense",
  [mirrorRow(-1, 3, 8, 13, 18, 23)],
  [placePlayer("K", "kicker", 0, -12)],
);

export const SPREAD_PUNT = defineUnit(
  "Spread Punt",
  "offense",
  [mirrorRow(-1, 2, 4, 22), mirrorRow(-2.5, 5.5)],
  [SNAPPER, placePlayer("PP", "runningBack", 1.5, -6), PUNTER],
);

export const SHIELD_PUNT = defineUnit(
  "Shield Punt",
  "offense",
  [mirrorRow(-1, 3, 6, 10), mirrorRow(-7, 0, 2)],
  [SNAPPER, PUNTER],
);

export const FIELD_GOAL = defineUnit(
  "Field Goal",
  "offense",
  [mirrorRow(-1, 2, 4, 6), mirrorRow(-2.5, 7.5)],
  [SNAPPER, ...PLACE_KICKERS],
);

export const SWINGING_GATE = defineUnit(
  "Swinging Gate",
  "offense",
  [{ y: -1, xs: [-20, -18, -16, -14, -12, -10] }],
  [
    SNAPPER,
    placePlayer("F", "runningBack", -15, -3.5),
    placePlayer("Z", "wideReceiver", 18, -3),
    ...PLACE_KICKERS,
  ],
);

export const KICK_RETURN = faceUnit(
  defineUnit(
    "Kick Return",
    "defense",
    [mirrorRow(11, 0, 10, 20), mirrorRow(20, 16), mirrorRow(26, 6)],
    listKickReturners(9, 35),
  ),
  KICKOFF,
);

export const PRO_RETURN = faceUnit(
  defineUnit(
    "Pro Return",
    "defense",
    [mirrorRow(5, 0, 7, 14, 21), mirrorRow(9, 10)],
    listKickReturners(8, 28),
  ),
  PRO_KICKOFF,
);

export const HANDS = faceUnit(
  defineUnit(
    "Hands",
    "defense",
    [mirrorRow(11, 4, 12, 20), mirrorRow(15, 8, 18)],
    [placePlayer("R", "returner", 0, 26)],
  ),
  ONSIDE,
);

export const PUNT_RETURN = faceUnit(
  defineUnit(
    "Punt Return",
    "defense",
    [mirrorRow(2, 2, 4, 6.5, 22), mirrorRow(5.5, 4)],
    [PUNT_RETURNER],
  ),
  SPREAD_PUNT,
);

export const PUNT_BLOCK = faceUnit(
  defineUnit(
    "Punt Block",
    "defense",
    [mirrorRow(2, 1.5, 3.5, 5.5, 8, 22)],
    [{ ...PUNT_RETURNER, y: 22 }],
  ),
  SPREAD_PUNT,
);

export const FIELD_GOAL_BLOCK = faceUnit(
  defineUnit(
    "FG Block",
    "defense",
    [mirrorRow(2, 1.5, 3.5, 5.5, 10), { y: 2, xs: [8] }, mirrorRow(6, 8)],
    [],
  ),
  FIELD_GOAL,
);
