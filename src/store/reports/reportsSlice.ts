import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Report } from '../../domain/report';
import type { ReportIndex } from '../../storage/reportFiles';

const MAX_CACHED_REPORT_COUNT = 20;

export type SaveProblem = 'write_failed' | 'limit_reached';

/** A new or edited report that its file does not hold yet. */
export type UnsavedReport = {
  report: Report;
  isLimitExempt: boolean;
  /** `null` during the first write. */
  problem: SaveProblem | null;
};

export type Deletion = {
  reportId: string;
  title: string;
  status: 'undoable' | 'committing' | 'failed';
};

/** A report that a launch found in a pending file. */
export type LaunchNotice = { reportId: string; wasInterrupted: boolean };

type ReportsState = {
  /** `null` until it has loaded. */
  index: ReportIndex | null;
  hasLoadFailed: boolean;
  /** Last loaded first. */
  cachedReports: Report[];
  /** In order of insertion. */
  unsavedById: Record<string, UnsavedReport | undefined>;
  deletions: Deletion[];
  launchNotice: LaunchNotice | null;
};

const initialState: ReportsState = {
  index: null,
  hasLoadFailed: false,
  cachedReports: [],
  unsavedById: {},
  deletions: [],
  launchNotice: null,
};

function removeUnsaved(state: ReportsState, reportId: string): void {
  state.unsavedById = Object.fromEntries(
    Object.entries(state.unsavedById).filter(([id]) => id !== reportId),
  );
}

function addToCache(state: ReportsState, report: Report): void {
  const others = state.cachedReports.filter(({ id }) => id !== report.id);
  state.cachedReports = [report, ...others].slice(0, MAX_CACHED_REPORT_COUNT);
}

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    setIndex: (state, { payload }: PayloadAction<ReportIndex>) => {
      // Immer walks every summary unless the index is already frozen.
      state.index = freeze(payload);
    },
    setHasLoadFailed: (state, { payload }: PayloadAction<boolean>) => {
      state.hasLoadFailed = payload;
    },
    cacheReport: (state, { payload }: PayloadAction<Report>) => addToCache(state, payload),
    putUnsaved: (state, { payload }: PayloadAction<UnsavedReport>) => {
      state.unsavedById[payload.report.id] = payload;
    },
    markSaved: (state, { payload }: PayloadAction<Report>) => {
      removeUnsaved(state, payload.id);
      addToCache(state, payload);
    },
    evictReport: (state, { payload: reportId }: PayloadAction<string>) => {
      removeUnsaved(state, reportId);
      state.cachedReports = state.cachedReports.filter(({ id }) => id !== reportId);
    },
    evictAllReports: ({ index, hasLoadFailed }) => ({ ...initialState, index, hasLoadFailed }),
    putDeletion: (state, { payload }: PayloadAction<Deletion>) => {
      const others = state.deletions.filter(({ reportId }) => reportId !== payload.reportId);
      state.deletions = [...others, payload];
    },
    removeDeletion: (state, { payload }: PayloadAction<string>) => {
      state.deletions = state.deletions.filter(({ reportId }) => reportId !== payload);
    },
    setLaunchNotice: (state, { payload }: PayloadAction<LaunchNotice | null>) => {
      state.launchNotice = payload;
    },
  },
});

export const {
  setIndex,
  setHasLoadFailed,
  cacheReport,
  putUnsaved,
  markSaved,
  evictReport,
  evictAllReports,
  putDeletion,
  removeDeletion,
  setLaunchNotice,
} = reportsSlice.actions;
