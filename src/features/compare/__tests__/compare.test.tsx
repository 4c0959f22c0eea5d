import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../dev/prepareScenario';
import { buildReport } from '../../../../dev/sampleReports';
import { pressButton } from '../../../../test-support/interactions';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';
import type { Report } from '../../../domain/report';

async function renderCompare(report: Report, reports: Report[], scenario: Scenario = {}) {
  const app = await renderReportDetail(report, { ...scenario, reports });
  await pressButton(app.user, 'Compare');
  return app;
}

const getRowLabels = () =>
  screen.queryAllByLabelText(/^\w+: /).map((row) => row.props['aria-label'] as string);

const buildRerun = (parentReportId: string) =>
  buildReport({ title: 'Retry', kind: 'rerun', parentReportId, plannedTestIds: ['screen'] });

it('lists changes first, with the metric then and now', async () => {
  const plannedTestIds: Report['plannedTestIds'] = [
    'screen',
    'speaker',
    'microphone',
    'vibration',
    'camera',
  ];
  const earlier = buildReport({
    ageDays: 3,
    plannedTestIds,
    results: {
      screen: 'failed',
      speaker: 'skipped',
      vibration: 'failed',
      microphone: { metrics: { peakDb: -13 } },
    },
  });
  const later = buildReport({
    plannedTestIds,
    results: { speaker: 'failed', vibration: 'failed', camera: 'failed' },
  });

  await renderCompare(later, [earlier]);

  expect(getRowLabels()).toEqual([
    'Camera: Now failing. Passed then, failed now',
    'Screen: Now passing. 107 squares then, 112 now',
    'Vibration: Still failing. Failed then, failed now',
    'Microphone: Passed. −13 dBFS then, −11 dBFS now',
    'Speaker: Not compared. Skipped then, failed now',
  ]);
});

it('compares a re-run with its parent by default', async () => {
  const parent = buildReport({ ageDays: 9, title: 'Parent', results: { screen: 'failed' } });

  await renderCompare(buildRerun(parent.id), [parent, buildReport({ ageDays: 1 })]);

  expect(screen.getByRole('button', { name: /^Parent, .*change report$/ })).toBeOnTheScreen();
  expect(getRowLabels()).toContain('Speaker: Not compared. Passed then, not run now');
});

it('compares forward in time when a later report is picked', async () => {
  const later = buildReport({ title: 'Later', results: { vibration: 'failed' } });
  const { user } = await renderCompare(buildReport({ ageDays: 4, title: 'Earlier' }), [later]);
  expect(screen.getByText('No earlier report')).toBeOnTheScreen();

  await pressButton(user, 'Choose a report');
  await pressButton(user, /^Later\./);

  expect(getRowLabels()[0]).toBe('Vibration: Now failing. Passed then, failed now');
});

it('says that nothing changed only when a test was compared', async () => {
  const unrelated = buildReport({ ageDays: 2, title: 'Other', plannedTestIds: ['motion'] });
  const { user } = await renderCompare(buildReport({ plannedTestIds: ['screen'] }), [
    buildReport({ ageDays: 5 }),
    unrelated,
  ]);
  expect(screen.getByText('No result changed')).toBeOnTheScreen();

  await pressButton(user, /change report$/);
  await pressButton(user, /^Other\./);

  expect(screen.getByText('No tests in common')).toBeOnTheScreen();
});

it('offers no picker for the only report', async () => {
  await renderCompare(buildReport(), []);

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a report' })).toBeNull();
});

it('says so when it falls back from a deleted parent', async () => {
  await renderCompare(buildRerun(crypto.randomUUID()), [buildReport({ ageDays: 2 })]);

  expect(screen.getByText('The original report is gone')).toBeOnTheScreen();
  expect(getRowLabels()[0]).toMatch(/^Screen: Passed/);
});

it('explains a deleted parent when no other report exists', async () => {
  await renderCompare(buildRerun(crypto.randomUUID()), []);

  expect(screen.getByText(/no other earlier report has the same tests/)).toBeOnTheScreen();
});

it('reports an unreadable baseline instead of substituting another', async () => {
  const damaged = buildReport({ ageDays: 1 });
  const files = { [`reports/${damaged.id}.json`]: '{' };

  await renderCompare(buildReport(), [buildReport({ ageDays: 5 }), damaged], { files });

  expect(screen.getByText('Can’t read the other report')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a report' })).toBeOnTheScreen();
});

it('opens the picker over 1,000 reports without reading a file or rendering every row', async () => {
  const reports = Array.from({ length: 1000 }, (_, index) =>
    buildReport({ title: 'Old', ageDays: 1000 - index, plannedTestIds: ['vibration'] }),
  );
  const { user, services } = await renderCompare(buildReport(), reports);
  const readText = jest.spyOn(services.files, 'readText');

  await pressButton(user, /change report$/);

  expect(screen.getAllByRole('button', { name: /^Old\./ }).length).toBeLessThan(20);
  expect(readText).not.toHaveBeenCalled();
});
