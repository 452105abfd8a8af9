import { HASH_GEOMETRY, SIDELINE_X } from "@/src/constants/field.constants";
import { COLORS } from "@/src/constants/theme.constants";
import {
  CAP_HEIGHT_RATIO,
  formatPoint,
  SCENE_UNITS_PER_YARD,
  toSceneLength,
  toScenePoint,
} from "@/src/domain/scene/scene-units";
import type {
  PathPrimitive,
  PathStyle,
  ScenePrimitive,
  SceneTheme,
  TextPrimitive,
  Viewport,
} from "@/src/domain/scene/scene.types";
import type { FieldOptions } from "@/src/types/document.types";

/** The yard line on which a card's ball is drawn. */
const BALL_YARD_LINE = 35;
const HASH_MARK_LENGTH = 0.67;
const SIDELINE_MARK_X = SIDELINE_X - 0.67;
const NUMBER_FONT_SIZE = 2.7;
const NUMBER_HALF_HEIGHT = (NUMBER_FONT_SIZE * CAP_HEIGHT_RATIO) / 2;
const NUMBER_HALF_WIDTH = 1.6;

type FieldRequest = {
  region: Viewport;
  fieldOptions: FieldOptions;
  theme: SceneTheme;
  isRotated: boolean;
};

function getMultiples(step: number, minimum: number, maximum: number): number[] {
  const first = Math.ceil(minimum / step);
  const length = Math.floor(maximum / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

function buildCrossLines(yValues: number[], region: Viewport, style: PathStyle): PathPrimitive {
  const x = Math.max(region.minX, -SIDELINE_X);
  const width = toSceneLength(Math.min(region.maxX, SIDELINE_X) - x);
  const d = yValues.map((y) => `M${formatPoint({ x, y })}h${width}`).join("");
  return { type: "path", d, style };
}

/** Each line starts at `topY` and runs to the bottom of `region`. */
function buildLengthLines(
  xValues: number[],
  topY: number,
  region: Viewport,
  style: PathStyle,
): PathPrimitive {
  const height = toSceneLength(topY - region.minY);
  const d = xValues
    .filter((x) => x > region.minX && x < region.maxX)
    .map((x) => `M${formatPoint({ x, y: topY })}v${height}`)
    .join("");
  return { type: "path", d, style };
}

/** A column of marks is one wide, dashed stroke, which is far cheaper than a line per yard. */
function buildHashMarks(
  { region, fieldOptions, theme }: FieldRequest,
  thickness: number,
): PathPrimitive {
  const { hashX } = HASH_GEOMETRY[fieldOptions.hashLevel];
  const sidelineColumns = theme.variant === "full" ? [-SIDELINE_MARK_X, SIDELINE_MARK_X] : [];
  const topY = Math.floor(region.maxY) + thickness / 2 / SCENE_UNITS_PER_YARD;
  return buildLengthLines([-hashX, hashX, ...sidelineColumns], topY, region, {
    stroke: COLORS.borderStrong,
    strokeWidth: toSceneLength(HASH_MARK_LENGTH),
    strokeDasharray: `${thickness} ${SCENE_UNITS_PER_YARD - thickness}`,
    strokeLinecap: "butt",
  });
}

/** Builds the numbers that lie wholly inside `region`, with their tops toward midfield. */
function buildYardNumbers({ region, fieldOptions, isRotated }: FieldRequest): TextPrimitive[] {
  const { numberX } = HASH_GEOMETRY[fieldOptions.hashLevel];
  const columns = [-numberX, numberX].filter(
    (x) => x - NUMBER_HALF_HEIGHT >= region.minX && x + NUMBER_HALF_HEIGHT <= region.maxX,
  );
  const rows = getMultiples(5, region.minY + NUMBER_HALF_WIDTH, region.maxY - NUMBER_HALF_WIDTH);
  return rows.flatMap((y) => {
    const yardLine = 50 - Math.abs(BALL_YARD_LINE + (isRotated ? -y : y) - 50);
    if (yardLine <= 0 || yardLine % 10 !== 0) return [];
    return columns.map((x) => ({
      type: "text",
      text: `${yardLine / 10} 0`,
      ...toScenePoint({ x: x + Math.sign(x) * NUMBER_HALF_HEIGHT, y }),
      fontSize: toSceneLength(NUMBER_FONT_SIZE),
      fill: COLORS.border,
      rotation: x < 0 ? 90 : -90,
    }));
  });
}

export function buildFieldPrimitives(request: FieldRequest): ScenePrimitive[] {
  const { region, fieldOptions, theme } = request;
  const isThumbnail = theme.variant === "thumbnail";
  const strokeWidth = isThumbnail ? 6 : 4;
  const yardLines = getMultiples(5, region.minY, region.maxY).filter((y) => y !== 0);
  const sidelineStyle = { stroke: COLORS.borderStrong, strokeWidth };
  const primitives = [
    ...(fieldOptions.numbers && !isThumbnail ? buildYardNumbers(request) : []),
    ...(fieldOptions.hashMarks ? [buildHashMarks(request, strokeWidth)] : []),
    ...(fieldOptions.yardLines
      ? [buildCrossLines(yardLines, region, { stroke: COLORS.border, strokeWidth })]
      : []),
    buildLengthLines([-SIDELINE_X, SIDELINE_X], region.maxY, region, sidelineStyle),
    buildCrossLines([0], region, {
      stroke: theme.isBlackAndWhite ? COLORS.ink : COLORS.primary,
      strokeOpacity: 0.4,
      strokeWidth,
    }),
  ];
  return primitives.filter((primitive) => primitive.type === "text" || primitive.d !== "");
}
