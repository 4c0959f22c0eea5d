import { createEmitter } from './emitter';
import { isIos, phone } from './phone';

const IOS_PROXIMITY_LATENCY_MS = 200;

export const proximityEvents = createEmitter<object>();
let isProximitySettled = false;

function emitProximity(): void {
  if (!phone.isProximityMonitoring) return;
  const { isProximityNear: isNear, proximityRangeCm: maximumRangeCm } = phone;
  proximityEvents.emit(
    isIos ? { isNear } : { distanceCm: isNear ? 0 : maximumRangeCm, maximumRangeCm },
  );
}

/** Covers or uncovers the sensor. */
export function setProximity(isNear: boolean): void {
  phone.isProximityNear = isNear;
  emitProximity();
}

function startProximityMonitoring(): Promise<void> {
  phone.isProximityMonitoring = true;
  isProximitySettled = false;
  // Android reports the current value at once. iOS starts as far, then reports a covered sensor
  // as a change.
  if (!isIos) return Promise.resolve().then(emitProximity);
  setTimeout(() => {
    isProximitySettled = true;
    if (phone.isProximityNear) emitProximity();
  }, IOS_PROXIMITY_LATENCY_MS);
  return Promise.resolve();
}

function getBluetoothState(): string {
  if (isIos && phone.bluetoothAuthorization === 'notDetermined') return 'not_requested';
  if (isIos && phone.bluetoothAuthorization === 'denied') return 'unauthorized';
  return phone.isBluetoothOn ? 'on' : 'off';
}

/** Holds the functions of both platforms; the module's types keep them apart in the adapters. */
export const deviceStatus = {
  addListener: (_eventName: string, listener: (reading: object) => void) =>
    proximityEvents.addListener(listener),
  hasProximitySensor: () => Promise.resolve(phone.sensors.proximity),
  startProximityMonitoring,
  stopProximityMonitoring() {
    phone.isProximityMonitoring = false;
    return Promise.resolve();
  },
  isProximityNear: () => Promise.resolve(isProximitySettled && phone.isProximityNear),
  getAudioRoute: () =>
    Promise.resolve({
      volume: phone.volume,
      outputTypes: phone.audioRoute.outputTypes,
      inputTypes: isIos && !phone.isRecordingMode ? [] : phone.audioRoute.inputTypes,
    }),
  getBluetoothState: () => Promise.resolve(getBluetoothState()),
  requestBluetoothAccess() {
    if (phone.bluetoothAuthorization === 'notDetermined') phone.bluetoothAuthorization = 'allowed';
    return Promise.resolve();
  },
  getScopedInterfaceNames: () => Promise.resolve(phone.isVpnActive ? ['en0', 'utun4'] : ['en0']),
  isVpnActive: () => Promise.resolve(phone.isVpnActive),
  getCameraCapabilities: () => Promise.resolve({ ...phone.cameras }),
  hasVibrator: () => Promise.resolve(phone.hasVibrator),
  excludeDirectoryFromBackup(directoryUri: string) {
    phone.backupExcludedUris.push(directoryUri);
    return Promise.resolve();
  },
};

const getModuleIf = (isCurrentPlatform: boolean) => () => {
  if (!isCurrentPlatform) throw new Error('DeviceStatus was requested for the other platform');
  return deviceStatus;
};

export const deviceStatusBinding = {
  getIosDeviceStatus: getModuleIf(isIos),
  getAndroidDeviceStatus: getModuleIf(!isIos),
};
