import fc from 'fast-check';

import { CELL_INDEXES, findResponsiveSpan, getCellIndexAt } from '../gridGeometry';

it('maps a touch on the far edge to the last cell', () => {
  expect(getCellIndexAt(390, 844, { width: 390, height: 844 })).toBe(111);
});

it('uses the centre when no cell has responded', () => {
  expect(findResponsiveSpan(() => false)).toEqual({ row: 7, column: 2, columnCount: 4 });
});

it('covers only cells that responded, within one row', () => {
  const property = fc.property(fc.subarray(CELL_INDEXES, { minLength: 1 }), (touchedIndexes) => {
    const { row, column, columnCount } = findResponsiveSpan((index) =>
      touchedIndexes.includes(index),
    );
    const coveredIndexes = CELL_INDEXES.slice(row * 8, row * 8 + 8).slice(
      column,
      column + columnCount,
    );

    expect(coveredIndexes).toHaveLength(columnCount);
    expect(touchedIndexes).toEqual(expect.arrayContaining(coveredIndexes));
  });
  fc.assert(property, { seed: 112 });
});
