import { isPresetCoverage, isPresetFront, type Catalog } from "@/src/domain/catalog/catalog";
import { listOwnAlignments, type OwnAlignment } from "@/src/domain/customs/custom-alignments";
import { CUSTOM_KINDS, type CustomKind } from "@/src/domain/customs/custom.types";
import type { CustomCoverage, CustomFront } from "@/src/types/document.types";

export type CustomItem = { kind: CustomKind; id: string; name: string };

/** Lists the customs of `kind` that are not deleted, under their display names. */
export function listCustomItems(catalog: Catalog, kind: CustomKind): CustomItem[] {
  return catalog
    .listItems(kind)
    .filter((item) => item.isCustom)
    .map(({ id }) => ({ kind, id, name: catalog.getDisplayName(kind, id) }));
}

export function findCustomItem(catalog: Catalog, id: string): CustomItem | undefined {
  return CUSTOM_KINDS.flatMap((kind) => listCustomItems(catalog, kind)).find(
    (item) => item.id === id,
  );
}

export function getDefensiveCustom(
  catalog: Catalog,
  id: string,
): CustomFront | CustomCoverage | undefined {
  const front = catalog.getFront(id);
  if (front && !isPresetFront(front)) return front;
  const coverage = catalog.getCoverage(id);
  return coverage && !isPresetCoverage(coverage) ? coverage : undefined;
}

/** Empty for a formation. */
export function listItemAlignments(catalog: Catalog, itemId: string): OwnAlignment[] {
  const custom = getDefensiveCustom(catalog, itemId);
  return custom ? listOwnAlignments(custom, catalog) : [];
}

/** Such as "vs Trips" for a front, and "4-3 Over vs Trips" for a coverage. */
export function getAlignmentName(catalog: Catalog, alignment: Omit<OwnAlignment, "key">): string {
  const frontName = catalog.getDisplayName("front", alignment.frontId);
  return `${frontName} vs ${catalog.getDisplayName("formation", alignment.formationId)}`.trim();
}
