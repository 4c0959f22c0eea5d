import type { Page } from '@playwright/test';

const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark' },
  { name: 'small-light', phone: SMALL_PHONE, colorScheme: 'light' },
  { name: 'light', phone: REGULAR_PHONE, colorScheme: 'light' },
  { name: 'dark', phone: REGULAR_PHONE, colorScheme: 'dark' },
] as const;

const HIDE_REFRESH_INDICATOR = '.__expo_fast_refresh { display: none !important }';
const LAYOUT_DURATION_MS = 250;
const PAUSE_LEAD_MS = 200;

/**
 * Imitates a 200% system text size, which a browser lacks. As on a phone, titles grow by half, and
 * the header title, tab labels, icons and SVG text keep their size.
 */
function enlargeText() {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
  const rules = elements.flatMap((element, index) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    const size = parseFloat(fontSize);
    if (fontFamily.includes('ionicons') || size === 17 || element.closest('[role=tablist]'))
      return [];
    const scale = size >= 22 ? 1.5 : 2;
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] { font-size: ${size * scale}px !important;
      line-height: ${parseFloat(lineHeight) * scale}px !important }`;
  });
  const style = document.createElement('style');
  style.textContent = rules.join('\n');
  return document.head.appendChild(style);
}

/** Saves the current state in both themes at two sizes, and at 200% text, under screenshots/. */
export async function captureState(page: Page, stateName: string) {
  const session = await page.context().newCDPSession(page);
  async function saveScreenshot(variantName: string) {
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${variantName}/${stateName}.png`,
      style: HIDE_REFRESH_INDICATOR,
    });
  }

  for (const { name, phone, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width: phone.width, height: phone.height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(name);
  }

  const style = await page.evaluateHandle(enlargeText);
  await saveScreenshot('large-text');
  await style.evaluate((element) => element.remove());
}

/** Captures a state that lasts only a moment. `page.clock.install` must precede the page load. */
export async function captureBriefState(page: Page, stateName: string) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await captureState(page, stateName);
  await page.clock.resume();
}
