import { FONTS } from "@/src/constants/theme.constants";
import { PAGE_MARGIN } from "@/src/domain/print/page-frame";
import { buildPageLayers } from "@/src/domain/print/page-layers";
import type { Page, PrintDocument } from "@/src/domain/print/print.types";
import { renderPrimitives, renderSvg } from "@/src/domain/scene/render-svg";
import type { FontName } from "@/src/domain/scene/scene.types";
import type { Size } from "@/src/types/card.types";
import { escapeMarkup } from "@/src/utils/markup.util";

/** A TrueType file as a `data:` URL. */
export type EmbeddedFont = { name: FontName; dataUrl: string };

function renderPage(page: Page, { width, height }: Size): string {
  const content = buildPageLayers(page).map(({ primitives, transform }) =>
    transform
      ? `<g transform="${transform}">${renderPrimitives(primitives)}</g>`
      : renderPrimitives(primitives),
  );
  // The view box stops short of the paper's bottom edge, where rounding would add a blank page.
  const viewBox = { x: 0, y: 0, width, height: height - PAGE_MARGIN / 2 };
  return `<section>${renderSvg(viewBox, content.join(""))}</section>`;
}

/**
 * Renders each page as one SVG as wide as the paper. Physical CSS units would not print true on
 * iOS, whose web view scales them.
 */
export function renderPrintHtml({ title, pageSize, pages }: PrintDocument): string {
  const styles = `
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    body { margin: 0; }
    section { break-inside: avoid; }
    section + section { break-before: page; }
    svg { display: block; width: 100%; text-rendering: geometricPrecision; }
    text { font-kerning: none; font-variant-ligatures: none; }`;
  const head = `<meta charset="utf-8"><title>${escapeMarkup(title)}</title><style>${styles}</style>`;
  const body = pages.map((page) => renderPage(page, pageSize)).join("");
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body}</body></html>`;
}

/** Adds `fonts` to the output of `renderPrintHtml`, which then needs no file and no network. */
export function embedFonts(html: string, fonts: EmbeddedFont[]): string {
  const fontFaces = fonts.map(
    ({ name, dataUrl }) => `@font-face { font-family: ${FONTS[name]}; src: url(${dataUrl}); }`,
  );
  return html.replace("<style>", () => `<style>${fontFaces.join("")}`);
}

/** Names a PDF after its document, without the characters that a file system or URL reserves. */
export function getPdfFileName({ title }: PrintDocument): string {
  const name = title.replace(/[^\p{L}\p{N}_-]+/gu, " ").trim();
  return `${name || "Chalkdeck"}.pdf`;
}
