import * as fc from "fast-check";

import { findFormationProblems } from "@/src/domain/alignment/formation-legality";
import { flipCard } from "@/src/domain/card/flip-card";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import {
  applyModifier,
  FORMATION_MODIFIERS,
} from "@/src/domain/play-calls/drawing/formation-modifiers";
import { drawMeaning } from "@/src/domain/play-calls/meanings";
import { parseCall } from "@/src/domain/play-calls/parse-call";
import { suggestSpellings } from "@/src/domain/play-calls/suggestions";
import { getAliasMeaning, listAliasTargets } from "@/src/domain/play-calls/term-aliases";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import { buildTypedCard, drawText, PRESET_CONTEXT } from "@/test-support/call-fixtures";

function getPosition(card, slotId) {
  const { x, y } = card.players.find((player) => player.slotId === slotId);
  return [x, y];
}

function listLines(card, slotId) {
  return card.lines.filter((line) => line.playerSlotId === slotId);
}

function listPresetKeys(card, slotId) {
  return listLines(card, slotId).map((line) => line.presetKey);
}

it("draws the name of every preset card as that card", () => {
  for (const preset of listPresetCards()) {
    const card = buildPresetCard(preset, PRESET_CATALOG);
    expect(drawText(card.name)).toEqual({ ...card, tags: [], callKey: expect.any(String) });
  }
});

describe("modifiers", () => {
  it.each([
    ["Trips Tight Rt", { X: [-8.5, -1], Y: [8.5, -2.5], H: [11, -2.5], Z: [13.5, -1] }],
    ["Doubles Wide Rt", { X: [-23, -1], H: [-17, -2.5] }],
    ["Trips Bunch Lt", { Z: [-10.5, -1], H: [-12, -2.5], Y: [-9, -2.5] }],
    ["Doubles Stack Rt", { Z: [15, -1], Y: [15, -3] }],
    ["Trey Off Rt", { Y: [5.5, -2.5], Z: [19, -1] }],
    ["Trey Flex Rt", { Y: [9.5, -1] }],
    ["Gun Pro Rt", { Q: [0, -5], R: [-2, -5], F: [2, -5] }],
    ["Pistol Trips Rt", { Q: [0, -4.5], R: [0, -7.5] }],
    ["Under Doubles Rt", { Q: [0, -2.5], R: [0, -7] }],
  ])("aligns %s", (text, positions) => {
    const card = drawText(text);
    const slotIds = Object.keys(positions);
    expect(slotIds.map((slotId) => getPosition(card, slotId))).toEqual(Object.values(positions));
  });

  it("keeps every preset formation legal under every modifier that fits it", () => {
    const problems = PRESET_CATALOG.formations.flatMap(({ name, players }) =>
      Object.keys(FORMATION_MODIFIERS).flatMap((id) =>
        findFormationProblems(applyModifier(players, id) ?? players).map(
          ({ message }) => `${name} ${id}: ${message}`,
        ),
      ),
    );
    expect(problems).toEqual([]);
  });

  it("aligns the defense to the modified formation", () => {
    const corners = drawText("Doubles Wide Rt vs Over Cover 2").players.filter(
      ({ role }) => role === "cornerback",
    );
    expect(corners.map(({ x }) => Math.abs(x))).toEqual([24, 24]);
  });

  it("fits the play to the modified formation", () => {
    expect(drawText("Pro Rt Zone Read Rt").conceptId).toBeUndefined();
    expect(drawText("Gun Pro Rt Zone Read Rt").conceptId).toBe("zone-read");
  });
});

