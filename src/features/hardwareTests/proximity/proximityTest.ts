import { TEST_DEFINITIONS } from '../../../domain/testDefinitions';
import type { HardwareTest } from '../hardwareTest';
import { ProximityAction } from './ProximityAction';

export const proximityTest: HardwareTest = {
  LiveAction: ProximityAction,
  instruction: {
    title: 'Cover the top',
    body: 'After Start, hold your palm over the top of the screen, as your ear would be in a call.',
  },
  getStartNotice: (platform) =>
    platform === 'ios'
      ? {
          icon: 'moon-outline',
          title: 'The screen will go dark',
          body: 'Take your hand away when the phone vibrates.',
        }
      : null,
  requirement: {
    isMet: ({ proximity }) => proximity.isAvailable(),
    missingMessage: 'This device has no proximity sensor that apps can read.',
  },
  describeFailure: () =>
    `The sensor noticed nothing in ${TEST_DEFINITIONS.proximity.timeoutSec} seconds.`,
  failureHint: 'A case or screen protector can cover the sensor. Take it off and try again.',
  getUnsupportedHint: (platform) =>
    platform === 'android'
      ? 'Some phones only use this sensor during calls: if the screen goes dark at your ear in a call, it works.'
      : null,
};
