import type {
  CardScene,
  PathPrimitive,
  SceneGroup,
  ScenePrimitive,
  TextPrimitive,
} from "@/src/domain/scene/scene.types";

function getStyleKey({ style }: PathPrimitive): string {
  const { fill, fillOpacity, stroke, strokeWidth, strokeDasharray } = style;
  return `${fill}|${fillOpacity}|${stroke}|${strokeWidth}|${strokeDasharray}`;
}

/**
 * Joins the paths of equal style into one, and paints all text last. Paths are joined only with
 * those at the same index of their group, which keeps the painting order within each group.
 */
function mergeGroups(groups: SceneGroup[]): ScenePrimitive[] {
  const pathsByIndex: Map<string, PathPrimitive>[] = [];
  const texts: TextPrimitive[] = [];
  for (const { primitives } of groups) {
    primitives.forEach((primitive, index) => {
      if (primitive.type === "text") {
        texts.push(primitive);
        return;
      }
      const paths = (pathsByIndex[index] ??= new Map());
      const key = getStyleKey(primitive);
      paths.set(key, { ...primitive, d: (paths.get(key)?.d ?? "") + primitive.d });
    });
  }
  return [...pathsByIndex.flatMap((paths) => [...paths.values()]), ...texts];
}

function listPrimitives(groups: SceneGroup[]): ScenePrimitive[] {
  return groups.flatMap((group) => group.primitives);
}

/** Lists a scene's primitives in painting order. A thumbnail's are merged into few paths. */
export function flattenScene(scene: CardScene): ScenePrimitive[] {
  const flattenLayer = scene.variant === "thumbnail" ? mergeGroups : listPrimitives;
  return [...scene.field, ...[scene.zones, scene.lines, scene.players].flatMap(flattenLayer)];
}
