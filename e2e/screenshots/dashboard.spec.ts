import { test } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import { openApp } from '../support/app';
import { captureState } from '../support/captureState';

const PRO_STATES: Record<string, Scenario> = {
  charging: {},
  full: { batteryLevel: 1, batteryState: 'full' },
  'low-battery': { batteryLevel: 0.1, batteryState: 'unplugged' },
  'low-power': { batteryLevel: 0.45, batteryState: 'unplugged', lowPower: true },
  'not-charging': { platform: 'android', model: 'Samsung SM-S928B', batteryState: 'not_charging' },
  unavailable: {
    model: 'iPhone (iPhone19,1)',
    batteryLevel: null,
    batteryState: 'unknown',
    storageFreeBytes: null,
    ramTotalBytes: null,
  },
};

for (const [stateName, overrides] of Object.entries(PRO_STATES)) {
  test(stateName, async ({ page }) => {
    await openApp(page, 'pro-with-reports', overrides);
    await captureState(page, `dashboard-${stateName}`);
  });
}

test('free, with no report yet', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await captureState(page, 'dashboard-free');
});

test('loading', async ({ page }) => {
  await page.addInitScript(() => {
    let simulation: Window['simulation'];
    // The Dashboard reads at launch, so the stub has to be in place before the first render.
    Object.defineProperty(window, 'simulation', {
      get: () => simulation,
      set: (value: NonNullable<Window['simulation']>) => {
        value.services.deviceInfo.getSnapshot = () => new Promise(() => undefined);
        value.services.connectivity.getState = () => new Promise(() => undefined);
        simulation = value;
      },
    });
  });
  await openApp(page, 'fresh-install');
  await captureState(page, 'dashboard-loading');
});
