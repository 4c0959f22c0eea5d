import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import type { Verdict } from '../../domain/testResult';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';
import { capitalize } from '../../utils/text';
import { HARDWARE_TESTS } from '../hardwareTests/registry';
import { StepPage } from '../hardwareTests/common/StepPage';
import { useTimeout } from '../../ui/useTimeout';
import { OpenSettingsButton } from '../settings/OpenSettingsButton';
import { MessageBlock } from './MessageBlock';
import type { TestStepController } from './useTestStep';

const PASSED_DURATION_MS = 700;
const SKIPPED_DURATION_MS = 2000;

type Props = {
  testId: TestId;
  verdict: Verdict;
  step: TestStepController;
  continueLabel: string;
  /** True while the exit confirmation covers this step. */
  isHeld: boolean;
  onContinue: () => void;
};

function FailedResult({ testId, verdict, step, continueLabel, onContinue }: Props) {
  const { system } = useServices();
  const { describeFailure, failureHint, getUnsupportedHint } = HARDWARE_TESTS[testId];
  const unsupportedHint = getUnsupportedHint?.(system.platform);
  return (
    <StepPage
      actions={
        <>
          <Button label="Retry" isBusy={step.isPreparing} onPress={step.startTest} />
          <Button variant="secondary" label={continueLabel} onPress={onContinue} />
        </>
      }
    >
      <MessageBlock
        icon="close-circle"
        tone="danger"
        title="Failed"
        body={describeFailure(verdict)}
      />
      <Notice
        icon="bulb-outline"
        title="Before you trust this result"
        body={unsupportedHint ? `${failureHint} ${unsupportedHint}` : failureHint}
      >
        {unsupportedHint && (
          <TextButton
            label="Record as not supported"
            onPress={() => step.skipTest('unsupported')}
          />
        )}
      </Notice>
    </StepPage>
  );
}

function DeniedResult({ testId, step, continueLabel, onContinue }: Props) {
  const permissionName = capitalize(TEST_DEFINITIONS[testId].permissions.join(' and '));
  return (
    <StepPage
      actions={
        <>
          <OpenSettingsButton variant="primary" />
          <Button variant="secondary" label={continueLabel} onPress={onContinue} />
        </>
      }
    >
      <MessageBlock
        icon="lock-closed"
        tone="warning"
        title="Skipped"
        body={`${permissionName} access is off. Allow it in Settings to run this test.`}
      />
      <TextButton
        icon="refresh"
        label="Retry"
        isDisabled={step.isPreparing}
        onPress={step.startTest}
      />
    </StepPage>
  );
}

/** A result that needs no decision, and moves on by itself. */
function BriefResult({ testId, verdict, isHeld, onContinue }: Props) {
  const isPassed = verdict.status === 'passed';
  const durationMs = isPassed ? PASSED_DURATION_MS : SKIPPED_DURATION_MS;
  useTimeout(onContinue, isHeld ? null : durationMs);
  const missingMessage = HARDWARE_TESTS[testId].requirement?.missingMessage;
  return (
    <StepPage>
      {isPassed ? (
        <MessageBlock icon="checkmark-circle" tone="success" title="Passed" />
      ) : (
        <MessageBlock
          icon="remove-circle"
          tone="warning"
          title="Skipped"
          body={verdict.reason === 'unsupported' ? missingMessage : undefined}
        />
      )}
    </StepPage>
  );
}

export function ResultStep(props: Props) {
  if (props.verdict.status === 'failed') return <FailedResult {...props} />;
  if (props.verdict.reason === 'permission_denied') return <DeniedResult {...props} />;
  return <BriefResult {...props} />;
}
