import { createCard } from "@/src/domain/card/create-card";
import type { Catalog } from "@/src/domain/catalog/catalog";
import { SAMPLE_FRONT_ID } from "@/src/domain/catalog/item-preview";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import type { CardContent } from "@/src/types/card.types";

/** Without `itemId`, the lineup ids name what a new custom starts from. */
export type CustomItemRequest = {
  kind: CustomKind;
  itemId?: string;
  formationId?: string;
  frontId?: string;
  coverageId?: string;
};

/** The id under which the editor keeps the draft of `request`. Each alignment has its own. */
export function getCustomItemCardId(request: CustomItemRequest): string {
  const { kind, itemId, formationId, frontId, coverageId } = request;
  return ["custom", kind, itemId, formationId, frontId, coverageId].join("|");
}

/** Returns the card on which a custom is drawn, or undefined if `catalog` lacks a part of it. */
export function createCustomItemCard(
  { kind, itemId, ...ids }: CustomItemRequest,
  catalog: Catalog,
): CardContent | undefined {
  const sourceId = itemId ?? ids[`${kind}Id`];
  const source = catalog.listItems(kind).find((item) => item.id === sourceId);
  if (!source || (itemId !== undefined && !source.isCustom)) return undefined;

  const { formationId, frontId = SAMPLE_FRONT_ID } = ids;
  // A card without its formation would be saved as the default alignment.
  if (formationId !== undefined && !catalog.getFormation(formationId)) return undefined;
  if (kind === "formation") {
    const card = createCard({ side: "offense", formationId: sourceId }, catalog);
    // I Twins Rt is a flipped card. A formation that starts from it is stored as it is drawn.
    return itemId === undefined ? { ...card, flipped: false } : card;
  }
  if (kind === "coverage") {
    return createCard({ side: "defense", formationId, frontId, coverageId: sourceId }, catalog);
  }
  const frontCard = createCard({ side: "defense", formationId, frontId: sourceId }, catalog);
  return { ...frontCard, lines: [], zones: [] };
}