describe("assignments", () => {
  it("gives a player his own route in place of the concept's", () => {
    expect(listPresetKeys(drawText("Trips Rt Flood X Post"), "X")).toEqual(["route:post"]);
  });

  it("gives a player his own route in place of his block", () => {
    expect(listPresetKeys(drawText("Trips Rt IZ Rt X Slant"), "X")).toEqual(["route:slant"]);
  });

  it("starts a route at the end of its player's motion", () => {
    const lines = listLines(drawText("Doubles Rt H Across Verts"), "H");
    const { x, y } = lines.find(({ kind }) => kind === "motion").points.at(-1);
    expect(lines.find(({ kind }) => kind === "route").points[0]).toEqual({ x, y });
  });

  it("has the jet motion of an inside run carry out a fake", () => {
    const lines = listLines(drawText("Doubles Rt H Jet IZ Rt"), "H");
    expect(lines.map(({ kind, purpose }) => purpose ?? kind)).toEqual(["fake", "motion"]);
  });

  it("keeps the formation legal when a receiver on the line goes in motion", () => {
    const card = drawText("Trips Rt Z Jet");
    expect(findFormationProblems(card.players, card.lines)).toEqual([]);
  });

  it("draws a second pass concept on the back side", () => {
    const card = drawText("Doubles Rt Smash / Slant-Flat");
    expect(["Z", "Y", "X", "H"].flatMap((slotId) => listPresetKeys(card, slotId))).toEqual([
      "route:hitch",
      "route:corner",
      "route:slant",
      "route:flat",
    ]);
  });

  it("draws a screen to the side that is called", () => {
    expect(listPresetKeys(drawText("Doubles Rt Bubble Lt"), "H")).toEqual(["route:bubble"]);
  });

  it("draws both a play and the pressure that it faces", () => {
    const { lines } = drawText("Doubles Rt Mesh vs Nickel Over Strong Fire");
    expect(lines.map(({ kind }) => kind)).toEqual(expect.arrayContaining(["route", "blitz"]));
  });

  it("draws a call to the left as the mirror image of the call to the right", () => {
    const rightCard = drawText("Trey Off Rt H Orbit Motion Power Rt X Slant vs Okie");
    expect(drawText("Trey Off Lt H Orbit Motion Power Lt X Slant vs Okie")).toEqual(
      flipCard(rightCard),
    );
  });
});

describe("a call that needs drawing", () => {
  it("has the formation and no lines when the play does not fit", () => {
    const card = drawText("Diamond Rt Flood vs Over Cover 2");
    expect(card).toMatchObject({
      name: "Diamond Rt Flood vs 4-3 Over Cover 2",
      lines: [],
      zones: [],
    });
    expect(card.players).toHaveLength(22);
  });

  it("has only the linemen of an unknown formation", () => {
    const card = drawText("Mammoth Lt Power");
    expect(card.players.map(({ slotId }) => slotId)).toEqual(["LT", "LG", "C", "RG", "RT"]);
    expect(card).toMatchObject({ name: "Mammoth Lt Power", needsDrawing: true, lines: [] });
  });

  it("has no default in place of an unknown front", () => {
    expect(drawText("Trips Rt vs Pirate Cover 2").players).toHaveLength(11);
  });
});

it("says on the card that its front is assumed", () => {
  expect(drawText("Trips Rt vs Cover 2").notes).toBe("Front assumed: 4-3 Over");
});

it("has a picture of every play, modifier and motion that an alias can point at", () => {
  const options = ["concept", "modifier"].flatMap((kind) =>
    listAliasTargets(kind, "call", PRESET_CATALOG),
  );
  const undrawnOptions = options.filter(
    ({ target }) => !drawMeaning(getAliasMeaning(target), PRESET_CONTEXT),
  );
  expect(undrawnOptions.map(({ name }) => name)).toEqual(["Right", "Left"]);
});

describe("random text", () => {
  const entries = [...PRESET_CONTEXT.lexicon.entriesByPhrase.values()].flat();
  const kinds = [...new Set(entries.map(({ meaning }) => meaning.kind))];
  const phrasesByKind = kinds.map((kind) =>
    fc.constantFrom(
      ...entries.filter(({ meaning }) => meaning.kind === kind).map(({ text }) => text),
    ),
  );
  const noise = [
    fc.string({ unit: "binary" }),
    fc.constantFrom("\ud83c", "constructor", "__proto__"),
  ];
  const texts = fc
    .tuple(
      phrasesByKind[kinds.indexOf("formation")],
      fc.array(fc.oneof(...phrasesByKind, ...noise)),
      fc.boolean(),
    )
    .map(([formation, words, hasFormation]) => [hasFormation ? formation : "", ...words].join(" "));

  it("always gives a card that the store accepts", () => {
    const property = fc.property(texts, (text) => {
      expect(buildTypedCard(text).name).not.toBe("");
    });
    fc.assert(property, { seed: 8, numRuns: 1500 });
  });

  it("always reports an unknown word, with three suggestions at most", () => {
    const property = fc.property(texts, (text) => {
      const call = parseCall(text, PRESET_CONTEXT);
      for (const word of call.words.filter(({ entry }) => !entry)) {
        expect(call.issues).toContain(`“${word.text}” isn't a known word.`);
        expect(suggestSpellings(word, PRESET_CONTEXT).length).toBeLessThanOrEqual(3);
      }
    });
    fc.assert(property, { seed: 8, numRuns: 300 });
  });
});
