import { Platform } from 'react-native';

import { getAndroidDeviceStatus, getIosDeviceStatus } from '../../modules/device-status';
import type { ProximityService } from '../services/proximityService';
import { delay, rejectOnAbort } from '../utils/abort';
import { ignoreRejection, withTimeout } from './nativeCall';

type ReadingListener = (isNear: boolean) => void;

const IOS_SETTLING_TIME_MS = 500;
const IOS_UNCOVER_TIMEOUT_MS = 3000;
const ANDROID_MAX_NEAR_DISTANCE_CM = 5;

const getDeviceStatus = () =>
  Platform.OS === 'ios' ? getIosDeviceStatus() : getAndroidDeviceStatus();

function startNativeMonitoring(signal: AbortSignal): Promise<void> {
  const starting = getDeviceStatus().startProximityMonitoring();
  return withTimeout('startProximityMonitoring', rejectOnAbort(starting, signal));
}

async function monitorOnIos(onReading: ReadingListener, signal: AbortSignal): Promise<void> {
  await startNativeMonitoring(signal);
  // The state starts as far even when the sensor is covered or stuck. Reporting it before it
  // settles would turn a stuck sensor into a change from far to near.
  await delay(IOS_SETTLING_TIME_MS, signal);
  const deviceStatus = getIosDeviceStatus();
  const reading = rejectOnAbort(deviceStatus.isProximityNear(), signal);
  const isInitiallyNear = await withTimeout('isProximityNear', reading);
  if (signal.aborted) return;
  const subscription = deviceStatus.addListener('onProximityChange', ({ isNear }) =>
    onReading(isNear),
  );
  signal.addEventListener('abort', () => subscription.remove());
  onReading(isInitiallyNear);
}

/** The timeout keeps a sensor that is stuck at near from blanking the screen indefinitely. */
function runWhenUncoveredOnIos(callback: () => void): void {
  const timer = setTimeout(finishWaiting, IOS_UNCOVER_TIMEOUT_MS);
  const subscription = getIosDeviceStatus().addListener('onProximityChange', ({ isNear }) => {
    if (!isNear) finishWaiting();
  });

  function finishWaiting() {
    clearTimeout(timer);
    subscription.remove();
    callback();
  }
}

async function monitorOnAndroid(onReading: ReadingListener, signal: AbortSignal): Promise<void> {
  // Many sensors have two values, and report far as their maximum range, which can be under 5 cm.
  const subscription = getAndroidDeviceStatus().addListener(
    'onProximityChange',
    ({ distanceCm, maximumRangeCm }) =>
      onReading(distanceCm < Math.min(maximumRangeCm, ANDROID_MAX_NEAR_DISTANCE_CM)),
  );
  signal.addEventListener('abort', () => subscription.remove());
  await startNativeMonitoring(signal);
}

export function createProximityService(): ProximityService {
  // During a screen transition, one caller can stop after the next has started.
  let monitorCount = 0;

  function releaseMonitor() {
    monitorCount -= 1;
    if (monitorCount === 0) ignoreRejection(getDeviceStatus().stopProximityMonitoring());
  }

  return {
    isAvailable: async () =>
      withTimeout('hasProximitySensor', getDeviceStatus().hasProximitySensor()),

    async startMonitoring(onReading, signal) {
      if (signal.aborted) return;
      monitorCount += 1;
      let wasNear: boolean | undefined;
      signal.addEventListener('abort', () => {
        // If iOS stops monitoring while covered, the next session can start with a stale near state.
        if (Platform.OS === 'ios' && wasNear) runWhenUncoveredOnIos(releaseMonitor);
        else releaseMonitor();
      });
      const monitor = Platform.OS === 'ios' ? monitorOnIos : monitorOnAndroid;
      await monitor((isNear) => {
        if (isNear === wasNear) return;
        wasNear = isNear;
        onReading(isNear);
      }, signal);
    },
  };
}
