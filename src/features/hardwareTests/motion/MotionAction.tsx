import { useState } from 'react';

import { TEST_DEFINITIONS } from '../../../domain/testDefinitions';
import type { TestResult } from '../../../domain/testResult';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Vector3 } from '../../../services/motionService';
import { Headline } from '../../../ui/Headline';
import type { LiveActionProps } from '../hardwareTest';
import { CountdownReadout } from '../common/CountdownReadout';
import { StepPage } from '../common/StepPage';
import { RotationReadout } from './RotationReadout';
import { TiltReadout } from './TiltReadout';
import { addAcceleration, getCompletedAxes } from './tiltRules';

function getPrompt(metrics: TestResult['metrics']): string {
  return getCompletedAxes(metrics).isForwardDone ? 'Now tilt it sideways' : 'Tilt it upright';
}

export function MotionAction({ progress, onVerdict, onError, onSkip }: LiveActionProps) {
  const [prompt, setPrompt] = useState(() => getPrompt(progress.getMeasurements().metrics));
  useAnnouncement(prompt);

  function handleSample(acceleration: Vector3) {
    const metrics = addAcceleration(progress.getMeasurements().metrics, acceleration);
    progress.setMeasurements({ metrics });
    const { isForwardDone, isSidewaysDone } = getCompletedAxes(metrics);
    if (isForwardDone && isSidewaysDone) onVerdict({ status: 'passed', reason: 'auto', metrics });
    else if (getPrompt(metrics) !== prompt) setPrompt(getPrompt(metrics));
  }

  function handleTimeout() {
    onVerdict({ ...progress.getMeasurements(), status: 'failed', reason: 'timeout' });
  }

  return (
    <StepPage onSkip={onSkip}>
      <Headline title={prompt} body="Roll the dot past the ring." />
      <TiltReadout
        progress={progress}
        onSample={handleSample}
        onError={onError}
        countdown={
          <CountdownReadout
            progress={progress}
            timeoutSec={TEST_DEFINITIONS.motion.timeoutSec}
            onTimeout={handleTimeout}
          />
        }
      />
      <RotationReadout progress={progress} onError={onError} />
    </StepPage>
  );
}
