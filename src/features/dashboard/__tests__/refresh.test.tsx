import { screen } from '@testing-library/react-native';

import { prepareScenario } from '../../../../dev/prepareScenario';
import { openTab } from '../../../../test-support/interactions';
import { advanceTime, launchApp, PLATFORM, renderApp } from '../../../../test-support/renderApp';

const getBatteryRing = () => screen.getByRole('img', { name: /^Battery/ });

async function launchWithSnapshotSpy() {
  const { phone, services } = await prepareScenario(PLATFORM, {});
  const getSnapshot = jest.spyOn(services.deviceInfo, 'getSnapshot');
  const user = await launchApp(services);
  return { user, phone, getSnapshot };
}

it('reads the phone again after 5 s', async () => {
  const { updatePhone } = await renderApp();
  await updatePhone({ batteryLevel: 0.5 });

  await advanceTime(4900);
  expect(getBatteryRing()).toHaveAccessibleName('Battery: 80%');
  await advanceTime(100);
  expect(getBatteryRing()).toHaveAccessibleName('Battery: 50%');
});

it('keeps the previous values while a read is pending', async () => {
  const { getSnapshot } = await launchWithSnapshotSpy();
  getSnapshot.mockReturnValue(new Promise(() => undefined));

  await advanceTime(5000);

  expect(getSnapshot).toHaveBeenCalledTimes(2);
  expect(getBatteryRing()).toHaveAccessibleName('Battery: 80%');
});

it('does not read while another tab is open', async () => {
  const { user, getSnapshot } = await launchWithSnapshotSpy();
  await openTab(user, 'Settings');
  getSnapshot.mockClear();

  await advanceTime(11_000);

  expect(getSnapshot).not.toHaveBeenCalled();
});

it('reads as soon as its tab is opened again', async () => {
  const { user, updatePhone } = await renderApp();
  await openTab(user, 'Settings');
  await updatePhone({ batteryLevel: 0.5 });

  await openTab(user, 'Dashboard');

  expect(getBatteryRing()).toHaveAccessibleName('Battery: 50%');
});

it('pauses in the background and reads on return', async () => {
  const { updatePhone } = await renderApp();
  await updatePhone({ lifecycleState: 'background' });
  await updatePhone({ batteryLevel: 0.5, batteryState: 'unplugged' });

  await advanceTime(11_000);
  expect(getBatteryRing()).toHaveAccessibleName('Battery: 80%');
  await updatePhone({ lifecycleState: 'active' });
  expect(getBatteryRing()).toHaveAccessibleName('Battery: 50%');
});

it('updates the Connectivity row', async () => {
  const { updatePhone } = await renderApp();
  expect(screen.getByText('Wi-Fi connected')).toBeOnTheScreen();

  await updatePhone({ wifiConnected: false });
  await advanceTime(5000);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
