import { phone, setProximity } from '../../../test-support/nativeMocks';
import {
  describeOnAndroid,
  describeOnIos,
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { proximityEvents } from '../../../test-support/nativeMocks/deviceStatus';
import { createProximityService } from '../createProximityService';

setUpFakeTimers();

async function startMonitoring(proximity = createProximityService()) {
  const controller = new AbortController();
  const readings: boolean[] = [];
  await runTimersUntilSettled(
    proximity.startMonitoring((isNear) => readings.push(isNear), controller.signal),
  );
  return { controller, readings };
}

async function abortWhileCovered() {
  const { controller, readings } = await startMonitoring();
  setProximity(true);
  controller.abort();
  return readings;
}

it.each([true, false])('reports sensor presence %s', async (isPresent) => {
  phone.sensors.proximity = isPresent;

  expect(await createProximityService().isAvailable()).toBe(isPresent);
});

it('reports the initial state and then only changes', async () => {
  const { readings } = await startMonitoring();

  [false, true, true, false].forEach(setProximity);

  expect(readings).toEqual([false, true, false]);
});

it('never reports far for a sensor that is stuck at near', async () => {
  phone.isProximityNear = true;

  const { readings } = await startMonitoring();

  expect(readings).toEqual([true]);
});

it('stops monitoring as soon as the signal is aborted', async () => {
  const { controller } = await startMonitoring();

  controller.abort();

  expect(phone.isProximityMonitoring).toBe(false);
  expect(proximityEvents.listeners.size).toBe(0);
});

it('reports nothing and stops when aborted during start-up', async () => {
  const controller = new AbortController();
  const onReading = jest.fn();
  const starting = createProximityService().startMonitoring(onReading, controller.signal);

  controller.abort();

  await expect(runTimersUntilSettled(starting)).rejects.toThrow('aborted');
  expect(onReading).not.toHaveBeenCalled();
  expect(phone.isProximityMonitoring).toBe(false);
});

it('keeps monitoring for a caller that started before the previous one stopped', async () => {
  const proximity = createProximityService();
  const previous = await startMonitoring(proximity);
  const { readings } = await startMonitoring(proximity);

  previous.controller.abort();
  setProximity(true);

  expect(readings).toEqual([false, true]);
});

it('reports nothing after being aborted while covered', async () => {
  const readings = await abortWhileCovered();

  setProximity(false);

  expect(readings).toEqual([false, true]);
});

describeOnIos('on iOS', () => {
  it('defers stopping until a covered sensor is uncovered', async () => {
    await abortWhileCovered();
    expect(phone.isProximityMonitoring).toBe(true);

    setProximity(false);

    expect(phone.isProximityMonitoring).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stops after a timeout when the sensor stays covered', async () => {
    await abortWhileCovered();

    await jest.runAllTimersAsync();

    expect(phone.isProximityMonitoring).toBe(false);
    expect(proximityEvents.listeners.size).toBe(0);
  });
});

describeOnAndroid('on Android', () => {
  it('stops at once while the sensor is covered', async () => {
    await abortWhileCovered();

    expect(phone.isProximityMonitoring).toBe(false);
  });

  it.each([
    { distanceCm: 1, maximumRangeCm: 1, isNear: false },
    { distanceCm: 0, maximumRangeCm: 1, isNear: true },
    { distanceCm: 5, maximumRangeCm: 100, isNear: false },
    { distanceCm: 3, maximumRangeCm: 100, isNear: true },
  ])(
    'maps $distanceCm cm of $maximumRangeCm cm to isNear $isNear',
    async ({ isNear, ...event }) => {
      const { readings } = await startMonitoring();

      proximityEvents.emit(event);

      expect(readings.at(-1)).toBe(isNear);
    },
  );
});
