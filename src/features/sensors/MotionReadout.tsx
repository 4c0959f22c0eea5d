import { useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MotionSensor, Vector3 } from '../../services/motionService';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { formatNumber } from '../../utils/numbers';
import { AXES, describeMotion, normalizeAxis } from './motionChart';
import type { SampleHistory } from './sampleHistory';
import { Sparkline } from './Sparkline';

// Fits "−10.00" at the default text size, so the chart does not resize with the value.
const VALUE_WIDTH = 58;
// AppText stops growing at 200%.
const MAX_VALUE_WIDTH = 2 * VALUE_WIDTH;

type Props = { sensor: MotionSensor; history: SampleHistory<Vector3> };

export function MotionReadout({ sensor, history }: Props) {
  const valueWidth = Math.min(VALUE_WIDTH * useWindowDimensions().fontScale, MAX_VALUE_WIDTH);
  const samples = useSyncExternalStore(history.subscribe, history.getSamples);
  // Screen readers repeat a focused element's label whenever it changes.
  const throttledSamples = useSyncExternalStore(history.subscribe, history.getThrottledSamples);
  const label = useMemo(() => describeMotion(sensor, throttledSamples), [sensor, throttledSamples]);
  const latest = samples.at(-1)?.value;
  return (
    <View accessible role="img" aria-label={label}>
      <View aria-hidden style={styles.axes}>
        {AXES.map((axis) => (
          <View key={axis} style={styles.axis}>
            <AppText variant="label" tone="neutral" style={styles.name}>
              {axis}
            </AppText>
            <Sparkline samples={normalizeAxis(sensor, samples, axis)} />
            <AppText variant="strong" isTabular style={[styles.value, { minWidth: valueWidth }]}>
              {latest ? formatNumber(latest[axis], 2) : '–'}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axes: { gap: spacing.xs },
  axis: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { minWidth: spacing.xl },
  value: { textAlign: 'right' },
});
