import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import { isAtLineDepth, sortFromSide, type RushAssignment } from "@/src/domain/alignment/defender";
import { getGapX, getOutsideDistance, getSideAt } from "@/src/domain/alignment/landmarks";
import { listLanes } from "@/src/domain/alignment/rush-gaps";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { StuntId } from "@/src/domain/presets/defense-menu-items";
import type { CardPlayer } from "@/src/types/document.types";

type StuntCall = { defender: CardPlayer; rush: RushAssignment };

/** `side` is the side of `defender`, and `teammates` are all defenders, he included. */
type StuntRequest = {
  formation: FormationAnalysis;
  side: FormationSide;
  defender: CardPlayer;
  teammates: CardPlayer[];
};

/** A defender farther than this outside the last blocker is not part of the front. */
const MAX_FRONT_OFFSET = 3;
const MAX_BOX_DEPTH = 7;
const MAX_PARTNER_DISTANCE = 7;
/** A gap within this distance of a defender is the one that he is aligned in. */
const OWN_GAP_DISTANCE = 0.6;

function isInFront(formation: FormationAnalysis, player: CardPlayer): boolean {
  const side = getSideAt(formation, player.x);
  return (
    player.y <= MAX_BOX_DEPTH && getOutsideDistance(side, player.x, side.edgeX) <= MAX_FRONT_OFFSET
  );
}

/** The gap `steps` gaps from the defender's own: toward the sideline of `side` if positive. */
function findGap(
  formation: FormationAnalysis,
  side: FormationSide,
  defender: CardPlayer,
  steps: number,
): RushAssignment | undefined {
  const direction = Math.sign(steps);
  const gaps = listLanes(formation, side)
    .map((lane) => lane.assignment)
    .filter((rush) => {
      const offset = getOutsideDistance(side, getGapX(formation, rush.side, rush.gap), defender.x);
      const isOwnEdge = rush.side === side && rush.gap === "edge";
      return offset * direction > OWN_GAP_DISTANCE && (direction > 0 || !isOwnEdge);
    });
  return direction > 0 ? gaps[gaps.length - steps] : gaps[-steps - 1];
}

function listCalls(...calls: [CardPlayer, RushAssignment | undefined][]): StuntCall[] {
  const validCalls = calls.flatMap(([defender, rush]) => (rush ? [{ defender, rush }] : []));
  return validCalls.length === calls.length ? validCalls : [];
}

function asLoop(rush: RushAssignment | undefined): RushAssignment | undefined {
  return rush && { ...rush, isLoop: true };
}

/** The nearest teammate of the front at the defender's own level: line or linebacker. */
function findPartner(
  { formation, defender }: StuntRequest,
  candidates: CardPlayer[],
): CardPlayer | undefined {
  const getDistance = (player: CardPlayer): number => Math.abs(player.x - defender.x);
  const partners = candidates.filter(
    (player) =>
      player.x !== defender.x &&
      getDistance(player) <= MAX_PARTNER_DISTANCE &&
      isAtLineDepth(player) === isAtLineDepth(defender) &&
      isInFront(formation, player),
  );
  return findLowestCost(partners, getDistance);
}

/** The defender and his partner on the line, with the inside one as the tackle. */
function findTwistPair(request: StuntRequest): { end: CardPlayer; tackle: CardPlayer } | undefined {
  const { formation, side, defender, teammates } = request;
  const sameSidePlayers = teammates.filter(
    (player) => getOutsideDistance(side, player.x, formation.centerX) >= 0,
  );
  const linemen = sameSidePlayers.filter((player) => player.role === "defensiveLineman");
  const partner = findPartner(request, linemen) ?? findPartner(request, sameSidePlayers);
  if (!partner || !isAtLineDepth(defender)) return undefined;
  const [end, tackle] = sortFromSide([defender, partner], side);
  return end && tackle && { end, tackle };
}

