export const TEST_IDS = [
  'screen',
  'speaker',
  'microphone',
  'vibration',
  'camera',
  'flashlight',
  'motion',
  'proximity',
] as const;

export type TestId = (typeof TEST_IDS)[number];

export type TestPermission = 'camera' | 'microphone';

type TestDefinition = {
  title: string;
  proOnly: boolean;
  timeoutSec: number | null;
  permissions: TestPermission[];
};

export const TEST_DEFINITIONS = {
  screen: { title: 'Screen', proOnly: false, timeoutSec: null, permissions: [] },
  speaker: { title: 'Speaker', proOnly: false, timeoutSec: null, permissions: [] },
  microphone: { title: 'Microphone', proOnly: true, timeoutSec: null, permissions: ['microphone'] },
  vibration: { title: 'Vibration', proOnly: false, timeoutSec: null, permissions: [] },
  camera: { title: 'Camera', proOnly: true, timeoutSec: null, permissions: ['camera'] },
  // The torch is controlled through an open camera session.
  flashlight: { title: 'Flashlight', proOnly: false, timeoutSec: null, permissions: ['camera'] },
  motion: { title: 'Motion', proOnly: true, timeoutSec: 20, permissions: [] },
  proximity: { title: 'Proximity', proOnly: true, timeoutSec: 15, permissions: [] },
} satisfies Record<TestId, TestDefinition>;
