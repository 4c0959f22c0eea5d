import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Report } from '../../domain/report';
import { summarizeReport } from '../../domain/reportSummary';
import { NARROW_WINDOW_WIDTH, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { OverallPills } from '../results/OverallPills';
import { formatCounts, formatDateTime, formatScope } from '../results/reportWording';
import { formatOverall } from '../results/resultAppearance';
import { ResultRing } from '../results/ResultRing';

const RING_SIZE = 96;
const NARROW_RING_SIZE = 80;
// Below this width, scaled with the text, the text moves under the ring.
const MIN_TEXT_WIDTH = 120;

type Props = {
  report: Report;
  onEditTitle: () => void;
  /** Actions, shown under the summary. */
  children?: ReactNode;
};

export function SummaryCard({ report, onEditTitle, children }: Props) {
  const { fontScale, width } = useWindowDimensions();
  // On a narrow phone the detail lines would wrap beside the ring, so they go under it.
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const summary = summarizeReport(report);
  const details = (
    <View>
      {[formatDateTime(report), formatScope(report), formatCounts(report)].map((line) => (
        <AppText key={line} variant="caption" tone="neutral">
          {line}
        </AppText>
      ))}
    </View>
  );
  return (
    <Card>
      <View style={styles.summary}>
        <ResultRing report={report} size={isNarrow ? NARROW_RING_SIZE : RING_SIZE} />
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
          {!isNarrow && details}
        </View>
      </View>
      {isNarrow && details}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  titleButton: { gap: spacing.xs },
  pillRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
});
