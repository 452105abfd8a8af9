import { HANDLE_RADIUS } from "@/src/constants/editor.constants";
import { MARKER_RADIUS } from "@/src/constants/field.constants";
import { COLORS } from "@/src/constants/theme.constants";
import { findLine } from "@/src/domain/card/edit-line";
import { findPlayer } from "@/src/domain/card/edit-player";
import { listHandles } from "@/src/domain/editor/hit-test";
import { sampleLine } from "@/src/domain/scene/line-curve";
import { toSceneLength } from "@/src/domain/scene/scene-units";
import type { PathPrimitive, PathStyle } from "@/src/domain/scene/scene.types";
import { buildEllipsePath, buildPolylinePath } from "@/src/domain/scene/shape-paths";
import { buildZonePath } from "@/src/domain/scene/zone-primitives";
import type { CardDrawing, Point } from "@/src/types/card.types";
import type { EditTarget } from "@/src/types/editor.types";

// `scale` is in screen points per yard: the marks of a selection keep their size at any zoom.

const HALO_MARGIN = 9;
const LINE_GLOW_WIDTH = 12;

function getOutlineStyle(scale: number): PathStyle {
  return { stroke: COLORS.accent, strokeWidth: toSceneLength(1.5 / scale) };
}

export function buildHaloPrimitive(center: Point, scale: number): PathPrimitive {
  const radius = MARKER_RADIUS + HALO_MARGIN / scale;
  const style = { ...getOutlineStyle(scale), fill: COLORS.accent, fillOpacity: 0.25 };
  return { type: "path", d: buildEllipsePath(center, radius, radius), style };
}

export function buildHandlePrimitive(
  center: Point,
  scale: number,
  isActive: boolean,
): PathPrimitive {
  const radius = (HANDLE_RADIUS - 1) / scale;
  const fill = isActive ? COLORS.accent : COLORS.paper;
  const style = { fill, stroke: COLORS.accent, strokeWidth: toSceneLength(2.5 / scale) };
  return { type: "path", d: buildEllipsePath(center, radius, radius), style };
}

/** The mark under the selected player, line or zone. */
export function buildHighlightPrimitives(
  drawing: CardDrawing,
  selection: EditTarget,
  scale: number,
): PathPrimitive[] {
  if (selection.type === "player") {
    const player = findPlayer(drawing, selection.id);
    return player ? [buildHaloPrimitive(player, scale)] : [];
  }
  if (selection.type === "line" || selection.type === "linePoint") {
    const d = buildPolylinePath(sampleLine(findLine(drawing, selection.id)?.points ?? []));
    const strokeWidth = toSceneLength(LINE_GLOW_WIDTH / scale);
    return [{ type: "path", d, style: { stroke: COLORS.accent, strokeOpacity: 0.3, strokeWidth } }];
  }
  return drawing.zones
    .filter((zone) => zone.id === selection.id)
    .map((zone) => ({
      type: "path",
      d: buildZonePath({ ...zone, shape: "rect" }),
      style: getOutlineStyle(scale),
    }));
}

export function buildHandlePrimitives(
  drawing: CardDrawing,
  selection: EditTarget,
  scale: number,
): PathPrimitive[] {
  return listHandles(drawing, selection).map(({ target, position }) => {
    const isActive =
      target.type === "linePoint" &&
      selection.type === "linePoint" &&
      target.pointIndex === selection.pointIndex;
    return buildHandlePrimitive(position, scale, isActive);
  });
}
