import type { ConnectivityState } from '../../src/domain/connectivityState';
import type { DeviceSnapshot, PhonePlatform } from '../../src/domain/deviceSnapshot';
import type { AudioClip } from '../../src/services/audioService';
import type { LifecycleState } from '../../src/services/lifecycleService';
import { createObservableState, type ObservableState } from '../observableState';
import { SAMPLE_CONNECTIVITY, SAMPLE_DEVICES } from '../sampleDevices';

const ADAPTER_TIMEOUT_MS = 5000;

type PermissionAnswer = 'granted' | 'denied';

/** Conditions that a test or the control panel sets. */
type PhoneConditions = Omit<DeviceSnapshot, 'takenAt'> &
  ConnectivityState & {
    lifecycleState: LifecycleState;
    clockOffsetMs: number;
    isScreenReaderEnabled: boolean;
    cameraPermission: PermissionAnswer;
    microphonePermission: PermissionAnswer;
    locationPermission: PermissionAnswer;
    bluetoothPermission: PermissionAnswer;
    volume: number;
    isHeadsetConnected: boolean;
    /** `null`: the meter gives no readings. */
    microphoneLevelDb: number | null;
    forwardTiltDeg: number;
    sidewaysTiltDeg: number;
    isCovered: boolean;
    hasAccelerometer: boolean;
    hasGyroscope: boolean;
    hasProximitySensor: boolean;
    hasFrontCamera: boolean;
    hasTorch: boolean;
    hasVibrator: boolean;
    /** How calls to audio, camera, sensors and vibration behave. */
    hardwareBehavior: 'normal' | 'throwing' | 'hanging';
    shareBehavior: 'normal' | 'rejecting' | 'hanging';
    isDiskFull: boolean;
    isStorageUnreadable: boolean;
  };

/** What the app has done to the phone. */
type PhoneEffects = {
  /** Names of the hardware that the app holds now, such as "camera" or "brightness". */
  heldResources: string[];
  requestedPermissions: string[];
  playedClips: AudioClip[];
  recordingFileCount: number;
  torchPulseCount: number;
  vibrationCount: number;
  announcements: string[];
  openedSystemPages: ('app' | 'subscriptions')[];
};

export type PhoneState = PhoneConditions & PhoneEffects;
export type FakePhone = ObservableState<PhoneState>;

/** A healthy phone that lies face up, with `overrides` applied. */
export function createFakePhone(
  platform: PhonePlatform,
  overrides: Partial<PhoneState>,
): FakePhone {
  return createObservableState<PhoneState>({
    ...SAMPLE_DEVICES[platform],
    ...SAMPLE_CONNECTIVITY[platform],
    lifecycleState: 'active',
    clockOffsetMs: 0,
    isScreenReaderEnabled: false,
    cameraPermission: 'granted',
    microphonePermission: 'granted',
    locationPermission: 'granted',
    bluetoothPermission: 'granted',
    volume: 0.7,
    isHeadsetConnected: false,
    microphoneLevelDb: -11,
    forwardTiltDeg: 0,
    sidewaysTiltDeg: 0,
    isCovered: false,
    hasAccelerometer: true,
    hasGyroscope: true,
    hasProximitySensor: true,
    hasFrontCamera: true,
    hasTorch: true,
    hasVibrator: true,
    hardwareBehavior: 'normal',
    shareBehavior: 'normal',
    isDiskFull: false,
    isStorageUnreadable: false,
    heldResources: [],
    requestedPermissions: [],
    playedClips: [],
    recordingFileCount: 0,
    torchPulseCount: 0,
    vibrationCount: 0,
    announcements: [],
    openedSystemPages: [],
    ...overrides,
  });
}

/** Lists `name` in `heldResources` until the returned function is called. */
export function holdResource(phone: FakePhone, name: string): () => void {
  phone.update({ heldResources: [...phone.get().heldResources, name] });
  return () => {
    const heldResources = [...phone.get().heldResources];
    heldResources.splice(heldResources.indexOf(name), 1);
    phone.update({ heldResources });
  };
}

export async function holdResourceDuring(
  phone: FakePhone,
  name: string,
  operation: Promise<void>,
): Promise<void> {
  await operation.finally(holdResource(phone, name));
}

/** Resolves with `value`, rejects at once or rejects after a timeout, as `hardwareBehavior` says. */
export function callHardware<Value>(phone: FakePhone, value: Value): Promise<Value> {
  switch (phone.get().hardwareBehavior) {
    case 'normal':
      return Promise.resolve(value);
    case 'throwing':
      return Promise.reject(new Error('Simulated hardware error'));
    case 'hanging':
      return new Promise((_resolve, reject) => {
        setTimeout(() => reject(new Error('Simulated hardware timeout')), ADAPTER_TIMEOUT_MS);
      });
  }
}
