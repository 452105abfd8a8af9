import { PLAY_TYPE_NAMES } from "@/src/domain/card/concepts";
import type { Catalog } from "@/src/domain/catalog/catalog";
import type { PresetCard } from "@/src/domain/presets/preset-cards";
import { searchPresetCards, type PresetFilters } from "@/src/domain/presets/preset-search";
import { getNameSortKey, sortByKey } from "@/src/utils/sort.util";

export type Facet = "playType" | "formationId" | "frontId";
type FacetOption = { value: string; name: string };

/** Lists every value of `facet`, in the team's terminology. Formations and fronts are sorted by name. */
export function listFacetOptions(facet: Facet, catalog: Catalog): FacetOption[] {
  if (facet === "playType") {
    return Object.entries(PLAY_TYPE_NAMES).map(([value, name]) => ({ value, name }));
  }
  const kind = facet === "formationId" ? "formation" : "front";
  const options = catalog
    .listItems(kind)
    .map(({ id }) => ({ value: id, name: catalog.getDisplayName(kind, id) }));
  return sortByKey(options, ({ name }) => getNameSortKey(name));
}

function getFacetValue(preset: PresetCard, facet: Facet): string | undefined {
  return facet === "playType" ? preset.playType : preset.request[facet];
}

/** Lists the values of `facet` that have at least one card under the other `filters`. */
export function listAvailableOptions(
  facet: Facet,
  filters: PresetFilters,
  catalog: Catalog,
): FacetOption[] {
  const presets = searchPresetCards({ ...filters, [facet]: undefined }, catalog);
  const values = new Set(presets.map((preset) => getFacetValue(preset, facet)));
  return listFacetOptions(facet, catalog).filter((option) => values.has(option.value));
}

/** Changes the side, and keeps the other filters only if that side has a card for them. */
export function setSideFilter(
  filters: PresetFilters,
  side: PresetFilters["side"],
  catalog: Catalog,
): PresetFilters {
  const candidates = [
    { ...filters, side },
    { ...filters, side, playType: undefined },
  ];
  return (
    candidates.find((candidate) => searchPresetCards(candidate, catalog).length > 0) ?? { side }
  );
}
