import { GRID_CELL_COUNT } from '../../../domain/testParameters';

export type GridStore = ReturnType<typeof createGridStore>;

/** Holds the cells outside React state, so that a touch re-renders only what it changes. */
export function createGridStore(untouchedCellIndexes: number[]) {
  const untouched = new Set(untouchedCellIndexes);
  const listeners = new Set<() => void>();
  return {
    isTouched: (cellIndex: number) => !untouched.has(cellIndex),
    getTouchedCount: () => GRID_CELL_COUNT - untouched.size,
    getUntouchedCellIndexes: () => [...untouched],
    /** Returns whether the cell was untouched before. */
    touchCell: (cellIndex: number) => {
      const isNew = untouched.delete(cellIndex);
      if (isNew) listeners.forEach((listener) => listener());
      return isNew;
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
