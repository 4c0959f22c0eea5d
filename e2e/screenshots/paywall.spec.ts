import { expect, test, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/utils/dates';
import { openApp, openTab, tapButton, updatePhone, updateStore } from '../support/app';
import { captureState } from '../support/captureState';

async function openPaywall(page: Page, overrides: Scenario = {}) {
  await openApp(page, 'fresh-install', overrides);
  await tapButton(page, /Run full check/);
  await expect(page.getByText('Check everything with Pro')).toBeVisible();
}

/** Holds a state that would end by itself before every variant is captured. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}

test.beforeEach(({ page }) => page.clock.install());

test('loading prices', async ({ page }) => {
  await openPaywall(page, { store: { latencyMs: MS_PER_MINUTE } });
  await pauseClock(page);
  await captureState(page, 'paywall-loading');
});

test('ready', async ({ page }) => {
  await openPaywall(page);
  await captureState(page, 'paywall-ready');
});

test('long prices', async ({ page }) => {
  await openPaywall(page, { store: { currency: 'IDR' } });
  await page.getByRole('radio', { name: /Lifetime/ }).tap();
  await captureState(page, 'paywall-long-prices');
});

test('buying', async ({ page }) => {
  await openPaywall(page);
  await pauseClock(page);
  await updateStore(page, { latencyMs: MS_PER_MINUTE });
  await tapButton(page, 'Buy');
  await captureState(page, 'paywall-buying');
});

test('store unavailable', async ({ page }) => {
  await openPaywall(page, { store: { behavior: 'unavailable' } });
  await captureState(page, 'paywall-unavailable');
});

test('nothing to restore', async ({ page }) => {
  await openPaywall(page);
  await tapButton(page, 'Restore purchases');
  await captureState(page, 'paywall-nothing-to-restore');
});

test('purchased', async ({ page }) => {
  await openPaywall(page);
  await pauseClock(page);
  await tapButton(page, 'Buy');
  await captureState(page, 'paywall-purchased');
});

test('subscription paused', async ({ page }) => {
  await openApp(page, 'fresh-install', { plan: 'yearly', store: { behavior: 'unavailable' } });
  await updatePhone(page, { clockOffsetMs: 8 * MS_PER_DAY });
  await tapButton(page, /Run full check/);
  await captureState(page, 'paywall-paused');
  await tapButton(page, 'Close');
  await openTab(page, 'Tests');
  await captureState(page, 'tests-paused');
});
