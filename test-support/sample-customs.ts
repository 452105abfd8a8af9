import { createCard } from "@/src/domain/card/create-card";
import { getTermOverrideId, PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCustom } from "@/src/domain/customs/custom-items";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import type { DocumentOfKind, TermKind, TermOverride } from "@/src/types/document.types";
import { completeDocument } from "@/test-support/fakes/sample-documents";

type CustomOptions = { formationId?: string; fillsAllFormations?: boolean };

/** A custom saved from the card "4-3 Over Cover 2 vs Trips Rt". Its id is its lowercased name. */
export function buildCustom<Kind extends CustomKind>(
  kind: Kind,
  name: string,
  { formationId = "trips", fillsAllFormations = false }: CustomOptions = {},
) {
  const catalog = PRESET_CATALOG;
  const card = createCard(
    { side: "defense", formationId, frontId: "4-3-over", coverageId: "cover-2" },
    catalog,
  );
  const content = createCustom(kind, { card, name, catalog, fillsAllFormations });
  const id = name.toLowerCase().replaceAll(" ", "-");
  return completeDocument({ ...content, id }) as DocumentOfKind<Kind>;
}

/** Customs named "Custom 1" to "Custom COUNT". */
export function buildCustoms(kind: CustomKind, count: number) {
  return Array.from({ length: count }, (_, index) => buildCustom(kind, `Custom ${index + 1}`));
}

export function buildTermOverride(targetKind: TermKind, targetId: string, displayName: string) {
  const id = getTermOverrideId(targetKind, targetId);
  const override = { id, targetKind, targetId, displayName };
  return completeDocument({ ...override, kind: "termOverride" }) as TermOverride;
}
