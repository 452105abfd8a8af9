import { getOffset, shiftPoint, snapPlayerPosition } from "@/src/domain/card/field-bounds";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine } from "@/src/types/document.types";

export function shiftLineEnd(line: ActionLine, offset: Point): ActionLine {
  "worklet";
  const lastIndex = line.points.length - 1;
  const points = line.points.map((point, index) =>
    index === lastIndex ? shiftPoint(point, offset) : point,
  );
  return { ...line, points };
}

/** True for a line that runs to something which stays behind: an opponent, a zone or a gap. */
function hasFixedEnd(line: ActionLine): boolean {
  "worklet";
  const isDefensive = line.kind === "coverage" || line.kind === "blitz" || line.kind === "stunt";
  return line.targetSlotId !== undefined || (isDefensive && line.presetKey !== undefined);
}

function shiftLineWithPlayer(line: ActionLine, offset: Point): ActionLine {
  "worklet";
  const isFixed = hasFixedEnd(line);
  // A menu route breaks at the same depths from any alignment.
  const keepsDepth = line.kind === "route" && line.presetKey !== undefined;
  const points = line.points.map((point, index) => {
    if (index === 0) return shiftPoint(point, offset);
    if (isFixed) return point;
    return shiftPoint(point, keepsDepth && point.y > 0 ? { x: offset.x, y: 0 } : offset);
  });
  return { ...line, points };
}

/**
 * Moves a player to the grid position nearest `position`. His lines follow him, and so do the
 * ends of the lines that run to him. Every other item keeps its identity.
 */
export function movePlayer<T extends CardDrawing>(card: T, slotId: string, position: Point): T {
  "worklet";
  const player = card.players.find((candidate) => candidate.slotId === slotId);
  if (!player) return card;
  const snappedPosition = snapPlayerPosition(player.team, position);
  const offset = getOffset(player, snappedPosition);
  return {
    ...card,
    players: card.players.map((other) =>
      other === player ? { ...player, ...snappedPosition } : other,
    ),
    lines: card.lines.map((line) => {
      if (line.playerSlotId === slotId) return shiftLineWithPlayer(line, offset);
      return line.targetSlotId === slotId ? shiftLineEnd(line, offset) : line;
    }),
  };
}
