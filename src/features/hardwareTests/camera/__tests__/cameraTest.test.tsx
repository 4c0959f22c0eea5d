import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../../test-support/renderApp';
import { startHardwareTest } from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';

async function startCameraTest(scenario: Scenario = {}) {
  const app = await renderApp({ plan: 'lifetime', ...scenario });
  await startHardwareTest(app.user, 'Camera');
  return app;
}

it('names the camera that failed', async () => {
  const { user } = await startCameraTest();
  await pressButton(user, 'Pass');

  await pressButton(user, 'Fail');

  expect(screen.getByText('The front camera did not show a good picture.')).toBeOnTheScreen();
});

it('cannot pass the front camera while the back picture may still show', async () => {
  const { user } = await startCameraTest();

  await pressButton(user, 'Pass');

  expect(screen.getByRole('button', { name: 'Pass' })).toBeDisabled();
});

it('keeps a failed back camera when the user stops at the front camera', async () => {
  const app = await startCameraTest();
  await pressButton(app.user, 'Fail');

  await pressButton(app.user, 'Close');
  await pressButton(app.user, 'Stop');

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'failed',
    evidence: { cameraStatuses: { back: 'failed', front: 'skipped' } },
  });
});

it.each(['throwing', 'hanging'] as const)(
  'offers Retry and Fail, but not Pass, for a %s camera',
  async (hardwareBehavior) => {
    await startCameraTest({ hardwareBehavior });

    await waitForText('It did not start');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Fail' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Pass' })).toBeDisabled();
  },
);

it('cannot pass an Android front camera that never opens', async () => {
  const { user, phone } = await startCameraTest({ platform: 'android' });
  await pressButton(user, 'Pass');
  phone.update({ hardwareBehavior: 'hanging' });

  await waitForText('It did not start');

  expect(screen.getByRole('button', { name: 'Pass' })).toBeDisabled();
});

it('keeps a failure when the user stops halfway through its retry', async () => {
  const app = await startCameraTest();
  await pressButton(app.user, 'Pass');
  await pressButton(app.user, 'Fail');
  await pressButton(app.user, 'Retry');
  await pressButton(app.user, 'Pass');

  await pressButton(app.user, 'Close');
  await pressButton(app.user, 'Stop');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'failed' });
});

it('gives the front camera its own start-up time after a back camera that hangs', async () => {
  const { user } = await startCameraTest({ platform: 'android', hardwareBehavior: 'hanging' });
  await advanceTime(7000);
  await pressButton(user, 'Fail');

  await advanceTime(2000);

  expect(screen.queryByText('It did not start')).toBeNull();
});

it('waits for the iOS camera switch after an early answer for the back camera', async () => {
  const { user } = await startCameraTest({ platform: 'ios' });
  await waitForText('Did it work?');
  await advanceTime(500);
  await pressButton(user, 'Skip');

  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'Pass' })).toBeDisabled();
});

it('announces a camera that did not start', async () => {
  const { phone } = await startCameraTest({ hardwareBehavior: 'throwing' });

  await waitForText('It did not start');

  expect(phone.get().announcements.at(-1)).toBe('Back camera did not start');
});

it('keeps a failed back camera through a hardware error and its retry', async () => {
  const app = await startCameraTest();
  await pressButton(app.user, 'Fail');
  await app.updatePhone({ lifecycleState: 'background' });
  await app.updatePhone({ lifecycleState: 'active' });
  jest.spyOn(app.services.camera, 'getCapabilities').mockRejectedValue(new Error('Timed out'));
  await pressButton(app.user, 'Resume');

  await pressButton(app.user, 'Retry');
  await pressButton(app.user, 'Skip this test');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'failed' });
});
