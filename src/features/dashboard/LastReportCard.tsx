import { StyleSheet, View } from 'react-native';

import { selectNowMs } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasLoadFailed,
  selectLastFullSummary,
  selectSummaries,
} from '../../store/reports/reportSelectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { SplitRow } from '../../ui/SplitRow';
import { Touchable } from '../../ui/Touchable';
import { formatRecentDate } from '../../utils/dates';
import { UNAVAILABLE } from '../results/deviceWording';
import { formatCounts } from '../results/reportWording';
import { OverallPills } from '../results/OverallPills';
import { ResultStrip } from '../results/ResultStrip';
import { Skeleton } from './Skeleton';

type Props = { onOpenReport: (reportId: string) => void };

export function LastReportCard({ onOpenReport }: Props) {
  const isLoaded = useAppSelector((state) => selectSummaries(state) !== null);
  const hasLoadFailed = useAppSelector(selectHasLoadFailed);
  const summary = useAppSelector(selectLastFullSummary);
  const nowMs = useAppSelector(selectNowMs);

  const title = (
    <AppText variant="label" tone="neutral">
      Last full report
    </AppText>
  );

  if (!summary) {
    const isLoading = !isLoaded && !hasLoadFailed;
    return (
      <Card>
        <SplitRow>
          {title}
          {isLoading ? (
            <Skeleton variant="badge" width={72} />
          ) : (
            <Pill label={isLoaded ? 'None yet' : UNAVAILABLE} />
          )}
        </SplitRow>
        <ResultStrip statusByTestId={{}} />
        {isLoading ? (
          <Skeleton variant="body" width={200} />
        ) : (
          <AppText tone="neutral">
            {isLoaded ? 'Run a full check to see it here.' : 'Open Reports to try again.'}
          </AppText>
        )}
      </Card>
    );
  }

  return (
    <Touchable onPress={() => onOpenReport(summary.id)}>
      <Card>
        <SplitRow>
          {title}
          <OverallPills summary={summary} />
        </SplitRow>
        <ResultStrip statusByTestId={summary.statusByTestId} />
        <SplitRow>
          <AppText variant="bodyStrong" style={styles.counts}>
            {formatCounts(summary)}
          </AppText>
          <View style={styles.date}>
            <AppText variant="caption" tone="neutral">
              {formatRecentDate(summary, nowMs)}
            </AppText>
            <Icon name="chevron-forward" size={16} />
          </View>
        </SplitRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1 },
  date: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
