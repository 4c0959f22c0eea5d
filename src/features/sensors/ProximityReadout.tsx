import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { HISTORY_DURATION_SEC, type Sample, type SampleHistory } from './sampleHistory';
import { Sparkline } from './Sparkline';

// Fits "Near" at the largest heading size, so the chart does not resize with the value.
const VALUE_WIDTH = 76;

function describeProximity(samples: Sample<boolean>[]): string {
  const latest = samples.at(-1);
  if (!latest) return 'waiting for a reading';
  if (latest.value) return 'near';
  const wasNear = samples.some(({ value }) => value);
  return wasNear ? `far, covered in the last ${HISTORY_DURATION_SEC} seconds` : 'far';
}

type Props = { history: SampleHistory<boolean> };

export function ProximityReadout({ history }: Props) {
  const samples = useSyncExternalStore(history.subscribe, history.getSamples);
  const latest = samples.at(-1);
  const steps = samples.map(({ timeMs, value }) => ({ timeMs, value: value ? 1 : -1 }));
  return (
    <View accessible role="img" aria-label={`Proximity: ${describeProximity(samples)}`}>
      <View aria-hidden style={styles.row}>
        <Sparkline samples={steps} isStepped />
        <AppText variant="heading" style={styles.value}>
          {latest ? (latest.value ? 'Near' : 'Far') : '–'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { minWidth: VALUE_WIDTH, textAlign: 'right' },
});
