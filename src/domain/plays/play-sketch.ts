import { analyzeFormation, type FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import { getBlockPath, type BlockRequest } from "@/src/domain/plays/block-path";
import { createLine, type LineRole } from "@/src/domain/plays/create-line";
import { formatPresetKey } from "@/src/domain/plays/menu-items";
import {
  listLineSegments,
  type PathObstacles,
  type Segment,
} from "@/src/domain/plays/path-obstacles";
import { getPointSide, type SideSign } from "@/src/domain/plays/player-positions";
import { getRoutePath } from "@/src/domain/plays/route-path";
import type { BlockId } from "@/src/domain/presets/blocks";
import type { RouteId } from "@/src/domain/presets/routes";
import type { ActionLine, CardPlayer, LinePoint } from "@/src/types/document.types";

/** A concept while it is being drawn. Its play side is always +x; a play to the left is mirrored. */
export type PlaySketch = {
  formation: FormationAnalysis<CardPlayer>;
  offense: CardPlayer[];
  defenders: CardPlayer[];
  /** The side to which the route menu sends a back who is behind the center. */
  centerSide: SideSign;
  lines: ActionLine[];
  /** The segments of `lines`. */
  segments: Segment[];
};

export type BlockAssignment = {
  blocker: CardPlayer;
  blockId: BlockId;
  target?: CardPlayer;
  comboTarget?: CardPlayer;
  /** Where a puller or a back crosses the line of scrimmage. */
  holeX?: number;
  kickOutX?: number;
};

const CONCEPT_LINE_PREFIX = "play-";

/** True for a line that a concept drew and the coach has not reshaped since. */
export function isConceptLine(line: ActionLine): boolean {
  return line.id.startsWith(CONCEPT_LINE_PREFIX) && line.presetKey !== undefined;
}

export function getConceptLineId(slotId: string, role: LineRole): string {
  return `${CONCEPT_LINE_PREFIX}${slotId}-${role}`;
}

export function createSketch(players: CardPlayer[], centerSide: SideSign): PlaySketch {
  return {
    formation: analyzeFormation(players),
    offense: players.filter((player) => player.team === "offense"),
    defenders: players.filter((player) => player.team === "defense"),
    centerSide,
    lines: [],
    segments: [],
  };
}

export function listTeammates(sketch: PlaySketch, player: CardPlayer): CardPlayer[] {
  return sketch.offense.filter((teammate) => teammate !== player);
}

export function getObstacles(sketch: PlaySketch, player: CardPlayer): PathObstacles {
  return {
    markers: [...listTeammates(sketch, player), ...sketch.defenders],
    segments: sketch.segments,
  };
}

export function listPlayersWithoutLine(sketch: PlaySketch): CardPlayer[] {
  return sketch.offense.filter((player) =>
    sketch.lines.every((line) => line.playerSlotId !== player.slotId),
  );
}

export function addLine(
  sketch: PlaySketch,
  player: CardPlayer,
  role: LineRole,
  points: LinePoint[],
  { presetKey = `play:${role}`, target }: { presetKey?: string; target?: CardPlayer } = {},
): ActionLine {
  const id = getConceptLineId(player.slotId, role);
  const line = createLine({ id, player, role, points, presetKey, target });
  sketch.lines.push(line);
  sketch.segments.push(...listLineSegments(line));
  return line;
}

export function addRoute(
  sketch: PlaySketch,
  player: CardPlayer,
  routeId: RouteId,
  side: SideSign,
): ActionLine {
  const teammates = listTeammates(sketch, player);
  const otherRoutes = sketch.lines
    .filter(({ kind }) => kind === "route")
    .map((line) => line.points);
  const points = getRoutePath(routeId, { start: player, side, teammates }, otherRoutes);
  const isReversed = side !== getPointSide(player, sketch.centerSide);
  const presetKey = formatPresetKey({ menu: "route", itemId: routeId, isReversed });
  return addLine(sketch, player, "route", points, { presetKey });
}

export function addBlock(sketch: PlaySketch, assignment: BlockAssignment): void {
  const { blocker, blockId, target, holeX = 0 } = assignment;
  const request: BlockRequest = { ...assignment, start: blocker, holeX };
  const points = getBlockPath(request, getObstacles(sketch, blocker));
  const presetKey = formatPresetKey({ menu: "block", itemId: blockId });
  addLine(sketch, blocker, "block", points, { presetKey, target });
}
