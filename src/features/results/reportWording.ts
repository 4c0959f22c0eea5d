import type { ReportKind, ResultCounts } from '../../domain/report';

export const KIND_LABELS: Record<ReportKind, string> = {
  full: 'Full check',
  single: 'Single test',
  rerun: 'Re-run',
};

export function formatCounts({ passed, failed, skipped }: ResultCounts): string {
  return `${passed} passed, ${failed} failed, ${skipped} skipped`;
}
