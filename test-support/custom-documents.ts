import { createCatalog, PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCustom } from "@/src/domain/customs/custom-items";

/** A stored custom named "Custom" with the id "custom", unless `fields` says otherwise. */
export function createCustomDocument(kind, card, { fillsAllFormations = false, ...fields } = {}) {
  return {
    ...createCustom(kind, { card, name: "Custom", catalog: PRESET_CATALOG, fillsAllFormations }),
    id: "custom",
    schemaVersion: 1,
    updatedAt: "2026-09-01T12:00:00.000Z",
    deleted: false,
    ...fields,
  };
}

export function createCatalogOf(...documents) {
  const listKind = (kind) => documents.filter((document) => document.kind === kind);
  return createCatalog({
    formations: listKind("formation"),
    fronts: listKind("front"),
    coverages: listKind("coverage"),
    termOverrides: listKind("termOverride"),
  });
}
