import type { HardwareTest } from '../hardwareTest';
import { FlashlightAction } from './FlashlightAction';

export const flashlightTest: HardwareTest = {
  LiveAction: FlashlightAction,
  instruction: {
    title: 'Watch for three flashes',
    body: 'Point the back of the phone at a table or your hand.',
  },
  getStartNotice: () => ({
    icon: 'camera-outline',
    title: 'Needs camera access',
    body: 'The light is part of the camera. No picture is taken.',
  }),
  requirement: {
    isMet: async ({ camera }) => (await camera.getCapabilities()).hasTorch,
    missingMessage: 'No flashlight was found on this device.',
  },
  describeFailure: () => 'You did not see the light flash.',
  failureHint:
    'The light stays off during a video call, and when the phone is hot or almost flat. Rule those out and try again.',
  errorHint: 'Another app may be using the camera.',
};
