import { distance } from "fastest-levenshtein";

import type {
  CallContext,
  CallWord,
  LexiconEntry,
  MeaningKind,
  Suggestion,
} from "@/src/domain/play-calls/call.types";
import { isEntryOfColumn } from "@/src/domain/play-calls/parser/column-entries";

const MAX_SUGGESTION_COUNT = 3;
const MIN_TOKEN_LENGTH = 3;
/** A token of at least this length may have two typing errors, and a shorter one only one. */
const LONG_TOKEN_LENGTH = 5;
/** Ranks a phrase that has the word in it, such as "Buck Sweep" for "Sweep", after one typo. */
const PARTIAL_MATCH_COST = 1.5;

const SUGGESTED_KINDS: MeaningKind[] = [
  "formation",
  "modifier",
  "motion",
  "concept",
  "front",
  "coverage",
  "card",
  "direction",
];

function sortLetters(text: string): string {
  return [...text].sort().join("");
}

function removeVowels(text: string): string {
  return text.replace(/[aeiou]/g, "");
}

/** Two swapped letters count as one edit, and so do the wrong vowels of "Flud". */
function countEdits(token: string, phrase: string): number {
  const editCount = distance(token, phrase);
  if (editCount !== 2) return editCount;
  const hasSameConsonants = token[0] === phrase[0] && removeVowels(token) === removeVowels(phrase);
  return hasSameConsonants || sortLetters(token) === sortLetters(phrase) ? 1 : 2;
}

function getMatchCost(token: string, phrase: string): number {
  const maxEditCount = token.length >= LONG_TOKEN_LENGTH ? 2 : 1;
  const isComparable = Math.abs(token.length - phrase.length) <= maxEditCount;
  const editCount = isComparable ? countEdits(token, phrase) : Infinity;
  const isPartialMatch = phrase.startsWith(token) || phrase.endsWith(` ${token}`);
  return Math.min(
    editCount <= maxEditCount ? editCount : Infinity,
    isPartialMatch ? PARTIAL_MATCH_COST : Infinity,
  );
}

function isSuggestible(entry: LexiconEntry, word: CallWord): boolean {
  return (
    SUGGESTED_KINDS.includes(entry.meaning.kind) &&
    !entry.needsContext &&
    isEntryOfColumn(entry, word.columnKind)
  );
}

/** The known phrases that an unknown `word` may be a misspelling or a part of, the nearest first. */
export function suggestSpellings(word: CallWord, { lexicon }: CallContext): Suggestion[] {
  if (word.entry || word.token.length < MIN_TOKEN_LENGTH) return [];
  const matches: { entry: LexiconEntry; cost: number }[] = [];
  lexicon.entriesByPhrase.forEach((entries, phrase) => {
    const cost = getMatchCost(word.token, phrase);
    const entry = cost < Infinity && entries.find((candidate) => isSuggestible(candidate, word));
    if (entry) matches.push({ entry, cost: cost + (entry.team === word.team ? 0 : 1) });
  });
  return matches
    .sort((first, second) => first.cost - second.cost)
    .map(({ entry: { text, meaning } }) => ({ text, meaning }))
    .filter(
      ({ meaning: { kind, id } }, index, suggestions) =>
        suggestions.findIndex(({ meaning }) => meaning.kind === kind && meaning.id === id) ===
        index,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function replaceWord(text: string, word: CallWord, suggestion: Suggestion): string {
  return text.slice(0, word.start) + suggestion.text + text.slice(word.end);
}
