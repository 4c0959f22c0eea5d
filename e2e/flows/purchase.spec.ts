import { expect, test } from '@playwright/test';

import { TEST_IDS } from '../../src/domain/testDefinitions';
import { openApp, openTab, tapButton, updateStore } from '../support/app';
import { passTest } from '../support/runner';

test('a new user buys Pro, completes a full check and keeps Pro offline', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await tapButton(page, /Run full check/);
  await expect(page.getByText('The full check is part of Pro.')).toBeVisible();

  await page.getByRole('radio', { name: /Lifetime, \$29\.99/ }).tap();
  await tapButton(page, 'Buy');
  for (const testId of TEST_IDS) await passTest(page, testId);
  await expect(page.getByRole('img', { name: '8 of 8 passed' })).toBeVisible();

  await updateStore(page, { behavior: 'unavailable' });
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText('Lifetime · never expires')).toBeVisible();
  await expect(page.getByText('1 saved report')).toBeVisible();
});
