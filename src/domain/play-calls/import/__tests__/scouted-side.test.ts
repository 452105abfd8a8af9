import { guessScoutedSide } from "@/src/domain/play-calls/import/scouted-side";

it("guesses the offense when a column holds formations", () => {
  expect(guessScoutedSide(["front", "formation"])).toBe("offense");
});

it("guesses the defense when only defensive columns hold calls", () => {
  expect(guessScoutedSide(["hash", "front", "coverage"])).toBe("defense");
});

it("leaves the side to each whole call", () => {
  expect(guessScoutedSide(["call", null])).toBeUndefined();
});
