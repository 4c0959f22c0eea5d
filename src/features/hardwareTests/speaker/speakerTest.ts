import type { HardwareTest } from '../hardwareTest';
import { SpeakerAction } from './SpeakerAction';
import { getSpeakerWarning } from './speakerRules';

export const speakerTest: HardwareTest = {
  LiveAction: SpeakerAction,
  instruction: {
    title: 'Listen for three digits',
    body: 'You will hear a tone, then a number. Type the number you hear.',
  },
  getRouteWarning: getSpeakerWarning,
  describeFailure: ({ failureCode }) => {
    if (failureCode === 'no_sound') return 'You heard no sound.';
    if (failureCode === 'distorted_sound') return 'The sound was distorted.';
    return 'The digits did not match in three tries.';
  },
  failureHint:
    'A case, lint or water can block the speaker, and Do Not Disturb can mute it. Rule those out and try again.',
  errorHint: 'A call or another app may be using the speaker.',
};
