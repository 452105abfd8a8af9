import type { CallWord, MeaningKind } from "@/src/domain/play-calls/call.types";
import type { ImportRow, VocabularyEntry } from "@/src/domain/play-calls/import/import.types";
import { getAliasId } from "@/src/domain/play-calls/term-aliases";
import { MAX_ID_LENGTH } from "@/src/generated/limits.gen";
import { groupByKey } from "@/src/utils/array.util";

/** Built-in words of these kinds are grammar, with no picture to confirm. */
const GRAMMAR_KINDS: MeaningKind[] = [
  "direction",
  "player",
  "personnel",
  "versus",
  "ignored",
  "route",
];

function isReviewable(word: CallWord): boolean {
  const { token, entry } = word;
  if (!entry) return token !== "" && getAliasId(word).length <= MAX_ID_LENGTH;
  return entry.aliasColumnKind !== undefined || !GRAMMAR_KINDS.includes(entry.meaning.kind);
}

/** One entry per word and kind of column: unknown words first, then the most frequent first. */
export function listVocabulary(rows: readonly ImportRow[]): VocabularyEntry[] {
  const occurrences = rows.flatMap((row) =>
    row.call.words.filter(isReviewable).map((word) => ({ word, row })),
  );
  const groups = groupByKey(occurrences, ({ word }) => `${word.columnKind} ${word.token}`);
  return Array.from(groups.values(), (group): VocabularyEntry => {
    const { word, row } = group.find((occurrence) => !occurrence.word.entry) ?? group[0]!;
    return {
      id: getAliasId(word),
      word,
      columnKind: word.columnKind,
      rowCount: new Set(group.map((occurrence) => occurrence.row)).size,
      meaning: word.entry?.meaning,
      isAnswered: word.entry?.aliasColumnKind !== undefined,
      exampleRow: row,
    };
  }).sort(
    (first, second) =>
      Number(first.meaning !== undefined) - Number(second.meaning !== undefined) ||
      second.rowCount - first.rowCount,
  );
}
