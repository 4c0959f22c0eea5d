import { fireEvent, screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../dev/prepareScenario';
import { buildReport } from '../../../../dev/sampleReports';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime } from '../../../../test-support/renderApp';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';
import { passTest } from '../../../../test-support/runnerSteps';
import { readSavedReports } from '../../../../test-support/savedReports';

async function renderHistory(testTitle: string, scenario: Scenario = {}) {
  const app = await renderReportDetail(buildReport({ title: 'Latest' }), scenario);
  await pressButton(app.user, testTitle);
  return app;
}

const getRowLabels = () =>
  screen
    .getAllByRole('button', { name: /\. Open / })
    .map((row) => row.props.accessibilityLabel as string);

const buildScreenFailure = () =>
  buildReport({ ageDays: 2, title: 'Dropped', results: { screen: 'failed' } });

it('lists each result of the test, newest first', async () => {
  await renderHistory('Screen', {
    reports: [buildScreenFailure(), buildReport({ ageDays: 1, plannedTestIds: ['speaker'] })],
  });

  expect(getRowLabels()).toEqual([
    '10 Jan 2027, 09:32: Passed. 112 of 112 squares touched. Open Latest',
    '8 Jan 2027, 09:32: Failed. 107 of 112 squares touched. Open Dropped',
  ]);
});

it('gives the chart a text equivalent, without the partial value of a skipped test', async () => {
  const skipped = buildReport({
    ageDays: 1,
    results: { screen: { status: 'skipped', metrics: { cellsTouched: 3 } } },
  });

  await renderHistory('Screen', { reports: [buildScreenFailure(), skipped] });

  const name =
    'Squares touched, of 112. 8 Jan 2027: failed, 107 squares. 9 Jan 2027: skipped. 10 Jan 2027: passed, 112 squares';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('charts the statuses of a test without a metric', async () => {
  await renderHistory('Vibration');

  expect(
    screen.getByRole('img', { name: 'Latest results. 10 Jan 2027: passed' }),
  ).toBeOnTheScreen();
});

it('opens the report of a result', async () => {
  const { user } = await renderHistory('Screen', { reports: [buildScreenFailure()] });

  await pressButton(user, /Open Dropped$/);

  expect(screen.getByRole('button', { name: /Dropped, edit title$/ })).toBeOnTheScreen();
});

it('runs the test again as a new report', async () => {
  const app = await renderHistory('Vibration');

  await pressButton(app.user, 'Run again');
  await passTest(app, 'vibration');
  await advanceTime(3000);

  const reports = await readSavedReports(app);
  expect(reports.map(({ kind }) => kind).sort()).toEqual(['full', 'single']);
});

it('opens the Paywall when a free user runs a Pro test again', async () => {
  const { user } = await renderHistory('Camera');

  await pressButton(user, 'Run again');

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

it('drops a damaged report and keeps the others', async () => {
  const damaged = buildScreenFailure();

  await renderHistory('Screen', {
    reports: [damaged],
    files: { [`reports/${damaged.id}.json`]: '{' },
  });

  expect(getRowLabels()).toEqual([expect.stringContaining('Open Latest')]);
});

it('reads one page of 1,000 reports, and the next on scrolling to the end', async () => {
  const reports = Array.from({ length: 999 }, (_, index) =>
    buildReport({ ageDays: 999 - index, plannedTestIds: ['vibration'] }),
  );
  const { user, services } = await renderReportDetail(buildReport(), { reports });
  const readText = jest.spyOn(services.files, 'readText');

  await pressButton(user, 'Vibration');
  // The tenth is the open report, which is cached.
  expect(readText).toHaveBeenCalledTimes(9);
  expect(screen.getByText('1000 passed, 0 failed, 0 skipped')).toBeOnTheScreen();

  fireEvent(screen.getByText('Every result'), 'endReached');
  await advanceTime(0);

  expect(readText).toHaveBeenCalledTimes(19);
});
