import type { Page } from '@playwright/test';

import { tapButton } from './app';

const DOUBLE_TAP_GUARD_MS = 400;

export async function tapAnswer(page: Page, name: 'Fine' | 'Problem' | 'Not checked' | 'Next') {
  await page.waitForTimeout(DOUBLE_TAP_GUARD_MS);
  await tapButton(page, name);
}

/** Puts two fingers on the multi-touch pad and drags them. Returns the function that lifts them. */
export async function holdTwoFingers(page: Page): Promise<() => Promise<void>> {
  const pad = await page.getByRole('img', { name: 'Multi-touch pad' }).boundingBox();
  if (!pad) throw new Error('The multi-touch pad is not visible');
  const session = await page.context().newCDPSession(page);
  for (const [type, offsetY] of [
    ['touchStart', 30],
    ['touchMove', 0],
  ] as const) {
    const touchPoints = [
      { id: 0, x: pad.x + 60, y: pad.y + 110 + offsetY },
      { id: 1, x: pad.x + 230, y: pad.y + 55 + offsetY },
    ];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}
