import type { Report } from '../../domain/report';
import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import type { TestResult } from '../../domain/testResult';
import type { PillProps } from '../../ui/Pill';
import { MS_PER_SECOND } from '../../utils/dates';
import { getEvidenceFigure, type EvidenceFigure } from './evidenceFigures';
import { describeEvidence } from './evidenceWording';
import { NOT_RUN_PILL, STATUS_PILLS } from './resultAppearance';

const SECONDS_PER_MINUTE = 60;

/** One row of a report, as the screen and both exports show it. */
export type ResultDescription = {
  testId: TestId;
  title: string;
  pill: Required<PillProps>;
  /** How the verdict came about. */
  method: string;
  evidenceLines: string[];
  figure: EvidenceFigure | null;
  /** `duration` and `note` are `null` for a planned test without a result. */
  duration: string | null;
  note: string | null;
};

export function describeMethod({ testId, status, reason, failureCode }: TestResult): string {
  switch (reason) {
    case 'auto':
      // Only the tester can see a dead pixel.
      return testId === 'screen' ? 'Touch measured, colours by eye' : 'Measured';
    case 'timeout':
      return 'Measured, timed out';
    case 'unsupported':
      return 'Not available';
    case 'permission_denied':
    case null:
      return 'Could not run';
    case 'user':
      if (status === 'passed') return 'Confirmed by tester';
      if (status === 'skipped') return 'Skipped by tester';
      return failureCode === 'touch_incomplete' ? 'Ended by tester' : 'Reported by tester';
  }
}

/** "41 s", "2 min 5 s" */
function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / MS_PER_SECOND);
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return minutes === 0 ? `${seconds} s` : `${minutes} min ${seconds} s`;
}

function describeResult(result: TestResult): ResultDescription {
  return {
    testId: result.testId,
    title: TEST_DEFINITIONS[result.testId].title,
    pill: STATUS_PILLS[result.status],
    method: describeMethod(result),
    evidenceLines: describeEvidence(result),
    figure: getEvidenceFigure(result),
    duration: formatDuration(result.durationMs),
    note: result.note,
  };
}

function describeMissingResult(testId: TestId): ResultDescription {
  return {
    testId,
    title: TEST_DEFINITIONS[testId].title,
    pill: NOT_RUN_PILL,
    method: 'The app closed first',
    evidenceLines: [],
    figure: null,
    duration: null,
    note: null,
  };
}

/** One description per planned test, including those that a killed run never reached. */
export function describeResults({
  plannedTestIds,
  results,
}: Pick<Report, 'plannedTestIds' | 'results'>): ResultDescription[] {
  return plannedTestIds.map((testId) => {
    const result = results.find((candidate) => candidate.testId === testId);
    return result ? describeResult(result) : describeMissingResult(testId);
  });
}

/** "Measured, 41 s" */
export function formatMethodAndDuration({ method, duration }: ResultDescription): string {
  return duration === null ? method : `${method}, ${duration}`;
}
