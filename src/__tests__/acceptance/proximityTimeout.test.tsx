import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../test-support/renderApp';
import { startHardwareTest } from '../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../test-support/savedReports';

async function leaveSensorUncovered(durationMs: number) {
  const app = await renderApp({ plan: 'lifetime' });
  await startHardwareTest(app.user, 'Proximity');
  await advanceTime(durationMs);
  return app;
}

it('still waits just before 15 s', async () => {
  await leaveSensorUncovered(14_700);

  expect(screen.getByText('1 s')).toBeOnTheScreen();
});

it('shows Failed with Retry after 15 s', async () => {
  await leaveSensorUncovered(15_100);

  expect(screen.getByRole('heading', { name: 'Failed' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('records the failure as a timeout', async () => {
  const app = await leaveSensorUncovered(15_100);

  await pressButton(app.user, 'Finish and see report');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'failed', reason: 'timeout' });
});
