/** Decides which meanings of a phrase the words around it allow. */
import { getConcept } from "@/src/domain/card/concepts";
import type { CallWord, LexiconEntry, MeaningKind } from "@/src/domain/play-calls/call.types";
import { FEATURED_ROUTES } from "@/src/domain/play-calls/parser/offense-synonyms";
import type { AliasColumnKind, Team } from "@/src/types/document.types";

/** One meaning of the phrase that ends before the token `endIndex`. */
export type Candidate = { entry: LexiconEntry; endIndex: number };

export type MatchState = {
  columnKind: AliasColumnKind;
  /** The candidates that start at each token, the longest first. */
  candidates: Candidate[][];
  words: CallWord[];
  team: Team;
  hasVersus: boolean;
};

export function hasCandidate(
  candidates: Candidate[] | undefined,
  ...kinds: MeaningKind[]
): boolean {
  return (candidates ?? []).some(({ entry }) => kinds.includes(entry.meaning.kind));
}

export function isWordOfKind(word: CallWord | undefined, ...kinds: MeaningKind[]): boolean {
  return word?.entry !== undefined && kinds.includes(word.entry.meaning.kind);
}

function hasPlayWord({ words }: MatchState): boolean {
  return words.some((word) => isWordOfKind(word, "concept", "route"));
}

/** Whether nothing but a direction comes between `endIndex` and the end of the offense's words. */
function isLastOffensiveWord(endIndex: number, { candidates }: MatchState): boolean {
  const nextIndex = candidates[endIndex]?.find(
    ({ entry }) => entry.meaning.kind === "direction",
  )?.endIndex;
  const nextCandidates = candidates[nextIndex ?? endIndex];
  return !nextCandidates || hasCandidate(nextCandidates, "versus", "front", "coverage");
}

/** A letter names the carrier of a run. "Y Stick" is the whole concept unless it tags another play. */
function canFeaturePlayer(
  letter: string,
  { entry, endIndex }: Candidate,
  state: MatchState,
): boolean {
  const { kind, id } = entry.meaning;
  if (kind !== "concept" || entry.needsContext) return false;
  if (getConcept(id)?.playType === "run") return true;
  const isOnlyPlay = !hasPlayWord(state) && isLastOffensiveWord(endIndex, state);
  return letter === "Y" && id in FEATURED_ROUTES && isOnlyPlay;
}

function isOffensivePlay({ entry }: Candidate): boolean {
  return entry.meaning.kind === "concept" && entry.team === "offense";
}

/** Keeps one team's word out of the other's, such as "Over" in "Pro Over Rt Power". */
function isOnWrongTeam({ entry, endIndex }: Candidate, state: MatchState): boolean {
  if (!entry.team || entry.team === state.team || entry.aliasColumnKind) return false;
  if (state.hasVersus) return true;
  // "Strong" and "Zone" are the defense's own words too.
  if (entry.team === "offense") {
    return entry.isAssumed === true && entry.meaning.kind !== "direction";
  }
  const nextCandidates = state.candidates[endIndex] ?? [];
  return (
    entry.meaning.kind === "front" &&
    state.words.length > 0 &&
    !hasPlayWord(state) &&
    (hasCandidate(nextCandidates, "direction") || nextCandidates.some(isOffensivePlay))
  );
}

/** "Jet" is the sweep where no other play is called, and the motion elsewhere. */
function isJetSweep({ endIndex }: Candidate, state: MatchState): boolean {
  return (
    state.columnKind === "play" || (!hasPlayWord(state) && isLastOffensiveWord(endIndex, state))
  );
}

export function isInContext(candidate: Candidate, state: MatchState): boolean {
  const { entry, endIndex } = candidate;
  const { columnKind, words, team } = state;
  const previousWord = words[words.length - 1];
  const nextCandidates = state.candidates[endIndex] ?? [];
  const { kind, id } = entry.meaning;
  if (previousWord?.entry?.meaning.kind === "player") {
    const letter = previousWord.entry.meaning.id;
    return kind === "route" || kind === "motion" || canFeaturePlayer(letter, candidate, state);
  }
  if (isOnWrongTeam(candidate, state)) return false;
  switch (kind) {
    case "player":
      return (
        hasCandidate(nextCandidates, "route", "motion") ||
        nextCandidates.some((next) => canFeaturePlayer(id, next, state))
      );
    case "route":
      return (
        isWordOfKind(previousWord, "motion") && isWordOfKind(words[words.length - 2], "player")
      );
    case "direction":
      return !entry.needsContext || columnKind === "play" || isWordOfKind(previousWord, "concept");
    case "personnel":
      return (
        !entry.needsContext ||
        (team === "offense" &&
          words.every((word) => word.team === "defense" || isWordOfKind(word, "versus")) &&
          hasCandidate(nextCandidates, "formation", "modifier"))
      );
    case "concept":
      return !entry.needsContext || isJetSweep(candidate, state);
    case "ignored":
      // "No" is a blank only as a whole cell.
      return !entry.needsContext || (columnKind !== "call" && state.candidates.length === 1);
    default:
      // A bare number is a front or coverage only among a defense's words.
      if (entry.team === "defense" && columnKind === "call" && /^\d+$/.test(entry.text)) {
        return team === "defense";
      }
      return !entry.needsContext || columnKind === kind;
  }
}
