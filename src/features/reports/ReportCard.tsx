import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ReportSummary } from '../../domain/reportSummary';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SplitRow } from '../../ui/SplitRow';
import { Touchable } from '../../ui/Touchable';
import { OverallPills } from '../results/OverallPills';
import { formatCounts } from '../results/reportWording';
import { ResultStrip } from '../results/ResultStrip';
import { formatCardLabel, formatSubtitle } from './reportCardWording';

type Props = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  summary: ReportSummary;
  isSelected?: boolean;
  /** Without it the card is not a button. */
  onPress?: () => void;
};

export function ReportCard({ summary, isSelected, onPress, ...accessibilityProps }: Props) {
  const card = (
    <Card tone={isSelected ? 'accent' : undefined} style={styles.card}>
      <View style={styles.heading}>
        <SplitRow>
          <AppText variant="strong" style={styles.title}>
            {summary.title}
          </AppText>
          <OverallPills summary={summary} />
        </SplitRow>
        <AppText variant="caption" tone="neutral">
          {formatSubtitle(summary)}
        </AppText>
      </View>
      <ResultStrip statusByTestId={summary.statusByTestId} />
      <AppText variant="caption" tone="neutral">
        {formatCounts(summary)}
      </AppText>
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable
      aria-label={formatCardLabel(summary)}
      aria-selected={isSelected}
      onPress={onPress}
      {...accessibilityProps}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  heading: { gap: 2 },
  title: { flexShrink: 1 },
});
