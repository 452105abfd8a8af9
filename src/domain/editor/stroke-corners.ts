/**
 * Finds the breaks of a stroke. Angles between nearby samples are too noisy to tell an uneven break
 * from a curve, so the stroke is split into the straight and parabolic pieces with the least
 * squared error plus a cost per piece. A break is where two pieces meet at an angle.
 */
import type { Point } from "@/src/types/card.types";

// Costs are squared errors in units of the tolerance.
const STRAIGHT_PIECE_COST = 5;
const CURVED_PIECE_COST = 7;
const MIN_CURVE_SAMPLE_COUNT = 7;
/** Bounds the time that a long stroke takes. A longer stem becomes several collinear pieces. */
const MAX_PIECE_SAMPLE_COUNT = 120;

const MIN_STRAIGHT_CORNER_DEGREES = 20;
/** Higher next to a curve, whose end tangent is less certain and whose ends may fit as lines. */
const MIN_CURVED_CORNER_DEGREES = 55;

/** Sums over one coordinate v of a piece's samples, where t is the index within the piece. */
type AxisSums = { v: number; tv: number; ttv: number; vv: number };

/** `slope` is the derivative in the middle of the piece, and `bend` its change toward either end. */
type AxisFit = { lineError: number; curveError: number; slope: number; bend: number };

/** The last piece of the best split of the samples up to some index. */
type Piece = { startIndex: number; totalCost: number; isCurved: boolean; x: AxisFit; y: AxisFit };

function addSample(sums: AxisSums, t: number, v: number): void {
  sums.v += v;
  sums.tv += t * v;
  sums.ttv += t * t * v;
  sums.vv += v * v;
}

/** Least squares by projection on the discrete orthogonal polynomials of degree 0, 1 and 2. */
function fitAxis({ v, tv, ttv, vv }: AxisSums, count: number): AxisFit {
  const middle = (count - 1) / 2;
  const variance = (count * count - 1) / 12;
  const linearProduct = tv - middle * v;
  const quadraticProduct = ttv - 2 * middle * tv + (middle * middle - variance) * v;
  const slope = linearProduct / (count * variance);
  const curvature =
    count > 2 ? quadraticProduct / ((count * variance * (count * count - 4)) / 15) : 0;
  const lineError = vv - (v * v) / count - slope * linearProduct;
  return {
    lineError,
    curveError: lineError - curvature * quadraticProduct,
    slope,
    bend: 2 * middle * curvature,
  };
}

/** Dynamic programming. Element i of the result is the last piece of the best split up to i. */
function findBestPieces(samples: Point[], tolerance: number): (Piece | undefined)[] {
  const bestPieces: (Piece | undefined)[] = samples.map(() => undefined);
  for (let startIndex = 0; startIndex < samples.length - 1; startIndex += 1) {
    const baseCost = bestPieces[startIndex]?.totalCost ?? 0;
    const xSums = { v: 0, tv: 0, ttv: 0, vv: 0 };
    const ySums = { ...xSums };
    samples.slice(startIndex, startIndex + MAX_PIECE_SAMPLE_COUNT).forEach((sample, t) => {
      addSample(xSums, t, sample.x / tolerance);
      addSample(ySums, t, sample.y / tolerance);
      if (t === 0) return;
      const x = fitAxis(xSums, t + 1);
      const y = fitAxis(ySums, t + 1);
      const lineCost = STRAIGHT_PIECE_COST + x.lineError + y.lineError;
      const curveCost = CURVED_PIECE_COST + x.curveError + y.curveError;
      const isCurved = t + 1 >= MIN_CURVE_SAMPLE_COUNT && curveCost < lineCost;
      const totalCost = baseCost + (isCurved ? curveCost : lineCost);
      if (totalCost < (bestPieces[startIndex + t]?.totalCost ?? Infinity)) {
        bestPieces[startIndex + t] = { startIndex, totalCost, isCurved, x, y };
      }
    });
  }
  return bestPieces;
}

/** The direction in radians at the start (`end` = -1) or the end (1) of `piece`. */
function getHeading({ x, y, isCurved }: Piece, end: -1 | 1): number {
  const weight = isCurved ? end : 0;
  return Math.atan2(y.slope + weight * y.bend, x.slope + weight * x.bend);
}

function getTurnDegrees(incoming: Piece, outgoing: Piece): number {
  const turnRadians = Math.acos(Math.cos(getHeading(outgoing, -1) - getHeading(incoming, 1)));
  return (turnRadians * 180) / Math.PI;
}

function splitIntoPieces(samples: Point[], tolerance: number): Piece[] {
  const bestPieces = findBestPieces(samples, tolerance);
  const pieces: Piece[] = [];
  for (let piece = bestPieces.at(-1); piece; piece = bestPieces[piece.startIndex]) {
    pieces.unshift(piece);
  }
  return pieces;
}

/** Returns the ascending indexes of the breaks in `samples`, which are `tolerance` apart. */
export function findCornerIndexes(samples: Point[], tolerance: number): number[] {
  const pieces = splitIntoPieces(samples, tolerance);
  return pieces.flatMap((outgoing, index) => {
    const incoming = pieces[index - 1];
    const isNearCurve = pieces
      .slice(Math.max(0, index - 2), index + 2)
      .some((piece) => piece.isCurved);
    const minDegrees = isNearCurve ? MIN_CURVED_CORNER_DEGREES : MIN_STRAIGHT_CORNER_DEGREES;
    return incoming && getTurnDegrees(incoming, outgoing) >= minDegrees
      ? [outgoing.startIndex]
      : [];
  });
}
