import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, waitForText } from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import {
  openHardwareTest,
  passLiveAction,
  startHardwareTest,
} from '../../../../test-support/runnerSteps';
import { waitForSavedReport, waitForSavedResult } from '../../../../test-support/savedReports';

it('touches no hardware and asks no permission before Start', async () => {
  const { user, phone } = await renderApp({ plan: 'lifetime' });

  await openHardwareTest(user, 'Camera');
  await advanceTime(2000);

  expect(phone.get()).toMatchObject({ heldResources: ['wakeLock'], requestedPermissions: [] });
});

it('waits for the user after a failure', async () => {
  const { user } = await renderApp();
  await startHardwareTest(user, 'Vibration');
  await pressButton(user, 'Fail');

  await advanceTime(10_000);

  expect(screen.getByText('Before you trust this result')).toBeOnTheScreen();
});

it('replaces a failure with the result of its retry', async () => {
  const app = await renderApp();
  await startHardwareTest(app.user, 'Vibration');
  await pressButton(app.user, 'Fail');

  await pressButton(app.user, 'Retry');
  await passLiveAction(app, 'vibration');

  expect(await waitForSavedReport(app)).toMatchObject({ passed: 1, failed: 0 });
});

it('saves the trimmed note with the result', async () => {
  const app = await renderApp();
  await startHardwareTest(app.user, 'Vibration');
  await pressButton(app.user, 'Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), '  Rattles 🙁 ');
  await pressButton(app.user, 'Done');

  await pressButton(app.user, 'Pass');

  expect((await waitForSavedResult(app))?.note).toBe('Rattles 🙁');
});

it.each([
  ['Vibration', { hasVibrator: false }],
  ['Flashlight', { hasTorch: false }],
  ['Motion', { hasAccelerometer: false }],
  ['Proximity', { hasProximitySensor: false }],
])('skips %s as unsupported when the hardware is missing', async (title, conditions) => {
  const app = await renderApp({ plan: 'lifetime', ...conditions });

  await startHardwareTest(app.user, title);

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'skipped', reason: 'unsupported' });
});

it.each(['throwing', 'hanging'] as const)(
  'stores a skip after a %s hardware call with no reason',
  async (hardwareBehavior) => {
    const app = await renderApp({ hardwareBehavior });
    await startHardwareTest(app.user, 'Vibration');
    await waitForText('The test could not run');

    await pressButton(app.user, 'Skip this test');

    expect(await waitForSavedResult(app)).toMatchObject({ status: 'skipped', reason: null });
  },
);

it('runs the test on Retry after a hardware error', async () => {
  const { user, updatePhone } = await renderApp({ hardwareBehavior: 'throwing' });
  await startHardwareTest(user, 'Vibration');
  await updatePhone({ hardwareBehavior: 'normal' });

  await pressButton(user, 'Retry');

  expect(await waitForText('Did it work?')).toBeOnTheScreen();
});

it('skips only one test on a double tap', async () => {
  const { user } = await renderApp({ plan: 'lifetime' });
  await pressButton(user, /Run full check/);
  await pressButton(user, 'Skip this test');

  await user.press(screen.getByRole('button', { name: 'Skip this test' }));

  expect(screen.getByText('2 of 8')).toBeOnTheScreen();
});

it('announces the result', async () => {
  const { user, phone } = await renderApp();
  await startHardwareTest(user, 'Vibration');

  await pressButton(user, 'Fail');

  expect(phone.get().announcements.at(-1)).toBe('Failed. You did not feel the phone vibrate.');
});

it('says so when Open Settings fails after a denied permission', async () => {
  const { user, services } = await renderApp({ cameraPermission: 'denied' });
  jest.spyOn(services.system, 'openAppSettings').mockRejectedValue(new Error('No activity found'));
  await startHardwareTest(user, 'Flashlight');

  await pressButton(user, 'Open Settings');

  expect(screen.getByText(/Settings didn’t open/)).toBeOnTheScreen();
});
