import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { SIDE_OPTIONS } from "@/component/library/side-options";
import { FacetFilter } from "@/component/presets/FacetFilter";
import { SegmentedControl } from "@/component/SegmentedControl";
import { setSideFilter, type Facet } from "@/src/domain/preset-filters/preset-facets";
import type { PresetFilters } from "@/src/domain/presets/preset-search";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const SIDE_FILTER_OPTIONS = [{ value: undefined, label: "All" }, ...SIDE_OPTIONS];
const FACETS: Facet[] = ["playType", "formationId", "frontId"];

type PresetFilterBarProps = {
  query: string;
  filters: PresetFilters;
  onChange: (filters: PresetFilters) => void;
};

/** The side control and the facet chips. In a short window they share one scrolling row. */
export function PresetFilterBar({ query, filters, onChange }: PresetFilterBarProps): ReactElement {
  const catalog = useCatalog();
  const { isShort } = useWindowLayout();
  const facets = filters.side === "special" ? [] : FACETS;
  const sideControl = (
    <SegmentedControl
      isCompact={isShort}
      label="Side"
      options={SIDE_FILTER_OPTIONS}
      value={filters.side}
      onChange={(side) => onChange(setSideFilter(filters, side, catalog))}
    />
  );
  return (
    <View className={`flex-row flex-wrap items-center ${isShort ? "py-1" : "py-2"}`}>
      {!isShort && <View className="max-w-lg grow basis-80 px-4 py-1">{sideControl}</View>}
      {(isShort || facets.length > 0) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="grow basis-72"
          contentContainerClassName="items-center gap-2 px-4 py-1"
        >
          {isShort && sideControl}
          {facets.map((facet) => (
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
