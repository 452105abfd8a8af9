import { DIRECTION_WORDS, getCardName } from "@/src/domain/card/card-name";
import { getConcept, PLAY_TYPE_NAMES, type PlayType } from "@/src/domain/card/concepts";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { listPresetCards, type PresetCard } from "@/src/domain/presets/preset-cards";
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

/** Calls `compute` once for each key, since many presets share each term. */
function memoizeText(compute: (key: string) => string): (key?: string) => string {
  const texts = new Map<string, string>();
  return (key) => {
    if (key === undefined) return "";
    if (!texts.has(key)) texts.set(key, `${normalizeText(compute(key))} `);
    return texts.get(key)!;
  };
}

/** The words of each preset's name, coverage and tags, in no particular order. */
function createSearchTexts(catalog: Catalog): string[] {
  const { getDisplayName, getFormation, getFront } = catalog;
  const getFormationText = memoizeText(
    (id) => `${getDisplayName("formation", id)} ${DIRECTION_WORDS.right}`,
  );
  const getFrontText = memoizeText((id) => `vs ${getDisplayName("front", id)}`);
  const getCoverageText = memoizeText((id) => getDisplayName("coverage", id));
  const getPersonnelText = memoizeText((id) => getDisplayName("personnel", id));
  const getPlayTypeText = memoizeText((playType) => PLAY_TYPE_NAMES[playType as PlayType]);
  const getConceptText = memoizeText((conceptId) => {
    const { name, side, unitName } = getConcept(conceptId)!;
    return side === "special" ? `${getCardName({ side, conceptId }, catalog)} ${unitName}` : name;
  });
  return listPresetCards().map(({ request, playType }) => {
    const { side, formationId, frontId, coverageId, conceptId, playDirection } = request;
    const ownItem = side === "defense" ? getFront(frontId) : getFormation(formationId);
    return (
      getFormationText(formationId) +
      getConceptText(conceptId) +
      (playDirection === "left" ? "lt " : "") +
      getFrontText(frontId) +
      getCoverageText(coverageId) +
      getPlayTypeText(playType) +
      getPersonnelText(ownItem?.personnelId)
    );
  });
}

function getSearchTexts(catalog: Catalog): string[] {
  const searchTexts = searchTextsByCatalog.get(catalog) ?? createSearchTexts(catalog);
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
