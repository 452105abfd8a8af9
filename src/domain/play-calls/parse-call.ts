import { getConcept } from "@/src/domain/card/concepts";
import { getCallKey } from "@/src/domain/play-calls/call-key";
import { getCallName } from "@/src/domain/play-calls/call-name";
import type {
  CallContext,
  CallParts,
  CallWord,
  MeaningKind,
  ParsedCall,
} from "@/src/domain/play-calls/call.types";
import { getWholeCard } from "@/src/domain/play-calls/drawing/base-formation";
import { fitCall } from "@/src/domain/play-calls/drawing/fit-call";
import { getMeaningName } from "@/src/domain/play-calls/meaning-names";
import { collectParts, type CollectedCall } from "@/src/domain/play-calls/parser/collect-parts";
import { matchWords } from "@/src/domain/play-calls/parser/match-words";
import { rereadWords } from "@/src/domain/play-calls/parser/reread-words";
import type { AliasColumnKind } from "@/src/types/document.types";

/** Bounds the work for one call. */
const MAX_CALL_LENGTH = 160;

const LINEUP_KINDS: MeaningKind[] = ["formation", "front", "coverage", "card"];

/** Text beyond `MAX_CALL_LENGTH` becomes one unknown word. */
export function readWords(
  text: string,
  columnKind: AliasColumnKind,
  { lexicon }: CallContext,
): CallWord[] {
  const words = rereadWords(
    matchWords(text.slice(0, MAX_CALL_LENGTH), columnKind, lexicon),
    lexicon,
  );
  if (text.trimEnd().length <= MAX_CALL_LENGTH) return words;
  const rest = { text: "…", token: "", start: MAX_CALL_LENGTH, end: text.length };
  return [...words, { ...rest, columnKind, team: "offense" }];
}

/**
 * Gives a direction that came before its play to that play, and a kicking play its side. A coach's
 * own offensive card keeps the defense that he drew on it.
 */
function normalizeParts(parts: CallParts, context: CallContext): CallParts {
  if (parts.side === "offense" && getWholeCard(parts, context)) {
    return { ...parts, frontId: undefined, coverageId: undefined, pressureId: undefined };
  }
  const [first, ...otherConcepts] = parts.concepts;
  if (!first) return parts;
  const side = first.side ?? parts.playSide;
  return {
    ...parts,
    side: getConcept(first.conceptId)?.side === "special" ? "special" : parts.side,
    concepts: [{ ...first, ...(side && { side }) }, ...otherConcepts],
    playSide: undefined,
  };
}

function listWordIssues({ text, entry, isConflicting }: CallWord): string[] {
  if (!entry) return [`“${text}” isn't a known word.`];
  return isConflicting ? [`“${text}” conflicts with an earlier part of the call.`] : [];
}

function listWordAssumptions(
  { text, entry, isConflicting }: CallWord,
  context: CallContext,
): string[] {
  if (!entry?.isAssumed || isConflicting) return [];
  return [`“${text}” is taken as ${getMeaningName(entry.meaning, context)}.`];
}

/** Checks the collected parts of a call against its formation, and names it. Draws nothing. */
export function resolveCall(call: CollectedCall, context: CallContext): ParsedCall {
  const { words, sourceIssues } = call;
  const parts = normalizeParts(call.parts, context);
  const { layout, ...findings } = fitCall(parts, context);
  const issues = [...words.flatMap(listWordIssues), ...sourceIssues, ...findings.issues];
  const assumptions = words.flatMap((word) => listWordAssumptions(word, context));
  return {
    words,
    sourceIssues,
    parts,
    layout,
    issues: [...new Set(issues)],
    assumptions: [...new Set([...assumptions, ...findings.assumptions])],
    name: getCallName(parts, layout, context),
    callKey: getCallKey({ parts, layout, sourceIssues }, context),
    needsDrawing: issues.length > 0,
  };
}

export function parseCall(text: string, context: CallContext): ParsedCall {
  return resolveCall(collectParts([{ words: readWords(text, "call", context) }]), context);
}

export function isEmptyCall({ words }: ParsedCall): boolean {
  return words.every(({ entry }) => entry?.meaning.kind === "ignored");
}

/** Tells a call from a search: it names a lineup or a kicking play, and most words are known. */
export function isLikelyCall({ words, parts }: ParsedCall): boolean {
  const kinds = words.flatMap(({ entry }) => entry?.meaning.kind ?? []);
  const hasLineup = parts.side === "special" || kinds.some((kind) => LINEUP_KINDS.includes(kind));
  const hasDirectedPlay = parts.direction !== undefined && parts.concepts.length > 0;
  return (hasLineup || hasDirectedPlay) && 2 * kinds.length >= words.length;
}
