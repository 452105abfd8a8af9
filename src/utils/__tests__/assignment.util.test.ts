import { solveAssignment } from "@/src/utils/assignment.util";

describe("solveAssignment", () => {
  it("gives up a row's cheapest column when that lowers the total", () => {
    const costs = [
      [1, 2, 9],
      [1, 8, 9],
    ];
    expect(solveAssignment(costs)).toEqual([1, 0]);
  });

  it("accepts negative costs", () => {
    const costs = [
      [-5, -9, 0],
      [-4, -10, 0],
      [-8, -1, 0],
    ];
    expect(solveAssignment(costs)).toEqual([2, 1, 0]);
  });

  it("throws when there are more rows than columns", () => {
    expect(() => solveAssignment([[1], [2]])).toThrow("more rows than columns");
  });
});
