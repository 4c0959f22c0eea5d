import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureState } from '../support/captureState';

test('data could not be opened', async ({ page }) => {
  await openApp(page, 'fresh-install', { isStorageUnreadable: true });
  await captureState(page, 'launch-data-unreadable');
});
