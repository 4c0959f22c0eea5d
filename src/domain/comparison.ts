import { getStatusByTestId, type Report } from './report';
import type { ReportSummary } from './reportSummary';
import { TEST_IDS, type TestId } from './testDefinitions';
import type { TestResult, TestStatus } from './testResult';

/** In display order. */
const OUTCOMES = [
  'now_failing',
  'now_passing',
  'still_failing',
  'still_passing',
  'not_compared',
] as const;

export type ComparisonOutcome = (typeof OUTCOMES)[number];

export type TestComparison = {
  testId: TestId;
  outcome: ComparisonOutcome;
  earlierResult: TestResult | undefined;
  laterResult: TestResult | undefined;
};

export type Comparison = { earlier: Report; later: Report; tests: TestComparison[] };

type Chronology = Pick<Report, 'id' | 'createdAt' | 'parentReportId'>;

/** An `undefined` status stands for a test that the report does not contain. */
export function compareStatuses(
  earlierStatus: TestStatus | undefined,
  laterStatus: TestStatus | undefined,
): ComparisonOutcome {
  if (earlierStatus === 'passed' && laterStatus === 'failed') return 'now_failing';
  if (earlierStatus === 'failed' && laterStatus === 'passed') return 'now_passing';
  if (earlierStatus === 'failed' && laterStatus === 'failed') return 'still_failing';
  if (earlierStatus === 'passed' && laterStatus === 'passed') return 'still_passing';
  return 'not_compared';
}

/** A parent precedes its re-run even if the clock was set back between them. */
function isEarlier(first: Chronology, second: Chronology): boolean {
  if (second.parentReportId === first.id) return true;
  if (first.parentReportId === second.id) return false;
  return Date.parse(first.createdAt) < Date.parse(second.createdAt);
}

/** Compares from the earlier report to the later, in whichever order they are passed. */
export function compareReports(first: Report, second: Report): Comparison {
  const [earlier, later] = isEarlier(first, second) ? [first, second] : [second, first];
  const tests = TEST_IDS.flatMap((testId) => {
    const earlierResult = earlier.results.find((result) => result.testId === testId);
    const laterResult = later.results.find((result) => result.testId === testId);
    if (!earlierResult && !laterResult) return [];
    const outcome = compareStatuses(earlierResult?.status, laterResult?.status);
    return { testId, outcome, earlierResult, laterResult };
  });
  return {
    earlier,
    later,
    tests: OUTCOMES.flatMap((outcome) => tests.filter((test) => test.outcome === outcome)),
  };
}

/**
 * The parent of `report`, else the latest earlier report with a verdict on one of the same tests.
 * `summaries` are newest first.
 */
export function findDefaultBaseline(
  report: Report,
  summaries: ReportSummary[],
): ReportSummary | undefined {
  const statusByTestId = getStatusByTestId(report.results);
  const hasComparableTest = (summary: ReportSummary) =>
    TEST_IDS.some(
      (id) => compareStatuses(summary.statusByTestId[id], statusByTestId[id]) !== 'not_compared',
    );
  return (
    summaries.find(({ id }) => id === report.parentReportId) ??
    summaries.find((summary) => isEarlier(summary, report) && hasComparableTest(summary))
  );
}
