import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isProActive, type Entitlement } from '../../domain/entitlement';
import { FREE_RUNS_PER_DAY, getCurrentQuota, type UsageQuota } from '../../domain/quota';

type AccessState = {
  entitlement: Entitlement | null;
  quota: UsageQuota | null;
  /** The time at which expiry and the daily quota are evaluated. */
  nowMs: number;
};

const initialState: AccessState = { entitlement: null, quota: null, nowMs: 0 };

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    updateAccess: (state, { payload }: PayloadAction<Partial<AccessState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectIsPro: ({ entitlement, nowMs }) => isProActive(entitlement, nowMs),
    selectRunsLeft: ({ quota, nowMs }) =>
      Math.max(0, FREE_RUNS_PER_DAY - getCurrentQuota(quota, nowMs).runsUsed),
    selectNowMs: ({ nowMs }) => nowMs,
  },
});

export const { updateAccess } = accessSlice.actions;
export const { selectIsPro, selectRunsLeft, selectNowMs } = accessSlice.selectors;
