import { buildReport } from '../../../../dev/sampleReports';
import type { ConnectivityState } from '../../../domain/connectivityState';
import type { DeviceSnapshot } from '../../../domain/deviceSnapshot';
import { formatScope, formatZonedDateTime } from '../reportWording';
import { describeSnapshot } from '../snapshotWording';

function getFactValue(
  label: string,
  snapshot: Partial<DeviceSnapshot>,
  connectivity: Partial<ConnectivityState> | null = {},
) {
  const report = buildReport();
  return describeSnapshot({
    ...report,
    snapshot: { ...report.snapshot, ...snapshot },
    connectivity: connectivity &&
      report.connectivity && { ...report.connectivity, ...connectivity },
  }).find((fact) => fact.label === label)?.value;
}

it('states the scope of a single test', () => {
  expect(formatScope(buildReport({ plannedTestIds: ['camera'] }))).toBe(
    'Single test, 1 of 8 tests',
  );
});

it.each([
  [0, '8 Jan 2027, 17:04 (UTC)'],
  [60, '8 Jan 2027, 18:04 (UTC+1)'],
  [345, '8 Jan 2027, 22:49 (UTC+5:45)'],
  [-210, '8 Jan 2027, 13:34 (UTC−3:30)'],
])('formats the time at a UTC offset of %i minutes', (utcOffsetMinutes, expectedText) => {
  const createdAt = '2027-01-08T17:04:00.000Z';

  expect(formatZonedDateTime({ createdAt, utcOffsetMinutes })).toBe(expectedText);
});

it.each<[string, Partial<DeviceSnapshot>, string]>([
  ['Battery', {}, 'About 80%, charging'],
  ['Battery', { platform: 'android' }, '80%, charging'],
  ['Battery', { batteryLevel: null }, 'Level unavailable, charging'],
  ['Battery', { batteryLevel: null, batteryState: 'unknown' }, 'Unavailable'],
  ['Storage', {}, '84.2 GB free of 256 GB'],
  ['Storage', { storageFreeBytes: null }, '256 GB in total'],
  ['Storage', { storageTotalBytes: null }, '84.2 GB free'],
  ['Storage', { storageFreeBytes: null, storageTotalBytes: null }, 'Unavailable'],
  ['Model', { model: null }, 'Unavailable'],
  ['System', { osVersion: null }, 'Unavailable'],
  ['Memory', { ramTotalBytes: null }, 'Unavailable'],
  ['Low power', { lowPower: null }, 'Unavailable'],
  ['Low power', { lowPower: true }, 'On'],
])('gives %s with %j as "%s"', (label, snapshot, expectedValue) => {
  expect(getFactValue(label, snapshot)).toBe(expectedValue);
});

const offline = {
  wifiConnected: false,
  bluetoothState: 'unknown',
  airplaneModeGuess: true,
} as const;

it.each<[DeviceSnapshot['platform'], Partial<ConnectivityState> | null, string]>([
  ['ios', {}, 'Wi-Fi, Bluetooth on'],
  [
    'ios',
    { wifiConnected: false, cellularConnected: true, bluetoothState: 'off' },
    'Cellular 5G, Bluetooth off',
  ],
  ['ios', { vpnActive: true, bluetoothState: 'not_requested' }, 'Wi-Fi, VPN likely on'],
  ['android', { vpnActive: true }, 'Wi-Fi, Bluetooth on, VPN on'],
  ['ios', offline, 'No Wi-Fi or cellular, airplane mode possibly on'],
  ['android', offline, 'No Wi-Fi or cellular, airplane mode on'],
  ['ios', null, 'Unavailable'],
])('summarises the connections on %s with %j as "%s"', (platform, connectivity, expectedValue) => {
  expect(getFactValue('Connections', { platform }, connectivity)).toBe(expectedValue);
});
