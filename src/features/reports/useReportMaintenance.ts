import { useEffect } from 'react';

import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { selectIsPro } from '../../store/access/accessSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { commitAllDeletions } from '../../store/reports/deleteThunks';
import { restoreReports } from '../../store/reports/recoveryThunks';
import { retryAllSaves } from '../../store/reports/saveThunks';

/** Restores reports at launch, and completes deletions and saves when conditions change. */
export function useReportMaintenance(): void {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);

  useEffect(() => {
    void dispatch(restoreReports());
  }, [dispatch]);

  useEffect(() => {
    if (isPro) void dispatch(retryAllSaves());
  }, [dispatch, isPro]);

  useLifecycleChange((state) => {
    if (state === 'background') void dispatch(commitAllDeletions());
    // The user may have left to free some storage.
    if (state === 'active') void dispatch(retryAllSaves());
  });
}
