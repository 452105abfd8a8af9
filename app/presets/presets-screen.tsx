import { useCallback, useDeferredValue, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { PresetPreviewSheet } from "@/app/presets/PresetPreviewSheet";
import { SearchHeader } from "@/component/library/SearchHeader";
import { PresetCardGrid } from "@/component/presets/PresetCardGrid";
import { Screen } from "@/component/Screen";
import { SearchField } from "@/component/SearchField";
import type { PresetCard } from "@/src/domain/presets/preset-cards";
import type { RootScreenProps } from "@/src/types/navigation.types";

export function PresetsScreen({ navigation }: RootScreenProps<"Presets">): ReactElement {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const [previewedPreset, setPreviewedPreset] = useState<PresetCard>();

  const handlePressPreset = useCallback((preset: PresetCard) => {
    Keyboard.dismiss();
    setPreviewedPreset(preset);
  }, []);

  return (
    <Screen
      header={
        <SearchHeader
          title="Preset Cards"
          onBack={navigation.goBack}
          searchField={<SearchField label="Search presets" value={query} onChangeText={setQuery} />}
        />
      }
    >
      <PresetCardGrid
        query={deferredQuery}
        onChangeQuery={setQuery}
        onPressPreset={handlePressPreset}
      />
      {previewedPreset && (
        <PresetPreviewSheet
          preset={previewedPreset}
          onHidden={() => setPreviewedPreset(undefined)}
        />
      )}
    </Screen>
  );
}
