import type { Report } from '../../domain/report';
import type { AppThunk } from '../createStore';
import { selectReport } from './reportSelectors';
import { cacheReport, setHasLoadFailed, setIndex } from './reportsSlice';

/** Copies the repository's index into the store. Never rejects. */
export function refreshIndex(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { repositories }) =>
    repositories.reports.getIndex().then(
      (index) => void dispatch(setIndex(index)),
      () => void dispatch(setHasLoadFailed(true)),
    );
}

/** Resolves with `null` for a report that is deleted or unreadable. Never rejects. */
export function loadReport(reportId: string): AppThunk<Promise<Report | null>> {
  return async (dispatch, getState, { repositories }) => {
    const loadedReport = selectReport(getState(), reportId);
    if (loadedReport) return loadedReport;

    const report = await repositories.reports.read(reportId).catch(() => null);
    if (report) dispatch(cacheReport(report));
    else await dispatch(refreshIndex());
    return selectReport(getState(), reportId) ?? null;
  };
}
