/** Joins the ends of a hand-drawn or hand-moved line to the players that they touch. */
import { omitLineTarget } from "@/src/domain/card/edit-line";
import { clampToField } from "@/src/domain/card/field-bounds";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { CONTACT_DISTANCE } from "@/src/domain/plays/block-path";
import { getSnapPosition } from "@/src/domain/plays/menu-lines";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { getUnitVector, offsetPoint } from "@/src/domain/scene/line-curve";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer } from "@/src/types/document.types";

/** Finds the player whose marker, or the end of whose motion, is within `radius` of `position`. */
export function findLineOwner(
  card: CardDrawing,
  position: Point,
  radius: number,
): CardPlayer | undefined {
  const getPlayerDistance = (player: CardPlayer): number =>
    Math.min(
      getDistance(player, position),
      getDistance(getSnapPosition(card.lines, player), position),
    );
  const inRange = card.players.filter((player) => getPlayerDistance(player) <= radius);
  return findLowestCost(inRange, getPlayerDistance);
}

/** A block or coverage line that ends on an opponent takes him, and stops at his marker. */
export function connectLineEnd(card: CardDrawing, line: ActionLine): ActionLine {
  const owner = card.players.find((player) => player.slotId === line.playerSlotId);
  const [previous, end] = line.points.slice(-2);
  const canTakeOpponent = line.kind === "block" || line.kind === "coverage";
  if (!owner || !previous || !end || !canTakeOpponent) return omitLineTarget(line);

  const opponents = card.players.filter(
    (player) => player.team !== owner.team && getDistance(player, end) <= CONTACT_DISTANCE,
  );
  const target = findLowestCost(opponents, (player) => getDistance(player, end));
  if (!target) return omitLineTarget(line);
  const contact = offsetPoint(target, getUnitVector(target, previous), CONTACT_DISTANCE, 0);
  return {
    ...line,
    targetSlotId: target.slotId,
    points: [...line.points.slice(0, -1), clampToField(contact)],
  };
}
