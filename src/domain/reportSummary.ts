import { getStatusByTestId, type Report, type StatusByTestId } from './report';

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
> & { statusByTestId: StatusByTestId };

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
  };
}
