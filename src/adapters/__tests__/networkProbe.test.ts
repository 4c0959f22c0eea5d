import type * as NetInfoPackage from '@react-native-community/netinfo';

import { setNetwork } from '../../../test-support/nativeMocks';
import { describeOnIos, setUpFakeTimers } from '../../../test-support/nativeMocks/adapterTestUtils';
import { MS_PER_MINUTE } from '../../utils/dates';
import { createDeviceServices } from '../createDeviceServices';
import { unavailableBilling } from '../unavailableBilling';

// Loaded after the native mocks, because the package looks up its native module at import.
const NetInfo = jest.requireActual<typeof NetInfoPackage>('@react-native-community/netinfo');

setUpFakeTimers();

async function countRequestsDuringUse(afterSetup?: () => void): Promise<number> {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const { connectivity } = createDeviceServices({ billing: unavailableBilling });
  afterSetup?.();
  const unsubscribe = connectivity.subscribe(jest.fn());
  for (const type of ['wifi', 'none', 'cellular']) {
    setNetwork(type);
    await connectivity.getState();
    await jest.advanceTimersByTimeAsync(2 * MS_PER_MINUTE);
  }
  unsubscribe();
  return fetchMock.mock.calls.length;
}

it('sends no request through the real netinfo package', async () => {
  expect(await countRequestsDuringUse()).toBe(0);
});

describeOnIos('on iOS', () => {
  it('would detect the probe that a second configure call restores', async () => {
    expect(await countRequestsDuringUse(() => NetInfo.configure({}))).toBeGreaterThan(0);
  });
});
