import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import { sortFromSide, type Defender, type RushAssignment } from "@/src/domain/alignment/defender";
import {
  getGapX,
  getOtherSide,
  getOutsideDistance,
  getSideAt,
} from "@/src/domain/alignment/landmarks";
import { GAPS } from "@/src/domain/presets/techniques";

type Lane = { assignment: RushAssignment; x: number };
type LaneChoice = { cost: number; lanes: Lane[] };

/** Moves each lane's landmark inward, so that a head-up defender takes the outside gap. */
const OUTSIDE_PREFERENCE = 0.1;
/** A defender aligned just outside the last blocker is already in the edge lane. */
const EDGE_PREFERENCE = 0.6;
/** Keeps rounding error from breaking a tie differently on the left and on the right. */
const COST_TOLERANCE = 1e-9;

/** From the center outward. Without an attached receiver, the C gap is the edge. */
function listSideLanes(formation: FormationAnalysis, side: FormationSide): Lane[] {
  const hasCGap = getOutsideDistance(side, side.edgeX, side.tackleX) > 0;
  return GAPS.filter((gap) => gap !== "c" || hasCGap).map((gap) => ({
    assignment: { type: "rush", side, gap },
    x:
      getGapX(formation, side, gap) -
      side.sign * (gap === "edge" ? EDGE_PREFERENCE : OUTSIDE_PREFERENCE),
  }));
}

/** Every rush lane, from the edge of `side` across to the other edge. */
export function listLanes(formation: FormationAnalysis, side: FormationSide): Lane[] {
  return [
    ...listSideLanes(formation, side).reverse(),
    ...listSideLanes(formation, getOtherSide(formation, side)),
  ];
}

/** Both lists run in one direction. Keeping that order means that no two rush paths cross. */
function chooseLanes(rushers: Defender[], lanes: Lane[]): LaneChoice {
  const [rusher] = rushers;
  const [lane] = lanes;
  if (!rusher || !lane) return { cost: 0, lanes: [] };
  const rest = chooseLanes(rushers.slice(1), lanes.slice(1));
  const taken = { cost: rest.cost + (rusher.x - lane.x) ** 2, lanes: [lane, ...rest.lanes] };
  if (lanes.length <= rushers.length) return taken;
  const skipped = chooseLanes(rushers, lanes.slice(1));
  return skipped.cost < taken.cost - COST_TOLERANCE ? skipped : taken;
}

/** Gives every rusher without a called gap the nearest gap that no other rusher has. */
export function assignRushGaps(formation: FormationAnalysis, defenders: Defender[]): void {
  const { runStrong } = formation;
  const rushers = sortFromSide(
    defenders.filter((defender) => defender.isRushing && !defender.assignment),
    runStrong,
  );
  const isOpen = ({ assignment: { side, gap } }: Lane): boolean =>
    !defenders.some(
      ({ assignment }) =>
        assignment?.type === "rush" && assignment.side === side && assignment.gap === gap,
    );
  const choice = chooseLanes(rushers, listLanes(formation, runStrong).filter(isOpen));
  rushers.forEach((rusher, index) => {
    const side = getSideAt(formation, rusher.x);
    rusher.assignment = choice.lanes[index]?.assignment ?? { type: "rush", side, gap: "edge" };
  });
}

/** In a three-man rush the outer two contain, wherever they align. */
export function assignContainRushers(formation: FormationAnalysis, defenders: Defender[]): void {
  const rushers = defenders.filter((defender) => defender.isRushing);
  for (const side of [formation.runStrong, formation.runWeak]) {
    const [outermost] = sortFromSide(rushers, side);
    if (outermost) outermost.assignment = { type: "rush", side, gap: "edge" };
  }
}
