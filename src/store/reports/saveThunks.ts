import type { PendingReport } from '../../domain/run';
import type { AppThunk } from '../createStore';
import { putReport } from './reportsSlice';

/** Writes the results so far, so that a killed run can be recovered. Never rejects. */
export function checkpointRun({ report }: PendingReport): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { repositories }) =>
    repositories.reports.save(report).catch(() => undefined);
}

/** Never rejects: afterwards the report can be opened by its id, saved or not. */
export function saveFinishedRun(pending: PendingReport): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(checkpointRun(pending));
    dispatch(putReport(pending.report));
  };
}
