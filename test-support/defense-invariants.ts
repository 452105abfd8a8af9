/** Each check returns a description of every violation in one drawn defense. */
import { analyzeFormation } from "@/src/domain/alignment/analyze-formation";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import type { CardDrawing } from "@/src/types/card.types";

function listDefenders(card: CardDrawing) {
  return card.players.filter((player) => player.team === "defense");
}

export function listRusherIds(card: CardDrawing) {
  return card.lines.filter((line) => line.kind !== "coverage").map((line) => line.playerSlotId);
}

export function listCoverageDefenders(card: CardDrawing) {
  const rusherIds = listRusherIds(card);
  return listDefenders(card).filter((player) => !rusherIds.includes(player.slotId));
}

export function checkPositions(card: CardDrawing) {
  const defenders = listDefenders(card);
  const violations = new Set(defenders.map((player) => player.slotId)).size === 11 ? [] : ["count"];
  defenders.forEach((player, index) => {
    const { slotId, x, y } = player;
    if (!Number.isInteger(x * 2) || !Number.isInteger(y * 2)) violations.push(`${slotId} off grid`);
    if (Math.abs(x) > 26.5 || y < 1) violations.push(`${slotId} out of bounds`);
    if (defenders.slice(index + 1).some((other) => getDistance(player, other) < 1.5)) {
      violations.push(`${slotId} overlaps`);
    }
  });
  return violations;
}

export function checkOneAssignmentEach(card: CardDrawing) {
  return listDefenders(card)
    .filter(({ slotId, x, y }) => {
      const [line, ...extraLines] = card.lines.filter((item) => item.playerSlotId === slotId);
      const zones = card.zones.filter((zone) => zone.playerSlotId === slotId);
      const expectedZoneCount = line?.presetKey?.startsWith("zone:") ? 1 : 0;
      const startsAtPlayer = line?.points[0].x === x && line.points[0].y === y;
      return !startsAtPlayer || extraLines.length > 0 || zones.length !== expectedZoneCount;
    })
    .map((player) => player.slotId);
}

export function checkDrawingInBounds({ lines, zones }: CardDrawing) {
  return [
    ...zones.filter((zone) => Math.abs(zone.cx) + zone.w / 2 > 26.67),
    ...lines.filter((line) => !line.points.every((point) => Math.abs(point.x) <= 26.5)),
  ].map((item) => item.id);
}

export function checkEachEligibleCoveredOnce(card: CardDrawing) {
  return analyzeFormation(card.players)
    .eligibles.map((player) => player.slotId)
    .filter((slotId) => card.lines.filter((line) => line.targetSlotId === slotId).length !== 1);
}

export function checkDetachedReceivers(card: CardDrawing, maxLateralDistance: number) {
  const defenders = listCoverageDefenders(card);
  return analyzeFormation(card.players)
    .receivers.filter(
      ({ alignment, isEligible, player }) =>
        alignment === "detached" &&
        isEligible &&
        !defenders.some((defender) => Math.abs(defender.x - player.x) <= maxLateralDistance),
    )
    .map((receiver) => receiver.player.slotId);
}

export function checkBoxCount(card: CardDrawing) {
  const boxCount = listDefenders(card).filter(({ x, y }) => Math.abs(x) <= 8.5 && y <= 7).length;
  const minimumCount = [0, 5][analyzeFormation(card.players).backs.length] ?? 6;
  return boxCount >= minimumCount ? [] : [`${boxCount} in the box`];
}
