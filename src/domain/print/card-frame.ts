import { COLORS } from "@/src/constants/theme.constants";
import { measureText } from "@/src/domain/print/font-metrics";
import {
  createBottomRule,
  createRoundedOutline,
  createTextBlock,
  createTextLine,
  formatPath,
  getTextBlockHeight,
  INK_STROKE,
  insetBox,
  LINE_HEIGHT_RATIO,
  PALE_STROKE,
  splitLeft,
  splitTop,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import type {
  Box,
  PageDiagram,
  PageElement,
  PrintEntry,
  PrintOptions,
} from "@/src/domain/print/print.types";
import { wrapText, wrapTextWithin } from "@/src/domain/print/text-fitting";
import type { SceneVariant } from "@/src/domain/scene/scene.types";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";
import type { Hash } from "@/src/types/document.types";

// These sizes are those of a card at four a page. `scale` enlarges them for the other layouts.
const HEADER_HEIGHT = 25;
const FOOTER_ROW_HEIGHT = 19;
const PADDING = 8;
const CORNER_RADIUS = 5;
const FOOTER_FONT_SIZE = 8.5;

/** Notes take the first step that holds them: they shrink before they crowd the drawing. */
const NOTES_STEPS = [
  { fontScale: 1, maxHeightRatio: 0.14 },
  { fontScale: 0.85, maxHeightRatio: 0.22 },
  { fontScale: 0.72, maxHeightRatio: 0.34 },
];
const LAST_NOTES_STEP = { fontScale: 0.59, maxHeightRatio: 0.55 };

type Notes = { lines: string[]; fontSize: number };

export function createDiagram(
  entry: Pick<PrintEntry, "card" | "hash">,
  box: Box,
  variant: SceneVariant,
  { isScoutDefense, isBlackAndWhite }: PrintOptions,
): PageDiagram {
  const options = { variant, hash: entry.hash, isScoutDefense, isBlackAndWhite };
  return { type: "diagram", box, drawing: entry.card, options };
}

function layoutSequenceNumber(text: string, box: Box, scale: number): PageElement[] {
  const { x, y, width, height } = box;
  const corner = formatPath`M${x} ${y + CORNER_RADIUS}Q${x} ${y} ${x + CORNER_RADIUS} ${y}`;
  return [
    {
      type: "path",
      d: corner + formatPath`H${x + width}v${height}H${x}z`,
      style: { fill: COLORS.ink },
    },
    ...createTextLine(text, insetBox(box, 2), {
      font: "display",
      fontSize: 15 * scale,
      fill: COLORS.paper,
      anchor: "middle",
    }),
  ];
}

/** The letter is enough after a down and distance, but would be cryptic on its own. */
function formatHash(hash: Hash | undefined, situation: string): string {
  if (!hash) return "";
  return situation ? `· ${hash}` : HASH_LABELS[hash];
}

function layoutHeader(entry: PrintEntry, box: Box, scale: number): PageElement[] {
  const padding = PADDING * scale;
  const sequenceNumber = String(entry.sequenceNumber ?? "");
  const [numberBox, restBox] = splitLeft(box, sequenceNumber ? box.height : 0);
  const textBox = insetBox(restBox, padding);

  const situationStyle: TextStyle = { font: "display", fontSize: 12 * scale, anchor: "end" };
  const situation = entry.situation?.trim() ?? "";
  const hash = formatHash(entry.hash, situation);
  const hashWidth = measureText(` ${hash}`, "display", situationStyle.fontSize);
  const situationWidth = Math.min(
    textBox.width * 0.34,
    measureText(`${situation} `, "display", situationStyle.fontSize),
  );
  const [nameBox, detailBox] = splitLeft(textBox, textBox.width - situationWidth - hashWidth);
  const [situationBox, hashBox] = splitLeft(detailBox, situationWidth);
  return [
    ...(sequenceNumber ? layoutSequenceNumber(sequenceNumber, numberBox, scale) : []),
    ...createTextLine(
      entry.card.name,
      { ...nameBox, width: nameBox.width - padding / 2 },
      { font: "display", fontSize: 16.5 * scale, minFontSize: 6.5 * scale },
    ),
    ...createTextLine(situation, situationBox, { ...situationStyle, minFontSize: 6 * scale }),
    ...createTextLine(hash, hashBox, situationStyle),
    createBottomRule(box, INK_STROKE),
  ];
}

function fitNotes(text: string, width: number, cardHeight: number, scale: number): Notes {
  for (const { fontScale, maxHeightRatio } of NOTES_STEPS) {
    const fontSize = FOOTER_FONT_SIZE * scale * fontScale;
    const lines = wrapText(text, { font: "body", fontSize }, width);
    if (getTextBlockHeight(lines, fontSize) <= cardHeight * maxHeightRatio)
      return { lines, fontSize };
  }
  const fontSize = FOOTER_FONT_SIZE * scale * LAST_NOTES_STEP.fontScale;
  const maxHeight = cardHeight * LAST_NOTES_STEP.maxHeightRatio;
  const maxLineCount = Math.floor(maxHeight / (fontSize * LINE_HEIGHT_RATIO));
  return { lines: wrapTextWithin(text, { font: "body", fontSize }, width, maxLineCount), fontSize };
}

/** Lays out the notes and the card info at the bottom of `cardBox`, on one row if both fit. */
function layoutFooter(
  entry: PrintEntry,
  cardBox: Box,
  scale: number,
): { elements: PageElement[]; height: number } {
  const textBox = insetBox(cardBox, PADDING * scale);
  const notesText = [entry.rowNotes, entry.card.notes].filter(Boolean).join("\n");
  const { lines, fontSize } = fitNotes(notesText, textBox.width, cardBox.height, scale);
  if (lines.length === 0 && entry.cardInfo === "") return { elements: [], height: 0 };

  const infoFontSize = FOOTER_FONT_SIZE * scale * 0.92;
  const rowWidth =
    measureText(`${lines.join("")}    `, "body", fontSize) +
    measureText(entry.cardInfo, "body", infoFontSize);
  const hasInfoRow =
    entry.cardInfo !== "" && lines.length > 0 && (lines.length > 1 || rowWidth > textBox.width);
  const rowHeight = FOOTER_ROW_HEIGHT * scale;
  const notesHeight = Math.max(rowHeight, getTextBlockHeight(lines, fontSize) + PADDING * scale);
  const height = notesHeight + (hasInfoRow ? infoFontSize * LINE_HEIGHT_RATIO : 0);

  const [, footerBox] = splitTop(textBox, textBox.height - height);
  const [, infoBox] = splitTop(footerBox, height - rowHeight);
  const elements = [
    createBottomRule({ ...cardBox, height: cardBox.height - height }, PALE_STROKE),
    ...createTextBlock(lines, { ...footerBox, height: notesHeight }, { font: "body", fontSize }),
    ...createTextLine(entry.cardInfo, infoBox, {
      font: "body",
      fontSize: infoFontSize,
      fill: COLORS.secondary,
      anchor: "end",
    }),
  ];
  return { elements, height };
}

/** Lays out one printed card. A row's "our call" is never part of it. */
export function layoutCard(
  entry: PrintEntry,
  box: Box,
  scale: number,
  options: PrintOptions,
): PageElement[] {
  const [headerBox, bodyBox] = splitTop(box, HEADER_HEIGHT * scale);
  const footer = layoutFooter(entry, box, scale);
  const diagramBox = insetBox({ ...bodyBox, height: bodyBox.height - footer.height }, 0.5, 1);
  return [
    ...layoutHeader(entry, headerBox, scale),
    createDiagram(entry, diagramBox, "full", options),
    ...footer.elements,
    createRoundedOutline(box, CORNER_RADIUS),
  ];
}
