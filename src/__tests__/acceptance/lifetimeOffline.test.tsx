import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../test-support/interactions';
import { OFFLINE_STORE, shiftClockInBackground } from '../../../test-support/proSteps';
import { renderApp } from '../../../test-support/renderApp';
import { MS_PER_DAY } from '../../utils/dates';

it.each([8, 3650])('keeps a cached lifetime purchase after %i days offline', async (dayCount) => {
  const app = await renderApp({ plan: 'lifetime', store: OFFLINE_STORE });

  await shiftClockInBackground(app, dayCount * MS_PER_DAY);
  await app.restartApp();

  await openTab(app.user, 'Settings');
  expect(screen.getByText('Onceover Pro')).toBeOnTheScreen();
  await openTab(app.user, 'Dashboard');
  await pressButton(app.user, /Run full check/);
  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
});
