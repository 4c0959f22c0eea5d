import { Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';
import * as v from 'valibot';

import { isIos, phone } from '../../../test-support/nativeMocks';
import {
  createPendingPromise,
  describeOnAndroid,
  describeOnIos,
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { expoBattery, powerEvents } from '../../../test-support/nativeMocks/device';
import { deviceSnapshotSchema } from '../../domain/deviceSnapshot';
import { deviceInfoService } from '../deviceInfoService';

const { getSnapshot, subscribeToPower } = deviceInfoService;

setUpFakeTimers();

it('gives a valid snapshot with no unknown value on a healthy phone', async () => {
  const snapshot = v.parse(deviceSnapshotSchema, await getSnapshot());

  expect(Object.values(snapshot)).not.toContain(null);
  expect(snapshot.osVersion).toBe(isIos ? 'iOS 26.2' : 'Android 16');
});

it.each([
  [-1, null],
  [0, 0],
  [0.3499999940395355, 0.35],
])('maps battery level %d to %p', async (level, batteryLevel) => {
  phone.battery.level = level;

  expect(await getSnapshot()).toMatchObject({ batteryLevel });
});

it.each([
  [0, 'unknown'],
  [1, 'unplugged'],
  [2, 'charging'],
  [3, 'full'],
  [4, 'not_charging'],
])('maps battery state %d to %s', async (state, batteryState) => {
  phone.battery.state = state;

  expect(await getSnapshot()).toMatchObject({ batteryState });
});

it('counts purgeable space as free', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(16_500_000_000);
  phone.importantUsageCapacityBytes = 263_600_000_000;

  expect(await getSnapshot()).toMatchObject({ storageFreeBytes: 263_600_000_000 });
});

it('converts the screen size to whole pixels', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 411.4286, height: 914.2857, scale: 2.625, fontScale: 1 });

  expect(await getSnapshot()).toMatchObject({ screenWidthPx: 1080, screenHeightPx: 2400 });
});

it('keeps the other values when one read throws, one rejects and one hangs', async () => {
  jest.spyOn(Paths, 'totalDiskSpace', 'get').mockImplementation(() => {
    throw new Error('StatFs failed');
  });
  jest.spyOn(expoBattery, 'getBatteryStateAsync').mockRejectedValue(new Error('No context'));
  jest.spyOn(expoBattery, 'isLowPowerModeEnabledAsync').mockReturnValue(createPendingPromise());

  expect(await runTimersUntilSettled(getSnapshot())).toMatchObject({
    storageTotalBytes: null,
    batteryState: 'unknown',
    lowPower: null,
    batteryLevel: 0.8,
  });
});

it('reports charging and low-power changes until unsubscribed', () => {
  const onChange = jest.fn();
  const emitBothEvents = () => Object.values(powerEvents).forEach(({ emit }) => emit({}));
  const unsubscribe = subscribeToPower(onChange);

  emitBothEvents();
  unsubscribe();
  emitBothEvents();

  expect(onChange).toHaveBeenCalledTimes(2);
});

describeOnIos('on iOS', () => {
  it.each([
    ['iPhone 15 Pro', 'iPhone16,1', 'iPhone 15 Pro'],
    ['iPhone19,2', 'iPhone19,2', 'iPhone (iPhone19,2)'],
  ])('names modelName %s with modelId %s "%s"', async (modelName, modelId, model) => {
    Object.assign(phone.device, { modelName, modelId });

    expect(await getSnapshot()).toMatchObject({ model });
  });
});

describeOnAndroid('on Android', () => {
  it.each([
    ['samsung', 'SM-S918B', 'Samsung SM-S918B'],
    ['OnePlus', 'ONEPLUS A6003', 'ONEPLUS A6003'],
    ['motorola', 'motorola edge 40', 'Motorola edge 40'],
    [null, 'SM-S918B', 'SM-S918B'],
    ['samsung', null, null],
  ])('names manufacturer %p with modelName %p %p', async (manufacturer, modelName, model) => {
    Object.assign(phone.device, { manufacturer, modelName });

    expect(await getSnapshot()).toMatchObject({ model });
  });
});
