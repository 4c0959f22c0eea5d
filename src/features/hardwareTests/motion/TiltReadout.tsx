import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Vector3 } from '../../../services/motionService';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import type { AttemptProgress } from '../hardwareTest';
import { Readout, ReadoutRow } from '../common/Readout';
import { SampleCaption } from './SampleCaption';
import { TiltDial } from './TiltDial';
import { getCompletedAxes, getTilt } from './tiltRules';
import { useMotionSample } from './useMotionSample';

type AxisProps = { name: string; isDone: boolean; currentDeg?: number; maxDeg?: number };

function AxisReadout({ name, isDone, currentDeg, maxDeg }: AxisProps) {
  const degrees = isDone ? maxDeg : currentDeg;
  return (
    <Readout
      value={degrees === undefined ? '–' : `${Math.floor(Math.abs(degrees))}°`}
      label={isDone ? `${name}, done` : name}
      tone={isDone ? 'success' : undefined}
    />
  );
}

type Props = {
  progress: AttemptProgress;
  countdown: ReactNode;
  onSample: (sample: Vector3) => void;
  onError: () => void;
};

export function TiltReadout({ progress, countdown, onSample, onError }: Props) {
  const sample = useMotionSample('accelerometer', onSample, onError);
  const tilt = sample && getTilt(sample);
  const { metrics } = progress.getMeasurements();
  const { isForwardDone, isSidewaysDone } = getCompletedAxes(metrics);
  return (
    <>
      <TiltDial tilt={tilt} isForwardDone={isForwardDone} isSidewaysDone={isSidewaysDone} />
      <Card style={styles.card}>
        <ReadoutRow>
          <AxisReadout
            name="Forward"
            isDone={isForwardDone}
            currentDeg={tilt?.forwardDeg}
            maxDeg={metrics.forwardTiltDeg}
          />
          <AxisReadout
            name="Sideways"
            isDone={isSidewaysDone}
            currentDeg={tilt?.sidewaysDeg}
            maxDeg={metrics.sidewaysTiltDeg}
          />
          {countdown}
        </ReadoutRow>
      </Card>
      <SampleCaption label="Accelerometer" sample={sample} unit="g" />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', padding: spacing.md } });
