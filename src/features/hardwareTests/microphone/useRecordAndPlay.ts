import { useState } from 'react';

import type { Recording } from '../../../services/audioService';
import { useServices } from '../../../services/ServicesContext';
import type { LiveActionProps } from '../hardwareTest';
import { useHardwareTask } from '../common/useHardwareTask';
import { waitForScreenReader } from '../common/waitForScreenReader';
import {
  getLevelMeasurements,
  getSilenceVerdict,
  RECORDING_DURATION_MS,
  SAMPLE_INTERVAL_MS,
} from './microphoneVerdict';

export function useRecordAndPlay(
  { progress, onVerdict, onError }: LiveActionProps,
  onLevels: (levelsDb: number[]) => void,
) {
  const { audio, system } = useServices();
  const [recording, setRecording] = useState<Recording | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);

  useHardwareTask(async (signal) => {
    // The recording starts seconds after the cue, so a short answer would be over before it.
    await waitForScreenReader(system, 'Keep talking until you hear yourself.', signal);
    const levelsDb: number[] = [];
    const finishedRecording = await audio.record(
      {
        durationMs: RECORDING_DURATION_MS,
        sampleIntervalMs: SAMPLE_INTERVAL_MS,
        onLevel: (levelDb) => {
          levelsDb.push(levelDb);
          onLevels([...levelsDb]);
        },
      },
      signal,
    );
    if (signal.aborted) {
      finishedRecording.discard();
      return;
    }
    signal.addEventListener('abort', finishedRecording.discard);

    const measurements = getLevelMeasurements(levelsDb);
    const silenceVerdict = getSilenceVerdict(measurements);
    if (silenceVerdict) {
      onVerdict(silenceVerdict);
      return;
    }
    progress.setMeasurements(measurements);
    setRecording(finishedRecording);
    setIsPlaying(true);
  }, onError);

  useHardwareTask(
    async (signal) => {
      if (!recording || !isPlaying) return;
      await recording.play(signal);
      setIsPlaying(false);
    },
    onError,
    isPlaying,
  );

  return { isRecording: recording === null, isPlaying, replayRecording: () => setIsPlaying(true) };
}
