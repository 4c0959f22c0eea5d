import type { Report, ReportKind, ResultCounts } from '../../domain/report';
import { TEST_IDS } from '../../domain/testDefinitions';
import { formatDate, formatTime, type ZonedTime } from '../../utils/dates';

const MINUTES_PER_HOUR = 60;
const SHORT_ID_LENGTH = 8;

export const KIND_LABELS: Record<ReportKind, string> = {
  full: 'Full check',
  single: 'Single test',
  rerun: 'Re-run',
};

export const DISCLAIMER =
  'Made on the phone itself by the person who ran the tests. It checks basic function only: it is not a certificate and makes no repair claims.';

export function formatCounts({ passed, failed, skipped }: ResultCounts): string {
  return `${passed} passed, ${failed} failed, ${skipped} skipped`;
}

/** "Single test, 1 of 8 tests" */
export function formatScope({ kind, results }: Report): string {
  return `${KIND_LABELS[kind]}, ${results.length} of ${TEST_IDS.length} tests`;
}

/** "8 Jan 2027, 18:04" */
export function formatDateTime(time: ZonedTime): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** "8 Jan 2027, 18:04 (UTC+1)", for a reader who may be in another time zone. */
export function formatZonedDateTime(time: ZonedTime): string {
  return `${formatDateTime(time)} (UTC${formatUtcOffset(time.utcOffsetMinutes)})`;
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return '';
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  const minutesSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `${offsetMinutes < 0 ? '−' : '+'}${hours}${minutesSuffix}`;
}

export function formatReference({ id, appVersion }: Report): string {
  return `Report ${id.slice(0, SHORT_ID_LENGTH)}, app version ${appVersion}`;
}
