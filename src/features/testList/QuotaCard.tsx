import { StyleSheet } from 'react-native';

import { FREE_RUNS_PER_DAY } from '../../domain/quota';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SegmentBar } from '../../ui/SegmentBar';
import { SplitRow } from '../../ui/SplitRow';
import { TextButton } from '../../ui/TextButton';
import { formatRunsLeft } from '../pro/proWording';

type Props = { runsLeft: number; onUpgrade: () => void };

export function QuotaCard({ runsLeft, onUpgrade }: Props) {
  const tones = Array.from({ length: FREE_RUNS_PER_DAY }, (_, index) =>
    index < runsLeft ? ('accent' as const) : null,
  );
  return (
    <Card style={styles.card}>
      <SplitRow style={styles.heading}>
        <AppText variant="strong" style={styles.title}>
          {formatRunsLeft(runsLeft)}
        </AppText>
        <TextButton label="Go Pro" onPress={onUpgrade} />
      </SplitRow>
      <SegmentBar tones={tones} />
      {runsLeft === 0 && (
        <AppText variant="caption" tone="neutral" style={styles.caption}>
          You get {FREE_RUNS_PER_DAY} more at midnight.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  heading: { marginRight: -spacing.sm },
  title: { paddingVertical: spacing.sm },
  caption: { marginTop: spacing.sm },
});
