import { LINE_OF_SCRIMMAGE_PLAYER_Y, MARKER_RADIUS } from "@/src/constants/field.constants";
import { COLORS } from "@/src/constants/theme.constants";
import { getZoneCorner } from "@/src/domain/card/edit-zone";
import { setAssignment } from "@/src/domain/editor/assignment-menu";
import { getDistance } from "@/src/domain/geometry/geometry.util";
import { getUnitVector, offsetPoint, sampleLine } from "@/src/domain/scene/line-curve";
import { buildLinePrimitives } from "@/src/domain/scene/line-primitives";
import { getStrokeColor } from "@/src/domain/scene/scene-colors";
import { toViewBox } from "@/src/domain/scene/scene-units";
import type { PathPrimitive, SceneTheme } from "@/src/domain/scene/scene.types";
import { buildEllipsePath } from "@/src/domain/scene/shape-paths";
import { buildZonePath, getZoneStyle } from "@/src/domain/scene/zone-primitives";
import type { CardContent, CardDrawing, Point } from "@/src/types/card.types";
import type { ActionLine, CardPlayer, Zone } from "@/src/types/document.types";

// Every item is shrunk into one box, so that its strokes are equally heavy in every picture.
const BOX_WIDTH = 7.4;
const BOX_HEIGHT = 5;
const BOX_MARGIN = 0.7;
const MAX_SHRINK_FACTOR = 0.9;
const DOT_RADIUS = 0.5;
/** A final break is drawn at least this fraction of the line's extent, or its arrowhead hides it. */
const MIN_BREAK_RATIO = 0.5;
const CENTER_POSITION: Point = { x: 0, y: LINE_OF_SCRIMMAGE_PLAYER_Y };
const THEME: SceneTheme = { variant: "thumbnail", isBlackAndWhite: false };

export const MENU_PICTURE_VIEW_BOX = toViewBox({
  minX: -BOX_WIDTH / 2 - BOX_MARGIN,
  maxX: BOX_WIDTH / 2 + BOX_MARGIN,
  minY: -BOX_HEIGHT / 2 - BOX_MARGIN,
  maxY: BOX_HEIGHT / 2 + BOX_MARGIN,
});

type Projection = { factor: number; project: <T extends Point>(point: T) => T };

function fitIntoBox(points: Point[]): Projection {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const factor = Math.min(MAX_SHRINK_FACTOR, BOX_WIDTH / (maxX - minX), BOX_HEIGHT / (maxY - minY));
  return {
    factor,
    project: (point) => ({
      ...point,
      x: (point.x - (minX + maxX) / 2) * factor,
      y: (point.y - (minY + maxY) / 2) * factor,
    }),
  };
}

function buildDots(centers: Point[], radius: number, fill: string): PathPrimitive {
  const d = centers.map((center) => buildEllipsePath(center, radius, radius)).join("");
  return { type: "path", d, style: { fill } };
}

/** Draws the item on a card without other lines. A blocker gets no opponents, to show its plain shape. */
function drawAssignmentInIsolation(
  card: CardContent,
  player: CardPlayer,
  presetKey: string,
): CardDrawing {
  const players = card.players.filter(
    (other) => player.team === "defense" || other.team === "offense",
  );
  const lines = card.lines.filter(
    (line) => line.playerSlotId === player.slotId && line.kind === "motion",
  );
  const drawing = setAssignment({ ...card, players, lines, zones: [] }, player, presetKey);
  return { ...drawing, lines: drawing.lines.filter((line) => !lines.includes(line)) };
}

function emphasizeBreak(line: ActionLine): ActionLine {
  const [turn, end] = line.points.slice(-2);
  if (line.kind !== "route" || !turn || !end || turn.isCorner === false) return line;
  const length = Math.max(
    getDistance(turn, end),
    MIN_BREAK_RATIO * getDistance(line.points[0]!, turn),
  );
  const points = [
    ...line.points.slice(0, -1),
    offsetPoint(turn, getUnitVector(turn, end), length, 0),
  ];
  return { ...line, points };
}

/** A zone is framed together with the ball, since its position tells it from the others. */
function listFramedPoints(lines: ActionLine[], zones: Zone[]): Point[] {
  return [
    ...lines.flatMap((line) => sampleLine(line.points)),
    ...zones.flatMap((zone) => [
      CENTER_POSITION,
      getZoneCorner(zone, { x: -1, y: -1 }),
      getZoneCorner(zone, { x: 1, y: 1 }),
    ]),
  ];
}

function buildZoneArea(zone: Zone, { factor, project }: Projection): PathPrimitive {
  const { x: cx, y: cy } = project({ x: zone.cx, y: zone.cy });
  const d = buildZonePath({ ...zone, cx, cy, w: zone.w * factor, h: zone.h * factor });
  return { type: "path", d, style: { ...getZoneStyle(zone, THEME), fillOpacity: 0.3 } };
}

/** The offensive players who fit in the box, as a pale reference for gaps and depths. */
function buildLandmarks(players: CardPlayer[], { factor, project }: Projection): PathPrimitive {
  const centers = players
    .filter((player) => player.team === "offense")
    .map(project)
    .filter(
      ({ x, y }) => Math.abs(x) <= BOX_WIDTH / 2 && Math.abs(y) <= (BOX_HEIGHT + BOX_MARGIN) / 2,
    );
  return buildDots(centers, MARKER_RADIUS * factor, COLORS.borderStrong);
}

/** The picture of a menu item as `player` would run it, within `MENU_PICTURE_VIEW_BOX`. */
export function buildMenuPicture(
  card: CardContent,
  player: CardPlayer,
  presetKey: string,
): PathPrimitive[] {
  const drawing = drawAssignmentInIsolation(card, player, presetKey);
  const lines = drawing.lines.map(emphasizeBreak);
  const projection = fitIntoBox(listFramedPoints(lines, drawing.zones));
  const projectedLines = lines.map((line) => ({
    ...line,
    points: line.points.map(projection.project),
  }));
  const landmarks = lines.some((line) => line.kind === "route") ? [] : drawing.players;
  const starts = projectedLines.flatMap((line) => line.points.slice(0, 1));
  return [
    buildLandmarks(landmarks, projection),
    ...drawing.zones.map((zone) => buildZoneArea(zone, projection)),
    ...projectedLines.flatMap((line) =>
      buildLinePrimitives(drawing.zones.length > 0 ? { ...line, end: "none" } : line, THEME),
    ),
    buildDots(starts, DOT_RADIUS, getStrokeColor(player.color)),
  ].filter((primitive) => primitive.d !== "");
}
