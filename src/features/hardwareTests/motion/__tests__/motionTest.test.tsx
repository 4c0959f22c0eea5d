import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../../test-support/renderApp';
import { passLiveAction, startHardwareTest } from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';
import * as stepPageModule from '../../common/StepPage';

async function startMotionTest(scenario: Scenario = {}) {
  const app = await renderApp({ plan: 'lifetime', ...scenario });
  await startHardwareTest(app.user, 'Motion');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('records the gyroscope rate with a pass', async () => {
  const app = await startMotionTest();

  await passLiveAction(app, 'motion');

  expect((await waitForSavedResult(app))?.metrics.maxRotationRadPerSec).toBeGreaterThan(0);
});

it('records no gyroscope rate when the gyroscope is silent', async () => {
  const app = await startMotionTest({ hasGyroscope: false });

  await passLiveAction(app, 'motion');

  expect((await waitForSavedResult(app))?.metrics).not.toHaveProperty('maxRotationRadPerSec');
});

it('times out after 20 s when the phone is held upright and still', async () => {
  const app = await startMotionTest({ forwardTiltDeg: 80 });

  await pressButton(app.user, 'Finish and see report');

  const result = await waitForSavedResult(app);
  expect(result).toMatchObject({ status: 'failed', reason: 'timeout' });
  expect(result?.durationMs).toBeCloseTo(20_000, -3);
});

it('keeps the remaining time across a pause', async () => {
  const { user, updatePhone } = await startMotionTest();
  await waitForText('13 s');
  await updatePhone({ lifecycleState: 'background' });
  await advanceTime(60_000);
  await updatePhone({ lifecycleState: 'active' });

  await pressButton(user, 'Resume');

  expect(screen.getByText('13 s')).toBeOnTheScreen();
});

it('does not re-render the step for a sensor sample', async () => {
  const renderStep = jest.spyOn(stepPageModule, 'StepPage');
  const { updatePhone } = await startMotionTest();
  renderStep.mockClear();

  await updatePhone({ sidewaysTiltDeg: 20.5 });
  await advanceTime(1000);

  expect(screen.getByText('20°')).toBeOnTheScreen();
  expect(renderStep).not.toHaveBeenCalled();
});

it('does not report a shaken phone’s accelerometer as silent', async () => {
  const { user, services } = await renderApp({ plan: 'lifetime' });
  const { subscribe } = services.motion;
  jest
    .spyOn(services.motion, 'subscribe')
    .mockImplementation((sensor, onSample) =>
      subscribe(sensor, () => onSample({ x: 2, y: 0, z: -1 })),
    );
  await startHardwareTest(user, 'Motion');

  await pressButton(user, 'Finish and see report');

  expect(await waitForText(/0° forward, 0° sideways/)).toBeOnTheScreen();
});

it('shows a hardware error when subscribing to a sensor throws', async () => {
  const { user, services } = await renderApp({ plan: 'lifetime' });
  jest.spyOn(services.motion, 'subscribe').mockImplementation(() => {
    throw new Error('addListener failed');
  });

  await startHardwareTest(user, 'Motion');

  expect(screen.getByText('The test could not run')).toBeOnTheScreen();
});
