import * as v from 'valibot';

import { reportSchema, type Report } from '../domain/report';
import { isReportSummary, type ReportSummary } from '../domain/reportSummary';
import type { JsonFile } from './jsonStore';

export const REPORT_DIRECTORY = 'reports';
export const PENDING_DIRECTORY = 'pending';

const indexSchema = v.object({
  /** Last saved first. */
  summaries: v.custom<ReportSummary[]>(
    (input) => Array.isArray(input) && input.every(isReportSummary),
  ),
  unreadableIds: v.array(v.string()),
});

const pendingRecordSchema = v.object({
  report: reportSchema,
  isLimitExempt: v.boolean(),
  /** False for the checkpoint of a run in progress. */
  isFinished: v.boolean(),
});

export type ReportIndex = v.InferOutput<typeof indexSchema>;
export type PendingRecord = v.InferOutput<typeof pendingRecordSchema>;

export const INDEX_FILE: JsonFile<ReportIndex> = {
  path: 'index',
  schema: indexSchema,
  isCache: true,
};

// The id checks keep a copied or renamed file from appearing as a duplicate.

export function getReportFile(reportId: string): JsonFile<Report> {
  return {
    path: `${REPORT_DIRECTORY}/${reportId}`,
    schema: v.pipe(
      reportSchema,
      v.check(({ id }) => id === reportId),
    ),
  };
}

export function getPendingFile(reportId: string): JsonFile<PendingRecord> {
  return {
    path: `${PENDING_DIRECTORY}/${reportId}`,
    schema: v.pipe(
      pendingRecordSchema,
      v.check(({ report }) => report.id === reportId),
    ),
  };
}
