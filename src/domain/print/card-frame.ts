import { COLORS } from "@/src/constants/theme.constants";
import { layoutCardFooter } from "@/src/domain/print/card-footer";
import { measureText } from "@/src/domain/print/font-metrics";
import {
  createBottomRule,
  createDiagram,
  createRoundedOutline,
  createTextLine,
  formatPath,
  INK_STROKE,
  insetBox,
  splitLeft,
  splitTop,
  type TextStyle,
} from "@/src/domain/print/page-elements";
import type { Box, PageElement, PrintEntry, PrintOptions } from "@/src/domain/print/print.types";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";
import type { Hash } from "@/src/types/document.types";

// These sizes are those of a card at four a page. `scale` enlarges them for the other layouts.
const HEADER_HEIGHT = 25;
const PADDING = 8;
const CORNER_RADIUS = 5;

/** A long down and distance gets this share of the header, or what the name leaves if more. */
const SITUATION_WIDTH_RATIO = 0.34;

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

  const nameStyle: TextStyle = {
    font: "display",
    fontSize: 16.5 * scale,
    minFontSize: 6.5 * scale,
  };
  const situationStyle: TextStyle = { font: "display", fontSize: 12 * scale, anchor: "end" };
  const situation = entry.situation?.trim() ?? "";
  const hash = formatHash(entry.hash, situation);
  const nameWidth = measureText(entry.card.name, "display", nameStyle.fontSize) + padding;
  const hashWidth = measureText(` ${hash}`, "display", situationStyle.fontSize);
  const situationWidth = Math.min(
    measureText(`${situation} `, "display", situationStyle.fontSize),
    Math.max(textBox.width * SITUATION_WIDTH_RATIO, textBox.width - nameWidth - hashWidth),
  );
  const [nameBox, detailBox] = splitLeft(textBox, textBox.width - situationWidth - hashWidth);
  const [situationBox, hashBox] = splitLeft(detailBox, situationWidth);
  return [
    ...(sequenceNumber ? layoutSequenceNumber(sequenceNumber, numberBox, scale) : []),
    ...createTextLine(
      entry.card.name,
      { ...nameBox, width: nameBox.width - padding / 2 },
      nameStyle,
    ),
    ...createTextLine(situation, situationBox, { ...situationStyle, minFontSize: 6 * scale }),
    ...createTextLine(hash, hashBox, situationStyle),
    createBottomRule(box, INK_STROKE),
  ];
}

/** Lays out one printed card. A row's "our call" is never part of it. */
export function layoutCard(
  entry: PrintEntry,
  box: Box,
  scale: number,
  options: PrintOptions,
): PageElement[] {
  const [headerBox, bodyBox] = splitTop(box, HEADER_HEIGHT * scale);
  const footer = layoutCardFooter(entry, box, scale);
  const diagramBox = insetBox({ ...bodyBox, height: bodyBox.height - footer.height }, 0.5, 1);
  return [
    ...layoutHeader(entry, headerBox, scale),
    createDiagram(entry, diagramBox, "full", options),
    ...footer.elements,
    createRoundedOutline(box, CORNER_RADIUS),
  ];
}
