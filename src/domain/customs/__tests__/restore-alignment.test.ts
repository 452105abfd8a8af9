import { removeAlignment } from "@/src/domain/customs/custom-alignments";
import { restoreAlignment } from "@/src/domain/customs/restore-alignment";
import { buildCustom } from "@/test-support/sample-customs";

it("restores a front's alignment, and keeps a later rename", () => {
  const front = buildCustom("front", "Tiger");
  const editedFront = { ...removeAlignment(front, "trips"), name: "Lion" };
  expect(restoreAlignment(editedFront, front, "trips")).toEqual({ ...front, name: "Lion" });
});

it("restores a coverage's alignment with its zones and lines", () => {
  const coverage = buildCustom("coverage", "Cloud");
  const editedCoverage = removeAlignment(coverage, "trips|4-3-over");
  expect(editedCoverage.assignments).toEqual({});
  expect(restoreAlignment(editedCoverage, coverage, "trips|4-3-over")).toEqual(coverage);
});
