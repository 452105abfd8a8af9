import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import { buildPlannedCard, planImport } from "@/src/domain/play-calls/import/import-plan";
import { listScriptItems, selectTopItems } from "@/src/domain/play-calls/import/script-items";
import { buildBreakdownCsv } from "@/test-support/breakdown-builder";
import {
  buildTypedCard,
  parseLines,
  PRESET_CONTEXT,
  readSample,
} from "@/test-support/call-fixtures";
import { completeDocument } from "@/test-support/fakes/sample-documents";

const SAMPLE_LINES = [readSample("breakdown.csv").toString()];

function listItems(lines, grouping = "everyRow", mergesMirrorImages = false) {
  return listScriptItems(parseLines(lines), { grouping, mergesMirrorImages }, PRESET_CONTEXT);
}

function createPlan(items, cards = []) {
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  return planImport({ items, cards, scriptName: "Week 4", createId }, PRESET_CONTEXT);
}

function buildDocuments(plan) {
  const cards = plan.newCards.map((card) =>
    buildPlannedCard(card, DEFAULT_FIELD_OPTIONS, PRESET_CONTEXT),
  );
  return [plan.script, ...cards].map((document) => completeDocument(document));
}

describe("listScriptItems", () => {
  const lines = [
    "HASH,FORM,OFF PLAY,FRONT",
    "M,,,",
    "L,PRO RT,POWER LT,OVER",
    "L,TRIPS RT,FLOOD,OVER",
    "R,TRIPS LT,FLOOD,OVER",
    "R,TRIPS LT,FLOOD,OKIE",
  ];

  function summarizeItems(items) {
    return items.map(({ call, rows, hash }) => [call.name, rows.length, hash]);
  }

  it("counts the distinct calls of the scouted side, the most frequent first", () => {
    expect(summarizeItems(listItems(lines, "distinctCalls"))).toEqual([
      ["Trips Lt Flood", 2, "R"],
      ["I Pro Rt Power Lt vs 4-3 Over", 1, "L"],
      ["Trips Rt Flood vs 4-3 Over", 1, "L"],
      ["No Call", 1, "M"],
    ]);
  });

  it("merges mirror images under the more frequent direction", () => {
    expect(summarizeItems(listItems(lines, "distinctCalls", true))[0]).toEqual([
      "Trips Lt Flood",
      3,
      "R",
    ]);
  });

  it("does not merge a run to the strength with the run away from it", () => {
    expect(listItems(["Pro Rt Power Rt", "Pro Lt Power Rt"], "distinctCalls", true)).toHaveLength(
      2,
    );
  });

  it("counts a defense's calls whatever the formation", () => {
    const items = listItems(["Over C2 vs Trips Lt", "Over C2 vs Ace Rt"], "distinctCalls");
    expect(summarizeItems(items)).toEqual([["4-3 Over Cover 2", 2, "M"]]);
  });

  it("does not flag a call for an unknown word of the other side", () => {
    const [item] = listItems(["Trips Rt Flood vs Pirate"], "distinctCalls");
    expect(item.call).toMatchObject({ name: "Trips Rt Flood", needsDrawing: false });
  });

  it.each(["everyRow", "distinctCalls"])(
    "accounts for every row of a breakdown in %s",
    (grouping) => {
      const items = listItems([buildBreakdownCsv({ rowCount: 300 })], grouping, true);
      expect(new Set(items.flatMap(({ rows }) => rows)).size).toBe(300);
    },
  );

  it("selects the top items that have a call", () => {
    expect(selectTopItems(listItems(lines), 2)).toEqual([3, 4]);
  });
});

describe("planImport", () => {
  it("gives each row its hash and situation, and equal calls one card", () => {
    const { script } = createPlan(listItems(SAMPLE_LINES).slice(1));
    expect(
      script.rows.map(({ seq, cardId, hash, situation }) => [seq, cardId, hash, situation]),
    ).toEqual([
      [1, "id-1", "L", "1st & 10"],
      [2, "id-2", "L", "2nd & 6"],
      [3, "id-3", "R", "3rd & 6"],
      [4, "id-4", "M", "1st & 10"],
      [5, "id-1", "M", "1st & 10"],
    ]);
  });

  it("leaves a reused card out of what Undo deletes", () => {
    const plan = createPlan(listItems(["Trips Rt Flood", "Ace Lt"]), [
      buildTypedCard("Trips Rt Flood"),
    ]);
    expect(plan.reusedCardIds).toEqual(["card-1"]);
    expect(plan.createdIds).toEqual([plan.script.id, plan.script.rows[1].cardId]);
  });

  it("does not put a row whose directions disagree on a finished card", () => {
    const { newCards } = createPlan(listItems(["FORM,OFF STR", "TRIPS LT,L", "TRIPS LT,R"]));
    expect(newCards.map(({ call }) => call.needsDrawing)).toEqual([false, true]);
  });

  it("cuts a note to the length that a script row holds", () => {
    const { script } = createPlan(listItems(["FORM,NOTES", `ACE,${"x".repeat(600)}`]));
    expect(script.rows[0].notes).toHaveLength(500);
  });

  it("creates no card when a 300-row breakdown is imported again", () => {
    const items = listItems([buildBreakdownCsv({ rowCount: 300, columnCount: 30 })]);
    const [, ...cards] = buildDocuments(createPlan(items));
    const secondPlan = createPlan(items, cards);
    expect(secondPlan.newCards).toEqual([]);
    expect(secondPlan.reusedCardIds).toHaveLength(cards.length);
  });
});
