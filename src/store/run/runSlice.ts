import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { upsertResult, type Run, type RunEnvironment } from '../../domain/run';
import type { TestResult } from '../../domain/testResult';

type RunState = {
  /** The latest run. It stays after it has ended, while the runner animates out. */
  run: Run | null;
  environment: RunEnvironment | null;
  hasConsumedQuota: boolean;
  hasEnded: boolean;
};

const initialState: RunState = {
  run: null,
  environment: null,
  hasConsumedQuota: false,
  hasEnded: false,
};

export const runSlice = createSlice({
  name: 'run',
  initialState,
  reducers: {
    setRun: (_state, { payload }: PayloadAction<Run>) => ({ ...initialState, run: payload }),
    setEnvironment: (state, { payload }: PayloadAction<RunEnvironment>) => {
      state.environment = payload;
    },
    putResult: ({ run }, { payload }: PayloadAction<TestResult>) => {
      if (run) run.results = upsertResult(run.results, payload);
    },
    markQuotaConsumed: (state) => {
      state.hasConsumedQuota = true;
    },
    markRunEnded: (state) => {
      state.hasEnded = true;
    },
  },
  selectors: {
    selectRun: ({ run }) => run,
  },
});

export const { setRun, setEnvironment, putResult, markQuotaConsumed, markRunEnded } =
  runSlice.actions;
export const { selectRun } = runSlice.selectors;
