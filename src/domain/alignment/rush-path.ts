import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  DEFENSIVE_LINE_DEPTH,
  isAtLineDepth,
  type RushAssignment,
} from "@/src/domain/alignment/defender";
import { getGapX, getOutsideDistance } from "@/src/domain/alignment/landmarks";
import { getObstacleCost, listSegments } from "@/src/domain/plays/path-obstacles";
import type { Point } from "@/src/types/card.types";
import type { LinePoint, PlayerSlot } from "@/src/types/document.types";

/** Between the two lines of markers, where a slant turns upfield. */
const GAP_ENTRY_Y = 0.2;
const GAP_EXIT_Y = -3.2;
const LOOP_Y = 3.7;
/** Lateral offsets from the gap at which a blitzer may pass through his own line. */
const LANE_OFFSETS = [0, 0.7, -0.7, 1.2, -1.2, 1.7, -1.7];
const EDGE_LANE_OFFSETS = [0, 0.7, 1.4, 2.2];
/** A detour that clears the markers by no more than this is not worth its bend. */
const MIN_COST_SAVING = 3;
const EDGE_BEND = { inward: 1.2, depth: 3 };

function listGapPoints(formation: FormationAnalysis, { side, gap }: RushAssignment): LinePoint[] {
  const x = getGapX(formation, side, gap);
  const entry = { x, y: GAP_ENTRY_Y };
  if (gap !== "edge") return [entry, { x, y: GAP_EXIT_Y }];
  const blockerY = side.attached[0]?.player.y ?? -1;
  return [
    { x, y: blockerY, isCorner: false },
    { x: x - side.sign * EDGE_BEND.inward, y: blockerY - EDGE_BEND.depth },
  ];
}

/** The ways from `start` to the gap, the most direct one first. */
function listApproaches(start: PlayerSlot, gapX: number, rush: RushAssignment): LinePoint[][] {
  const { side, gap, isLoop } = rush;
  const offsets = gap === "edge" ? EDGE_LANE_OFFSETS : LANE_OFFSETS;
  const laneXs = offsets.map((offset) => gapX + side.sign * offset);
  const lanes = laneXs.map((x) => ({ x, y: DEFENSIVE_LINE_DEPTH }));
  if (isLoop && isAtLineDepth(start)) {
    return lanes.map((lane) => [
      { x: start.x + (lane.x - start.x) * 0.3, y: LOOP_Y, isCorner: false },
      { x: start.x + (lane.x - start.x) * 0.8, y: LOOP_Y - 0.1, isCorner: false },
      { ...lane, isCorner: false },
    ]);
  }
  if (!isAtLineDepth(start)) {
    return [[], ...lanes.map((lane) => [{ ...lane, isCorner: gap !== "edge" }])];
  }
  // From inside, a rusher must clear the last blocker before he turns the corner.
  const isInsideEdge = gap === "edge" && getOutsideDistance(side, start.x, side.edgeX) < 0;
  const flatStep = { x: start.x + Math.sign(gapX - start.x), y: GAP_ENTRY_Y + 0.4 };
  if (isInsideEdge) {
    const corner = { x: gapX - side.sign * 0.7, y: GAP_ENTRY_Y + 0.1, isCorner: false };
    return [[corner], [flatStep, corner]];
  }
  return [[], [flatStep]];
}

/** The first of `paths` that misses all `markers`, or else the one that cuts through them least. */
export function findClearestPath(paths: LinePoint[][], markers: Point[]): LinePoint[] {
  const obstacles = { markers, segments: [] };
  let clearest = { path: paths[0] ?? [], cost: Infinity };
  for (const path of paths) {
    const cost = listSegments(path).reduce(
      (sum, segment) => sum + getObstacleCost(segment, obstacles),
      0,
    );
    if (cost === 0) return path;
    if (cost < clearest.cost - MIN_COST_SAVING) clearest = { path, cost };
  }
  return clearest.path;
}

/** The path from `rusher` through his gap that stays clearest of the other `players`. */
export function getRushPath(
  formation: FormationAnalysis,
  rusher: PlayerSlot,
  rush: RushAssignment,
  players: readonly PlayerSlot[],
): LinePoint[] {
  const start: Point = { x: rusher.x, y: rusher.y };
  const [entry, ...exit] = listGapPoints(formation, rush) as [LinePoint, ...LinePoint[]];
  const paths = listApproaches(rusher, entry.x, rush).map((points) => [start, ...points, entry]);
  const markers = players.filter((player) => player !== rusher);
  return [...findClearestPath(paths, markers), ...exit];
}
