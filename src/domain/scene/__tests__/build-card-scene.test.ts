import * as fc from "fast-check";

import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { buildCardScene } from "@/src/domain/scene/build-card-scene";
import { flattenScene } from "@/src/domain/scene/flatten-scene";
import { renderSceneSvg, renderThumbnailSvg } from "@/src/domain/scene/render-svg";
import {
  createTestCard,
  createTestLine,
  createTestPlayer,
  createTestZone,
} from "@/test-support/drawing-fixtures";

const BLACK = "#1E232C";

function listTexts(primitives) {
  return primitives.filter(({ type }) => type === "text").map(({ text }) => text);
}

function buildMarker(overrides, options) {
  const card = createTestCard({ players: [createTestPlayer({ x: 0, y: -5, ...overrides })] });
  return buildCardScene(card, options).players[0].primitives;
}

function buildLine(overrides, options) {
  const card = createTestCard({ lines: [createTestLine(overrides)] });
  return buildCardScene(card, options).lines[0].primitives;
}

function buildField(overrides) {
  const fieldOptions = { ...DEFAULT_FIELD_OPTIONS, ...overrides };
  const viewport = { minX: -26, maxX: 26, minY: -8, maxY: 18 };
  return buildCardScene(createTestCard({ fieldOptions }), { viewport }).field;
}

describe("markers", () => {
  it("draws the center as a blank, hollow square", () => {
    expect(buildMarker({ role: "center", letter: "C", color: BLACK })).toEqual([
      {
        type: "path",
        d: "M-31 169h61v61h-61z",
        style: { fill: "#FFFFFF", stroke: BLACK, strokeWidth: 5 },
      },
    ]);
  });

  it("shows a lineman's letter once the coach has changed it", () => {
    expect(listTexts(buildMarker({ role: "guard", letter: "PG" }))).toEqual(["PG"]);
  });

  it("fills a black defender and sets his letter in white", () => {
    const [circle, letter] = buildMarker({ team: "defense", color: BLACK });
    expect([circle.style.fill, letter.fill]).toEqual([BLACK, "#FFFFFF"]);
  });

  it("sets the letter in ink on a light color", () => {
    expect(buildMarker({ color: "#FDE047" })[1].fill).toBe(BLACK);
  });

  it("shows the letter and the number, also when it is 0", () => {
    expect(listTexts(buildMarker({ number: 0 }))).toEqual(["X", "0"]);
  });

  it.each([
    ["left", "M0 166a34 34 0 0 0 0 68z"],
    ["right", "M0 166a34 34 0 0 1 0 68z"],
  ])("shades the %s half", (shaded, expectedPath) => {
    expect(buildMarker({ shaded })[1].d).toBe(expectedPath);
  });

  it("shrinks two markers that are 1.5 yards apart until they only touch", () => {
    const players = [createTestPlayer({ x: 0 }), createTestPlayer({ slotId: "Y", x: 1.5 })];
    const scene = buildCardScene(createTestCard({ players }));
    expect(scene.players[0].primitives[0].d).toMatch(/^M-28 40a28 28 /);
  });
});

describe("lines", () => {
  it("ends a block with a bar across the line", () => {
    expect(buildLine({ kind: "block", end: "tee" })[1].d).toBe("M-743 -480 -697 -480");
  });

  it("curves through a point that is not a corner", () => {
    const points = [
      { x: 0, y: 0 },
      { x: 0, y: 6, isCorner: false },
      { x: 8, y: 6 },
    ];
    expect(buildLine({ points, end: "none" })[0].d).toBe(
      "M0 0C0 0 -64 -192 0 -240C85 -304 320 -240 320 -240",
    );
  });

  it("draws a motion as a zigzag", () => {
    const points = [
      { x: 0, y: 0 },
      { x: 3, y: 0 },
    ];
    expect(buildLine({ kind: "motion", end: "none", points })[0].d).toBe(
      "M0 0 48 -11 68 11 88 -11 108 11 120 0",
    );
  });

  it("gives each kind and purpose its own appearance in black and white", () => {
    const lines = [
      ...["route", "coverage", "blitz", "stunt", "motion"].map((kind) => ({ kind })),
      { kind: "block", end: "tee" },
      { purpose: "carry" },
      { purpose: "fake", style: "dashed" },
      { purpose: "ballFlight", style: "dashed" },
    ];
    const appearances = lines.map((line) =>
      JSON.stringify(buildLine(line, { isBlackAndWhite: true })),
    );
    expect(new Set(appearances).size).toBe(9);
  });

  it("draws nothing for a line whose points coincide", () => {
    expect(
      buildLine({
        points: [
          { x: 1, y: 1 },
          { x: 1, y: 1 },
        ],
      }),
    ).toEqual([]);
  });
});

