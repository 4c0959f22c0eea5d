import { useState } from 'react';

import type { LiveActionProps } from '../hardwareTest';
import { QuestionStep } from '../common/QuestionStep';
import { FlashingStep } from './FlashingStep';

export function FlashlightAction(liveAction: LiveActionProps) {
  const [isFlashing, setIsFlashing] = useState(true);
  if (isFlashing) return <FlashingStep {...liveAction} onComplete={() => setIsFlashing(false)} />;
  return (
    <QuestionStep
      liveAction={liveAction}
      icon="flashlight"
      expectation="You should have seen three flashes."
      repeatLabel="Flash again"
      onRepeat={() => setIsFlashing(true)}
    />
  );
}
