import type { FormationSide } from "@/src/domain/alignment/analyze-formation";
import { addRunFake, addBootleg, addDropBack } from "@/src/domain/plays/backfield-paths";
import { allowPoints, findPath, requirePoints } from "@/src/domain/plays/find-path";
import { findDeepestBack, listEligibleReceivers } from "@/src/domain/plays/formation-needs";
import {
  addBlock,
  addLine,
  addRoute,
  getObstacles,
  listPlayersWithoutLine,
  type PlaySketch,
} from "@/src/domain/plays/play-sketch";
import { getPointSide, type SideSign } from "@/src/domain/plays/player-positions";
import type { PassConcept } from "@/src/domain/presets/concepts/concept.types";
import type { RouteId } from "@/src/domain/presets/routes";
import type { CardPlayer } from "@/src/types/document.types";

/** An attached receiver has no room for these routes, or is too far from the sideline. */
const ATTACHED_ROUTES: Partial<Record<RouteId, RouteId>> = {
  slant: "stick",
  hitch: "stick",
  comeback: "out",
  fade: "corner",
  sluggo: "seam",
};

/** The routes of a #4 and a #5 in a drop-back pass, and of a weak-side #3. */
const EXTRA_ROUTES: RouteId[] = ["go", "seam", "sit", "bubble", "hitch"];

function addSideRoutes(
  sketch: PlaySketch,
  side: FormationSide<CardPlayer>,
  routeIds: RouteId[],
): void {
  listEligibleReceivers(side).forEach((player, index) => {
    const routeId = routeIds[index];
    if (!routeId) return;
    const isAttached = side.attached.some((receiver) => receiver.player === player);
    addRoute(sketch, player, (isAttached && ATTACHED_ROUTES[routeId]) || routeId, side.sign);
  });
}

function isBackToFlat(concept: PassConcept, side: FormationSide<CardPlayer>): boolean {
  return listEligibleReceivers(side).length === concept.backToFlatRoutes?.length;
}

/** The routes of `concept` for the receivers of its play side, from the sideline in. */
export function getStrongRoutes(concept: PassConcept, side: FormationSide<CardPlayer>): RouteId[] {
  if (concept.backToFlatRoutes && isBackToFlat(concept, side)) return concept.backToFlatRoutes;
  return (side.receivers.length >= 3 && concept.tripsRoutes) || concept.strongRoutes;
}

function getBackRoute(
  concept: PassConcept,
  playSide: FormationSide<CardPlayer>,
): { routeId: RouteId; side: SideSign } | undefined {
  if (isBackToFlat(concept, playSide)) return { routeId: "arrow", side: 1 };
  const { backRoute, isBackToStrength } = concept;
  return backRoute && { routeId: backRoute, side: isBackToStrength ? 1 : -1 };
}

function addReceiverRoutes(sketch: PlaySketch, concept: PassConcept): void {
  const { left, right } = sketch.formation;
  const strongRoutes = getStrongRoutes(concept, right);
  const weakRoutes =
    left.receivers.length === 1 && concept.loneRoute ? [concept.loneRoute] : concept.weakRoutes;
  const extendRoutes = (routeIds: RouteId[]): RouteId[] =>
    concept.fake ? routeIds : [...routeIds, ...EXTRA_ROUTES.slice(routeIds.length)];
  addSideRoutes(sketch, right, extendRoutes(strongRoutes));
  addSideRoutes(sketch, left, extendRoutes(weakRoutes));
  // A detached receiver cannot protect, so he takes the flat under the deep routes.
  for (const { player, isEligible } of [...right.detached, ...left.detached]) {
    if (isEligible && listPlayersWithoutLine(sketch).includes(player)) {
      addRoute(sketch, player, "flat", getPointSide(player, 1));
    }
  }
}

/** A back steps up to the edge of the pocket on `side`. */
function addBackProtection(sketch: PlaySketch, back: CardPlayer, side: SideSign): void {
  const x = side * Math.max(5.5, back.x * side + 3.2);
  const y = Math.min(-3.9, back.y + 3);
  const stages = [
    allowPoints({ x: back.x + side * 1.5, y: back.y + 1.4 }, { x: side * 2, y: back.y - 1.3 }),
    requirePoints({ x, y }, { x, y: y - 1.2 }),
  ];
  addLine(sketch, back, "block", findPath(back, stages, getObstacles(sketch, back)));
}

/** Every player but the quarterback who has no line yet protects. */
export function addProtection(sketch: PlaySketch, lineStep = 0): void {
  const { backs, quarterback } = sketch.formation;
  let centerBackSide: SideSign = 1;
  for (const blocker of listPlayersWithoutLine(sketch)) {
    if (blocker === quarterback) continue;
    if (backs.includes(blocker)) {
      const side = getPointSide(blocker, centerBackSide);
      centerBackSide = side === 1 ? -1 : 1;
      addBackProtection(sketch, blocker, side);
    } else if (lineStep === 0) {
      addBlock(sketch, { blocker, blockId: "set" });
    } else {
      const step = { x: blocker.x + lineStep, y: blocker.y + 1.6 };
      addLine(sketch, blocker, "block", [blocker, step]);
    }
  }
}

/** The side of the ball on which `concept` needs a lone offset back, or undefined for either. */
export function getPassBackSide(
  concept: PassConcept,
  playSide: FormationSide<CardPlayer>,
): SideSign | undefined {
  if (concept.fake) return concept.fake.holeX > 0 ? -1 : 1;
  return getBackRoute(concept, playSide)?.side;
}

export function drawPass(sketch: PlaySketch, concept: PassConcept, quarterback: CardPlayer): void {
  const { fake } = concept;
  const backRoute = getBackRoute(concept, sketch.formation.right);
  addReceiverRoutes(sketch, concept);
  const fakingBack = fake && findDeepestBack(sketch.formation.backs);
  const releaseSide = backRoute?.side ?? -1;
  const freeBacks = sketch.formation.backs.filter((back) => back !== fakingBack);
  const backsOnReleaseSide = freeBacks.filter((back) => back.x * releaseSide >= 0);
  const routeBack = findDeepestBack(backsOnReleaseSide) ?? findDeepestBack(freeBacks);
  if (routeBack && backRoute) addRoute(sketch, routeBack, backRoute.routeId, releaseSide);
  if (fake && fakingBack) addRunFake(sketch, fakingBack, fake.holeX);
  addProtection(sketch, fake?.lineStep);
  if (fake?.isBootleg) addBootleg(sketch, quarterback);
  else addDropBack(sketch, quarterback);
}
