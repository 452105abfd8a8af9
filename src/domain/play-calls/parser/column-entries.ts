import type { LexiconEntry, MeaningKind } from "@/src/domain/play-calls/call.types";
import type { AliasColumnKind, Team } from "@/src/types/document.types";

type SingleColumnKind = Exclude<AliasColumnKind, "call">;

export const COLUMN_TEAMS: Record<AliasColumnKind, Team | undefined> = {
  call: undefined,
  formation: "offense",
  play: "offense",
  motion: "offense",
  front: "defense",
  coverage: "defense",
};

const MEANING_KINDS_BY_COLUMN: Record<SingleColumnKind, MeaningKind[]> = {
  formation: ["personnel", "formation", "modifier", "direction", "player", "motion", "ignored"],
  play: ["concept", "drop", "direction", "player", "route", "motion", "ignored"],
  motion: ["player", "motion", "direction", "ignored"],
  front: ["front", "concept", "coverage", "ignored"],
  coverage: ["coverage", "concept", "front", "ignored"],
};

/** A whole call also takes the aliases of other columns, but a word that they ignore stays a word. */
export function isEntryOfColumn(entry: LexiconEntry, columnKind: AliasColumnKind): boolean {
  if (entry.aliasColumnKind === columnKind) return true;
  if (columnKind === "call") return !entry.aliasColumnKind || entry.meaning.kind !== "ignored";
  return (
    !entry.aliasColumnKind &&
    MEANING_KINDS_BY_COLUMN[columnKind].includes(entry.meaning.kind) &&
    (entry.team ?? COLUMN_TEAMS[columnKind]) === COLUMN_TEAMS[columnKind]
  );
}
