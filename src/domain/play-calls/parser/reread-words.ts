import type {
  CallWord,
  Lexicon,
  LexiconEntry,
  MeaningKind,
} from "@/src/domain/play-calls/call.types";

/** A word that the coach gave a meaning of his own has no second one. */
function findSecondEntry(
  word: CallWord,
  kind: MeaningKind,
  lexicon: Lexicon,
): LexiconEntry | undefined {
  const entries = (lexicon.entriesByPhrase.get(word.token) ?? []).filter(
    (entry) => !entry.aliasColumnKind,
  );
  const isBuiltIn = entries.some(({ meaning }) => meaning.id === word.entry?.meaning.id);
  return isBuiltIn ? entries.find(({ meaning }) => meaning.kind === kind) : undefined;
}

/**
 * Where several words have `kind`, reads all but one as `secondKind` if they have that meaning too.
 * The word that keeps `kind` is one without a second meaning, or else the last that places receivers.
 */
function rereadSurplusWords(
  words: CallWord[],
  kind: MeaningKind,
  secondKind: MeaningKind,
  lexicon: Lexicon,
): CallWord[] {
  const wordsOfKind = words.filter((word) => word.entry?.meaning.kind === kind);
  if (wordsOfKind.length < 2) return words;
  const keptWord =
    wordsOfKind.find((word) => !findSecondEntry(word, secondKind, lexicon)) ??
    wordsOfKind.filter((word) => word.token !== "pistol").pop();
  return words.map((word) => {
    const entry =
      wordsOfKind.includes(word) && word !== keptWord && findSecondEntry(word, secondKind, lexicon);
    return entry ? { ...word, entry } : word;
  });
}

function isFormationHalf(word: CallWord | undefined): word is CallWord {
  return (
    word?.team === "offense" &&
    (word.columnKind === "call" || word.columnKind === "formation") &&
    !word.entry?.aliasColumnKind
  );
}

/** Gives both halves of a formation's name that a direction splits, as in "I Rt Twins", its meaning. */
function joinSplitFormation(words: CallWord[], lexicon: Lexicon): CallWord[] {
  const index = words.findIndex((word) => word.entry?.meaning.kind === "direction");
  const firstHalf = words[index - 1];
  const secondHalf = words[index + 1];
  if (!isFormationHalf(firstHalf) || !isFormationHalf(secondHalf)) return words;
  const entry = lexicon.entriesByPhrase
    .get(`${firstHalf.token} ${secondHalf.token}`)
    ?.find(({ meaning, aliasColumnKind }) => meaning.kind === "formation" && !aliasColumnKind);
  if (!entry) return words;
  // In "Pro Rt Weak Iso", "Weak" may be the side of the play instead.
  const isAssumed = findSecondEntry(secondHalf, "direction", lexicon) !== undefined;
  return words.map((word) => {
    if (word === firstHalf) return { ...word, entry };
    return word === secondHalf ? { ...word, entry: { ...entry, isAssumed } } : word;
  });
}

/** "Bunch" is a formation alone and a modifier in "Trips Bunch". "Jet" is a motion in "Jet Power". */
export function rereadWords(words: CallWord[], lexicon: Lexicon): CallWord[] {
  const formationWords = rereadSurplusWords(words, "formation", "modifier", lexicon);
  return joinSplitFormation(
    rereadSurplusWords(formationWords, "concept", "motion", lexicon),
    lexicon,
  );
}
