import { drawCall } from "@/src/domain/play-calls/draw-call";
import { toPreviewRow } from "@/src/domain/play-calls/import/preview";
import { parseBytes, PRESET_CONTEXT, readSample } from "@/test-support/call-fixtures";

async function previewBytes(bytes) {
  return (await parseBytes(bytes)).map(toPreviewRow);
}

describe("breakdown.csv", () => {
  const bytes = readSample("breakdown.csv");

  it("keeps all six rows", async () => {
    expect((await previewBytes(bytes)).map(({ odk }) => odk)).toEqual([
      "K",
      "D",
      "D",
      "D",
      "O",
      "D",
    ]);
  });

  it("reads abbreviations, direction columns and down 0", async () => {
    expect((await previewBytes(bytes))[1]).toEqual({
      odk: "D",
      hash: "L",
      situation: "1st & 10",
      formationDirection: "right",
      playDirection: "right",
      formationLabel: "DBLS",
      formationId: "doubles",
      playLabel: "IZ",
      conceptId: "inside-zone",
      frontId: "4-3-over",
      coverageId: "cover-3-sky",
      unknownTokens: [],
    });
  });

  it("reads a direction in the formation's label", async () => {
    expect((await parseBytes(bytes))[2].call.name).toBe("Trips Lt Mesh vs 3-4 Okie Cover 2");
  });

  it("reads the play beside an unknown formation", async () => {
    expect((await previewBytes(bytes))[3]).toMatchObject({
      formationId: null,
      conceptId: "post-wheel",
      unknownTokens: ["MAMMOTH"],
    });
  });

  it("flags the row without a formation", async () => {
    expect((await parseBytes(bytes))[4].call.issues).toEqual(["The call has no formation."]);
  });

  const text = bytes.toString().replace(/\r/g, "");
  const replaceDelimiter = (delimiter) => text.replace(/,(?! WHEEL)/g, delimiter);

  it.each([
    ["tabs", replaceDelimiter("\t")],
    ["semicolons", replaceDelimiter(";")],
    ["CRLF line ends", text.replace(/\n/g, "\r\n")],
    ["CR line ends", text.replace(/\n/g, "\r")],
    ["title rows", `Central, week 4\nsep=,\n\n${text}`],
    ["a repeated header", text.replace("\n4,", `\n${text.split("\n")[0]}\n4,`)],
    ["a row of units", text.replace("\n", "\n,,,(yds),[L/M/R],(yds),,,,,,\n")],
    ["a rule under the header", text.replace("\n", `\n${"---,".repeat(11)}---\n`)],
    ["numbers written as decimals", text.replace(/,(\d+)(?=[,\n])/g, ",$1.0")],
    ["a code fence", `\`\`\`csv\n${text}\`\`\``],
    [
      "other titles",
      text.replace(
        /.*/,
        "No.,odk,Down,To Go,Hash Mark,Spot,Offensive Formation,OffPlay,Strength,Play_Direction,Front,Cov",
      ),
    ],
  ])("gives the same rows with %s", async (_, variant) => {
    expect(await previewBytes(Buffer.from(variant))).toEqual(await previewBytes(bytes));
  });
});

it("reads title-semicolon.csv", async () => {
  expect(await previewBytes(readSample("title-semicolon.csv"))).toMatchObject([
    { formationId: "trey", formationDirection: "left", hash: "L", situation: "1st & 10" },
    { formationId: "wishbone", formationDirection: "right", hash: "R", situation: "3rd & 2" },
  ]);
});

describe("index-row.xlsx", () => {
  it("finds the header below the index row", async () => {
    const rows = await parseBytes(readSample("index-row.xlsx"));
    expect(rows.map(({ hash, call }) => [hash, call.name])).toEqual([
      ["L", "Bunch Lt Snag vs 4-3 Bear 46 Cover 0"],
      ["M", "Empty Rt 5 Step vs 4-3 Over Cover 4"],
    ]);
  });

  it("draws no routes for 5 STEP", async () => {
    const rows = await parseBytes(readSample("index-row.xlsx"));
    expect(drawCall(rows[1].call, PRESET_CONTEXT)).toMatchObject({ lines: [], needsDrawing: true });
  });
});

it("draws each line of pasted-calls.txt in full", async () => {
  const rows = await parseBytes(readSample("pasted-calls.txt"));
  expect(rows.map(({ call }) => drawCall(call, PRESET_CONTEXT))).toMatchObject([
    { name: "Trips Rt Flood vs 4-3 Over Cover 3 Sky", conceptId: "flood", needsDrawing: false },
    { name: "I Pro Lt Power Lt vs 3-4 Okie", conceptId: "power", needsDrawing: false },
    { name: "Doubles Rt Mesh", conceptId: "mesh", needsDrawing: false },
  ]);
});
