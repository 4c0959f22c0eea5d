import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../../test-support/renderApp';
import {
  openHardwareTest,
  passLiveAction,
  startHardwareTest,
} from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';
import { delay } from '../../../../utils/abort';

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

it('gives the full 15 s again after a hardware error', async () => {
  const { user, services } = await renderApp({ plan: 'lifetime' });
  jest.spyOn(services.proximity, 'startMonitoring').mockImplementationOnce(async (_, signal) => {
    await delay(5000, signal);
    throw new Error('startProximityMonitoring timed out');
  });
  await startHardwareTest(user, 'Proximity');

  await pressButton(user, 'Retry');
  await advanceTime(0);

  expect(screen.getByText('15 s')).toBeOnTheScreen();
});

it('tells a screen reader on iOS that the screen will go dark', async () => {
  const { user, phone } = await renderApp({ plan: 'lifetime', platform: 'ios' });

  await openHardwareTest(user, 'Proximity');

  expect(phone.get().announcements.at(-1)).toContain('The screen will go dark');
});
