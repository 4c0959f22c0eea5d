import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_CELL_COUNT, GRID_ROW_COUNT } from '../../../domain/testParameters';
import { radius, spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/usePalette';
import { AppText } from '../../../ui/AppText';
import type { GridStore } from './gridStore';

const HINT_CELL_COUNT = 8;

type Props = { grid: GridStore };

export function GridCounter({ grid }: Props) {
  const styles = useStyles();
  const touchedCount = useSyncExternalStore(grid.subscribe, grid.getTouchedCount);
  return (
    <View style={styles.area}>
      <View style={styles.counter}>
        <AppText variant="heading" isCentered isTabular>
          {touchedCount} of {GRID_CELL_COUNT}
        </AppText>
        {touchedCount < HINT_CELL_COUNT && (
          <AppText variant="caption" tone="neutral" isCentered>
            Slide a finger over every square
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    // Centred on the line between the fourth and fifth rows, so that it hides no cell completely.
    area: {
      height: `${(100 * 8) / GRID_ROW_COUNT}%`,
      paddingHorizontal: spacing.xxl,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    counter: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: palette.surface,
    },
  }),
);
