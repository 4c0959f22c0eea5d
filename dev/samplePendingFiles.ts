import { countResults, type Report } from '../src/domain/report';
import type { PendingRecord } from '../src/storage/reportFiles';

function toFiles(record: PendingRecord): Record<string, string> {
  return { [`pending/${record.report.id}.json`]: JSON.stringify({ schemaVersion: 1, ...record }) };
}

/** Scenario `files` for a finished run that waits at the report limit. */
export function buildWaitingRunFiles(report: Report): Record<string, string> {
  return toFiles({ report, isLimitExempt: false, isFinished: true });
}

/** Scenario `files` for a Pro run that was killed after `resultCount` results. */
export function buildKilledRunFiles(report: Report, resultCount: number): Record<string, string> {
  const results = report.results.slice(0, resultCount);
  return toFiles({
    report: { ...report, ...countResults(results), results, overall: 'incomplete' },
    isLimitExempt: true,
    isFinished: false,
  });
}
