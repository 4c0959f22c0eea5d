import { screen } from '@testing-library/react-native';

import { buildKilledRunFiles, buildWaitingRunFiles } from '../../../../dev/samplePendingFiles';
import { buildReport } from '../../../../dev/sampleReports';
import { openTab, pressButton, waitForText } from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import { getCardTitles } from '../../../../test-support/reportListSteps';
import { buildNumberedReports, getReportPath } from '../../../../test-support/reportStore';
import { runVibrationTest } from '../../../../test-support/runnerSteps';

const WAITING_TITLE = 'A report is waiting to be saved';
const LIMIT_TITLE = 'This report is not saved yet';
const report = buildReport({ title: 'New' });

it('shows the results of a run that ends on a full disk under "Could not save"', async () => {
  const app = await renderApp({ isDiskFull: true });

  await runVibrationTest(app);

  expect(await waitForText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('1 passed, 0 failed, 0 skipped')).toBeOnTheScreen();
});

describe('a killed run', () => {
  const files = buildKilledRunFiles(report, 3);

  it('is announced at the next launch and listed as incomplete', async () => {
    const { user } = await renderApp({ files });
    expect(screen.getByText('Your last check was interrupted')).toBeOnTheScreen();

    await pressButton(user, 'Not now');
    await openTab(user, 'Reports');

    const name = /^New\. Incomplete\. Full check, 3 of 8 tests/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows "Could not save" on a full disk until Retry succeeds', async () => {
    const { user, updatePhone, services } = await renderApp({ files, isDiskFull: true });
    await pressButton(user, 'Open report');
    await pressButton(user, 'Retry');
    expect(screen.getByText(/^Still not saved/)).toBeOnTheScreen();
    await updatePhone({ isDiskFull: false });

    await pressButton(user, 'Retry');

    expect(screen.queryByText('Could not save')).toBeNull();
    expect(services.files.textByPath.has(getReportPath(report))).toBe(true);
  });
});

describe('a sixth report', () => {
  const renderAtLimit = () =>
    renderApp({ reports: buildNumberedReports(5), files: buildWaitingRunFiles(report) });

  async function openWaitingReport() {
    const app = await renderAtLimit();
    await pressButton(app.user, 'Open report');
    return app;
  }

  it('can be run, and then asks to delete one or upgrade', async () => {
    const app = await renderApp({ reports: buildNumberedReports(5) });

    await runVibrationTest(app);

    expect(await waitForText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  it('is offered again after each restart', async () => {
    const { restartApp } = await renderAtLimit();

    await restartApp();

    expect(screen.getByText(WAITING_TITLE)).toBeOnTheScreen();
  });

  it('stays reachable from Reports', async () => {
    const { user } = await renderAtLimit();
    await pressButton(user, 'Not now');
    await openTab(user, 'Reports');

    await pressButton(user, /upgrade to keep it/);

    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  it('replaces the report that the user picks and confirms', async () => {
    const { user, restartApp } = await openWaitingReport();
    await pressButton(user, 'Delete a report');
    await pressButton(user, /^Report 2\./);

    await pressButton(user, 'Delete and save');

    expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
    await restartApp();
    await openTab(user, 'Reports');
    expect(getCardTitles()).toEqual(['New', 'Report 5', 'Report 4', 'Report 3', 'Report 1']);
  });

  it('replaces nothing after a double tap on a saved report', async () => {
    const { user } = await openWaitingReport();
    await pressButton(user, 'Delete a report');
    await pressButton(user, /^Report 2\./);

    await user.press(screen.getByRole('button', { name: 'Delete and save' }));

    expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
  });

  it('is saved by an upgrade', async () => {
    const { user, services } = await openWaitingReport();
    await pressButton(user, 'Upgrade');
    expect(screen.getByText(/The free version keeps 5 reports\.$/)).toBeOnTheScreen();

    await pressButton(user, /^Buy/);
    await advanceTime(2000);

    expect(services.files.textByPath.has(getReportPath(report))).toBe(true);
  });

  it('does not come back once discarded', async () => {
    const { user, restartApp } = await openWaitingReport();
    await pressButton(user, 'Discard this report');

    await pressButton(user, 'Discard');

    await restartApp();
    expect(screen.queryByText(WAITING_TITLE)).toBeNull();
    await openTab(user, 'Reports');
    expect(getCardTitles()).toHaveLength(5);
  });
});
