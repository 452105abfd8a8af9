import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const TILE_WIDTH = 230;
/** Narrower tiles are lower, so a whole one fits a phone in landscape. */
const SHORT_WINDOW_TILE_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
/** With each cell's 4 points of padding, this makes the 16-point gutter. */
const GRID_PADDING = 12;

type TileGridProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderTile: (item: Item) => ReactElement;
  header?: ReactElement | null;
  /** Room under the last row, for a floating button. */
  bottomPadding?: number;
  /** A change scrolls to the top, as after a new search. */
  resetKey?: string;
};

/** A virtualized grid whose column count follows its width. */
export function TileGrid<Item>({
  items,
  getKey,
  renderTile,
  header,
  bottomPadding = GRID_PADDING,
  resetKey,
}: TileGridProps<Item>): ReactElement {
  const insets = useScreenInsets();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const gridWidth = measuredWidth || windowWidth;
  const tileWidth = useWindowLayout().isShort ? SHORT_WINDOW_TILE_WIDTH : TILE_WIDTH;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <View className="flex-1" onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <FlashList
        ref={listRef}
        data={items}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.round(gridWidth / tileWidth))}
        keyExtractor={getKey}
        renderItem={({ item }) => <View className="grow p-1">{renderTile(item)}</View>}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: GRID_PADDING,
          paddingBottom: bottomPadding + insets.bottom,
        }}
      />
    </View>
  );
}
