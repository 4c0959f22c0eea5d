import { StyleSheet, View } from 'react-native';

import type { Vector3 } from '../../../services/motionService';
import { spacing } from '../../../theme/tokens';
import type { LiveActionProps } from '../hardwareTest';
import { SampleCaption } from './SampleCaption';
import { addRotation } from './tiltRules';
import { useMotionSample } from './useMotionSample';

type Props = Pick<LiveActionProps, 'progress' | 'onError'>;

export function RotationReadout({ progress, onError }: Props) {
  function handleSample(rotationRate: Vector3) {
    const metrics = addRotation(progress.getMeasurements().metrics, rotationRate);
    progress.setMeasurements({ metrics });
  }

  const sample = useMotionSample('gyroscope', handleSample, onError);
  return (
    <View style={styles.caption}>
      <SampleCaption label="Gyroscope" sample={sample} unit="rad/s" />
    </View>
  );
}

// Cancels the page's gap, so that both sensor captions read as one block.
const styles = StyleSheet.create({ caption: { marginTop: -spacing.md } });
