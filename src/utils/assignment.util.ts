/**
 * Gives each row of `costs` its own column so that the total cost is lowest (the Hungarian
 * algorithm), and returns the column index of each row. Needs at least as many columns as rows.
 */
export function solveAssignment(costs: number[][]): number[] {
  const columnCount = costs[0]?.length ?? 0;
  const rowPotentials = costs.map(() => 0);
  // The extra column holds the row being inserted.
  const columnPotentials = new Array<number>(columnCount + 1).fill(0);
  const rowOfColumn = new Array<number>(columnCount + 1).fill(-1);

  for (let newRow = 0; newRow < costs.length; newRow += 1) {
    const slacks = new Array<number>(columnCount).fill(Infinity);
    const previousColumns = new Array<number>(columnCount).fill(columnCount);
    const isVisited = new Array<boolean>(columnCount + 1).fill(false);
    let column = columnCount;
    rowOfColumn[column] = newRow;
    while (rowOfColumn[column] !== -1) {
      isVisited[column] = true;
      const row = rowOfColumn[column]!;
      let nextColumn = -1;
      for (let index = 0; index < columnCount; index += 1) {
        if (isVisited[index]) continue;
        const slack = costs[row]![index]! - rowPotentials[row]! - columnPotentials[index]!;
        if (slack < slacks[index]!) {
          slacks[index] = slack;
          previousColumns[index] = column;
        }
        if (nextColumn === -1 || slacks[index]! < slacks[nextColumn]!) nextColumn = index;
      }
      if (nextColumn === -1) throw new RangeError("costs has more rows than columns.");
      const delta = slacks[nextColumn]!;
      for (let index = 0; index <= columnCount; index += 1) {
        if (isVisited[index]) {
          rowPotentials[rowOfColumn[index]!]! += delta;
          columnPotentials[index]! -= delta;
        } else {
          slacks[index]! -= delta;
        }
      }
      column = nextColumn;
    }
    for (; column !== columnCount; column = previousColumns[column]!) {
      rowOfColumn[column] = rowOfColumn[previousColumns[column]!]!;
    }
  }
  return costs.map((_costs, row) => rowOfColumn.indexOf(row));
}
