import {
  formatCount,
  formatNameList,
  formatRelativeTime,
  preventNumberBreaks,
} from "@/src/utils/format.util";

const NOW = new Date(2026, 8, 20, 15, 0).getTime();

it.each([
  [0, "0 cards"],
  [1, "1 card"],
  [5000, "5,000 cards"],
])("formats a count of %i", (count, expected) => {
  expect(formatCount(count, "card")).toBe(expected);
});

it.each([
  [["A"], "“A”"],
  [["A", "B", "C"], "“A”, “B” and “C”"],
  [["A", "B", "C", "D", "E"], "“A”, “B”, “C” and 2 more"],
])("formats the names %j", (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

it.each([
  [new Date(2026, 8, 20, 15, 4), "just now"],
  [new Date(2026, 8, 20, 14, 59, 30), "just now"],
  [new Date(2026, 8, 20, 14, 58), "2 min ago"],
  [new Date(2026, 8, 20, 11, 30), "3 hr ago"],
  [new Date(2026, 8, 19, 23, 0), "yesterday"],
  [new Date(2026, 8, 14, 9, 0), "Sep 14"],
  [new Date(2025, 10, 2, 9, 0), "Nov 2, 2025"],
])("formats the time %s as %s", (date, expected) => {
  expect(formatRelativeTime(date.toISOString(), NOW)).toBe(expected);
});

it("makes only the hyphens between digits non-breaking", () => {
  expect(preventNumberBreaks("Wing-T vs 3-3-5")).toBe("Wing-T vs 3\u20113\u20115");
});
