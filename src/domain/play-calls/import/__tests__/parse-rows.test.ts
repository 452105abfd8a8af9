import {
  guessMapping,
  listUnusedColumns,
  setColumnRole,
} from "@/src/domain/play-calls/import/column-mapping";
import { parseRows } from "@/src/domain/play-calls/import/parse-rows";
import { readPastedText } from "@/src/domain/play-calls/import/read-source";

import { createTable, filterTable, listColumnValues } from "@/src/domain/play-calls/import/table";
import { listVocabulary } from "@/src/domain/play-calls/import/vocabulary";
import { buildBreakdownCsv } from "@/test-support/breakdown-builder";
import { createAliasContext, parseLines, PRESET_CONTEXT } from "@/test-support/call-fixtures";

function readTable(...lines) {
  return createTable(readPastedText(lines.join("\n"))[0]);
}

function parseRow(header, line) {
  return parseLines([header, line])[0];
}

describe("columns", () => {
  it("lists the columns of a breakdown that it does not use", () => {
    const table = readTable(buildBreakdownCsv());
    const unusedColumns = listUnusedColumns(table, guessMapping(table, PRESET_CONTEXT));
    expect(unusedColumns.map(({ title }) => title).join()).toBe(
      "PLAY #,QTR,YARD LN,PLAY TYPE,RESULT,GN/LS,PERSONNEL,OPP TEAM",
    );
  });

  it.each([
    [
      ["Play,Call", "1,Trips Rt Mesh"],
      [null, "call"],
    ],
    [
      ["Play,Hash", "Trips Rt Mesh,L"],
      ["call", "hash"],
    ],
    [
      ["Formation,Call", "Trips,Mesh"],
      ["formation", "play"],
    ],
    [
      ["Hash,Look", "L,Trips Rt Mesh"],
      ["hash", "call"],
    ],
  ])("maps %j by title and content", (lines, mapping) => {
    expect(guessMapping(readTable(...lines), PRESET_CONTEXT)).toEqual(mapping);
  });

  it("moves a role that only one column can have", () => {
    expect(setColumnRole(["hash", "play", null], 2, "hash")).toEqual([null, "play", "hash"]);
  });

  it("lets several columns hold the play", () => {
    expect(setColumnRole(["play", null], 1, "play")).toEqual(["play", "play"]);
  });

  it("lists the title rows that it skips", () => {
    expect(readTable("Week 4", "", "Hash,Formation", "L,Ace").skippedRows).toEqual([
      { rowNumber: 1, cells: ["Week 4"] },
    ]);
  });
});

describe("a breakdown's own wording", () => {
  it.each([
    ["OFF FORM,MOTION,OFF PLAY,PLAY DIR", "DOUBLES RT,JET,SWEEP,L", "Doubles Rt Jet Sweep Lt"],
    ["OFF FORM,MOTION,MOTION DIR", "DOUBLES RT,ORBIT,L", "Doubles Rt Orbit Motion Lt"],
    ["OFF FORM,OFF PLAY,PLAY DIR", "PRO RT,BOOT,L", "I Pro Rt Bootleg Lt"],
    ["OFF FORM,MOTION,OFF PLAY,BLITZ", "TRIPS RT,NO,STICK,N", "Trips Rt Stick"],
    ["OFF FORM,MOTION,OFF PLAY", "TRIPS RT,NO MOTION,STICK", "Trips Rt Stick"],
  ])("reads %s of %s as %s", (header, line, name) => {
    expect(parseRow(header, line).call).toMatchObject({ name, issues: [] });
  });
});

describe("filters", () => {
  const table = readTable("ODK,OPP,FORM", "D,East,Ace", "d,West,Trey", "O,East,Pro", ",East,Bone");

  it("counts a column's values without regard to case", () => {
    expect(listColumnValues(table, 0)).toEqual([
      { value: "D", rowCount: 2 },
      { value: "O", rowCount: 1 },
      { value: "", rowCount: 1 },
    ]);
  });

  it("keeps the rows that pass every filter", () => {
    const filters = [
      { columnIndex: 0, values: ["D", ""] },
      { columnIndex: 1, values: ["EAST"] },
    ];
    expect(filterTable(table, filters).rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 5]);
  });
});

