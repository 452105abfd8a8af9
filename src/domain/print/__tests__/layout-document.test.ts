import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { assignCallNumbers, listCallKeys } from "@/src/domain/print/band-calls";
import { layoutDocument } from "@/src/domain/print/layout-document";
import { DEFAULT_PRINT_OPTIONS } from "@/src/domain/print/print-options";
import {
  createCardsSource,
  createPlaybookSource,
  createScriptSource,
} from "@/src/domain/print/print-source";
import { renderPrintHtml } from "@/src/domain/print/render-html";
import { createTestCard } from "@/test-support/drawing-fixtures";

const CARDS = Array.from({ length: 120 }, (_, index) =>
  createTestCard({ id: `card-${index}`, name: `Play ${index}` }),
);
const CARDS_BY_ID = new Map(CARDS.map((card) => [card.id, card]));
const LONGEST_NOTES = "Stay square. ".repeat(153).trim();

function createScript(rowCount, rowOverrides) {
  const rows = CARDS.slice(0, rowCount).map((card) => ({
    cardId: card.id,
    hash: "L",
    situation: "3rd & 4",
    notes: "On two",
    ...rowOverrides,
  }));
  return createScriptSource({ name: "Tuesday", rows }, CARDS_BY_ID, PRESET_CATALOG);
}

function createPlaybook() {
  const sections = [
    { title: "Runs", cardIds: CARDS.slice(0, 5).map(({ id }) => id) },
    { title: "Empty", cardIds: ["missing"] },
    { title: "Passes", cardIds: ["card-9"] },
  ];
  return createPlaybookSource({ name: "Varsity", sections }, CARDS_BY_ID, PRESET_CATALOG);
}

function layoutSource(source, options, storedNumbers = {}) {
  return layoutDocument({
    source,
    options: { ...DEFAULT_PRINT_OPTIONS, ...options },
    callNumbers: assignCallNumbers(listCallKeys(source), storedNumbers),
    libraryCards: CARDS,
  });
}

function layoutCard(overrides, options) {
  return layoutSource(createCardsSource([createTestCard(overrides)], PRESET_CATALOG), options);
}

function layoutBands(source, overrides, options) {
  const wristband = { ...DEFAULT_PRINT_OPTIONS.wristband, copyCount: 1, ...overrides };
  return layoutSource(source, { format: "wristband", wristband, ...options });
}

function listTexts(page) {
  return page.filter(({ type }) => type === "text").map(({ text }) => text);
}

function findText(page, text) {
  return page.find((element) => element.text === text);
}

function listDiagrams(page) {
  return page.filter(({ type }) => type === "diagram");
}

describe("card pages", () => {
  it.each([
    [1, [1, 1, 1, 1, 1]],
    [2, [2, 2, 1]],
    [4, [4, 1]],
  ])("puts five cards on pages of %d", (cardsPerPage, expectedCounts) => {
    const { pages } = layoutSource(createScript(5), { cardsPerPage });
    expect(pages.map((page) => listDiagrams(page).length)).toEqual(expectedCounts);
  });

  it("uses A4 in portrait for two a page", () => {
    const { pageSize } = layoutSource(createScript(1), { cardsPerPage: 2, paper: "a4" });
    expect(pageSize).toEqual({ width: 595, height: 842 });
  });

  it("shows a script row's number, situation and notes, but never our call", () => {
    const [page] = layoutSource(createScript(1, { ownCall: "Bear Zero" })).pages;
    expect(listTexts(page)).toEqual([
      "1",
      "Play 0",
      "3rd & 4",
      "· L",
      "On two",
      "Tuesday",
      "Page 1 of 1",
    ]);
  });

  it("puts the ball on the row's hash", () => {
    expect(listDiagrams(layoutSource(createScript(1)).pages[0])[0].options.hash).toBe("L");
  });

  it.each([true, false])("follows a card's own card info option (%s)", (cardInfo) => {
    const fieldOptions = { ...DEFAULT_FIELD_OPTIONS, cardInfo };
    const [page] = layoutCard({ formationId: "trips", fieldOptions }).pages;
    expect(listTexts(page).includes("10 Personnel · Trips")).toBe(cardInfo);
  });

  it("prints 2,000 characters of notes in full at four a page", () => {
    const [page] = layoutCard({ notes: LONGEST_NOTES }).pages;
    expect(listTexts(page).join(" ")).toContain(LONGEST_NOTES);
  });

  it("sets a list of short assignments in columns, at the full size", () => {
    const notes = "X: go\nY: dig\nZ: out\nH: flat\nR: check\nQ: 5 steps";
    const [page] = layoutCard({ notes }).pages;
    expect(findText(page, "H: flat")).toMatchObject({
      y: findText(page, "X: go").y,
      fontSize: 8.5,
    });
  });

  it("gives long notes at most a third of a card at one a page", () => {
    const [page] = layoutCard({ notes: LONGEST_NOTES }, { cardsPerPage: 1 }).pages;
    expect(listDiagrams(page)[0].box.height).toBeGreaterThan(300);
  });

  it("gives a long down and distance the width that a short name leaves", () => {
    const situation = "4th & goal from the 3, no timeouts";
    const [page] = layoutSource(createScript(1, { situation })).pages;
    expect(findText(page, situation).fontSize).toBe(12);
  });

  it("prints markup in a name as text", () => {
    expect(renderPrintHtml(layoutCard({ name: '<b>&"' }))).toContain(
      ">&lt;b&gt;&amp;&quot;</text>",
    );
  });
});

