import { test, type Page } from '@playwright/test';

import { buildLongReport } from '../../dev/sampleDetailReports';
import { buildReport, buildSampleHistory } from '../../dev/sampleReports';
import type { Report } from '../../src/domain/report';
import { tapButton } from '../support/app';
import { captureState } from '../support/captureState';
import { openReportDetail } from '../support/reportDetail';

const buildLatest = () =>
  buildReport({ title: 'At the shop', results: { screen: 'failed', camera: 'failed' } });

async function openCompare(page: Page, report: Report, reports: Report[]) {
  await openReportDetail(page, report, { reports });
  await tapButton(page, 'Compare');
}

async function openHistory(page: Page, testTitle: string, reports: Report[]) {
  await openReportDetail(page, buildLatest(), { reports });
  await page.getByText(testTitle, { exact: true }).last().tap();
}

test('changes and the picker', async ({ page }) => {
  const afterDrop = buildReport({
    ageDays: 1,
    title: 'After the drop',
    results: {
      speaker: 'failed',
      camera: 'failed',
      flashlight: 'skipped',
      microphone: { metrics: { peakDb: -13 } },
    },
  });
  await openCompare(page, buildLatest(), [
    ...buildSampleHistory('ios').slice(0, 1),
    buildReport({ ageDays: 5, plannedTestIds: ['vibration'] }),
    afterDrop,
  ]);
  await captureState(page, 'compare-changes');
  await tapButton(page, /change report$/);
  await captureState(page, 'compare-picker');
  await tapButton(page, /Vibration test/);
  await captureState(page, 'compare-no-change');
});

test('only report', async ({ page }) => {
  await openCompare(page, buildLatest(), []);
  await captureState(page, 'compare-only-report');
});

test('no earlier report', async ({ page }) => {
  await openCompare(page, buildReport({ ageDays: 3 }), [buildLatest()]);
  await captureState(page, 'compare-no-earlier-report');
});

test('deleted parent and long titles', async ({ page }) => {
  const rerun = buildReport({
    title: 'Second try',
    kind: 'rerun',
    parentReportId: crypto.randomUUID(),
    plannedTestIds: ['screen'],
  });
  const { createdAt } = buildReport({ ageDays: 3 });
  await openCompare(page, rerun, [{ ...buildLongReport('ios'), createdAt }]);
  await captureState(page, 'compare-deleted-parent');
});

test('unreadable report', async ({ page }) => {
  const damaged = buildReport({ ageDays: 1 });
  await openReportDetail(page, buildLatest(), {
    reports: [buildReport({ ageDays: 9 }), damaged],
    files: { [`reports/${damaged.id}.json`]: '{' },
  });
  await tapButton(page, 'Compare');
  await captureState(page, 'compare-unreadable');
});

test('history with a metric', async ({ page }) => {
  const reports = [-10, -12, -11, -19, -31, -62, -58, -14].map((peakDb, index) =>
    buildReport({
      ageDays: 60 - 7 * index,
      results: {
        microphone:
          index === 2
            ? 'skipped'
            : { status: peakDb < -50 ? 'failed' : 'passed', metrics: { peakDb } },
      },
    }),
  );
  await openHistory(page, 'Microphone', reports);
  await captureState(page, 'history-metric');
});

test('history without a metric', async ({ page }) => {
  await openHistory(page, 'Speaker', buildSampleHistory('ios'));
  await captureState(page, 'history-timeline');
});

test('history of one result', async ({ page }) => {
  await openHistory(page, 'Screen', []);
  await captureState(page, 'history-single');
});

test('history without a result', async ({ page }) => {
  const finished = buildReport({ plannedTestIds: ['screen'] });
  await openReportDetail(page, { ...finished, plannedTestIds: buildReport().plannedTestIds });
  await page.getByText('Speaker', { exact: true }).last().tap();
  await page.getByText('No saved results').waitFor();
  await captureState(page, 'history-empty');
});
