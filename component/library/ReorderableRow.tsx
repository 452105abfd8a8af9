import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon } from "@/component/Icon";
import { getRowShift } from "@/component/library/reorder-geometry";
import type { RowDrag } from "@/component/library/row-drag";
import type { SheetAction } from "@/component/modal/ActionSheet";
import { RAISED_SHADOW } from "@/src/constants/theme.constants";

const SHIFT_DURATION_MILLISECONDS = 150;
const COLUMN_CLASSES = "w-full max-w-3xl flex-1 self-center py-1";
const PANEL_CLASSES = "flex-1 flex-row rounded-xl border border-border bg-paper";
const HANDLE_CLASSES = "w-11 grow items-center justify-center";

type ShiftingRowProps = {
  index: number;
  rowHeight: number;
  drag: RowDrag;
  /** The index of the row that is being dragged, if any. */
  liftedIndex: number | undefined;
  /** A row with a handle is drawn on a panel. */
  handle: ReactNode;
  children: ReactNode;
};

/** A row in the list, which makes room as the dragged row passes it. */
export function ShiftingRow(props: ShiftingRowProps): ReactElement {
  const { index, rowHeight, liftedIndex, handle, children } = props;
  const { toIndex } = props.drag;
  const shiftStyle = useAnimatedStyle(() => {
    if (liftedIndex === undefined) return { transform: [{ translateY: 0 }] };
    const distance = getRowShift(index, liftedIndex, toIndex.get()) * rowHeight;
    return {
      transform: [{ translateY: withTiming(distance, { duration: SHIFT_DURATION_MILLISECONDS }) }],
    };
  });
  return (
    <Animated.View
      style={[{ height: rowHeight, opacity: index === liftedIndex ? 0 : 1 }, shiftStyle]}
    >
      <View className={`${COLUMN_CLASSES} px-4`}>
        {handle ? (
          <View className={`${PANEL_CLASSES} overflow-hidden`}>
            {children}
            {handle}
          </View>
        ) : (
          children
        )}
      </View>
    </Animated.View>
  );
}

type LiftedRowProps = { rowHeight: number; drag: RowDrag; children: ReactNode };

/** The copy of the dragged row that follows the pointer above the list. */
export function LiftedRow({ rowHeight, drag, children }: LiftedRowProps): ReactElement {
  const { rowTop } = drag;
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: rowTop.get() }] }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-row"
      pointerEvents="none"
      style={[
        { position: "absolute", top: 0, left: 0, right: 0, height: rowHeight },
        positionStyle,
      ]}
    >
      <View className={`${COLUMN_CLASSES} px-3`}>
        <View className={PANEL_CLASSES} style={RAISED_SHADOW}>
          {children}
          <View>
            <View className={HANDLE_CLASSES}>
              <Icon name="reorder-three" size={26} color="primary" />
            </View>
          </View>
        </View>
      </View>
    </Animated.View>
  );
}

type DragHandleProps = {
  label: string;
  gesture: PanGesture;
  moveActions: SheetAction[];
  onPress: () => void;
};

export function DragHandle({
  label,
  gesture,
  moveActions,
  onPress,
}: DragHandleProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityActions={moveActions.map(({ title }) => ({ name: title, label: title }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moveActions.find(({ title }) => title === nativeEvent.actionName)?.onPress()
          }
          onPress={() => onPress()}
          className={`${HANDLE_CLASSES} hover:bg-background active:bg-primaryTint`}
        >
          <Icon name="reorder-three" size={26} color="muted" />
        </Pressable>
      </View>
    </GestureDetector>
  );
}
