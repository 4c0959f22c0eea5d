import { screen, within } from '@testing-library/react-native';

import { buildReport } from '../../../../dev/sampleReports';
import { openTab } from '../../../../test-support/interactions';
import { OFFLINE_STORE, shiftClockInBackground } from '../../../../test-support/proSteps';
import { renderApp } from '../../../../test-support/renderApp';
import { MS_PER_DAY } from '../../../utils/dates';

const getRow = (title: string) => within(screen.getByRole('button', { name: title }));

it('shows each test’s latest result with its date', async () => {
  const reports = [
    buildReport({ ageDays: 9 }),
    buildReport({ ageDays: 2, plannedTestIds: ['speaker'], results: { speaker: 'failed' } }),
  ];
  const { user } = await renderApp({ plan: 'lifetime', reports });

  await openTab(user, 'Tests');

  expect(getRow('Speaker').getByText('Failed')).toBeOnTheScreen();
  expect(getRow('Speaker').getByText('8 Jan')).toBeOnTheScreen();
  expect(getRow('Screen').getByText('1 Jan')).toBeOnTheScreen();
});

it('marks the four pro-only tests for a free user', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Tests');

  expect(screen.getAllByText('Pro')).toHaveLength(4);
});

it('keeps showing the last result of a test that is now locked', async () => {
  const { user } = await renderApp({ reports: [buildReport({ ageDays: 2 })] });

  await openTab(user, 'Tests');

  expect(getRow('Camera').getByText('Passed, 8 Jan')).toBeOnTheScreen();
});

it('shows no quota to a Pro user', async () => {
  const { user } = await renderApp({ plan: 'lifetime' });

  await openTab(user, 'Tests');

  expect(screen.queryByText(/runs left today/)).toBeNull();
});

it('tells a subscriber why the Pro tests are locked', async () => {
  const app = await renderApp({ plan: 'yearly', store: OFFLINE_STORE });
  await shiftClockInBackground(app, 8 * MS_PER_DAY);

  await openTab(app.user, 'Tests');

  expect(screen.getByText('Pro is paused')).toBeOnTheScreen();
});
