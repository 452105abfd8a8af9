import { getMenuFrame } from "@/src/domain/editor/menu-placement";

const LANDSCAPE_SIZE = { width: 600, height: 320 };
const PORTRAIT_SIZE = { width: 348, height: 514 };

it.each([
  [LANDSCAPE_SIZE, { x: 299, y: 200 }],
  [LANDSCAPE_SIZE, { x: 300, y: 200 }],
  [PORTRAIT_SIZE, { x: 100, y: 256 }],
  [PORTRAIT_SIZE, { x: 100, y: 257 }],
])("keeps a menu in %j clear of a player at %j", (size, { x, y }) => {
  const { left, top, width, height } = getMenuFrame(size, { x, y });
  const clearance = Math.max(left - x, x - left - width, top - y, y - top - height);
  expect(clearance).toBeGreaterThanOrEqual(24);
});

it("puts a portrait menu in the backfield when it fits under the player", () => {
  const frame = getMenuFrame({ width: 378, height: 716 }, { x: 290, y: 447 });
  expect(frame).toEqual({ left: 0, top: 476, width: 378, height: 240 });
});
