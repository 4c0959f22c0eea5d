import type { ComparisonOutcome, TestComparison } from '../../domain/comparison';
import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import type { TestResult } from '../../domain/testResult';
import type { PillProps } from '../../ui/Pill';
import { capitalize } from '../../utils/text';
import { readMainMetric } from '../results/mainMetric';
import { NOT_RUN_PILL, STATUS_PILLS } from '../results/resultAppearance';

const OUTCOME_PILLS: Record<ComparisonOutcome, Required<PillProps>> = {
  now_failing: { ...STATUS_PILLS.failed, label: 'Now failing' },
  now_passing: { ...STATUS_PILLS.passed, label: 'Now passing' },
  still_failing: { ...STATUS_PILLS.failed, label: 'Still failing' },
  still_passing: STATUS_PILLS.passed,
  not_compared: { ...NOT_RUN_PILL, label: 'Not compared' },
};

/** One row of a comparison, as the screen and both exports show it. */
type ComparisonDescription = {
  testId: TestId;
  title: string;
  pill: Required<PillProps>;
  /** "112 squares then, 107 now", or "Failed then, passed now" without a metric. */
  detail: string;
};

function formatDetail({ outcome, earlierResult, laterResult }: TestComparison): string {
  const earlierReading = earlierResult && readMainMetric(earlierResult);
  const laterReading = laterResult && readMainMetric(laterResult);
  if (earlierReading && laterReading) {
    return `${earlierReading.fullText} then, ${laterReading.shortText} now`;
  }
  if (outcome === 'still_passing') return 'Passed both times';
  const formatStatus = (result?: TestResult) => result?.status ?? 'not run';
  return capitalize(`${formatStatus(earlierResult)} then, ${formatStatus(laterResult)} now`);
}

export function describeComparison(test: TestComparison): ComparisonDescription {
  return {
    testId: test.testId,
    title: TEST_DEFINITIONS[test.testId].title,
    pill: OUTCOME_PILLS[test.outcome],
    detail: formatDetail(test),
  };
}
