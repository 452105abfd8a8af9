/** Every function here takes a formation whose play side is its right. */
import type { FormationAnalysis, FormationSide } from "@/src/domain/alignment/analyze-formation";
import { isOnLine } from "@/src/domain/alignment/analyze-formation";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type { FormationNeed } from "@/src/domain/presets/concepts/concept.types";
import type { CardPlayer } from "@/src/types/document.types";

type Formation = FormationAnalysis<CardPlayer>;

/** A back deeper than this is a tailback. */
export const FULLBACK_MIN_Y = -5.5;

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
  const canDive = diveBack !== undefined && diveBack.x > -1 && diveBack.y >= FULLBACK_MIN_Y;
  return canDive && findPitchMan(formation, diveBack) !== undefined;
}

const NEED_CHECKS: Record<FormationNeed, (formation: Formation) => boolean> = {
  detachedReceiver: ({ left, right }) => left.detached.length + right.detached.length > 0,
  twoReceivers: ({ right }) => listEligibleReceivers(right).length >= 2,
  threeReceivers: ({ right }) => listEligibleReceivers(right).length >= 3,
  threeRouteRunners: ({ backs, right }) =>
    listEligibleReceivers(right).length + Math.min(backs.length, 1) >= 3,
  backsideReceiver: ({ left }) => listEligibleReceivers(left).length > 0,
  slot: ({ right }) => findInnermostSlot(right) !== undefined,
  wideReceiver: ({ right }) => right.detached.length > 0,
  wideReceiverEachSide: ({ left, right }) => left.detached.length > 0 && right.detached.length > 0,
  back: ({ backs }) => backs.length >= 1,
  gun: ({ quarterbackAlignment }) => quarterbackAlignment !== "underCenter",
  underCenter: ({ quarterbackAlignment }) => quarterbackAlignment === "underCenter",
  tightEnd: ({ right }) => right.tightEnd !== undefined,
  tightEndEachSide: ({ left, right }) => !!left.tightEnd && !!right.tightEnd,
  attachedReceiver: ({ right }) => right.attached.length > 0,
  backsideWing: ({ left }) => findWing(left) !== undefined,
  backsideLeadBlocker: ({ backs, left }) => backs.length >= 2 || findWing(left) !== undefined,
  leadBlocker: ({ backs, right }) => backs.length >= 2 || findWing(right) !== undefined,
  jetRunner: (formation) => findJetRunner(formation) !== undefined,
  tripleOptionBackfield: hasTripleOptionBackfield,
};

export function meetsNeeds(formation: Formation, needs: FormationNeed[]): boolean {
  return formation.quarterback !== undefined && needs.every((need) => NEED_CHECKS[need](formation));
}
