import { expect, test } from '@playwright/test';

import { openApp, openTab, tapButton } from '../support/app';
import { getReportCard, swipeCardLeft } from '../support/reportList';

test.beforeEach(async ({ page }) => {
  await openApp(page, 'pro-with-reports');
  await openTab(page, 'Reports');
});

test('a swipe reveals Delete, and Undo restores the report', async ({ page }) => {
  await swipeCardLeft(page, 'Before selling', 120);
  await tapButton(page, 'Delete');
  await expect(getReportCard(page, 'Before selling')).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(getReportCard(page, 'Before selling')).toBeVisible();
});

test('a report deleted by a long swipe stays deleted after a restart', async ({ page }) => {
  await swipeCardLeft(page, 'Before selling', 320);
  await expect(page.getByText('Report deleted')).toBeVisible();
  await expect(page.getByText('Report deleted')).toBeHidden();

  await page.reload();
  await openTab(page, 'Reports');

  await expect(getReportCard(page, 'After the drop')).toBeVisible();
  await expect(getReportCard(page, 'Before selling')).toBeHidden();
});
