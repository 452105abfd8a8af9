import * as fc from "fast-check";
import { zipSync } from "fflate";

import { ImportError } from "@/src/domain/play-calls/import/import-limits";
import { toPreviewRow } from "@/src/domain/play-calls/import/preview";
import { readImportFile } from "@/src/domain/play-calls/import/read-source";
import {
  buildBreakdownCsv,
  buildBreakdownRows,
  buildWorkbook,
} from "@/test-support/breakdown-builder";
import { parseBytes, parseLines, readSample, readSheets } from "@/test-support/call-fixtures";

const HEADER = ["OFF FORM", "OFF PLAY"];

function buildRows(rowCount) {
  return [HEADER, ...Array(rowCount).fill(["TRIPS", "MESH"])];
}

function buildCsv(rowCount) {
  return Buffer.from(buildRows(rowCount).join("\n"));
}

describe("limits", () => {
  it("refuses a file over 5 MB without reading it", async () => {
    const readBytes = jest.fn();
    await expect(readImportFile({ sizeBytes: 5 * 1024 * 1024 + 1, readBytes })).rejects.toThrow(
      "larger than 5 MB",
    );
    expect(readBytes).not.toHaveBeenCalled();
  });

  it("accepts 5,000 rows", async () => {
    expect(await parseBytes(buildCsv(5000))).toHaveLength(5000);
  });

  it.each([
    ["5,001 rows of text", () => buildCsv(5001)],
    ["200,000 rows of text", () => buildCsv(200_000)],
    ["6,000 rows of a workbook", () => buildWorkbook({ Plays: buildRows(6000) })],
  ])("refuses %s", async (_, buildBytes) => {
    await expect(parseBytes(buildBytes())).rejects.toThrow("more than 5,000 rows");
  });

  describe("a workbook that unpacks to 26 MB", () => {
    const archive = zipSync(
      { "xl/sharedStrings.xml": new Uint8Array(26 * 1024 * 1024) },
      { level: 1 },
    );

    it("is refused", async () => {
      await expect(readSheets(archive)).rejects.toThrow("unpacks to more than 25 MB");
    });

    it("is refused when its directory understates the size", async () => {
      const bytes = Buffer.from(archive);
      bytes.writeUInt32LE(100, bytes.lastIndexOf("PK\x01\x02") + 24);
      await expect(readSheets(bytes)).rejects.toThrow("unpacks to more than 25 MB");
    });
  });

  it("names a stray cell far below the table", async () => {
    const rows = [...buildRows(1), ...Array(20_000).fill([]), ["x"]];
    await expect(readSheets(buildWorkbook({ Plays: rows }))).rejects.toThrow(
      "Cell A20003 is far outside",
    );
  });
});

describe("unreadable files", () => {
  it.each([
    ["UTF-16 text", Buffer.from("OFF FORM\nTRIPS", "utf16le"), "isn't UTF-8 text"],
    ["Latin-1 text", Buffer.from("OFF FORM\nÁGUILA", "latin1"), "isn't UTF-8 text"],
    ["an .xls file", Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0]), "old .xls workbook"],
    ["a truncated workbook", readSample("index-row.xlsx").subarray(0, 2000), "damaged"],
    [
      "another kind of archive",
      zipSync({ "word/document.xml": new Uint8Array(9) }),
      "isn't an Excel workbook",
    ],
    ["an empty file", Buffer.from(" \n\n"), "it's empty"],
    ["a header alone", buildCsv(0), "no plays below the header"],
    [
      "an unclosed quote",
      Buffer.from(`${HEADER}\nACE,"ISO\nTRIPS,MESH`),
      "Row 2 has a stray quotation mark",
    ],
    ["a roster", Buffer.from("Name,Number\nAl,7\nBo,9"), "No column holds a formation"],
  ])("names the cause for %s", async (_, bytes, message) => {
    await expect(parseBytes(bytes)).rejects.toThrow(message);
  });

  it("reads random text or refuses it with an ImportError", async () => {
    const fragments = fc.constantFrom(
      ...',;\t\n\r"0',
      "HASH",
      "OFF FORM",
      "PLAY DIR",
      "Trips",
      "L",
      "é",
    );
    const property = fc.asyncProperty(
      fc.array(fragments, { maxLength: 40, size: "max" }),
      async (parts) => {
        const result = await parseBytes(Buffer.from(parts.join(""))).catch((error) => error);
        return result instanceof ImportError || result.length > 0;
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 500 });
  });
});

describe("workbooks", () => {
  it("reads a 500-row, 45-column breakdown as it reads the same CSV", async () => {
    const options = { rowCount: 500, columnCount: 45 };
    const workbookRows = await parseBytes(buildWorkbook({ Plays: buildBreakdownRows(options) }));
    const csvRows = await parseBytes(Buffer.from(buildBreakdownCsv(options)));
    expect(workbookRows).toHaveLength(500);
    expect(workbookRows.map(toPreviewRow)).toEqual(csvRows.map(toPreviewRow));
  });

  it("puts the sheet with the breakdown first, and leaves out empty sheets", async () => {
    const sheets = await readSheets(
      buildWorkbook({ Cover: [["Week 4"]], Blank: [], Plays: buildRows(1) }),
    );
    expect(sheets.map(({ name }) => name)).toEqual(["Plays", "Cover"]);
  });
});

describe("text without a header", () => {
  function listNames(lines) {
    return parseLines(lines).map(({ call }) => call.name);
  }

  it("removes list markers, but not a front or a personnel", () => {
    expect(listNames(["1) 4-3 Over", "• Ace Lt", "11 Trips Lt", "3-4 Okie"])).toEqual([
      "4-3 Over",
      "Ace Lt",
      "11 Trips Lt",
      "3-4 Okie",
    ]);
  });

  it("keeps a line with a comma whole", () => {
    expect(listNames(["Dbls Rt Post, Wheel", "Ace Lt"])).toEqual([
      "Doubles Rt Post-Wheel",
      "Ace Lt",
    ]);
  });

  it("maps pasted cells by their content", () => {
    expect(listNames(["1\tTrips Lt\tMesh\tOkie", "2\tAce Rt\tZebra\tOver"])).toEqual([
      "Trips Lt Mesh vs 3-4 Okie",
      "Ace Rt Zebra vs 4-3 Over",
    ]);
  });
});

it.each([
  ["one bracketed cell", [HEADER, "(TRIPS),MESH", "ACE,ISO"]],
  ["a bracketed whole call", ["CALL", "(Trips Mesh)", "Ace Iso"]],
  ["brackets around every cell, like the next row", [HEADER, "(TRIPS),(MESH)", "(ACE),(ISO)"]],
])("keeps a first play that has %s", (_, lines) => {
  expect(parseLines(lines)[0].call.name).toBe("Trips Rt Mesh");
});
