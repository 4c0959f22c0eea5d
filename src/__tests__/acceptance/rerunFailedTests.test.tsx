import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../dev/prepareScenario';
import { buildReport } from '../../../dev/sampleReports';
import { pressButton, waitForText } from '../../../test-support/interactions';
import { renderReportDetail } from '../../../test-support/reportDetailSteps';
import { passTest } from '../../../test-support/runnerSteps';
import { readSavedReports } from '../../../test-support/savedReports';

async function openReportWithTwoFailures(scenario: Scenario) {
  const parent = buildReport({
    title: 'After the drop',
    results: { vibration: 'failed', camera: 'skipped', proximity: 'failed' },
  });
  return { parent, app: await renderReportDetail(parent, scenario) };
}

it('creates a re-run report of only the failed tests, and leaves the original file unchanged', async () => {
  const { parent, app } = await openReportWithTwoFailures({ plan: 'lifetime' });
  const readParentFile = () => app.services.files.readText(`reports/${parent.id}.json`);
  const originalFile = await readParentFile();
  await app.updatePhone({ batteryLevel: 0.35 });

  await pressButton(app.user, 'Re-run failed tests');
  await passTest(app, 'vibration');
  await passTest(app, 'proximity');

  expect(await waitForText('Re-run, 2 of 8 tests')).toBeOnTheScreen();
  expect(screen.getByText('2 passed, 0 failed, 0 skipped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /After the drop/ })).toBeOnTheScreen();
  expect((await readSavedReports(app)).filter(({ id }) => id !== parent.id)).toMatchObject([
    {
      kind: 'rerun',
      parentReportId: parent.id,
      results: [{ testId: 'vibration' }, { testId: 'proximity' }],
      snapshot: { batteryLevel: 0.35 },
    },
  ]);
  expect(await readParentFile()).toBe(originalFile);
});

it('opens the Paywall for a free user when a failed test is Pro only', async () => {
  const { app } = await openReportWithTwoFailures({});

  await pressButton(app.user, 'Re-run failed tests');

  expect(await waitForText('Restore purchases')).toBeOnTheScreen();
});
