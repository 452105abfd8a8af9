import { createCallContext } from "@/src/domain/play-calls/call-context";
import { describeMeaning } from "@/src/domain/play-calls/meanings";
import { isLikelyCall, parseCall } from "@/src/domain/play-calls/parse-call";
import { replaceWord, suggestSpellings } from "@/src/domain/play-calls/suggestions";
import { drawText, PRESET_CONTEXT } from "@/test-support/call-fixtures";
import { createCatalogOf, createCustomDocument } from "@/test-support/custom-documents";

function parseText(text, context = PRESET_CONTEXT) {
  return parseCall(text, context);
}

function createRenameContext(targetKind, targetId, displayName) {
  return createCallContext(
    createCatalogOf({ kind: "termOverride", targetKind, targetId, displayName }),
  );
}

describe("vocabulary", () => {
  it("says what each word was taken as", () => {
    const { words } = parseText("Trips Rt Flood vs 4-3 Over Cover 3");
    const readings = words.map(({ text, entry }) => {
      const { kindLabel, name } = describeMeaning(entry.meaning, PRESET_CONTEXT);
      return [text, kindLabel, name];
    });
    expect(readings).toEqual([
      ["Trips", "Formation", "Trips"],
      ["Rt", "Direction", "Right"],
      ["Flood", "Play", "Flood"],
      ["vs", "Versus", "Versus"],
      ["4-3 Over", "Front", "4-3 Over"],
      ["Cover 3", "Coverage", "Cover 3 Sky"],
    ]);
  });

  it.each([
    ["dbls l iz r", "Doubles Lt Inside Zone Rt"],
    [
      "Deuces Right OZ Left v 33 Stack Cov 3",
      "Doubles Rt Outside Zone Lt vs 3-3 Stack Cover 3 Sky",
    ],
    ["Pro Lt Stretch Weak vs Okie C3", "I Pro Lt Outside Zone Rt vs 3-4 Okie Cover 3 Sky"],
    ["Bone Rt Veer Lt vs Bear 2 Man", "Wishbone Rt Veer Lt vs 4-3 Bear 46 Cover 2 Man"],
    ["Over 3 vs Trips Lt", "4-3 Over Cover 3 Sky vs Trips Lt"],
    ["I Rt Twins Iso Lt", "I Twins Rt Iso Lt"],
    ["Doubles Rt H Jet Sweep Rt", "Doubles Rt Jet Sweep Rt"],
    ["11 Trips Rt Flood", "11 Trips Rt Flood"],
    ["12 Personnel Ace Rt Duo Rt", "Ace Rt Duo Rt"],
    ["Trips R Stick", "Trips Rt Stick"],
    ["Trips Rt R Stick", "Trips Rt R Stick"],
    ["Trips Rt Under Flood", "Under Trips Rt Flood"],
    ["Trips Rt Flood Under", "Trips Rt Flood vs 4-3 Under"],
    ["Trips Rt Under Cover 2", "Trips Rt vs 4-3 Under Cover 2"],
    ["Bunch Pistol Lt", "Pistol Bunch Lt"],
    ["Gun Trips Rt", "Trips Rt"],
    ["Trey Y Off Rt", "Trey Off Rt"],
    ["PAT", "Field Goal / PAT"],
  ])("reads %s as %s", (text, name) => {
    expect(parseText(text)).toMatchObject({ name, issues: [] });
  });

  it("reads a rename in place of the preset that has that name", () => {
    const context = createRenameContext("formation", "trey", "Trips");
    expect(parseText("Trips Rt", context).parts.formationId).toBe("trey");
  });

  it("writes a default name in the team's terminology", () => {
    const context = createRenameContext("coverage", "cover-2", "Blue");
    expect(parseText("Over C2", context).name).toBe("4-3 Over Blue");
  });

  it("reads a custom formation's name", () => {
    const custom = createCustomDocument("formation", drawText("Trey Rt"), { name: "Águila 9" });
    const context = createCallContext(createCatalogOf(custom));
    expect(drawText("aguila 9 lt mesh", context)).toMatchObject({
      formationId: "custom",
      conceptId: "mesh",
      flipped: true,
    });
  });
});

