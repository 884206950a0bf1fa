import { convertToBbox } from './projection';

// A grid is a Float32Array of square cells in rows from south to north.
export const CELL_SIZE_KM = 0.04;
export const COLUMN_COUNT = 700;
export const ROW_COUNT = 600;

const MAX_X = (COLUMN_COUNT * CELL_SIZE_KM) / 2;
const MAX_Y = (ROW_COUNT * CELL_SIZE_KM) / 2;

export const GRID_BBOX = convertToBbox(-MAX_X, -MAX_Y, MAX_X, MAX_Y);

export function getCellPosition(column, row) {
  return [column * CELL_SIZE_KM - MAX_X, row * CELL_SIZE_KM - MAX_Y];
}

/** Creates a grid from `getValue(x, y, cellIndex)`. */
export function createGrid(getValue) {
  return new Float32Array(COLUMN_COUNT * ROW_COUNT).map((_, index) => {
    const [x, y] = getCellPosition(index % COLUMN_COUNT, Math.floor(index / COLUMN_COUNT));
    return getValue(x, y, index);
  });
}

/** Interpolates `grid` bilinearly at a district position; returns `null` outside the grid. */
export function sampleGrid(grid, x, y) {
  const column = (x + MAX_X) / CELL_SIZE_KM;
  const row = (y + MAX_Y) / CELL_SIZE_KM;
  if (column < 0 || row < 0 || column >= COLUMN_COUNT - 1 || row >= ROW_COUNT - 1) return null;
  const index = (row | 0) * COLUMN_COUNT + (column | 0);
  const interpolateRow = (start) => grid[start] + (grid[start + 1] - grid[start]) * (column % 1);
  const southValue = interpolateRow(index);
  return southValue + (interpolateRow(index + COLUMN_COUNT) - southValue) * (row % 1);
}

/** Creates a grid of the distance to the nearest of `positions`, limited to `maxDistanceKm`. */
export function createDistanceGrid(positions, maxDistanceKm) {
  const radius = Math.ceil(maxDistanceKm / CELL_SIZE_KM);
  const squares = new Float32Array(COLUMN_COUNT * ROW_COUNT).fill(radius ** 2);
  const getRange = (center, count) => [
    Math.max(0, Math.ceil(center - radius)),
    Math.min(count - 1, center + radius),
  ];
  for (const [x, y] of positions) {
    const centerColumn = (x + MAX_X) / CELL_SIZE_KM;
    const centerRow = (y + MAX_Y) / CELL_SIZE_KM;
    const [minColumn, maxColumn] = getRange(centerColumn, COLUMN_COUNT);
    const [minRow, maxRow] = getRange(centerRow, ROW_COUNT);
    for (let row = minRow; row <= maxRow; row += 1) {
      for (let column = minColumn; column <= maxColumn; column += 1) {
        const index = row * COLUMN_COUNT + column;
        const square = (column - centerColumn) ** 2 + (row - centerRow) ** 2;
        if (square < squares[index]) squares[index] = square;
      }
    }
  }
  return squares.map((square) => Math.sqrt(square) * CELL_SIZE_KM);
}
