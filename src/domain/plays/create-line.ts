import { MAX_FIELD_Y, MAX_PLAYER_X, MIN_FIELD_Y } from "@/src/constants/field.constants";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import type { ActionLine, CardPlayer, LinePoint } from "@/src/types/document.types";

export type LineAppearance = Pick<ActionLine, "kind" | "style" | "end" | "purpose">;

export const LINE_APPEARANCES = {
  route: { kind: "route", style: "solid", end: "arrow" },
  block: { kind: "block", style: "solid", end: "tee" },
  motion: { kind: "motion", style: "solid", end: "none" },
  carry: { kind: "route", style: "solid", end: "arrow", purpose: "carry" },
  fake: { kind: "route", style: "dashed", end: "arrow", purpose: "fake" },
  ballFlight: { kind: "route", style: "dashed", end: "arrow", purpose: "ballFlight" },
  footwork: { kind: "route", style: "solid", end: "none" },
  rush: { kind: "blitz", style: "solid", end: "arrow" },
  man: { kind: "coverage", style: "dashed", end: "none" },
  drop: { kind: "coverage", style: "solid", end: "arrow" },
} satisfies Record<string, LineAppearance>;

export type LineRole = keyof typeof LINE_APPEARANCES;

/** Leaves room for an arrowhead inside the sideline. */
export const MAX_LINE_X = 26;

/** Adding 0 turns -0 into 0, which survives a JSON round trip. */
function roundCoordinate(value: number): number {
  return (Math.sign(value) * Math.round(Math.abs(value) * 100)) / 100 + 0;
}

/** Rounds `points` and keeps all but the first, which is the player's position, on the field. */
export function fitPointsToField(points: LinePoint[], maxX = MAX_LINE_X): LinePoint[] {
  const fittedPoints = points.map((point, index) => ({
    x: roundCoordinate(index === 0 ? point.x : clampValue(point.x, -maxX, maxX)),
    y: roundCoordinate(clampValue(point.y, MIN_FIELD_Y, MAX_FIELD_Y)),
    ...(point.isCorner === false && index > 0 && index < points.length - 1 && { isCorner: false }),
  }));
  const distinctPoints = fittedPoints.filter((point, index) => {
    const previous = fittedPoints[index - 1];
    return previous?.x !== point.x || previous.y !== point.y;
  });
  return distinctPoints.length >= 2 ? distinctPoints : fittedPoints;
}

type LineRequest = {
  id: string;
  player: CardPlayer;
  role: LineRole;
  points: LinePoint[];
  presetKey: string;
  target?: CardPlayer;
};

export function createLine(request: LineRequest): ActionLine {
  return {
    id: request.id,
    playerSlotId: request.player.slotId,
    ...(request.target && { targetSlotId: request.target.slotId }),
    ...LINE_APPEARANCES[request.role],
    points: fitPointsToField(request.points, request.target ? MAX_PLAYER_X : MAX_LINE_X),
    color: request.player.color,
    presetKey: request.presetKey,
  };
}

/** Renames each line whose id an earlier line already has. */
export function makeLineIdsUnique(lines: ActionLine[]): ActionLine[] {
  const usedIds = new Set<string>();
  return lines.map((line) => {
    let { id } = line;
    for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${line.id}-${suffix}`;
    usedIds.add(id);
    return id === line.id ? line : { ...line, id };
  });
}
