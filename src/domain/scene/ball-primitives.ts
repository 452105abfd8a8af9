import { COLORS } from "@/src/constants/theme.constants";
import { formatPoint, toSceneLength } from "@/src/domain/scene/scene-units";
import type { ScenePrimitive } from "@/src/domain/scene/scene.types";
import { buildPolylinePath } from "@/src/domain/scene/shape-paths";

/** In yards. Far larger than life, so that it can be followed at arm's length. */
const HALF_LENGTH = 0.72;
const HALF_WIDTH = 0.45;
const LACE_DEPTHS = [-0.2, 0, 0.2];

function buildLacesPath(): string {
  return LACE_DEPTHS.map((y) =>
    buildPolylinePath([
      { x: -0.13, y },
      { x: 0.13, y },
    ]),
  ).join("");
}

/** The ball around the origin, with a paper-colored casing that sets it off from a marker. */
export function buildBallPrimitives(): ScenePrimitive[] {
  const [top, bottom] = [HALF_LENGTH, -HALF_LENGTH].map((y) => formatPoint({ x: 0, y }));
  const [right, left] = [HALF_WIDTH, -HALF_WIDTH].map((x) => formatPoint({ x: 2 * x, y: 0 }));
  const d = `M${top}Q${right} ${bottom}Q${left} ${top}z`;
  const strokeWidth = toSceneLength(0.08);
  return [
    { type: "path", d, style: { stroke: COLORS.paper, strokeWidth: 4 * strokeWidth } },
    { type: "path", d, style: { fill: COLORS.accent, stroke: COLORS.ink, strokeWidth } },
    { type: "path", d: buildLacesPath(), style: { stroke: COLORS.ink, strokeWidth } },
  ];
}
