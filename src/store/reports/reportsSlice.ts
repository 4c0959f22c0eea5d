import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Report } from '../../domain/report';
import { summarizeReport, type ReportSummary } from '../../domain/reportSummary';

type ReportsState = {
  /** Newest first; `null` until the index has loaded. */
  summaries: ReportSummary[] | null;
  reportById: Record<string, Report>;
};

const initialState: ReportsState = { summaries: [], reportById: {} };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    putReport: (state, { payload }: PayloadAction<Report>) => {
      const others = state.summaries?.filter(({ id }) => id !== payload.id) ?? [];
      state.summaries = [summarizeReport(payload), ...others];
      state.reportById[payload.id] = payload;
    },
  },
});

export const { putReport } = reportsSlice.actions;
