import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { COLORS } from "@/src/constants/theme.constants";
import { getVisibleRegion } from "@/src/domain/editor/camera";
import type { Viewport } from "@/src/domain/scene/scene.types";
import type { Size } from "@/src/types/card.types";
import type { Camera } from "@/src/types/editor.types";

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  layer: { position: "absolute", backgroundColor: COLORS.paper },
});

type CameraStageProps = { liveCamera: SharedValue<Camera>; children: ReactNode };

/** Applies the live camera on the UI thread. Inside it, one point is one yard from the ball. */
export function CameraStage({ liveCamera, children }: CameraStageProps): ReactElement {
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    return { transform: [{ translateX: -x * scale }, { translateY: y * scale }, { scale }] };
  });
  return <Animated.View style={[styles.stage, cameraStyle]}>{children}</Animated.View>;
}

type CameraLayerProps = { camera: Camera; size: Size; children: (region: Viewport) => ReactNode };

/**
 * Renders what `camera` sees at full resolution, and puts it at its position on the stage. Its
 * content and its transform change in one commit, so the end of a zoom does not flicker.
 */
export function CameraLayer({ camera, size, children }: CameraLayerProps): ReactElement {
  const region = useMemo(() => getVisibleRegion(camera, size), [camera, size]);
  const transform = [
    { translateX: camera.x },
    { translateY: -camera.y },
    { scale: 1 / camera.scale },
  ];
  return <View style={[styles.layer, size, { transform }]}>{children(region)}</View>;
}
