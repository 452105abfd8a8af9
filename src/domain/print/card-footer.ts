import { COLORS } from "@/src/constants/theme.constants";
import { measureText } from "@/src/domain/print/font-metrics";
import {
  createBottomRule,
  createTextLine,
  insetBox,
  PALE_STROKE,
  splitTop,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import type { Box, PageElement, PrintEntry } from "@/src/domain/print/print.types";
import {
  arrangeColumns,
  createTextColumns,
  type TextColumns,
} from "@/src/domain/print/text-columns";
import {
  LINE_HEIGHT_RATIO,
  wrapText,
  wrapTextWithin,
  type Typeface,
} from "@/src/domain/print/text-fitting";

// These sizes are those of a card at four a page. `scale` enlarges them for the other layouts.
const PADDING = 8;
const NOTES_FONT_SIZE = 8.5;
const INFO_FONT_SIZE = 7.8;

/** In points, at any `scale`. */
const MIN_NOTES_FONT_SIZE = 5;

/** `maxHeightRatio` is the share of the card's height that notes of this size may take. */
type NotesSize = { fontScale: number; maxHeightRatio: number };

/** Notes take the first size that holds them, so that they shrink before the drawing does. */
const NOTES_SIZES: NotesSize[] = [
  { fontScale: 1, maxHeightRatio: 0.14 },
  { fontScale: 0.85, maxHeightRatio: 0.22 },
  { fontScale: 0.72, maxHeightRatio: 0.34 },
  { fontScale: 0.59, maxHeightRatio: 0.34 },
];
const SMALLEST_NOTES_SIZE: NotesSize = { fontScale: 0.48, maxHeightRatio: 0.55 };

function getNotesTypeface({ fontScale }: NotesSize, scale: number): Typeface {
  const fontSize = Math.max(MIN_NOTES_FONT_SIZE, NOTES_FONT_SIZE * fontScale * scale);
  return { font: "body", fontSize };
}

function fitNotes(text: string, { width, height }: Box, scale: number): TextColumns {
  for (const size of NOTES_SIZES) {
    const typeface = getNotesTypeface(size, scale);
    const notes = arrangeColumns(wrapText(text, typeface, width), typeface, width);
    if (notes.height <= height * size.maxHeightRatio) return notes;
  }
  const typeface = getNotesTypeface(SMALLEST_NOTES_SIZE, scale);
  const maxHeight = height * SMALLEST_NOTES_SIZE.maxHeightRatio;
  const maxLineCount = Math.floor(maxHeight / (typeface.fontSize * LINE_HEIGHT_RATIO));
  return arrangeColumns(wrapTextWithin(text, typeface, width, maxLineCount), typeface, width);
}

/** Lays out the notes at the bottom of `cardBox`, with the card info beside them or under them. */
export function layoutCardFooter(
  { rowNotes, card, cardInfo }: PrintEntry,
  cardBox: Box,
  scale: number,
): { elements: PageElement[]; height: number } {
  const padding = PADDING * scale;
  const textBox = insetBox(cardBox, padding, padding / 2);
  const notes = fitNotes([rowNotes, card.notes].filter(Boolean).join("\n"), textBox, scale);
  if (notes.height === 0 && cardInfo === "") return { elements: [], height: 0 };

  const infoStyle: TextStyle = {
    font: "body",
    fontSize: INFO_FONT_SIZE * scale,
    fill: COLORS.secondary,
    anchor: "end",
  };
  const infoWidth = measureText(cardInfo, infoStyle.font, infoStyle.fontSize);
  const infoHeight = cardInfo === "" ? 0 : NOTES_FONT_SIZE * scale * LINE_HEIGHT_RATIO;
  const isInfoBesideNotes = notes.width + padding + infoWidth <= textBox.width;
  const textHeight = isInfoBesideNotes
    ? Math.max(notes.height, infoHeight)
    : notes.height + infoHeight;

  const [, notesBox] = splitTop(textBox, textBox.height - textHeight);
  const [, infoBox] = splitTop(textBox, textBox.height - infoHeight);
  const height = textHeight + padding;
  const elements = [
    createBottomRule({ ...cardBox, height: cardBox.height - height }, PALE_STROKE),
    ...createTextColumns(notes, notesBox),
    ...createTextLine(cardInfo, infoBox, infoStyle),
  ];
  return { elements, height };
}
