import { createCatalog, PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createSearchIndex, filterCards, searchCards } from "@/src/domain/library/card-search";
import { sortCards } from "@/src/domain/library/card-sort";
import type { TermOverride } from "@/src/types/document.types";
import { buildCard, completeDocument } from "@/test-support/fakes/sample-documents";

const [formation] = PRESET_CATALOG.formations.filter(({ name }) => name === "Trips");
const [front] = PRESET_CATALOG.fronts.filter(({ name }) => name === "4-3 Over");
const [coverage] = PRESET_CATALOG.coverages.filter(({ name }) => name === "Tampa 2");

const CARDS = [
  buildCard({ id: "flood", name: "Flood", formationId: formation?.id, tags: ["Red Zone"] }),
  buildCard({
    id: "fire",
    name: "Fire",
    side: "defense",
    frontId: front?.id,
    coverageId: coverage?.id,
  }),
  buildCard({ id: "pena", name: "Peña Special", notes: "Snap on TWO", needsDrawing: true }),
];

function searchIds(query: string, catalog = PRESET_CATALOG) {
  return searchCards(CARDS, query, createSearchIndex(catalog)).map(({ id }) => id);
}

it.each([
  ["name", "FLO", ["flood"]],
  ["name without its accent", "pena", ["pena"]],
  ["tag", "red zone", ["flood"]],
  ["notes", "two", ["pena"]],
  ["formation", "trips", ["flood"]],
  ["front", "4-3 over", ["fire"]],
  ["coverage", "tampa", ["fire"]],
  ["words of several fields in any order", "zone trips flood", ["flood"]],
])("finds a card by its %s", (_, query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

it("requires every word of the query", () => {
  expect(searchIds("flood tampa")).toEqual([]);
});

it("returns every card for a blank query", () => {
  expect(searchIds("  ")).toEqual(["flood", "fire", "pena"]);
});

it("finds a card by the team's term for its formation", () => {
  const override = completeDocument({
    id: "term-1",
    kind: "termOverride",
    targetKind: "formation",
    targetId: formation?.id ?? "",
    displayName: "Rocket",
  }) as TermOverride;
  const catalog = createCatalog({
    formations: [],
    fronts: [],
    coverages: [],
    termOverrides: [override],
  });
  expect(searchIds("rocket", catalog)).toEqual(["flood"]);
});

it.each([
  ["offense", ["flood", "pena"]],
  ["defense", ["fire"]],
  ["special", []],
  ["needsDrawing", ["pena"]],
] as const)("filters by %s", (filter, expectedIds) => {
  expect(filterCards(CARDS, filter).map(({ id }) => id)).toEqual(expectedIds);
});

it("sorts names without regard to case or accents, and numbers by value", () => {
  const cards = ["Zone", "Cover 10", "éagle", "cover 2"].map((name) => buildCard({ name }));
  expect(sortCards(cards, "name").map(({ name }) => name)).toEqual([
    "cover 2",
    "Cover 10",
    "éagle",
    "Zone",
  ]);
});

it("sorts the most recently created card first", () => {
  const cards = [
    buildCard({ id: "older", createdAt: "2026-08-01T00:00:00.000Z" }),
    buildCard({ id: "newer", createdAt: "2026-08-02T00:00:00.000Z" }),
  ];
  expect(sortCards(cards, "created").map(({ id }) => id)).toEqual(["newer", "older"]);
});
