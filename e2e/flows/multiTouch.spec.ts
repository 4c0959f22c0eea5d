import { expect, test } from '@playwright/test';

import { buildReport } from '../../dev/sampleReports';
import { tapButton } from '../support/app';
import { holdTwoFingers } from '../support/checklist';
import { openReportDetail } from '../support/reportDetail';

test('two dragged fingers stay on the pad and are recorded as measured', async ({ page }) => {
  await openReportDetail(page, buildReport());
  await tapButton(page, /Used-phone checklist/);
  await tapButton(page, /Multi-touch/);

  const liftFingers = await holdTwoFingers(page);
  await expect(page.getByText('2 fingers')).toBeVisible();
  await liftFingers();

  await expect(page.getByText('Measured. Two fingers at once').last()).toBeVisible();
});
