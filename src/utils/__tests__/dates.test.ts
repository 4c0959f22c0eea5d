import { formatDate, formatRecentDate, formatTime } from '../dates';

const NOW_MS = new Date(2027, 0, 10, 9, 32).getTime();

it('shows a time in the zone in which it was recorded', () => {
  const time = { createdAt: '2027-01-08T20:00:00.000Z', utcOffsetMinutes: 330 };

  expect([formatDate(time), formatTime(time)]).toEqual(['9 Jan 2027', '01:30']);
});

it.each([
  ['2027-01-09T23:05:00.000Z', 'Today, 00:05'],
  ['2027-01-09T22:55:00.000Z', '9 Jan'],
  ['2026-12-21T11:00:00.000Z', '21 Dec 2026'],
])('describes %s as "%s"', (createdAt, expected) => {
  expect(formatRecentDate({ createdAt, utcOffsetMinutes: 60 }, NOW_MS)).toBe(expected);
});
