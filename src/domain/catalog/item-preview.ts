import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CardRequest } from "@/src/types/card.types";
import type { TermKind } from "@/src/types/document.types";

/** A coverage is drawn over a front. This one stands in where the coach has chosen none. */
export const SAMPLE_FRONT_ID = "4-3-over";

function getPersonnelPreview(catalog: Catalog, personnelId: string): CardRequest {
  const formation = catalog.formations.find((item) => item.personnelId === personnelId);
  const front = catalog.fronts.find((item) => item.personnelId === personnelId);
  return { side: "offense", formationId: formation?.id, frontId: front?.id };
}

/** Returns the card that shows an item alone. A personnel shows its first formation or front. */
export function getItemPreview(catalog: Catalog, kind: TermKind, id: string): CardRequest {
  switch (kind) {
    case "personnel":
      return getPersonnelPreview(catalog, id);
    case "formation":
      return { side: "offense", formationId: id };
    case "front":
      return { side: "offense", frontId: id };
    case "coverage":
      return { side: "defense", frontId: SAMPLE_FRONT_ID, coverageId: id };
  }
}
