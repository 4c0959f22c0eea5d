import { countAnswers, type ChecklistAnswer } from '../../domain/checklist';
import type { Report } from '../../domain/report';
import type { Tone } from '../../theme/tokens';
import type { PillProps } from '../../ui/Pill';
import { formatCount } from '../../utils/text';
import { NOT_RUN_PILL, STATUS_PILLS } from '../results/resultAppearance';
import { getChecklistItems, type ChecklistItem } from './checklistItems';

export const CHECKLIST_TITLE = 'Used-phone checklist';

export const ANSWER_PILLS: Record<ChecklistAnswer['status'], Required<PillProps>> = {
  fine: { ...STATUS_PILLS.passed, label: 'Fine' },
  problem: { ...STATUS_PILLS.failed, label: 'Problem' },
};

const NOT_CHECKED_PILL = { ...NOT_RUN_PILL, label: 'Not checked' };
const VALUE_ONLY_PILL = { ...NOT_RUN_PILL, label: 'Noted' };

const SOURCE_LABELS: Record<ChecklistAnswer['source'], string> = {
  measured: 'Measured',
  tester: 'Entered by tester',
};

/** One row of a checklist, as the screens and both exports show it. */
export type ItemDescription = {
  item: ChecklistItem;
  answer: ChecklistAnswer | undefined;
  pill: Required<PillProps>;
  /** Who supplied the answer; `null` for an untouched item. */
  source: string | null;
  evidence: string | null;
};

function describeItem({ checklist }: Report, item: ChecklistItem): ItemDescription {
  const answer = checklist?.answers[item.id];
  const percent = item.id === 'batteryCapacity' ? checklist?.batteryCapacityPercent : undefined;
  const capacity = percent === undefined ? null : `Maximum capacity ${percent}%`;
  if (!answer) {
    const pill = capacity ? VALUE_ONLY_PILL : NOT_CHECKED_PILL;
    return { item, answer, pill, source: capacity && SOURCE_LABELS.tester, evidence: capacity };
  }
  return {
    item,
    answer,
    pill: ANSWER_PILLS[answer.status],
    source: SOURCE_LABELS[answer.source],
    evidence: item.kind === 'live' && answer.source === 'measured' ? item.observation : capacity,
  };
}

/** Includes the unchecked items, so that a reader sees what was left out. */
export function describeChecklist(report: Report): ItemDescription[] {
  return getChecklistItems(report.snapshot.platform).map((item) => describeItem(report, item));
}

/** "Measured. Two fingers at once" */
export function formatItemDetail({ source, evidence }: ItemDescription): string | undefined {
  if (source === null) return undefined;
  return evidence === null ? source : `${source}. ${evidence}`;
}

/** "9 fine, 1 problem, 3 not checked" */
export function formatChecklistCounts(report: Report): string {
  const fineCount = countAnswers(report.checklist, 'fine');
  const problemCount = countAnswers(report.checklist, 'problem');
  const openCount = getChecklistItems(report.snapshot.platform).length - fineCount - problemCount;
  return `${fineCount} fine, ${formatCount(problemCount, 'problem')}, ${openCount} not checked`;
}

/** The colour of the item's segment in a progress bar; `null` without an answer. */
export function getItemTone({ answer, pill }: ItemDescription): Tone | null {
  return answer ? pill.tone : null;
}
