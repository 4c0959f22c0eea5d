import { countResults, getDefaultTitle, getOverall, type Report } from './report';
import { TEST_IDS, type TestId } from './testDefinitions';
import type { TestResult } from './testResult';

export type RunRequest = Pick<Report, 'kind' | 'plannedTestIds' | 'parentReportId'>;

export type RunEnvironment = Pick<Report, 'snapshot' | 'connectivity'>;

export type Run = RunRequest &
  Pick<Report, 'id' | 'createdAt' | 'utcOffsetMinutes' | 'appVersion' | 'results'> & {
    /** Access is decided at the start, so a later expiry affects neither the run nor its save. */
    startedAsPro: boolean;
  };

/** The report of a run that has not been saved yet. */
export type PendingReport = { report: Report; startedAsPro: boolean };

export const FULL_CHECK_REQUEST: RunRequest = {
  kind: 'full',
  plannedTestIds: [...TEST_IDS],
  parentReportId: null,
};

export function createSingleTestRequest(testId: TestId): RunRequest {
  return { kind: 'single', plannedTestIds: [testId], parentReportId: null };
}

export function createRerunRequest(parent: Report): RunRequest {
  const failedResults = parent.results.filter(({ status }) => status === 'failed');
  return {
    kind: 'rerun',
    plannedTestIds: failedResults.map(({ testId }) => testId),
    parentReportId: parent.id,
  };
}

/** Adds `result`, replacing an earlier result of the same test. */
export function upsertResult(results: TestResult[], result: TestResult): TestResult[] {
  return [...results.filter(({ testId }) => testId !== result.testId), result];
}

export function createPendingReport(run: Run, environment: RunEnvironment): PendingReport {
  const { startedAsPro, ...reportFields } = run;
  const counts = countResults(run.results);
  return {
    startedAsPro,
    report: {
      ...reportFields,
      ...environment,
      ...counts,
      title: getDefaultTitle(run),
      note: '',
      overall: getOverall(counts, run.plannedTestIds.length),
    },
  };
}
