import { useRef } from 'react';

import { Headline } from '../../../ui/Headline';
import type { LiveActionProps } from '../hardwareTest';
import { QuestionStep } from '../common/QuestionStep';
import { StepPage } from '../common/StepPage';
import { LevelMeter, type LevelMeterHandle } from './LevelMeter';
import { useRecordAndPlay } from './useRecordAndPlay';

export function MicrophoneAction(liveAction: LiveActionProps) {
  const meterRef = useRef<LevelMeterHandle>(null);
  const { isRecording, isPlaying, replayRecording } = useRecordAndPlay(liveAction, (levelsDb) =>
    meterRef.current?.setLevels(levelsDb),
  );

  if (!isRecording && !isPlaying) {
    return (
      <QuestionStep
        liveAction={liveAction}
        icon="mic"
        expectation="You should have heard your voice clearly."
        onRepeat={replayRecording}
      />
    );
  }
  const recordedLevelsDb = liveAction.progress.getMeasurements().evidence?.levelSamplesDb ?? [];
  return (
    <StepPage onSkip={liveAction.onSkip}>
      {isRecording ? (
        <Headline title="Say something" body="Speak normally for five seconds." />
      ) : (
        <Headline title="Now listen" body="This is what the microphone heard." />
      )}
      <LevelMeter
        ref={meterRef}
        isRecording={isRecording}
        initialLevelsDb={isRecording ? [] : recordedLevelsDb}
      />
    </StepPage>
  );
}
