/** Reads from a drawing what each player does before and after the snap. */
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getUnitVector, offsetPoint, sampleLine } from "@/src/domain/scene/line-curve";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, LineKind, LinePurpose } from "@/src/types/document.types";

/** The distance in yards between the centers of two players whose markers touch. */
export const ENGAGED_DISTANCE = 1.7;
/** A line without a player continues the line that ends within this many yards of its start. */
const MAX_CONTINUATION_GAP = 1.5;

type Assignment = {
  kind: LineKind;
  path: Point[];
  purpose?: LinePurpose;
  /** The opponent who is blocked or covered. */
  target?: CardPlayer;
};

export type PlayerAssignments = {
  player: CardPlayer;
  motionPath: Point[];
  /** The index of his last motion line in the drawing's `lines`, or -1. */
  motionLineIndex: number;
  /** In the order in which they are run. */
  assignments: Assignment[];
};

/** Returns the point at which a player who comes from `from` touches `opponent`. */
export function getEngagedPosition(from: Point, opponent: Point): Point {
  return offsetPoint(opponent, getUnitVector(opponent, from), ENGAGED_DISTANCE, 0);
}

/** A line ends at its target's marker, so a player who ran all of it would cover that marker. */
function stopAtOpponent(path: Point[], opponent: Point): Point[] {
  const lastIndex = path.findLastIndex((point) => getDistance(point, opponent) > ENGAGED_DISTANCE);
  const lastPoint = path[lastIndex];
  if (!lastPoint) return path.slice(0, 1);
  if (lastIndex === path.length - 1) return path;
  return [...path.slice(0, lastIndex + 1), getEngagedPosition(lastPoint, opponent)];
}

function toAssignment(line: ActionLine, player: CardPlayer, players: CardPlayer[]): Assignment {
  const path = sampleLine(line.points);
  const target = players.find(
    ({ slotId, team }) => slotId === line.targetSlotId && team !== player.team,
  );
  return {
    kind: line.kind,
    path: target ? stopAtOpponent(path, target) : path,
    purpose: line.purpose,
    target,
  };
}

/** Groups the lines that players run by slot id, in drawing order. The ball's are left out. */
function groupLines({ lines }: CardDrawing): Map<string, ActionLine[]> {
  const linesBySlotId = new Map<string, ActionLine[]>();
  function findContinuedSlotId({ points: [start] }: ActionLine): string | undefined {
    return [...linesBySlotId].find(([, playerLines]) => {
      const end = playerLines.at(-1)?.points.at(-1);
      return start && end && getDistance(start, end) <= MAX_CONTINUATION_GAP;
    })?.[0];
  }
  for (const line of lines) {
    if (line.purpose === "ballFlight") continue;
    const slotId = line.playerSlotId ?? findContinuedSlotId(line);
    if (slotId !== undefined) {
      linesBySlotId.set(slotId, [...(linesBySlotId.get(slotId) ?? []), line]);
    }
  }
  return linesBySlotId;
}

/** Beside a real assignment, a fake shows only what the opponent is meant to believe. */
function omitRedundantFakes(assignments: Assignment[]): Assignment[] {
  const realAssignments = assignments.filter(({ purpose }) => purpose !== "fake");
  return realAssignments.length > 0 ? realAssignments : assignments;
}

export function listPlayerAssignments(drawing: CardDrawing): PlayerAssignments[] {
  const linesBySlotId = groupLines(drawing);
  return drawing.players.map((player) => {
    const lines = linesBySlotId.get(player.slotId) ?? [];
    const motionLines = lines.filter(({ kind }) => kind === "motion");
    const assignments = lines
      .filter(({ kind }) => kind !== "motion")
      .map((line) => toAssignment(line, player, drawing.players));
    const zone = drawing.zones.find(({ playerSlotId }) => playerSlotId === player.slotId);
    if (zone && assignments.length === 0) {
      assignments.push({ kind: "coverage", path: [{ x: zone.cx, y: zone.cy }] });
    }
    return {
      player,
      motionPath: motionLines.flatMap(({ points }) => sampleLine(points)),
      motionLineIndex: drawing.lines.findLastIndex((line) => motionLines.includes(line)),
      assignments: omitRedundantFakes(assignments),
    };
  });
}
