import type { AppThunk } from '../createStore';
import { refreshIndex } from './loadThunks';
import { selectSaveProblem, selectUnsaved } from './reportSelectors';
import { setHasLoadFailed, setLaunchNotice } from './reportsSlice';
import { saveReport } from './saveThunks';

/** Loads the index, then saves what earlier launches left pending. Never rejects. */
export function restoreReports(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    dispatch(setHasLoadFailed(false));
    await dispatch(refreshIndex());
    // The files stay pending for the next launch if they cannot be listed.
    const records = await repositories.reports.listPending().catch(() => []);

    for (const { report, isLimitExempt, isFinished } of records) {
      const state = getState();
      const isFromThisLaunch = state.run.run?.id === report.id || selectUnsaved(state, report.id);
      if (isFromThisLaunch) continue;

      await dispatch(saveReport({ report, isLimitExempt, problem: null }));
      if (!isFinished || selectSaveProblem(getState(), report.id)) {
        dispatch(setLaunchNotice({ reportId: report.id, wasInterrupted: !isFinished }));
      }
    }
  };
}