describe("directions", () => {
  const header = "HASH,OFF FORM,OFF STR,OFF PLAY,PLAY DIR";

  it.each([
    ["L,PRO,L,POWER,R", "I Pro Lt Power Rt"],
    ["L,PRO,L,POWER,WEAK", "I Pro Lt Power Rt"],
    ["R,PRO,FIELD,POWER,BOUNDARY", "I Pro Lt Power Rt"],
    ["L,TRIPS,R,FLOOD,L", "Trips Rt Flood"],
    ["L,DBLS,R,BUBBLE,L", "Doubles Rt Bubble Screen Lt"],
    ["L,DBLS,R,ZEBRA,L", "Doubles Rt ZEBRA Lt"],
  ])("reads %s as %s", (line, name) => {
    expect(parseRow(header, line).call.name).toBe(name);
  });

  it("shows a balanced formation's direction as assumed", () => {
    expect(parseRow(header, "L,DBLS,BAL,MESH,")).toMatchObject({
      formationDirection: null,
      call: { assumptions: ["No formation direction given. It is drawn to the right."] },
    });
  });

  it("flags a label and a column that disagree", () => {
    expect(parseRow(header, "L,TRIPS LT,R,MESH,").call.issues).toEqual([
      "The row gives the formation both directions.",
    ]);
  });

  it("names a hash and a direction that it cannot read", () => {
    expect(parseRow(header, "X,TRIPS,Q,MESH,").warnings).toEqual([
      "The hash “X” isn't L, M or R.",
      "The direction “Q” isn't left or right.",
    ]);
  });

  it("mirrors a file that means the defense's left", () => {
    const table = readTable(header, "L,PRO LT,,POWER,R");
    const options = { mapping: guessMapping(table, PRESET_CONTEXT), perspective: "defense" };
    expect(parseRows(table, options, PRESET_CONTEXT)).toMatchObject([
      {
        hash: "R",
        formationDirection: "right",
        playDirection: "left",
        call: { name: "I Pro Rt Power Lt" },
      },
    ]);
  });
});

describe("cells", () => {
  it.each([
    [
      "FORM,OFF PLAY,ROUTE CONCEPT,ROUTE 2",
      "DBLS RT,5 STEP,SMASH,SLANTS",
      "Doubles Rt Smash / Slants",
    ],
    ["FORM,OFF PLAY,ROUTE CONCEPT", "DBLS RT,MESH,MESH", "Doubles Rt Mesh"],
    ["FORM,LEFT CONCEPT,RIGHT CONCEPT", "DBLS RT,SMASH,LEVELS", "Doubles Rt Smash Lt / Levels Rt"],
    ["FORM,OFF PLAY,MOTION", "PRO RT,POWER LT,Z ACROSS", "I Pro Rt Z Across Power Lt"],
    ["FORM,OFF PLAY", "DBLS RT,JET", "Doubles Rt Jet Sweep Rt"],
    ["FORM,OFF PLAY", "PRO RT,JET POWER", "I Pro Rt Jet Motion Power Rt"],
    ["FORM,DEF FRONT,BLITZ", "DBLS RT,3-Apr,N/A", "Doubles Rt vs 4-3 Over"],
  ])("builds one call from %s: %s", (header, line, name) => {
    expect(parseRow(header, line).call).toMatchObject({ name, issues: [] });
  });

  it.each([
    ["DN,DIST,FORM", "3,G,ACE", "3rd & Goal"],
    ["DN,DIST,FORM", "P,10,ACE", "1st & 10"],
    ["DN,DIST,FORM", "2nd,,ACE", "2nd"],
    ["D&D,FORM", "4-1,ACE", "4th & 1"],
    ["D&D,FORM", "2-pt try,ACE", "2-pt try"],
  ])("reads the situation of %s: %s", (header, line, situation) => {
    expect(parseRow(header, line).situation).toBe(situation);
  });

  it("does not read a play's word in the coverage column as the play", () => {
    expect(parseRow("FORM,COVERAGE", "TRIPS,STICK").call.issues).toEqual([
      "“STICK” isn't a known word.",
    ]);
  });

  it("flags a row whose unquoted comma shifts its cells", () => {
    expect(parseRow("FORM,OFF PLAY", "DBLS,MESH, WHEEL").call.issues).toEqual([
      "The row has more cells than the header, so its columns may be shifted.",
    ]);
  });
});

describe("listVocabulary", () => {
  const lines = ["FORM,OFF PLAY", "TRIPS RT,ZEBRA", "MAMMOTH,IZ", "Mammoth Tight,IZ", "TRIPS,IZ"];

  function listEntries(context) {
    return listVocabulary(parseLines(lines, context)).map(({ word, rowCount, meaning }) => [
      word.text,
      rowCount,
      meaning?.id,
    ]);
  }

  it("lists each word once, unknown first and then most frequent first", () => {
    expect(listEntries(PRESET_CONTEXT)).toEqual([
      ["MAMMOTH", 2, undefined],
      ["ZEBRA", 1, undefined],
      ["IZ", 3, "inside-zone"],
      ["TRIPS", 2, "trips"],
      ["Tight", 1, "tight"],
    ]);
  });

  it("asks nothing once every word is answered", () => {
    const context = createAliasContext([
      ["formation", "mammoth", "formation", "ace"],
      ["play", "zebra", "ignored"],
    ]);
    expect(listEntries(context).filter(([, , meaningId]) => meaningId === undefined)).toEqual([]);
  });

  it("finds only the staff's code words unknown in a 500-row breakdown", () => {
    const entries = listVocabulary(parseLines([buildBreakdownCsv({ rowCount: 500 })]));
    const unknownWords = entries.filter(({ meaning }) => !meaning).map(({ word }) => word.text);
    expect(unknownWords.sort().join(" ")).toBe(
      "26 90 BLUE HOUSTON KING MAMMOTH PIRATE QUEEN ZEBRA ZIP",
    );
  });
});
