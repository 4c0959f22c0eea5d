import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../../theme/tokens';
import { AppText } from '../../../ui/AppText';

type Props = { value: string; label: string; tone?: Tone };

export function Readout({ value, label, tone }: Props) {
  return (
    <View accessible style={styles.readout}>
      <AppText variant="heading" tone={tone} isCentered isTabular>
        {value}
      </AppText>
      <AppText variant="caption" tone="neutral" isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function ReadoutRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, minWidth: '30%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
