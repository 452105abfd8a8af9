import { getZoneCorner, moveZone, resizeZone } from "@/src/domain/card/edit-zone";
import { moveLine, moveLinePoint } from "@/src/domain/card/move-line";
import { movePlayer } from "@/src/domain/card/move-player";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { EditTarget } from "@/src/types/editor.types";

/** The point by which `target` is positioned. Undefined when `drawing` has no such item. */
export function getTargetPosition(drawing: CardDrawing, target: EditTarget): Point | undefined {
  "worklet";
  if (target.type === "player") {
    return drawing.players.find((player) => player.slotId === target.id);
  }
  if (target.type === "line" || target.type === "linePoint") {
    const line = drawing.lines.find((candidate) => candidate.id === target.id);
    return line?.points[target.type === "line" ? 0 : target.pointIndex];
  }
  const zone = drawing.zones.find((candidate) => candidate.id === target.id);
  return zone && getZoneCorner(zone, target.type === "zone" ? { x: 0, y: 0 } : target.corner);
}

/** Moves `target` to `position`. It previews a drag on the UI thread, and begins to commit it. */
export function moveTarget<T extends CardDrawing>(card: T, target: EditTarget, position: Point): T {
  "worklet";
  switch (target.type) {
    case "player":
      return movePlayer(card, target.id, position);
    case "line":
      return moveLine(card, target.id, position);
    case "linePoint":
      return moveLinePoint(card, target.id, target.pointIndex, position);
    case "zone":
      return moveZone(card, target.id, position);
    case "zoneCorner":
      return resizeZone(card, target.id, target.corner, position);
  }
}

/** Where `target` lands when it is dragged by `offset`: on the grid and within its bounds. */
export function getDropPosition(drawing: CardDrawing, target: EditTarget, offset: Point): Point {
  "worklet";
  const start = getTargetPosition(drawing, target) ?? { x: 0, y: 0 };
  const position = { x: start.x + offset.x, y: start.y + offset.y };
  const { x, y } = getTargetPosition(moveTarget(drawing, target, position), target) ?? position;
  return { x, y };
}

/** The items that a drag of `target` changes. The edit operations keep every other item's identity. */
export function getDraggedItems(drawing: CardDrawing, target: EditTarget): CardDrawing {
  const moved = moveTarget(drawing, target, { x: 0, y: 0 });
  return {
    players: drawing.players.filter((player) => !moved.players.includes(player)),
    lines: drawing.lines.filter((line) => !moved.lines.includes(line)),
    zones: drawing.zones.filter((zone) => !moved.zones.includes(zone)),
  };
}
