import type { ConnectivityState } from '../src/domain/connectivityState';
import type { DeviceSnapshot, PhonePlatform } from '../src/domain/deviceSnapshot';

export const SAMPLE_DEVICES: Record<PhonePlatform, Omit<DeviceSnapshot, 'takenAt'>> = {
  ios: {
    platform: 'ios',
    model: 'iPhone 15 Pro',
    osVersion: 'iOS 26.2',
    storageTotalBytes: 256e9,
    storageFreeBytes: 84.2e9,
    ramTotalBytes: 8e9,
    batteryLevel: 0.8,
    batteryState: 'charging',
    lowPower: false,
    screenWidthPx: 1179,
    screenHeightPx: 2556,
  },
  android: {
    platform: 'android',
    model: 'Google Pixel 8',
    osVersion: 'Android 16',
    storageTotalBytes: 118.4e9,
    storageFreeBytes: 41.7e9,
    ramTotalBytes: 7.9e9,
    batteryLevel: 0.8,
    batteryState: 'charging',
    lowPower: false,
    screenWidthPx: 1080,
    screenHeightPx: 2400,
  },
};

const WIFI_CONNECTION = {
  wifiConnected: true,
  wifiName: 'Harbour Lane',
  ipAddress: '192.0.2.24',
  cellularPresent: true,
  cellularConnected: false,
  airplaneModeGuess: false,
  vpnActive: false,
  bluetoothState: 'on',
} as const;

export const SAMPLE_CONNECTIVITY: Record<PhonePlatform, ConnectivityState> = {
  ios: { ...WIFI_CONNECTION, cellularGeneration: '5G', internetReachable: null },
  android: { ...WIFI_CONNECTION, cellularGeneration: null, internetReachable: true },
};
