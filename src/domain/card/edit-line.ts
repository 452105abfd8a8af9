import { clampToField } from "@/src/domain/card/field-bounds";
import { replaceLine, shiftLineToStart } from "@/src/domain/card/move-line";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getSnapPosition, redrawLinesAfterMotion } from "@/src/domain/plays/menu-lines";
import { getDistanceToSegment } from "@/src/domain/plays/path-obstacles";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { MAX_LINE_POINTS } from "@/src/generated/limits.gen";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, LinePoint } from "@/src/types/document.types";

export const MIN_LINE_POINT_COUNT = 2;

export function findLine(card: CardDrawing, lineId: string): ActionLine | undefined {
  return card.lines.find((line) => line.id === lineId);
}

/** Where `line` starts if it is `player`'s: at the end of his motion, unless it is the motion. */
export function getLineStart(
  card: CardDrawing,
  player: CardPlayer,
  line: Pick<ActionLine, "kind">,
): Point {
  return line.kind === "motion"
    ? { x: player.x, y: player.y }
    : getSnapPosition(card.lines, player);
}

/** If `line` is or was a player's motion, moves his other lines to where he now is at the snap. */
export function followMotion<T extends CardDrawing>(card: T, line: ActionLine | undefined): T {
  if (line?.kind !== "motion" || line.playerSlotId === undefined) return card;
  return redrawLinesAfterMotion(card, line.playerSlotId);
}

/** Adds `line` at its player's position. A player has one motion, so a second replaces it. */
export function addLine<T extends CardDrawing>(card: T, line: ActionLine): T {
  const player = card.players.find((candidate) => candidate.slotId === line.playerSlotId);
  if (!player) return { ...card, lines: [...card.lines, line] };
  const keptLines = card.lines.filter(
    (other) =>
      line.kind !== "motion" || other.kind !== "motion" || other.playerSlotId !== player.slotId,
  );
  const placedLine = shiftLineToStart(line, getLineStart(card, player, line));
  return followMotion({ ...card, lines: [...keptLines, placedLine] }, line);
}

export function removeLine<T extends CardDrawing>(card: T, lineId: string): T {
  const lines = card.lines.filter((line) => line.id !== lineId);
  return followMotion({ ...card, lines }, findLine(card, lineId));
}

export function restyleLine<T extends CardDrawing>(
  card: T,
  lineId: string,
  changes: Partial<Pick<ActionLine, "style" | "end" | "color">>,
): T {
  return replaceLine(card, lineId, (line) => ({ ...line, ...changes }));
}

/** A reshaped line loses its `presetKey`, so that a lineup change keeps the coach's shape. */
export function toFreehandLine({ presetKey: _presetKey, ...line }: ActionLine): ActionLine {
  return line;
}

export function omitLineTarget({ targetSlotId: _targetSlotId, ...line }: ActionLine): ActionLine {
  return line;
}

function changeLinePoints<T extends CardDrawing>(
  card: T,
  lineId: string,
  getPoints: (points: LinePoint[]) => LinePoint[],
): T {
  const line = findLine(card, lineId);
  if (!line) return card;
  const points = getPoints(line.points);
  if (points.length < MIN_LINE_POINT_COUNT || points.length > MAX_LINE_POINTS) return card;
  const keepsEnd =
    getDistance(points[points.length - 1]!, line.points[line.points.length - 1]!) === 0;
  const changedLine = { ...toFreehandLine(keepsEnd ? line : omitLineTarget(line)), points };
  return followMotion(
    replaceLine(card, lineId, () => changedLine),
    line,
  );
}

/**
 * Adds a point at `position` to the segment nearest it, or else in the middle of the longest
 * segment. The point curves if it joins a curve.
 */
export function addLinePoint<T extends CardDrawing>(card: T, lineId: string, position?: Point): T {
  return changeLinePoints(card, lineId, (points) => {
    const segments = points.slice(1).map((to, index) => ({ from: points[index]!, to, index }));
    const { from, to, index } = findLowestCost(segments, (segment) =>
      position ? getDistanceToSegment(position, segment) : -getDistance(segment.from, segment.to),
    )!;
    const point = clampToField(position ?? { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
    const isCurve = from.isCorner === false || to.isCorner === false;
    const addedPoint = isCurve ? { ...point, isCorner: false } : point;
    return [...points.slice(0, index + 1), addedPoint, ...points.slice(index + 1)];
  });
}

/** Changes nothing if the line has only two points. */
export function removeLinePoint<T extends CardDrawing>(
  card: T,
  lineId: string,
  pointIndex: number,
): T {
  return changeLinePoints(card, lineId, (points) =>
    points.filter((_, index) => index !== pointIndex),
  );
}

/** Switches a point between a sharp break and a curve. */
export function toggleLineCorner<T extends CardDrawing>(
  card: T,
  lineId: string,
  pointIndex: number,
): T {
  return changeLinePoints(card, lineId, (points) =>
    points.map((point, index) =>
      index === pointIndex ? { ...point, isCorner: point.isCorner === false } : point,
    ),
  );
}
