import { createCatalog } from "@/src/domain/catalog/catalog";
import { listTerms } from "@/src/domain/terminology/term-list";
import { buildCustom, buildTermOverride } from "@/test-support/sample-customs";

const catalog = createCatalog({
  formations: [buildCustom("formation", "Rhino")],
  fronts: [],
  coverages: [],
  termOverrides: [buildTermOverride("formation", "wishbone", "Café")],
});

it.each([
  ["personnel", 18],
  ["formation", 37],
  ["front", 26],
  ["coverage", 12],
] as const)("lists every %s, customs included", (kind, expectedCount) => {
  expect(listTerms(catalog, kind)).toHaveLength(expectedCount);
});

it("finds a term by the team's name, ignoring case and accents", () => {
  expect(listTerms(catalog, "formation", "CAFE")).toEqual([
    {
      kind: "formation",
      id: "wishbone",
      defaultName: "Wishbone",
      displayName: "Café",
      isCustom: false,
      isRenamed: true,
    },
  ]);
});

it("finds a renamed term by its default name", () => {
  expect(listTerms(catalog, "formation", "wishb").map((term) => term.id)).toEqual(["wishbone"]);
});
