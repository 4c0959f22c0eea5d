import { execFileSync } from 'node:child_process';

import { expect, test, type Page } from '@playwright/test';

import { buildLongReport, buildTypicalReport } from '../../dev/sampleDetailReports';
import { buildParentAndRerun, SAMPLE_CHECKLIST } from '../../dev/sampleReports';
import type { Report } from '../../src/domain/report';
import { tapButton } from '../support/app';
import { openReportDetail } from '../support/reportDetail';

const PAPERS = ['A4', 'Letter'] as const;
// What the export adapter passes to the iOS print call; the Android HTML sets its own margins.
const IOS_MARGIN = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };
// WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt.
const IOS_SCALE = 0.8 / 0.75;

async function sharePdf(page: Page, report: Report, reports: Report[]): Promise<string> {
  await openReportDetail(page, report, { platform: report.snapshot.platform, reports });
  await tapButton(page, 'Share PDF');
  const html = await page.waitForFunction(
    () => window.simulation?.services.exporter.sharedContents[0]?.body,
  );
  return String(await html.jsonValue());
}

/** Shares `report` from the app, prints it on each paper, and returns the text of the pages. */
async function printReport(
  page: Page,
  report: Report,
  earlierReports: Report[] = [],
): Promise<string[][]> {
  const html = await sharePdf(page, report, earlierReports);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const options = report.snapshot.platform === 'ios' && { margin: IOS_MARGIN, scale: IOS_SCALE };

  const documents: string[][] = [];
  for (const format of PAPERS) {
    const path = test.info().outputPath(`${format}.pdf`);
    await printPage.pdf({ path, format, ...options });
    const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
    // pdftotext ends every page with a form feed.
    const pageTexts = text.split('\f').slice(0, -1);
    documents.push(pageTexts.map((pageText) => pageText.replace(/\s+/g, ' ')));
  }
  return documents;
}

const EXPECTED_FACTS = {
  ios: [
    'iPhone 15 Pro',
    'iOS 26.2',
    '84.2 GB free of 256 GB',
    '8 GB',
    'About 80%, charging',
    '1179 × 2556 px',
  ],
  android: [
    'Google Pixel 8',
    'Android 16',
    '41.7 GB free of 118.4 GB',
    '7.9 GB',
    '80%, charging',
    '1080 × 2400 px',
  ],
};

const EXPECTED_CONTENT = [
  'Before selling',
  'Wi-Fi, Bluetooth on',
  'Screen Failed Ended by tester 107 of 112 squares touched',
  'Right edge, under the crack.',
  'Speaker Passed Measured Digits matched on the first try 9 s',
  'Microphone Passed Confirmed by tester Loudest −11 dBFS (needs −50) 12 s',
  'Vibration Passed Confirmed by tester 4 s',
  'Camera Passed Confirmed by tester Back camera passed Front camera passed 14 s',
  'Flashlight Skipped Skipped by tester 0 s',
  'Motion Passed Measured 52° forward, 58° sideways',
  'Proximity Passed Measured Covered after 2.1 s (limit 15 s) 2 s',
  'Small crack at the lower right.',
];

for (const platform of ['ios', 'android'] as const) {
  test(`a typical ${platform} report prints whole on one page, without network identifiers`, async ({
    page,
  }) => {
    for (const pageTexts of await printReport(page, buildTypicalReport(platform))) {
      expect(pageTexts).toHaveLength(1);
      for (const expectedText of [...EXPECTED_FACTS[platform], ...EXPECTED_CONTENT]) {
        expect(pageTexts[0]).toContain(expectedText);
      }
      expect(pageTexts[0]).not.toMatch(/Harbour Lane|192\.0\.2\.24/);
    }
  });
}

test('a long report breaks between rows and prints markup as text', async ({ page }) => {
  for (const pageTexts of await printReport(page, buildLongReport('android'))) {
    expect(pageTexts.length).toBeGreaterThan(1);
    // A row starts with its verdict and ends with the last line of its note.
    const wholeRowPattern = /\w+ Failed .*?<\/td><script>alert\("x"\)<\/script>.*?Screen: Passed/g;
    const wholeRows = pageTexts.flatMap((pageText) => pageText.match(wholeRowPattern) ?? []);
    expect(wholeRows).toHaveLength(8);
  }
});

test('a report with a checklist prints on two pages, with its problems on the first', async ({
  page,
}) => {
  const report = { ...buildTypicalReport('ios'), checklist: SAMPLE_CHECKLIST };
  for (const pageTexts of await printReport(page, report)) {
    expect(pageTexts).toHaveLength(2);
    expect(pageTexts[0]).toContain('Issues found 2 checklist problems');
    expect(pageTexts[1]).toContain('Body and liquid damage Problem Entered by tester');
  }
});

test('a re-run prints what changed since its parent', async ({ page }) => {
  const { parent, rerun } = buildParentAndRerun();
  for (const pageTexts of await printReport(page, rerun, [parent])) {
    expect(pageTexts[0]).toContain('Screen Now passing 107 squares then, 112 now');
  }
});
