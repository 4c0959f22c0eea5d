import { Vibration } from 'react-native';

import { isIos, phone } from '../../../test-support/nativeMocks';
import {
  createSignal,
  describeOnAndroid,
  describeOnIos,
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { vibrationService } from '../vibrationService';

setUpFakeTimers();

const playTestPattern = () =>
  runTimersUntilSettled(vibrationService.playTestPattern(createSignal()));

async function abortTestPattern() {
  const controller = new AbortController();
  const pattern = vibrationService.playTestPattern(controller.signal);
  controller.abort();
  await expect(runTimersUntilSettled(pattern)).rejects.toThrow('aborted');
}

it('is available on a phone', async () => {
  expect(await vibrationService.isAvailable()).toBe(true);
});

it('is unavailable on a tablet without a motor', async () => {
  if (isIos) phone.device.modelId = 'iPad14,3';
  else phone.hasVibrator = false;

  expect(await vibrationService.isAvailable()).toBe(false);
});

it('is felt in Low Power Mode', async () => {
  phone.battery.isLowPower = true;

  await playTestPattern();

  expect(phone.vibrations).toEqual(['vibration']);
});

describeOnIos('on iOS', () => {
  it('plays three impacts and then one system vibration', async () => {
    await playTestPattern();

    expect(phone.vibrations).toEqual(['impact', 'impact', 'impact', 'vibration']);
  });

  it('plays no further pulse after an abort', async () => {
    await abortTestPattern();

    expect(phone.vibrations).toEqual(['impact']);
  });
});

describeOnAndroid('on Android', () => {
  it('cancels the running pattern on abort', async () => {
    const cancel = jest.spyOn(Vibration, 'cancel').mockClear();

    await abortTestPattern();

    expect(cancel).toHaveBeenCalledTimes(1);
  });
});
