import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { Halo } from '../../../ui/Halo';
import { Headline } from '../../../ui/Headline';
import { rejectOnAbort } from '../../../utils/abort';
import type { LiveActionProps } from '../hardwareTest';
import { QuestionStep } from '../common/QuestionStep';
import { StepPage } from '../common/StepPage';
import { useHardwareTask } from '../common/useHardwareTask';

type VibratingStepProps = Pick<LiveActionProps, 'onSkip' | 'onError'> & { onComplete: () => void };

function VibratingStep({ onComplete, onSkip, onError }: VibratingStepProps) {
  const { audio, vibration } = useServices();
  useHardwareTask(async (signal) => {
    // iOS suppresses vibration while the audio session is in recording mode.
    await rejectOnAbort(audio.leaveRecordingMode(), signal);
    await vibration.playTestPattern(signal);
    onComplete();
  }, onError);

  return (
    <StepPage onSkip={onSkip}>
      <Halo icon="radio" isPulsing />
      <Headline title="Vibrating…" body="Keep holding the phone." />
    </StepPage>
  );
}

export function VibrationAction(liveAction: LiveActionProps) {
  const [isVibrating, setIsVibrating] = useState(true);
  if (isVibrating)
    return <VibratingStep {...liveAction} onComplete={() => setIsVibrating(false)} />;
  return (
    <QuestionStep
      liveAction={liveAction}
      icon="radio"
      expectation="You should have felt the phone vibrate."
      onRepeat={() => setIsVibrating(true)}
    />
  );
}
