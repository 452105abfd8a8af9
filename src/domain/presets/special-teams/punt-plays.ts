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
  PUNT_BLOCK,
  PUNT_RETURN,
  SHIELD_PUNT,
  SPREAD_PUNT,
} from "@/src/domain/presets/special-teams/units";
import type { PlayerSlot } from "@/src/types/document.types";

const GUNNER_WIDTH = 22;
/** Each wall player's depth, by letter, ordered so that their paths do not cross. */
const WALL_DEPTHS: Record<string, number> = { L4: 25, L5: 21.5, R4: 18, R5: 13, R3: 9.5, R2: 6 };

function isGunner(player: PlayerSlot): boolean {
  return getWidth(player) === GUNNER_WIDTH;
}

function createSet(player: PlayerSlot): SpecialTeamsPath {
  const isWing = player.y < -2;
  const outward = isWing ? 1.3 : -0.2;
  return createPath("block", pointAt(player.x + getSide(player) * outward, player.y - 1.7));
}

/** A coverage lane that fans out from the formation to `laneX`. */
function createLane(player: PlayerSlot, laneX: number, endY: number): SpecialTeamsPath {
  const releaseX = player.x + (laneX - player.x) * 0.62;
  return createPath("route", curveAt(releaseX, 6), pointAt(laneX, endY));
}

function coverSpreadPunt(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker")
    return [createPath("ballFlight", pointAt(-1, -4), pointAt(-2.5, 28))];
  if (player.role === "runningBack") return [createPath("block", pointAt(3, -4.2))];
  if (isGunner(player)) {
    return [createPath("route", curveAt(player.x * 0.9, 14), pointAt(getSide(player) * 6, 27))];
  }
  const lane = createLane(player, player.x * 2.7, 19);
  return player.role === "center" ? [lane] : [createSet(player), lane];
}

function fakePuntDive(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") return [createPath("fake", curveAt(-3, -13.5), pointAt(-8, -11))];
  if (player.role === "runningBack") return [createPath("carry", curveAt(3, -2), pointAt(3, 8))];
  if (isGunner(player)) return [createPath("route", pointAt(player.x, 12))];
  const awayFromHole = player.x > 3 ? 0.8 : -0.8;
  const isWing = player.y < -2;
  return [
    createPath("block", pointAt(player.x + (isWing ? getSide(player) * 1.8 : awayFromHole), 1.2)),
  ];
}

function fakePuntPass(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") return [createPath("ballFlight", pointAt(23.5, 10.5))];
  if (player.role === "runningBack") return [createPath("block", pointAt(3, -4.2))];
  if (!isGunner(player)) return [createSet(player)];
  return [
    createPath("route", pointAt(player.x, 15), pointAt(player.x + getSide(player) * 2.5, 12)),
  ];
}

function coverShieldPunt(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") {
    return [createPath("ballFlight", pointAt(-3, 27))];
  }
  if (player.y < -2) return [createPath("block", pointAt(player.x * 1.1, -4.8))];
  return [createLane(player, player.x * 1.9, 21)];
}

function coverRugbyPunt(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "kicker") {
    return [
      createPath("carry", curveAt(4, -13.7), pointAt(8, -11.5)),
      { ...createPath("ballFlight", pointAt(19, 27)), start: pointAt(8.7, -11) },
    ];
  }
  if (player.y < -2)
    return [createPath("block", pointAt(player.x + 2.2, -4.8 - (player.x + 2) * 0.2))];
  return [createLane(player, player.x * 1.4 + 7, 21)];
}

/** Blocks the opponent straight ahead at the line. */
function createHoldUp(player: PlayerSlot): SpecialTeamsPath {
  const isOverWing = getWidth(player) === 6.5;
  return createPath(
    "block",
    isOverWing ? pointAt(getSide(player) * 5.9, -1.3) : pointAt(player.x, 0.15),
  );
}

function createContain(player: PlayerSlot): SpecialTeamsPath {
  return createPath(
    "rush",
    curveAt(getSide(player) * 8.5, -3.5),
    pointAt(getSide(player) * 5, -10),
  );
}

function returnPuntMiddle(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "returner") return [createPath("carry", pointAt(0, 9))];
  const side = getSide(player);
  if (isGunner(player)) {
    return [createPath("block", curveAt(player.x - side * 3, 14), pointAt(side * 12, 25))];
  }
  if (player.y > 2) return [createPath("block", curveAt(side * 2.8, 19), pointAt(side * 5.5, 23))];
  return [createHoldUp(player)];
}

