import { useState } from 'react';

import { MAX_SPEAKER_ATTEMPT_COUNT } from '../../../domain/testParameters';
import type { Verdict } from '../../../domain/testResult';
import type { Digit } from '../../../services/audioService';
import { useServices } from '../../../services/ServicesContext';
import { rejectOnAbort } from '../../../utils/abort';
import type { LiveActionProps } from '../hardwareTest';
import { useHardwareTask } from '../common/useHardwareTask';
import { getVolumePercent, isVolumeLow } from '../common/volumeRules';
import { waitForScreenReader } from '../common/waitForScreenReader';
import { createRandomDigits, DIGIT_COUNT } from './randomDigits';

type Failure = Pick<Verdict, 'reason' | 'failureCode'>;

export function useDigitChallenge({ progress, routeWarning, onVerdict, onError }: LiveActionProps) {
  const { audio, system } = useServices();
  // Each new object starts a playback, also when the digits stay the same.
  const [playback, setPlayback] = useState(() => ({ digits: createRandomDigits() }));
  const [status, setStatus] = useState<'playing' | 'played' | 'volumeTooLow'>('playing');
  const [typedDigits, setTypedDigits] = useState<Digit[]>([]);
  const [volumePercent, setVolumePercent] = useState<number>();
  const mismatchCount = progress.getMeasurements().metrics.attemptCount ?? 0;

  useHardwareTask(
    async (signal) => {
      await waitForScreenReader(
        system,
        mismatchCount > 0 ? 'No match. Listen again.' : 'Listen.',
        signal,
      );
      setVolumePercent(getVolumePercent(await rejectOnAbort(audio.getRoute(), signal)));
      await audio.playClips(['tone', ...playback.digits], signal);
      setStatus((current) => (current === 'playing' ? 'played' : current));
    },
    onError,
    playback,
  );

  function playDigits(digits: Digit[]) {
    setPlayback({ digits });
    setTypedDigits([]);
    setStatus('playing');
  }

  function reportFailure(failure: Failure, attemptCount = mismatchCount) {
    // A quiet phone is not a faulty one: a failure counts only after a playback that was loud enough.
    if (isVolumeLow(volumePercent) || routeWarning) setStatus('volumeTooLow');
    else onVerdict({ ...failure, status: 'failed', metrics: { attemptCount, volumePercent } });
  }

  function submitDigits(answer: Digit[]) {
    const attemptCount = mismatchCount + 1;
    if (answer.join('') === playback.digits.join('')) {
      onVerdict({ status: 'passed', reason: 'auto', metrics: { attemptCount, volumePercent } });
    } else if (attemptCount >= MAX_SPEAKER_ATTEMPT_COUNT) {
      reportFailure({ reason: 'auto', failureCode: 'digits_mismatch' }, attemptCount);
    } else {
      progress.setMeasurements({ metrics: { attemptCount } });
      playDigits(createRandomDigits());
    }
  }

  return {
    status,
    typedDigits,
    mismatchCount,
    reportFailure,
    replayDigits: () => playDigits(playback.digits),
    deleteDigit: () => setTypedDigits(typedDigits.slice(0, -1)),
    typeDigit: (digit: Digit) => {
      const answer = [...typedDigits, digit];
      if (answer.length < DIGIT_COUNT) setTypedDigits(answer);
      else submitDigits(answer);
    },
  };
}
