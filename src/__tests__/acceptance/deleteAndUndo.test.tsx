import { screen } from '@testing-library/react-native';

import { buildReport } from '../../../dev/sampleReports';
import { pressButton } from '../../../test-support/interactions';
import { advanceTime } from '../../../test-support/renderApp';
import {
  deleteBySwipe,
  getCardTitles,
  renderReportsTab,
} from '../../../test-support/reportListSteps';
import { getReportPath } from '../../../test-support/reportStore';

async function deleteMiddleReport() {
  const report = buildReport({ title: 'Middle' });
  const reports = [buildReport({ title: 'First' }), report, buildReport({ title: 'Last' })];
  const app = await renderReportsTab({ reports });
  await deleteBySwipe(app.user, report);
  return { ...app, hasFile: () => app.services.files.textByPath.has(getReportPath(report)) };
}

it('restores a swiped report when Undo is tapped within 5 s', async () => {
  const { user, hasFile } = await deleteMiddleReport();
  expect(getCardTitles()).toEqual(['Last', 'First']);
  await advanceTime(4000);

  await pressButton(user, 'Undo');
  await advanceTime(6000);

  expect(getCardTitles()).toEqual(['Last', 'Middle', 'First']);
  expect(hasFile()).toBe(true);
});

it('deletes the file after 5 s without Undo', async () => {
  const { hasFile } = await deleteMiddleReport();

  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(hasFile()).toBe(false);
});
