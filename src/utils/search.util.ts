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
 * Matches `words[index]`. A number after another word matches only whole or in a phrase with its
 * neighbor, so that "cover 3" does not match "4-3 over cover 2", and "4 3" does.
 */
function createWordMatcher(word: string, index: number, words: string[]): TextMatcher {
  if (index === 0 || !DIGITS.test(word)) return (text) => text.includes(word);
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  const phrases = [`${previousWord} ${word}`, `${previousWord}-${word}`];
  if (nextWord !== undefined) phrases.push(`${word}-${nextWord}`);
  const wholeNumber = new RegExp(`(^|[^\\d-]|\\D-)${word}(?!-?\\d)`);
  return (text) => phrases.some((phrase) => text.includes(phrase)) || wholeNumber.test(text);
}

/**
 * Returns a predicate that is true when its text contains every word of `query`, in any order.
 * The predicate takes the output of `normalizeText`, so that a list normalizes each row once.
 */
export function createSearchMatcher(query: string): TextMatcher {
  const words = normalizeText(query).split(" ");
  const matchers = words.map(createWordMatcher);
  return (normalizedText) => matchers.every((isMatch) => isMatch(normalizedText));
}
