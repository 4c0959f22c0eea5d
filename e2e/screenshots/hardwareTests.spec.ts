import { test, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import { openApp, tapButton, updatePhone } from '../support/app';
import { captureBriefState, captureState } from '../support/captureState';
import { fillGrid, openInFullCheck, passColors, waitForSpokenDigits } from '../support/runner';

async function captureInstructionAndStart(page: Page, title: string, overrides: Scenario = {}) {
  await page.clock.install();
  await openApp(page, 'pro', overrides);
  await openInFullCheck(page, title);
  await captureState(page, `${title.toLowerCase()}-instruction`);
  await tapButton(page, 'Start');
}

async function captureQuestion(page: Page, testName: string) {
  await page.getByRole('button', { name: 'Pass', disabled: false }).waitFor();
  await captureState(page, `${testName}-question`);
}

test('screen', async ({ page }) => {
  await captureInstructionAndStart(page, 'Screen');
  await page.getByText('I see a defect').waitFor();
  await captureState(page, 'screen-colour');
  await passColors(page);
  await page.getByText('Can’t finish').waitFor();
  await captureState(page, 'screen-grid-empty');
  await fillGrid(page, 61);
  await page.getByText('Can’t finish').waitFor();
  await captureState(page, 'screen-grid');
  await tapButton(page, 'Can’t finish');
  await captureState(page, 'screen-failed');
});

test('speaker', async ({ page }) => {
  await captureInstructionAndStart(page, 'Speaker', { volume: 0.2 });
  await tapButton(page, 'I can’t hear it');
  await captureState(page, 'speaker-volume-too-low');
  await updatePhone(page, { volume: 0.8 });
  await tapButton(page, 'Replay');
  const digits = await waitForSpokenDigits(page);
  for (const digit of digits.slice(0, 2)) await tapButton(page, digit);
  await captureState(page, 'speaker-live');
  await tapButton(page, digits[2] === '0' ? '1' : '0');
  await captureBriefState(page, 'speaker-mismatch');
  await updatePhone(page, { isHeadsetConnected: true });
  await page.getByText('Headphones are connected').waitFor();
  await captureState(page, 'speaker-headphones');
});

test('microphone', async ({ page }) => {
  await captureInstructionAndStart(page, 'Microphone');
  await page.getByText(/^[12] s left/).waitFor();
  await captureBriefState(page, 'microphone-live');
  await page.getByText('Now listen').waitFor();
  await captureBriefState(page, 'microphone-playback');
  await captureQuestion(page, 'microphone');
  await updatePhone(page, { volume: 0.1 });
  await page.getByText('Volume is at 10%').waitFor();
  await captureState(page, 'microphone-low-volume');
});

test('vibration', async ({ page }) => {
  await captureInstructionAndStart(page, 'Vibration');
  await captureBriefState(page, 'vibration-live');
  await captureQuestion(page, 'vibration');
});

test('camera', async ({ page }) => {
  await captureInstructionAndStart(page, 'Camera');
  await captureQuestion(page, 'camera-back');
  await tapButton(page, 'Pass');
  await captureQuestion(page, 'camera-front');
  await updatePhone(page, { hardwareBehavior: 'throwing' });
  await tapButton(page, 'Fail');
  await tapButton(page, 'Retry');
  await page.getByText('It did not start').waitFor();
  await captureState(page, 'camera-error');
});

test('flashlight', async ({ page }) => {
  await captureInstructionAndStart(page, 'Flashlight');
  await page.getByText(/^Flash \d of 3/).waitFor();
  await captureBriefState(page, 'flashlight-live');
  await captureQuestion(page, 'flashlight');
});

test('motion', async ({ page }) => {
  await captureInstructionAndStart(page, 'Motion', { forwardTiltDeg: 52 });
  await page.getByText('Now tilt it sideways').waitFor();
  await updatePhone(page, { forwardTiltDeg: -4, sidewaysTiltDeg: 31 });
  await captureBriefState(page, 'motion-live');
});

test('proximity', async ({ page }) => {
  await captureInstructionAndStart(page, 'Proximity');
  await captureBriefState(page, 'proximity-live');
  await page.clock.fastForward(15_000);
  await page.getByText('Before you trust this result').waitFor();
  await captureState(page, 'proximity-timeout');
});
