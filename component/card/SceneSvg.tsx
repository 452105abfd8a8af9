import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { formatViewBox } from "@/src/domain/scene/scene-units";
import type { ViewBox } from "@/src/domain/scene/scene.types";

type SceneSvgProps = { viewBox: ViewBox; children: ReactNode };

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none", userSelect: "none" },
});

/** A transparent layer in scene units that covers its parent and lets touches through. */
export function SceneSvg({ viewBox, children }: SceneSvgProps): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)}>
        {children}
      </Svg>
    </View>
  );
}
