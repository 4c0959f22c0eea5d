import { test, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import type { ScenarioName } from '../../dev/scenarios';
import { MS_PER_DAY } from '../../src/utils/dates';
import { openApp, openTab, tapButton, updatePhone } from '../support/app';
import { captureState } from '../support/captureState';

async function openSettings(page: Page, scenario: ScenarioName, overrides: Scenario = {}) {
  await openApp(page, scenario, overrides);
  await openTab(page, 'Settings');
}

const PLAN_SCENARIOS = {
  free: 'fresh-install',
  subscription: 'pro-with-reports',
  lifetime: 'pro',
} as const;

for (const [stateName, scenario] of Object.entries(PLAN_SCENARIOS)) {
  test(stateName, async ({ page }) => {
    await openSettings(page, scenario);
    await captureState(page, `settings-${stateName}`);
  });
}

test('subscription paused', async ({ page }) => {
  await openSettings(page, 'pro-with-reports', { store: { behavior: 'unavailable' } });
  await updatePhone(page, { lifecycleState: 'background' });
  await updatePhone(page, { clockOffsetMs: 8 * MS_PER_DAY, lifecycleState: 'active' });
  await captureState(page, 'settings-paused');
});

test('restoring', async ({ page }) => {
  await openSettings(page, 'fresh-install', { store: { latencyMs: MS_PER_DAY } });
  await tapButton(page, 'Restore purchases');
  await captureState(page, 'settings-restoring');
});

test('restored', async ({ page }) => {
  await openSettings(page, 'pro');
  await tapButton(page, 'Restore purchases');
  await captureState(page, 'settings-restored');
});

test('could not save', async ({ page }) => {
  await openSettings(page, 'pro', { isDiskFull: true });
  await page.getByRole('radio', { name: 'Text' }).tap();
  await captureState(page, 'settings-could-not-save');
});

test('delete-all confirmation', async ({ page }) => {
  await openSettings(page, 'pro-with-reports');
  await tapButton(page, 'Delete all reports');
  await captureState(page, 'settings-delete-all');
});

test('version', async ({ page }) => {
  await openSettings(page, 'pro');
  // Scrolling in a short window leaves every taller variant at the end of the page too.
  await page.setViewportSize({ width: 320, height: 400 });
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-version');
});

for (const title of ['About', 'Terms', 'Privacy']) {
  test(title, async ({ page }) => {
    await openSettings(page, 'fresh-install');
    await tapButton(page, title);
    await captureState(page, `settings-${title.toLowerCase()}`);
  });
}
