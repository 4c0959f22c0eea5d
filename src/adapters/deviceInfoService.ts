import * as Battery from 'expo-battery';
import * as Device from 'expo-device';
import { Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Dimensions, Platform } from 'react-native';

import type { BatteryState, DeviceSnapshot } from '../domain/deviceSnapshot';
import type { DeviceInfoService } from '../services/deviceInfoService';
import { capitalize } from '../utils/text';
import { readOrNull } from './nativeCall';
import { getPhonePlatform } from './systemService';

const BATTERY_STATES: Record<Battery.BatteryState, BatteryState> = {
  [Battery.BatteryState.UNKNOWN]: 'unknown',
  [Battery.BatteryState.UNPLUGGED]: 'unplugged',
  [Battery.BatteryState.CHARGING]: 'charging',
  [Battery.BatteryState.FULL]: 'full',
  [Battery.BatteryState.NOT_CHARGING]: 'not_charging',
};

function getModel(): string | null {
  const { modelName, manufacturer } = Device;
  if (!modelName) return null;
  if (Platform.OS === 'ios') {
    // For a model newer than its table, expo-device returns the identifier, such as "iPhone19,1".
    const isIdentifier = modelName === Device.modelId;
    return isIdentifier ? `${modelName.replace(/\d+,\d+$/, '')} (${modelName})` : modelName;
  }
  const needsManufacturer =
    manufacturer && !modelName.toLowerCase().startsWith(manufacturer.toLowerCase());
  return capitalize(needsManufacturer ? `${manufacturer} ${modelName}` : modelName);
}

function getOsVersion(): string | null {
  // On Android, Device.osName can be a vendor's build fingerprint.
  const osName = Platform.OS === 'ios' ? (Device.osName ?? 'iOS') : 'Android';
  return Device.osVersion ? `${osName} ${Device.osVersion}` : null;
}

async function readBatteryLevel(): Promise<number | null> {
  // A 32-bit float, or -1 when unknown.
  const level = await Battery.getBatteryLevelAsync();
  return level < 0 ? null : Math.round(level * 100) / 100;
}

async function getSnapshot(): Promise<DeviceSnapshot> {
  const [storageTotalBytes, storageFreeBytes, batteryLevel, batteryState, lowPower] =
    await Promise.all([
      readOrNull(() => Paths.totalDiskSpace),
      // Unlike Paths.availableDiskSpace, this counts purgeable space on iOS, as Settings does.
      readOrNull(getFreeDiskStorageAsync),
      readOrNull(readBatteryLevel),
      readOrNull(Battery.getBatteryStateAsync),
      readOrNull(Battery.isLowPowerModeEnabledAsync),
    ]);
  const { width, height, scale } = Dimensions.get('screen');
  return {
    platform: getPhonePlatform(),
    model: getModel(),
    osVersion: getOsVersion(),
    storageTotalBytes,
    storageFreeBytes,
    ramTotalBytes: Device.totalMemory,
    batteryLevel,
    batteryState: BATTERY_STATES[batteryState ?? Battery.BatteryState.UNKNOWN],
    lowPower,
    screenWidthPx: Math.round(width * scale),
    screenHeightPx: Math.round(height * scale),
    takenAt: new Date().toISOString(),
  };
}

export const deviceInfoService: DeviceInfoService = {
  getSnapshot,

  subscribeToPower(onChange) {
    const subscriptions = [
      Battery.addBatteryStateListener(() => onChange()),
      Battery.addLowPowerModeListener(() => onChange()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
