import { fireEvent, screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../dev/prepareScenario';
import { renderLiveScreen } from '../../../../test-support/dashboardSteps';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime } from '../../../../test-support/renderApp';

const PROMPT_DURATION_MS = 400;

async function requestWifiName(scenario: Scenario) {
  const app = await renderLiveScreen('Connectivity', scenario);
  await pressButton(app.user, 'Show network name');
  await advanceTime(PROMPT_DURATION_MS);
  return app;
}

it('shows no prompt without a tap', async () => {
  const { phone } = await renderLiveScreen('Connectivity');

  await advanceTime(5000);

  expect(screen.getByText('Hidden')).toBeOnTheScreen();
  expect(phone.get().requestedPermissions).toEqual([]);
});

describe('the Wi-Fi name', () => {
  it('appears after location access is granted, without a settings hint in between', async () => {
    const { phone } = await requestWifiName({});

    expect(screen.getByText('Harbour Lane')).toBeOnTheScreen();
    expect(phone.get().announcements).toEqual(['Wi-Fi connected', 'Harbour Lane']);
  });

  it('offers Open Settings after a denial', async () => {
    const { user, phone } = await requestWifiName({ locationPermission: 'denied' });
    expect(screen.getByText(/allow precise location/)).toBeOnTheScreen();

    await pressButton(user, 'Open Settings');

    expect(phone.get().openedSystemPages).toEqual(['app']);
  });

  it('appears on return from granting access in Settings', async () => {
    const { updatePhone } = await requestWifiName({ locationPermission: 'denied' });

    await updatePhone({ lifecycleState: 'background', locationPermission: 'granted' });
    await updatePhone({ lifecycleState: 'active' });

    expect(screen.getByText('Harbour Lane')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Settings' })).not.toBeOnTheScreen();
  });

  it('is explained when it stays hidden after a grant', async () => {
    await requestWifiName({ wifiName: null });

    expect(screen.getByText(/location services and precise location are on/)).toBeOnTheScreen();
  });

  it('prompts once for a double tap', async () => {
    const { services } = await renderLiveScreen('Connectivity');
    const request = jest.spyOn(services.permissions, 'request');
    const button = screen.getByRole('button', { name: 'Show network name' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(PROMPT_DURATION_MS);

    expect(request).toHaveBeenCalledTimes(1);
  });

  it('says so when the prompt fails', async () => {
    const { user, services } = await renderLiveScreen('Connectivity');
    jest.spyOn(services.permissions, 'request').mockRejectedValue(new Error('request rejected'));

    await pressButton(user, 'Show network name');

    expect(screen.getByText(/Couldn’t ask for location access/)).toBeOnTheScreen();
  });

  it('says so when Settings does not open', async () => {
    const { user, services } = await requestWifiName({ locationPermission: 'denied' });
    jest.spyOn(services.system, 'openAppSettings').mockRejectedValue(new Error('open rejected'));

    await pressButton(user, 'Open Settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/Settings didn’t open/);
  });
});

describe('Bluetooth', () => {
  it('needs no prompt on Android', async () => {
    await renderLiveScreen('Connectivity', { platform: 'android', bluetoothState: 'off' });

    expect(screen.getByLabelText('Bluetooth: Off')).toBeOnTheScreen();
  });

  it('is shown on iOS after access is granted', async () => {
    const { user } = await renderLiveScreen('Connectivity', { platform: 'ios' });

    await pressButton(user, 'Show Bluetooth status');

    expect(screen.getByLabelText('Bluetooth: On')).toBeOnTheScreen();
  });

  it('is unauthorised on iOS after a denial, and offers Open Settings', async () => {
    const { user, phone } = await renderLiveScreen('Connectivity', {
      platform: 'ios',
      bluetoothPermission: 'denied',
    });

    await pressButton(user, 'Show Bluetooth status');
    await pressButton(user, 'Open Settings');

    expect(screen.getByLabelText('Bluetooth: Unauthorised')).toBeOnTheScreen();
    expect(phone.get().openedSystemPages).toEqual(['app']);
  });
});
