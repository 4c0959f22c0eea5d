import { prepareScenario, type Scenario } from '../dev/prepareScenario';
import { buildReport } from '../dev/sampleReports';
import type { Report } from '../src/domain/report';
import type { Services } from '../src/services/services';
import { createStore } from '../src/store/createStore';
import { restoreReports } from '../src/store/reports/recoveryThunks';
import { selectSummaries } from '../src/store/reports/reportSelectors';
import { editReport } from '../src/store/reports/saveThunks';
import { startApp } from '../src/store/startApp';

/** Starts the store without any screen, as a launch does. */
export async function launchStore(services: Services) {
  const store = createStore(services);
  const { dispatch } = store;
  const getState = () => store.getState();
  await dispatch(startApp());
  await dispatch(restoreReports());
  return {
    dispatch,
    getState,
    getTitles: () => selectSummaries(getState())?.map(({ title }) => title),
    renameReport: (reportId: string, title: string) =>
      dispatch(editReport(reportId, (report) => ({ ...report, title }))),
  };
}

export async function prepareStore(scenario: Scenario = {}) {
  const { phone, services } = await prepareScenario('ios', scenario);
  return {
    ...(await launchStore(services)),
    phone,
    services,
    textByPath: services.files.textByPath,
    relaunchStore: () => launchStore(services),
  };
}

/** "Report 1" to "Report `count`", oldest first, one per day. */
export function buildNumberedReports(count: number): Report[] {
  return Array.from({ length: count }, (_, index) =>
    buildReport({ title: `Report ${index + 1}`, ageDays: count - index }),
  );
}

export function getReportPath({ id }: Pick<Report, 'id'>): string {
  return `reports/${id}.json`;
}
