import type { Page } from '@playwright/test';

import type { Scenario } from '../../dev/prepareScenario';
import type { Report } from '../../src/domain/report';
import { openApp, openTab } from './app';
import { getReportCard } from './reportList';

/** Launches the app with `report` saved after `scenario.reports`, and opens it from Reports. */
export async function openReportDetail(page: Page, report: Report, scenario: Scenario = {}) {
  await openApp(page, 'pro', { ...scenario, reports: [...(scenario.reports ?? []), report] });
  await openTab(page, 'Reports');
  await getReportCard(page, report.title).tap();
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();
}
