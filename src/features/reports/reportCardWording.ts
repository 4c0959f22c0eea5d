import type { ReportSummary } from '../../domain/reportSummary';
import { TEST_DEFINITIONS, TEST_IDS } from '../../domain/testDefinitions';
import { formatDayAndMonth, formatTime } from '../../utils/dates';
import { formatCounts, KIND_LABELS } from '../results/reportWording';
import { formatOverall } from '../results/resultAppearance';

/** "Full check", "Vibration test", "Speaker re-run" or "Re-run of 2 tests". */
function formatCardScope({ kind, statusByTestId }: ReportSummary): string {
  const titles = TEST_IDS.filter((id) => statusByTestId[id]).map(
    (id) => TEST_DEFINITIONS[id].title,
  );
  if (kind === 'full') {
    const isPartial = titles.length < TEST_IDS.length;
    return KIND_LABELS.full + (isPartial ? `, ${titles.length} of ${TEST_IDS.length} tests` : '');
  }
  if (titles.length !== 1) return `${KIND_LABELS[kind]} of ${titles.length} tests`;
  return `${titles.join()} ${kind === 'single' ? 'test' : 're-run'}`;
}

/** "Full check, 8 Jan, 18:04" */
export function formatSubtitle(summary: ReportSummary): string {
  return `${formatCardScope(summary)}, ${formatDayAndMonth(summary)}, ${formatTime(summary)}`;
}

export function formatCardLabel(summary: ReportSummary): string {
  const overallLabel = formatOverall(summary);
  return [summary.title, overallLabel, formatSubtitle(summary), formatCounts(summary)].join('. ');
}
