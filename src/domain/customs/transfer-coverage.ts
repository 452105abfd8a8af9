import { analyzeFormation } from "@/src/domain/alignment/analyze-formation";
import { reassignOwner, retargetManLine } from "@/src/domain/alignment/assignment-lines";
import {
  isCorner,
  sortFromSide,
  toCardDefender,
  toPlayerSlot,
  type Defender,
} from "@/src/domain/alignment/defender";
import { MAX_DOWN_SAFETY_DEPTH } from "@/src/domain/alignment/drawn-front";
import { isManLine, redrawDefensiveLine } from "@/src/domain/alignment/defensive-assignments";
import { matchManCoverage } from "@/src/domain/alignment/man-coverage";
import { analyzeOpponent } from "@/src/domain/alignment/reference-formation";
import { toCardPlayer } from "@/src/domain/card/card-player";
import type { CardSides, DefenseDrawing } from "@/src/domain/customs/card-sides";
import {
  adjustToReceivers,
  mapDefenders,
  type Transfer,
} from "@/src/domain/customs/transfer-front";
import { mirrorPoint, mirrorX } from "@/src/domain/geometry/geometry.util";
import { fitPointsToField } from "@/src/domain/plays/create-line";
import type { ActionLine, PlayerSlot, Zone } from "@/src/types/document.types";

const MIN_DEEP_ZONE_DEPTH = 17;

function isPassMirrored({ source, target }: Transfer): boolean {
  return source.passStrong.sign !== target.passStrong.sign;
}

/** Maps each under zone's former owner to its new one, so that no two drops cross. */
function reorderUnderZones(
  transfer: Transfer,
  zones: Zone[],
  defenders: Defender[],
): Map<string, string> {
  const { passStrong } = transfer.target;
  const underZones = zones
    .filter((zone) => zone.cy < MIN_DEEP_ZONE_DEPTH)
    .sort((first, second) => (second.cx - first.cx) * passStrong.sign);
  const droppers = defenders.filter(
    (player) => !isCorner(player) && player.y <= MAX_DOWN_SAFETY_DEPTH,
  );
  const formerOwners = [...new Set(underZones.map((zone) => zone.playerSlotId))].flatMap((slotId) =>
    droppers.filter((player) => player.slotId === slotId),
  );
  const newOwners = sortFromSide(formerOwners, passStrong);
  return new Map(
    formerOwners.map((owner, index) => [owner.slotId, (newOwners[index] ?? owner).slotId]),
  );
}

/** A freehand drop still ends where it did; any other freehand line moves with its player. */
function moveFreehandLine(line: ActionLine, owner: PlayerSlot): ActionLine {
  const [start = owner] = line.points;
  const points = line.points.map((point, index) => {
    const isDrop = line.kind === "coverage";
    const weight = isDrop ? 1 - index / (line.points.length - 1) : 1;
    return {
      ...point,
      x: point.x + (owner.x - start.x) * weight,
      y: point.y + (owner.y - start.y) * weight,
    };
  });
  return { ...line, points: fitPointsToField(points) };
}

function mapLineSide(transfer: Transfer, line: ActionLine): ActionLine {
  const { source, target } = transfer;
  const isMirrored =
    line.kind === "coverage"
      ? isPassMirrored(transfer)
      : source.runStrong.sign !== target.runStrong.sign;
  return isMirrored ? { ...line, points: line.points.map(mirrorPoint) } : line;
}

function alignDefenders(transfer: Transfer, defense: DefenseDrawing): Defender[] {
  const defenders = mapDefenders(transfer, defense.players);
  const listLines = ({ slotId }: Defender): ActionLine[] =>
    defense.lines.filter((line) => line.playerSlotId === slotId);
  for (const defender of defenders) {
    const lines = listLines(defender);
    if (lines.length > 0) defender.isRushing = lines.every((line) => line.kind !== "coverage");
  }
  const manDefenders = defenders.filter((defender) => listLines(defender).some(isManLine));
  matchManCoverage(transfer.target, manDefenders);
  // Behind man coverage, the hole player stays in the box, since the slots are already covered.
  if (manDefenders.some((defender) => !isCorner(defender))) {
    for (const defender of defenders) defender.isFixed = true;
  }
  adjustToReceivers(transfer.target, defenders);
  return defenders;
}

/** Aligns the coach's coverage to `offense`. Zones follow the passing strength; man is rematched. */
export function transferCoverage(card: CardSides, offense: PlayerSlot[]): DefenseDrawing {
  const transfer = { source: analyzeOpponent(card.offense), target: analyzeFormation(offense) };
  const defenders = alignDefenders(transfer, card.defense);
  const mappedZones = card.defense.zones.map((zone) =>
    isPassMirrored(transfer) ? { ...zone, cx: mirrorX(zone.cx) } : zone,
  );
  const newOwners = reorderUnderZones(transfer, mappedZones, defenders);
  const reassign = <Item extends Zone | ActionLine>(item: Item): Item => {
    const playerSlotId = newOwners.get(item.playerSlotId ?? "");
    return playerSlotId ? reassignOwner(item, playerSlotId) : item;
  };
  const zones = mappedZones.map(reassign);
  const players = [
    ...offense.map((player) => toCardPlayer(player, "offense")),
    ...defenders.map(toCardDefender),
  ];
  const context = { formation: transfer.target, players: [...offense, ...defenders] };
  const lines = card.defense.lines.flatMap((sourceLine) => {
    const line = mapLineSide(transfer, reassign(sourceLine));
    const owner = defenders.find((defender) => defender.slotId === line.playerSlotId);
    const { targetSlotId: _formerTarget, ...untargetedLine } = line;
    if (!owner) return [untargetedLine];
    if (isManLine(line)) {
      const { assignment } = owner;
      return assignment?.type === "man"
        ? [retargetManLine(context, line, owner, assignment.target)]
        : [];
    }
    return [redrawDefensiveLine(line, players, zones) ?? moveFreehandLine(untargetedLine, owner)];
  });
  return { players: defenders.map(toPlayerSlot), lines, zones };
}
