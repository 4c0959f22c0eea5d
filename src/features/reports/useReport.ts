import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Report } from '../../domain/report';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadReport } from '../../store/reports/loadThunks';
import { selectReport } from '../../store/reports/reportSelectors';

type ReportState =
  { status: 'loading' } | { status: 'missing' } | { status: 'ready'; report: Report };

/** `missing` covers a deleted report and an unreadable one. */
export function useReport(reportId: string): ReportState {
  const dispatch = useAppDispatch();
  const report = useAppSelector((state) => selectReport(state, reportId));
  const [missingId, setMissingId] = useState<string | null>(null);
  // Covered screens wait, or a deep stack would keep evicting its own reports from the cache.
  const shouldLoad = useIsFocused() && !report;

  useEffect(() => {
    if (!shouldLoad) return;
    void dispatch(loadReport(reportId)).then((loadedReport) => {
      if (!loadedReport) setMissingId(reportId);
    });
  }, [dispatch, reportId, shouldLoad]);

  if (report) return { status: 'ready', report };
  return { status: missingId === reportId ? 'missing' : 'loading' };
}
