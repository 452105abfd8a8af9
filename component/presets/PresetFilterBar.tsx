import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { FacetFilter } from "@/component/presets/FacetFilter";
import { SegmentedControl } from "@/component/SegmentedControl";
import { SIDE_LABELS } from "@/component/SidePill";
import { setSideFilter, type Facet } from "@/src/domain/preset-filters/preset-facets";
import type { PresetFilters } from "@/src/domain/presets/preset-search";
import { useCatalog } from "@/src/hooks/use-catalog";

const SIDE_OPTIONS = [
  { value: undefined, label: "All" },
  ...(["offense", "defense", "special"] as const).map((side) => ({
    value: side,
    label: SIDE_LABELS[side],
  })),
];

const FACETS: Facet[] = ["playType", "formationId", "frontId"];

type PresetFilterBarProps = {
  query: string;
  filters: PresetFilters;
  onChange: (filters: PresetFilters) => void;
};

export function PresetFilterBar({ query, filters, onChange }: PresetFilterBarProps): ReactElement {
  const catalog = useCatalog();
  return (
    <View className="flex-row flex-wrap items-center py-2">
      <View className="max-w-lg grow basis-80 px-4 py-1">
        <SegmentedControl
          label="Side"
          options={SIDE_OPTIONS}
          value={filters.side}
          onChange={(side) => onChange(setSideFilter(filters, side, catalog))}
        />
      </View>
      {filters.side !== "special" && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="grow basis-72"
          contentContainerClassName="items-center gap-2 px-4 py-1"
        >
          {FACETS.map((facet) => (
            <FacetFilter
              key={facet}
              facet={facet}
              filters={{ ...filters, query }}
              onChange={(value) => onChange({ ...filters, [facet]: value })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
