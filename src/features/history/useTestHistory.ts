import { useEffect, useMemo, useRef, useState } from 'react';

import type { ReportSummary } from '../../domain/reportSummary';
import type { TestId } from '../../domain/testDefinitions';
import type { TestResult, TestStatus } from '../../domain/testResult';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { readReport } from '../../store/reports/loadThunks';
import { selectAllSummaries } from '../../store/reports/reportSelectors';

const PAGE_SIZE = 10;

export type HistoryEntry = {
  summary: ReportSummary;
  status: TestStatus;
  /** `undefined` while the report loads, and `null` when it cannot be read. */
  result: TestResult | null | undefined;
};

/** Reads each report once and keeps only its result, outside the store's bounded report cache. */
function useResults(testId: TestId, entries: { summary: ReportSummary }[]) {
  const dispatch = useAppDispatch();
  const requestedIdsRef = useRef(new Set<string>());
  const [resultByReportId, setResultByReportId] = useState<Record<string, HistoryEntry['result']>>(
    {},
  );

  useEffect(() => {
    const requestedIds = requestedIdsRef.current;
    const newIds = entries.map(({ summary }) => summary.id).filter((id) => !requestedIds.has(id));
    if (newIds.length === 0) return;
    newIds.forEach((id) => requestedIds.add(id));

    async function readResult(reportId: string) {
      const report = await dispatch(readReport(reportId));
      return [
        reportId,
        report?.results.find((result) => result.testId === testId) ?? null,
      ] as const;
    }
    void Promise.all(newIds.map(readResult)).then((results) =>
      setResultByReportId((previous) => ({ ...previous, ...Object.fromEntries(results) })),
    );
  }, [dispatch, testId, entries]);

  return resultByReportId;
}

/** The results of one test, newest first. Report files are read one page at a time. */
export function useTestHistory(testId: TestId) {
  const summaries = useAppSelector(selectAllSummaries);
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);

  const { allEntries, counts } = useMemo(() => {
    const counts = { passed: 0, failed: 0, skipped: 0 };
    const allEntries: Omit<HistoryEntry, 'result'>[] = [];
    for (const summary of summaries) {
      const status = summary.statusByTestId[testId];
      if (!status) continue;
      counts[status] += 1;
      allEntries.push({ summary, status });
    }
    return { allEntries, counts };
  }, [summaries, testId]);

  const shownEntries = allEntries.slice(0, entryLimit);
  const resultByReportId = useResults(testId, shownEntries);
  return {
    counts,
    entries: shownEntries.map((entry): HistoryEntry => ({
      ...entry,
      result: resultByReportId[entry.summary.id],
    })),
    showNextPage: () => setEntryLimit(shownEntries.length + PAGE_SIZE),
  };
}
