import * as fc from "fast-check";

import { cleanStroke } from "@/src/domain/editor/clean-stroke";
import { getLineDistance } from "@/src/domain/editor/hit-test";
import type { Point } from "@/src/types/card.types";

/** 4 screen points on a phone at 1× zoom. */
const TOLERANCE = 0.38;
const NOISE_SEED_COUNT = 40;

/** Samples the polyline through `vertices` every 0.2 yards. */
function traceVertices(vertices: Point[]) {
  return vertices.slice(1).flatMap((end, index) => {
    const start = vertices[index]!;
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / 0.2);
    return Array.from({ length: stepCount + 1 }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
  });
}

function traceArc(center: Point, radius: number, startDegrees: number, endDegrees: number) {
  return Array.from({ length: 61 }, (_, step) => {
    const angle = ((startDegrees + ((endDegrees - startDegrees) * step) / 60) * Math.PI) / 180;
    return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
  });
}

/** Cleans `stroke` under seeded noise: a slow oscillation plus jitter, 0.25 yards in all. */
function cleanNoisyStrokes(stroke: Point[]) {
  return Array.from({ length: NOISE_SEED_COUNT }, (_, seed) => {
    const noise = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), {
      seed,
      numRuns: 2 * stroke.length,
    });
    const noisyStroke = stroke.map(({ x, y }, index) => ({
      x: x + 0.15 * Math.sin(index / 3 + seed) + noise[2 * index]! / 1000,
      y: y + 0.15 * Math.cos(index / 4 + seed) + noise[2 * index + 1]! / 1000,
    }));
    return cleanStroke(noisyStroke, stroke[0]!, TOLERANCE);
  });
}

function describeShape(points: ReturnType<typeof cleanStroke>) {
  const breaks = points
    .slice(1, -1)
    .map((point) => (point.isCorner === false ? "curve" : "corner"));
  return breaks.join(" ").replace(/(curve )+curve/g, "curve") || "straight";
}

const ORIGIN = { x: 0, y: 0 };

it.each([
  ["go", traceVertices([ORIGIN, { x: 0, y: 20 }]), "straight"],
  ["dig", traceVertices([ORIGIN, { x: 0, y: 12 }, { x: -10, y: 12 }]), "corner"],
  ["post", traceVertices([ORIGIN, { x: 0, y: 11 }, { x: -7, y: 21 }]), "corner"],
  ["curl", traceVertices([ORIGIN, { x: 0, y: 12 }, { x: -2, y: 9.5 }]), "corner"],
  [
    "out-and-up",
    traceVertices([ORIGIN, { x: 0, y: 6 }, { x: 5, y: 6 }, { x: 5, y: 20 }]),
    "corner corner",
  ],
  ["swing", traceArc({ x: 9, y: 0 }, 9, 180, 300), "curve"],
  [
    "wheel",
    [
      ...traceArc({ x: 0, y: 7 }, 7, 270, 360),
      ...traceVertices([
        { x: 7, y: 7 },
        { x: 7, y: 20 },
      ]),
    ],
    "curve",
  ],
])("cleans a noisy %s", (_, stroke, expectedShape) => {
  expect(new Set(cleanNoisyStrokes(stroke).map(describeShape))).toEqual(new Set([expectedShape]));
});

it("makes one break of a corner that the finger rounded", () => {
  const stroke = [
    ...traceVertices([ORIGIN, { x: 0, y: 9.2 }]),
    ...traceArc({ x: 0.8, y: 9.2 }, 0.8, 180, 90),
    ...traceVertices([
      { x: 0.8, y: 10 },
      { x: 8, y: 10 },
    ]),
  ];
  expect(cleanStroke(stroke, ORIGIN, TOLERANCE)).toEqual([
    ORIGIN,
    { x: 0, y: 10 },
    { x: 8, y: 10 },
  ]);
});

it("stands a slightly leaning stem upright", () => {
  expect(cleanStroke(traceVertices([ORIGIN, { x: 0.8, y: 12 }]), ORIGIN, TOLERANCE)).toEqual([
    ORIGIN,
    { x: 0, y: 12 },
  ]);
});

it("keeps a curve within half a yard of the stroke", () => {
  const stroke = traceArc({ x: 9, y: 0 }, 9, 180, 360);
  const points = cleanStroke(stroke, ORIGIN, TOLERANCE);
  expect(Math.max(...stroke.map((point) => getLineDistance({ points }, point)))).toBeLessThan(0.5);
});

it("simplifies a long scribble to 200 points without cutting off its end", () => {
  const vertices = Array.from({ length: 221 }, (_, index) => ({
    x: index / 11,
    y: (index % 2) * 3,
  }));
  const points = cleanStroke(traceVertices(vertices), ORIGIN, TOLERANCE);
  expect(points.length).toBeLessThanOrEqual(200);
  expect(points.at(-1)?.x).toBe(20);
});

it("makes no line of a tap that slipped", () => {
  expect(cleanStroke(traceVertices([ORIGIN, { x: 0.7, y: 0 }]), ORIGIN, TOLERANCE)).toEqual([]);
});
