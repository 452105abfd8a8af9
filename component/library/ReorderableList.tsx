import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { selectionAsync } from "expo-haptics";
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { MAX_FONT_SCALE } from "@/component/AppText";
import { getMoveActions } from "@/component/library/move-actions";
import { getRowHeight, getRowOffset, LIST_PADDING } from "@/component/library/reorder-geometry";
import { DragHandle, LiftedRow, ShiftingRow } from "@/component/library/ReorderableRow";
import { createRowDragGesture, NO_GESTURE, useRowDrag } from "@/component/library/row-drag";
import { useAutoScroll } from "@/component/library/use-auto-scroll";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { moveItem } from "@/src/domain/library/list-order";

/** A `baseRowHeight` for short windows, which still leaves the handle 44 points. */
export const COMPACT_ROW_HEIGHT = 58;

export type ReorderableListHandle = {
  /** Scrolls to the row at `index` as soon as the list has one, as after an append. */
  revealIndex: (index: number) => void;
};

type ReorderableListProps<Item> = {
  /** Keep its identity stable: a new array replaces the order that a move is still saving. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names a movable item. An item without a name, such as a heading, has no handle. */
  getName: (item: Item, index: number) => string | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  /** The height of every row at the default font size. */
  baseRowHeight: number;
  /** Saves a move within `shownItems`, the order on screen before it. Resolves false if it did not. */
  onMove: (shownItems: readonly Item[], fromIndex: number, toIndex: number) => Promise<boolean>;
  ref?: Ref<ReorderableListHandle>;
};

type PendingOrder<Item> = { source: readonly Item[]; items: readonly Item[] };

/** A virtualized list whose rows move by a drag on their handle, or through the handle's menu. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>): ReactElement {
  const { getKey, getName, renderItem, baseRowHeight, onMove, ref } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const revealedIndex = useRef<number>(undefined);
  const [lift, setLift] = useState<{ index: number; items: readonly Item[] }>();
  const [pendingOrder, setPendingOrder] = useState<PendingOrder<Item>>();
  const [dropCount, setDropCount] = useState(0);
  const [menuKey, setMenuKey] = useState<string>();

  // A drag works on the items that it started with, even if a sync replaces them meanwhile.
  const items =
    lift?.items ?? (pendingOrder?.source === props.items ? pendingOrder.items : props.items);
  const { fontScale } = useWindowDimensions();
  const rowHeight = getRowHeight(baseRowHeight, clamp(fontScale, 1, MAX_FONT_SCALE));
  const startsWithHeading = items[0] !== undefined && getName(items[0], 0) === undefined;
  const bounds = { rowHeight, minIndex: startsWithHeading ? 1 : 0, maxIndex: items.length - 1 };
  const drag = useRowDrag(bounds);

  function scrollTo(offset: number, animated = false): number {
    const contentHeight = getRowOffset(items.length, rowHeight) + LIST_PADDING;
    const clampedOffset = clamp(offset, 0, Math.max(0, contentHeight - drag.viewportHeight.get()));
    listRef.current?.scrollToOffset({ offset: clampedOffset, animated });
    return clampedOffset;
  }

  function revealPendingRow(): void {
    const index = revealedIndex.current;
    if (index === undefined || index >= items.length) return;
    revealedIndex.current = undefined;
    scrollTo(getRowOffset(index - 1, rowHeight), true);
  }

  useImperativeHandle(ref, () => ({
    revealIndex: (index) => {
      revealedIndex.current = index;
    },
  }));
  useAutoScroll({
    isEnabled: lift !== undefined,
    getIntensity: () => drag.scrollIntensity.get(),
    getOffset: () => drag.scrollOffset.get(),
    scrollTo,
  });

  async function moveRow(fromIndex: number, toIndex: number): Promise<void> {
    setPendingOrder({ source: props.items, items: moveItem(items, fromIndex, toIndex) });
    if (await onMove(items, fromIndex, toIndex)) {
      AccessibilityInfo.announceForAccessibility(toIndex < fromIndex ? "Moved up" : "Moved down");
    } else {
      setPendingOrder(undefined);
    }
  }

  function handleLift(index: number): void {
    setLift({ index, items });
    void selectionAsync();
  }

  function handleDrop(fromIndex: number, toIndex: number): void {
    drag.gestureTag.set(NO_GESTURE);
    setLift(undefined);
    setDropCount((count) => count + 1);
    if (toIndex !== fromIndex) void moveRow(fromIndex, toIndex);
  }

  function getRowMoveActions(index: number): SheetAction[] {
    return getMoveActions(index, bounds, (toIndex) => void moveRow(index, toIndex));
  }

  function openMoveMenu(item: Item, index: number): void {
    // A browser ends a mouse drag with a click on the handle.
    const isDragging = drag.gestureTag.get() !== NO_GESTURE;
    if (!isDragging && getRowMoveActions(index).length > 0) setMenuKey(getKey(item));
  }

  function renderHandle(item: Item, index: number): ReactElement | null {
    const name = getName(item, index);
    if (name === undefined) return null;
    return (
      <DragHandle
        label={`Move ${name}`}
        gesture={createRowDragGesture(index, drag, bounds, {
          onLift: handleLift,
          onDrop: handleDrop,
        })}
        moveActions={getRowMoveActions(index)}
        onPress={() => openMoveMenu(item, index)}
      />
    );
  }

  const menuIndex =
    menuKey === undefined ? -1 : items.findIndex((item) => getKey(item) === menuKey);
  const menuItem = items[menuIndex];
  const liftedItem = lift && items[lift.index];
  return (
    <View
      testID="reorderable-list"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => drag.viewportHeight.set(nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          // A drop remounts the rows, so their shifts vanish in the commit that reorders them.
          <ShiftingRow
            key={dropCount}
            index={index}
            rowHeight={rowHeight}
            drag={drag}
            liftedIndex={lift?.index}
            handle={renderHandle(item, index)}
          >
            {renderItem(item, index)}
          </ShiftingRow>
        )}
        // Recycling a handle as a heading would unmount it and end its gesture.
        getItemType={(item, index) => (getName(item, index) === undefined ? "heading" : "row")}
        onScroll={({ nativeEvent }) => drag.scrollOffset.set(nativeEvent.contentOffset.y)}
        onContentSizeChange={revealPendingRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingVertical: LIST_PADDING }}
      />
      {lift && liftedItem !== undefined && (
        <LiftedRow rowHeight={rowHeight} drag={drag}>
          {renderItem(liftedItem, lift.index)}
        </LiftedRow>
      )}
      <ActionSheet
        isVisible={menuItem !== undefined}
        title={`Move ${menuItem === undefined ? "" : getName(menuItem, menuIndex)}`}
        actions={getRowMoveActions(menuIndex)}
        onClose={() => setMenuKey(undefined)}
      />
    </View>
  );
}
