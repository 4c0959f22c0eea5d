import { screen } from '@testing-library/react-native';

import { pressButton, waitForText } from '../../../test-support/interactions';
import { renderApp } from '../../../test-support/renderApp';
import { passTest } from '../../../test-support/runnerSteps';
import { waitForSavedReport } from '../../../test-support/savedReports';
import { TEST_IDS } from '../../domain/testDefinitions';

async function runFullCheckWithOneSkip() {
  const app = await renderApp({ plan: 'lifetime' });
  await pressButton(app.user, /Run full check/);
  for (const testId of TEST_IDS) {
    if (testId === 'flashlight') await pressButton(app.user, 'Skip this test');
    else await passTest(app, testId);
  }
  return app;
}

it('saves seven passes and one skip as an incomplete report', async () => {
  const app = await runFullCheckWithOneSkip();

  expect(await waitForSavedReport(app)).toMatchObject({
    kind: 'full',
    passed: 7,
    failed: 0,
    skipped: 1,
    overall: 'incomplete',
  });
  expect(screen.getByText('7 passed, 0 failed, 1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
});

it('shows the report on the Dashboard after a restart', async () => {
  const app = await runFullCheckWithOneSkip();

  await app.restartApp();

  expect(await waitForText('7 passed, 0 failed, 1 skipped')).toBeOnTheScreen();
});
