import { measureText } from "@/src/domain/print/font-metrics";
import { fitText, fitTextBlock, wrapText, wrapTextWithin } from "@/src/domain/print/text-fitting";

const BODY = { font: "body", fontSize: 10 };

it("measures an accented letter like its base letter", () => {
  expect(measureText("é", "body", 100)).toBe(59);
});

it("shrinks a long name before truncating it", () => {
  expect(fitText("Trips Rt Flood", BODY, 54, 6)).toEqual({ text: "Trips Rt Flood", fontSize: 8.1 });
});

it("truncates a name that is too long at the smallest size", () => {
  expect(fitText("Trips Rt Flood", BODY, 28, 6)).toEqual({ text: "Trips Rt…", fontSize: 6 });
});

it("wraps between words and at newlines", () => {
  expect(wrapText("Read the flat defender\nOn two", BODY, 70)).toEqual([
    "Read the flat",
    "defender",
    "On two",
  ]);
});

it("breaks a word that is wider than the line, between whole characters", () => {
  expect(wrapText("🏈🏈🏈", BODY, 30)).toEqual(["🏈🏈", "🏈"]);
});

it("joins short paragraphs rather than dropping one", () => {
  expect(wrapTextWithin("X go\nY in\nZ out", BODY, 100, 2)).toEqual(["X go / Y in / Z out"]);
});

it("marks text that does not fit its lines with an ellipsis", () => {
  expect(wrapTextWithin("Read the flat defender first", BODY, 70, 1)).toEqual(["Read the flat…"]);
});

it("shrinks a block rather than break its longest word", () => {
  expect(fitTextBlock("Thunderbolt Rt", BODY, { width: 50, height: 100 }, 5).lines).toEqual([
    "Thunderbolt",
    "Rt",
  ]);
});

it("fits no block that needs less than the smallest size", () => {
  expect(fitTextBlock("Read the flat defender", BODY, { width: 40, height: 8 }, 5)).toBeNull();
});
