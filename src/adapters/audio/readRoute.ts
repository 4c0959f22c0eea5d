import { Platform } from 'react-native';

import { getAndroidDeviceStatus, getIosDeviceStatus } from '../../../modules/device-status';
import type { AudioRoute } from '../../services/audioService';
import { withTimeout } from '../nativeCall';

// AVAudioSession.Port raw values.
const IOS_BUILT_IN_PORTS = ['Speaker', 'Receiver', 'MicrophoneBuiltIn'];
const IOS_OUTPUT_ONLY_PORTS = ['AirPlay', 'HDMIOutput', 'LineOut'];

// AudioDeviceInfo.TYPE_* values. BLUETOOTH_SCO alone is not a headset: it carries calls only, and
// a smartwatch keeps it listed while media and recording still use the phone.
const ANDROID_BLUETOOTH_SCO_TYPE = 7;
const ANDROID_EXTERNAL_INPUT_TYPES = {
  WIRED_HEADSET: 3,
  USB_DEVICE: 11,
  USB_HEADSET: 22,
  BLE_HEADSET: 26,
};
const ANDROID_EXTERNAL_OUTPUT_TYPES = {
  ...ANDROID_EXTERNAL_INPUT_TYPES,
  WIRED_HEADPHONES: 4,
  LINE_ANALOG: 5,
  LINE_DIGITAL: 6,
  BLUETOOTH_A2DP: 8,
  HDMI: 9,
  HDMI_ARC: 10,
  USB_ACCESSORY: 12,
  DOCK: 13,
  AUX_LINE: 19,
  HEARING_AID: 23,
  BLE_SPEAKER: 27,
  HDMI_EARC: 29,
  BLE_BROADCAST: 30,
  DOCK_ANALOG: 31,
  MULTICHANNEL_GROUP: 32,
  BLE_HEARING_AID: 33,
};

async function readIosRoute(): Promise<AudioRoute> {
  const { volume, outputTypes, inputTypes } = await getIosDeviceStatus().getAudioRoute();
  const isExternal = (port: string) => !IOS_BUILT_IN_PORTS.includes(port);
  // A playback session lists no inputs, so an output that may have a microphone counts as one.
  const mayHaveMicrophone = (port: string) =>
    isExternal(port) && !IOS_OUTPUT_ONLY_PORTS.includes(port);
  return {
    volume,
    isOutputExternal: outputTypes.some(isExternal),
    isInputExternal: inputTypes.some(isExternal) || outputTypes.some(mayHaveMicrophone),
  };
}

async function readAndroidRoute(): Promise<AudioRoute> {
  const { volume, outputTypes, inputTypes } = await getAndroidDeviceStatus().getAudioRoute();
  const includesAny = (connectedTypes: number[], externalTypes: Record<string, number>) =>
    Object.values(externalTypes).some((type) => connectedTypes.includes(type));
  const isOutputExternal = includesAny(outputTypes, ANDROID_EXTERNAL_OUTPUT_TYPES);
  const hasBluetoothHeadset = isOutputExternal && inputTypes.includes(ANDROID_BLUETOOTH_SCO_TYPE);
  return {
    volume,
    isOutputExternal,
    isInputExternal: hasBluetoothHeadset || includesAny(inputTypes, ANDROID_EXTERNAL_INPUT_TYPES),
  };
}

export function readRoute(): Promise<AudioRoute> {
  return withTimeout('getAudioRoute', Platform.OS === 'ios' ? readIosRoute() : readAndroidRoute());
}
