import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkPalette, spacing } from '../../../theme/tokens';
import { getCellSpan, getSpanStyle } from './gridGeometry';
import type { GridStore } from './gridStore';

type Props = { grid: GridStore; cellIndex: number };

export function GridCell({ grid, cellIndex }: Props) {
  const isTouched = useSyncExternalStore(grid.subscribe, () => grid.isTouched(cellIndex));
  return (
    <View
      style={[getSpanStyle(getCellSpan(cellIndex)), styles.cell, isTouched && styles.touched]}
    />
  );
}

// The grid is dark in both themes, so that a single untouched cell stands out.
const styles = StyleSheet.create({
  cell: {
    borderWidth: 1.5,
    borderRadius: spacing.sm,
    borderColor: darkPalette.background,
    backgroundColor: darkPalette.border,
    pointerEvents: 'none',
  },
  touched: { backgroundColor: darkPalette.accent.fill },
});
