import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Report } from '../../domain/report';
import { summarizeReport } from '../../domain/reportSummary';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { OverallPills } from '../results/OverallPills';
import { formatCounts, formatDateTime, formatScope } from '../results/reportWording';
import { formatOverall } from '../results/resultAppearance';
import { ResultRing } from '../results/ResultRing';

const RING_SIZE = 96;
// Below this width, scaled with the text, the text moves under the ring.
const MIN_TEXT_WIDTH = 120;

type Props = {
  report: Report;
  onEditTitle: () => void;
  /** Actions, shown under the summary. */
  children?: ReactNode;
};

export function SummaryCard({ report, onEditTitle, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const summary = summarizeReport(report);
  return (
    <Card>
      <View style={styles.summary}>
        <ResultRing report={report} size={RING_SIZE} />
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Touchable
            aria-label={`${formatOverall(summary)}. ${report.title}, edit title`}
            onPress={onEditTitle}
            style={styles.titleButton}
          >
            <View style={styles.pillRow}>
              <OverallPills summary={summary} />
              <Icon name="create-outline" size={18} />
            </View>
            <AppText variant="heading">{report.title}</AppText>
          </Touchable>
          {[formatDateTime(report), formatScope(report), formatCounts(report)].map((line) => (
            <AppText key={line} variant="caption" tone="neutral">
              {line}
            </AppText>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1 },
  titleButton: { gap: spacing.xs, marginBottom: spacing.xs },
  pillRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
});
