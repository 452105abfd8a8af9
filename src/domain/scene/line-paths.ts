import { getDistance } from "@/src/domain/geometry/geometry.util";
import {
  getLineSegments,
  getUnitVector,
  offsetPoint,
  sampleLine,
  type LineSegment,
} from "@/src/domain/scene/line-curve";
import { formatPoint } from "@/src/domain/scene/scene-units";
import { buildPolylinePath } from "@/src/domain/scene/shape-paths";
import type { Point } from "@/src/types/card.types";
import type { LinePoint } from "@/src/types/document.types";

export type EndShape = "triangle" | "hollowTriangle" | "dart" | "chevron" | "tee" | "none";

/** `endSize` is the length of an arrowhead or a T-end, in yards. */
export type LineShape = { isZigzag: boolean; endShape: EndShape; endSize: number };

type LinePaths = { body: string; end: string };

const ZIGZAG_STEP = 0.5;
const ZIGZAG_AMPLITUDE = 0.28;
/** The straight stretch at the start of a zigzag, which the player's marker covers. */
const ZIGZAG_LEAD_IN = 1.2;
const ARROW_HALF_WIDTH_RATIO = 0.46;
const DART_NOTCH_RATIO = 0.68;

function buildSegmentsPath(segments: LineSegment[]): string {
  "worklet";
  let path = "";
  for (const { start, startControl, endControl, end, isCurved } of segments) {
    if (path === "") path = `M${formatPoint(start)}`;
    path += isCurved
      ? `C${formatPoint(startControl)} ${formatPoint(endControl)} ${formatPoint(end)}`
      : `L${formatPoint(end)}`;
  }
  return path;
}

function buildZigzagPath(samples: Point[], bodyEnd: Point, endClearance: number): string {
  "worklet";
  const vertices = samples.slice(0, 1);
  const tip = samples[samples.length - 1] ?? bodyEnd;
  let distanceToNextVertex = ZIGZAG_LEAD_IN;
  for (let index = 1; index < samples.length; index += 1) {
    const start = samples[index - 1] ?? tip;
    const end = samples[index] ?? tip;
    const length = getDistance(start, end);
    const direction = getUnitVector(start, end);
    for (; distanceToNextVertex <= length; distanceToNextVertex += ZIGZAG_STEP) {
      const amplitude = vertices.length % 2 === 0 ? ZIGZAG_AMPLITUDE : -ZIGZAG_AMPLITUDE;
      vertices.push(offsetPoint(start, direction, distanceToNextVertex, amplitude));
    }
    distanceToNextVertex -= length;
  }
  while (vertices.length > 1 && getDistance(vertices.at(-1) ?? tip, tip) < endClearance) {
    vertices.pop();
  }
  return buildPolylinePath([...vertices, bodyEnd]);
}

function buildChevronPath(tip: Point, direction: Point, size: number): string {
  "worklet";
  const halfWidth = size * ARROW_HALF_WIDTH_RATIO;
  return buildPolylinePath([
    offsetPoint(tip, direction, -size, -halfWidth),
    tip,
    offsetPoint(tip, direction, -size, halfWidth),
  ]);
}

function buildEndPath(tip: Point, direction: Point, { endShape, endSize }: LineShape): string {
  "worklet";
  switch (endShape) {
    case "none":
      return "";
    case "tee":
      return buildPolylinePath([
        offsetPoint(tip, direction, 0, -endSize / 2),
        offsetPoint(tip, direction, 0, endSize / 2),
      ]);
    case "triangle":
    case "hollowTriangle":
      return `${buildChevronPath(tip, direction, endSize)}z`;
    case "dart": {
      const notch = offsetPoint(tip, direction, -endSize * DART_NOTCH_RATIO, 0);
      return `${buildChevronPath(tip, direction, endSize)} ${formatPoint(notch)}z`;
    }
    case "chevron":
      return buildChevronPath(tip, direction, endSize * 0.8);
  }
}

/** Builds the path data of a line whose `points` are in yards. Both are empty for a single point. */
export function buildLinePaths(points: LinePoint[], shape: LineShape): LinePaths {
  "worklet";
  const segments = getLineSegments(points);
  const lastSegment = segments.pop();
  if (!lastSegment) return { body: "", end: "" };

  const tip = lastSegment.end;
  const direction = getUnitVector(lastSegment.startControl, tip);
  const isClosedEnd = ["triangle", "hollowTriangle", "dart"].includes(shape.endShape);
  // The body stops inside a closed arrowhead, so that its round cap does not blunt the tip.
  const inset = isClosedEnd
    ? Math.min(shape.endSize * 0.6, getDistance(lastSegment.startControl, tip))
    : 0;
  const bodyEnd = offsetPoint(tip, direction, -inset, 0);
  const endClearance = shape.endShape === "none" ? ZIGZAG_STEP / 2 : shape.endSize + 0.1;
  const body = shape.isZigzag
    ? buildZigzagPath(sampleLine(points), bodyEnd, endClearance)
    : buildSegmentsPath([...segments, { ...lastSegment, endControl: bodyEnd, end: bodyEnd }]);
  return { body, end: buildEndPath(tip, direction, shape) };
}
