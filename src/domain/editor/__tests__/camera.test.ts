import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import {
  followPointers,
  getFittedCamera,
  getVisibleRegion,
  isDrawingClipped,
  moveCamera,
  toFieldPoint,
} from "@/src/domain/editor/camera";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import { createLineupCard } from "@/test-support/editor-cards";

const SIZE = { width: 600, height: 320 };
const LIMITS = { size: SIZE, minScale: 10 };
const CAMERA = { x: 0, y: 7, scale: 10 };
const CENTER = { x: 300, y: 160 };

describe("getFittedCamera", () => {
  it.each([SIZE, { width: 348, height: 470 }])("shows the full field width in %j", (size) => {
    const { minX, maxX } = getVisibleRegion(getFittedCamera(createLineupCard(), size), size);
    expect(Math.min(-minX, maxX)).toBeGreaterThan(26.67);
  });

  it("clips no special-teams card", () => {
    const clippedCards = listPresetCards()
      .filter((preset) => preset.request.side === "special")
      .map((preset) => buildPresetCard(preset, PRESET_CATALOG))
      .filter((card) => isDrawingClipped(card, getFittedCamera(card, SIZE), SIZE));
    expect(clippedCards).toEqual([]);
  });
});

describe("moveCamera", () => {
  it.each([
    [100, 40],
    [0.01, 10],
  ])("limits a zoom factor of %d to the scale %d", (zoomFactor, expectedScale) => {
    expect(moveCamera(CAMERA, LIMITS, { from: CENTER, to: CENTER, zoomFactor }).scale).toBe(
      expectedScale,
    );
  });

  it("stops at the end of the field", () => {
    const camera = moveCamera(CAMERA, LIMITS, {
      from: CENTER,
      to: { x: 300, y: 5000 },
      zoomFactor: 1,
    });
    expect(getVisibleRegion(camera, SIZE).maxY).toBe(47);
  });
});

it("keeps the field position between two pinching fingers", () => {
  const before = [
    { x: 380, y: 200 },
    { x: 420, y: 200 },
  ];
  const after = [
    { x: 360, y: 200 },
    { x: 440, y: 200 },
  ];
  const camera = followPointers(CAMERA, LIMITS, before, after);
  expect(camera.scale).toBe(20);
  expect(toFieldPoint(camera, SIZE, { x: 400, y: 200 })).toEqual({ x: 10, y: 3 });
});
