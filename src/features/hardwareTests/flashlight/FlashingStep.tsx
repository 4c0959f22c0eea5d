import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { radius, spacing } from '../../../theme/tokens';
import { Card } from '../../../ui/Card';
import { AppText } from '../../../ui/AppText';
import { Halo } from '../../../ui/Halo';
import { Headline } from '../../../ui/Headline';
import { SegmentBar } from '../../../ui/SegmentBar';
import { delay } from '../../../utils/abort';
import type { LiveActionProps } from '../hardwareTest';
import { StepPage } from '../common/StepPage';
import { useCameraStartup } from '../common/useCameraStartup';
import { useHardwareTask } from '../common/useHardwareTask';

const PULSE_NUMBERS = [1, 2, 3];
const PULSE_DURATION_MS = 500;
// A torch that is lit while the camera session is still settling goes out again.
const SETTLING_DURATION_MS = 700;
const PREVIEW_SIZE = 56;

type Props = Pick<LiveActionProps, 'onSkip' | 'onError'> & { onComplete: () => void };

export function FlashingStep({ onComplete, onSkip, onError }: Props) {
  const { camera } = useServices();
  const { isReady, handleReady } = useCameraStartup(onError);
  const [{ pulseCount, isTorchOn }, setTorch] = useState({ pulseCount: 0, isTorchOn: false });

  useHardwareTask(
    async (signal) => {
      if (!isReady) return;
      await delay(SETTLING_DURATION_MS, signal);
      for (const pulseNumber of PULSE_NUMBERS) {
        setTorch({ pulseCount: pulseNumber, isTorchOn: true });
        await delay(PULSE_DURATION_MS, signal);
        setTorch({ pulseCount: pulseNumber, isTorchOn: false });
        await delay(PULSE_DURATION_MS, signal);
      }
      onComplete();
    },
    onError,
    isReady,
  );

  return (
    <StepPage onSkip={onSkip}>
      <Halo
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        tone={isTorchOn ? 'warning' : 'neutral'}
      />
      <Headline title="Watch the light" body="It is on the back of the phone." />
      <Card style={styles.card}>
        <View style={styles.preview}>
          <camera.Preview
            facing="back"
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={onError}
          />
        </View>
        <View style={styles.progress}>
          <AppText variant="strong" isTabular>
            {pulseCount === 0 ? 'Getting ready…' : `Flash ${pulseCount} of ${PULSE_NUMBERS.length}`}
          </AppText>
          <SegmentBar
            tones={PULSE_NUMBERS.map((number) => (number <= pulseCount ? 'accent' : null))}
          />
        </View>
      </Card>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  progress: { flex: 1, gap: spacing.sm },
});
