import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DeviceSnapshot } from '../../domain/deviceSnapshot';
import { NARROW_WINDOW_WIDTH, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { BatteryRing } from './BatteryRing';
import { getPowerPills } from './powerAppearance';
import { Skeleton } from './Skeleton';

// At the default text size. With less room than this, the details move below the ring.
const MIN_DETAILS_WIDTH = 128;
// Fits two rows of pills, so that a change of power state does not move the cards below.
const MIN_DETAILS_HEIGHT = 110;
const RING_SIZE = 104;
const NARROW_RING_SIZE = 84;

type Props = { snapshot: DeviceSnapshot | null };

export function DeviceCard({ snapshot }: Props) {
  const { fontScale, width } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <BatteryRing
        snapshot={snapshot}
        size={width < NARROW_WINDOW_WIDTH ? NARROW_RING_SIZE : RING_SIZE}
      />
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        {snapshot ? (
          <>
            <AppText variant="heading">{snapshot.model ?? 'Model unavailable'}</AppText>
            <AppText tone="neutral">{snapshot.osVersion ?? 'System version unavailable'}</AppText>
            <View style={styles.pills}>
              {getPowerPills(snapshot).map((pill) => (
                <Pill key={pill.label} {...pill} />
              ))}
            </View>
          </>
        ) : (
          <>
            <Skeleton variant="heading" width={140} />
            <Skeleton variant="body" width={72} />
            <View style={styles.pills}>
              <Skeleton variant="badge" width={88} />
              <Skeleton variant="badge" width={100} />
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flexGrow: 1, flexShrink: 1, minHeight: MIN_DETAILS_HEIGHT, justifyContent: 'center' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
