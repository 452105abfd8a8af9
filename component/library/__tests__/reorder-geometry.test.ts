import {
  getAutoScrollIntensity,
  getAutoScrollSpeed,
  getDropIndex,
  getRowHeight,
  getRowShift,
} from "@/component/library/reorder-geometry";

it.each([
  [157, 1],
  [159, 2],
  [-500, 1],
  [5000, 9],
])("drops a row at offset %i on index %i of 1 to 9", (rowOffset, expectedIndex) => {
  expect(getDropIndex(rowOffset, 100, 1, 9)).toBe(expectedIndex);
});

it("shifts up the rows that a row passes on its way down", () => {
  expect([0, 1, 2, 3, 4].map((index) => getRowShift(index, 1, 3))).toEqual([0, 0, -1, -1, 0]);
});

it("shifts down the rows that a row passes on its way up", () => {
  expect([0, 1, 2, 3, 4].map((index) => getRowShift(index, 3, 1))).toEqual([0, 1, 1, 0, 0]);
});

it.each([
  ["not in the middle", 250, 40, 0],
  ["up at half intensity halfway into the top margin", 28, -40, -0.5],
  ["down at full intensity past the bottom edge", 530, 40, 1],
  ["not while the row moves away from the edge beside it", 10, 4, 0],
])("auto-scrolls %s", (_, rowTop, translationY, expectedIntensity) => {
  const position = { rowTop, translationY, rowHeight: 100, viewportHeight: 600 };
  expect(getAutoScrollIntensity(position)).toBe(expectedIntensity);
});

it("accelerates the auto-scroll up to a maximum speed", () => {
  expect([0, 2, 60].map((seconds) => getAutoScrollSpeed(1, seconds))).toEqual([600, 2400, 4000]);
});

it.each([
  [1, 104],
  [1.5, 144],
])("scales only the text of a 104-point row at a font scale of %d", (fontScale, expectedHeight) => {
  expect(getRowHeight(104, fontScale)).toBe(expectedHeight);
});
