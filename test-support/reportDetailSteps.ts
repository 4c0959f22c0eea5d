import { fireEvent, screen } from '@testing-library/react-native';

import type { Scenario } from '../dev/prepareScenario';
import type { Report } from '../src/domain/report';
import type { Services } from '../src/services/services';
import { createRepositories } from '../src/storage/repositories';
import { openTab, pressButton } from './interactions';
import { renderApp, type User } from './renderApp';

/** Launches the app with `report` saved after `scenario.reports`, and opens it from Reports. */
export async function renderReportDetail(report: Report, scenario: Scenario = {}) {
  const app = await renderApp({ ...scenario, reports: [...(scenario.reports ?? []), report] });
  await openTab(app.user, 'Reports');
  await pressButton(app.user, new RegExp(`^${report.title}\\.`));
  return app;
}

/** Opens an editor and replaces its text, as a paste does. The editor stays open. */
export async function enterText(
  user: User,
  buttonName: string | RegExp,
  fieldLabel: string,
  text: string,
) {
  await pressButton(user, buttonName);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

/** What the next launch would read. */
export function readStoredReport({ files }: Services, reportId: string) {
  return createRepositories(files).reports.read(reportId);
}
