import type { CameraViewProps } from 'expo-camera';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { Permission } from '../../src/services/permissionService';

export const isIos = Platform.OS === 'ios';

type NativeAudioRoute = { outputTypes: (string | number)[]; inputTypes: (string | number)[] };

/** AVAudioSession.Port values on iOS, AudioDeviceInfo types on Android. */
export const AUDIO_ROUTES: Record<'builtIn' | 'wiredHeadset', NativeAudioRoute> = isIos
  ? {
      builtIn: { outputTypes: ['Speaker'], inputTypes: ['MicrophoneBuiltIn'] },
      wiredHeadset: {
        outputTypes: ['Headphones'],
        inputTypes: ['MicrophoneBuiltIn', 'MicrophoneWired'],
      },
    }
  : {
      builtIn: { outputTypes: [1, 2, 18], inputTypes: [15, 18, 25] },
      wiredHeadset: { outputTypes: [1, 2, 3, 18], inputTypes: [3, 15, 18, 25] },
    };

const DEVICE = isIos
  ? {
      manufacturer: 'Apple',
      modelName: 'iPhone 15 Pro',
      modelId: 'iPhone16,1',
      osName: 'iOS',
      osVersion: '26.2',
    }
  : {
      manufacturer: 'samsung',
      modelName: 'SM-S918B',
      modelId: null,
      osName: 'samsung/dm3qxeea/dm3q:14/UP1A.231005.007/S918BXXS3BWK5:user/release-keys',
      osVersion: '16',
    };

/** What the native side reports, in its own units and sentinel values. */
function createInputs() {
  const permissions: Record<Permission, boolean> = {
    camera: true,
    microphone: true,
    location: true,
  };
  return {
    permissions,
    isLocationPrecise: true,
    device: { ...DEVICE, totalMemory: 7_985_479_680 },
    battery: { level: 0.800000011920929, state: 1, isLowPower: false },
    /** Counts purgeable space, unlike the 500 MB of the mocked `Paths.availableDiskSpace`. */
    importantUsageCapacityBytes: 640_000_000,
    cameras: { hasBackCamera: true, hasFrontCamera: true, hasTorch: true },
    sensors: { accelerometer: true, gyroscope: true, proximity: true },
    hasVibrator: true,
    isProximityNear: false,
    proximityRangeCm: 5,
    audioRoute: AUDIO_ROUTES.builtIn,
    volume: 0.75,
    meterLevelDb: -20 as number | undefined,
    brightness: 0.4,
    /** The default route as netinfo's native module reports it; see `setNetwork`. */
    network: {
      type: 'wifi',
      details: { ssid: 'Home', ipAddress: '192.168.1.23' } as Record<string, unknown>,
    },
    /** Android only. */
    isInternetValidated: true,
    /** A CellularGeneration value; iOS only. */
    cellularGeneration: 4,
    /** Android only. */
    carrierName: 'Vodafone' as string | null,
    /** Android only. */
    isAirplaneModeOn: false,
    isBluetoothOn: true,
    /** iOS only. */
    bluetoothAuthorization: 'notDetermined' as 'notDetermined' | 'allowed' | 'denied',
    isVpnActive: false,
  };
}

/** What the app has done to the hardware. */
function createOutputs() {
  return {
    /** Clips that were audible: "tone", a digit or "recording". */
    playedClips: [] as string[],
    isRecordingMode: false,
    isAudioSessionActive: false,
    /** Players and recorders that are not yet released. */
    audioObjectCount: 0,
    /** `null` while no CameraView is mounted. */
    cameraProps: null as CameraViewProps | null,
    /** Vibrations and haptic impacts that were felt. */
    vibrations: [] as ('impact' | 'vibration')[],
    isProximityMonitoring: false,
    /** Android's override for the app's window. */
    windowBrightness: null as number | null,
    keepAwakeTags: new Set<string>(),
    backupExcludedUris: [] as string[],
    printJobs: [] as FilePrintOptions[],
    sharedFiles: [] as { uri: string; mimeType?: string; content: string }[],
  };
}

const createPhone = () => ({ ...createInputs(), ...createOutputs() });

/** The state behind every mock. Tests assign the inputs and assert on the outputs. */
export const phone = createPhone();

export function resetPhone(): void {
  Object.assign(phone, createPhone());
}
