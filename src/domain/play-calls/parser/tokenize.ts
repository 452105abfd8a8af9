import { normalizeText } from "@/src/utils/search.util";

export type Token = { value: string; start: number; end: number };

/** Whitespace, punctuation, control characters and unpaired surrogates separate tokens. */
const TOKEN_PATTERN = /\d+|[^\s\0-@[-`{-¿‐-⁯\ud800-\udfff]+/gu;

/** Splits at separators and between letters and digits, so "C3", "c-3" and "C 3" are equal. */
export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    value: normalizeText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((token) => token.value !== "");
}

/** Replaces the separators that a document cannot store: control characters and unpaired surrogates. */
export function toStorableText(text: string): string {
  return text.replace(/[\0-\x1f\ud800-\udfff]/gu, " ");
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.value).join(" ");
}

export function normalizePhrase(text: string): string {
  return joinTokens(tokenize(text));
}
