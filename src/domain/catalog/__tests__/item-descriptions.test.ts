import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { describeItem } from "@/src/domain/catalog/item-descriptions";

it.each([
  ["formation", "trips", "3×1 · Gun"],
  ["formation", "i-pro", "2×1 · Under center"],
  ["personnel", "personnel-11", "1 RB, 1 TE, 3 WR"],
  ["front", "nickel-over", "4 DL, 2 LB, 5 DB"],
  ["coverage", "cover-2", "Two deep halves, five under"],
  ["front", "missing", ""],
] as const)("describes the %s %s as %j", (kind, id, expected) => {
  expect(describeItem(PRESET_CATALOG, kind, id)).toBe(expected);
});
