import { countAnswers } from './checklist';
import { getStatusByTestId, reportSchema, type Report, type StatusByTestId } from './report';
import { testStatusSchema } from './testResult';

/** What lists and cards show of a report without reading its file. */
export type ReportSummary = Pick<
  Report,
  | 'id'
  | 'title'
  | 'createdAt'
  | 'utcOffsetMinutes'
  | 'kind'
  | 'parentReportId'
  | 'passed'
  | 'failed'
  | 'skipped'
  | 'overall'
> & {
  statusByTestId: StatusByTestId;
  /** Absent when the report has no checklist. */
  checklistProblemCount?: number;
};

export function summarizeReport(report: Report): ReportSummary {
  return {
    id: report.id,
    title: report.title,
    createdAt: report.createdAt,
    utcOffsetMinutes: report.utcOffsetMinutes,
    kind: report.kind,
    parentReportId: report.parentReportId,
    passed: report.passed,
    failed: report.failed,
    skipped: report.skipped,
    overall: report.overall,
    statusByTestId: getStatusByTestId(report.results),
    checklistProblemCount: report.checklist && countAnswers(report.checklist, 'problem'),
  };
}

export function compareNewestFirst(first: ReportSummary, second: ReportSummary): number {
  return Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt);
}

/** Returns a copy of `summaries` with `summary` before the first one that is not newer. */
export function insertByDate(summaries: ReportSummary[], summary: ReportSummary): ReportSummary[] {
  const olderIndex = summaries.findIndex((other) => compareNewestFirst(summary, other) <= 0);
  const index = olderIndex === -1 ? summaries.length : olderIndex;
  return [...summaries.slice(0, index), summary, ...summaries.slice(index)];
}

const KINDS = new Set<unknown>(reportSchema.entries.kind.options);
const OVERALLS = new Set<unknown>(reportSchema.entries.overall.options);
const STATUSES = new Set<unknown>(testStatusSchema.options);

function isRecord(input: unknown): input is Record<string, unknown> {
  return typeof input === 'object' && input !== null;
}

/** A plain guard, because a schema is too slow for thousands of index entries at launch. */
export function isReportSummary(input: unknown): input is ReportSummary {
  return (
    isRecord(input) &&
    typeof input.id === 'string' &&
    typeof input.title === 'string' &&
    typeof input.createdAt === 'string' &&
    !Number.isNaN(Date.parse(input.createdAt)) &&
    typeof input.utcOffsetMinutes === 'number' &&
    KINDS.has(input.kind) &&
    (input.parentReportId === null || typeof input.parentReportId === 'string') &&
    typeof input.passed === 'number' &&
    typeof input.failed === 'number' &&
    typeof input.skipped === 'number' &&
    OVERALLS.has(input.overall) &&
    (input.checklistProblemCount === undefined ||
      typeof input.checklistProblemCount === 'number') &&
    isRecord(input.statusByTestId) &&
    Object.values(input.statusByTestId).every((status) => STATUSES.has(status))
  );
}
