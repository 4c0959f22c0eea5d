import type { BatteryState, DeviceSnapshot, PhonePlatform } from '../../domain/deviceSnapshot';
import type { Tone } from '../../theme/tokens';
import type { PillProps } from '../../ui/Pill';
import { BATTERY_STATE_LABELS } from '../results/deviceWording';

// The level at which both systems warn of a low battery.
const LOW_BATTERY_LEVEL = 0.2;

const BATTERY_STATE_STYLES: Record<BatteryState, Omit<PillProps, 'label'>> = {
  unplugged: { icon: 'battery-half' },
  charging: { icon: 'flash', tone: 'success' },
  full: { icon: 'battery-full', tone: 'success' },
  not_charging: { icon: 'pause' },
  unknown: {},
};

const LOW_POWER_NAMES: Record<PhonePlatform, string> = {
  ios: 'Low Power',
  android: 'Battery Saver',
};

function isBatteryLow(batteryLevel: number | null): boolean {
  return batteryLevel !== null && batteryLevel <= LOW_BATTERY_LEVEL;
}

function getLowPowerPill({ lowPower, platform }: DeviceSnapshot): PillProps {
  const name = LOW_POWER_NAMES[platform];
  if (lowPower === null) return { label: `${name} unavailable` };
  return lowPower
    ? { label: `${name} on`, tone: 'warning', icon: 'leaf' }
    : { label: `${name} off` };
}

export function getBatteryTone({ batteryLevel, lowPower }: DeviceSnapshot): Tone {
  if (isBatteryLow(batteryLevel)) return 'danger';
  return lowPower ? 'warning' : 'success';
}

export function getPowerPills(snapshot: DeviceSnapshot): PillProps[] {
  const { batteryLevel, batteryState } = snapshot;
  const pills: PillProps[] = [];
  if (batteryLevel === null) pills.push({ label: 'Battery level unavailable' });
  if (isBatteryLow(batteryLevel)) {
    pills.push({ label: 'Low battery', tone: 'danger', icon: 'alert-circle' });
  }
  return [
    ...pills,
    { label: BATTERY_STATE_LABELS[batteryState], ...BATTERY_STATE_STYLES[batteryState] },
    getLowPowerPill(snapshot),
  ];
}
