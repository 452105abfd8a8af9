import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CallContext, LexiconEntry } from "@/src/domain/play-calls/call.types";
import { getMeaningName } from "@/src/domain/play-calls/meaning-names";
import { COLUMN_TEAMS } from "@/src/domain/play-calls/parser/column-entries";
import { createEntry, createLexicon } from "@/src/domain/play-calls/parser/lexicon";
import { getAliasMeaning } from "@/src/domain/play-calls/term-aliases";
import type { PlayCard, TermAlias } from "@/src/types/document.types";
import { sortByKey } from "@/src/utils/sort.util";

type Alias = Pick<TermAlias, "token" | "columnKind" | "targetKind" | "targetId">;

/** The ids of the cards that `createCallContext` needs. */
export function listAliasCardIds(aliases: readonly Alias[]): string[] {
  const ids = aliases.flatMap(({ targetKind, targetId }) =>
    targetKind === "card" && targetId ? [targetId] : [],
  );
  return [...new Set(ids)].sort();
}

function toAliasEntry(alias: Alias): LexiconEntry {
  const entry = createEntry(getAliasMeaning(alias), alias.token);
  return {
    ...entry,
    team: entry.team ?? COLUMN_TEAMS[alias.columnKind],
    aliasColumnKind: alias.columnKind,
  };
}

/** Indexes every phrase, so create it once per catalog. An alias whose target is gone is skipped. */
export function createCallContext(
  catalog: Catalog,
  aliases: readonly Alias[] = [],
  aliasCards: ReadonlyMap<string, PlayCard> = new Map(),
): CallContext {
  // The order decides between two columns' aliases of one word in a whole call.
  const aliasEntries = sortByKey(aliases, (alias) => alias.columnKind)
    .map(toAliasEntry)
    .filter(({ meaning }) => getMeaningName(meaning, { catalog, aliasCards }) !== "");
  return { catalog, aliasCards, lexicon: createLexicon(catalog, aliasEntries) };
}
