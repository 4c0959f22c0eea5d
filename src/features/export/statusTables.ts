import { compareReports } from '../../domain/comparison';
import type { Report } from '../../domain/report';
import type { PillProps } from '../../ui/Pill';
import {
  CHECKLIST_TITLE,
  describeChecklist,
  formatChecklistCounts,
  formatItemDetail,
} from '../checklist/checklistWording';
import { describeComparison } from '../compare/comparisonWording';
import { formatZonedDateTime } from '../results/reportWording';

/** An optional section of both export formats. It holds no user text. */
export type StatusTable = {
  heading: string;
  caption: string;
  rows: { title: string; pill: Required<PillProps>; detail: string | undefined }[];
};

/** Covers only the tests of the re-run. `null` when there is no parent. */
export function getChangesTable(rerun: Report, parent: Report | null): StatusTable | null {
  if (!parent) return null;
  const { tests } = compareReports(parent, rerun);
  return {
    heading: 'What changed',
    caption: `Since the report of ${formatZonedDateTime(parent)}`,
    rows: tests
      .filter(({ testId }) => rerun.plannedTestIds.includes(testId))
      .map(describeComparison),
  };
}

/** `null` for an untouched checklist. */
export function getChecklistTable(report: Report): StatusTable | null {
  if (!report.checklist) return null;
  return {
    heading: CHECKLIST_TITLE,
    caption: formatChecklistCounts(report),
    rows: describeChecklist(report).map((description) => ({
      title: description.item.title,
      pill: description.pill,
      detail: formatItemDetail(description),
    })),
  };
}
