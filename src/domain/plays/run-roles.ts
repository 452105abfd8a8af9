/** Decides who carries, pulls, leads and fakes on a run whose play side is +x. */
import type { FormationAnalysis } from "@/src/domain/alignment/analyze-formation";
import {
  findDeepestBack,
  findInnermostSlot,
  findJetRunner,
  findPitchMan,
  findShallowestBack,
  findWing,
  FULLBACK_MIN_Y,
  listEligibleReceivers,
} from "@/src/domain/plays/formation-needs";
import { OFF_TACKLE_X } from "@/src/domain/plays/key-blocks";
import { findLowestCost } from "@/src/domain/plays/player-positions";
import type {
  Carrier,
  KeyBlock,
  LinePosition,
  RunConcept,
} from "@/src/domain/presets/concepts/concept.types";
import type { CardPlayer } from "@/src/types/document.types";

type Formation = FormationAnalysis<CardPlayer>;

type KeyBlocker = { blocker: CardPlayer; keyBlock: KeyBlock };

export type RunRoles = {
  quarterback: CardPlayer;
  carrier: CardPlayer;
  /** The back who takes the ball outside when the quarterback gives it up on an option or a read. */
  pitchMan?: CardPlayer;
  /** The receiver of a run-pass option. */
  passReceiver?: CardPlayer;
  keyBlockers: KeyBlocker[];
  fakingBacks: CardPlayer[];
};

/** Counted from the center toward the play side. */
const LINE_POSITION_OFFSETS: Record<LinePosition, number> = {
  playsideTackle: 2,
  playsideGuard: 1,
  backsideGuard: -1,
  backsideTackle: -2,
};

/** With only a fullback behind the quarterback, as in the flexbone, the back-side wing is the tailback. */
function findTailback({ backs, left, quarterbackAlignment }: Formation): CardPlayer | undefined {
  const back = findDeepestBack(backs);
  const isLoneFullback =
    quarterbackAlignment === "underCenter" && backs.length === 1 && back!.y >= FULLBACK_MIN_Y;
  return (isLoneFullback && findWing(left)) || back;
}

const CARRIER_FINDERS: Record<Carrier, (formation: Formation) => CardPlayer | undefined> = {
  deepestBack: ({ backs }) => findDeepestBack(backs),
  tailback: findTailback,
  shallowestBack: ({ backs }) => findShallowestBack(backs),
  backsideBack: ({ backs }) => findLowestCost(backs, (back) => back.x + back.y / 100),
  quarterback: ({ quarterback }) => quarterback,
  jetRunner: findJetRunner,
  backsideWing: ({ left }) => findWing(left),
};

function listPullers({ linemen, right }: Formation, concept: RunConcept): KeyBlocker[] {
  const center = findLowestCost(linemen, (lineman) => Math.abs(lineman.x));
  const centerIndex = center ? linemen.indexOf(center) : 0;
  return Object.entries(concept.pulls ?? {}).flatMap(([position, keyBlock]) => {
    const blocker = linemen[centerIndex + LINE_POSITION_OFFSETS[position as LinePosition]];
    // A tackle can leave the end only to a teammate outside him.
    if (position === "playsideTackle" && right.attached.length === 0) return [];
    return blocker ? [{ blocker, keyBlock }] : [];
  });
}

function findPassReceiver(
  { right }: Formation,
  { passOption }: RunConcept,
): CardPlayer | undefined {
  if (!passOption) return undefined;
  if (passOption.receiver === "innermostSlot") return findInnermostSlot(right);
  return listEligibleReceivers(right)[passOption.receiver === "first" ? 0 : 2];
}

function findLeadBack(backs: CardPlayer[], leadBlock: KeyBlock): CardPlayer | undefined {
  // A back on the side of his defender gets there first.
  const side = leadBlock === "backsideEnd" ? -1 : 1;
  const nearBacks = backs.filter((back) => back.x * side >= 0);
  return findShallowestBack(nearBacks) ?? findShallowestBack(backs);
}

export function getRunRoles(
  formation: Formation,
  concept: RunConcept,
  quarterback: CardPlayer,
): RunRoles {
  const { action, leadBlock } = concept;
  const carrier = CARRIER_FINDERS[concept.carrier](formation) ?? quarterback;
  const isOption = action === "speedOption" || action === "tripleOption";
  const hasPitchMan = isOption || action === "powerRead";
  const pitchMan = hasPitchMan ? findPitchMan(formation, carrier) : undefined;
  const freeBacks = formation.backs.filter((back) => back !== carrier && back !== pitchMan);
  const wing = concept.leadWingSide && findWing(formation[concept.leadWingSide]);
  const lead = leadBlock && (findLeadBack(freeBacks, leadBlock) ?? wing);
  const spareBacks = freeBacks.filter((back) => back !== lead);
  const escorts = spareBacks.filter((back) => back.x >= 1 && concept.scheme !== "wedge");
  const escortBlock = concept.holeX < OFF_TACKLE_X && !hasPitchMan ? "linebacker" : "alley";
  return {
    quarterback,
    carrier,
    pitchMan,
    passReceiver: findPassReceiver(formation, concept),
    keyBlockers: [
      ...listPullers(formation, concept),
      ...(lead && leadBlock ? [{ blocker: lead, keyBlock: leadBlock }] : []),
      ...escorts.map((blocker): KeyBlocker => ({ blocker, keyBlock: escortBlock })),
    ],
    fakingBacks: spareBacks.filter((back) => !escorts.includes(back)),
  };
}
