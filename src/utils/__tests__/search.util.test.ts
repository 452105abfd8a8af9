import { createSearchMatcher, normalizeText } from "@/src/utils/search.util";

describe("normalizeText", () => {
  it("removes case, accents and repeated whitespace", () => {
    expect(normalizeText("  Águila \t Rt ")).toBe("aguila rt");
  });
});

describe("createSearchMatcher", () => {
  it("matches the words of the query in any order", () => {
    expect(createSearchMatcher("FLOOD trí")("trips rt flood")).toBe(true);
  });

  it("rejects a text that lacks one word", () => {
    expect(createSearchMatcher("trips mesh")("trips rt flood")).toBe(false);
  });

  it.each([
    ["cover 3", "4-3 over cover 2"],
    ["cover 4", "4-3 over cover 2"],
    ["cover 1", "cover 3 sky 11 personnel"],
  ])("does not find the number of %j inside another number in %j", (query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(false);
  });

  it.each([
    ["trips 11", "11 personnel trips"],
    ["cover 3", "4-3 over cover-3"],
    ["vs 4", "power vs 4-3 over"],
    ["4", "4-3 over"],
  ])("finds the number of %j in %j", (query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(true);
  });

  it.each([
    ["4 3", "4-3 over"],
    ["3 3 5", "3-3-5 stack"],
    ["over 4 3", "4-3 over"],
  ])("finds a front whose hyphens are typed as spaces, %j in %j", (query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(true);
  });

  it("keeps the order of numbers that are typed with spaces", () => {
    expect(createSearchMatcher("3 4")("4-3 over")).toBe(false);
  });

  it("finds adjacent numbers of the query that are apart in the text", () => {
    expect(createSearchMatcher("cover 3 11")("11 personnel cover 3")).toBe(true);
  });

  it("matches every text when the query is blank", () => {
    expect(createSearchMatcher("  ")("trips rt flood")).toBe(true);
  });
});
