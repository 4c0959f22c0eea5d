import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TEST_DEFINITIONS } from '../../../domain/testDefinitions';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import { Headline } from '../../../ui/Headline';
import type { LiveActionProps } from '../hardwareTest';
import { CountdownReadout } from '../common/CountdownReadout';
import { Readout, ReadoutRow } from '../common/Readout';
import { StepPage } from '../common/StepPage';
import { useHardwareTask } from '../common/useHardwareTask';
import { SensorDiagram } from './SensorDiagram';

const READING_LABELS = { unknown: '–', near: 'Near', far: 'Far' };

export function ProximityAction({ progress, onVerdict, onError, onSkip }: LiveActionProps) {
  const { proximity, system, vibration } = useServices();
  const [reading, setReading] = useState<keyof typeof READING_LABELS>('unknown');
  const prompt = reading === 'near' ? 'Uncover it first' : 'Cover it now';
  useAnnouncement(prompt);

  useHardwareTask((signal) => {
    // Only a change from far to near passes; a sensor that is stuck on near must not.
    let wasFar = false;
    return proximity.startMonitoring((isNear) => {
      if (isNear && wasFar) {
        // The screen is dark on iOS, so the user cannot see the result yet.
        if (system.platform === 'ios') vibration.vibrateOnce();
        const detectionMs = Math.round(progress.getActiveMs());
        onVerdict({ status: 'passed', reason: 'auto', metrics: { detectionMs } });
      }
      wasFar = !isNear;
      setReading(isNear ? 'near' : 'far');
    }, signal);
  }, onError);

  return (
    <StepPage onSkip={onSkip}>
      <Headline title={prompt} body="The sensor is next to the earpiece." />
      <SensorDiagram />
      <Card style={styles.card}>
        <ReadoutRow>
          <Readout value={READING_LABELS[reading]} label="Sensor reads" />
          <CountdownReadout
            progress={progress}
            timeoutSec={TEST_DEFINITIONS.proximity.timeoutSec}
            onTimeout={() => onVerdict({ status: 'failed', reason: 'timeout', metrics: {} })}
          />
        </ReadoutRow>
      </Card>
    </StepPage>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', padding: spacing.md } });
