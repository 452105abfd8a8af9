import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getDistanceToSegment, listSegments } from "@/src/domain/plays/path-obstacles";
import { sampleLine } from "@/src/domain/scene/line-curve";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, Team } from "@/src/types/document.types";

export function getPlayer({ players }: Pick<CardDrawing, "players">, slotId?: string) {
  return players.find((player) => player.slotId === slotId)!;
}

export function getCoordinates(line?: ActionLine) {
  return line?.points.map(({ x, y }) => [x, y]);
}

export function getDistanceToLine(point: Point, line: ActionLine) {
  const segments = listSegments(sampleLine(line.points));
  return Math.min(...segments.map((segment) => getDistanceToSegment(point, segment)));
}

export function listUnassignedSlotIds({ players, lines }: CardDrawing, team: Team) {
  return players
    .filter((player) => player.team === team)
    .map(({ slotId }) => slotId)
    .filter((slotId) => lines.every((line) => line.playerSlotId !== slotId));
}

export function listOutOfBoundsLineIds({ lines }: CardDrawing) {
  const isInBounds = ({ x, y }: Point) => Math.abs(x) <= 26.67 && y >= -20.5 && y <= 45;
  return lines.filter((line) => !sampleLine(line.points).every(isInBounds)).map(({ id }) => id);
}

/** The blocks that name no defender, or that do not end just outside his marker. */
export function listMissedBlockIds(card: CardDrawing) {
  const isAtTarget = ({ points, targetSlotId }: ActionLine) =>
    targetSlotId !== undefined &&
    Math.abs(getDistance(points.at(-1)!, getPlayer(card, targetSlotId)) - 1.15) < 0.02;
  return card.lines
    .filter((line) => line.kind === "block" && !isAtTarget(line))
    .map(({ id }) => id);
}
