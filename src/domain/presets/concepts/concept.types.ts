import type { RouteId } from "@/src/domain/presets/routes";
import type { Direction } from "@/src/types/document.types";

/** What a concept needs of a formation. The play side of a pass is the passing strength. */
export type FormationNeed =
  | "detachedReceiver"
  | "twoReceivers"
  | "threeReceivers"
  | "threeRouteRunners"
  | "backsideReceiver"
  | "slot"
  | "wideReceiver"
  | "wideReceiverEachSide"
  | "back"
  | "gun"
  | "underCenter"
  | "tightEnd"
  | "attachedReceiver"
  | "tightEndEachSide"
  | "backsideWing"
  | "leadBlocker"
  | "backsideLeadBlocker"
  | "jetRunner"
  | "tripleOptionBackfield";

type ConceptBase = { id: string; name: string; needs: FormationNeed[] };

type RunFake = {
  /** Positive toward the passing strength. */
  holeX: number;
  /** The direction in which the line steps; 0 is a pass set. */
  lineStep: -1 | 0 | 1;
  isBootleg?: boolean;
};

export type PassConcept = ConceptBase & {
  playType: "pass" | "playAction";
  /** The routes of #1, #2 and #3. A receiver without one stays in to protect. */
  strongRoutes: RouteId[];
  weakRoutes: RouteId[];
  /** Replaces `strongRoutes` with three or more receivers on that side. */
  tripsRoutes?: RouteId[];
  /** Replaces `strongRoutes` on a side with only this many receivers. A back then takes the flat. */
  backToFlatRoutes?: RouteId[];
  /** Replaces `weakRoutes` with one receiver on that side. */
  loneRoute?: RouteId;
  /** Run by the deepest back who does not carry out a fake. Without it he protects. */
  backRoute?: RouteId;
  isBackToStrength?: boolean;
  fake?: RunFake;
};

export type ScreenConcept = ConceptBase & {
  playType: "screen";
  route: "bubble" | "tunnel" | "now" | "slip";
};

/** The rule by which the linemen who do not pull divide the front. */
export type BlockingScheme = "zone" | "reach" | "gap" | "trap" | "man" | "wedge";

/** A block whose defender is chosen before the rest of the line divides the front. */
export type KeyBlock = "kickOut" | "trap" | "linebacker" | "alley" | "backsideEnd";

export type LinePosition = "playsideTackle" | "playsideGuard" | "backsideGuard" | "backsideTackle";

export type Carrier =
  | "deepestBack"
  | "tailback"
  | "shallowestBack"
  | "backsideBack"
  | "quarterback"
  | "jetRunner"
  | "backsideWing";

type BackfieldAction =
  | "handoff"
  | "counter"
  | "toss"
  | "draw"
  | "keep"
  | "zoneRead"
  | "powerRead"
  | "speedOption"
  | "tripleOption";

export type RunConcept = ConceptBase & {
  playType: "run" | "rpo";
  /** Yards from the ball toward the play side. */
  holeX: number;
  scheme: BlockingScheme;
  hasDoubleTeams: boolean;
  carrier: Carrier;
  action: BackfieldAction;
  pulls?: Partial<Record<LinePosition, KeyBlock>>;
  /** The block of the shallowest back who does not carry. */
  leadBlock?: KeyBlock;
  /** The wing of this side makes `leadBlock` when no back is free. The play side is the right. */
  leadWingSide?: Direction;
  /** The pass of a run-pass option, in which no lineman may climb downfield. */
  passOption?: { receiver: "innermostSlot" | "first" | "third"; route: RouteId };
};

export type OffensiveConcept = PassConcept | ScreenConcept | RunConcept;
