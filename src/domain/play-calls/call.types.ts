import type { Catalog } from "@/src/domain/catalog/catalog";
import type {
  AliasColumnKind,
  CardPlayer,
  Direction,
  PlayCard,
  Side,
  Team,
  TermAlias,
} from "@/src/types/document.types";

export type MeaningKind =
  | "personnel"
  | "formation"
  | "modifier"
  | "direction"
  | "player"
  | "motion"
  | "route"
  | "concept"
  | "drop"
  | "front"
  | "coverage"
  | "card"
  | "versus"
  | "ignored";

export type Meaning = { kind: MeaningKind; id: string };

export type AliasTarget = Pick<TermAlias, "targetKind" | "targetId">;

/** One meaning of a phrase. A phrase's entries are ordered by precedence. */
export type LexiconEntry = {
  meaning: Meaning;
  /** The phrase as a suggestion shows it. */
  text: string;
  /** Absent for a meaning that both teams use. */
  team?: Team;
  /** Set on an alias, whose meaning holds in that kind of column. */
  aliasColumnKind?: AliasColumnKind;
  /** The phrase names a family, such as "Nickel", and `meaning` is its usual member. */
  isAssumed?: boolean;
  /** The phrase has this meaning only in some contexts, such as "3" among a defense's words. */
  needsContext?: boolean;
};

/** `entriesByPhrase` is keyed by normalized tokens, joined with spaces. */
export type Lexicon = { entriesByPhrase: Map<string, LexiconEntry[]>; phrasePrefixes: Set<string> };

export type CallContext = {
  catalog: Catalog;
  lexicon: Lexicon;
  /** The cards that aliases point at, by id. */
  aliasCards: ReadonlyMap<string, PlayCard>;
};

/** A word or phrase of a call. `start` and `end` are offsets into the text that it came from. */
export type CallWord = {
  text: string;
  /** `text` normalized. An alias stores it. */
  token: string;
  start: number;
  end: number;
  columnKind: AliasColumnKind;
  team: Team;
  /** Absent when the word is unknown. */
  entry?: LexiconEntry;
  /** Its meaning contradicts an earlier word, so it is not drawn. */
  isConflicting?: boolean;
};

/** A side of the field, or of the formation's run strength. */
export type CalledSide = Direction | "strong" | "weak";

/** `letter` is the player whom the call features, as in "FB Dive" and "Y Stick". */
export type CalledConcept = { conceptId: string; side?: CalledSide; letter?: string };
export type CalledMotion = { motionId: string; letter?: string; side?: CalledSide };
export type CalledRoute = { routeId: string; letter: string };

/** The position of a word in a card's name. */
export type NameSection = "formation" | "play" | "defense";

/** What a call states, before it is checked against the formation. Nothing here is a default. */
export type CallParts = {
  side: Side;
  personnelId?: string;
  formationId?: string;
  direction?: Direction;
  modifierIds: string[];
  motion?: CalledMotion;
  /** One play, or two pass concepts for the two sides of the formation. */
  concepts: CalledConcept[];
  /** The direction of a play that is unknown or missing. */
  playSide?: CalledSide;
  /** A label such as "5 Step", which names no routes. */
  dropName?: string;
  routes: CalledRoute[];
  frontId?: string;
  coverageId?: string;
  pressureId?: string;
  cardId?: string;
  /** The unknown and conflicting words, which the card's name keeps. */
  undrawnWords: { text: string; token: string; section: NameSection }[];
};

export type PlayerAssignment = { slotId: string; presetKey: string };

/** What can be drawn of a call, with every default filled in. */
export type CallLayout = {
  direction: Direction;
  /** The modified formation as it stands on the card. Empty without a formation. */
  offense: CardPlayer[];
  /** The modifiers that change the formation or do not fit it, in the order of application. */
  modifierIds: string[];
  /** `isReversedPass` marks a pass that goes away from the passing strength. */
  play?: { conceptId: string; playSide: Direction; isReversedPass: boolean };
  motion?: PlayerAssignment;
  /** The called motion is the one that the play already has, as in a jet sweep. */
  isMotionInPlay?: boolean;
  routes: PlayerAssignment[];
  frontId?: string;
  pressureId?: string;
};

/** Sentences for the coach. An issue is something called that the card does not show. */
export type CallFindings = { issues: string[]; assumptions: string[] };

export type ParsedCall = CallFindings & {
  words: CallWord[];
  /** The `issues` that no single word causes, such as two columns that disagree. */
  sourceIssues: string[];
  parts: CallParts;
  layout: CallLayout;
  name: string;
  /** Equal for equal calls and for their mirror images; `layout.direction` tells those apart. */
  callKey: string;
  needsDrawing: boolean;
};

export type Suggestion = { text: string; meaning: Meaning };
