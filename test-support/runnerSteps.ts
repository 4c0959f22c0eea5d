import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PhoneState } from '../dev/fakes/fakePhone';
import type { TestId } from '../src/domain/testDefinitions';
import { GRID_COLUMN_COUNT, SCREEN_COLOR_NAMES } from '../src/domain/testParameters';
import { CELL_INDEXES } from '../src/features/hardwareTests/screen/gridGeometry';
import { openTab, pressButton, waitForText, waitUntil } from './interactions';
import { advanceTime, type User } from './renderApp';

/** What the steps need of `renderApp`'s result, so that they can also drive mocked native modules. */
export type RunnerDriver = {
  user: User;
  phone: { get: () => { playedClips: string[] } };
  updatePhone: (changes: Partial<PhoneState>) => Promise<void>;
};

const CELL_SIZE = 50;

/** Opens a test from the Tests tab, and stops at its instruction. */
export async function openHardwareTest(user: User, title: string) {
  await openTab(user, 'Tests');
  await pressButton(user, new RegExp(`^${title}`));
}

export async function startHardwareTest(user: User, title: string) {
  await openHardwareTest(user, title);
  await pressButton(user, 'Start');
}

export async function passColors(user: User) {
  for (let index = 0; index < SCREEN_COLOR_NAMES.length; index += 1) {
    await pressButton(user, 'Next colour');
  }
}

/** Sends one touch event in which a finger is on each of the cells. */
export function touchCells(cellIndexes: number[]) {
  const grid = screen.getByLabelText('Touch grid');
  fireEvent(grid, 'layout', {
    nativeEvent: { layout: { width: 8 * CELL_SIZE, height: 14 * CELL_SIZE } },
  });
  const touches = cellIndexes.map((cellIndex) => ({
    pageX: ((cellIndex % GRID_COLUMN_COUNT) + 0.5) * CELL_SIZE,
    pageY: (Math.floor(cellIndex / GRID_COLUMN_COUNT) + 0.5) * CELL_SIZE,
  }));
  act(() =>
    fireEvent(grid, 'responderMove', { nativeEvent: { touches, changedTouches: touches } }),
  );
}

export async function waitForSpokenDigits({ phone }: RunnerDriver) {
  await waitForText('Type the digits');
  return phone.get().playedClips.slice(-3);
}

export async function typeDigits(user: User, digits: string[]) {
  for (const digit of digits) await user.press(screen.getByRole('button', { name: digit }));
  await advanceTime(0);
}

const pressPass = ({ user }: RunnerDriver) => pressButton(user, 'Pass');

const PASS_ACTIONS: Record<TestId, (app: RunnerDriver) => Promise<void>> = {
  screen: async ({ user }) => {
    await passColors(user);
    touchCells(CELL_INDEXES);
  },
  speaker: async (app) => typeDigits(app.user, await waitForSpokenDigits(app)),
  microphone: pressPass,
  vibration: pressPass,
  camera: async (app) => {
    await pressPass(app);
    await pressPass(app);
  },
  flashlight: pressPass,
  motion: async ({ updatePhone }) => {
    await updatePhone({ forwardTiltDeg: 60, sidewaysTiltDeg: 0 });
    await waitForText('Now tilt it sideways');
    await updatePhone({ forwardTiltDeg: 0, sidewaysTiltDeg: 60 });
  },
  proximity: async ({ updatePhone }) => {
    await waitForText('Far');
    await updatePhone({ isCovered: true });
    await updatePhone({ isCovered: false });
  },
};

/** Completes a started live action, and stops at "Passed". */
export async function passLiveAction(app: RunnerDriver, testId: TestId) {
  await PASS_ACTIONS[testId](app);
  await waitUntil(isShowingPassed);
}

function isShowingPassed() {
  return screen.queryByRole('heading', { name: 'Passed' }) !== null;
}

/** From a test's instruction to the next instruction, or to the report. */
export async function passTest(app: RunnerDriver, testId: TestId) {
  await pressButton(app.user, 'Start');
  await passLiveAction(app, testId);
  await waitUntil(() => !isShowingPassed());
  await advanceTime(0);
}

/** From any tab to the report of a passed Vibration test. */
export async function runVibrationTest(app: RunnerDriver) {
  await openHardwareTest(app.user, 'Vibration');
  await passTest(app, 'vibration');
}

/** From the Vibration instruction to the next instruction, or to the report. */
export async function failVibrationTest({ user }: RunnerDriver) {
  await pressButton(user, 'Start');
  await pressButton(user, 'Fail');
  await pressButton(user, /Finish and see report|Next test/);
}
