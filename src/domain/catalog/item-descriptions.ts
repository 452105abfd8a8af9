import {
  analyzeFormation,
  type QuarterbackAlignment,
} from "@/src/domain/alignment/analyze-formation";
import { isPresetCoverage, type Catalog, type Formation } from "@/src/domain/catalog/catalog";
import type { TermKind } from "@/src/types/document.types";

const QUARTERBACK_LABELS: Record<QuarterbackAlignment, string> = {
  underCenter: "Under center",
  pistol: "Pistol",
  shotgun: "Gun",
};

/** The receiver count by side, such as "3×1". */
export function getFormationFamily(formation: Formation): string {
  return analyzeFormation(formation.players).family.replace("x", "×");
}

function describeFormation(formation: Formation): string {
  const { quarterbackAlignment } = analyzeFormation(formation.players);
  return `${getFormationFamily(formation)} · ${QUARTERBACK_LABELS[quarterbackAlignment]}`;
}

/** One line about an item, such as "3×1 · Gun" or "4 DL, 3 LB, 4 DB". Empty for an unknown `id`. */
export function describeItem(catalog: Catalog, kind: TermKind, id: string | undefined): string {
  switch (kind) {
    case "personnel":
      return catalog.getPersonnel(id)?.description ?? "";
    case "formation": {
      const formation = catalog.getFormation(id);
      return formation ? describeFormation(formation) : "";
    }
    case "front":
      return describeItem(catalog, "personnel", catalog.getFront(id)?.personnelId);
    case "coverage": {
      const coverage = catalog.getCoverage(id);
      if (!coverage) return "";
      return isPresetCoverage(coverage) ? coverage.description : "Your own zones and man calls";
    }
  }
}
