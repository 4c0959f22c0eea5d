import { screen } from '@testing-library/react-native';

import { createStoreEntitlement } from '../../../../dev/fakeBilling';
import { buildSampleHistory } from '../../../../dev/sampleReports';
import { openTab, pressButton } from '../../../../test-support/interactions';
import { updateStore } from '../../../../test-support/proSteps';
import { PLATFORM, renderApp } from '../../../../test-support/renderApp';
import { passTest } from '../../../../test-support/runnerSteps';
import { TEST_IDS } from '../../../domain/testDefinitions';

it('finishes a full check and saves a sixth report, at no cost, when Pro expires midway', async () => {
  const app = await renderApp({ plan: 'weekly', reports: buildSampleHistory(PLATFORM) });
  await pressButton(app.user, /Run full check/);
  await passTest(app, 'screen');

  await updateStore(app, { entitlement: createStoreEntitlement(null, Date.now()) });
  for (const testId of TEST_IDS.slice(1)) await passTest(app, testId);

  expect(screen.getByLabelText('8 of 8 passed')).toBeOnTheScreen();
  await app.restartApp();
  await openTab(app.user, 'Settings');
  expect(screen.getByText('6 saved reports')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 runs left today')).toBeOnTheScreen();
});
