import { getCardName } from "@/src/domain/card/card-name";
import type { PlayType } from "@/src/domain/card/concepts";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { getPresetTags, listPresetCards, type PresetCard } from "@/src/domain/presets/preset-cards";
import type { Side } from "@/src/types/document.types";
import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";

export type PresetFilters = {
  query?: string;
  side?: Side;
  formationId?: string;
  frontId?: string;
  playType?: PlayType;
};

/** Keyed by catalog, because a rename makes a new catalog and changes the texts. */
const searchTextsByCatalog = new WeakMap<Catalog, string[]>();

function getSearchText(preset: PresetCard, catalog: Catalog): string {
  const coverageName = catalog.getDisplayName("coverage", preset.request.coverageId);
  const terms = [
    getCardName(preset.request, catalog),
    coverageName,
    ...getPresetTags(preset, catalog),
  ];
  return normalizeText(terms.join(" "));
}

function getSearchTexts(catalog: Catalog): string[] {
  const searchTexts =
    searchTextsByCatalog.get(catalog) ??
    listPresetCards().map((preset) => getSearchText(preset, catalog));
  searchTextsByCatalog.set(catalog, searchTexts);
  return searchTexts;
}

/** The presets that pass every filter, in browsing order. `query` searches names, coverages and tags. */
export function searchPresetCards(filters: PresetFilters, catalog: Catalog): PresetCard[] {
  const { query = "", side, formationId, frontId, playType } = filters;
  const matchesQuery = createSearchMatcher(query);
  const searchTexts = query.trim() === "" ? undefined : getSearchTexts(catalog);
  return listPresetCards().filter(
    ({ request, playType: presetPlayType }, index) =>
      (!side || request.side === side) &&
      (!formationId || request.formationId === formationId) &&
      (!frontId || request.frontId === frontId) &&
      (!playType || presetPlayType === playType) &&
      (!searchTexts || matchesQuery(searchTexts[index]!)),
  );
}
