import { screen } from '@testing-library/react-native';

import { buildTypicalReport } from '../../../../dev/sampleDetailReports';
import { buildReport } from '../../../../dev/sampleReports';
import { openTab, pressButton } from '../../../../test-support/interactions';
import { renderApp } from '../../../../test-support/renderApp';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';

const buildRerun = (parentReportId: string) =>
  buildReport({ title: 'Second try', kind: 'rerun', parentReportId, plannedTestIds: ['screen'] });

it('shows the summary, the evidence, the notes and the snapshot', async () => {
  await renderReportDetail(buildTypicalReport('ios'));

  for (const text of [
    'Issues found',
    '6 passed, 1 failed, 1 skipped',
    'Full check, 8 of 8 tests',
    'Ended by tester, 41 s',
    '107 of 112 squares touched',
    'Right edge, under the crack.',
    'Small crack at the lower right. Always kept in a case.',
    'iPhone 15 Pro',
    'About 80%, charging',
    'Wi-Fi, Bluetooth on',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Map of the screen with 5 untouched squares')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sound level during the recording')).toBeOnTheScreen();
});

it('shows a test that never ran, without a note control', async () => {
  const report = buildReport({ plannedTestIds: ['screen'] });

  await renderReportDetail({ ...report, plannedTestIds: ['screen', 'speaker'] });

  expect(screen.getByText('Not run')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Speaker note' })).toBeNull();
});

it('offers no re-run when no test failed', async () => {
  await renderReportDetail(buildReport({ results: { camera: 'skipped' } }));

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Re-run failed tests' })).toBeNull();
});

it('links a re-run to its parent, and the parent back to the re-run', async () => {
  const parent = buildTypicalReport('ios');
  const { user } = await renderReportDetail(buildRerun(parent.id), { reports: [parent] });

  await pressButton(user, /Before selling/);
  expect(screen.getByText('6 passed, 1 failed, 1 skipped')).toBeOnTheScreen();

  await pressButton(user, /Second try/);
  expect(screen.getByText('Re-run, 1 of 8 tests')).toBeOnTheScreen();
});

it('opens a re-run whose parent was deleted, without a link', async () => {
  await renderReportDetail(buildRerun(crypto.randomUUID()));

  expect(screen.getByText('Re-run, 1 of 8 tests')).toBeOnTheScreen();
  expect(screen.queryByText('Re-run of')).toBeNull();
});

it('returns to Reports after Delete, where Undo restores the report', async () => {
  const { user } = await renderReportDetail(buildReport({ title: 'Day one' }));

  await pressButton(user, 'Delete report');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();

  await pressButton(user, 'Undo');
  expect(screen.getByRole('button', { name: /^Day one/ })).toBeOnTheScreen();
});

it('says so when the file of a listed report is gone', async () => {
  const { user, services } = await renderApp({ reports: [buildReport({ title: 'Day one' })] });
  await openTab(user, 'Reports');
  services.files.textByPath.clear();

  await pressButton(user, /^Day one/);
  expect(screen.getByText('Report not available')).toBeOnTheScreen();

  await pressButton(user, 'See all reports');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});
