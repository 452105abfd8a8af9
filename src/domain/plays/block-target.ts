/** Finds the defender that one block takes. Every function takes a drawing whose play side is +x. */
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { listNominalWaypoints, type BlockRequest } from "@/src/domain/plays/block-path";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import { BLOCKS } from "@/src/domain/presets/blocks";
import type { CardPlayer } from "@/src/types/document.types";

const FIRST_LEVEL_MAX_Y = 2.5;
/** A defender who already has a blocker counts as this many yards farther away. */
const BLOCKED_DEFENDER_COST = 1.2;
/** A line block with nobody this close to where it aims takes the nearest defender of any level. */
const MAX_LINE_BLOCK_DISTANCE = 3;
const MAX_EDGE_DISTANCE = 4;

export function isFirstLevel(defender: CardPlayer): boolean {
  return defender.y <= FIRST_LEVEL_MAX_Y && defender.role !== "cornerback";
}

export function findBlockTarget(
  request: BlockRequest,
  defenders: CardPlayer[],
  blockedSlotIds: Set<string | undefined>,
): CardPlayer | undefined {
  const aim = listNominalWaypoints(request).pop()!;
  const findNearest = (candidates: CardPlayer[]): CardPlayer | undefined =>
    findLowestCost(
      candidates,
      (defender) =>
        getDistance(defender, aim) +
        (blockedSlotIds.has(defender.slotId) ? BLOCKED_DEFENDER_COST : 0),
    );
  const listFirstLevel = (maxDistance: number): CardPlayer[] =>
    defenders.filter(
      (defender) => isFirstLevel(defender) && Math.abs(defender.x - aim.x) <= maxDistance,
    );

  switch (BLOCKS[request.blockId].targetLevel) {
    case "none":
      return undefined;
    case "line":
      return findNearest(listFirstLevel(MAX_LINE_BLOCK_DISTANCE)) ?? findNearest(defenders);
    case "edge":
      return (
        findLowestCost(listFirstLevel(MAX_EDGE_DISTANCE), (defender) => -defender.x) ??
        findNearest(defenders)
      );
    case "second":
      return (
        findNearest(defenders.filter((defender) => !isFirstLevel(defender))) ??
        findNearest(defenders)
      );
    case "any":
      return findNearest(defenders);
  }
}

/** The lineman within one gap of `request.start`, whom a combination block hits first. */
export function findComboTarget(
  { start }: Pick<BlockRequest, "start">,
  defenders: CardPlayer[],
): CardPlayer | undefined {
  const candidates = defenders.filter(
    (defender) => isFirstLevel(defender) && Math.abs(defender.x - start.x) <= 2,
  );
  // The offset breaks a tie toward the back side.
  return findLowestCost(candidates, (defender) => Math.abs(defender.x - start.x + 0.1));
}
