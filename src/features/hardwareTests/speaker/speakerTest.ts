import type { HardwareTest, RouteWarning } from '../hardwareTest';
import { getVolumeWarning } from '../common/volumeRules';
import { SpeakerAction } from './SpeakerAction';

const HEADPHONES_WARNING: RouteWarning = {
  isBlocking: true,
  notice: {
    icon: 'headset',
    tone: 'warning',
    title: 'Headphones are connected',
    body: 'Disconnect headphones and other speakers, so that the sound comes from the phone.',
  },
};

export const speakerTest: HardwareTest = {
  LiveAction: SpeakerAction,
  instruction: {
    title: 'Listen for three digits',
    body: 'You will hear a tone, then a number. Type the number you hear.',
  },
  getRouteWarning: (route) =>
    route.isOutputExternal ? HEADPHONES_WARNING : getVolumeWarning(route),
  describeFailure: ({ failureCode }) => {
    if (failureCode === 'no_sound') return 'You heard no sound.';
    if (failureCode === 'distorted_sound') return 'The sound was distorted.';
    return 'The digits did not match in three tries.';
  },
  failureHint:
    'A case, lint or water can block the speaker, and Do Not Disturb can mute it. Rule those out and try again.',
  errorHint: 'A call or another app may be using the speaker.',
};
