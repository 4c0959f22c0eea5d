import { screen } from '@testing-library/react-native';

import { openTab } from '../../../test-support/interactions';
import { PLATFORM, renderApp } from '../../../test-support/renderApp';

it('has no reports', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Reports');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

it('opens on the Dashboard with the model, battery level and charging state', async () => {
  await renderApp({ batteryLevel: 0.65, batteryState: 'unplugged' });

  const expectedModel = PLATFORM === 'ios' ? 'iPhone 15 Pro' : 'Google Pixel 8';
  expect(screen.getByText(expectedModel)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Battery: 65%' })).toBeOnTheScreen();
  expect(screen.getByText('Unplugged')).toBeOnTheScreen();
});

it('shows the new charging state as soon as the phone is plugged in', async () => {
  const { updatePhone } = await renderApp({ batteryState: 'unplugged' });

  await updatePhone({ batteryState: 'charging' });

  expect(screen.getByText('Charging')).toBeOnTheScreen();
  expect(screen.queryByText('Unplugged')).not.toBeOnTheScreen();
});
