import type { TestId } from '../../domain/testDefinitions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Notice } from '../../ui/Notice';
import { HARDWARE_TESTS } from '../hardwareTests/registry';
import { StepPage } from '../hardwareTests/common/StepPage';
import { TEST_ICONS } from '../results/resultAppearance';
import type { TestStepController } from './useTestStep';

type Props = { testId: TestId; step: TestStepController };

export function InstructionStep({ testId, step }: Props) {
  const { system } = useServices();
  const { instruction, getStartNotice } = HARDWARE_TESTS[testId];
  const { routeWarning } = step;
  const startNotice = getStartNotice?.(system.platform);
  const notice = routeWarning?.notice ?? startNotice;
  // The volume warning is left out, because it would be repeated at each step of the volume.
  const spokenMessages = routeWarning?.isBlocking ? [notice] : [instruction, startNotice];
  useAnnouncement(
    spokenMessages
      .flatMap((message) => (message ? `${message.title}. ${message.body ?? ''}` : []))
      .join(' '),
  );
  return (
    <StepPage
      actions={
        <Button
          label="Start"
          isBusy={step.isPreparing}
          isDisabled={routeWarning?.isBlocking}
          onPress={step.startTest}
        />
      }
      onSkip={() => step.skipTest('user')}
    >
      <Halo icon={TEST_ICONS[testId]} />
      <Headline {...instruction} />
      {notice && <Notice {...notice} />}
    </StepPage>
  );
}