describe("zones", () => {
  it.each([
    [19, "#114F99"],
    [7, "#F59E0B"],
  ])("fills a zone at depth %d with %s in the scout-defense view too", (cy, expectedFill) => {
    const card = createTestCard({ zones: [createTestZone({ cy })] });
    const scene = buildCardScene(card, { isScoutDefense: true });
    expect(scene.zones[0].primitives[0].style.fill).toBe(expectedFill);
  });
});

describe("field", () => {
  it("numbers the yard lines from a ball on the 35", () => {
    expect(listTexts(buildField())).toEqual(["3 0", "3 0", "4 0", "4 0", "5 0", "5 0"]);
  });

  it("keeps only the line of scrimmage when every marking is off", () => {
    const field = buildField({ hashMarks: false, yardLines: false, numbers: false });
    expect(field.map(({ d }) => d)).toEqual(["M-1040 0h2080"]);
  });

  it("puts the pro hash marks 3.08 yards from the middle", () => {
    const [hashMarks] = buildField({ numbers: false, hashLevel: "pro" });
    expect(hashMarks.d).toBe("M-123 -722v1042M123 -722v1042");
  });
});

describe("viewport", () => {
  it("crops a short play more tightly than a deep one", () => {
    const deepLine = createTestLine({
      points: [
        { x: -18, y: -1 },
        { x: -18, y: 30 },
      ],
    });
    const widths = [[], [deepLine]].map(
      (lines) => buildCardScene(createTestCard({ lines }), { aspectRatio: 2 }).viewBox.width,
    );
    expect(widths).toEqual([1196, 2744]);
  });

  it("never clips a marker, at any hash, rotation or aspect ratio", () => {
    const position = fc.record({
      x: fc.integer({ min: -26, max: 26 }),
      y: fc.integer({ min: -20, max: 45 }),
    });
    const options = fc.record({
      aspectRatio: fc.double({ min: 0.5, max: 4, noNaN: true }),
      hash: fc.constantFrom("L", "M", "R"),
      isScoutDefense: fc.boolean(),
    });
    const property = fc.property(
      fc.array(position, { maxLength: 22 }),
      options,
      (positions, sceneOptions) => {
        const players = positions.map((point, index) =>
          createTestPlayer({ ...point, slotId: `slot-${index}` }),
        );
        const scene = buildCardScene(createTestCard({ players }), sceneOptions);
        const { x, y, width, height } = scene.viewBox;
        return scene.players.every(
          ({ primitives: [, letter] }) =>
            Math.min(letter.x - x, x + width - letter.x, letter.y - y, y + height - letter.y) >= 40,
        );
      },
    );
    expect(fc.check(property, { seed: 7 }).counterexample).toBeNull();
  });
});

describe("views", () => {
  it("rotates the scout-defense view without mirroring it or turning its text", () => {
    const [, letter] = buildMarker({ x: -18, y: -1 }, { isScoutDefense: true });
    expect(letter).toEqual({
      type: "text",
      text: "X",
      x: 720,
      y: -21,
      fontSize: 53,
      fill: "#FFFFFF",
    });
  });

  it("uses no player or zone color in black and white", () => {
    const scene = buildCardScene(createTestCard({ zones: [createTestZone()] }), {
      isBlackAndWhite: true,
    });
    const colors = new Set(renderSceneSvg(scene).match(/#[0-9A-F]{6}/g));
    expect([...colors].sort()).toEqual([BLACK, "#D1D5DB", "#E5E7EB", "#FFFFFF"]);
  });

  it("shows no text but player letters in a thumbnail", () => {
    const card = createTestCard({
      players: [createTestPlayer({ number: 88 })],
      zones: [createTestZone()],
    });
    expect(listTexts(flattenScene(buildCardScene(card, { variant: "thumbnail" })))).toEqual(["X"]);
  });

  it("merges the markers of one color into one path in a thumbnail", () => {
    const players = [-9, 0, 9].map((x) => createTestPlayer({ slotId: `slot-${x}`, x }));
    const svg = renderThumbnailSvg(createTestCard({ players, lines: [] }));
    expect(svg.match(/fill="#114F99"/g)).toHaveLength(1);
  });

  it("escapes a letter in the SVG string", () => {
    const card = createTestCard({ players: [createTestPlayer({ letter: "<&" })] });
    expect(renderThumbnailSvg(card)).toContain(">&lt;&amp;</text>");
  });
});
