import { StyleSheet, View } from 'react-native';

import type { DeviceSnapshot } from '../../domain/deviceSnapshot';
import { fonts, radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { SplitRow } from '../../ui/SplitRow';
import { clamp } from '../../utils/numbers';
import { formatGigabytes, UNAVAILABLE } from '../results/deviceWording';
import { Skeleton } from './Skeleton';

function getUsedPercent({ storageFreeBytes, storageTotalBytes }: DeviceSnapshot): number {
  if (storageFreeBytes === null || !storageTotalBytes) return 0;
  return clamp(100 * (1 - storageFreeBytes / storageTotalBytes), 0, 100);
}

function describeStorage({ storageFreeBytes, storageTotalBytes }: DeviceSnapshot) {
  const freeText = `${formatGigabytes(storageFreeBytes)} free`;
  const totalText = formatGigabytes(storageTotalBytes);
  if (storageFreeBytes === null) {
    return storageTotalBytes === null
      ? { value: UNAVAILABLE, suffix: '' }
      : { value: totalText, suffix: ', free space unavailable' };
  }
  const suffix = storageTotalBytes === null ? ', total unavailable' : ` of ${totalText}`;
  return { value: freeText, suffix };
}

type Props = { snapshot: DeviceSnapshot | null };

export function StorageMeter({ snapshot }: Props) {
  const styles = useStyles();
  const description = snapshot && describeStorage(snapshot);
  const usedPercent = snapshot ? getUsedPercent(snapshot) : 0;
  return (
    <View accessible style={styles.meter}>
      <SplitRow>
        <AppText variant="label" tone="neutral">
          Storage
        </AppText>
        {description ? (
          <AppText variant="caption" tone="neutral" style={styles.description}>
            <AppText variant="caption" style={styles.value}>
              {description.value}
            </AppText>
            {description.suffix}
          </AppText>
        ) : (
          <Skeleton variant="caption" width={144} />
        )}
      </SplitRow>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${usedPercent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    meter: { gap: spacing.sm },
    description: { flexShrink: 1 },
    value: { fontFamily: fonts.semiBold },
    track: { height: sizes.bar, borderRadius: radius.pill, backgroundColor: palette.border },
    fill: { height: sizes.bar, borderRadius: radius.pill, backgroundColor: palette.accent.fill },
  }),
);
