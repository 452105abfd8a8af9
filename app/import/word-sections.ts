import type { VocabularyEntry } from "@/src/domain/play-calls/import/import.types";

export type WordListItem =
  | { type: "heading"; id: string; title: string; message: string }
  | { type: "word"; id: string; entry: VocabularyEntry };

const NEW_HEADING: WordListItem = {
  type: "heading",
  id: "new",
  title: "New words",
  message: "Answer each once. A card with a word that you skip is marked “Needs drawing”.",
};

const RECOGNIZED_HEADING: WordListItem = {
  type: "heading",
  id: "recognized",
  title: "Recognized",
  message: "Tap a word if your staff means something else by it.",
};

function createSection(heading: WordListItem, entries: VocabularyEntry[]): WordListItem[] {
  if (entries.length === 0) return [];
  return [heading, ...entries.map((entry) => ({ type: "word" as const, id: entry.id, entry }))];
}

export function listUnknownIds(entries: VocabularyEntry[]): string[] {
  return entries.filter((entry) => !entry.meaning).map((entry) => entry.id);
}

/**
 * Lists the new words, then the recognized ones. A word of `initialUnknownIds` keeps its index once
 * it is answered, so that the list does not move under the coach's thumb.
 */
export function listWordItems(
  entries: VocabularyEntry[],
  initialUnknownIds: string[],
): WordListItem[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const newIds = new Set([...initialUnknownIds, ...listUnknownIds(entries)]);
  const newEntries = [...newIds].flatMap((id) => entriesById.get(id) ?? []);
  const recognizedEntries = entries.filter((entry) => !newIds.has(entry.id));
  return [
    ...createSection(NEW_HEADING, newEntries),
    ...createSection(RECOGNIZED_HEADING, recognizedEntries),
  ];
}
