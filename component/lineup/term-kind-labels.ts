import type { TermKind } from "@/src/types/document.types";

export const TERM_KIND_LABELS: Record<TermKind, string> = {
  formation: "Formations",
  front: "Fronts",
  coverage: "Coverages",
  personnel: "Personnel",
};
