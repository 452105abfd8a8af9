import type { ColumnMapping } from "@/src/domain/play-calls/import/import.types";
import type { Team } from "@/src/types/document.types";

/** Undefined for a column of whole calls, each of which names its own side. */
export function guessScoutedSide(mapping: ColumnMapping): Team | undefined {
  if (mapping.includes("call")) return undefined;
  return mapping.includes("formation") || mapping.includes("play") ? "offense" : "defense";
}
