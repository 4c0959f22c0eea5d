import type { HardwareTest } from '../hardwareTest';
import { CameraAction } from './CameraAction';
import { getCameraVerdict } from './cameraVerdict';

export const cameraTest: HardwareTest = {
  LiveAction: CameraAction,
  instruction: {
    title: 'Check both cameras',
    body: 'You will see the back camera, then the front. No picture is taken.',
  },
  requirement: {
    isMet: async ({ camera }) => (await camera.getCapabilities()).hasBackCamera,
    missingMessage: 'A camera was not found. It may be absent, restricted or faulty.',
  },
  getPartialVerdict: ({ evidence }) =>
    evidence?.cameraStatuses ? getCameraVerdict(evidence.cameraStatuses) : null,
  describeFailure: ({ evidence }) => {
    const { back, front } = evidence?.cameraStatuses ?? {};
    if (back === front) return 'Neither camera showed a good picture.';
    return `The ${back === 'failed' ? 'back' : 'front'} camera did not show a good picture.`;
  },
  failureHint:
    'A smudge, a case or a camera privacy switch can spoil the picture. Rule those out and try again.',
};
