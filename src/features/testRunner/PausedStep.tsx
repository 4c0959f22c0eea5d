import { Button } from '../../ui/Button';
import { StepPage } from '../hardwareTests/common/StepPage';
import { MessageBlock } from './MessageBlock';
import type { TestStepController } from './useTestStep';

type Props = { step: TestStepController };

export function PausedStep({ step }: Props) {
  return (
    <StepPage
      actions={<Button label="Resume" isBusy={step.isPreparing} onPress={step.resumeTest} />}
      onSkip={() => step.skipTest('user')}
    >
      <MessageBlock icon="pause" tone="accent" title="Paused" body="Carry on when you are ready." />
    </StepPage>
  );
}
