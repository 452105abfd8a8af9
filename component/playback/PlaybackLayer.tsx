import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";

import { ScenePrimitives } from "@/component/card/ScenePrimitives";
import { SceneSvg } from "@/component/card/SceneSvg";
import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { getPlayerPositions } from "@/src/domain/animation/get-player-positions";
import { getTrackPosition } from "@/src/domain/animation/track";
import { buildBallPrimitives } from "@/src/domain/scene/ball-primitives";
import { SCENE_UNITS_PER_YARD, toSceneLength, toScenePoint } from "@/src/domain/scene/scene-units";
import type { CardScene, ScenePrimitive, ViewBox } from "@/src/domain/scene/scene.types";
import type { Point } from "@/src/types/card.types";

/** Half the side of the square that holds a marker with its number badge, in scene units. */
const MARKER_EXTENT = toSceneLength(1.7);
const ORIGIN: Point = { x: 0, y: 0 };
const BALL_PRIMITIVES = buildBallPrimitives();

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
  marker: { position: "absolute", left: 0, top: 0 },
});

/** `scale` is in screen points per scene unit. `sign` is -1 on a rotated field. */
type Projection = { viewBox: ViewBox; scale: number; sign: number };

type MovingMarkerProps = Projection & {
  testID: string;
  primitives: ScenePrimitive[];
  /** The position around which `primitives` are drawn, in yards before any rotation. */
  anchor: Point;
  positions: DerivedValue<Point[]>;
  index: number;
};

/** Android repaints a whole `Svg` when it changes, so each marker has its own, which never does. */
function MovingMarker(props: MovingMarkerProps): ReactElement {
  const { testID, primitives, anchor, positions, index, viewBox, scale, sign } = props;
  const positionStyle = useAnimatedStyle(() => {
    // After a change of timeline, `positions` is that of the previous one until the next frame.
    const { x, y } = positions.get()[index] ?? anchor;
    const translateX = (sign * x * SCENE_UNITS_PER_YARD - MARKER_EXTENT - viewBox.x) * scale;
    const translateY = (-sign * y * SCENE_UNITS_PER_YARD - MARKER_EXTENT - viewBox.y) * scale;
    return { transform: [{ translateX }, { translateY }] };
  });
  const center = toScenePoint({ x: sign * anchor.x, y: sign * anchor.y });
  const side = 2 * MARKER_EXTENT;
  const size = { width: side * scale, height: side * scale };
  const corner = { x: center.x - MARKER_EXTENT, y: center.y - MARKER_EXTENT };
  return (
    <Animated.View testID={testID} style={[styles.marker, size, positionStyle]}>
      <SceneSvg viewBox={{ ...corner, width: side, height: side }}>
        <ScenePrimitives primitives={primitives} />
      </SceneSvg>
    </Animated.View>
  );
}

type PlaybackLayerProps = {
  /** It has the players of `timeline`, in the same order. */
  scene: CardScene;
  timeline: AnimationTimeline;
  elapsedSeconds: SharedValue<number>;
  /** The width of the parent, which shows the scene's view box, in screen points. */
  width: number;
  isScoutDefense?: boolean;
};

/** The players and the ball at `elapsedSeconds`. It renders once; transforms do the rest. */
export const PlaybackLayer = memo(function PlaybackLayer(props: PlaybackLayerProps) {
  const { scene, timeline, elapsedSeconds, width, isScoutDefense = false } = props;
  const { viewBox } = scene;
  const { ballTrack } = timeline;
  const projection = { viewBox, scale: width / viewBox.width, sign: isScoutDefense ? -1 : 1 };
  const playerPositions = useDerivedValue<Point[]>(() =>
    getPlayerPositions(timeline, elapsedSeconds.get()),
  );
  const ballPositions = useDerivedValue(() =>
    ballTrack ? [getTrackPosition(ballTrack, elapsedSeconds.get())] : [],
  );

  return (
    <View style={styles.layer}>
      {timeline.players.map(({ slotId, track }, index) => (
        <MovingMarker
          key={slotId}
          testID={`playback-player-${slotId}`}
          primitives={scene.players[index]!.primitives}
          anchor={{ x: track[0]!.x, y: track[0]!.y }}
          positions={playerPositions}
          index={index}
          {...projection}
        />
      ))}
      {ballTrack && (
        <MovingMarker
          testID="playback-ball"
          primitives={BALL_PRIMITIVES}
          anchor={ORIGIN}
          positions={ballPositions}
          index={0}
          {...projection}
        />
      )}
    </View>
  );
});
