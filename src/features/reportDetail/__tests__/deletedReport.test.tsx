import { screen } from '@testing-library/react-native';

import { buildParentAndRerun } from '../../../../dev/sampleReports';
import { pressButton } from '../../../../test-support/interactions';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';

/** Stacks re-run, parent and re-run again, then deletes the top two, which uncovers the first. */
async function deleteCoveredReport() {
  const { parent, rerun } = buildParentAndRerun();
  const app = await renderReportDetail(rerun, { reports: [parent] });
  await pressButton(app.user, parent.title);
  await pressButton(app.user, rerun.title);
  await pressButton(app.user, 'Delete report');
  await pressButton(app.user, 'Delete report');
  return app;
}

it('accepts no edit of a report that another screen has just deleted', async () => {
  await deleteCoveredReport();

  expect(screen.getByText('Report not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a note' })).toBeNull();
});

it('shows the report again after Undo', async () => {
  const { user } = await deleteCoveredReport();
  const [undoRerunButton] = screen.getAllByRole('button', { name: /^Undo/ });
  if (!undoRerunButton) throw new Error('Expected an Undo button');

  await user.press(undoRerunButton);

  expect(screen.getByText('Re-run, 2 of 8 tests')).toBeOnTheScreen();
});
