import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { getCopyName, getNextWeekName } from "@/src/domain/library/copy-name";
import { duplicateCard, duplicateFlippedCard } from "@/src/domain/library/duplicate-card";
import { findPresetCopy } from "@/src/domain/library/preset-copies";
import { buildPresetCard, listPresetCards } from "@/src/domain/presets/preset-cards";
import { buildCard } from "@/test-support/fakes/sample-documents";

describe("getCopyName", () => {
  it("numbers a second copy", () => {
    expect(getCopyName("Mesh", ["Mesh", "Mesh copy"])).toBe("Mesh copy 2");
  });

  it("does not repeat the suffix on a copy of a copy", () => {
    expect(getCopyName("Mesh copy", ["Mesh copy"])).toBe("Mesh copy 2");
  });

  it("shortens a name at the length limit without splitting an emoji", () => {
    expect(getCopyName("🏈".repeat(30), [])).toBe(`${"🏈".repeat(27)} copy`);
  });
});

describe("getNextWeekName", () => {
  it.each([
    ["Week 3 Tuesday", "Week 4 Tuesday"],
    ["Team wk9", "Team wk10"],
    ["WEEK 08", "WEEK 09"],
    ["7 on 7", "7 on 7 copy"],
  ])("turns %s into %s", (name, expected) => {
    expect(getNextWeekName(name, [])).toBe(expected);
  });

  it("avoids a name that is in use", () => {
    expect(getNextWeekName("Week 3", ["Week 4"])).toBe("Week 3 copy");
  });
});

describe("card duplicates", () => {
  it("leaves the call key with the original", () => {
    expect(duplicateCard(buildCard({ callKey: "power" }), "copy", [])).not.toHaveProperty(
      "callKey",
    );
  });

  it.each([
    ["Trips Rt", [], "Trips Lt"],
    ["Trips Rt", ["Trips Lt"], "Trips Lt copy"],
    ["Mesh", [], "Mesh flipped"],
  ])("names the flipped copy of %s among %j", (name, usedNames, expected) => {
    expect(duplicateFlippedCard(buildCard({ name }), "copy", usedNames).name).toBe(expected);
  });
});

describe("findPresetCopy", () => {
  const preset = buildPresetCard(listPresetCards()[0]!, PRESET_CATALOG);

  it("finds a stored copy that was only renamed", () => {
    const copy = buildCard({ ...preset, name: "Ours" });
    expect(findPresetCopy([copy], preset)).toBe(copy);
  });

  it("ignores a copy whose drawing was changed", () => {
    const copy = buildCard({ ...preset, lines: preset.lines.slice(1) });
    expect(findPresetCopy([copy], preset)).toBeUndefined();
  });
});
