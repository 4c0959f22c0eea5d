import { expect, test } from '@playwright/test';

import { TEST_IDS } from '../../src/domain/testDefinitions';
import { openApp, openTab, tapButton } from '../support/app';
import { passTest } from '../support/runner';

test('a full check completed by touch is still there after a reload', async ({ page }) => {
  await openApp(page, 'pro');
  await tapButton(page, /Run full check/);
  for (const testId of TEST_IDS) await passTest(page, testId);
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();

  await page.reload();
  await openTab(page, 'Reports');

  await expect(
    page.getByRole('button', { name: /^Check .*8 passed, 0 failed, 0 skipped/ }),
  ).toBeVisible();
});
