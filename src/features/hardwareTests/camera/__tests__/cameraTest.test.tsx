import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { renderApp } from '../../../../../test-support/renderApp';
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
