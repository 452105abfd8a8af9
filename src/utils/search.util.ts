const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases `text`, removes its accents and collapses its whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * Returns a predicate that is true when its text contains every word of `query`, in any order.
 * The predicate takes the output of `normalizeText`, so that a list normalizes each row once.
 */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(" ");
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
