import { test, type Page } from '@playwright/test';

import { buildReport, SAMPLE_CHECKLIST } from '../../dev/sampleReports';
import type { PhonePlatform } from '../../src/domain/deviceSnapshot';
import { LOOKUPS } from '../../src/features/checklist/lookups';
import { tapButton, updatePhone } from '../support/app';
import { captureState } from '../support/captureState';
import { holdTwoFingers, tapAnswer } from '../support/checklist';
import { openReportDetail } from '../support/reportDetail';

async function openChecklist(page: Page, platform: PhonePlatform) {
  await openReportDetail(page, buildReport({ platform }), { platform, volume: 1 });
  await tapButton(page, /Used-phone checklist/);
}

test('live checks', async ({ page }) => {
  test.slow();
  await openChecklist(page, 'ios');
  await captureState(page, 'checklist-empty');
  await tapButton(page, 'Start');
  await captureState(page, 'checklist-unplug');
  await updatePhone(page, { batteryState: 'unplugged' });
  await captureState(page, 'checklist-plug-in');
  await updatePhone(page, { batteryState: 'not_charging' });
  await captureState(page, 'checklist-charging-held');
  await updatePhone(page, { batteryState: 'charging' });
  await captureState(page, 'checklist-measured');
  await tapAnswer(page, 'Next');
  const liftFingers = await holdTwoFingers(page);
  await captureState(page, 'checklist-multi-touch');
  await liftFingers();
  await tapAnswer(page, 'Next');
  await captureState(page, 'checklist-volume-at-maximum');
  await updatePhone(page, { volume: 0.9 });
  await captureState(page, 'checklist-volume-up');
  await updatePhone(page, { volume: 1 });
  await captureState(page, 'checklist-volume-down');
  await updatePhone(page, { isHeadsetConnected: true, isDiskFull: true });
  await captureState(page, 'checklist-volume-headphones');
  await tapAnswer(page, 'Problem');
  await captureState(page, 'checklist-could-not-save');
  await tapButton(page, 'Enter maximum capacity');
  await page.getByRole('textbox').fill('870');
  await tapButton(page, 'Done');
  await captureState(page, 'checklist-capacity-error');
});

test('live checks without a reading', async ({ page }) => {
  await openChecklist(page, 'ios');
  await updatePhone(page, { batteryState: 'unknown' });
  await tapButton(page, 'Start');
  await page.getByText('No charging state yet').waitFor();
  await captureState(page, 'checklist-charging-no-reading');
  await tapAnswer(page, 'Not checked');
  await updatePhone(page, { hardwareBehavior: 'throwing' });
  await tapAnswer(page, 'Not checked');
  await page.getByText('The volume can’t be read').waitFor();
  await captureState(page, 'checklist-volume-no-reading');
});

for (const platform of ['ios', 'android'] as const) {
  test(`${platform} look-ups`, async ({ page }) => {
    test.slow();
    await openChecklist(page, platform);
    await tapButton(page, /Battery capacity/);
    for (const { id } of LOOKUPS[platform]) {
      await captureState(page, `checklist-${platform}-${id}`);
      await tapAnswer(page, 'Fine');
    }
  });
}

test('a filled checklist', async ({ page }) => {
  await openReportDetail(page, buildReport({ title: 'At the shop', checklist: SAMPLE_CHECKLIST }));
  await captureState(page, 'checklist-report-badge');
  await page.getByText('Checklist answers').evaluate((element) => element.scrollIntoView());
  await captureState(page, 'checklist-report-section');
  await tapButton(page, /Used-phone checklist/);
  await captureState(page, 'checklist-filled');
  await page.getByLabel(/back$/).last().tap();
  await page.getByLabel(/back$/).first().tap();
  await captureState(page, 'checklist-report-card');
});