/** Six players peel back and form a wall along the right numbers. */
function returnPuntWall(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "returner") {
    return [createPath("carry", curveAt(14, 29), curveAt(19.5, 22), pointAt(19.5, 5))];
  }
  if (isGunner(player)) return [createHoldUp(player)];
  if (player.x === -6.5) return [createContain(player)];
  const wallY = WALL_DEPTHS[player.letter];
  if (wallY === undefined) return [createHoldUp(player)];
  const bend =
    player.x > 0 && player.y === 2
      ? curveAt(player.x + 5, player.y + (wallY - player.y) * 0.45)
      : curveAt(player.x + 5, player.y + (wallY - player.y) * 0.72);
  return [createPath("block", bend, pointAt(15.5, wallY))];
}

function playPuntSafe(player: PlayerSlot): SpecialTeamsPath[] {
  if (player.role === "returner") return [createPath("drop", pointAt(0, 24))];
  if (getWidth(player) === 6.5) return [createContain(player)];
  const side = getSide(player);
  if (isGunner(player)) return [createPath("man", pointAt(player.x, 0))];
  if (player.y === 2) return [createHoldUp(player)];
  return [createPath("drop", pointAt(side * 10, 8))];
}

/** Through the gap at `gapX` to the block point in front of the punter. */
function createPuntRush(gapX: number, endX: number): SpecialTeamsPath {
  const isEdge = Math.abs(gapX) > 6;
  return createPath(
    "rush",
    curveAt(gapX, isEdge ? -2.8 : -1),
    pointAt(endX, isEdge ? -10.5 : -9.5),
  );
}

/** `rushesByX` holds the path of each rusher by his x. The others hold up or contain. */
function blockPunt(
  rushesByX: Record<number, [gapX: number, endX: number]>,
): SpecialTeamsPlay["listPaths"] {
  return (player) => {
    if (player.role === "returner") return [createPath("carry", pointAt(0, 12))];
    const rush = rushesByX[player.x];
    if (rush) return [createPuntRush(...rush)];
    if (getWidth(player) === 8) return [createContain(player)];
    const isOverGunner = isGunner(player);
    return [
      createPath(
        "block",
        pointAt(isOverGunner ? player.x : player.x - getSide(player) * 0.3, 0.15),
      ),
    ];
  };
}

export const PUNT_PLAYS: SpecialTeamsPlay[] = [
  { id: "spread-punt", name: "Spread Punt", unit: SPREAD_PUNT, listPaths: coverSpreadPunt },
  {
    id: "punt-fake-dive",
    name: "Punt Fake Dive",
    unit: SPREAD_PUNT,
    isOneSided: true,
    listPaths: fakePuntDive,
  },
  {
    id: "punt-fake-pass",
    name: "Punt Fake Pass",
    unit: SPREAD_PUNT,
    isOneSided: true,
    listPaths: fakePuntPass,
  },
  { id: "shield-punt", name: "Shield Punt", unit: SHIELD_PUNT, listPaths: coverShieldPunt },
  {
    id: "rugby-punt",
    name: "Rugby Punt",
    unit: SHIELD_PUNT,
    isOneSided: true,
    listPaths: coverRugbyPunt,
  },
  {
    id: "punt-return-middle",
    name: "Punt Return Middle",
    unit: PUNT_RETURN,
    listPaths: returnPuntMiddle,
  },
  {
    id: "punt-return-wall",
    name: "Punt Return Wall",
    unit: PUNT_RETURN,
    isOneSided: true,
    listPaths: returnPuntWall,
  },
  { id: "punt-return-safe", name: "Punt Return Safe", unit: PUNT_RETURN, listPaths: playPuntSafe },
  {
    id: "punt-block-middle",
    name: "Punt Block Middle",
    unit: PUNT_BLOCK,
    listPaths: blockPunt({ [-3.5]: [-3, -2.7], [-1.5]: [-1, 0.2], 1.5: [1, 1.3], 3.5: [3, 2.6] }),
  },
  {
    id: "punt-block-edge",
    name: "Punt Block Edge",
    unit: PUNT_BLOCK,
    isOneSided: true,
    listPaths: blockPunt({ 1.5: [1, 0.2], 3.5: [3, 1.6], 5.5: [7, 2.7], 8: [8.3, 4.4] }),
  },
];
