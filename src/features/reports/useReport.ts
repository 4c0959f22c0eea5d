import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Report } from '../../domain/report';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadReport } from '../../store/reports/loadThunks';
import { selectIsBeingDeleted, selectReport } from '../../store/reports/reportSelectors';

type ReportState =
  { status: 'loading' } | { status: 'missing' } | { status: 'ready'; report: Report };

/** `missing` covers an unreadable report and a deleted one, also while Undo is offered. */
export function useReport(reportId: string): ReportState {
  const dispatch = useAppDispatch();
  const report = useAppSelector((state) => selectReport(state, reportId));
  const isBeingDeleted = useAppSelector((state) => selectIsBeingDeleted(state, reportId));
  const [missingId, setMissingId] = useState<string | null>(null);
  const isLoaded = report !== undefined;

  // Covered screens wait, or a deep stack would keep evicting its own reports from the cache.
  useFocusEffect(
    useCallback(() => {
      if (isLoaded) return;
      void dispatch(loadReport(reportId)).then((loadedReport) => {
        if (!loadedReport) setMissingId(reportId);
      });
    }, [dispatch, reportId, isLoaded]),
  );

  if (isBeingDeleted) return { status: 'missing' };
  if (report) return { status: 'ready', report };
  return { status: missingId === reportId ? 'missing' : 'loading' };
}
