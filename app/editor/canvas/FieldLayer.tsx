import { memo } from "react";

import { useEditorState } from "@/app/editor/EditorContext";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { SIDELINE_X } from "@/src/constants/field.constants";
import { COLORS } from "@/src/constants/theme.constants";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import type { PathPrimitive, Viewport } from "@/src/domain/scene/scene.types";
import { buildRectanglePath } from "@/src/domain/scene/shape-paths";

/** Tints the strips outside the sidelines, where nothing can be placed. */
function buildOutOfBoundsPrimitive({ minX, maxX, minY, maxY }: Viewport): PathPrimitive {
  const halfWidth = (maxX - minX) / 2;
  const strips = [-1, 1].map((side) => {
    const center = { x: side * (SIDELINE_X + halfWidth), y: (minY + maxY) / 2 };
    return buildRectanglePath(center, halfWidth, (maxY - minY) / 2);
  });
  return { type: "path", d: strips.join(""), style: { fill: COLORS.background } };
}

/** The field's markings. They have an `Svg` of their own, which no edit redraws. */
export const FieldLayer = memo(function FieldLayer({ region }: { region: Viewport }) {
  const fieldOptions = useEditorState((state) => state.card.fieldOptions);
  const emptyDrawing = { players: [], lines: [], zones: [], fieldOptions };
  const { viewBox, field } = buildCardScene(emptyDrawing, { viewport: region });
  return (
    <SceneSvg viewBox={viewBox}>
      <ScenePrimitives primitives={[buildOutOfBoundsPrimitive(region), ...field]} />
    </SceneSvg>
  );
});
