import { StyleSheet, View } from 'react-native';

import type { ReportSummary } from '../../domain/reportSummary';
import { spacing } from '../../theme/tokens';
import { Pill } from '../../ui/Pill';
import { getOverallPills } from './resultAppearance';

type Props = { summary: ReportSummary };

export function OverallPills({ summary }: Props) {
  return (
    <View style={styles.pills}>
      {getOverallPills(summary).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
