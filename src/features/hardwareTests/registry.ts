import type { TestId } from '../../domain/testDefinitions';
import { cameraTest } from './camera/cameraTest';
import { flashlightTest } from './flashlight/flashlightTest';
import type { HardwareTest } from './hardwareTest';
import { microphoneTest } from './microphone/microphoneTest';
import { motionTest } from './motion/motionTest';
import { proximityTest } from './proximity/proximityTest';
import { screenTest } from './screen/screenTest';
import { speakerTest } from './speaker/speakerTest';
import { vibrationTest } from './vibration/vibrationTest';

export const HARDWARE_TESTS: Record<TestId, HardwareTest> = {
  screen: screenTest,
  speaker: speakerTest,
  microphone: microphoneTest,
  vibration: vibrationTest,
  camera: cameraTest,
  flashlight: flashlightTest,
  motion: motionTest,
  proximity: proximityTest,
};
