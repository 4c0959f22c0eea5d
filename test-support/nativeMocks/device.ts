import { createEmitter } from './emitter';
import { isIos, phone } from './phone';

export const powerEvents = { batteryState: createEmitter(), lowPowerMode: createEmitter() };

// __esModule keeps Babel from copying a mock on a namespace import, which would hide later changes.
export const expoBattery = {
  __esModule: true,
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  getBatteryLevelAsync: () => Promise.resolve(phone.battery.level),
  getBatteryStateAsync: () => Promise.resolve(phone.battery.state),
  isLowPowerModeEnabledAsync: () => Promise.resolve(phone.battery.isLowPower),
  addBatteryStateListener: powerEvents.batteryState.addListener,
  addLowPowerModeListener: powerEvents.lowPowerMode.addListener,
};

function hasPlatformFeatureAsync(feature: string): Promise<boolean> {
  const features: Record<string, boolean> = {
    'android.hardware.camera': phone.cameras.hasBackCamera,
    'android.hardware.camera.front': phone.cameras.hasFrontCamera,
    'android.hardware.camera.flash': phone.cameras.hasTorch,
  };
  return Promise.resolve(!isIos && features[feature] === true);
}

// The constants read through to `phone.device`, so that a test can change them.
export const expoDevice = new Proxy(
  { __esModule: true, hasPlatformFeatureAsync },
  { get: (target, key): unknown => Reflect.get({ ...phone.device, ...target }, key) },
);

export const expoBrightness = {
  getBrightnessAsync: () => Promise.resolve(phone.brightness),
  setBrightnessAsync(brightness: number) {
    if (isIos) phone.brightness = brightness;
    else phone.windowBrightness = brightness;
    return Promise.resolve();
  },
  restoreSystemBrightnessAsync() {
    phone.windowBrightness = null;
    return Promise.resolve();
  },
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: (tag: string) => Promise.resolve(phone.keepAwakeTags.add(tag)),
  deactivateKeepAwake: (tag: string) => Promise.resolve(phone.keepAwakeTags.delete(tag)),
};

/** iOS suppresses vibration in recording mode. */
export function recordVibration(kind: 'impact' | 'vibration'): void {
  if (!(isIos && phone.isRecordingMode)) phone.vibrations.push(kind);
}

export const expoHaptics = {
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  // Resolves whether or not anything moved.
  impactAsync() {
    if (!phone.battery.isLowPower) recordVibration('impact');
    return Promise.resolve();
  },
  notificationAsync: () => Promise.resolve(),
};

export const expoLocation = {
  requestForegroundPermissionsAsync: () =>
    Promise.resolve({
      granted: phone.permissions.location,
      ...(isIos
        ? { ios: { accuracy: phone.isLocationPrecise ? 'full' : 'reduced' } }
        : { android: { accuracy: phone.isLocationPrecise ? 'fine' : 'coarse' } }),
    }),
};
