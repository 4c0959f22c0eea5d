import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { SplitRow } from '../../ui/SplitRow';
import { Touchable } from '../../ui/Touchable';
import { describeEvidence } from '../results/evidenceWording';
import { formatDateTime } from '../results/reportWording';
import { STATUS_PILLS } from '../results/resultAppearance';
import { describeMethod } from '../results/resultWording';
import type { HistoryEntry } from './useTestHistory';

function formatDetail(result: HistoryEntry['result']): string {
  if (result === undefined) return 'Loading…';
  if (result === null) return 'Details can’t be read';
  const evidenceLines = describeEvidence(result);
  return evidenceLines.length > 0 ? evidenceLines.join('. ') : describeMethod(result);
}

type Props = { entry: HistoryEntry; onPress: () => void };

export function HistoryRow({ entry: { summary, status, result }, onPress }: Props) {
  const pill = STATUS_PILLS[status];
  const dateTime = formatDateTime(summary);
  const detail = formatDetail(result);
  return (
    <Touchable
      aria-label={`${dateTime}: ${pill.label}. ${detail}. Open ${summary.title}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <SplitRow>
            <AppText variant="bodyStrong">{dateTime}</AppText>
            <Pill {...pill} />
          </SplitRow>
          <AppText variant="caption">{detail}</AppText>
          <AppText variant="caption" tone="neutral">
            {summary.title}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
