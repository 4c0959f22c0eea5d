import { useState } from 'react';

import type { CameraStatus } from '../../../domain/testResult';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { CameraCapabilities } from '../../../services/cameraService';
import { useServices } from '../../../services/ServicesContext';
import { Halo } from '../../../ui/Halo';
import { Headline } from '../../../ui/Headline';
import { Pill } from '../../../ui/Pill';
import { TextButton } from '../../../ui/TextButton';
import { rejectOnAbort } from '../../../utils/abort';
import type { LiveActionProps } from '../hardwareTest';
import { AnswerButtons } from '../common/AnswerButtons';
import { LinkRow } from '../common/LinkRow';
import { NoteButton } from '../common/NoteButton';
import { StepPage } from '../common/StepPage';
import { useHardwareTask } from '../common/useHardwareTask';
import { getCameraVerdict } from './cameraVerdict';
import { Viewfinder } from './Viewfinder';

const CAMERA_LABELS = { back: 'Back camera', front: 'Front camera' };

export function CameraAction({
  progress,
  hasNote,
  onVerdict,
  onError,
  onEditNote,
}: LiveActionProps) {
  const { camera } = useServices();
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [backStatus, setBackStatus] = useState(
    () => progress.getMeasurements().evidence?.cameraStatuses?.back,
  );
  const [previewStatus, setPreviewStatus] = useState<'starting' | 'showing' | 'error'>('starting');
  const facing = backStatus === undefined ? 'back' : 'front';
  const hasError = previewStatus === 'error';
  useAnnouncement(hasError ? `${CAMERA_LABELS[facing]} did not start` : CAMERA_LABELS[facing]);
  useHardwareTask(async (signal) => {
    setCapabilities(await rejectOnAbort(camera.getCapabilities(), signal));
  }, onError);

  if (!capabilities) return null;

  const handleAnswer = (status: CameraStatus) => {
    if (backStatus !== undefined) {
      onVerdict(getCameraVerdict({ back: backStatus, front: status }));
    } else if (capabilities.hasFrontCamera) {
      progress.setMeasurements(getCameraVerdict({ back: status, front: 'skipped' }));
      setBackStatus(status);
      setPreviewStatus('starting');
    } else {
      // iOS would keep showing the back picture, which the user could pass by mistake.
      onVerdict(getCameraVerdict({ back: status, front: 'unsupported' }));
    }
  };

  // A dead camera shows as an error, so Fail stays available next to Retry and Skip.
  return (
    <StepPage
      stepKey={facing}
      actions={
        <AnswerButtons onAnswer={handleAnswer} isPassDisabled={previewStatus !== 'showing'} />
      }
      skipLabel="Skip"
      onSkip={() => handleAnswer(hasError ? 'error' : 'skipped')}
    >
      <Pill tone="accent" icon="camera" label={CAMERA_LABELS[facing]} />
      {hasError ? (
        <>
          <Halo icon="warning" tone="warning" />
          <Headline
            title="It did not start"
            body="Another app may be using the camera. Try again before you fail it."
          />
        </>
      ) : (
        <>
          <Viewfinder
            facing={facing}
            isShowing={previewStatus === 'showing'}
            onShowing={() => setPreviewStatus('showing')}
            onError={() => setPreviewStatus('error')}
          />
          <Headline title="Did it work?" body="The picture should be sharp, with no spots." />
        </>
      )}
      <LinkRow>
        {hasError && (
          <TextButton icon="refresh" label="Retry" onPress={() => setPreviewStatus('starting')} />
        )}
        <NoteButton hasNote={hasNote} onEditNote={onEditNote} />
      </LinkRow>
    </StepPage>
  );
}
