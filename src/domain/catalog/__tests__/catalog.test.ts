import { getTermOverrideId, PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCatalogOf, createCustomDocument } from "@/test-support/custom-documents";
import { drawDefenseCard } from "@/test-support/defense-cards";

function createFormation(fields, formationId = "trips") {
  return createCustomDocument("formation", drawDefenseCard(formationId, "4-3-over"), fields);
}

function createOverride(targetId, fields = {}) {
  return {
    kind: "termOverride",
    targetKind: "formation",
    targetId,
    displayName: "Trio",
    deleted: false,
    ...fields,
  };
}

describe("getDisplayName", () => {
  it("is a preset's default name", () => {
    expect(PRESET_CATALOG.getDisplayName("front", "4-3-over")).toBe("4-3 Over");
  });

  it("is the team's term after a rename", () => {
    expect(createCatalogOf(createOverride("trips")).getDisplayName("formation", "trips")).toBe(
      "Trio",
    );
  });

  it("is the default name again after a reset", () => {
    const catalog = createCatalogOf(createOverride("trips", { deleted: true }));
    expect(catalog.getDisplayName("formation", "trips")).toBe("Trips");
  });

  it("is the team's term for a custom too", () => {
    const catalog = createCatalogOf(createFormation({}), createOverride("custom"));
    expect(catalog.getDisplayName("formation", "custom")).toBe("Trio");
  });

  it("still names a deleted custom", () => {
    const catalog = createCatalogOf(createFormation({ deleted: true }));
    expect(catalog.getDisplayName("formation", "custom")).toBe("Custom");
  });

  it("is empty for an unknown id", () => {
    expect(PRESET_CATALOG.getDisplayName("coverage", "missing")).toBe("");
  });
});

describe("createCatalog", () => {
  it("lists customs by name after the presets", () => {
    const catalog = createCatalogOf(
      createFormation({ id: "first", name: "Zebra" }),
      createFormation({ id: "second", name: "Apache" }),
    );
    expect(catalog.formations.slice(36).map(({ name }) => name)).toEqual(["Apache", "Zebra"]);
  });

  it("does not list a deleted custom", () => {
    expect(createCatalogOf(createFormation({ deleted: true })).formations).toHaveLength(36);
  });

  it("calls a copy of each preset formation by the preset's direction", () => {
    const { formations } = PRESET_CATALOG;
    const getCopyDirection = ({ id }) =>
      createCatalogOf(createFormation({}, id)).getFormation("custom")?.listedDirection;
    expect(formations.map(getCopyDirection)).toEqual(
      formations.map((preset) => preset.listedDirection),
    );
  });
});

describe("getTermOverrideId", () => {
  it("depends on the renamed item alone", () => {
    expect(getTermOverrideId("formation", "trips")).toBe("term-formation-trips");
  });
});

it("lists Custom 2 before Custom 10", () => {
  const catalog = createCatalogOf(
    ...["Custom 10", "Custom 2"].map((name) => createFormation({ id: name, name })),
  );
  expect(catalog.formations.slice(-2).map(({ name }) => name)).toEqual(["Custom 2", "Custom 10"]);
});
