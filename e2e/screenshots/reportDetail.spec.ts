import { test, type Page } from '@playwright/test';

import { buildLongReport, buildTypicalReport } from '../../dev/sampleDetailReports';
import { buildReport } from '../../dev/sampleReports';
import { openApp, openTab, tapButton, updatePhone } from '../support/app';
import { captureState } from '../support/captureState';
import { openReportDetail } from '../support/reportDetail';

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('issues, editing and sharing', async ({ page }) => {
  await openReportDetail(page, buildTypicalReport('ios'));
  await captureState(page, 'report-detail-issues');
  await scrollToText(page, 'Speaker');
  await captureState(page, 'report-detail-results');
  await scrollToText(page, 'Note');
  await captureState(page, 'report-detail-snapshot');

  await tapButton(page, 'Edit Screen note');
  await captureState(page, 'report-detail-editing');
  await updatePhone(page, { isDiskFull: true, shareBehavior: 'rejecting' });
  await page.getByRole('textbox').fill('Right edge only.');
  await tapButton(page, 'Done');
  await captureState(page, 'report-detail-could-not-save');

  await updatePhone(page, { isDiskFull: false });
  await tapButton(page, 'Retry');
  await tapButton(page, 'Share PDF');
  await captureState(page, 'report-detail-share-failed');

  await page.evaluate(() => {
    const exporter = window.simulation?.services.exporter;
    if (exporter) exporter.createFile = () => new Promise(() => undefined);
  });
  await tapButton(page, 'Share PDF');
  await captureState(page, 'report-detail-preparing');
});

test('OK', async ({ page }) => {
  await openReportDetail(page, buildReport());
  await captureState(page, 'report-detail-ok');
});

test('incomplete', async ({ page }) => {
  const finished = buildReport({
    plannedTestIds: ['screen', 'speaker', 'microphone'],
    results: { microphone: { status: 'skipped', reason: 'permission_denied' } },
  });
  await openReportDetail(page, { ...finished, plannedTestIds: buildReport().plannedTestIds });
  await captureState(page, 'report-detail-incomplete');
});

test('single', async ({ page }) => {
  await openReportDetail(page, buildReport({ plannedTestIds: ['vibration'] }));
  await captureState(page, 'report-detail-single');
});

test('re-run', async ({ page }) => {
  const parent = buildTypicalReport('ios');
  const rerun = buildReport({
    kind: 'rerun',
    parentReportId: parent.id,
    plannedTestIds: ['screen'],
  });
  await openReportDetail(page, rerun, { reports: [parent] });
  await captureState(page, 'report-detail-rerun');
});

test('long text', async ({ page }) => {
  await openReportDetail(page, buildLongReport('ios'));
  await captureState(page, 'report-detail-long-text');
});

test('missing', async ({ page }) => {
  const report = buildReport();
  await openApp(page, 'pro', { reports: [report] });
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: report.title }).waitFor();
  await page.evaluate(() => window.simulation?.services.files.textByPath.clear());
  await page.getByRole('button', { name: report.title }).tap();
  await page.getByText('Report not available').waitFor();
  await captureState(page, 'report-detail-missing');
});
