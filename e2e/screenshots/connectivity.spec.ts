import { test } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import { openApp, tapButton } from '../support/app';
import { captureState } from '../support/captureState';

const STATES: Record<string, Scenario> = {
  'not-asked': {},
  wifi: { requestedPermissions: ['location', 'bluetooth'] },
  'cellular-vpn': {
    requestedPermissions: ['bluetooth'],
    wifiConnected: false,
    cellularConnected: true,
    vpnActive: true,
  },
  offline: {
    platform: 'android',
    wifiConnected: false,
    cellularPresent: null,
    bluetoothState: 'off',
    airplaneModeGuess: true,
  },
  'no-internet': {
    platform: 'android',
    requestedPermissions: ['location'],
    wifiName: 'Harbour Lane Guest House Floor 2',
    internetReachable: false,
  },
  'bluetooth-unauthorized': {
    wifiConnected: false,
    cellularConnected: true,
    requestedPermissions: ['bluetooth'],
    bluetoothPermission: 'denied',
  },
};

const HIDDEN_NAME_STATES: Record<string, Scenario> = {
  'name-denied': { locationPermission: 'denied' },
  'name-still-hidden': { wifiName: null },
};

for (const [stateName, overrides] of Object.entries({ ...STATES, ...HIDDEN_NAME_STATES })) {
  test(stateName, async ({ page }) => {
    await openApp(page, 'fresh-install', overrides);
    await tapButton(page, /Connectivity/);
    if (stateName in HIDDEN_NAME_STATES) {
      await tapButton(page, 'Show network name');
      await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    }
    await captureState(page, `connectivity-${stateName}`);
  });
}

test('read failed', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await page.evaluate(() => {
    const connectivity = window.simulation?.services.connectivity;
    if (connectivity) connectivity.getState = () => Promise.reject(new Error('getState rejected'));
  });
  await tapButton(page, /Connectivity/);
  await captureState(page, 'connectivity-read-failed');
});
