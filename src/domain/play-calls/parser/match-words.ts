import type { CallWord, Lexicon } from "@/src/domain/play-calls/call.types";
import { COLUMN_TEAMS, isEntryOfColumn } from "@/src/domain/play-calls/parser/column-entries";
import {
  joinTokens,
  tokenize,
  toStorableText,
  type Token,
} from "@/src/domain/play-calls/parser/tokenize";
import {
  hasCandidate,
  isInContext,
  isWordOfKind,
  type Candidate,
  type MatchState,
} from "@/src/domain/play-calls/parser/word-context";
import type { AliasColumnKind, Team } from "@/src/types/document.types";

function listCandidates(
  tokens: Token[],
  startIndex: number,
  columnKind: AliasColumnKind,
  lexicon: Lexicon,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (let endIndex = startIndex + 1; endIndex <= tokens.length; endIndex += 1) {
    const phrase = joinTokens(tokens.slice(startIndex, endIndex));
    if (!lexicon.phrasePrefixes.has(phrase)) break;
    const entries = lexicon.entriesByPhrase.get(phrase) ?? [];
    const columnEntries = entries.filter((entry) => isEntryOfColumn(entry, columnKind));
    candidates.unshift(...columnEntries.map((entry) => ({ entry, endIndex })));
  }
  return candidates;
}

function getOtherTeam(team: Team): Team {
  return team === "offense" ? "defense" : "offense";
}

/** The team of the first phrase of `segment` that only one team uses. */
function findSegmentTeam(segment: Candidate[][]): Team | undefined {
  for (const candidates of segment) {
    const teams = candidates
      .filter(({ endIndex }) => endIndex === candidates[0]?.endIndex)
      .filter(({ entry }) => !entry.needsContext && entry.meaning.kind !== "route")
      .map(({ entry }) => entry.team);
    if (teams[0] && teams.every((team) => team === teams[0])) return teams[0];
  }
  return undefined;
}

/** The team whose words open a whole call. Without "vs", an unknown first word is the offense's. */
function findFirstTeam(candidates: Candidate[][], versusIndex: number): Team {
  if (versusIndex < 0) return (candidates[0]?.length && findSegmentTeam(candidates)) || "offense";
  const secondTeam = findSegmentTeam(candidates.slice(versusIndex + 1)) ?? "defense";
  return findSegmentTeam(candidates.slice(0, versusIndex)) ?? getOtherTeam(secondTeam);
}

/** "R" is the back in "Trips Rt R Stick" and "Trips R Swing", and right in "Trips R Stick". */
function isPlayerPreferred({ endIndex }: Candidate, state: MatchState): boolean {
  if (!hasCandidate(state.candidates[endIndex], "route", "motion")) return false;
  return (
    state.columnKind === "play" ||
    state.words.some((word) => isWordOfKind(word, "direction")) ||
    !hasCandidate(state.candidates[endIndex], "concept", "motion")
  );
}

/** Without "vs", a front follows the play or precedes the coverage: "Trips Flood Under". */
function isDefenseExpected(candidate: Candidate | undefined, state: MatchState): boolean {
  if (!candidate || state.columnKind !== "call" || state.hasVersus) return false;
  const nextEntry = state.candidates[candidate.endIndex]?.[0]?.entry;
  return (
    state.words.some((word) => isWordOfKind(word, "concept")) ||
    (nextEntry?.meaning.kind === "coverage" && !nextEntry.needsContext)
  );
}

function chooseCandidate(startIndex: number, state: MatchState): Candidate | undefined {
  const allowed = state.candidates[startIndex]!.filter((match) => isInContext(match, state));
  const longest = allowed.filter(({ endIndex }) => endIndex === allowed[0]!.endIndex);
  const player = longest.find(({ entry }) => entry.meaning.kind === "player");
  const preferredTeam = isDefenseExpected(longest[0], state) ? "defense" : state.team;
  return (
    longest.find(({ entry }) => entry.aliasColumnKind === state.columnKind) ??
    (player && isPlayerPreferred(player, state) ? player : undefined) ??
    longest.find(
      ({ entry }) =>
        entry.meaning.kind !== "player" && (entry.team ?? preferredTeam) === preferredTeam,
    ) ??
    longest[0]
  );
}

/** "22 Blast" and "Z-Zoom" are each one unknown word. "Mammoth Zebra" is two. */
function continuesUnknownWord(word: CallWord | undefined, token: Token, text: string): boolean {
  if (!word || word.entry) return false;
  return /^\d+$/.test(word.token) || /^[-'’]?$/.test(text.slice(word.end, token.start));
}

/** Reads `text` from left to right, taking the longest phrase that its context allows. */
export function matchWords(
  text: string,
  columnKind: AliasColumnKind,
  lexicon: Lexicon,
): CallWord[] {
  const tokens = tokenize(text);
  const candidates = tokens.map((_, index) => listCandidates(tokens, index, columnKind, lexicon));
  const versusIndex = candidates.findIndex((matches) => hasCandidate(matches, "versus"));
  const firstTeam = COLUMN_TEAMS[columnKind] ?? findFirstTeam(candidates, versusIndex);
  const hasVersus = versusIndex >= 0;
  const state: MatchState = { columnKind, candidates, words: [], team: firstTeam, hasVersus };
  for (let index = 0; index < tokens.length;) {
    const { entry, endIndex = index + 1 } = chooseCandidate(index, state) ?? {};
    const previousWord = state.words[state.words.length - 1];
    const isContinued = !entry && continuesUnknownWord(previousWord, tokens[index]!, text);
    const start = isContinued ? state.words.pop()!.start : tokens[index]!.start;
    const { end } = tokens[endIndex - 1]!;
    if (entry?.meaning.kind === "versus") state.team = getOtherTeam(firstTeam);
    else if (!hasVersus && entry?.team && entry.meaning.kind !== "direction") {
      state.team = entry.team;
    }
    state.words.push({
      text: toStorableText(text.slice(start, end)),
      token: joinTokens(tokens.filter((token) => token.start >= start && token.end <= end)),
      start,
      end,
      columnKind,
      team: entry?.team ?? state.team,
      ...(entry && { entry }),
    });
    index = endIndex;
  }
  return state.words;
}
