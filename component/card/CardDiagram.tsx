import { memo, useMemo } from "react";
import { View } from "react-native";

import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import { COLORS } from "@/src/constants/theme.constants";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { flattenScene } from "@/src/domain/scene/flatten-scene";
import type { SceneDrawing, SceneOptions } from "@/src/domain/scene/scene.types";

type CardDiagramProps = SceneOptions & {
  /** Keep its identity stable between renders, like that of `viewport`. */
  drawing: SceneDrawing;
  /** Without a label the diagram is decorative, as inside a tile that has its own. */
  accessibilityLabel?: string;
};

/** Draws a card on white paper, as wide as its parent and as tall as the aspect ratio implies. */
export const CardDiagram = memo(function CardDiagram(props: CardDiagramProps) {
  const { drawing, accessibilityLabel, variant, aspectRatio, viewport, hash } = props;
  const { isScoutDefense, isBlackAndWhite } = props;
  const { viewBox, primitives } = useMemo(() => {
    const options = { variant, aspectRatio, viewport, hash, isScoutDefense, isBlackAndWhite };
    const scene = buildCardScene(drawing, options);
    return { viewBox: scene.viewBox, primitives: flattenScene(scene) };
  }, [drawing, variant, aspectRatio, viewport, hash, isScoutDefense, isBlackAndWhite]);

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : "img"}
      aria-label={accessibilityLabel}
      style={{
        width: "100%",
        aspectRatio: aspectRatio ?? viewBox.width / viewBox.height,
        backgroundColor: COLORS.paper,
      }}
    >
      <SceneSvg viewBox={viewBox}>
        <ScenePrimitives primitives={primitives} />
      </SceneSvg>
    </View>
  );
});
