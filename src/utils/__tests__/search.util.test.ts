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

  it("matches every text when the query is blank", () => {
    expect(createSearchMatcher("  ")("trips rt flood")).toBe(true);
  });
});
