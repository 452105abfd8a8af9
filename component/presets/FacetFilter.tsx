import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/component/Chip";
import { Sheet } from "@/component/modal/Sheet";
import {
  listAvailableOptions,
  listFacetOptions,
  type Facet,
} from "@/src/domain/preset-filters/preset-facets";
import type { PresetFilters } from "@/src/domain/presets/preset-search";
import { useCatalog } from "@/src/hooks/use-catalog";

const FACET_TITLES: Record<Facet, string> = {
  playType: "Play type",
  formationId: "Formation",
  frontId: "Front",
};

type FacetFilterProps = {
  facet: Facet;
  filters: PresetFilters;
  onChange: (value: string | undefined) => void;
};

function FacetOptions({ facet, filters, onChange }: FacetFilterProps): ReactElement {
  const options = listAvailableOptions(facet, filters, useCatalog());
  return (
    <View role="radiogroup" aria-label={FACET_TITLES[facet]} className="flex-row flex-wrap gap-2">
      {[{ value: undefined, name: "Any" }, ...options].map(({ value, name }) => (
        <Chip
          key={value ?? ""}
          label={name}
          isSelected={value === filters[facet]}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

/** A chip that shows one filter's value, and opens a sheet to change it. */
export function FacetFilter({ facet, filters, onChange }: FacetFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const catalog = useCatalog();
  const options = useMemo(() => listFacetOptions(facet, catalog), [facet, catalog]);
  const selectedOption = options.find((option) => option.value === filters[facet]);

  function handleChange(value: string | undefined): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.name ?? FACET_TITLES[facet]}
        trailingIcon="chevron-down"
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={FACET_TITLES[facet]} onClose={() => setIsOpen(false)}>
        <FacetOptions facet={facet} filters={filters} onChange={handleChange} />
      </Sheet>
    </>
  );
}
