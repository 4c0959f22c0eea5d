import type { ConnectivityState } from '../../domain/connectivityState';
import type { DeviceSnapshot } from '../../domain/deviceSnapshot';
import type { RunEnvironment } from '../../domain/run';
import {
  BATTERY_STATE_LABELS,
  formatBatteryLevel,
  formatGigabytes,
  formatScreenSize,
  UNAVAILABLE,
} from './deviceWording';

type Fact = { label: string; value: string };

/** The phone at the time of the report. Never includes the Wi-Fi name or the IP address. */
export function describeSnapshot({ snapshot, connectivity }: RunEnvironment): Fact[] {
  return [
    { label: 'Model', value: snapshot.model ?? UNAVAILABLE },
    { label: 'System', value: snapshot.osVersion ?? UNAVAILABLE },
    { label: 'Storage', value: formatStorage(snapshot) },
    { label: 'Memory', value: formatGigabytes(snapshot.ramTotalBytes) },
    { label: 'Battery', value: formatBattery(snapshot) },
    { label: 'Low power', value: formatLowPower(snapshot) },
    {
      label: 'Screen size',
      value: formatScreenSize(snapshot.screenWidthPx, snapshot.screenHeightPx),
    },
    {
      label: 'Connections',
      value: connectivity ? formatConnections(connectivity, snapshot) : UNAVAILABLE,
    },
  ];
}

function formatStorage({ storageFreeBytes, storageTotalBytes }: DeviceSnapshot): string {
  const total = formatGigabytes(storageTotalBytes);
  if (storageFreeBytes === null) return storageTotalBytes === null ? total : `${total} in total`;
  const free = `${formatGigabytes(storageFreeBytes)} free`;
  return storageTotalBytes === null ? free : `${free} of ${total}`;
}

function formatBattery({ platform, batteryLevel, batteryState }: DeviceSnapshot): string {
  const state = BATTERY_STATE_LABELS[batteryState].toLowerCase();
  if (batteryLevel === null) {
    return batteryState === 'unknown' ? UNAVAILABLE : `Level unavailable, ${state}`;
  }
  // iOS reports the level in steps of 5%.
  return `${platform === 'ios' ? 'About ' : ''}${formatBatteryLevel(batteryLevel)}, ${state}`;
}

function formatLowPower({ lowPower }: DeviceSnapshot): string {
  if (lowPower === null) return UNAVAILABLE;
  return lowPower ? 'On' : 'Off';
}

function formatNetwork(connectivity: ConnectivityState): string {
  if (connectivity.wifiConnected) return 'Wi-Fi';
  if (!connectivity.cellularConnected) return 'No Wi-Fi or cellular';
  return connectivity.cellularGeneration
    ? `Cellular ${connectivity.cellularGeneration}`
    : 'Cellular';
}

function formatConnections(connectivity: ConnectivityState, { platform }: DeviceSnapshot): string {
  const { bluetoothState, vpnActive, airplaneModeGuess } = connectivity;
  // iOS exposes neither setting, so both are inferred from the network interfaces.
  const isGuess = platform === 'ios';
  return [
    formatNetwork(connectivity),
    (bluetoothState === 'on' || bluetoothState === 'off') && `Bluetooth ${bluetoothState}`,
    vpnActive && (isGuess ? 'VPN likely on' : 'VPN on'),
    airplaneModeGuess && (isGuess ? 'airplane mode possibly on' : 'airplane mode on'),
  ]
    .filter(Boolean)
    .join(', ');
}