function planTex(request: StuntRequest): StuntCall[] {
  const { formation, side } = request;
  const pair = findTwistPair(request);
  if (!pair) return [];
  const edge: RushAssignment = { type: "rush", side, gap: "edge" };
  const insideGap = findGap(formation, side, pair.tackle, -1);
  const loopGap: RushAssignment = insideGap?.side === side ? insideGap : { ...edge, gap: "a" };
  return listCalls([pair.tackle, edge], [pair.end, asLoop(loopGap)]);
}

function planEt(request: StuntRequest): StuntCall[] {
  const { formation, side } = request;
  const pair = findTwistPair(request);
  if (!pair) return [];
  return listCalls(
    [pair.end, findGap(formation, side, pair.end, -1)],
    [pair.tackle, { type: "rush", side, gap: "edge", isLoop: true }],
  );
}

/** The partner slants toward the defender, who loops behind him into the gap on his far side. */
function planLoop(request: StuntRequest): StuntCall[] {
  const { formation, side, defender, teammates } = request;
  const insideTeammates = teammates.filter(
    (player) => getOutsideDistance(side, player.x, defender.x) < 0,
  );
  const partner = findPartner(request, insideTeammates);
  if (!partner || !isAtLineDepth(defender)) return [];
  return listCalls(
    [partner, findGap(formation, side, partner, 1)],
    [defender, asLoop(findGap(formation, side, partner, -1))],
  );
}

/** Each linebacker takes the gap on the other's side of the point between them. */
function planCross(request: StuntRequest): StuntCall[] {
  const { formation, side, defender, teammates } = request;
  const partner = findPartner(request, teammates);
  if (!partner || isAtLineDepth(defender)) return [];
  const [outer = defender, inner = partner] = sortFromSide([defender, partner], side);
  const midpoint = { ...defender, x: (outer.x + inner.x) / 2 };
  return listCalls(
    [outer, findGap(formation, side, midpoint, -1)],
    [inner, findGap(formation, side, midpoint, 1)],
  );
}

/** From the center outward, each man on the line takes the first free gap inside him. */
function planPinch({ formation, defender, teammates }: StuntRequest): StuntCall[] {
  const line = teammates.filter((player) => isAtLineDepth(player) && isInFront(formation, player));
  if (!line.includes(defender)) return [];
  return [formation.runStrong, formation.runWeak].flatMap((side) => {
    const players = line.filter((player) => getSideAt(formation, player.x) === side);
    const gaps = listLanes(formation, side)
      .map((lane) => lane.assignment)
      .filter((rush) => rush.side === side)
      .reverse();
    let nextIndex = 0;
    return sortFromSide(players, side)
      .reverse()
      .flatMap((player) => {
        const insideGap = findGap(formation, side, player, -1);
        const insideIndex = gaps.findIndex(
          (rush) => rush.side === insideGap?.side && rush.gap === insideGap.gap,
        );
        const index = Math.min(Math.max(nextIndex, insideIndex), gaps.length - 1);
        nextIndex = index + 1;
        return listCalls([player, gaps[index]]);
      });
  });
}

function planSlant({ formation, side, defender }: StuntRequest, steps: number): StuntCall[] {
  if (!isAtLineDepth(defender)) return [];
  return listCalls([defender, findGap(formation, side, defender, steps)]);
}

const STUNT_PLANNERS: Record<StuntId, (request: StuntRequest) => StuntCall[]> = {
  "slant-in": (request) => planSlant(request, -1),
  "slant-out": (request) => planSlant(request, 1),
  "long-stick": (request) => planSlant(request, -2),
  tex: planTex,
  et: planEt,
  loop: planLoop,
  cross: planCross,
  pinch: planPinch,
};

/** The gap of everyone in the stunt. Empty if the defender cannot run it from his alignment. */
export function planStunt(stuntId: StuntId, request: StuntRequest): StuntCall[] {
  return isInFront(request.formation, request.defender) ? STUNT_PLANNERS[stuntId](request) : [];
}
