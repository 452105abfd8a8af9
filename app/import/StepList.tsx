import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useScreenInsets } from "@/src/hooks/use-screen-insets";

const ROW_CLASSES = "w-full max-w-3xl self-center px-4 py-1";

type StepListProps<Item> = {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Rows are recycled only for items of the same type. */
  getItemType?: (item: Item) => string;
  header?: ReactElement;
};

/** A step's virtualized rows, centered at a readable width. */
export function StepList<Item extends { id: string | number }>(
  props: StepListProps<Item>,
): ReactElement {
  const { items, renderRow, getItemType, header } = props;
  const insets = useScreenInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      getItemType={getItemType}
      renderItem={({ item }) => <View className={ROW_CLASSES}>{renderRow(item)}</View>}
      ListHeaderComponent={header && <View className={ROW_CLASSES}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 8, paddingBottom: 8 + insets.bottom }}
    />
  );
}
