import { memo, useMemo, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { EmptyState } from "@/component/EmptyState";
import { PresetFilterBar } from "@/component/presets/PresetFilterBar";
import { PresetTile } from "@/component/presets/PresetTile";
import { TileGrid } from "@/component/TileGrid";
import type { PresetCard } from "@/src/domain/presets/preset-cards";
import { searchPresetCards, type PresetFilters } from "@/src/domain/presets/preset-search";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { formatCount } from "@/src/utils/format.util";

export type PresetCardGridProps = {
  /** Pass a deferred value, so that drawing the results never delays a keystroke. */
  query: string;
  onChangeQuery: (query: string) => void;
  /** Makes the tiles checkboxes. */
  selectedIds?: ReadonlySet<string>;
  onPressPreset: (preset: PresetCard) => void;
};

/** The filters and the thumbnails of the preset cards that match `query`. */
export const PresetCardGrid = memo(function PresetCardGrid(props: PresetCardGridProps) {
  const { query, onChangeQuery, selectedIds, onPressPreset } = props;
  const catalog = useCatalog();
  const { isShort } = useWindowLayout();
  const [filters, setFilters] = useState<PresetFilters>({});
  const presets = useMemo(
    () => searchPresetCards({ ...filters, query }, catalog),
    [filters, query, catalog],
  );

  function handleClear(): void {
    setFilters({});
    onChangeQuery("");
  }

  const filterBar = <PresetFilterBar query={query} filters={filters} onChange={setFilters} />;
  // In a picker's sheet and in a short window the filters scroll away, to leave room for the cards.
  const isPicker = selectedIds !== undefined;
  const isFilterBarInList = (isPicker || isShort) && presets.length > 0;
  // A short sheet cannot fit both the filters and the no-results state.
  const isFilterBarFixed = !isFilterBarInList && !(isPicker && isShort);

  return (
    <View className="flex-1">
      {isFilterBarFixed && filterBar}
      {presets.length === 0 ? (
        <EmptyState
          icon="search"
          title="No preset cards match"
          message="Try fewer words or filters. You can search by formation, play, front or coverage."
          action={{ label: "Show all presets", variant: "secondary", onPress: handleClear }}
        />
      ) : (
        <TileGrid
          items={presets}
          resetKey={JSON.stringify([query, filters])}
          getKey={(preset) => preset.id}
          header={
            <>
              {isFilterBarInList && <View className="-mx-3">{filterBar}</View>}
              <AppText aria-live="polite" variant="caption" tone="secondary" className="px-1 pb-1">
                {formatCount(presets.length, "card")}
              </AppText>
            </>
          }
          renderTile={(preset) => (
            <PresetTile
              preset={preset}
              isSelected={selectedIds?.has(preset.id)}
              onPress={onPressPreset}
            />
          )}
        />
      )}
    </View>
  );
});
