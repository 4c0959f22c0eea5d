import { TEST_DEFINITIONS } from '../../../domain/testDefinitions';
import { MIN_TILT_DEG } from '../../../domain/testParameters';
import type { HardwareTest } from '../hardwareTest';
import { MotionAction } from './MotionAction';

const { timeoutSec } = TEST_DEFINITIONS.motion;

export const motionTest: HardwareTest = {
  LiveAction: MotionAction,
  instruction: {
    title: 'Tilt the phone',
    body: `Stand it upright, then lay it flat and tip it onto its side. You have ${timeoutSec} seconds.`,
  },
  requirement: {
    isMet: ({ motion }) => motion.isAvailable('accelerometer'),
    missingMessage: 'This device has no motion sensor.',
  },
  describeFailure: () =>
    `The tilt did not pass ${MIN_TILT_DEG}° both ways in ${timeoutSec} seconds.`,
  failureHint:
    'Shaking does not count. Start with the phone flat and tilt it slowly, one way at a time.',
};
