import type { BatteryState } from '../../domain/deviceSnapshot';

export const UNAVAILABLE = 'Unavailable';

const BYTES_PER_GB = 1e9;

export const BATTERY_STATE_LABELS: Record<BatteryState, string> = {
  unplugged: 'Unplugged',
  charging: 'Charging',
  full: 'Full',
  not_charging: 'Plugged in, not charging',
  unknown: 'Charging state unavailable',
};

/** Decimal gigabytes, as both systems' Settings show storage. */
export function formatGigabytes(bytes: number | null): string {
  return bytes === null ? UNAVAILABLE : `${Number((bytes / BYTES_PER_GB).toFixed(1))} GB`;
}

export function formatBatteryLevel(level: number | null): string {
  return level === null ? UNAVAILABLE : `${Math.round(level * 100)}%`;
}

export function formatScreenSize(widthPx: number, heightPx: number): string {
  return `${widthPx} × ${heightPx} px`;
}
