import { getVisibleRows, getVisibleSections } from "@/src/domain/scripts/visible-rows";

const CARDS_BY_ID = new Map([
  ["power", { id: "power" }],
  ["flood", { id: "flood", deleted: true }],
  ["mesh", { id: "mesh" }],
]);
const CARD_IDS = ["power", "flood", "missing", "mesh"];

it("hides the rows of deleted and missing cards, and renumbers the rest", () => {
  const rows = CARD_IDS.map((cardId, index) => ({ cardId, seq: index + 1 }));
  expect(getVisibleRows({ rows }, CARDS_BY_ID).map(({ seq, cardId }) => [seq, cardId])).toEqual([
    [1, "power"],
    [2, "mesh"],
  ]);
});

it("hides a section's deleted and missing cards", () => {
  const [section] = getVisibleSections({ sections: [{ cardIds: CARD_IDS }] }, CARDS_BY_ID);
  expect(section.cards).toEqual([{ id: "power" }, { id: "mesh" }]);
});
