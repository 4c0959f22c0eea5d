import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import type { AttemptProgress } from '../hardwareTest';
import { SampleCaption } from './SampleCaption';
import { addRotation } from './tiltRules';
import { useMotionSample } from './useMotionSample';

type Props = { progress: AttemptProgress };

export function RotationReadout({ progress }: Props) {
  const sample = useMotionSample('gyroscope', (rotationRate) =>
    progress.setMeasurements({
      metrics: addRotation(progress.getMeasurements().metrics, rotationRate),
    }),
  );
  return (
    <View style={styles.caption}>
      <SampleCaption label="Gyroscope" sample={sample} unit="rad/s" />
    </View>
  );
}

// Cancels the page's gap, so that both sensor captions read as one block.
const styles = StyleSheet.create({ caption: { marginTop: -spacing.md } });
