import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { mirrorDrawing } from "@/src/domain/card/flip-card";
import { mirrorPoint } from "@/src/domain/geometry/geometry.util";
import { getBlockPath, getContactPoint } from "@/src/domain/plays/block-path";
import { findBlockTarget, findComboTarget } from "@/src/domain/plays/block-target";
import { createLine, fitPointsToField, makeLineIdsUnique } from "@/src/domain/plays/create-line";
import { parsePresetKey, type MenuChoice } from "@/src/domain/plays/menu-items";
import { listLineSegments } from "@/src/domain/plays/path-obstacles";
import {
  getFormationEdge,
  getOppositeSide,
  getPointSide,
  getSideSign,
  type SideSign,
} from "@/src/domain/plays/player-positions";
import { getMotionPath, getRoutePath } from "@/src/domain/plays/route-path";
import { BLOCKS, type BlockId } from "@/src/domain/presets/blocks";
import type { CardContent, CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, LinePoint } from "@/src/types/document.types";

export type MenuCard = CardDrawing & Partial<Pick<CardContent, "flipped" | "playDirection">>;

type MenuPath = { points: LinePoint[]; target?: CardPlayer };

/** Where the player is at the snap: the end of his motion, or else his alignment. */
export function getSnapPosition(lines: ActionLine[], player: CardPlayer): Point {
  const motion = lines.find(
    (line) => line.playerSlotId === player.slotId && line.kind === "motion",
  );
  const { x, y } = motion?.points[motion.points.length - 1] ?? player;
  return { x, y };
}

/** The side toward which `choice` is drawn unless it is reversed. It mirrors with the card. */
function getDefaultSide(card: MenuCard, player: CardPlayer, choice: MenuChoice): SideSign {
  const alignedSide = getPointSide(player, card.flipped ? -1 : 1);
  if (choice.menu === "motion") return alignedSide;
  const start = getSnapPosition(card.lines, player);
  // A motion that ends behind the center carries on to the other side.
  const side =
    start.x === player.x ? alignedSide : getPointSide(start, getOppositeSide(alignedSide));
  if (choice.menu === "route") return side;
  if (choice.itemId === "crack") return side;
  if (card.playDirection) return getSideSign(card.playDirection);
  const isBacksideBlock = BLOCKS[choice.itemId].approach === "pull" || choice.itemId === "hinge";
  return isBacksideBlock && isOnLine(player) ? getOppositeSide(side) : side;
}

function getRightBlockPath(drawing: CardDrawing, slotId: string, blockId: BlockId): MenuPath {
  const blocker = drawing.players.find((player) => player.slotId === slotId)!;
  const defenders = drawing.players.filter((player) => player.team !== blocker.team);
  const linePlayers = drawing.players.filter(
    (player) => player.team === "offense" && isOnLine(player),
  );
  const otherLines = drawing.lines.filter((line) => line.playerSlotId !== slotId);
  const start = getSnapPosition(drawing.lines, blocker);
  const holeX = getFormationEdge(linePlayers, 1) + (blockId === "arc" ? 1.5 : -1);
  const request = { blockId, start, holeX };
  const blocks = otherLines.filter((line) => line.kind === "block");
  const target = findBlockTarget(
    request,
    defenders,
    new Set(blocks.map((line) => line.targetSlotId)),
  );
  const comboTarget = blockId === "combo" ? findComboTarget(request, defenders) : undefined;
  const obstacles = {
    markers: drawing.players.filter((player) => player !== blocker),
    segments: otherLines.flatMap(listLineSegments),
  };
  return { points: getBlockPath({ ...request, target, comboTarget }, obstacles), target };
}

