import {
  findLine,
  MIN_LINE_POINT_COUNT,
  removeLine,
  removeLinePoint,
} from "@/src/domain/card/edit-line";
import { removePlayer } from "@/src/domain/card/edit-player";
import { removeZone } from "@/src/domain/card/edit-zone";
import type { CardDrawing } from "@/src/types/card.types";
import type { EditTarget } from "@/src/types/editor.types";

/** Removing one of a line's last two points removes the line. */
export function removeTarget<T extends CardDrawing>(card: T, target: EditTarget): T {
  switch (target.type) {
    case "player":
      return removePlayer(card, target.id);
    case "line":
      return removeLine(card, target.id);
    case "linePoint":
      return findLine(card, target.id)?.points.length === MIN_LINE_POINT_COUNT
        ? removeLine(card, target.id)
        : removeLinePoint(card, target.id, target.pointIndex);
    case "zone":
    case "zoneCorner":
      return removeZone(card, target.id);
  }
}
