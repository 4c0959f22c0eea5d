import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme/tokens';
import { createStyleHook } from '../theme/usePalette';
import { Card } from './Card';

type Props = { children: ReactNode; tone?: Tone };

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, tone }: Props) {
  const styles = useStyles();
  return (
    <Card tone={tone} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    card: { paddingVertical: 0, paddingHorizontal: spacing.lg, gap: 0 },
    divider: { borderTopWidth: 1, borderTopColor: palette.border },
  }),
);
