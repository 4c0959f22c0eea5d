import { screen } from '@testing-library/react-native';

import { SAMPLE_CONNECTIVITY } from '../../../../dev/sampleDevices';
import { renderLiveScreen } from '../../../../test-support/dashboardSteps';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime, PLATFORM, renderApp } from '../../../../test-support/renderApp';

it('shows the local IP on Wi-Fi, and cellular as present but not in use', async () => {
  await renderLiveScreen('Connectivity');

  expect(screen.getByText('192.0.2.24')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cellular: Not in use')).toBeOnTheScreen();
  expect(screen.getByText('Present')).toBeOnTheScreen();
});

it('shows a missing IP address as unavailable', async () => {
  await renderLiveScreen('Connectivity', { ipAddress: null });

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

it('says on iOS that the internet was not checked, never that there is none', async () => {
  await renderLiveScreen('Connectivity', { platform: 'ios' });

  expect(screen.getByText('Over Wi-Fi. Internet not checked.')).toBeOnTheScreen();
  expect(screen.queryByText(/no internet/i)).not.toBeOnTheScreen();
});

it.each([
  [true, 'Over Wi-Fi. Internet reachable.'],
  [false, 'No internet'],
])('shows reachability %p on Android as "%s"', async (internetReachable, expected) => {
  await renderLiveScreen('Connectivity', { platform: 'android', internetReachable });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows a switch to cellular as soon as the system reports it', async () => {
  const { updatePhone } = await renderLiveScreen('Connectivity');

  await updatePhone({ wifiConnected: false, cellularConnected: true, cellularGeneration: '4G' });

  expect(screen.getByLabelText('Cellular: Connected')).toBeOnTheScreen();
  expect(screen.getByText('4G')).toBeOnTheScreen();
  expect(screen.queryByText('Local IP')).not.toBeOnTheScreen();
});

it('shows a phone with no connection as offline', async () => {
  await renderLiveScreen('Connectivity', { wifiConnected: false, cellularPresent: false });

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cellular: Disconnected')).toBeOnTheScreen();
  expect(screen.getByText('No active SIM')).toBeOnTheScreen();
});

it('announces a change of connection once', async () => {
  const { phone, updatePhone } = await renderLiveScreen('Connectivity');

  await updatePhone({ wifiConnected: false });
  await advanceTime(5000);

  expect(phone.get().announcements).toEqual(['Wi-Fi connected', 'Offline']);
});

it.each([
  [true, /^Over another link/],
  [null, 'Connection unknown'],
])(
  'does not call another link with reachability %p offline',
  async (internetReachable, expected) => {
    const { user, services } = await renderApp();
    jest.spyOn(services.connectivity, 'getState').mockResolvedValue({
      ...SAMPLE_CONNECTIVITY[PLATFORM],
      wifiConnected: false,
      internetReachable,
    });

    await pressButton(user, /^Connectivity/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('Cellular: Not in use')).toBeOnTheScreen();
  },
);

it.each([
  ['ios', true, 'Possibly on', 'Probably on'],
  ['ios', false, 'Probably off', 'Not detected'],
  ['android', true, 'On', 'On'],
  ['android', false, 'Off', 'Off'],
  ['android', null, 'Unavailable', 'Unavailable'],
] as const)(
  'on %s words %p as "%s" for airplane mode and "%s" for VPN',
  async (platform, isOn, expectedAirplaneMode, expectedVpn) => {
    await renderLiveScreen('Connectivity', { platform, airplaneModeGuess: isOn, vpnActive: isOn });

    expect(screen.getByLabelText(`Airplane mode: ${expectedAirplaneMode}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`VPN: ${expectedVpn}`)).toBeOnTheScreen();
  },
);

describe('when a read fails', () => {
  async function renderFailedRead() {
    const { user, services } = await renderApp();
    const getState = jest.spyOn(services.connectivity, 'getState');
    await pressButton(user, /^Connectivity/);
    getState.mockRejectedValue(new Error('NetInfo.refresh rejected'));
    await advanceTime(1000);
    return { user, getState };
  }

  it('replaces the stale values with a message', async () => {
    await renderFailedRead();

    expect(screen.getByText('Couldn’t read your connections')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Wi-Fi/)).not.toBeOnTheScreen();
  });

  it('reads again on Try again', async () => {
    const { user, getState } = await renderFailedRead();
    getState.mockResolvedValue(SAMPLE_CONNECTIVITY[PLATFORM]);

    await pressButton(user, 'Try again');

    expect(screen.getByLabelText('Wi-Fi: Connected')).toBeOnTheScreen();
  });
});
