import type { Page, PageDiagram } from "@/src/domain/print/print.types";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { flattenScene } from "@/src/domain/scene/flatten-scene";
import type { ScenePrimitive } from "@/src/domain/scene/scene.types";

/** `transform` is an SVG transform from the units of `primitives` to points. */
type PageLayer = { primitives: ScenePrimitive[]; transform?: string };

function buildDiagramLayer({ box, drawing, options }: PageDiagram): PageLayer {
  const scene = buildCardScene(drawing, { ...options, aspectRatio: box.width / box.height });
  const { x, y, width } = scene.viewBox;
  const origin = `${box.x.toFixed(2)} ${box.y.toFixed(2)}`;
  const scale = (box.width / width).toFixed(5);
  return {
    primitives: flattenScene(scene),
    transform: `translate(${origin}) scale(${scale}) translate(${-x} ${-y})`,
  };
}

/** Builds the scenes of a page. The preview and the printed HTML both draw the result. */
export function buildPageLayers(page: Page): PageLayer[] {
  return [
    ...page.filter((element) => element.type === "diagram").map(buildDiagramLayer),
    { primitives: page.filter((element) => element.type !== "diagram") },
  ];
}
