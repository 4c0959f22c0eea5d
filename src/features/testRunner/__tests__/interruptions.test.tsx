import { fireEvent, screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  waitForText,
  waitUntil,
} from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import {
  openHardwareTest,
  passTest,
  startHardwareTest,
} from '../../../../test-support/runnerSteps';
import {
  readSavedReports,
  waitForSavedReport,
  waitForSavedResult,
} from '../../../../test-support/savedReports';

type App = Awaited<ReturnType<typeof renderApp>>;

const EXIT_PATHS = {
  skip: async ({ user }: App) => {
    await pressButton(user, /^Skip/);
    // Each camera has its own Skip.
    if (screen.queryByText('Front camera')) await pressButton(user, 'Skip');
  },
  background: ({ updatePhone }: App) => updatePhone({ lifecycleState: 'background' }),
  'the escape gesture': async () => {
    fireEvent(screen.getByRole('button', { name: /^Skip/ }), 'accessibilityEscape');
    await advanceTime(0);
  },
};

describe.each([
  ['Screen', 'brightness'],
  ['Speaker', 'player'],
  ['Microphone', 'recorder'],
  ['Vibration', 'vibrator'],
  ['Camera', 'camera'],
  ['Flashlight', 'torch'],
  ['Motion', 'accelerometer'],
  ['Proximity', 'proximity'],
])('%s', (title, resourceName) => {
  it.each(Object.entries(EXIT_PATHS))(
    'releases its hardware on %s',
    async (_name, exitLiveAction) => {
      const app = await renderApp({ plan: 'lifetime' });
      const getHardware = () => app.phone.get().heldResources.filter((name) => name !== 'wakeLock');
      await startHardwareTest(app.user, title);
      await advanceTime(700);
      await waitUntil(() => getHardware().includes(resourceName));
      expect(getHardware()).toContain(resourceName);

      await exitLiveAction(app);

      expect(getHardware()).toEqual([]);
    },
  );
});

it('does not pause for a permission dialog', async () => {
  const { user } = await renderApp({ plan: 'lifetime' });

  await startHardwareTest(user, 'Microphone');

  expect(await waitForText('Say something')).toBeOnTheScreen();
});

it('does not pause when the app is only inactive', async () => {
  const { user, updatePhone } = await renderApp({ plan: 'lifetime' });
  await startHardwareTest(user, 'Proximity');

  await updatePhone({ lifecycleState: 'inactive' });

  expect(screen.getByText('Cover it now')).toBeOnTheScreen();
});

it('leaves paused time out of the duration', async () => {
  const app = await renderApp({ plan: 'lifetime' });
  await startHardwareTest(app.user, 'Proximity');
  await advanceTime(3000);
  await app.updatePhone({ lifecycleState: 'background' });
  await advanceTime(20_000);
  await app.updatePhone({ lifecycleState: 'active' });

  await pressButton(app.user, 'Skip this test');

  expect((await waitForSavedResult(app))?.durationMs).toBeCloseTo(3000, -3);
});

it('stops the countdown behind the exit confirmation', async () => {
  const { user } = await renderApp({ plan: 'lifetime' });
  await startHardwareTest(user, 'Proximity');
  await pressButton(user, 'Close');
  await advanceTime(20_000);

  await pressButton(user, 'Keep testing');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('records the remaining tests as skipped on a confirmed exit', async () => {
  const app = await renderApp({ plan: 'lifetime' });
  await pressButton(app.user, /Run full check/);
  await passTest(app, 'screen');

  await pressButton(app.user, 'Close');
  await pressButton(app.user, 'Stop');

  expect(await waitForSavedReport(app)).toMatchObject({
    passed: 1,
    skipped: 7,
    overall: 'incomplete',
  });
});

it('saves nothing on an exit with no finished result', async () => {
  const app = await renderApp();
  await startHardwareTest(app.user, 'Vibration');

  await pressButton(app.user, 'Close');
  await pressButton(app.user, 'Stop');

  await openTab(app.user, 'Reports');
  expect(await readSavedReports(app)).toEqual([]);
});

it('recovers a failure from a killed run as an incomplete report', async () => {
  const app = await renderApp({ plan: 'lifetime' });
  await pressButton(app.user, /Run full check/);
  await pressButton(app.user, 'Start');
  await pressButton(app.user, 'I see a defect');

  await app.restartApp();
  await advanceTime(500);

  expect(await readSavedReports(app)).toMatchObject([
    { failed: 1, skipped: 0, overall: 'incomplete' },
  ]);
});

it('does not start a live action when the app leaves during the last check', async () => {
  const { user, phone, services } = await renderApp();
  await openHardwareTest(user, 'Speaker');
  await advanceTime(500);
  const { getRoute } = services.audio;
  jest.spyOn(services.audio, 'getRoute').mockImplementation(() => {
    phone.update({ lifecycleState: 'background' });
    return getRoute();
  });

  await user.press(screen.getByRole('button', { name: 'Start' }));
  await advanceTime(1000);

  expect(phone.get().playedClips).toEqual([]);
});
