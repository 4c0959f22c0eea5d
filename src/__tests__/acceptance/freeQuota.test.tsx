import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test-support/interactions';
import { PAYWALL_TITLE, shiftClockInBackground } from '../../../test-support/proSteps';
import { renderApp } from '../../../test-support/renderApp';
import { openHardwareTest, runVibrationTest } from '../../../test-support/runnerSteps';
import { MS_PER_DAY } from '../../utils/dates';

it('opens the Paywall on the fourth run of a day, and runs again after the date changes', async () => {
  const app = await renderApp();
  for (let runIndex = 0; runIndex < 3; runIndex += 1) {
    await runVibrationTest(app);
    await app.restartApp();
  }

  await openHardwareTest(app.user, 'Vibration');
  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('You have used today’s 3 free runs.')).toBeOnTheScreen();
  await pressButton(app.user, 'Close');
  expect(screen.getByText('0 of 3 runs left today')).toBeOnTheScreen();

  await shiftClockInBackground(app, MS_PER_DAY);
  expect(screen.getByText('3 of 3 runs left today')).toBeOnTheScreen();
  await pressButton(app.user, /^Vibration/);
  await pressButton(app.user, 'Start');
  await pressButton(app.user, 'Pass');
  expect(screen.getByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
});
