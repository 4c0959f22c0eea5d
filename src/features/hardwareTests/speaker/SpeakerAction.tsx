import { MAX_SPEAKER_ATTEMPT_COUNT } from '../../../domain/testParameters';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Halo } from '../../../ui/Halo';
import { Headline } from '../../../ui/Headline';
import { Notice } from '../../../ui/Notice';
import { Pill } from '../../../ui/Pill';
import { TextButton } from '../../../ui/TextButton';
import { useIllustrationScale } from '../../../ui/useIllustrationScale';
import type { LiveActionProps } from '../hardwareTest';
import { LinkRow } from '../common/LinkRow';
import { StepPage } from '../common/StepPage';
import { DigitSlots } from './DigitSlots';
import { Keypad } from './Keypad';
import { useDigitChallenge } from './useDigitChallenge';

const HALO_DIAMETER = 112;

const STATUS_TITLES = {
  playing: 'Listen…',
  played: 'Type the digits',
  volumeTooLow: 'Turn the volume up',
};

export function SpeakerAction(liveAction: LiveActionProps) {
  const { routeWarning, onSkip } = liveAction;
  const challenge = useDigitChallenge(liveAction);
  const { status, mismatchCount, reportFailure, replayDigits } = challenge;
  const hasRoomForHalo = useIllustrationScale() === 1;
  const isPlaying = status === 'playing';
  const title = STATUS_TITLES[status];
  useAnnouncement(isPlaying ? null : title);

  if (status === 'volumeTooLow') {
    return (
      <StepPage
        stepKey="volume"
        actions={<Button label="Replay" onPress={replayDigits} />}
        onSkip={onSkip}
      >
        <Halo icon="volume-low" tone="warning" />
        <Headline
          title={title}
          body="It was too low to judge the speaker. Turn it up and replay."
        />
        {routeWarning && <Notice {...routeWarning.notice} />}
      </StepPage>
    );
  }

  return (
    <StepPage
      onSkip={onSkip}
      actions={
        <LinkRow>
          <TextButton
            label="I can’t hear it"
            tone="danger"
            isDisabled={isPlaying}
            onPress={() => reportFailure({ reason: 'user', failureCode: 'no_sound' })}
          />
          <TextButton
            label="Sounds distorted"
            tone="danger"
            isDisabled={isPlaying}
            onPress={() => reportFailure({ reason: 'user', failureCode: 'distorted_sound' })}
          />
        </LinkRow>
      }
    >
      {hasRoomForHalo && (
        <Halo icon="volume-high" maxDiameter={HALO_DIAMETER} isPulsing={isPlaying} />
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {mismatchCount > 0 && (
        <Pill
          tone="warning"
          label={`No match. New digits, try ${mismatchCount + 1} of ${MAX_SPEAKER_ATTEMPT_COUNT}`}
        />
      )}
      {routeWarning && (
        <Pill tone="warning" icon={routeWarning.notice.icon} label={routeWarning.notice.title} />
      )}
      <DigitSlots digits={challenge.typedDigits} />
      <Keypad
        key={mismatchCount}
        onDigit={challenge.typeDigit}
        onDelete={challenge.deleteDigit}
        onReplay={replayDigits}
      />
    </StepPage>
  );
}
