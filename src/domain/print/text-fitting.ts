import { clampValue } from "@/src/domain/geometry/geometry.util";
import { measureText } from "@/src/domain/print/font-metrics";
import type { FontName } from "@/src/domain/scene/scene.types";
import type { Size } from "@/src/types/card.types";

export type Typeface = { font: FontName; fontSize: number };

export const LINE_HEIGHT_RATIO = 1.28;

const ELLIPSIS = "…";
const FONT_SIZE_STEP = 0.25;

export function getTextBlockHeight(lines: string[], fontSize: number): number {
  return lines.length * fontSize * LINE_HEIGHT_RATIO;
}

/** Returns the longest prefix of `text`, of one character at least, that fits `maxWidth`. */
function getFittingPrefix(text: string, { font, fontSize }: Typeface, maxWidth: number): string {
  let prefix = "";
  let width = 0;
  for (const character of text) {
    width += measureText(character, font, fontSize);
    if (width > maxWidth && prefix !== "") break;
    prefix += character;
  }
  return prefix;
}

function truncateText(text: string, typeface: Typeface, maxWidth: number): string {
  const { font, fontSize } = typeface;
  if (measureText(text, font, fontSize) <= maxWidth) return text;
  const prefixWidth = maxWidth - measureText(ELLIPSIS, font, fontSize);
  return getFittingPrefix(text, typeface, prefixWidth).trimEnd() + ELLIPSIS;
}

/** Rounds down to a tenth of a point, from just under the exact size, which could overflow. */
function getFittingFontSize(text: string, font: FontName, maxWidth: number): number {
  return Math.floor((maxWidth / measureText(text, font, 1)) * 10 - 0.01) / 10;
}

/** Shrinks one line of text as far as `minFontSize`, then truncates it. */
export function fitText(
  text: string,
  { font, fontSize: maxFontSize }: Typeface,
  maxWidth: number,
  minFontSize: number,
): { text: string; fontSize: number } {
  const line = text.replace(/\s+/g, " ").trim();
  const fontSize = clampValue(getFittingFontSize(line, font, maxWidth), minFontSize, maxFontSize);
  return { text: truncateText(line, { font, fontSize }, maxWidth), fontSize };
}

function splitLongWord(word: string, typeface: Typeface, maxWidth: number): string[] {
  const pieces: string[] = [];
  for (let rest = word; rest !== "";) {
    const piece = getFittingPrefix(rest, typeface, maxWidth);
    pieces.push(piece);
    rest = rest.slice(piece.length);
  }
  return pieces;
}

function wrapParagraph(paragraph: string, typeface: Typeface, maxWidth: number): string[] {
  const { font, fontSize } = typeface;
  const spaceWidth = measureText(" ", font, fontSize);
  const lines: string[] = [];
  let lineWidth = 0;
  for (const word of paragraph.split(/\s+/)) {
    for (const piece of splitLongWord(word, typeface, maxWidth)) {
      const width = measureText(piece, font, fontSize);
      const fitsLine = lines.length > 0 && lineWidth + spaceWidth + width <= maxWidth;
      lines.push(fitsLine ? `${lines.pop()} ${piece}` : piece);
      lineWidth = fitsLine ? lineWidth + spaceWidth + width : width;
    }
  }
  return lines;
}

/** Breaks `text` at its newlines, between words, and inside a word wider than `maxWidth`. */
export function wrapText(text: string, typeface: Typeface, maxWidth: number): string[] {
  return text.split("\n").flatMap((paragraph) => wrapParagraph(paragraph, typeface, maxWidth));
}

/** Wraps into at most `maxLineCount` lines: it joins the paragraphs if needed, then truncates. */
export function wrapTextWithin(
  text: string,
  typeface: Typeface,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const paragraphLines = wrapText(text, typeface, maxWidth);
  if (paragraphLines.length <= maxLineCount) return paragraphLines;
  const lines = wrapText(text.trim().replace(/\s*\n\s*/g, " / "), typeface, maxWidth);
  if (lines.length <= maxLineCount) return lines;
  const lastLine = truncateText(lines.slice(maxLineCount - 1).join(" "), typeface, maxWidth);
  return [...lines.slice(0, maxLineCount - 1), lastLine];
}

/**
 * Wraps all of `text` at the largest size that fits `box`, and shrinks a word rather than break it.
 * Returns `null` if it does not fit at `minFontSize`.
 */
export function fitTextBlock(
  text: string,
  { font, fontSize: maxFontSize }: Typeface,
  box: Size,
  minFontSize: number,
): { lines: string[]; fontSize: number } | null {
  const wordSizes = text.split(/\s+/).map((word) => getFittingFontSize(word, font, box.width));
  const startFontSize = clampValue(Math.min(...wordSizes), minFontSize, maxFontSize);
  for (let fontSize = startFontSize; fontSize >= minFontSize; fontSize -= FONT_SIZE_STEP) {
    const lines = wrapText(text, { font, fontSize }, box.width);
    if (getTextBlockHeight(lines, fontSize) <= box.height) return { lines, fontSize };
  }
  return null;
}
