import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  getAutoScrollIntensity,
  getDropIndex,
  getRowOffset,
} from "@/component/library/reorder-geometry";

/** Less than the scroll view's own threshold, so that a drag on the handle never scrolls. */
const ACTIVATION_DISTANCE = 3;
const DROP_DURATION_MILLISECONDS = 100;
export const NO_GESTURE = -1;

type ListBounds = { rowHeight: number; minIndex: number; maxIndex: number };

/** The state of a drag, shared with the UI thread. */
export type RowDrag = {
  /** The handler tag of the gesture that owns the drag, so that a second finger is ignored. */
  gestureTag: SharedValue<number>;
  fromIndex: SharedValue<number>;
  toIndex: DerivedValue<number>;
  /** The dragged row's top edge relative to the viewport: at the start, and now. */
  startTop: SharedValue<number>;
  rowTop: SharedValue<number>;
  scrollIntensity: SharedValue<number>;
  scrollOffset: SharedValue<number>;
  viewportHeight: SharedValue<number>;
};

export function useRowDrag({ rowHeight, minIndex, maxIndex }: ListBounds): RowDrag {
  const rowTop = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  return {
    rowTop,
    scrollOffset,
    gestureTag: useSharedValue(NO_GESTURE),
    fromIndex: useSharedValue(0),
    startTop: useSharedValue(0),
    scrollIntensity: useSharedValue(0),
    viewportHeight: useSharedValue(0),
    toIndex: useDerivedValue(() =>
      getDropIndex(rowTop.get() + scrollOffset.get(), rowHeight, minIndex, maxIndex),
    ),
  };
}

type DragCallbacks = {
  onLift: (index: number) => void;
  /** A cancelled drag reports equal indexes. */
  onDrop: (fromIndex: number, toIndex: number) => void;
};

/**
 * Creates the gesture of the handle at `index`. Only `onStart` reads `index`: while the list
 * scrolls, FlashList recycles the handle for other rows, and its gesture carries on.
 */
export function createRowDragGesture(
  index: number,
  drag: RowDrag,
  { rowHeight, minIndex, maxIndex }: ListBounds,
  { onLift, onDrop }: DragCallbacks,
): PanGesture {
  const { gestureTag, fromIndex, startTop, rowTop, scrollIntensity, scrollOffset, viewportHeight } =
    drag;
  return Gesture.Pan()
    .withTestId(`drag-row-${index}`)
    .minDistance(ACTIVATION_DISTANCE)
    .shouldCancelWhenOutside(false)
    .activeCursor("grabbing")
    .onStart(({ handlerTag }) => {
      "worklet";
      if (gestureTag.get() !== NO_GESTURE) return;
      gestureTag.set(handlerTag);
      fromIndex.set(index);
      startTop.set(getRowOffset(index, rowHeight) - scrollOffset.get());
      rowTop.set(startTop.get());
      scheduleOnRN(onLift, index);
    })
    .onUpdate(({ handlerTag, translationY }) => {
      "worklet";
      if (gestureTag.get() !== handlerTag) return;
      const height = viewportHeight.get();
      const top = clamp(startTop.get() + translationY, -rowHeight / 2, height - rowHeight / 2);
      rowTop.set(top);
      scrollIntensity.set(
        getAutoScrollIntensity({ rowTop: top, translationY, rowHeight, viewportHeight: height }),
      );
    })
    .onEnd(({ handlerTag }, isCompleted) => {
      "worklet";
      if (gestureTag.get() !== handlerTag) return;
      const startIndex = fromIndex.get();
      const endIndex = isCompleted
        ? getDropIndex(rowTop.get() + scrollOffset.get(), rowHeight, minIndex, maxIndex)
        : startIndex;
      const endTop = getRowOffset(endIndex, rowHeight) - scrollOffset.get();
      scrollIntensity.set(0);
      rowTop.set(
        withTiming(endTop, { duration: DROP_DURATION_MILLISECONDS }, () => {
          "worklet";
          scheduleOnRN(onDrop, startIndex, endIndex);
        }),
      );
    });
}
