import { GRID_CELL_COUNT, GRID_COLUMN_COUNT, GRID_ROW_COUNT } from '../../../domain/testParameters';
import { clamp } from '../../../utils/numbers';

export const CELL_INDEXES = Array.from({ length: GRID_CELL_COUNT }, (_, index) => index);

export type GridSize = { width: number; height: number };

/** Adjacent cells of one row. */
export type CellSpan = { row: number; column: number; columnCount: number };

export function getCellSpan(cellIndex: number, columnCount = 1): CellSpan {
  return {
    row: Math.floor(cellIndex / GRID_COLUMN_COUNT),
    column: cellIndex % GRID_COLUMN_COUNT,
    columnCount,
  };
}

export function getCellIndexAt(x: number, y: number, { width, height }: GridSize): number {
  const column = clamp(Math.floor((x / width) * GRID_COLUMN_COUNT), 0, GRID_COLUMN_COUNT - 1);
  const row = clamp(Math.floor((y / height) * GRID_ROW_COUNT), 0, GRID_ROW_COUNT - 1);
  return row * GRID_COLUMN_COUNT + column;
}

export function getSpanStyle({ row, column, columnCount }: CellSpan) {
  return {
    position: 'absolute',
    top: `${(100 * row) / GRID_ROW_COUNT}%`,
    left: `${(100 * column) / GRID_COLUMN_COUNT}%`,
    width: `${(100 * columnCount) / GRID_COLUMN_COUNT}%`,
    height: `${100 / GRID_ROW_COUNT}%`,
  } as const;
}

const CENTER_SPAN: CellSpan = { row: 7, column: 2, columnCount: 4 };

function getDistanceFromCenter({ row, column, columnCount }: CellSpan): number {
  return Math.hypot(row - CENTER_SPAN.row, column + (columnCount - GRID_COLUMN_COUNT) / 2);
}

/** Returns the widest, then most central, span of touched cells; the centre if there is none. */
export function findResponsiveSpan(isTouched: (cellIndex: number) => boolean): CellSpan {
  for (let columnCount = CENTER_SPAN.columnCount; columnCount > 0; columnCount -= 1) {
    const [nearestSpan] = CELL_INDEXES.filter((cellIndex) =>
      CELL_INDEXES.slice(cellIndex, cellIndex + columnCount).every(isTouched),
    )
      .map((cellIndex) => getCellSpan(cellIndex, columnCount))
      .filter(({ column }) => column + columnCount <= GRID_COLUMN_COUNT)
      .sort((left, right) => getDistanceFromCenter(left) - getDistanceFromCenter(right));
    if (nearestSpan) return nearestSpan;
  }
  return CENTER_SPAN;
}