describe("playbooks", () => {
  it("starts with a cover and contents, and each section on its own page", () => {
    const { pages } = layoutSource(createPlaybook());
    expect(pages.map((page) => listTexts(page)[0])).toEqual([
      "PLAYBOOK",
      "Contents",
      "Runs",
      "Runs",
      "Passes",
    ]);
  });

  it("lists each section and card with its page number", () => {
    expect(listTexts(layoutSource(createPlaybook()).pages[1]).join("|")).toContain(
      "Runs|3|Play 0|3|Play 1|3|Play 2|3|Play 3|3|Play 4|4|Passes|5|Play 9|5",
    );
  });

  it("leaves out the cover and contents on request", () => {
    expect(layoutSource(createPlaybook(), { hasCover: false }).pages).toHaveLength(3);
  });
});

describe("script sheet", () => {
  it("shows our call with its band number", () => {
    const source = createScript(1, { ownCall: "Bear Zero" });
    const [page] = layoutSource(source, { format: "sheet" }, { "call:bear zero": 12 }).pages;
    expect(listTexts(page).join("|")).toContain("1|L|3rd & 4|Play 0|Bear Zero|12|On two");
  });

  it("repeats the title and the column names on each page", () => {
    const { pages } = layoutSource(createScript(13), { format: "sheet" });
    expect(pages.map((page) => listTexts(page).slice(0, 4).join("|"))).toEqual([
      "Tuesday|13 plays|#|Hash",
      "Tuesday|13 plays|#|Hash",
    ]);
  });

  it("leaves out the diagrams on request", () => {
    const [page] = layoutSource(createScript(3), {
      format: "sheet",
      hasSheetDiagrams: false,
    }).pages;
    expect(listDiagrams(page)).toEqual([]);
  });

  it("widens the column for a long down and distance", () => {
    const source = createScript(1, { situation: "3rd & 12, red zone" });
    expect(listTexts(layoutSource(source, { format: "sheet" }).pages[0])).toContain(
      "3rd & 12, red zone",
    );
  });

  it("prints long notes in full", () => {
    const [page] = layoutSource(createScript(1, { notes: LONGEST_NOTES }), {
      format: "sheet",
    }).pages;
    expect(listTexts(page).join(" ")).toContain(LONGEST_NOTES);
  });
});

describe("wristbands", () => {
  it("spreads the calls evenly over the panels", () => {
    const [page] = layoutBands(createScript(3), { panelCount: 2 }).pages;
    expect(listTexts(page).join("|")).toContain("1 of 2|1|Play 0|2|Play 1|Tuesday|2 of 2|3|Play 2");
  });

  it("uses all three panels for four calls", () => {
    const [page] = layoutBands(createScript(4), { panelCount: 3 }).pages;
    expect(listTexts(page).join("|")).toContain("3 of 3|4|Play 3");
  });

  it("prints a short call no larger than the usual call of its panel", () => {
    const source = createScript(3);
    const calls = [
      "Iso",
      "Singleback Rt Counter Lt vs Nickel Over",
      "Singleback Lt Counter Rt vs Nickel Over",
    ];
    source.sections[0].entries.forEach((entry, index) => (entry.ownCall = calls[index]));
    const [page] = layoutBands(source, { panelCount: 1, widthInches: 2 }).pages;
    const longCallLine = page.find(({ text }) => text?.startsWith("Singleback"));
    expect(findText(page, "Iso").fontSize).toBe(longCallLine.fontSize);
  });

  it("spells out a long call that has no diagram", () => {
    const ownCall = "Over Cobra Fire Zone Check Palms to Trips Alert Screen";
    const source = createScript(6);
    source.sections[0].entries[0].ownCall = ownCall;
    const [page] = layoutBands(source, { content: "diagrams" }).pages;
    expect(listTexts(page).join(" ")).toContain(ownCall);
  });

  it("fits four adult inserts on a page", () => {
    const { pages } = layoutBands(createScript(1), { content: "diagrams", copyCount: 5 });
    expect(pages.map((page) => listDiagrams(page).length)).toEqual([4, 1]);
  });

  it("prints each panel once for every band, across pages", () => {
    const { pages } = layoutBands(createScript(3), { panelCount: 3, copyCount: 6 });
    const calls = pages.map((page) =>
      listTexts(page)
        .join()
        .match(/(?<=Play )\d/g)
        .join(""),
    );
    expect(calls).toEqual(["0120", "1201", "2012", "0120", "12"]);
  });

  it.each(["letter", "a4"])("fits the largest insert on %s paper", (paper) => {
    const { pages } = layoutBands(createScript(1), { widthInches: 7, heightInches: 5 }, { paper });
    expect(pages).toHaveLength(1);
  });

  it("makes no band that would leave out a call", () => {
    expect(layoutBands(createScript(120)).pages).toEqual([]);
  });

  it("makes no band that would cut a call short", () => {
    const source = createScript(6);
    source.sections[0].entries[0].ownCall = "Trips Rt Z Jet Power Read Bubble Check With Me";
    expect(layoutBands(source, { widthInches: 1.5, heightInches: 1 }).pages).toEqual([]);
  });
});
