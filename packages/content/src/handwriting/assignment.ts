export const UNPAIRED = -1;

/**
 * Pairs each row of a cost table with a column of its own at the least total cost (the Hungarian method).
 * It needs at least as many columns as rows, and returns the row of each column.
 */
function rowsOfColumns(costAt: readonly (readonly number[])[], columns: number): number[] {
  const rowPrice = costAt.map(() => 0);
  // The extra column is where each search starts.
  const columnPrice = new Array<number>(columns + 1).fill(0);
  const rowOf = new Array<number>(columns + 1).fill(UNPAIRED);
  const cameFrom = new Array<number>(columns).fill(columns);
  const slack = new Array<number>(columns);
  const visited = new Array<boolean>(columns + 1);

  for (let newRow = 0; newRow < costAt.length; newRow++) {
    let column = columns;
    rowOf[column] = newRow;
    slack.fill(Infinity);
    visited.fill(false);
    while (rowOf[column] !== UNPAIRED) {
      visited[column] = true;
      const costs = costAt[rowOf[column]];
      const price = rowPrice[rowOf[column]];
      let step = Infinity;
      let nearest = 0;
      for (let other = 0; other < columns; other++) {
        if (visited[other]) continue;
        const reduced = costs[other] - price - columnPrice[other];
        if (reduced < slack[other]) {
          slack[other] = reduced;
          cameFrom[other] = column;
        }
        if (slack[other] < step) {
          step = slack[other];
          nearest = other;
        }
      }
      for (let other = 0; other <= columns; other++) {
        if (visited[other]) {
          rowPrice[rowOf[other]] += step;
          columnPrice[other] -= step;
        } else slack[other] -= step;
      }
      column = nearest;
    }
    for (; column !== columns; column = cameFrom[column]) rowOf[column] = rowOf[cameFrom[column]];
  }
  return rowOf.slice(0, columns);
}

/** For each row of a table of finite costs, its column in the cheapest pairing, or `UNPAIRED` when columns run out. */
export function cheapestPairing(table: readonly (readonly number[])[]): number[] {
  const columns = table[0].length;
  if (table.length > columns) {
    const transposed = table[0].map((_, column) => table.map((row) => row[column]));
    return rowsOfColumns(transposed, table.length);
  }
  const rowOf = rowsOfColumns(table, columns);
  return table.map((_, row) => rowOf.indexOf(row));
}
