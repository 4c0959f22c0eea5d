import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openTab } from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import {
  failVibrationTest,
  openHardwareTest,
  passColors,
  startHardwareTest,
} from '../../../../test-support/runnerSteps';
import { readSavedReports } from '../../../../test-support/savedReports';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

afterEach(() => jest.restoreAllMocks());

async function pressBack() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  act(() => void [...backListeners].reverse().some((listener) => listener(event)));
  await advanceTime(0);
}

it('leaves an unstarted run without a question', async () => {
  const { user } = await renderApp();
  await openHardwareTest(user, 'Vibration');

  await pressBack();

  expect(screen.getByText('3 of 3 runs left today')).toBeOnTheScreen();
});

it('asks before it ends a live action', async () => {
  const { user } = await renderApp();
  await startHardwareTest(user, 'Vibration');

  await pressBack();

  expect(screen.getByText('Stop testing?')).toBeOnTheScreen();
});

it('reaches Skip from the touch grid', async () => {
  const { user } = await renderApp();
  await startHardwareTest(user, 'Screen');
  await passColors(user);

  await pressBack();

  expect(screen.getByRole('button', { name: 'Skip this test' })).toBeOnTheScreen();
});

it('returns to the tabs, and still saves, while the report is being written', async () => {
  const app = await renderApp();
  await openHardwareTest(app.user, 'Vibration');
  const { writeText } = app.services.files;
  jest.spyOn(app.services.files, 'writeText').mockImplementation(async (path, text) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    return writeText(path, text);
  });
  await failVibrationTest(app);

  await pressBack();
  await advanceTime(5000);

  await openTab(app.user, 'Reports');
  expect(await readSavedReports(app)).toMatchObject([{ failed: 1 }]);
});
