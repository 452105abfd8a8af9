/** Every function here takes a formation whose play side is its right. */
import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { FormationNeed } from "@/src/domain/presets/concepts/concept.types";
import type { CardPlayer } from "@/src/types/document.types";

type Formation = FormationAnalysis<CardPlayer>;

/** The eligible receivers of `side` from the sideline inward. */
export function listEligibleReceivers(side: FormationSide<CardPlayer>): CardPlayer[] {
  return side.receivers.filter(({ isEligible }) => isEligible).map(({ player }) => player);
}

export function findWing(side: FormationSide<CardPlayer>): CardPlayer | undefined {
  return side.attached.find(({ alignment }) => alignment === "wing")?.player;
}

export function findInnermostSlot(side: FormationSide<CardPlayer>): CardPlayer | undefined {
  return side.slots.filter(({ isEligible }) => isEligible).pop()?.player;
}

/** The back-side receiver off the line who is nearest the ball. */
export function findJetRunner({ left }: Formation): CardPlayer | undefined {
  return left.receivers.filter(({ player }) => !isOnLine(player)).pop()?.player;
}

/** Ties go to the back nearest the ball, then to the play side. */
export function findShallowestBack(backs: CardPlayer[]): CardPlayer | undefined {
  return findLowestCost(backs, (back) => -back.y * 10 + Math.abs(back.x - 0.1));
}

/** Ties go to the back side. */
export function findDeepestBack(backs: CardPlayer[]): CardPlayer | undefined {
  return findLowestCost(backs, (back) => back.y * 100 + back.x);
}

/** The deepest back other than `diveBack`, or else the back-side wing. */
export function findPitchMan(formation: Formation, diveBack?: CardPlayer): CardPlayer | undefined {
  const backs = formation.backs.filter((back) => back !== diveBack);
  return findDeepestBack(backs) ?? findWing(formation.left);
}

function hasTripleOptionBackfield(formation: Formation): boolean {
  const diveBack = findShallowestBack(formation.backs);
  const isFullback = diveBack !== undefined && Math.abs(diveBack.x) < 1 && diveBack.y >= -5.5;
  return isFullback && findPitchMan(formation, diveBack) !== undefined;
}

const NEED_CHECKS: Record<FormationNeed, (formation: Formation) => boolean> = {
  detachedReceiver: ({ left, right }) => left.detached.length + right.detached.length > 0,
  twoReceivers: ({ right }) => listEligibleReceivers(right).length >= 2,
  threeReceivers: ({ right }) => listEligibleReceivers(right).length >= 3,
  twoReceiversEachSide: ({ left, right }) =>
    listEligibleReceivers(left).length >= 2 && listEligibleReceivers(right).length >= 2,
  fourReceivers: ({ eligibles, backs, left }) =>
    eligibles.length - backs.length >= 4 && left.receivers.length > 0,
  slot: ({ right }) => findInnermostSlot(right) !== undefined,
  wideReceiver: ({ right }) => right.detached.length > 0,
  wideReceiverEachSide: ({ left, right }) => left.detached.length > 0 && right.detached.length > 0,
  back: ({ backs }) => backs.length >= 1,
  twoBacks: ({ backs }) => backs.length >= 2,
  gun: ({ quarterbackAlignment }) => quarterbackAlignment !== "underCenter",
  underCenter: ({ quarterbackAlignment }) => quarterbackAlignment === "underCenter",
  tightEnd: ({ right }) => right.tightEnd !== undefined,
  tightEndEachSide: ({ left, right }) => !!left.tightEnd && !!right.tightEnd,
  wing: ({ right }) => findWing(right) !== undefined,
  backsideWing: ({ left }) => findWing(left) !== undefined,
  kickOutBlocker: ({ backs, right }) => backs.length >= 2 || right.attached.length > 0,
  crossingBlocker: ({ backs, right }) => backs.length >= 2 || findWing(right) !== undefined,
  jetRunner: (formation) => findJetRunner(formation) !== undefined,
  tripleOptionBackfield: hasTripleOptionBackfield,
};

export function meetsNeeds(formation: Formation, needs: FormationNeed[]): boolean {
  return formation.quarterback !== undefined && needs.every((need) => NEED_CHECKS[need](formation));
}
