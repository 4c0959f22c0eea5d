import { screen } from '@testing-library/react-native';

import { pressButton, waitForText } from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import { readSavedReports } from '../../../../test-support/savedReports';
import { TEST_IDS } from '../../../domain/testDefinitions';

/** Skips to the Camera test, whose preview throws while it renders. */
async function crashDuringFullCheck() {
  const app = await renderApp({ plan: 'lifetime' });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  app.services.camera.Preview = () => {
    throw new Error('Simulated render error');
  };
  await pressButton(app.user, /Run full check/);
  for (let count = 0; count < TEST_IDS.indexOf('camera'); count += 1) {
    await pressButton(app.user, 'Skip this test');
  }
  await pressButton(app.user, 'Start');
  await waitForText('Something went wrong');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('blames the app, not the phone, for a render error', async () => {
  await crashDuringFullCheck();

  expect(screen.getByText(/a fault in Onceover, not in your phone/)).toBeOnTheScreen();
});

it('releases the hardware', async () => {
  const { phone } = await crashDuringFullCheck();

  expect(phone.get().heldResources).toEqual([]);
});

it('recovers the results of the interrupted run on Try again', async () => {
  const app = await crashDuringFullCheck();

  await pressButton(app.user, 'Try again');
  await advanceTime(500);

  expect(await readSavedReports(app)).toMatchObject([{ skipped: 4, overall: 'incomplete' }]);
});
