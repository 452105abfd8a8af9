import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Size } from "@/src/types/card.types";

export const SWIPE_GESTURE_ID = "practice-swipe";
export const TAP_GESTURE_ID = "practice-tap";

/** In screen points. A finger that moves less than `DRAG_SLOP` taps. */
const DRAG_SLOP = 12;
const MIN_SWIPE_DISTANCE = 60;
/** A flick counts as if it went on for this long. */
const FLICK_SECONDS = 0.1;
/** The drawing follows this share of the finger's movement. */
const DRAG_RATIO = 0.4;
/** A tap on this share of the width, from the left, goes back. */
const PREVIOUS_AREA_RATIO = 1 / 3;

const styles = StyleSheet.create({ area: { flex: 1, overflow: "hidden" } });

export type PagingStep = 1 | -1;

type PagingAreaProps = {
  label: string;
  onStep: (step: PagingStep) => void;
  onResize: (size: Size) => void;
  children: ReactNode;
};

/** The area of the drawing. A swipe or a tap on it steps to the next or the previous play. */
export function PagingArea({ label, onStep, onResize, children }: PagingAreaProps): ReactElement {
  const [width, setWidth] = useState(0);
  const dragX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragX.get() }] }));

  const gesture = useMemo(() => {
    const swipe = Gesture.Pan()
      .withTestId(SWIPE_GESTURE_ID)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .onUpdate(({ translationX }) => {
        "worklet";
        dragX.set(translationX * DRAG_RATIO);
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        "worklet";
        dragX.set(withTiming(0, { duration: 120 }));
        const distance = translationX + velocityX * FLICK_SECONDS;
        if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
          scheduleOnRN(onStep, distance < 0 ? 1 : -1);
        }
      });
    const tap = Gesture.Tap()
      .withTestId(TAP_GESTURE_ID)
      .maxDistance(DRAG_SLOP)
      .onEnd(({ x }, isCompleted) => {
        "worklet";
        if (isCompleted) scheduleOnRN(onStep, x < width * PREVIOUS_AREA_RATIO ? -1 : 1);
      });
    return Gesture.Race(swipe, tap);
  }, [dragX, width, onStep]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    setWidth(layout.width);
    onResize({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={label}
        onLayout={handleLayout}
        style={styles.area}
      >
        <Animated.View style={[StyleSheet.absoluteFill, dragStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
