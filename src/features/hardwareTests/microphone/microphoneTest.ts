import { MIN_PEAK_DB } from '../../../domain/testParameters';
import { formatNumber } from '../../../utils/numbers';
import type { HardwareTest, RouteWarning } from '../hardwareTest';
import { getVolumeWarning } from '../common/volumeRules';
import { MicrophoneAction } from './MicrophoneAction';

const HEADSET_WARNING: RouteWarning = {
  isBlocking: true,
  notice: {
    icon: 'headset',
    tone: 'warning',
    title: 'A headset is connected',
    body: 'Disconnect it, so that the phone’s own microphone is tested.',
  },
};

export const microphoneTest: HardwareTest = {
  LiveAction: MicrophoneAction,
  suppressesHaptics: true,
  instruction: {
    title: 'Record your voice',
    body: 'Speak for five seconds, then listen to it. The recording is deleted afterwards.',
  },
  getRouteWarning: (route) => (route.isInputExternal ? HEADSET_WARNING : getVolumeWarning(route)),
  describeFailure: ({ failureCode }) =>
    failureCode === 'level_too_low'
      ? `The sound stayed below ${formatNumber(MIN_PEAK_DB)} dB.`
      : 'You could not hear yourself clearly.',
  failureHint:
    'A case or finger can cover the microphone, and a low volume or faulty speaker can hide a good recording. Speak up and try again.',
  errorHint: 'The microphone may be muted, or in use by a call, a headset or another app.',
};
