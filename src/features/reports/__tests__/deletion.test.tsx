import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '../../../../dev/sampleReports';
import { openTab, pressButton } from '../../../../test-support/interactions';
import { advanceTime } from '../../../../test-support/renderApp';
import {
  deleteBySwipe,
  getCardTitles,
  renderReportsTab,
  swipeCardLeft,
} from '../../../../test-support/reportListSteps';
import { getReportPath } from '../../../../test-support/reportStore';

const first = buildReport({ title: 'First' });
const second = buildReport({ title: 'Second' });

const renderTwoReports = () => renderReportsTab({ reports: [first, second] });

it('deletes with one long swipe', async () => {
  await renderTwoReports();

  await swipeCardLeft(first, 700);

  expect(getCardTitles()).toEqual(['Second']);
});

it('shows no Delete button after a slight swipe', async () => {
  await renderTwoReports();

  await swipeCardLeft(first, 20);

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('closes an open card on a tap instead of opening its report', async () => {
  const { user } = await renderTwoReports();
  await swipeCardLeft(first, 100);

  await pressButton(user, /^First\./);

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(getCardTitles()).toEqual(['Second', 'First']);
});

it('deletes through the accessibility action and announces it', async () => {
  const { phone } = await renderTwoReports();

  fireEvent(screen.getByRole('button', { name: /^First\./ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(getCardTitles()).toEqual(['Second']);
  expect(phone.get().announcements).toContain('Report deleted: First');
});

it('offers Undo after leaving the screen', async () => {
  const { user } = await renderTwoReports();
  await deleteBySwipe(user, first);
  await openTab(user, 'Settings');

  await pressButton(user, 'Undo');

  await openTab(user, 'Reports');
  expect(getCardTitles()).toEqual(['Second', 'First']);
});

it('times and undoes each of several deletions separately', async () => {
  const { user } = await renderTwoReports();
  await deleteBySwipe(user, first);
  await advanceTime(2000);
  await deleteBySwipe(user, second);
  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(2);
  await advanceTime(3000);

  await pressButton(user, 'Undo');

  expect(getCardTitles()).toEqual(['Second']);
});

it('commits a deletion when the app goes to the background', async () => {
  const { user, services, updatePhone } = await renderTwoReports();
  await deleteBySwipe(user, first);

  await updatePhone({ lifecycleState: 'background' });

  expect(services.files.textByPath.has(getReportPath(first))).toBe(false);
});

it('lists the report again and says so when its file cannot be deleted', async () => {
  const { user, services } = await renderTwoReports();
  jest.spyOn(services.files, 'deleteFile').mockRejectedValue(new Error('I/O error'));
  await deleteBySwipe(user, first);

  await advanceTime(5000);

  expect(screen.getByText('Could not delete')).toBeOnTheScreen();
  expect(getCardTitles()).toEqual(['Second', 'First']);
});
