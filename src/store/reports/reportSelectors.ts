import { createSelector } from '@reduxjs/toolkit';

import type { Report } from '../../domain/report';
import { insertByDate, summarizeReport, type ReportSummary } from '../../domain/reportSummary';
import type { RootState } from '../createStore';
import type { SaveProblem, UnsavedReport } from './reportsSlice';

const selectUnsavedById = (state: RootState) => state.reports.unsavedById;

export const selectDeletions = (state: RootState) => state.reports.deletions;
export const selectLaunchNotice = (state: RootState) => state.reports.launchNotice;
export const selectHasLoadFailed = (state: RootState) => state.reports.hasLoadFailed;

export function selectUnreadableCount(state: RootState): number {
  return state.reports.index?.unreadableIds.length ?? 0;
}

const selectHiddenIds = createSelector(
  [selectDeletions],
  (deletions) =>
    new Set(deletions.filter(({ status }) => status !== 'failed').map(({ reportId }) => reportId)),
);

/** True from the start of a deletion until it is committed, undone or has failed. */
export function selectIsBeingDeleted(state: RootState, reportId: string): boolean {
  return selectHiddenIds(state).has(reportId);
}

/** Saved reports, newest first, without those waiting for deletion; `null` while loading. */
export const selectSummaries = createSelector(
  [(state: RootState) => state.reports.index, selectHiddenIds, selectUnsavedById],
  (index, hiddenIds, unsavedById): ReportSummary[] | null =>
    index?.summaries
      .filter(({ id }) => !hiddenIds.has(id))
      .map((summary) => {
        const edited = unsavedById[summary.id];
        return edited ? summarizeReport(edited.report) : summary;
      }) ?? null,
);

/** `null` while loading and when no full check is saved. */
export function selectLastFullSummary(state: RootState): ReportSummary | null {
  return selectSummaries(state)?.find(({ kind }) => kind === 'full') ?? null;
}

/** Reports with a save problem, oldest first, without those waiting for deletion. */
export const selectUnsavedReports = createSelector(
  [selectUnsavedById, selectHiddenIds],
  (unsavedById, hiddenIds) =>
    Object.values(unsavedById).filter(
      (unsaved): unsaved is UnsavedReport & { problem: SaveProblem } =>
        !!unsaved?.problem && !hiddenIds.has(unsaved.report.id),
    ),
);

/** Every report that can be opened: the saved ones, and new ones with a save problem. */
export const selectAllSummaries = createSelector(
  [selectSummaries, selectUnsavedReports],
  (savedSummaries, unsavedReports): ReportSummary[] =>
    unsavedReports
      .filter(({ report }) => !savedSummaries?.some(({ id }) => id === report.id))
      .map(({ report }) => summarizeReport(report))
      .reduce(insertByDate, savedSummaries ?? []),
);

export function selectSummary(
  state: RootState,
  reportId: string | null,
): ReportSummary | undefined {
  return reportId === null
    ? undefined
    : selectAllSummaries(state).find(({ id }) => id === reportId);
}

export const selectRerunSummaries = createSelector(
  [selectAllSummaries, (_state: RootState, parentReportId: string) => parentReportId],
  (summaries, parentReportId): ReportSummary[] =>
    summaries.filter((summary) => summary.parentReportId === parentReportId),
);

export function selectUnsaved(state: RootState, reportId: string): UnsavedReport | undefined {
  return state.reports.unsavedById[reportId];
}

/** A loaded or unsaved report. */
export function selectReport(state: RootState, reportId: string): Report | undefined {
  return (
    selectUnsaved(state, reportId)?.report ??
    state.reports.cachedReports.find(({ id }) => id === reportId)
  );
}

export function selectSaveProblem(state: RootState, reportId: string): SaveProblem | null {
  return selectUnsaved(state, reportId)?.problem ?? null;
}

export function selectHasWriteFailed(state: RootState, reportId: string): boolean {
  return selectSaveProblem(state, reportId) === 'write_failed';
}
