import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { renderApp } from '../../../../../test-support/renderApp';
import { passLiveAction, startHardwareTest } from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';

async function startProximityTest(scenario: Scenario = {}) {
  const app = await renderApp({ plan: 'lifetime', ...scenario });
  await startHardwareTest(app.user, 'Proximity');
  return app;
}

it('does not pass a sensor that is stuck on near', async () => {
  await startProximityTest({ isCovered: true });

  expect(await waitForText('Failed')).toBeOnTheScreen();
});

it('passes a sensor that starts covered once it is uncovered and covered again', async () => {
  const app = await startProximityTest({ isCovered: true });
  await app.updatePhone({ isCovered: false });

  await app.updatePhone({ isCovered: true });

  expect(screen.getByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
});

it('confirms detection with a vibration on iOS', async () => {
  const app = await startProximityTest({ platform: 'ios' });

  await passLiveAction(app, 'proximity');

  expect(app.phone.get().vibrationCount).toBe(1);
});

it('lets an Android user record a timeout as unsupported', async () => {
  const app = await startProximityTest({ platform: 'android' });

  await pressButton(app.user, 'Record as not supported');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'skipped', reason: 'unsupported' });
});

it('does not offer that on iOS', async () => {
  await startProximityTest({ platform: 'ios' });

  await waitForText('Failed');

  expect(screen.queryByText('Record as not supported')).toBeNull();
});
