import { screen } from '@testing-library/react-native';

import { prepareScenario } from '../../../../dev/prepareScenario';
import { buildReport } from '../../../../dev/sampleReports';
import { openTab, pressButton } from '../../../../test-support/interactions';
import { launchApp, PLATFORM } from '../../../../test-support/renderApp';
import { getCardTitles, renderReportsTab } from '../../../../test-support/reportListSteps';
import { buildNumberedReports } from '../../../../test-support/reportStore';

it('offers a full check when there are no reports', async () => {
  await renderReportsTab();

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Run full check' })).toBeOnTheScreen();
});

it('lists reports newest first under one heading per month', async () => {
  const reports = [20, 15, 2].map((ageDays) => buildReport({ ageDays, title: `Age ${ageDays}` }));

  await renderReportsTab({ reports });

  expect(getCardTitles()).toEqual(['Age 2', 'Age 15', 'Age 20']);
  expect(screen.getAllByRole('heading', { name: 'January 2027' })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: 'December 2026' })).toHaveLength(1);
});

it('states the verdict, scope, date and counts of a report', async () => {
  const report = buildReport({
    title: 'For sale',
    results: { screen: 'failed', camera: 'skipped' },
  });

  await renderReportsTab({ reports: [report] });

  const name = 'For sale. Issues found. Full check, 10 Jan, 09:32. 6 passed, 1 failed, 1 skipped';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('names the scope of partial runs', async () => {
  await renderReportsTab({
    reports: [
      buildReport({ plannedTestIds: ['vibration'] }),
      buildReport({ kind: 'rerun', plannedTestIds: ['speaker'] }),
      buildReport({ kind: 'rerun', plannedTestIds: ['speaker', 'camera'] }),
    ],
  });

  for (const scope of ['Vibration test', 'Speaker re-run', 'Re-run of 2 tests']) {
    expect(screen.getByText(`${scope}, 10 Jan, 09:32`)).toBeOnTheScreen();
  }
});

it('renders only the first rows of a long list', async () => {
  await renderReportsTab({ reports: buildNumberedReports(100) });

  expect(getCardTitles()[0]).toBe('Report 100');
  expect(getCardTitles().length).toBeLessThan(30);
});

it('counts unreadable files in a notice above the other reports', async () => {
  await renderReportsTab({
    reports: buildNumberedReports(1),
    files: { 'reports/empty.json': '', 'reports/newer.json': '{"schemaVersion":2}' },
  });

  expect(screen.getByText('2 reports could not be opened')).toBeOnTheScreen();
  expect(getCardTitles()).toEqual(['Report 1']);
});

describe('when the reports directory', () => {
  async function prepareListing() {
    const { services } = await prepareScenario(PLATFORM, { reports: buildNumberedReports(1) });
    return { services, listFileNames: jest.spyOn(services.files, 'listFileNames') };
  }

  it('is slow to list, the Dashboard does not wait', async () => {
    const { services, listFileNames } = await prepareListing();
    listFileNames.mockReturnValue(new Promise(() => undefined));

    await launchApp(services);

    expect(screen.getByRole('button', { name: /Run full check/ })).toBeOnTheScreen();
  });

  it('cannot be listed, Try again loads it', async () => {
    const { services, listFileNames } = await prepareListing();
    listFileNames.mockRejectedValue(new Error('I/O error'));
    const user = await launchApp(services);
    await openTab(user, 'Reports');
    listFileNames.mockRestore();

    await pressButton(user, 'Try again');

    expect(getCardTitles()).toEqual(['Report 1']);
  });
});
