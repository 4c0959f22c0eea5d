import type { AppThunk, RootState } from '../createStore';
import { refreshIndex } from './loadThunks';
import {
  selectDeletions,
  selectReport,
  selectSummaries,
  selectUnsavedReports,
} from './reportSelectors';
import { evictAllReports, evictReport, putDeletion, removeDeletion } from './reportsSlice';
import { retryAllSaves, saveReport } from './saveThunks';

function findDeletion(state: RootState, reportId: string) {
  return selectDeletions(state).find((deletion) => deletion.reportId === reportId);
}

/** Hides the report. Its undo toast commits the deletion after 5 s. */
export function deleteReport(reportId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const report =
      selectReport(state, reportId) ?? selectSummaries(state)?.find(({ id }) => id === reportId);
    const status = findDeletion(state, reportId)?.status;
    if (!report || status === 'undoable' || status === 'committing') return;
    dispatch(putDeletion({ reportId, title: report.title, status: 'undoable' }));
  };
}

export function undoDeletion(reportId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (findDeletion(getState(), reportId)?.status !== 'undoable') return;
    dispatch(removeDeletion(reportId));
    // An unsaved report that was hidden may have missed an upgrade or another deletion.
    await dispatch(retryAllSaves());
  };
}

/**
 * Deletes the files of a report that `deleteReport` hid. Deleting a saved report admits one that
 * waits at the limit, even above it: `replacementId`, or else the oldest. Never rejects.
 */
export function commitDeletion(reportId: string, replacementId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const deletion = findDeletion(getState(), reportId);
    if (deletion?.status !== 'undoable') return;
    dispatch(putDeletion({ ...deletion, status: 'committing' }));

    const wasSaved = await repositories.reports.delete(reportId).catch(() => null);
    if (wasSaved === null) {
      dispatch(putDeletion({ ...deletion, status: 'failed' }));
      return;
    }
    await dispatch(refreshIndex());
    dispatch(evictReport(reportId));
    dispatch(removeDeletion(reportId));

    const replacement = selectUnsavedReports(getState()).find(
      ({ report, problem, isLimitExempt }) =>
        problem === 'limit_reached' && !isLimitExempt && report.id === (replacementId ?? report.id),
    );
    if (wasSaved && replacement)
      await dispatch(saveReport({ ...replacement, isLimitExempt: true }));
  };
}

export function commitAllDeletions(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const deletions = selectDeletions(getState());
    await Promise.all(deletions.map(({ reportId }) => dispatch(commitDeletion(reportId))));
  };
}

/** For a deletion that the user has confirmed. See `commitDeletion` for `replacementId`. */
export function deleteReportImmediately(
  reportId: string,
  replacementId?: string,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(deleteReport(reportId));
    return dispatch(commitDeletion(reportId, replacementId));
  };
}

/** Deletes saved, pending and unreadable reports, and export files. Rejects on failure. */
export function deleteAllReports(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { exporter, repositories }) => {
    try {
      await repositories.reports.deleteAll();
    } finally {
      await dispatch(refreshIndex());
    }
    dispatch(evictAllReports());
    for (const file of await exporter.listFiles()) await exporter.deleteFile(file);
  };
}
