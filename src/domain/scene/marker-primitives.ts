import { MARKER_RADIUS, MIN_PLAYER_DISTANCE } from "@/src/constants/field.constants";
import { COLORS, PLAYER_COLORS } from "@/src/constants/theme.constants";
import { isOffensiveLineman } from "@/src/domain/alignment/analyze-formation";
import { clampValue, getDistance } from "@/src/domain/geometry/geometry.util";
import { getLabelColor, getStrokeColor } from "@/src/domain/scene/scene-colors";
import { createCenteredText, toSceneLength } from "@/src/domain/scene/scene-units";
import type { ScenePrimitive, SceneTheme, SceneVariant } from "@/src/domain/scene/scene.types";
import {
  buildEllipsePath,
  buildHalfCirclePath,
  buildRectanglePath,
} from "@/src/domain/scene/shape-paths";
import type { CardPlayer, Direction } from "@/src/types/document.types";

/** In yards. `radius` includes the outline. */
const MARKER_SIZES: Record<SceneVariant, { radius: number; outlineWidth: number }> = {
  full: { radius: MARKER_RADIUS + 0.07, outlineWidth: 0.12 },
  thumbnail: { radius: 1, outlineWidth: 0.18 },
};

const SQUARE_TO_CIRCLE_RATIO = 0.9;
const NUMBER_BADGE = { offset: 0.8, radius: 0.55, fontSize: 0.85 };

const DEFAULT_LINEMAN_LETTERS = new Set(["LT", "LG", "C", "RG", "RT", "T", "G"]);

/** Shrinks a marker, down to half the minimum spacing, so that it clears its nearest neighbor. */
function getMarkerRadius(player: CardPlayer, players: CardPlayer[], variant: SceneVariant): number {
  let nearestDistance = Infinity;
  for (const other of players) {
    if (other !== player) nearestDistance = Math.min(nearestDistance, getDistance(player, other));
  }
  const { radius } = MARKER_SIZES[variant];
  const fittedRadius = clampValue(nearestDistance / 2, MIN_PLAYER_DISTANCE / 2, radius);
  if (player.role === "center") return Math.min(fittedRadius, radius * SQUARE_TO_CIRCLE_RATIO);
  return fittedRadius;
}

function getVisibleLetter(player: CardPlayer): string {
  const isBlank = isOffensiveLineman(player) && DEFAULT_LINEMAN_LETTERS.has(player.letter);
  return isBlank ? "" : player.letter;
}

function isHollow(player: CardPlayer, theme: SceneTheme): boolean {
  if (player.team === "defense") return false;
  const isBlack = player.color.toUpperCase() === PLAYER_COLORS.black;
  return isBlack || theme.isBlackAndWhite || player.shaded !== "none";
}

function buildOutlinePath(player: CardPlayer, radius: number): string {
  const buildPath = player.role === "center" ? buildRectanglePath : buildEllipsePath;
  return buildPath(player, radius, radius);
}

function buildShadePath(player: CardPlayer, radius: number, side: Direction): string {
  if (player.role !== "center") return buildHalfCirclePath(player, radius, side);
  const x = player.x + (side === "left" ? -radius : radius) / 2;
  return buildRectanglePath({ x, y: player.y }, radius / 2, radius);
}

function buildNumberBadge(player: CardPlayer, number: string, color: string): ScenePrimitive[] {
  const { offset, radius, fontSize } = NUMBER_BADGE;
  // The badge is on the side away from the line of scrimmage, where few lines start.
  const center = { x: player.x + offset, y: player.y + (player.y > 0 ? offset : -offset) };
  const style = { fill: COLORS.paper, stroke: color, strokeWidth: toSceneLength(0.07) };
  return [
    { type: "path", d: buildEllipsePath(center, radius, radius), style },
    createCenteredText(number, center, fontSize, COLORS.ink),
  ];
}

/** `players` holds every player of the drawing, `player` included. */
export function buildMarkerPrimitives(
  player: CardPlayer,
  players: CardPlayer[],
  theme: SceneTheme,
): ScenePrimitive[] {
  const { outlineWidth } = MARKER_SIZES[theme.variant];
  const radius = getMarkerRadius(player, players, theme.variant);
  const innerRadius = radius - outlineWidth / 2;
  const color = theme.isBlackAndWhite ? COLORS.ink : player.color;
  const stroke = getStrokeColor(color);
  const fill = isHollow(player, theme) ? COLORS.paper : color;
  const letter = getVisibleLetter(player);
  const number = theme.variant === "full" ? String(player.number ?? "") : "";
  const label = letter || number;

  const style = { fill, stroke, strokeWidth: toSceneLength(outlineWidth) };
  const primitives: ScenePrimitive[] = [
    { type: "path", d: buildOutlinePath(player, innerRadius), style },
  ];
  if (player.team === "offense" && player.shaded !== "none") {
    // Under a label the shade is a tint, so that the label reads across both halves.
    const shadeStyle = { fill: stroke, fillOpacity: label ? 0.45 : undefined };
    const d = buildShadePath(player, innerRadius, player.shaded);
    primitives.push({ type: "path", d, style: shadeStyle });
  }
  if (label) {
    const fontSize = radius * (label.length > 1 ? 1.2 : 1.45);
    primitives.push(createCenteredText(label, player, fontSize, getLabelColor(fill)));
  }
  if (letter && number) primitives.push(...buildNumberBadge(player, number, stroke));
  return primitives;
}
