import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../test-support/interactions';
import { renderApp } from '../../test-support/renderApp';

it('shows the recovery screen when stored data cannot be opened', async () => {
  await renderApp({ isStorageUnreadable: true });

  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
});

it('starts after Try again once stored data can be opened', async () => {
  const { user, updatePhone } = await renderApp({ isStorageUnreadable: true });
  await updatePhone({ isStorageUnreadable: false });

  await pressButton(user, 'Try again');
  await openTab(user, 'Tests');

  expect(screen.getByRole('heading', { name: 'Tests' })).toBeOnTheScreen();
});

it('deletes recordings that an earlier launch left behind', async () => {
  const { phone } = await renderApp({ recordingFileCount: 2 });

  expect(phone.get().recordingFileCount).toBe(0);
});
