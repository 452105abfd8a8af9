import { LINE_OF_SCRIMMAGE_PLAYER_Y } from "@/src/constants/field.constants";
import { fitPointsToField } from "@/src/domain/plays/create-line";
import type { ActionLine } from "@/src/types/document.types";

/** How far each of two lines in one gap moves from its middle. More would hide it under a marker. */
const GAP_OFFSET = 0.22;
/** A waypoint this close to the middle of the gap runs along it. */
const GAP_HALF_WIDTH = 0.75;
const MIN_SHIFTED_Y = -4;
const MAX_SHIFTED_Y = 3;

function findGapX({ points }: ActionLine): number | undefined {
  return points.slice(1).find(({ y }) => y === LINE_OF_SCRIMMAGE_PLAYER_Y)?.x;
}

/** Keeps the waypoints of `line` in and near the gap at `gapX` on the `side` of its middle. */
function shiftToSide(line: ActionLine, gapX: number, side: number): void {
  const points = line.points.map((point, index) => {
    const isEnd = index === 0 || index === line.points.length - 1;
    const offset = (point.x - gapX) * side;
    const isNearGap = point.y >= MIN_SHIFTED_Y && point.y <= MAX_SHIFTED_Y;
    const isShifted = !isEnd && isNearGap && offset > -GAP_HALF_WIDTH && offset < GAP_OFFSET;
    return isShifted ? { ...point, x: gapX + side * GAP_OFFSET } : point;
  });
  line.points = fitPointsToField(points);
}

/**
 * Where a puller or a lead back goes through the carrier's gap, moves the two lines side by side.
 * The blocker takes the side of his defender.
 */
export function separateCarryFromBlocks(carry: ActionLine, lines: ActionLine[]): void {
  const gapX = findGapX(carry);
  const blocks = lines.filter((line) => line.kind === "block" && findGapX(line) === gapX);
  if (gapX === undefined || !blocks[0]) return;
  const side = blocks[0].points[blocks[0].points.length - 1]!.x >= gapX ? 1 : -1;
  for (const block of blocks) shiftToSide(block, gapX, side);
  shiftToSide(carry, gapX, -side);
}
