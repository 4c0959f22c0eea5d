import { screen } from '@testing-library/react-native';

import { prepareScenario } from '../../../../dev/prepareScenario';
import { launchApp, PLATFORM, renderApp } from '../../../../test-support/renderApp';

const LOW_POWER_NAME = PLATFORM === 'ios' ? 'Low Power' : 'Battery Saver';

it('shows the system version, usable memory and screen size', async () => {
  await renderApp({
    osVersion: 'System 12.3',
    ramTotalBytes: 5_938_000_000,
    screenWidthPx: 1080,
    screenHeightPx: 2340,
  });

  expect(screen.getByText('System 12.3')).toBeOnTheScreen();
  expect(screen.getByText('Usable memory')).toBeOnTheScreen();
  expect(screen.getByText('5.9 GB')).toBeOnTheScreen();
  expect(screen.getByText('1080 × 2340 px')).toBeOnTheScreen();
});

it.each([
  [263.6e9, 512e9, '263.6 GB free of 512 GB'],
  [0, 64e9, '0 GB free of 64 GB'],
  [null, 64e9, '64 GB, free space unavailable'],
  [16.5e9, null, '16.5 GB free, total unavailable'],
  [null, null, 'Unavailable'],
])('shows %p free bytes of %p as "%s"', async (storageFreeBytes, storageTotalBytes, expected) => {
  await renderApp({ storageFreeBytes, storageTotalBytes });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [0.3499999940395355, '35%'],
  [0, '0%'],
  [1, '100%'],
  [null, 'Unavailable'],
])('shows the battery level %p as "%s"', async (batteryLevel, expected) => {
  await renderApp({ batteryLevel });

  expect(screen.getByRole('img', { name: `Battery: ${expected}` })).toBeOnTheScreen();
});

it.each([
  ['full', 'Full'],
  ['not_charging', 'Plugged in, not charging'],
  ['unknown', 'Charging state unavailable'],
] as const)('shows the battery state %s as "%s"', async (batteryState, expected) => {
  await renderApp({ batteryState });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [0.2, 1],
  [0.21, 0],
  [null, 0],
])('at battery level %p shows %p low-battery warnings', async (batteryLevel, expectedCount) => {
  await renderApp({ batteryLevel });

  expect(screen.queryAllByText('Low battery')).toHaveLength(expectedCount);
});

it.each([
  [true, 'on'],
  [false, 'off'],
  [null, 'unavailable'],
])('shows low-power mode %p as %s, under the system’s name for it', async (lowPower, expected) => {
  await renderApp({ lowPower });

  expect(screen.getByText(`${LOW_POWER_NAME} ${expected}`)).toBeOnTheScreen();
});

it('keeps the other values when the model and battery level are unavailable', async () => {
  await renderApp({ model: null, batteryLevel: null });

  expect(screen.getByText('Model unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Battery level unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Charging')).toBeOnTheScreen();
  expect(screen.getByText(/GB free of/)).toBeOnTheScreen();
});

it('calls nothing unavailable while the first read is pending', async () => {
  const { services } = await prepareScenario(PLATFORM, {});
  jest.spyOn(services.deviceInfo, 'getSnapshot').mockReturnValue(new Promise(() => undefined));

  await launchApp(services);

  expect(screen.getByRole('img', { name: 'Battery: Loading' })).toBeOnTheScreen();
  expect(screen.queryByText(/unavailable/i)).not.toBeOnTheScreen();
});
