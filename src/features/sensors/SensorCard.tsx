import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ROW_TITLE_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Pill, type PillProps } from '../../ui/Pill';
import { SplitRow } from '../../ui/SplitRow';
import type { SensorStatus } from './useSensor';

type CardStatus = SensorStatus | 'off';

const STATUS_PILLS: Record<CardStatus, PillProps> = {
  off: { label: 'Off' },
  waiting: { label: 'Waiting' },
  live: { label: 'Live', tone: 'success', icon: 'ellipse' },
  timed_out: { label: 'No readings', tone: 'warning', icon: 'alert-circle' },
  missing: { label: 'Not found' },
  failed: { label: 'Unavailable', tone: 'warning', icon: 'alert-circle' },
};

type Props = {
  title: string;
  subtitle: string;
  icon: IconName;
  status: CardStatus;
  timeoutMessage?: string;
  onRetry: () => void;
  /** The readout, which an explanation replaces when the sensor cannot be read. */
  children: ReactNode;
  footer?: ReactNode;
};

export function SensorCard({
  title,
  subtitle,
  icon,
  status,
  timeoutMessage = 'The sensor isn’t sending readings.',
  onRetry,
  children,
  footer,
}: Props) {
  const problems: Partial<Record<CardStatus, string>> = {
    missing: 'This phone doesn’t have this sensor.',
    timed_out: timeoutMessage,
    failed: 'The sensor couldn’t be started. This doesn’t mean that it’s faulty.',
  };
  const problem = problems[status];
  return (
    <Card>
      <View accessible style={styles.header}>
        <IconTile icon={icon} tone={status === 'missing' ? 'neutral' : 'accent'} />
        <View style={styles.labels}>
          <SplitRow>
            <AppText
              variant="strong"
              maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <Pill {...STATUS_PILLS[status]} />
          </SplitRow>
          {!problem && (
            <AppText variant="caption" tone="neutral">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {problem ? <AppText tone="neutral">{problem}</AppText> : children}
      {problem && status !== 'missing' && (
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  title: { maxWidth: '100%' },
});