function getMenuPath(card: MenuCard, player: CardPlayer, choice: MenuChoice): MenuPath {
  const defaultSide = getDefaultSide(card, player, choice);
  const side = choice.isReversed ? getOppositeSide(defaultSide) : defaultSide;
  if (choice.menu === "block") {
    if (side === 1) return getRightBlockPath(card, player.slotId, choice.itemId);
    const path = getRightBlockPath(mirrorDrawing(card), player.slotId, choice.itemId);
    return { ...path, points: path.points.map(mirrorPoint) };
  }
  const teammates = card.players.filter((other) => other.team === "offense" && other !== player);
  if (choice.menu === "motion") {
    return { points: getMotionPath(choice.itemId, { start: player, side, teammates }) };
  }
  const start = getSnapPosition(card.lines, player);
  return { points: getRoutePath(choice.itemId, { start, side, teammates }) };
}

/**
 * The line that the route, block or motion `presetKey` draws for the player `slotId` on `card`.
 * Returns undefined when `card` has no such player or `presetKey` names no such item.
 */
export function createMenuLine(
  card: MenuCard,
  slotId: string,
  presetKey: string,
): ActionLine | undefined {
  const player = card.players.find((candidate) => candidate.slotId === slotId);
  const choice = parsePresetKey(presetKey);
  if (!player || !choice) return undefined;
  const path = getMenuPath(card, player, choice);
  return createLine({
    id: `${slotId}-${choice.menu}`,
    player,
    role: choice.menu,
    presetKey,
    ...path,
  });
}

function moveLineToStart(line: ActionLine, start: Point): ActionLine {
  const dx = start.x - line.points[0]!.x;
  const dy = start.y - line.points[0]!.y;
  if (dx === 0 && dy === 0) return line;
  const points = line.points.map((point) => ({ ...point, x: point.x + dx, y: point.y + dy }));
  return { ...line, points: fitPointsToField(points) };
}

/** Puts the end of `line` back on its target, if it has one on `card`. */
function moveEndToTarget(card: MenuCard, line: ActionLine): ActionLine {
  const target = card.players.find((player) => player.slotId === line.targetSlotId);
  if (!target) return line;
  const leadingPoints = line.points.slice(0, -1);
  const end = getContactPoint(target, leadingPoints[leadingPoints.length - 1]!);
  return { ...line, points: fitPointsToField([...leadingPoints, end]) };
}

/**
 * Fits `line` to the current alignment of `card`. A menu line is drawn again, keeping its id and
 * its look; any other line moves so that it starts at its player, or at the end of his motion.
 */
export function redrawLine(card: MenuCard, line: ActionLine): ActionLine {
  const player = card.players.find((candidate) => candidate.slotId === line.playerSlotId);
  if (!player) return line;
  const menuLine = createMenuLine(card, player.slotId, line.presetKey ?? "");
  if (!menuLine) {
    const start = line.kind === "motion" ? player : getSnapPosition(card.lines, player);
    return moveEndToTarget(card, moveLineToStart(line, start));
  }
  const { targetSlotId: _previousTarget, ...untargetedLine } = line;
  const { points, targetSlotId } = menuLine;
  return { ...untargetedLine, points, ...(targetSlotId && { targetSlotId }) };
}

/** Redraws the lines of `slotId` that follow his motion. Call it after that motion changes. */
export function redrawLinesAfterMotion<T extends MenuCard>(card: T, slotId: string): T {
  const lines = card.lines.map((line) =>
    line.playerSlotId === slotId && line.kind !== "motion" ? redrawLine(card, line) : line,
  );
  return { ...card, lines };
}

/** Gives `slotId` the menu line `presetKey` in place of his lines of that kind. */
export function setMenuLine<T extends MenuCard>(card: T, slotId: string, presetKey: string): T {
  const menuLine = createMenuLine(card, slotId, presetKey);
  if (!menuLine) return card;
  const keptLines = card.lines.filter(
    (line) =>
      line.playerSlotId !== slotId || line.kind !== menuLine.kind || line.purpose === "ballFlight",
  );
  const updatedCard = { ...card, lines: makeLineIdsUnique([...keptLines, menuLine]) };
  return menuLine.kind === "motion" ? redrawLinesAfterMotion(updatedCard, slotId) : updatedCard;
}
