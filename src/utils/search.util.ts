const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DIGITS = /^\d+$/;

/** Lowercases `text`, removes its accents and collapses its whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

type TextMatcher = (normalizedText: string) => boolean;

/**
 * A number after `previousWord` matches in that phrase, or else only as a whole number, so that
 * "cover 3" does not match "4-3 over cover 2".
 */
function createWordMatcher(word: string, previousWord: string | undefined): TextMatcher {
  if (previousWord === undefined || !DIGITS.test(word)) return (text) => text.includes(word);
  const phrase = `${previousWord} ${word}`;
  const wholeNumber = new RegExp(`(^|[^\\d-]|\\D-)${word}(?!-?\\d)`);
  return (text) => text.includes(phrase) || wholeNumber.test(text);
}

/**
 * Returns a predicate that is true when its text contains every word of `query`, in any order.
 * The predicate takes the output of `normalizeText`, so that a list normalizes each row once.
 */
export function createSearchMatcher(query: string): TextMatcher {
  const words = normalizeText(query).split(" ");
  const matchers = words.map((word, index) => createWordMatcher(word, words[index - 1]));
  return (normalizedText) => matchers.every((isMatch) => isMatch(normalizedText));
}
