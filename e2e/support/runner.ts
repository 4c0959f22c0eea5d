import type { Page } from '@playwright/test';

import { TEST_DEFINITIONS, TEST_IDS, type TestId } from '../../src/domain/testDefinitions';
import {
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  SCREEN_COLOR_NAMES,
} from '../../src/domain/testParameters';
import { dragFinger, openTab, tapButton, updatePhone } from './app';

export async function openHardwareTest(page: Page, title: string) {
  await openTab(page, 'Tests');
  await page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .tap();
}

export async function passColors(page: Page) {
  for (let index = 0; index < SCREEN_COLOR_NAMES.length; index += 1) {
    await page.getByRole('button', { name: 'Next colour' }).tap({ position: { x: 8, y: 250 } });
  }
}

/** Drags one finger over the first `cellCount` cells. */
export async function fillGrid(page: Page, cellCount = GRID_CELL_COUNT) {
  const box = await page.getByLabel('Touch grid').boundingBox();
  if (!box) throw new Error('The touch grid is not visible');
  const points = Array.from({ length: cellCount }, (_, index) => ({
    x: (((index % GRID_COLUMN_COUNT) + 0.5) * box.width) / GRID_COLUMN_COUNT,
    y: ((Math.floor(index / GRID_COLUMN_COUNT) + 0.5) * box.height) / GRID_ROW_COUNT,
  }));
  await dragFinger(page, points);
}

export async function waitForSpokenDigits(page: Page) {
  await page.getByText('Type the digits').waitFor();
  return page.evaluate(() => window.simulation?.phone.get().playedClips.slice(-3) ?? []);
}

const tapPass = (page: Page) => tapButton(page, 'Pass');

const PASS_ACTIONS: Record<TestId, (page: Page) => Promise<void>> = {
  screen: async (page) => {
    await passColors(page);
    await fillGrid(page);
  },
  speaker: async (page) => {
    for (const digit of await waitForSpokenDigits(page)) await tapButton(page, digit);
  },
  microphone: tapPass,
  vibration: tapPass,
  camera: async (page) => {
    await tapPass(page);
    await tapPass(page);
  },
  flashlight: tapPass,
  motion: async (page) => {
    await updatePhone(page, { forwardTiltDeg: 52, sidewaysTiltDeg: 0 });
    await page.getByText('Now tilt it sideways').waitFor();
    await updatePhone(page, { forwardTiltDeg: 0, sidewaysTiltDeg: 58 });
  },
  proximity: async (page) => {
    await page.getByText('Far', { exact: true }).waitFor();
    await updatePhone(page, { isCovered: true });
    await updatePhone(page, { isCovered: false });
  },
};

/** From a test's instruction until its "Passed" step. */
export async function passTest(page: Page, testId: TestId) {
  await tapButton(page, 'Start');
  await PASS_ACTIONS[testId](page);
}

/** Starts a full check and skips to the instruction of the test called `title`. */
export async function openInFullCheck(page: Page, title: string) {
  await tapButton(page, /Run full check/);
  for (const testId of TEST_IDS) {
    await page
      .getByRole('heading', { name: TEST_DEFINITIONS[testId].title, exact: true })
      .waitFor();
    if (TEST_DEFINITIONS[testId].title === title) return;
    await tapButton(page, 'Skip this test');
  }
}
