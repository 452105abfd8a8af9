import * as fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

/** Model-written values in the vocabulary of a Hudl breakdown. A repeated value is more frequent. */
const COLUMN_VALUES = {
  ODK: "D|D|D|D|O|O|K",
  QTR: "1|2|3|4",
  DN: "0|1|1|2|2|3|4",
  DIST: "10|10|10|7|6|3|1|12",
  HASH: "L|L|R|R|M",
  "YARD LN": "-25|-38|45|22|8",
  "PLAY TYPE": "Run|Run|Pass",
  RESULT: "Rush|Complete|Incomplete|Sack|Rush, TD|Penalty",
  "GN/LS": "0|3|4|-2|11|27",
  PERSONNEL: "10|11|11|12|21",
  "OFF FORM":
    "DBLS|DBLS|DOUBLES|TRIPS|TRIPS|TRIPS TIGHT|TREY|TREY OFF|PRO|TWINS|ACE|BUNCH|EMPTY|" +
    "DBLS STACK|PISTOL TRIPS|GUN PRO|WING T|MAMMOTH|MAMMOTH TIGHT|KING|QUEEN|90",
  "OFF STR": "L|R|R|BAL",
  "OFF PLAY":
    "IZ|IZ|OZ|STRETCH|POWER|COUNTER|GT|ISO|JET|TOSS|BUBBLE|MESH|SMASH|4 VERTS|SNAG|FLOOD|" +
    "POST, WHEEL|BOOT|5 STEP|ZEBRA|HOUSTON|26",
  "PLAY DIR": "L|R|R|",
  MOTION: "||||||||JET|ORBIT|Z ACROSS|ZIP",
  "DEF FRONT": "OVER|OVER|UNDER|OKIE|BEAR|4-3|33 STACK|TITE|NICKEL|PIRATE",
  COVERAGE: "3|3|2|1|0|COVER 4|C6|QUARTERS|2 MAN|BLUE",
  "OPP TEAM": "Central|Central|Westview",
};

const KICKING_ROW_TITLES = ["PLAY #", "ODK", "QTR", "DN", "DIST", "HASH", "YARD LN", "OPP TEAM"];

/** A header and `rowCount` rows, the same for the same arguments. A kicking row has no call. */
export function buildBreakdownRows({ rowCount = 40, columnCount = 19, seed = 1 } = {}) {
  const arbitraries = Object.values(COLUMN_VALUES).map((values) =>
    fc.constantFrom(...values.split("|")),
  );
  const titles = ["PLAY #", ...Object.keys(COLUMN_VALUES)];
  const extraTitles = Array.from(
    { length: columnCount - titles.length },
    (_, index) => `CUSTOM ${index + 1}`,
  );
  const samples = fc.sample(fc.tuple(...arbitraries), { numRuns: rowCount, seed, unbiased: true });
  const rows = samples.map((values, rowIndex) => {
    const cells = [String(rowIndex + 1), ...values].map((cell, index) => {
      const title = titles[index]!;
      return values[0] !== "K" || KICKING_ROW_TITLES.includes(title) ? cell : "";
    });
    return [...cells, ...extraTitles.map((_, index) => String((rowIndex + index) % 9))];
  });
  return [[...titles, ...extraTitles], ...rows];
}

export function buildBreakdownCsv(options: Parameters<typeof buildBreakdownRows>[0] = {}) {
  return Papa.unparse(buildBreakdownRows(options));
}

function formatSheetXml(rows: string[][]) {
  const formatCell = (cell: string, column: number, row: number) => {
    const letters = (column >= 26 ? "A" : "") + String.fromCharCode(65 + (column % 26));
    return cell && `<c r="${letters}${row}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  };
  const rowXml = rows.map(
    (cells, index) =>
      `<row r="${index + 1}">${cells.map((cell, column) => formatCell(cell, column, index + 1)).join("")}</row>`,
  );
  return `<worksheet><sheetData>${rowXml.join("")}</sheetData></worksheet>`;
}

/** A minimal .xlsx file of up to 52 columns. Cells are written as XML, unescaped. */
export function buildWorkbook(rowsBySheetName: Record<string, string[][]>) {
  const names = Object.keys(rowsBySheetName);
  const schemas = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const sheets = names.map((name, index) => `<sheet name="${name}" r:id="s${index}"/>`);
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${schemas}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  const parts = [
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${schemas}"><sheets>${sheets.join("")}</sheets></workbook>`,
    ],
    ["xl/_rels/workbook.xml.rels", `<Relationships>${relationships.join("")}</Relationships>`],
    ...names.map((name, index) => [
      `xl/worksheets/${index}.xml`,
      formatSheetXml(rowsBySheetName[name]!),
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml!)])));
}
