import { getCurrentQuota } from '../../domain/quota';
import type { Access } from '../../domain/runAccess';
import type { AppThunk } from '../createStore';
import { selectIsPro, selectRunsLeft, updateAccess } from './accessSlice';

export function loadAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, repositories }) => {
    const entitlement = await repositories.entitlement.read();
    const quota = await repositories.quota.read();
    dispatch(updateAccess({ entitlement, quota, nowMs: clock.getEpochMs() }));
  };
}

/** Re-evaluates expiry and the daily quota at the current time. */
export function refreshAccess(): AppThunk<Access> {
  return (dispatch, getState, { clock }) => {
    dispatch(updateAccess({ nowMs: clock.getEpochMs() }));
    return { isPro: selectIsPro(getState()), runsLeft: selectRunsLeft(getState()) };
  };
}

export function consumeFreeRun(): AppThunk {
  return (dispatch, getState, { clock, repositories }) => {
    const nowMs = clock.getEpochMs();
    const { dayKey, runsUsed } = getCurrentQuota(getState().access.quota, nowMs);
    const quota = { dayKey, runsUsed: runsUsed + 1 };
    dispatch(updateAccess({ quota, nowMs }));
    // A failed write must not stop the run; the count still holds until the app restarts.
    repositories.quota.save(quota).catch(() => undefined);
  };
}
