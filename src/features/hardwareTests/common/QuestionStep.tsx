import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { Halo } from '../../../ui/Halo';
import { Headline } from '../../../ui/Headline';
import type { IconName } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { TextButton } from '../../../ui/TextButton';
import type { LiveActionProps } from '../hardwareTest';
import { AnswerButtons, type Answer } from './AnswerButtons';
import { LinkRow } from './LinkRow';
import { NoteButton } from './NoteButton';
import { StepPage } from './StepPage';

const QUESTION = 'Did it work?';

type Props = {
  liveAction: LiveActionProps;
  icon: IconName;
  expectation: string;
  repeatLabel?: string;
  onRepeat: () => void;
};

export function QuestionStep({
  liveAction,
  icon,
  expectation,
  repeatLabel = 'Play again',
  onRepeat,
}: Props) {
  const { progress, routeWarning, hasNote, onVerdict, onSkip, onEditNote } = liveAction;
  useAnnouncement(`${QUESTION} ${expectation}`);

  function handleAnswer(status: Answer) {
    onVerdict({ ...progress.getMeasurements(), status, reason: 'user' });
  }

  return (
    <StepPage actions={<AnswerButtons onAnswer={handleAnswer} />} skipLabel="Skip" onSkip={onSkip}>
      <Halo icon={icon} />
      <Headline title={QUESTION} body={expectation} />
      {routeWarning && <Notice {...routeWarning.notice} />}
      <LinkRow>
        <TextButton icon="refresh" label={repeatLabel} onPress={onRepeat} />
        <NoteButton hasNote={hasNote} onEditNote={onEditNote} />
      </LinkRow>
    </StepPage>
  );
}
