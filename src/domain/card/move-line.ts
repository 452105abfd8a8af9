import { getOffset, shiftPoint, snapToField } from "@/src/domain/card/field-bounds";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";

export function replaceLine<T extends CardDrawing>(
  card: T,
  lineId: string,
  getReplacement: (line: ActionLine) => ActionLine,
): T {
  "worklet";
  const lines = card.lines.map((line) => (line.id === lineId ? getReplacement(line) : line));
  return { ...card, lines };
}

export function shiftLineToStart(line: ActionLine, start: Point): ActionLine {
  "worklet";
  const offset = getOffset(line.points[0] ?? start, start);
  return { ...line, points: line.points.map((point) => shiftPoint(point, offset)) };
}

/** Moves a whole line, so that it starts at the grid position nearest `start`. */
export function moveLine<T extends CardDrawing>(card: T, lineId: string, start: Point): T {
  "worklet";
  return replaceLine(card, lineId, (line) => shiftLineToStart(line, snapToField(start)));
}

export function moveLinePoint<T extends CardDrawing>(
  card: T,
  lineId: string,
  pointIndex: number,
  position: Point,
): T {
  "worklet";
  return replaceLine(card, lineId, (line) => ({
    ...line,
    points: line.points.map((point, index) =>
      index === pointIndex ? { ...point, ...snapToField(position) } : point,
    ),
  }));
}
