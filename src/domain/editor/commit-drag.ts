import { MIN_PLAYER_DISTANCE } from "@/src/constants/field.constants";
import { connectLineEnd, findLineOwner } from "@/src/domain/card/connect-line";
import {
  addLine,
  findLine,
  followMotion,
  getLineStart,
  removeLine,
  toFreehandLine,
} from "@/src/domain/card/edit-line";
import { findPlayer } from "@/src/domain/card/edit-player";
import { replaceLine } from "@/src/domain/card/move-line";
import { getTargetPosition, moveTarget } from "@/src/domain/editor/drag-target";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { redrawLine, redrawLinesAfterMotion } from "@/src/domain/plays/menu-lines";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { EditTarget } from "@/src/types/editor.types";

/** Draws an offensive player's menu lines again, which mirrors them for his side of the ball. */
function redrawMenuLines<T extends CardDrawing>(card: T, slotId: string): T {
  if (findPlayer(card, slotId)?.team !== "offense") return card;
  const lines = card.lines.map((line) =>
    line.playerSlotId === slotId && line.kind === "motion" ? redrawLine(card, line) : line,
  );
  return redrawLinesAfterMotion({ ...card, lines }, slotId);
}

/** Gives a moved line to the player on whom it now starts, or to nobody. */
function reassignLine<T extends CardDrawing>(card: T, lineId: string): T {
  const { playerSlotId, ...line } = toFreehandLine(findLine(card, lineId)!);
  const remainingCard = removeLine(card, lineId);
  const owner = findLineOwner(remainingCard, line.points[0]!, MIN_PLAYER_DISTANCE);
  if (!owner) return addLine(remainingCard, connectLineEnd(card, line));
  const hasOwnerColor = line.color === findPlayer(card, playerSlotId)?.color;
  const ownedLine = {
    ...line,
    playerSlotId: owner.slotId,
    color: hasOwnerColor ? owner.color : line.color,
    points: [getLineStart(remainingCard, owner, line), ...line.points.slice(1)],
  };
  return addLine(remainingCard, connectLineEnd(card, ownedLine));
}

function reconnectLinePoint<T extends CardDrawing>(card: T, lineId: string, pointIndex: number): T {
  const line = toFreehandLine(findLine(card, lineId)!);
  if (pointIndex === 0) return reassignLine(card, lineId);
  const isEnd = pointIndex === line.points.length - 1;
  const connectedLine = isEnd ? connectLineEnd(card, line) : line;
  return followMotion(
    replaceLine(card, lineId, () => connectedLine),
    line,
  );
}

/** Moves `target` to `position`, and reconnects the lines that the move affects. */
export function commitDrag<T extends CardDrawing>(card: T, target: EditTarget, position: Point): T {
  const movedCard = moveTarget(card, target, position);
  const start = getTargetPosition(card, target);
  const end = getTargetPosition(movedCard, target);
  if (!start || !end || getDistance(start, end) === 0) return card;
  const hasCrossedBall = start.x * end.x < 0;
  switch (target.type) {
    case "player":
      return hasCrossedBall ? redrawMenuLines(movedCard, target.id) : movedCard;
    case "line":
      return reassignLine(movedCard, target.id);
    case "linePoint":
      return reconnectLinePoint(movedCard, target.id, target.pointIndex);
    default:
      return movedCard;
  }
}

/** Moves `target` by `offset` yards, as a drag would. */
export function nudgeTarget<T extends CardDrawing>(card: T, target: EditTarget, offset: Point): T {
  const start = getTargetPosition(card, target);
  if (!start) return card;
  return commitDrag(card, target, { x: start.x + offset.x, y: start.y + offset.y });
}
