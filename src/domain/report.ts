import * as v from 'valibot';

import { formatDate } from '../utils/dates';
import { checklistSchema } from './checklist';
import { connectivityStateSchema } from './connectivityState';
import { deviceSnapshotSchema } from './deviceSnapshot';
import { countSchema, timestampSchema, uuidSchema } from './schemaPrimitives';
import type { TestId } from './testDefinitions';
import { testIdSchema, testResultSchema, type TestResult, type TestStatus } from './testResult';

export const MAX_TITLE_LENGTH = 60;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportSchema = v.object({
  id: uuidSchema,
  title: v.string(),
  note: v.string(),
  createdAt: timestampSchema,
  /** Minutes east of UTC at `createdAt`. */
  utcOffsetMinutes: v.number(),
  appVersion: v.string(),
  kind: v.picklist(['full', 'single', 'rerun']),
  parentReportId: v.nullable(uuidSchema),
  snapshot: deviceSnapshotSchema,
  /** `null` when the connectivity read failed. */
  connectivity: v.nullable(connectivityStateSchema),
  plannedTestIds: v.array(testIdSchema),
  results: v.array(testResultSchema),
  passed: countSchema,
  failed: countSchema,
  skipped: countSchema,
  overall: v.picklist(['ok', 'issues', 'incomplete']),
  /** Never affects the counts or `overall`. */
  checklist: v.optional(checklistSchema),
});

export type Report = v.InferOutput<typeof reportSchema>;
export type ReportKind = Report['kind'];
export type Overall = Report['overall'];
export type ResultCounts = Pick<Report, TestStatus>;
export type StatusByTestId = Partial<Record<TestId, TestStatus>>;

export function countResults(results: TestResult[]): ResultCounts {
  const countStatus = (status: TestStatus) =>
    results.filter((result) => result.status === status).length;
  return {
    passed: countStatus('passed'),
    failed: countStatus('failed'),
    skipped: countStatus('skipped'),
  };
}

export function getOverall(
  { passed, failed, skipped }: ResultCounts,
  plannedCount: number,
): Overall {
  // Results are missing only when the app was killed during the run.
  if (passed + failed + skipped < plannedCount) return 'incomplete';
  if (failed > 0) return 'issues';
  return skipped > 0 ? 'incomplete' : 'ok';
}

export function getStatusByTestId(results: TestResult[]): StatusByTestId {
  return Object.fromEntries(results.map(({ testId, status }) => [testId, status]));
}

export function getDefaultTitle(report: Pick<Report, 'createdAt' | 'utcOffsetMinutes'>): string {
  return `Check ${formatDate(report)}`;
}
