import { getCardInfo } from "@/src/domain/card/card-info";
import { createCatalog, PRESET_CATALOG } from "@/src/domain/catalog/catalog";

const LINEUP = { formationId: "trips", frontId: "4-3-over", coverageId: "cover-4" };

it("puts the offense first on an offensive card", () => {
  expect(getCardInfo({ side: "offense", ...LINEUP }, PRESET_CATALOG)).toBe(
    "10 Personnel · Trips vs 4-3 Over · Cover 4",
  );
});

it("puts the defense first on a defensive card, without repeating its personnel", () => {
  expect(getCardInfo({ side: "defense", ...LINEUP }, PRESET_CATALOG)).toBe(
    "4-3 Over · Cover 4 vs Trips",
  );
});

it("uses the team's terminology", () => {
  const termOverrides = [{ targetKind: "formation", targetId: "trips", displayName: "Trio" }];
  const catalog = createCatalog({ formations: [], fronts: [], coverages: [], termOverrides });
  expect(getCardInfo({ side: "offense", formationId: "trips" }, catalog)).toBe(
    "10 Personnel · Trio",
  );
});

it("is empty for a card without a lineup", () => {
  expect(getCardInfo({ side: "special" }, PRESET_CATALOG)).toBe("");
});
