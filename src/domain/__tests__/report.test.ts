import { getOverall } from '../report';

it.each([
  [{ passed: 8, failed: 0, skipped: 0 }, 'ok'],
  [{ passed: 7, failed: 0, skipped: 1 }, 'incomplete'],
  [{ passed: 6, failed: 1, skipped: 1 }, 'issues'],
  [{ passed: 3, failed: 0, skipped: 0 }, 'incomplete'],
  [{ passed: 2, failed: 1, skipped: 0 }, 'incomplete'],
])('%j of 8 planned tests is %s', (counts, expected) => {
  expect(getOverall(counts, 8)).toBe(expected);
});
