import type { ReportSummary } from '../../domain/reportSummary';
import type { RootState } from '../createStore';

/** Saved reports, newest first, without those waiting for deletion; `null` while loading. */
export function selectSummaries(state: RootState): ReportSummary[] | null {
  return state.reports.summaries;
}
