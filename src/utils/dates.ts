export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** An instant with the UTC offset at which it was recorded, so that it reads the same anywhere. */
export type ZonedTime = { createdAt: string; utcOffsetMinutes: number };

function createFormatter(options: Intl.DateTimeFormatOptions): (time: ZonedTime) => string {
  const formatter = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (time) => formatter.format(toWallClockDate(time));
}

/** Returns a Date whose UTC fields equal the local fields of `time`. */
function toWallClockDate({ createdAt, utcOffsetMinutes }: ZonedTime): Date {
  return new Date(Date.parse(createdAt) + utcOffsetMinutes * MS_PER_MINUTE);
}

export function toZonedTime(epochMs: number): ZonedTime {
  const date = new Date(epochMs);
  // Subtracting from 0 avoids a negative zero at UTC.
  return { createdAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** "8 Jan 2027" */
export const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** "8 Jan" */
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });

/** "January 2027" */
export const formatMonth = createFormatter({ month: 'long', year: 'numeric' });

/** "18:04" */
export function formatTime(time: ZonedTime): string {
  return toWallClockDate(time).toISOString().slice(11, 16);
}

/** "2027-01-08" */
export function formatIsoDate(time: ZonedTime): string {
  return toWallClockDate(time).toISOString().slice(0, 10);
}

/** "Today, 09:32", "8 Jan" within the year of `nowMs`, or "21 Dec 2026". */
export function formatRecentDate(time: ZonedTime, nowMs: number): string {
  const now = toZonedTime(nowMs);
  if (formatIsoDate(time) === formatIsoDate(now)) return `Today, ${formatTime(time)}`;
  const isSameYear =
    toWallClockDate(time).getUTCFullYear() === toWallClockDate(now).getUTCFullYear();
  return isSameYear ? formatDayAndMonth(time) : formatDate(time);
}
