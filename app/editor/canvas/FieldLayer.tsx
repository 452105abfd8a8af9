import { memo } from "react";

import { useEditorState } from "@/app/editor/EditorContext";
import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import type { Viewport } from "@/src/domain/scene/scene.types";

/** The field's markings. They have an `Svg` of their own, which no edit redraws. */
export const FieldLayer = memo(function FieldLayer({ region }: { region: Viewport }) {
  const fieldOptions = useEditorState((state) => state.card.fieldOptions);
  const emptyDrawing = { players: [], lines: [], zones: [], fieldOptions };
  const { viewBox, field } = buildCardScene(emptyDrawing, { viewport: region });
  return (
    <SceneSvg viewBox={viewBox}>
      <ScenePrimitives primitives={field} />
    </SceneSvg>
  );
});
