import { test } from '@playwright/test';

import { openApp, tapButton } from '../support/app';
import { captureState } from '../support/captureState';
import { openHardwareTest } from '../support/runner';

test('data could not be opened', async ({ page }) => {
  await openApp(page, 'fresh-install', { isStorageUnreadable: true });
  await captureState(page, 'launch-data-unreadable');
});

test('unexpected error', async ({ page }) => {
  await openApp(page, 'pro');
  await page.evaluate(() => {
    if (!window.simulation) return;
    window.simulation.services.camera.Preview = () => {
      throw new Error('Simulated render error');
    };
  });
  await openHardwareTest(page, 'Camera');
  await tapButton(page, 'Start');
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'launch-unexpected-error');
});
