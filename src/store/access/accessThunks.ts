import { addClockReading, getProStatus, type Entitlement } from '../../domain/entitlement';
import { getCurrentQuota } from '../../domain/quota';
import type { Access } from '../../domain/runAccess';
import type { AppThunk } from '../createStore';
import { selectIsPro, selectProStatus, selectRunsLeft, updateAccess } from './accessSlice';

export function loadAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, repositories }) => {
    const entitlement = await repositories.entitlement.read();
    const storedQuota = await repositories.quota.read();
    const nowMs = clock.getEpochMs();
    dispatch(updateAccess({ entitlement, quota: getCurrentQuota(storedQuota, nowMs), nowMs }));
  };
}

/** Re-evaluates expiry and the daily quota. The state changes only if one of them has. */
export function refreshAccess(): AppThunk<Access> {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getEpochMs();
    const { entitlement, quota: previousQuota } = getState().access;
    const quota = getCurrentQuota(previousQuota, nowMs);
    const hasStatusChanged = getProStatus(entitlement, nowMs) !== selectProStatus(getState());
    if (quota !== previousQuota || hasStatusChanged) dispatch(updateAccess({ quota, nowMs }));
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

export function saveEntitlement(entitlement: Entitlement, nowMs: number): AppThunk {
  return (dispatch, _getState, { repositories }) => {
    dispatch(updateAccess({ entitlement, nowMs }));
    // A failed write must not withhold a purchase; recordClockReading repeats it.
    repositories.entitlement.save(entitlement).catch(() => undefined);
  };
}

/** Stores the device time with a cached purchase, so that a later clock rollback is detected. */
export function recordClockReading(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { entitlement } = getState().access;
    if (!entitlement?.isPro) return;
    const nowMs = clock.getEpochMs();
    dispatch(saveEntitlement(addClockReading(entitlement, nowMs), nowMs));
  };
}
