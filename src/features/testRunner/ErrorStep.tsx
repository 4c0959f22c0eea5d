import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { StepPage } from '../hardwareTests/common/StepPage';
import { MessageBlock } from './MessageBlock';
import type { TestStepController } from './useTestStep';

type Props = { step: TestStepController; hint: string | undefined };

export function ErrorStep({ step, hint }: Props) {
  // Starting again restores the time that the error used, but would discard a partial answer.
  const handleRetry = step.hasPartialVerdict() ? step.resumeTest : step.startTest;
  return (
    <StepPage
      actions={<Button label="Retry" isBusy={step.isPreparing} onPress={handleRetry} />}
      onSkip={() => step.skipTest(null)}
    >
      <MessageBlock
        icon="warning"
        tone="warning"
        title="The test could not run"
        body="This does not mean that the part is faulty."
      />
      {hint !== undefined && <Notice icon="bulb-outline" title="Before you retry" body={hint} />}
    </StepPage>
  );
}
