import { expect, type Page } from '@playwright/test';

import { createTextScaleCss } from './createTextScaleCss';
import { findFaultyControls } from './findFaultyControls';

const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'small-large-text', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'small-light', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'large-text', phone: REGULAR_PHONE, colorScheme: 'dark', fontScale: 2 },
  { name: 'light', phone: REGULAR_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'dark', phone: REGULAR_PHONE, colorScheme: 'dark', fontScale: 1 },
] as const;

const BACKGROUND_COLORS = { dark: 'rgb(10, 13, 18)', light: 'rgb(243, 245, 249)' };
const HIDE_REFRESH_INDICATOR = '.__expo_fast_refresh { display: none !important }';
const LAYOUT_DURATION_MS = 200;
const PAUSE_LEAD_MS = 300;

async function emulateColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  // A screenshot forces a frame, which delivers the resize and colour scheme events.
  await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
}

/** Chromium drops the change event when a render reads the scheme first, so this retries. */
async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  await expect(async () => {
    await emulateColorScheme(page, colorScheme === 'dark' ? 'light' : 'dark');
    await emulateColorScheme(page, colorScheme);
    const appRoot = page.locator(
      '#root div[style*=background-color], #root div[class*=backgroundColor]',
    );
    await expect(appRoot.first()).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme], {
      timeout: 500,
    });
  }).toPass();
}

/** Saves every variant of the current state under screenshots/, and checks its controls. */
export async function captureState(page: Page, stateName: string) {
  const session = await page.context().newCDPSession(page);
  for (const { name, phone, colorScheme, fontScale } of VARIANTS) {
    await page.setViewportSize({ width: phone.width, height: phone.height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await setColorScheme(page, colorScheme);
    await page.evaluate((scale) => window.setFontScale?.(scale), fontScale);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${name}/${stateName}.png`,
      style: (await page.evaluate(createTextScaleCss, fontScale)) + HIDE_REFRESH_INDICATOR,
    });
    expect.soft(await page.evaluate(findFaultyControls), `${name}/${stateName}`).toEqual([]);
  }
}

/** Captures a state that lasts only a moment. `page.clock.install` must precede the page load. */
export async function captureBriefState(page: Page, stateName: string) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await captureState(page, stateName);
  await page.clock.resume();
}
