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

/**
 * Resolves with `null` for a report that is deleted or unreadable. Does not add to the cache, so
 * it evicts no report that a screen is showing. Never rejects.
 */
export function readReport(reportId: string): AppThunk<Promise<Report | null>> {
  return async (dispatch, getState, { repositories }) => {
    const report =
      selectReport(getState(), reportId) ??
      (await repositories.reports.read(reportId).catch(() => null));
    if (!report) await dispatch(refreshIndex());
    return report;
  };
}

/** As `readReport`, and adds the report to the cache. */
export function loadReport(reportId: string): AppThunk<Promise<Report | null>> {
  return async (dispatch, getState) => {
    const report = await dispatch(readReport(reportId));
    if (report && !selectReport(getState(), reportId)) dispatch(cacheReport(report));
    return selectReport(getState(), reportId) ?? null;
  };
}
