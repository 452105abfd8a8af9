import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { listAvailableOptions, setSideFilter } from "@/src/domain/preset-filters/preset-facets";

describe("listAvailableOptions", () => {
  it("lists only the values that have cards", () => {
    const options = listAvailableOptions("playType", { side: "defense" }, PRESET_CATALOG);
    expect(options.map((option) => option.name)).toEqual(["Coverage", "Pressure"]);
  });

  it("sorts formations by name", () => {
    const options = listAvailableOptions("formationId", {}, PRESET_CATALOG);
    expect(options.slice(0, 4).map((option) => option.name)).toEqual([
      "Ace",
      "Ace Trips",
      "Ace Wing",
      "Bunch",
    ]);
  });

  it("ignores the facet's own filter", () => {
    const options = listAvailableOptions("formationId", { formationId: "trips" }, PRESET_CATALOG);
    expect(options).toHaveLength(36);
  });
});

describe("setSideFilter", () => {
  it("keeps the filters that the new side has cards for", () => {
    expect(setSideFilter({ playType: "run" }, "offense", PRESET_CATALOG)).toEqual({
      side: "offense",
      playType: "run",
    });
  });

  it("drops a play type of another side, and keeps the front", () => {
    const filters = { playType: "run", frontId: "4-3-over" } as const;
    expect(setSideFilter(filters, "defense", PRESET_CATALOG)).toEqual({
      side: "defense",
      frontId: "4-3-over",
    });
  });

  it("drops the formation for special teams", () => {
    expect(setSideFilter({ formationId: "trips" }, "special", PRESET_CATALOG)).toEqual({
      side: "special",
    });
  });
});
