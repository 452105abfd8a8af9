import { COLORS } from "@/src/constants/theme.constants";
import { createCenteredText, toSceneLength } from "@/src/domain/scene/scene-units";
import type { PathStyle, ScenePrimitive, SceneTheme } from "@/src/domain/scene/scene.types";
import { buildEllipsePath, buildRectanglePath } from "@/src/domain/scene/shape-paths";
import type { Zone } from "@/src/types/document.types";

/** A zone whose center is at least this many yards from the line of scrimmage is deep. */
const DEEP_ZONE_MIN_DEPTH = 14;
const MAX_LABEL_FONT_SIZE = 1.3;
/** The display font's average character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

type ZoneGeometry = Pick<Zone, "shape" | "cx" | "cy" | "w" | "h">;

export function buildZonePath({ shape, cx, cy, w, h }: ZoneGeometry): string {
  "worklet";
  const buildPath = shape === "ellipse" ? buildEllipsePath : buildRectanglePath;
  return buildPath({ x: cx, y: cy }, w / 2, h / 2);
}

function isDeepZone(zone: ZoneGeometry): boolean {
  return Math.abs(zone.cy) >= DEEP_ZONE_MIN_DEPTH;
}

export function getZoneStyle(zone: ZoneGeometry, theme: SceneTheme): PathStyle {
  const strokeWidth = toSceneLength(theme.variant === "thumbnail" ? 0.14 : 0.08);
  const isDeep = isDeepZone(zone);
  if (theme.isBlackAndWhite) {
    const outline = { fill: COLORS.ink, stroke: COLORS.ink, strokeOpacity: 0.7, strokeWidth };
    return isDeep
      ? { ...outline, fillOpacity: 0.1 }
      : { ...outline, fillOpacity: 0.03, strokeDasharray: "12 10" };
  }
  return isDeep
    ? {
        fill: COLORS.primary,
        fillOpacity: 0.13,
        stroke: COLORS.primary,
        strokeOpacity: 0.6,
        strokeWidth,
      }
    : {
        fill: COLORS.accent,
        fillOpacity: 0.16,
        stroke: COLORS.warning,
        strokeOpacity: 0.55,
        strokeWidth,
      };
}

function buildZoneLabel(zone: Zone, theme: SceneTheme): ScenePrimitive {
  const fittedFontSize = (zone.w * 0.7) / (zone.label.length * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(MAX_LABEL_FONT_SIZE, zone.h / 3, fittedFontSize);
  // The defender's drop ends at the center, so the label sits in the far half.
  const y = zone.cy + (zone.cy < 0 ? -1 : 1) * zone.h * 0.25;
  const color = isDeepZone(zone) ? COLORS.primary : COLORS.warning;
  const fill = theme.isBlackAndWhite ? COLORS.ink : color;
  return createCenteredText(zone.label, { x: zone.cx, y }, fontSize, fill);
}

export function buildZonePrimitives(zone: Zone, theme: SceneTheme): ScenePrimitive[] {
  const area: ScenePrimitive = {
    type: "path",
    d: buildZonePath(zone),
    style: getZoneStyle(zone, theme),
  };
  const hasLabel = theme.variant === "full" && zone.label !== "";
  return hasLabel ? [area, buildZoneLabel(zone, theme)] : [area];
}
