import { readFileSync } from "node:fs";

import { COLORS, FONTS } from "@/src/constants/theme.constants";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { renderSceneSvg } from "@/src/domain/scene/render-svg";
import type { SceneOptions } from "@/src/domain/scene/scene.types";
import type { CardContent } from "@/src/types/card.types";
import { escapeMarkup } from "@/src/utils/markup.util";

const FONT_PATH = require.resolve(
  `@expo-google-fonts/barlow-condensed/700Bold/${FONTS.display}.ttf`,
);

const STYLES = `
  @font-face { font-family: ${FONTS.display}; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")}); }
  body { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; margin: 8px; align-content: start; }
  figure { margin: 0; border: 1px solid ${COLORS.ink}; }
  figcaption { padding: 2px 8px; font: 22px ${FONTS.display}; color: ${COLORS.ink}; }
  svg { display: block; }`;

export function renderSheetHtml(cards: CardContent[], options: SceneOptions): string {
  const figures = cards.map((card) => {
    const svg = renderSceneSvg(buildCardScene(card, options));
    return `<figure><figcaption>${escapeMarkup(card.name)}</figcaption>${svg}</figure>`;
  });
  return `<!doctype html><style>${STYLES}</style>${figures.join("")}`;
}
