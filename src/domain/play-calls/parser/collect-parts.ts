import { getConcept } from "@/src/domain/card/concepts";
import type {
  CalledSide,
  CallParts,
  CallWord,
  Meaning,
  NameSection,
  ParsedCall,
} from "@/src/domain/play-calls/call.types";
import { createEntry } from "@/src/domain/play-calls/parser/lexicon";
import { getPressure } from "@/src/domain/presets/pressures";
import type { Direction } from "@/src/types/document.types";

/** The words of one cell. `conceptSide` is the side that its column gives to its concept. */
export type CallCell = { words: CallWord[]; conceptSide?: Direction };

export type CollectedCall = Pick<ParsedCall, "words" | "parts" | "sourceIssues">;

/** What a direction at this point of a cell belongs to. */
type DirectionTarget = "formation" | "motion" | "concept" | "play";

type Cursor = {
  target: DirectionTarget;
  /** The player of the next motion or route. It lasts through a motion, as in "H Orbit Wheel". */
  letter?: string;
  isAfterPlayer?: boolean;
  conceptSide?: Direction;
};

/** Returns false if `target[field]` already has another value. */
function setOnce<Target, Field extends keyof Target>(
  target: Target,
  field: Field,
  value: Target[Field],
): boolean {
  target[field] ??= value;
  return target[field] === value;
}

function addDirection(parts: CallParts, side: CalledSide, { target }: Cursor): boolean {
  const concept = parts.concepts[parts.concepts.length - 1];
  if (target === "motion" && parts.motion) return setOnce(parts.motion, "side", side);
  if (target === "concept" && concept) return setOnce(concept, "side", side);
  if (target !== "formation") return setOnce(parts, "playSide", side);
  return (side === "left" || side === "right") && setOnce(parts, "direction", side);
}

function isPass(conceptId: string): boolean {
  return getConcept(conceptId)?.playType === "pass";
}

function isRun(conceptId: string | undefined): boolean {
  return getConcept(conceptId)?.playType === "run";
}

/** Two passes share the sides of a formation, and any run can have a bubble screen attached. */
function canCombineConcepts(firstId: string, secondId: string): boolean {
  return isRun(firstId) ? secondId === "bubble-screen" : isPass(firstId) && isPass(secondId);
}

function addConcept(parts: CallParts, conceptId: string, cursor: Cursor): boolean {
  if (getPressure(conceptId)) return setOnce(parts, "pressureId", conceptId);
  const [first, second] = parts.concepts;
  const side = cursor.conceptSide;
  const letter = cursor.isAfterPlayer ? cursor.letter : undefined;
  cursor.target = "concept";
  if (parts.concepts.some((concept) => concept.conceptId === conceptId && concept.side === side)) {
    return true;
  }
  if (second || (first && !canCombineConcepts(first.conceptId, conceptId))) return false;
  if (parts.dropName && isRun(conceptId)) return false;
  parts.concepts.push({ conceptId, ...(side && { side }), ...(letter && { letter }) });
  return true;
}

function addMotion(parts: CallParts, motionId: string, cursor: Cursor): boolean {
  cursor.target = "motion";
  parts.motion ??= { motionId };
  if (parts.motion.motionId !== motionId) return false;
  return cursor.letter === undefined || setOnce(parts.motion, "letter", cursor.letter);
}

function addRoute(parts: CallParts, routeId: string, letter: string): boolean {
  const route = parts.routes.find((other) => other.letter === letter);
  if (!route) parts.routes.push({ routeId, letter });
  return !route || route.routeId === routeId;
}

/** Returns false if `meaning` contradicts `parts`. */
function addMeaning(parts: CallParts, { kind, id }: Meaning, cursor: Cursor): boolean {
  switch (kind) {
    case "personnel":
    case "formation":
    case "front":
    case "coverage":
    case "card":
      return setOnce(parts, `${kind}Id`, id);
    case "modifier":
      if (!parts.modifierIds.includes(id)) parts.modifierIds.push(id);
      return true;
    case "direction":
      return addDirection(parts, id as CalledSide, cursor);
    case "concept":
      return addConcept(parts, id, cursor);
    case "motion":
      return addMotion(parts, id, cursor);
    case "route":
      return addRoute(parts, id, cursor.letter ?? "");
    case "drop":
      // "Iso Pass" is a fake of the run, with routes that the call does not name.
      if (isRun(parts.concepts[0]?.conceptId)) return false;
      parts.dropName ??= id;
      return true;
    default:
      return true;
  }
}

function getNameSection(word: CallWord, parts: CallParts): NameSection {
  if (word.team === "defense") return "defense";
  if (word.columnKind === "formation") return "formation";
  const isAfterFormation = parts.formationId ?? parts.direction ?? parts.concepts[0];
  return word.columnKind === "call" && !isAfterFormation ? "formation" : "play";
}

function addUndrawnWord(call: CollectedCall, word: CallWord, cursor: Cursor): void {
  const section = getNameSection(word, call.parts);
  call.parts.undrawnWords.push({ text: word.text, token: word.token, section });
  call.words.push(word.entry ? { ...word, isConflicting: true } : word);
  // In "Trips Rt Zebra Lt", the second direction is the unknown play's.
  if (!word.entry && section === "play" && cursor.target === "formation" && call.parts.direction) {
    cursor.target = "play";
  }
}

/** "Sweep" is the toss by default, but the jet sweep after a jet motion, also one in another cell. */
function rereadSweep(word: CallWord, { motion }: CallParts): CallWord {
  if (word.token !== "sweep" || !word.entry?.isAssumed || motion?.motionId !== "jet") return word;
  return { ...word, entry: createEntry({ kind: "concept", id: "jet-sweep" }, word.text) };
}

function addCell(call: CollectedCall, cell: CallCell): void {
  const columnKind = cell.words[0]?.columnKind;
  const target = columnKind === "play" || columnKind === "motion" ? columnKind : "formation";
  const cursor: Cursor = { target, conceptSide: cell.conceptSide };
  for (const cellWord of cell.words) {
    const word = rereadSweep(cellWord, call.parts);
    const meaning = word.entry?.meaning;
    // A motion column that gives only a direction says nothing about the play's.
    const isStray = meaning?.kind === "direction" && columnKind === "motion" && !call.parts.motion;
    if (isStray) {
      call.words.push(word);
      call.sourceIssues.push(`The motion “${word.text}” has a direction but no kind, such as Jet.`);
    } else if (meaning && addMeaning(call.parts, meaning, cursor)) {
      call.words.push(word);
    } else {
      addUndrawnWord(call, word, cursor);
    }
    if (meaning?.kind === "formation") cursor.target = "formation";
    cursor.isAfterPlayer = meaning?.kind === "player";
    if (meaning?.kind !== "motion") cursor.letter = cursor.isAfterPlayer ? meaning?.id : undefined;
  }
}

/** Puts the words of `cells` together. The first of two contradictory words is the one drawn. */
export function collectParts(cells: CallCell[]): CollectedCall {
  const firstWord = cells.flatMap((cell) => cell.words)[0];
  const isOpenedByVersus = firstWord?.entry?.meaning.kind === "versus";
  const parts: CallParts = {
    side: firstWord && !isOpenedByVersus ? firstWord.team : "offense",
    modifierIds: [],
    concepts: [],
    routes: [],
    undrawnWords: [],
  };
  const call: CollectedCall = { words: [], parts, sourceIssues: [] };
  for (const cell of cells) addCell(call, cell);
  return call;
}
