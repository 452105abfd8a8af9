import { drawCall } from "@/src/domain/play-calls/draw-call";
import { createCardFinder } from "@/src/domain/play-calls/find-card";
import { createAlias } from "@/src/domain/play-calls/term-aliases";
import {
  buildTypedCard,
  createAliasContext,
  drawText,
  parseLines,
} from "@/test-support/call-fixtures";

function parseRow(line, context) {
  return parseLines(["OFF FORM,OFF PLAY,MOTION,DEF FRONT,COVERAGE", line], context)[0].call;
}

it("gives every spelling of a word in one kind of column the same id", () => {
  expect(
    createAlias({ token: " Z-Zoom 2", columnKind: "play" }, { targetKind: "ignored" }),
  ).toEqual({
    id: "alias-play-z-zoom-2",
    kind: "termAlias",
    token: "z zoom 2",
    columnKind: "play",
    targetKind: "ignored",
  });
});

it("reads an answered word with its modifier and direction", () => {
  const context = createAliasContext([["formation", "MAMMOTH", "formation", "trey"]]);
  expect(parseRow("MAMMOTH TIGHT LT,,,,", context).name).toBe("Trey Tight Lt");
});

it("overrides a built-in meaning", () => {
  const context = createAliasContext([["front", "OVER", "front", "nickel-over"]]);
  expect(parseRow("TRIPS,,,OVER,", context).parts.frontId).toBe("nickel-over");
});

it("gives one word a meaning for each kind of column", () => {
  const context = createAliasContext([
    ["play", "BLUE", "concept", "mesh"],
    ["coverage", "BLUE", "coverage", "cover-2"],
  ]);
  expect(parseRow("TRIPS RT,BLUE,,OVER,BLUE", context).name).toBe(
    "Trips Rt Mesh vs 4-3 Over Cover 2",
  );
  expect(drawText("Trips Rt Blue vs Over Blue", context).name).toBe(
    "Trips Rt Mesh vs 4-3 Over Cover 2",
  );
});

it("leaves the word unknown in another kind of column", () => {
  const context = createAliasContext([["coverage", "BLUE", "coverage", "cover-2"]]);
  expect(parseRow("TRIPS RT,BLUE,,,", context).issues).toEqual(["“BLUE” isn't a known word."]);
});

it("drops an ignored word from the call", () => {
  const context = createAliasContext([["play", "26", "ignored"]]);
  expect(parseRow("PRO RT,26 POWER RT,,,", context)).toMatchObject({
    name: "I Pro Rt Power Rt",
    issues: [],
  });
});

it("reads code words for a direction and a motion", () => {
  const context = createAliasContext([
    ["formation", "LIZ", "direction", "left"],
    ["motion", "ZIP", "motion", "short"],
  ]);
  expect(parseRow("PRO LIZ,,Z ZIP,,", context).name).toBe("I Pro Lt Z Short");
});

it("keeps a confirmed formation usable as a modifier", () => {
  const context = createAliasContext([["formation", "BUNCH", "formation", "bunch"]]);
  expect(parseRow("TRIPS BUNCH RT,,,,", context)).toMatchObject({
    name: "Trips Bunch Rt",
    issues: [],
  });
});

describe("an alias of the coach's own card", () => {
  const card = buildTypedCard("Trips Rt X Post Z Dig", {
    name: "Trips Rt Zebra",
    callKey: undefined,
  });
  const context = createAliasContext(
    [
      ["play", "ZEBRA", "card", "card-1"],
      ["formation", "MAMMOTH", "card", "card-1"],
    ],
    [card],
  );
  const findCardId = createCardFinder([card], context);

  it("uses that card, whatever the defense", () => {
    expect(findCardId(parseRow("TRIPS RT,ZEBRA,,OVER,3", context))).toBe("card-1");
  });

  it("makes a flipped copy for the other direction", () => {
    const call = parseRow("TRIPS LT,ZEBRA,,,", context);
    expect(findCardId(call)).toBeUndefined();
    expect(drawCall(call, context)).toMatchObject({
      name: "Trips Lt Zebra",
      flipped: true,
      needsDrawing: false,
    });
  });

  it("flags a row that runs the card's play from another formation", () => {
    expect(drawCall(parseRow("DBLS RT,ZEBRA,,,", context), context)).toMatchObject({
      formationId: "doubles",
      needsDrawing: true,
    });
  });

  it("draws a play from the formation on that card", () => {
    const { lines } = drawCall(parseRow("MAMMOTH LT,FLOOD,,,", context), context);
    expect(lines).toEqual(drawText("Trips Lt Flood").lines);
  });

  it("is unknown again once the card is deleted", () => {
    const contextWithoutCard = createAliasContext([["play", "ZEBRA", "card", "card-1"]]);
    expect(parseRow("TRIPS,ZEBRA,,,", contextWithoutCard).issues).toEqual([
      "“ZEBRA” isn't a known word.",
    ]);
  });
});
