import { formatMeaning } from "@/component/calls/meaning-labels";
import { getAliasMeaning } from "@/src/domain/play-calls/term-aliases";
import { useCallContext } from "@/src/hooks/use-call-context";
import { useDocuments } from "@/src/hooks/use-documents";
import type { TermAlias } from "@/src/types/document.types";
import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";
import { getNameSortKey, sortByKey } from "@/src/utils/sort.util";

/** The aliases whose word or meaning matches `query`, in alphabetical order. */
export function useAliasSearch(query: string): TermAlias[] {
  const { context } = useCallContext();
  const aliases = useDocuments("termAlias").data ?? [];
  const isMatch = createSearchMatcher(query);
  const matches = aliases.filter((alias) =>
    isMatch(normalizeText(`${alias.token} ${formatMeaning(getAliasMeaning(alias), context)}`)),
  );
  return sortByKey(matches, (alias) => getNameSortKey(alias.token));
}
