import { test } from '@playwright/test';

import { openApp, tapButton, updatePhone } from '../support/app';
import { captureState } from '../support/captureState';

test('live, with proximity off and on', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await tapButton(page, /Sensors/);
  await page.waitForTimeout(4000);
  await captureState(page, 'sensors-proximity-off');

  await tapButton(page, 'Start proximity');
  await page.evaluate(() => {
    setInterval(() => {
      const timeSec = performance.now() / 1000;
      window.simulation?.phone.update({
        forwardTiltDeg: 25 + 25 * Math.sin(2.3 * timeSec),
        sidewaysTiltDeg: 35 * Math.sin(3.1 * timeSec),
        isCovered: timeSec % 2.2 < 0.7,
      });
    }, 25);
  });
  await page.waitForTimeout(4000);
  await captureState(page, 'sensors-live');
});

test('waiting, then no readings', async ({ page }) => {
  await page.clock.install();
  await openApp(page, 'fresh-install', { platform: 'android' });
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapButton(page, /Sensors/);
  await updatePhone(page, { hasAccelerometer: false, hasGyroscope: false });
  await page.clock.runFor(500);
  await captureState(page, 'sensors-waiting');

  await page.clock.resume();
  await page.getByText('No readings').first().waitFor();
  await captureState(page, 'sensors-no-readings');
});

test('sensor missing and sensor error', async ({ page }) => {
  await openApp(page, 'fresh-install', { hasGyroscope: false });
  await tapButton(page, /Sensors/);
  await page.getByText('Not found').waitFor();
  await updatePhone(page, { hardwareBehavior: 'throwing' });
  await tapButton(page, 'Start proximity');
  await captureState(page, 'sensors-missing-and-error');
});
