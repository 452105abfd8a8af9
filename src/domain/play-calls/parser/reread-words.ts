import type { CallWord, Lexicon, MeaningKind } from "@/src/domain/play-calls/call.types";

/**
 * Where several words have `kind`, reads all but one as `secondKind` if they have that meaning too.
 * The word that keeps `kind` is one without a second meaning, or else the last.
 */
function rereadSurplusWords(
  words: CallWord[],
  kind: MeaningKind,
  secondKind: MeaningKind,
  lexicon: Lexicon,
): CallWord[] {
  const rivals = words.filter((word) => word.entry?.meaning.kind === kind);
  if (rivals.length < 2) return words;
  const findSecondEntry = (word: CallWord): CallWord["entry"] =>
    lexicon.entriesByPhrase
      .get(word.token)
      ?.find((entry) => entry.meaning.kind === secondKind && !entry.aliasColumnKind);
  const keptWord =
    rivals.find((word) => word.entry?.aliasColumnKind || !findSecondEntry(word)) ??
    rivals.filter((word) => word.token !== "pistol").pop();
  return words.map((word) => {
    const entry = rivals.includes(word) && word !== keptWord && findSecondEntry(word);
    return entry ? { ...word, entry } : word;
  });
}

/** "Bunch" is a formation alone and a modifier in "Trips Bunch". "Jet" is a motion in "Jet Power". */
export function rereadWords(words: CallWord[], lexicon: Lexicon): CallWord[] {
  const formationWords = rereadSurplusWords(words, "formation", "modifier", lexicon);
  return rereadSurplusWords(formationWords, "concept", "motion", lexicon);
}
