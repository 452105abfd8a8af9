import type { FontName } from "@/src/domain/scene/scene.types";

const FIRST_CHARACTER_CODE = 32;

/** Advance widths of the printable ASCII characters in hundredths of the font size, rounded up. */
const ASCII_WIDTHS: Record<FontName, number[]> = {
  body: [
    29, 29, 47, 64, 65, 99, 65, 30, 37, 37, 51, 67, 29, 46, 29, 37, 64, 41, 61, 62, 65, 60, 63, 57,
    62, 63, 29, 31, 67, 67, 67, 52, 97, 69, 66, 74, 73, 61, 60, 75, 75, 27, 58, 68, 57, 91, 76, 77,
    64, 77, 65, 65, 65, 75, 69, 99, 69, 68, 63, 37, 37, 37, 48, 46, 33, 57, 62, 58, 62, 59, 38, 62,
    60, 25, 25, 55, 25, 88, 60, 60, 62, 62, 38, 53, 33, 60, 57, 82, 55, 57, 56, 43, 34, 43, 67,
  ],
  display: [
    20, 28, 35, 62, 45, 77, 61, 17, 32, 32, 37, 44, 22, 34, 23, 42, 46, 29, 44, 44, 49, 44, 44, 41,
    44, 44, 28, 24, 44, 44, 44, 44, 76, 49, 47, 47, 48, 44, 43, 47, 48, 23, 46, 50, 43, 55, 52, 48,
    47, 47, 48, 45, 47, 48, 49, 69, 48, 48, 42, 35, 42, 35, 43, 43, 22, 45, 45, 44, 45, 44, 30, 45,
    45, 22, 22, 45, 21, 68, 45, 45, 45, 45, 33, 42, 30, 45, 44, 62, 44, 43, 38, 35, 19, 35, 49,
  ],
};

const PUNCTUATION_WIDTHS: Record<FontName, Record<string, number>> = {
  body: { "·": 29, "…": 87, "‘": 27, "’": 27, "“": 45, "”": 45, "–": 50 },
  display: { "·": 23, "…": 71, "‘": 19, "’": 19, "“": 36, "”": 36, "–": 38 },
};

/** Upper bounds for characters that a fallback font may draw. */
const FULL_WIDTH = 105;
const EMOJI_WIDTH = 140;
const EMOJI_PATTERN = /\p{Extended_Pictographic}/u;

function getAsciiWidth(character: string, font: FontName): number | undefined {
  return ASCII_WIDTHS[font][character.charCodeAt(0) - FIRST_CHARACTER_CODE];
}

function getCharacterWidth(character: string, font: FontName): number {
  return (
    getAsciiWidth(character, font) ??
    PUNCTUATION_WIDTHS[font][character] ??
    getAsciiWidth(character.normalize("NFD"), font) ??
    (EMOJI_PATTERN.test(character) ? EMOJI_WIDTH : FULL_WIDTH)
  );
}

/** Measures without a text engine, so that pages break alike in the preview and on every printer. */
export function measureText(text: string, font: FontName, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character, font);
  return (width * fontSize) / 100;
}
