import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Playback } from "@/component/playback/use-playback";
import { COLORS } from "@/src/constants/theme.constants";
import type { AnimationTimeline } from "@/src/domain/animation/animation.types";
import { clampValue } from "@/src/domain/geometry/geometry.util";

export const SCRUB_GESTURE_ID = "scrub";
export const STEP_SECONDS = 0.25;

const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const styles = StyleSheet.create({
  touchArea: { flex: 1, alignSelf: "stretch", justifyContent: "center", cursor: "pointer" },
  fill: { flex: 1, backgroundColor: COLORS.accent },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: COLORS.paper,
    pointerEvents: "none",
  },
});

type ScrubberProps = {
  timeline: AnimationTimeline;
  elapsedSeconds: SharedValue<number>;
  playback: Playback;
};

function describeTime(secondsAfterSnap: number): string {
  const relation = secondsAfterSnap < 0 ? "before" : "after";
  return `${Math.abs(secondsAfterSnap).toFixed(1)} seconds ${relation} the snap`;
}

/** A slider that follows and sets `elapsedSeconds` on the UI thread. Its tick marks the snap. */
export function Scrubber({ timeline, elapsedSeconds, playback }: ScrubberProps): ReactElement {
  const { durationSeconds, snapSeconds } = timeline;
  const { pausedSeconds, markPaused, stepBy } = playback;
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(1, width - THUMB_SIZE);
  const pointsPerSecond = trackWidth / durationSeconds;

  const gesture = useMemo(() => {
    function seekTo({ x }: { x: number }): void {
      "worklet";
      elapsedSeconds.set(clampValue((x - THUMB_SIZE / 2) / pointsPerSecond, 0, durationSeconds));
    }
    return Gesture.Pan()
      .withTestId(SCRUB_GESTURE_ID)
      .minDistance(0)
      .onBegin((event) => {
        "worklet";
        seekTo(event);
        scheduleOnRN(markPaused, elapsedSeconds.get());
      })
      .onUpdate(seekTo)
      .onFinalize(() => {
        "worklet";
        scheduleOnRN(markPaused, elapsedSeconds.get());
      });
  }, [elapsedSeconds, pointsPerSecond, durationSeconds, markPaused]);

  // A change of view can shorten the play while it is paused beyond its new end.
  const thumbX = useDerivedValue(() =>
    Math.min(trackWidth, elapsedSeconds.get() * pointsPerSecond),
  );
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));
  // The fill slides in from the left, because a changing width would need a layout per frame.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbX.get() - trackWidth }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // On iOS, `role="slider"` does not set the trait with which VoiceOver adjusts a value.
        accessibilityRole="adjustable"
        aria-label="Time in the play"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * pausedSeconds) / durationSeconds)}
        aria-valuetext={describeTime(pausedSeconds - snapSeconds)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepBy(nativeEvent.actionName === "increment" ? STEP_SECONDS : -STEP_SECONDS)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View
          className="h-1.5 overflow-hidden rounded-full bg-nightMuted"
          style={{ marginHorizontal: THUMB_SIZE / 2 }}
        >
          {width > 0 && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
        <View
          className="absolute h-4 w-0.5 rounded-full bg-paper"
          style={{ left: THUMB_SIZE / 2 + snapSeconds * pointsPerSecond - 1 }}
        />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}
