/** A square grid over a normalised drawing. Features hold several planes of it, one after another. */
interface Grid {
  side: number;
  cellsPerUnit: number;
}

/** `reach` is how many standard deviations the grid spans each side of the centre. */
export const gridOf = (side: number, reach: number): Grid => ({ side, cellsPerUnit: side / (2 * reach) });

function cellAt(value: number, grid: Grid): number {
  const last = grid.side - 1.000001;
  const cell = value * grid.cellsPerUnit + (grid.side - 1) / 2;
  return cell < 0 ? 0 : cell > last ? last : cell;
}

/** Shares an amount between the four cells of a plane that are nearest to a point. */
export function addAt(planes: Float32Array, grid: Grid, plane: number, x: number, y: number, amount: number): void {
  const { side } = grid;
  const column = cellAt(x, grid);
  const row = cellAt(y, grid);
  const right = column - (column | 0);
  const below = row - (row | 0);
  const cell = (plane * side + (row | 0)) * side + (column | 0);
  planes[cell] += amount * (1 - right) * (1 - below);
  planes[cell + 1] += amount * right * (1 - below);
  planes[cell + side] += amount * (1 - right) * below;
  planes[cell + side + 1] += amount * right * below;
}

/** Directions count clockwise from east, so that opposite ones are 4 apart. */
export const DIRECTIONS = 8;

/** A step as so much along the nearest axis plus so much along the nearest diagonal. */
export function inDirections(dx: number, dy: number) {
  const width = dx < 0 ? -dx : dx;
  const height = dy < 0 ? -dy : dy;
  return {
    axis: width > height ? (dx > 0 ? 0 : 4) : dy > 0 ? 2 : 6,
    alongAxis: width > height ? width - height : height - width,
    diagonal: dy > 0 ? (dx > 0 ? 1 : 3) : dx > 0 ? 7 : 5,
    alongDiagonal: Math.SQRT2 * (width > height ? height : width),
  };
}
