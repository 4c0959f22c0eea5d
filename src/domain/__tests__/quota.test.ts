import { getCurrentQuota } from '../quota';

const getRunsUsed = (dayKey: string, timestamp: string) =>
  getCurrentQuota({ dayKey, runsUsed: 3 }, Date.parse(timestamp)).runsUsed;

afterEach(() => jest.restoreAllMocks());

it.each([
  { day: 'an ordinary day', dayKey: '2027-01-10', lastInstant: '2027-01-10T22:59:59.999Z' },
  { day: 'a 23-hour day', dayKey: '2027-03-28', lastInstant: '2027-03-28T21:59:59.999Z' },
  { day: 'a 25-hour day', dayKey: '2027-10-31', lastInstant: '2027-10-31T22:59:59.999Z' },
])('resets exactly at the local midnight that ends $day', ({ dayKey, lastInstant }) => {
  const midnight = new Date(Date.parse(lastInstant) + 1).toISOString();

  expect(getRunsUsed(dayKey, lastInstant)).toBe(3);
  expect(getRunsUsed(dayKey, midnight)).toBe(0);
});

it('resets when the date moves backwards', () => {
  expect(getRunsUsed('2027-01-10', '2027-01-09T12:00:00Z')).toBe(0);
});

it('keeps the count when a time-zone change leaves the date as it is', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(5 * 60);

  expect(getRunsUsed('2027-01-10', '2027-01-10T12:00:00Z')).toBe(3);
});
