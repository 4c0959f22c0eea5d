import { StyleSheet, View } from 'react-native';

import type { DeviceSnapshot } from '../../domain/deviceSnapshot';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SplitRow } from '../../ui/SplitRow';
import { formatGigabytes, formatScreenSize } from '../results/deviceWording';
import { Skeleton } from './Skeleton';
import { StorageMeter } from './StorageMeter';

type Props = { snapshot: DeviceSnapshot | null };

export function HardwareCard({ snapshot }: Props) {
  const figures = [
    // The system reserves part of the RAM, so this is less than the advertised size.
    { label: 'Usable memory', value: snapshot && formatGigabytes(snapshot.ramTotalBytes) },
    {
      label: 'Screen',
      value: snapshot && formatScreenSize(snapshot.screenWidthPx, snapshot.screenHeightPx),
    },
  ];
  return (
    <Card>
      <StorageMeter snapshot={snapshot} />
      <SplitRow>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="label" tone="neutral">
              {label}
            </AppText>
            {value === null ? (
              <Skeleton variant="strong" width={96} />
            ) : (
              <AppText variant="strong">{value}</AppText>
            )}
          </View>
        ))}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
