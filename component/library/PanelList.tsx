import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Panel } from "@/component/Panel";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";

type PanelListProps<Item> = {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  bottomPadding: number;
};

/** A virtualized column of framed rows, centered at a readable width. */
export function PanelList<Item extends { id: string }>(props: PanelListProps<Item>): ReactElement {
  const insets = useScreenInsets();
  return (
    <FlashList
      data={props.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View className="w-full max-w-3xl self-center px-4 py-1">
          <Panel>{props.renderRow(item)}</Panel>
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 8, paddingBottom: props.bottomPadding + insets.bottom }}
    />
  );
}
