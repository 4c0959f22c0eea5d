// Replaces every device package and the local module with a healthy phone, reset before each test.
// Import this file before anything that imports src/adapters.
import { randomUUID } from 'node:crypto';

import { NativeModules, Vibration } from 'react-native';

import { DIGITS } from '../../src/services/audioService';
import { resetAppState } from './appState';
import { expoAudio, resetAudio } from './audio';
import { expoCamera } from './camera';
import * as device from './device';
import { deviceStatusBinding, proximityEvents } from './deviceStatus';
import { expoFileSystemLegacy, expoPrint, expoSharing, resetFiles } from './files';
import { expoCellular, expoNetwork, netInfoNativeModule } from './network';
import { resetPhone } from './phone';
import { expoSensors, sensorEvents } from './sensors';

const MODULE_MOCKS: Record<string, unknown> = {
  '../../modules/device-status': deviceStatusBinding,
  'expo-application': { nativeApplicationVersion: '1.0.0' },
  'expo-audio': expoAudio,
  'expo-battery': device.expoBattery,
  'expo-brightness': device.expoBrightness,
  'expo-camera': expoCamera,
  'expo-cellular': expoCellular,
  'expo-crypto': { randomUUID },
  'expo-device': device.expoDevice,
  'expo-file-system/legacy': expoFileSystemLegacy,
  'expo-haptics': device.expoHaptics,
  'expo-keep-awake': device.expoKeepAwake,
  'expo-location': device.expoLocation,
  'expo-network': expoNetwork,
  'expo-print': expoPrint,
  'expo-sensors': expoSensors,
  'expo-sharing': expoSharing,
  // Jest gives every asset the same id, so each clip is replaced with its name.
  '../../assets/audio/tone.m4a': 'tone',
  ...Object.fromEntries(DIGITS.map((digit) => [`../../assets/audio/digit_${digit}.m4a`, digit])),
};

for (const [moduleName, mock] of Object.entries(MODULE_MOCKS)) {
  jest.doMock(moduleName, () => mock);
}
Object.assign(NativeModules.RNCNetInfo as object, netInfoNativeModule);

beforeEach(() => {
  resetPhone();
  resetAppState();
  resetAudio();
  resetFiles();
  [proximityEvents, ...Object.values(sensorEvents), ...Object.values(device.powerEvents)].forEach(
    ({ listeners }) => listeners.clear(),
  );
  Vibration.vibrate = () => device.recordVibration('vibration');
});

export { setAppState } from './appState';
export { setProximity } from './deviceStatus';
export { setNetwork } from './network';
export { AUDIO_ROUTES, isIos, phone } from './phone';
export { emitMotionSample, emitTilt } from './sensors';
