import type { CustomCoverage, CustomFront } from "@/src/types/document.types";

type DefensiveCustom = CustomFront | CustomCoverage;

function copyEntry<Value>(
  target: Record<string, Value>,
  source: Record<string, Value>,
  key: string,
): Record<string, Value> {
  const value = source[key];
  return value === undefined ? target : { ...target, [key]: value };
}

/** Copies the alignment `key` from `previous`, an earlier version, and keeps all other edits. */
export function restoreAlignment(
  current: DefensiveCustom,
  previous: DefensiveCustom,
  key: string,
): DefensiveCustom {
  if (current.kind === "front" && previous.kind === "front") {
    const alignments = copyEntry(
      current.alignmentsByFormation,
      previous.alignmentsByFormation,
      key,
    );
    return { ...current, alignmentsByFormation: alignments };
  }
  if (current.kind === "coverage" && previous.kind === "coverage") {
    return {
      ...current,
      alignments: copyEntry(current.alignments, previous.alignments, key),
      assignments: copyEntry(current.assignments, previous.assignments, key),
    };
  }
  return current;
}
