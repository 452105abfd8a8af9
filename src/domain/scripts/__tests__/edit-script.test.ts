import {
  appendRows,
  moveRow,
  removeRow,
  repeatRow,
  updateRow,
} from "@/src/domain/scripts/edit-script";
import type { PlayScript } from "@/src/types/document.types";
import { buildScriptOfCards } from "@/test-support/library-fixtures";

const SCRIPT = buildScriptOfCards("power", "flood", "mesh");

function listRows(script: PlayScript) {
  return script.rows.map(({ seq, cardId }) => `${seq} ${cardId}`);
}

it("appends a row for a card that is already in the script", () => {
  expect(listRows(appendRows(SCRIPT, ["power"], () => "new"))).toEqual([
    "1 power",
    "2 flood",
    "3 mesh",
    "4 power",
  ]);
});

it("refuses to exceed the row limit", () => {
  const cardIds = Array.from({ length: 4998 }, () => "power");
  expect(() => appendRows(SCRIPT, cardIds, () => "new")).toThrow(
    "A script holds up to 5,000 plays.",
  );
});

it("moves a row before another and renumbers", () => {
  expect(listRows(moveRow(SCRIPT, "row-3", "row-1"))).toEqual(["1 mesh", "2 power", "3 flood"]);
});

it("moves a row without a successor to the end", () => {
  expect(listRows(moveRow(SCRIPT, "row-1"))).toEqual(["1 flood", "2 mesh", "3 power"]);
});

it("ignores a move of a row that no longer exists", () => {
  expect(moveRow(SCRIPT, "row-9", "row-1")).toBe(SCRIPT);
});

it("repeats a row directly after it, with its details", () => {
  const script = repeatRow(updateRow(SCRIPT, "row-1", { hash: "L" }), "row-1", "new");
  expect(script.rows[1]).toMatchObject({ id: "new", seq: 2, cardId: "power", hash: "L" });
});

it("renumbers after a removal", () => {
  expect(listRows(removeRow(SCRIPT, "row-1"))).toEqual(["1 flood", "2 mesh"]);
});

it("removes an emptied call from the row", () => {
  const script = updateRow(SCRIPT, "row-1", { ownCall: "Cover 3" });
  expect(updateRow(script, "row-1", { ownCall: "" }).rows[0]).not.toHaveProperty("ownCall");
});
