import { test, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import { openApp, openTab, tapButton, updatePhone } from '../support/app';
import { captureBriefState, captureState } from '../support/captureState';
import { openHardwareTest, openInFullCheck } from '../support/runner';

async function startTest(page: Page, title: string, overrides: Scenario = {}) {
  await page.clock.install();
  await openApp(page, 'pro', overrides);
  await openHardwareTest(page, title);
  await tapButton(page, 'Start');
}

test('tests tab for a free user', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await openTab(page, 'Tests');
  await captureState(page, 'tests-free');
  for (let runCount = 0; runCount < 3; runCount += 1) {
    await openHardwareTest(page, 'Vibration');
    await tapButton(page, 'Start');
    await page.getByText('Vibrating…').waitFor();
    await tapButton(page, 'Close');
    await tapButton(page, 'Stop');
  }
  await captureState(page, 'tests-no-runs-left');
});

test('tests tab for a Pro user', async ({ page }) => {
  await openApp(page, 'pro-with-reports');
  await openTab(page, 'Tests');
  await captureState(page, 'tests-pro');
});

test('note, pause, exit and pass', async ({ page }) => {
  await page.clock.install();
  await openApp(page, 'pro');
  await openInFullCheck(page, 'Vibration');
  await tapButton(page, 'Start');
  await tapButton(page, 'Add note');
  await page.getByRole('textbox').fill('Weaker than it used to be.');
  await captureState(page, 'runner-note');
  await tapButton(page, 'Done');
  await updatePhone(page, { lifecycleState: 'background' });
  await updatePhone(page, { lifecycleState: 'active' });
  await captureState(page, 'runner-paused');
  await tapButton(page, 'Close');
  await captureState(page, 'runner-exit');
  await tapButton(page, 'Keep testing');
  await tapButton(page, 'Resume');
  await tapButton(page, 'Pass');
  await captureBriefState(page, 'runner-passed');
});

test('permission denied', async ({ page }) => {
  await startTest(page, 'Camera', { cameraPermission: 'denied' });
  await page.getByText('Open Settings').waitFor();
  await captureState(page, 'runner-permission-denied');
});

test('unsupported', async ({ page }) => {
  await startTest(page, 'Flashlight', { hasTorch: false });
  await captureBriefState(page, 'runner-unsupported');
});

test('hardware error', async ({ page }) => {
  await startTest(page, 'Microphone', { hardwareBehavior: 'throwing' });
  await page.getByText('The test could not run').waitFor();
  await captureState(page, 'runner-error');
});

test('proximity timeout on Android', async ({ page }) => {
  await startTest(page, 'Proximity', { platform: 'android' });
  await page.clock.fastForward(15_000);
  await page.getByText('Record as not supported').waitFor();
  await captureState(page, 'proximity-timeout-android');
});
