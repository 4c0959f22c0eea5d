import { screen } from '@testing-library/react-native';

import { buildReport, type ReportOptions } from '../../../../dev/sampleReports';
import { openTab, pressButton, waitForText } from '../../../../test-support/interactions';
import { createQuotaFiles, PAYWALL_TITLE } from '../../../../test-support/proSteps';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import {
  openHardwareTest,
  passTest,
  startHardwareTest,
} from '../../../../test-support/runnerSteps';
import { MS_PER_MINUTE } from '../../../utils/dates';

type App = Awaited<ReturnType<typeof renderApp>>;

async function expectRunsLeftAfterRestart({ user, restartApp }: App, runsLeft: number) {
  await restartApp();
  await openTab(user, 'Tests');
  expect(screen.getByText(`${runsLeft} of 3 runs left today`)).toBeOnTheScreen();
}

async function startRerun(results: ReportOptions['results']) {
  const app = await renderApp({ reports: [buildReport({ title: 'Original', results })] });
  await openTab(app.user, 'Reports');
  await pressButton(app.user, /^Original/);
  await pressButton(app.user, 'Re-run failed tests');
  return app;
}

describe('what a run costs', () => {
  it('is one run as soon as the live action starts', async () => {
    const app = await renderApp();

    await startHardwareTest(app.user, 'Vibration');

    await expectRunsLeftAfterRestart(app, 2);
  });

  it('is nothing when the user closes the instruction', async () => {
    const { user } = await renderApp();

    await openHardwareTest(user, 'Vibration');
    await pressButton(user, 'Close');

    expect(screen.getByText('3 of 3 runs left today')).toBeOnTheScreen();
  });

  it.each([
    ['a denied permission', 'Flashlight', { cameraPermission: 'denied' }],
    ['a missing vibration motor', 'Vibration', { hasVibrator: false }],
    ['a missing torch', 'Flashlight', { hasTorch: false }],
  ] as const)('is nothing after %s', async (_description, title, scenario) => {
    const app = await renderApp(scenario);

    await startHardwareTest(app.user, title);
    await waitForText('Skipped');

    await expectRunsLeftAfterRestart(app, 3);
  });

  it('does not grow with Retry', async () => {
    const app = await renderApp();
    await startHardwareTest(app.user, 'Vibration');
    await pressButton(app.user, 'Fail');

    await pressButton(app.user, 'Retry');
    await pressButton(app.user, 'Pass');

    await expectRunsLeftAfterRestart(app, 2);
  });

  it('does not grow with Resume', async () => {
    const app = await renderApp();
    await startHardwareTest(app.user, 'Screen');
    await app.updatePhone({ lifecycleState: 'background' });
    await app.updatePhone({ lifecycleState: 'active' });

    await pressButton(app.user, 'Resume');

    await expectRunsLeftAfterRestart(app, 2);
  });

  it('is one run for a re-run of two tests', async () => {
    const app = await startRerun({ vibration: 'failed', flashlight: 'failed' });

    await passTest(app, 'vibration');
    await passTest(app, 'flashlight');

    await expectRunsLeftAfterRestart(app, 2);
  });

  it('is nothing for Pro', async () => {
    const { user, services } = await renderApp({ plan: 'weekly' });

    await startHardwareTest(user, 'Vibration');

    expect(services.files.textByPath.has('quota.json')).toBe(false);
  });
});

describe('entries that open the Paywall', () => {
  it('include a pro-only row on Tests', async () => {
    const { user } = await renderApp();

    await openHardwareTest(user, 'Microphone');

    expect(screen.getByText('The Microphone test is part of Pro.')).toBeOnTheScreen();
  });

  it('include Run full check on Reports', async () => {
    const { user } = await renderApp();

    await openTab(user, 'Reports');
    await pressButton(user, /Run full check/);

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  it('include a re-run with pro-only tests', async () => {
    await startRerun({ vibration: 'failed', camera: 'failed', motion: 'failed' });

    expect(screen.getByText('Some of these tests are part of Pro.')).toBeOnTheScreen();
  });
});

describe('an exhausted quota, with the app open', () => {
  async function renderExhaustedQuota() {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 58, 30));
    const { user } = await renderApp({ files: createQuotaFiles(3) });
    await openTab(user, 'Tests');
  }

  afterEach(() => jest.restoreAllMocks());

  it('resets at midnight and not before', async () => {
    await renderExhaustedQuota();

    await advanceTime(89_000);
    expect(screen.getByText('0 of 3 runs left today')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText('3 of 3 runs left today')).toBeOnTheScreen();
  });

  it('resets when a time-zone change moves the date', async () => {
    await renderExhaustedQuota();

    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-9 * 60);
    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('3 of 3 runs left today')).toBeOnTheScreen();
  });
});

it('falls back to a full quota when the file is corrupt', async () => {
  const app = await renderApp({ files: createQuotaFiles(-1) });

  await expectRunsLeftAfterRestart(app, 3);
});
