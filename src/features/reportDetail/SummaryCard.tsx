import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../domain/report';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { formatCounts, formatDateTime, formatScope } from '../results/reportWording';
import { OVERALL_PILLS } from '../results/resultAppearance';
import { ResultRing } from '../results/ResultRing';

const RING_SIZE = 96;
// Below this width the text moves under the ring.
const MIN_TEXT_WIDTH = 140;

type Props = {
  report: Report;
  onEditTitle: () => void;
  /** Actions, shown under the summary. */
  children?: ReactNode;
};

export function SummaryCard({ report, onEditTitle, children }: Props) {
  return (
    <Card>
      <View style={styles.summary}>
        <ResultRing report={report} size={RING_SIZE} />
        <View style={styles.text}>
          <Pill {...OVERALL_PILLS[report.overall]} />
          <Touchable
            aria-label={`${report.title}, edit title`}
            onPress={onEditTitle}
            style={styles.titleButton}
          >
            <AppText variant="heading" style={styles.title}>
              {report.title}
            </AppText>
            <Icon name="create-outline" size={18} />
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, alignItems: 'flex-start' },
  titleButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    marginVertical: -spacing.xs,
  },
  title: { flexShrink: 1 },
});
