import { MARKER_RADIUS, SIDELINE_X } from "@/src/constants/field.constants";
import { COLORS } from "@/src/constants/theme.constants";
import { setAssignment } from "@/src/domain/editor/assignment-menu";
import { sampleLine } from "@/src/domain/scene/line-curve";
import { buildLinePrimitives } from "@/src/domain/scene/line-primitives";
import { getStrokeColor } from "@/src/domain/scene/scene-colors";
import { toViewBox } from "@/src/domain/scene/scene-units";
import type { PathPrimitive, SceneTheme } from "@/src/domain/scene/scene.types";
import { buildEllipsePath } from "@/src/domain/scene/shape-paths";
import { buildZonePath, getZoneStyle } from "@/src/domain/scene/zone-primitives";
import type { CardContent, CardDrawing, Point } from "@/src/types/card.types";
import type { CardPlayer } from "@/src/types/document.types";

// Every item is shrunk into one box, so that its strokes are equally heavy in every picture.
const BOX_WIDTH = 6.6;
const BOX_HEIGHT = 4.3;
const BOX_MARGIN = 0.7;
const MAX_SHRINK_FACTOR = 0.7;
const DOT_RADIUS = 0.45;
const THEME: SceneTheme = { variant: "thumbnail", isBlackAndWhite: false };

export const MENU_PICTURE_VIEW_BOX = toViewBox({
  minX: -BOX_WIDTH / 2 - BOX_MARGIN,
  maxX: BOX_WIDTH / 2 + BOX_MARGIN,
  minY: -BOX_HEIGHT / 2 - BOX_MARGIN,
  maxY: BOX_HEIGHT / 2 + BOX_MARGIN,
});

/** A zone is shown on the whole field, since its position is what tells it from the others. */
const ZONE_FIELD_CORNERS: Point[] = [
  { x: -SIDELINE_X + 4, y: -1 },
  { x: SIDELINE_X - 4, y: 24 },
];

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
function drawAlone(card: CardContent, player: CardPlayer, presetKey: string): CardDrawing {
  const players = card.players.filter(
    (other) => player.team === "defense" || other.team === "offense",
  );
  const lines = card.lines.filter(
    (line) => line.playerSlotId === player.slotId && line.kind === "motion",
  );
  const drawing = setAssignment({ ...card, players, lines, zones: [] }, player, presetKey);
  return { ...drawing, lines: drawing.lines.filter((line) => !lines.includes(line)) };
}

/** The picture of a menu item as `player` would run it, within `MENU_PICTURE_VIEW_BOX`. */
export function buildMenuPicture(
  card: CardContent,
  player: CardPlayer,
  presetKey: string,
): PathPrimitive[] {
  const { players, lines, zones } = drawAlone(card, player, presetKey);
  const { factor, project } = fitIntoBox(
    zones.length > 0 ? ZONE_FIELD_CORNERS : lines.flatMap((line) => sampleLine(line.points)),
  );
  const landmarks = players.filter(
    (other) => other !== player && other.team === "offense" && !presetKey.startsWith("route:"),
  );
  const zoneAreas = zones.map((zone): PathPrimitive => {
    const { x: cx, y: cy } = project({ x: zone.cx, y: zone.cy });
    const d = buildZonePath({ ...zone, cx, cy, w: zone.w * factor, h: zone.h * factor });
    return { type: "path", d, style: { ...getZoneStyle(zone, THEME), fillOpacity: 0.35 } };
  });
  const shownLines = zones.length > 0 ? [] : lines;
  const starts = lines.flatMap((line) => line.points.slice(0, 1).map(project));
  return [
    buildDots(landmarks.map(project), MARKER_RADIUS * factor, COLORS.borderStrong),
    ...zoneAreas,
    ...shownLines.flatMap((line) =>
      buildLinePrimitives({ ...line, points: line.points.map(project) }, THEME),
    ),
    buildDots(starts, zones.length > 0 ? DOT_RADIUS / 2 : DOT_RADIUS, getStrokeColor(player.color)),
  ].filter((primitive) => primitive.d !== "");
}
