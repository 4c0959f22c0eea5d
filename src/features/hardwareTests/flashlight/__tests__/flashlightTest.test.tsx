import { waitForText } from '../../../../../test-support/interactions';
import { renderApp } from '../../../../../test-support/renderApp';
import { startHardwareTest } from '../../../../../test-support/runnerSteps';

it('flashes three times before it asks', async () => {
  const { user, phone } = await renderApp();
  await startHardwareTest(user, 'Flashlight');

  await waitForText('Did it work?');

  expect(phone.get().torchPulseCount).toBe(3);
});

it('does not flash until the camera is ready', async () => {
  const { user, phone } = await renderApp({ hardwareBehavior: 'hanging' });
  await startHardwareTest(user, 'Flashlight');

  await waitForText('The test could not run');

  expect(phone.get().torchPulseCount).toBe(0);
});

it('asks for no permission on a phone without a torch', async () => {
  const { user, phone } = await renderApp({ hasTorch: false });
  await startHardwareTest(user, 'Flashlight');

  await waitForText('No flashlight was found on this device.');

  expect(phone.get().requestedPermissions).toEqual([]);
});
