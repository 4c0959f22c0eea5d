import type { Page } from '@playwright/test';

import { dragFinger } from './app';

const SWIPE_STEP_COUNT = 8;
// Chromium takes a tap straight after a fast swipe as the end of a fling, and drops it.
const FLING_DURATION_MS = 600;

export function getReportCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}\\. `) });
}

export async function swipeCardLeft(page: Page, title: string, distance: number) {
  const bounds = await getReportCard(page, title).boundingBox();
  if (!bounds) throw new Error(`No visible card has the title "${title}"`);
  const points = Array.from({ length: SWIPE_STEP_COUNT + 1 }, (_, stepIndex) => ({
    x: bounds.x + bounds.width - 20 - (distance * stepIndex) / SWIPE_STEP_COUNT,
    y: bounds.y + bounds.height / 2,
  }));
  await dragFinger(page, points);
  await page.waitForTimeout(FLING_DURATION_MS);
}