describe("issues", () => {
  it.each([
    ["Mammoth Lt Power", "“Mammoth” isn't a known word."],
    ["Trips Rt 22 Smoke", "“22 Smoke” isn't a known word."],
    ["Trips Rt 22\ud83cZebra", "“22 Zebra” isn't a known word."],
    ["Trips Rt Flood 3", "“3” isn't a known word."],
    ["Trips Rt Ace", "“Ace” conflicts with an earlier part of the call."],
    ["Trips Rt Lt", "“Lt” conflicts with an earlier part of the call."],
    ["Pro Rt Power Iso", "“Iso” conflicts with an earlier part of the call."],
    ["Diamond Rt Flood", "Flood can't be run from Diamond Rt."],
    ["Trey Rt Buck Lt", "Buck Sweep can't be run to the left from Trey Rt."],
    ["Trips Rt Mesh Flood", "Flood can't be run to the left from Trips Rt."],
    ["Doubles Rt Bunch", "Bunch doesn't fit Doubles Rt."],
    ["Trips Rt Tight Wide", "Wide doesn't fit Trips Rt."],
    ["Trips Rt U Post", "Trips Rt has no U who can run a route."],
    ["Trips Rt X Jet", "X can't run Jet motion from Trips Rt."],
    ["Doubles Rt Y Orbit Jet Sweep Rt", "Jet Sweep already has H in motion."],
    ["Power Rt", "The call has no formation."],
    ["Empty Rt 5 Step", "“5 Step” names no routes."],
    ["Nickel Over Strong Fire Cover 2", "Strong Fire isn't played with Cover 2."],
    ["Trips Spread Punt", "Spread Punt has its own unit, so the rest of the call isn't drawn."],
  ])("reports %s", (text, issue) => {
    expect(parseText(text)).toMatchObject({ issues: [issue], needsDrawing: true });
  });

  it("reports the end of a text that is too long to be a call", () => {
    expect(parseText(`Trips Rt${" ".repeat(200)}Flood`).issues).toEqual([
      "“…” isn't a known word.",
    ]);
  });
});

describe("assumptions", () => {
  it.each([
    ["Trips Flood", "No formation direction given. It is drawn to the right."],
    ["Trips Flood Lt", "No formation direction given. It is drawn to the left."],
    ["Pro Lt Power", "No play direction given. Power is drawn to the left."],
    ["Trips Rt vs Nickel", "“Nickel” is taken as Nickel Over."],
    ["Trips Rt vs Cover 2", "No front given. It is drawn as 4-3 Over."],
    ["Doubles Rt Orbit", "No player given. H runs the Orbit motion."],
    ["Doubles Rt Z Jet", "Z is drawn off the line, so that he can go in motion."],
  ])("states the default of %s", (text, assumption) => {
    expect(parseText(text)).toMatchObject({ assumptions: [assumption], needsDrawing: false });
  });
});

describe("suggestSpellings", () => {
  function listSuggestions(text) {
    const word = parseText(text).words.find(({ entry }) => !entry);
    return suggestSpellings(word, PRESET_CONTEXT).map((suggestion) => suggestion.text);
  }

  it.each([
    ["Trips Rt Floood", ["Flood"]],
    ["Trips vs Okei", ["Okie"]],
    ["Deuce Rt Flud", ["Flood"]],
    ["Wishb", ["Wishbone"]],
    ["Mammoth", []],
  ])("suggests for %s", (text, suggestions) => {
    expect(listSuggestions(text)).toEqual(suggestions);
  });

  it("replaces only the misspelled word", () => {
    const text = "Trips Floood vs Over";
    const word = parseText(text).words[1];
    const [suggestion] = suggestSpellings(word, PRESET_CONTEXT);
    expect(replaceWord(text, word, suggestion)).toBe("Trips Flood vs Over");
  });
});

describe("isLikelyCall", () => {
  it.each(["Trips", "Trips Floood", "Mammoth Lt Power", "Cover 3", "Shield Punt"])(
    "accepts %s",
    (text) => {
      expect(isLikelyCall(parseText(text))).toBe(true);
    },
  );

  it.each(["", "power", "red zone", "week 4 goal line"])("takes “%s” as a search", (text) => {
    expect(isLikelyCall(parseText(text))).toBe(false);
  });
});
