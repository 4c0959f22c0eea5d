import { FREE_REPORT_LIMIT } from '../../domain/quota';
import type { Report } from '../../domain/report';
import type { PendingReport } from '../../domain/run';
import { selectIsPro } from '../access/accessSlice';
import type { AppThunk } from '../createStore';
import { loadReport, refreshIndex } from './loadThunks';
import { selectReport, selectUnsaved, selectUnsavedReports } from './reportSelectors';
import { evictReport, markSaved, putUnsaved, type UnsavedReport } from './reportsSlice';

/** Holds `unsaved` in memory until its file is written, or records why not. Never rejects. */
export function saveReport(unsaved: UnsavedReport): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const { report, isLimitExempt } = unsaved;
    dispatch(putUnsaved(unsaved));
    const maxCount = isLimitExempt || selectIsPro(getState()) ? Infinity : FREE_REPORT_LIMIT;
    const outcome = await repositories.reports
      .save(report, maxCount)
      .catch(() => 'write_failed' as const);
    await dispatch(refreshIndex());

    // A later edit, retry or deletion has taken over.
    if (selectUnsaved(getState(), report.id) !== unsaved) return;
    if (outcome === 'saved') dispatch(markSaved(report));
    else if (outcome === 'deleted') dispatch(evictReport(report.id));
    else dispatch(putUnsaved({ ...unsaved, problem: outcome }));
  };
}

/** Writes the results so far, so that a killed run can be recovered. Never rejects. */
export function checkpointRun({ report, startedAsPro }: PendingReport): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { repositories }) =>
    repositories.reports
      .savePending({ report, isLimitExempt: startedAsPro, isFinished: false })
      .catch(() => undefined);
}

/** Never rejects: afterwards the report can be opened by its id, saved or not. */
export function saveFinishedRun({ report, startedAsPro }: PendingReport): AppThunk<Promise<void>> {
  return saveReport({ report, isLimitExempt: startedAsPro, problem: null });
}

/** Shows the edit at once, and keeps it in memory if the write fails. Never rejects. */
export function editReport(
  reportId: string,
  update: (report: Report) => Report,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectReport(getState(), reportId)) await dispatch(loadReport(reportId));
    const report = selectReport(getState(), reportId);
    if (!report) return;
    const unsaved = selectUnsaved(getState(), reportId) ?? { isLimitExempt: true, problem: null };
    await dispatch(saveReport({ ...unsaved, report: update(report) }));
  };
}

export function retrySave(reportId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const unsaved = selectUnsaved(getState(), reportId);
    if (unsaved) await dispatch(saveReport({ ...unsaved }));
  };
}

export function retryAllSaves(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { report } of selectUnsavedReports(getState())) await dispatch(retrySave(report.id));
  };
}
