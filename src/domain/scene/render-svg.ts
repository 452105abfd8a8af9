import { FONTS } from "@/src/constants/theme.constants";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { flattenScene } from "@/src/domain/scene/flatten-scene";
import { formatViewBox } from "@/src/domain/scene/scene-units";
import type {
  CardScene,
  PathPrimitive,
  SceneDrawing,
  ScenePrimitive,
  TextPrimitive,
  ViewBox,
} from "@/src/domain/scene/scene.types";
import { escapeMarkup } from "@/src/utils/markup.util";

const ROOT_ATTRIBUTES =
  'xmlns="http://www.w3.org/2000/svg" fill="none" stroke-linecap="round" stroke-linejoin="round" ' +
  `text-anchor="middle" font-family="${FONTS.display},sans-serif"`;

function renderAttribute(name: string, value: string | number | undefined): string {
  if (value === undefined) return "";
  return ` ${name}="${typeof value === "string" ? escapeMarkup(value) : value}"`;
}

function renderPath({ d, style }: PathPrimitive): string {
  const attributes =
    renderAttribute("fill", style.fill) +
    renderAttribute("fill-opacity", style.fillOpacity) +
    renderAttribute("stroke", style.stroke) +
    renderAttribute("stroke-opacity", style.strokeOpacity) +
    renderAttribute("stroke-width", style.strokeWidth) +
    renderAttribute("stroke-dasharray", style.strokeDasharray) +
    renderAttribute("stroke-linecap", style.strokeLinecap);
  return `<path d="${d}"${attributes}/>`;
}

function renderText(primitive: TextPrimitive): string {
  const { text, x, y, fontSize, fill, font, anchor, rotation } = primitive;
  const attributes =
    renderAttribute("fill", fill) +
    renderAttribute("font-family", font && `${FONTS[font]},sans-serif`) +
    renderAttribute("text-anchor", anchor) +
    (rotation ? ` transform="rotate(${rotation} ${x} ${y})"` : "");
  return `<text x="${x}" y="${y}" font-size="${fontSize}"${attributes}>${escapeMarkup(text)}</text>`;
}

export function renderPrimitives(primitives: ScenePrimitive[]): string {
  return primitives
    .map((primitive) => (primitive.type === "path" ? renderPath(primitive) : renderText(primitive)))
    .join("");
}

/** `content` is SVG markup, such as the output of `renderPrimitives`. */
export function renderSvg(viewBox: ViewBox, content: string): string {
  return `<svg viewBox="${formatViewBox(viewBox)}" ${ROOT_ATTRIBUTES}>${content}</svg>`;
}

export function renderSceneSvg(scene: CardScene): string {
  return renderSvg(scene.viewBox, renderPrimitives(flattenScene(scene)));
}

/** Renders the value of a card's stored `thumbnail` field. */
export function renderThumbnailSvg(drawing: SceneDrawing): string {
  return renderSceneSvg(buildCardScene(drawing, { variant: "thumbnail" }));
}
