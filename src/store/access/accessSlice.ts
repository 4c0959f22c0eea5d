import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getProStatus, type Entitlement } from '../../domain/entitlement';
import { FREE_RUNS_PER_DAY, type UsageQuota } from '../../domain/quota';

type AccessState = {
  entitlement: Entitlement | null;
  /** The quota of the current local day. */
  quota: UsageQuota | null;
  /** The time at which access was evaluated. It is current to the day, not to the minute. */
  nowMs: number;
  /** An entitlement check is stale if this has changed by the time it resolves. */
  revision: number;
};

const initialState: AccessState = { entitlement: null, quota: null, nowMs: 0, revision: 0 };

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    updateAccess: (state, { payload }: PayloadAction<Partial<AccessState>>) => ({
      ...state,
      ...payload,
    }),
    invalidatePendingChecks: (state) => {
      state.revision += 1;
    },
  },
  selectors: {
    selectEntitlement: ({ entitlement }) => entitlement,
    selectProStatus: ({ entitlement, nowMs }) => getProStatus(entitlement, nowMs),
    selectIsPro: ({ entitlement, nowMs }) => getProStatus(entitlement, nowMs) === 'active',
    selectRunsLeft: ({ quota }) => Math.max(0, FREE_RUNS_PER_DAY - (quota?.runsUsed ?? 0)),
    selectNowMs: ({ nowMs }) => nowMs,
  },
});

export const { updateAccess, invalidatePendingChecks } = accessSlice.actions;
export const { selectEntitlement, selectProStatus, selectIsPro, selectRunsLeft, selectNowMs } =
  accessSlice.selectors;
