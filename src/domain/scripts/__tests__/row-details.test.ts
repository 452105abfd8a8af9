import { getChangedDetails, getRowDetails, listOwnCalls } from "@/src/domain/scripts/row-details";
import { buildRows } from "@/test-support/library-fixtures";

const ROW = buildRows(["power"])[0]!;

it("reports only the details that changed", () => {
  const details = getRowDetails(ROW);
  expect(getChangedDetails(details, { ...details, notes: "On two" })).toEqual({ notes: "On two" });
});

it("lists each call once, without empty ones", () => {
  const rows = ["Eagle", "", undefined, "Bear", "Eagle"].map((ownCall) => ({ ...ROW, ownCall }));
  expect(listOwnCalls(rows)).toEqual(["Eagle", "Bear"]);
});
