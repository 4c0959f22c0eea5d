import { test } from '@playwright/test';

import { buildKilledRunFiles, buildWaitingRunFiles } from '../../dev/samplePendingFiles';
import { buildReport } from '../../dev/sampleReports';
import { openApp, openTab, tapButton } from '../support/app';
import { captureState } from '../support/captureState';
import { getReportCard, swipeCardLeft } from '../support/reportList';

const killedRunFiles = buildKilledRunFiles(buildReport({ results: { speaker: 'failed' } }), 3);
const waitingRunFiles = buildWaitingRunFiles(buildReport({ plannedTestIds: ['flashlight'] }));

test('empty', async ({ page }) => {
  await openApp(page, 'fresh-install');
  await openTab(page, 'Reports');
  await captureState(page, 'reports-empty');
});

test('list, swiping and undo', async ({ page }) => {
  await page.clock.install();
  await openApp(page, 'pro-with-reports');
  await openTab(page, 'Reports');
  await captureState(page, 'reports-list');
  await swipeCardLeft(page, 'Before selling', 120);
  await captureState(page, 'reports-swiping');
  // Keeps the toast from expiring during the capture.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapButton(page, 'Delete');
  await captureState(page, 'reports-undo');
});

test('corrupt file and a long title', async ({ page }) => {
  const title = 'Checked with the buyer at the station before handing it over';
  await openApp(page, 'pro', {
    reports: [buildReport({ title, results: { motion: 'failed' } })],
    files: { 'reports/damaged.json': '{' },
  });
  await openTab(page, 'Reports');
  await captureState(page, 'reports-corrupt-file');
});

test('recovered run', async ({ page }) => {
  await openApp(page, 'pro', { files: killedRunFiles });
  await page.getByText('Your last check was interrupted').waitFor();
  await captureState(page, 'launch-recovered-run');
});

test('could not save', async ({ page }) => {
  await openApp(page, 'pro', { files: killedRunFiles, isDiskFull: true });
  await tapButton(page, 'Open report');
  await captureState(page, 'report-could-not-save');
});

test('report limit', async ({ page }) => {
  await openApp(page, 'free-at-report-limit', { files: waitingRunFiles });
  await page.getByText('A report is waiting to be saved').waitFor();
  await captureState(page, 'launch-waiting-report');
  await tapButton(page, 'Not now');
  await openTab(page, 'Reports');
  await captureState(page, 'reports-unsaved');
  await tapButton(page, /upgrade to keep it/);
  await captureState(page, 'report-limit');
  await tapButton(page, 'Discard this report');
  await captureState(page, 'report-limit-discard');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Delete a report');
  await captureState(page, 'report-limit-choose');
  await getReportCard(page, 'Day one').tap();
  await captureState(page, 'report-limit-confirm');
});
