import type { HardwareTest } from '../hardwareTest';
import { VibrationAction } from './VibrationAction';

export const vibrationTest: HardwareTest = {
  LiveAction: VibrationAction,
  suppressesHaptics: true,
  instruction: {
    title: 'Feel for a buzz',
    body: 'Hold the phone in your hand. It will vibrate in a short pattern.',
  },
  requirement: {
    isMet: ({ vibration }) => vibration.isAvailable(),
    missingMessage: 'This device has no vibration motor.',
  },
  describeFailure: () => 'You did not feel the phone vibrate.',
  failureHint:
    'Silent mode, battery saving and accessibility settings can switch vibration off. Check them and try again.',
};
