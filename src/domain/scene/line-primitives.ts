import { COLORS } from "@/src/constants/theme.constants";
import { buildLinePaths, type EndShape, type LineShape } from "@/src/domain/scene/line-paths";
import { getStrokeColor } from "@/src/domain/scene/scene-colors";
import { toSceneLength } from "@/src/domain/scene/scene-units";
import type {
  PathPrimitive,
  PathStyle,
  SceneTheme,
  SceneVariant,
} from "@/src/domain/scene/scene.types";
import type { ActionLine, LineKind, LinePurpose } from "@/src/types/document.types";

/** Everything about a line's look that does not depend on its points. */
type LineAppearance = { shape: LineShape; bodyStyle: PathStyle; endStyle: PathStyle };

type LineProperties = Pick<ActionLine, "kind" | "purpose" | "style" | "end" | "color">;

/** In yards. */
const LINE_SIZES: Record<SceneVariant, { strokeWidth: number; endSize: number }> = {
  full: { strokeWidth: 0.2, endSize: 1.15 },
  thumbnail: { strokeWidth: 0.28, endSize: 1.35 },
};

/** `weight` multiplies the stroke width. */
const KIND_STYLES: Record<LineKind, { arrowhead: EndShape; weight: number }> = {
  route: { arrowhead: "triangle", weight: 1 },
  block: { arrowhead: "triangle", weight: 1 },
  motion: { arrowhead: "triangle", weight: 0.75 },
  coverage: { arrowhead: "chevron", weight: 0.85 },
  blitz: { arrowhead: "dart", weight: 1.35 },
  stunt: { arrowhead: "hollowTriangle", weight: 1 },
};

const PURPOSE_WEIGHTS: Record<LinePurpose, number> = { carry: 1.65, fake: 0.85, ballFlight: 1.15 };

function getDashArray(line: LineProperties, strokeWidth: number): string | undefined {
  if (line.style === "solid") return undefined;
  // Round caps lengthen each dash by the stroke width, so a dash of length 1 is a dot.
  if (line.purpose === "ballFlight") return `1 ${2 * strokeWidth}`;
  return `${toSceneLength(0.45)} ${toSceneLength(0.3) + strokeWidth}`;
}

function getEndStyle(endShape: EndShape, stroke: string, strokeWidth: number): PathStyle {
  if (endShape === "triangle" || endShape === "dart") return { fill: stroke };
  if (endShape !== "hollowTriangle") return { stroke, strokeWidth };
  return { fill: COLORS.paper, stroke, strokeWidth: Math.round(strokeWidth * 0.7) };
}

export function getLineAppearance(line: LineProperties, theme: SceneTheme): LineAppearance {
  const sizes = LINE_SIZES[theme.variant];
  const { arrowhead, weight: kindWeight } = KIND_STYLES[line.kind];
  const weight = line.purpose ? PURPOSE_WEIGHTS[line.purpose] : kindWeight;
  const stroke = theme.isBlackAndWhite ? COLORS.ink : getStrokeColor(line.color);
  const strokeWidth = toSceneLength(sizes.strokeWidth * weight);
  const endShape = line.end === "arrow" ? arrowhead : line.end;
  return {
    shape: {
      isZigzag: line.kind === "motion" && line.style === "solid",
      endShape,
      endSize: sizes.endSize * Math.sqrt(weight),
    },
    bodyStyle: { stroke, strokeWidth, strokeDasharray: getDashArray(line, strokeWidth) },
    endStyle: getEndStyle(endShape, stroke, strokeWidth),
  };
}

export function buildLinePrimitives(line: ActionLine, theme: SceneTheme): PathPrimitive[] {
  const { shape, bodyStyle, endStyle } = getLineAppearance(line, theme);
  const { body, end } = buildLinePaths(line.points, shape);
  const primitives: PathPrimitive[] = [
    { type: "path", d: body, style: bodyStyle },
    { type: "path", d: end, style: endStyle },
  ];
  if (theme.isBlackAndWhite) {
    // Without color, a paper-colored casing shows which line passes over the other at a crossing.
    const strokeWidth = (bodyStyle.strokeWidth ?? 0) + toSceneLength(0.2);
    primitives.unshift({ type: "path", d: body, style: { stroke: COLORS.paper, strokeWidth } });
  }
  return primitives.filter((primitive) => primitive.d !== "");
}
