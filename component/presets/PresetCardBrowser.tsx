import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";

import { PresetCardGrid, type PresetCardGridProps } from "@/component/presets/PresetCardGrid";
import { SearchField } from "@/component/SearchField";

/** The preset grid with a search field of its own, for use inside a sheet. */
export function PresetCardBrowser(
  props: Pick<PresetCardGridProps, "selectedIds" | "onPressPreset">,
): ReactElement {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <View className="flex-1">
      <View className="min-h-[52px] justify-center px-4">
        <SearchField surface="paper" label="Search presets" value={query} onChangeText={setQuery} />
      </View>
      <PresetCardGrid query={deferredQuery} onChangeQuery={setQuery} {...props} />
    </View>
  );
}
