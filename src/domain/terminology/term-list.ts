import type { Catalog, NamedItem } from "@/src/domain/catalog/catalog";
import type { TermKind } from "@/src/types/document.types";
import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";

export type Term = {
  kind: TermKind;
  id: string;
  defaultName: string;
  displayName: string;
  isCustom: boolean;
  isRenamed: boolean;
};

function createTerm(catalog: Catalog, kind: TermKind, item: NamedItem): Term {
  const displayName = catalog.getDisplayName(kind, item.id);
  return {
    kind,
    id: item.id,
    defaultName: item.name,
    displayName,
    isCustom: item.isCustom ?? false,
    isRenamed: displayName !== item.name,
  };
}

/** Lists the presets and customs of `kind` whose team name or default name matches `query`. */
export function listTerms(catalog: Catalog, kind: TermKind, query = ""): Term[] {
  const matchesQuery = createSearchMatcher(query);
  return catalog
    .listItems(kind)
    .map((item) => createTerm(catalog, kind, item))
    .filter((term) => matchesQuery(normalizeText(`${term.displayName} ${term.defaultName}`)));
}

/** Reports whether another item of the kind of `term` is displayed as `name`, in any case. */
export function isNameTaken(catalog: Catalog, term: Term, name: string): boolean {
  return listTerms(catalog, term.kind).some(
    ({ id, displayName }) => id !== term.id && normalizeText(displayName) === normalizeText(name),
  );
}
