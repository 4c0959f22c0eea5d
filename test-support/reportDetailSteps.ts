import type { Scenario } from '../dev/prepareScenario';
import type { Report } from '../src/domain/report';
import { pressButton } from './interactions';
import { renderReportsTab } from './reportListSteps';

/** Launches the app with `report` saved after `scenario.reports`, and opens it from Reports. */
export async function renderReportDetail(report: Report, scenario: Scenario = {}) {
  const app = await renderReportsTab({
    ...scenario,
    reports: [...(scenario.reports ?? []), report],
  });
  await pressButton(app.user, new RegExp(`^${report.title}\\.`));
  return app;
}
